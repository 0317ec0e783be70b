import { expect, it } from 'vitest';
import {
  defectInput,
  eventInput,
  inspectionInput,
  jpeg,
  newId,
  vehicleInput,
} from '@fleet-tyres/shared/test-samples';
import { emailScheduleInput, everyCall, outcomesOf, recordsOf } from './every-call';
import { at, editOf, ids, newEmail, newFleet, refusalOf, settled, type Target } from './fleet';

const LISTS = `listUsers listDepots vehicleFeed scheduleFeed searchSchedules listInspections defectFeed
  searchDefects listEmailSchedules listDeletionRequests`.split(/\s+/);

const everything = async (manager) =>
  Promise.all(LISTS.map(async (name) => (await manager[name]({ query: {} })).items.map(settled)));

export function organisations(target: () => Target): void {
  /** Makes the calls as our manager, and checks that each is a 404 that changed nothing on either side. */
  async function expectNotFound(callsFor) {
    const [ours, other] = await Promise.all([newFleet(target()), newFleet(target())]);
    const calls = await callsFor(await recordsOf(other), ours);
    const before = await Promise.all([everything(ours.manager), everything(other.manager)]);
    expect(await outcomesOf(ours.manager, calls)).toEqual(calls.map(([name]) => [name, 404]));
    expect(await Promise.all([everything(ours.manager), everything(other.manager)])).toEqual(before);
  }

  it('answers 404 for another organisation’s id in a path', () =>
    expectNotFound((theirs) =>
      Object.entries(everyCall(theirs)).filter(([name, input]) => input?.params || name === 'downloadPhoto'),
    ));

  it('answers 404 for another organisation’s id as the id of a new record', () =>
    expectNotFound((theirs, { vehicle, depot, inspector, today }) => {
      const schedule = { vehicleId: vehicle.id, dueDate: today, assigneeId: inspector.user.id };
      const user = { name: 'Sample Starter', email: newEmail(), role: 'inspector' };
      return Object.entries({
        addUser: { body: { ...user, id: theirs.user.id } },
        addDepot: { body: { id: theirs.depot.id, name: 'North' } },
        addVehicle: { body: vehicleInput(depot.id, { id: theirs.vehicle.id }) },
        addSchedules: { body: { items: [{ ...schedule, id: theirs.schedule.id }] } },
        addInspection: { body: inspectionInput(vehicle.id, [{}], { id: theirs.inspection.id }) },
        addDefect: { body: defectInput(vehicle.id, { id: theirs.defect.id }) },
        uploadPhoto: { id: theirs.photo.id, file: jpeg() },
        addEmailSchedule: { body: emailScheduleInput({ id: theirs.emailSchedule.id }) },
        requestDeletion: { body: { id: theirs.request.id } },
      });
    }));

  it('answers 404 for another organisation’s id inside a record or a filter', () =>
    expectNotFound(async (theirs, ours) => {
      const { vehicle, inspector } = ours;
      const [defect, schedule] = [await ours.raise(), await ours.schedule(ours.day(30))];
      const photoIds = [theirs.photo.id];
      const depotIds = [theirs.depot.id];
      const ofTheirVehicle = { query: { vehicleId: theirs.vehicle.id } };
      return [
        ['addUser', { body: { name: 'Sample Starter', email: newEmail(), role: 'inspector', depotIds } }],
        ['updateUser', { ...at(inspector.user), body: { ...inspector.user, depotIds } }],
        ['addVehicle', { body: vehicleInput(theirs.depot.id) }],
        ['updateVehicle', editOf(vehicle, { depotId: theirs.depot.id })],
        ['addSchedules', { body: { items: [{ ...schedule, id: newId(), vehicleId: theirs.vehicle.id }] } }],
        ['addSchedules', { body: { items: [{ ...schedule, id: newId(), assigneeId: theirs.user.id }] } }],
        ['reassignSchedule', { ...at(schedule), body: { assigneeId: theirs.user.id } }],
        ['addInspection', { body: inspectionInput(theirs.vehicle.id) }],
        ['addInspection', { body: inspectionInput(vehicle.id, [{}], { scheduleId: theirs.schedule.id }) }],
        ['addInspection', { body: inspectionInput(vehicle.id, [{ photoIds }]) }],
        ['addDefect', { body: defectInput(theirs.vehicle.id) }],
        ['addDefect', { body: defectInput(vehicle.id, { inspectionId: theirs.inspection.id }) }],
        ['addDefect', { body: defectInput(vehicle.id, { photoIds }) }],
        ['addDefectEvent', { ...at(defect), body: eventInput('note', { photoIds }) }],
        ['addDefectEvent', { ...at(defect), body: eventInput('reject', { duplicateOf: theirs.defect.id }) }],
        ['addDefectEvent', { ...at(defect), body: eventInput('assign', { assigneeId: theirs.user.id }) }],
        [
          'addDefectEvent',
          {
            ...at(defect),
            body: eventInput('amend', { note: 'Wrong lorry', changes: ofTheirVehicle.query }),
          },
        ],
        [
          'reassignSchedules',
          { body: { ids: [schedule.id, theirs.schedule.id], assigneeId: inspector.user.id } },
        ],
        ['cancelSchedules', { body: { ids: [schedule.id, theirs.schedule.id] } }],
        ['removeUser', { ...at(inspector.user), query: { schedulesTo: theirs.user.id } }],
        ['searchVehicles', { query: { depotId: theirs.depot.id } }],
        ['searchSchedules', { query: { assigneeId: theirs.user.id } }],
        ['searchDefects', { query: { assigneeId: theirs.user.id } }],
        ['searchDefects', ofTheirVehicle],
        ['searchDefects', { query: { depotId: theirs.depot.id } }],
        ['searchDefects', { query: { reportedBy: theirs.user.id } }],
        ['searchSchedules', ofTheirVehicle],
        ['listInspections', ofTheirVehicle],
      ];
    }));

  it('answers a foreign id, an unknown id and a malformed id alike', async () => {
    const [{ manager }, other] = await Promise.all([newFleet(target()), newFleet(target())]);
    const foreign = await refusalOf(manager.getVehicle(at(other.vehicle)));
    expect(await refusalOf(manager.getVehicle(at({ id: newId() })))).toEqual(foreign);
    expect((await refusalOf(manager.getVehicle(at({ id: 'lorry' })))).status).toBe(404);
  });

  it('keeps lists, feeds, counts and registrations apart', async () => {
    const [ours, other] = await Promise.all([newFleet(target()), newFleet(target())]);
    const theirs = await recordsOf(other);
    await ours.addVehicle({ registration: other.vehicle.registration });
    const theirIds = ids((await everything(other.manager)).flat());
    expect(ids((await everything(ours.manager)).flat()).filter((id) => theirIds.includes(id))).toEqual([]);
    expect((await ours.manager.overview()).unresolvedBySeverity.medium).toBe(0);
    expect(await (await ours.manager.downloadDefectsCsv({ query: {} })).text()).not.toContain(
      theirs.defect.reference,
    );
  });
}

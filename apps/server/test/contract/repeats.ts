import { expect, it } from 'vitest';
import {
  defectInput,
  eventInput,
  inspectionInput,
  jpeg,
  newId,
  tread,
  vehicleInput,
} from '@fleet-tyres/shared/test-samples';
import { emailScheduleInput } from './every-call';
import { at, newEmail, newFleet, settled, type Target } from './fleet';

/** Sends eight at once. All must succeed with one and the same record, which is returned. */
async function eightAtOnce(send: () => Promise<unknown>) {
  const replies = await Promise.all(Array.from({ length: 8 }, send));
  expect(replies).toEqual(Array(8).fill(replies[0]));
  return replies[0];
}

export function repeats(target: () => Target): void {
  it.each([
    ['addVehicle', 'vehicleFeed', ({ depot }) => vehicleInput(depot.id), { fleetNumber: '9' }],
    ['addDefect', 'defectFeed', ({ vehicle }) => defectInput(vehicle.id), { severity: 'low' }],
    ['addInspection', 'listInspections', ({ vehicle }) => inspectionInput(vehicle.id), { odometerKm: 9 }],
    ['addDepot', 'listDepots', () => ({ id: newId(), name: 'North' }), { name: 'South' }],
    [
      'addUser',
      'listUsers',
      () => ({ id: newId(), name: 'Sample', email: newEmail(), role: 'inspector' }),
      { role: 'manager' },
    ],
    ['addEmailSchedule', 'listEmailSchedules', () => emailScheduleInput(), { frequency: 'daily' }],
    ['requestDeletion', 'listDeletionRequests', () => ({ id: newId() }), {}],
  ])('%s stores an id once, and ignores other content under it', async (create, list, bodyFor, changes) => {
    const fleet = await newFleet(target());
    const { manager } = fleet;
    const body = bodyFor(fleet);
    const post = (content) => manager[create]({ body: content }).then(settled);
    const record = await eightAtOnce(() => post(body));
    expect(await post({ ...body, ...changes, id: body.id.toUpperCase() })).toEqual(record);
    expect(
      (await manager[list]({ query: {} })).items.filter(({ id }) => id === body.id).map(settled),
    ).toEqual([record]);
  });

  it('stores a batch of schedules, an event and a photo once', async () => {
    const { manager, fitter, vehicle, today, raise, schedules } = await newFleet(target());
    const items = [{ id: newId(), vehicleId: vehicle.id, dueDate: today, assigneeId: manager.user.id }];
    const batch = await eightAtOnce(() => manager.addSchedules({ body: { items } }));
    expect(await schedules()).toEqual(batch.items);

    const event = { ...at(await raise()), body: eventInput('acknowledge') };
    expect((await eightAtOnce(() => fitter.addDefectEvent(event))).events).toHaveLength(2);

    const id = newId();
    expect((await eightAtOnce(() => fitter.uploadPhoto({ id, file: jpeg() }))).id).toBe(id);
  });

  it('answers a repeated defect with its current state, and puts nothing in the feed', async () => {
    const { inspector, vehicle, repair } = await newFleet(target());
    const body = defectInput(vehicle.id);
    const resolved = await repair(await inspector.addDefect({ body }));
    const { cursor } = await inspector.defectFeed({ query: {} });
    expect(await inspector.addDefect({ body })).toEqual(resolved);
    expect((await inspector.defectFeed({ query: { since: cursor } })).items).toEqual([]);
  });

  it('gives a repeated inspection one defect and one repeat, even after the defect is resolved', async () => {
    const { inspector, vehicle, today, schedule, schedules, defects, repair } = await newFleet(target());
    await schedule(today, { repeatDays: 3 });
    const body = inspectionInput(vehicle.id, [tread(1.2)]);
    const inspection = await eightAtOnce(() => inspector.addInspection({ body }));
    const resolved = await repair((await defects())[0]);
    expect(await inspector.addInspection({ body })).toEqual(inspection);
    expect(await defects()).toEqual([resolved]);
    expect((await schedules()).map(({ status }) => status)).toEqual(['done', 'open']);
  });

  it('leaves a defect open when a resolve is repeated after a reopen', async () => {
    const { fitter, raise, act } = await newFleet(target());
    const resolve = { ...at(await act(fitter, await raise(), 'acknowledge')), body: eventInput('resolve') };
    const reopened = await act(fitter, await fitter.addDefectEvent(resolve), 'reopen');
    expect(await fitter.addDefectEvent(resolve)).toEqual(reopened);
    expect(reopened.status).toBe('open');
  });
}

import {
  defectInput,
  eventInput,
  inspectionInput,
  jpeg,
  newId,
  vehicleInput,
} from '@fleet-tyres/shared/test-samples';
import { at, editOf, newEmail, type Fleet } from './fleet';

export const SETTINGS = {
  name: 'Sample Haulage',
  pressureUnit: 'kPa',
  minTreadMm: 1.6,
  advisoryTreadMm: 3,
  timeZone: 'Europe/London',
};

export const emailScheduleInput = (fields = {}) => ({
  id: newId(),
  name: 'Month end',
  frequency: 'monthly',
  recipients: ['board@example.com'],
  ...fields,
});

/** One record of each kind. */
export async function recordsOf(fleet: Fleet) {
  const leaver = await fleet.hire('inspector');
  return {
    depot: fleet.depot,
    vehicle: fleet.vehicle,
    spare: await fleet.addVehicle(),
    user: leaver.user,
    schedule: await fleet.schedule(fleet.day(30)),
    inspection: await fleet.inspect(),
    defect: await fleet.raise(),
    photo: await fleet.inspector.uploadPhoto({ id: newId(), file: jpeg() }),
    emailSchedule: await fleet.manager.addEmailSchedule({ body: emailScheduleInput() }),
    request: await leaver.requestDeletion({ body: { id: newId() } }),
  };
}

/** Valid input for every call that needs a token, in an order in which a manager can make them all. */
export function everyCall({ depot, vehicle, spare, user, schedule, ...records }) {
  const list = { query: {} };
  return {
    me: undefined,
    listUsers: list,
    listDepots: list,
    waitForChange: list,
    vehicleFeed: list,
    searchVehicles: { query: { depotId: depot.id } },
    getVehicle: at(vehicle),
    scheduleFeed: list,
    searchSchedules: list,
    getInspection: at(records.inspection),
    listInspections: list,
    defectFeed: list,
    searchDefects: list,
    getDefect: at(records.defect),
    downloadDefectsCsv: list,
    overview: undefined,
    addDefect: { body: defectInput(vehicle.id) },
    addDefectEvent: { ...at(records.defect), body: eventInput('note') },
    uploadPhoto: { id: newId(), file: jpeg() },
    downloadPhoto: { id: records.photo.id, size: 'thumb' },
    withdrawPhoto: at(records.photo),
    requestDeletion: { body: { id: newId() } },
    addInspection: { body: inspectionInput(vehicle.id) },
    updateOrganisation: { body: SETTINGS },
    addUser: { body: { name: 'Sample Starter', email: newEmail(), role: 'inspector' } },
    updateUser: { ...at(user), body: { name: 'Sample Leaver', role: 'inspector' } },
    sendInvitation: at(user),
    addDepot: { body: { name: 'North' } },
    updateDepot: { ...at(depot), body: { name: 'South' } },
    addVehicle: { body: vehicleInput(depot.id) },
    importVehicles: {
      fields: { depotId: depot.id, type: 'van', layoutCode: '2-2', targetKpa: '400' },
      file: new Blob(['Registration\nVAN1\n']),
      name: 'fleet.csv',
    },
    updateVehicle: editOf(spare, { fleetNumber: '7' }),
    addSchedules: { body: { items: [{ ...schedule, id: newId() }] } },
    reassignSchedule: { ...at(schedule), body: { assigneeId: user.id } },
    reassignSchedules: { body: { ids: [schedule.id], assigneeId: user.id } },
    cancelSchedule: at(schedule),
    cancelSchedules: { body: { ids: [schedule.id] } },
    removeVehicle: at(vehicle),
    restoreVehicle: at(vehicle),
    monthReport: { query: { ym: '2026-01' } },
    listEmailSchedules: list,
    addEmailSchedule: { body: emailScheduleInput() },
    updateEmailSchedule: { ...at(records.emailSchedule), body: emailScheduleInput() },
    sendEmailSchedule: at(records.emailSchedule),
    removeEmailSchedule: at(records.emailSchedule),
    mailStatus: undefined,
    listDeletionRequests: list,
    removeUser: at(user),
    completeDeletion: at(records.request),
    eraseUser: at(user),
  };
}

/** Each call's name with "ok" or the status of its refusal. */
export async function outcomesOf(api, calls: [string, unknown][]) {
  const outcomes = [];
  for (const [name, input] of calls) {
    const outcome = await api[name](input).then(
      () => 'ok',
      (error) => error.problem?.status ?? error.message,
    );
    outcomes.push([name, outcome]);
  }
  return outcomes;
}

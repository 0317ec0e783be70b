import { addDays, addMonths, dayInZone, monthOf, type ApiClient, type Connect } from '@fleet-tyres/shared';
import {
  defectInput,
  eventInput,
  inspectionInput,
  newId,
  refusalOf,
  vehicleInput,
} from '@fleet-tyres/shared/test-samples';

/** A backend under test. The suite makes organisations of its own, so it need not be empty. */
export interface Target {
  connect: Connect;
  /** With a "Main depot" and this manager. */
  createOrganisation(options: {
    name: string;
    managerEmail: string;
    managerName: string;
    timeZone: string;
  }): unknown;
  codeFor(email: string): string | null | Promise<string | null>;
}

export const newEmail = (): string => `${newId()}@example.com`;

export { refusalOf };

export const statusOf = async (call: Promise<unknown>): Promise<number> => (await refusalOf(call)).status;

export const ids = (items: { id: string }[]): string[] => items.map(({ id }) => id);

/** A client with its session's `user` and tokens. */
export async function signIn(target: Target, email: string) {
  const body = { email, code: await target.codeFor(email) };
  const session = await target.connect(() => null).verifyCode({ body });
  return { ...target.connect(() => session.accessToken), ...session };
}

/** Where it is now about noon, so that no test straddles midnight. These zones' signs are inverted. */
function zoneAtNoon(): string {
  const hoursBehind = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
}

/** A new organisation with one person in each role and one vehicle, in service since before last month. */
export async function newFleet(target: Target, timeZone = zoneAtNoon()) {
  const managerEmail = newEmail();
  await target.createOrganisation({
    name: 'Sample Haulage',
    managerEmail,
    managerName: 'Sample Manager',
    timeZone,
  });
  const manager = await signIn(target, managerEmail);
  const [depot] = (await manager.listDepots({ query: {} })).items;
  const today = dayInZone(Date.now(), timeZone);
  const daysAgo = (days: number): string => new Date(Date.now() - days * 86_400_000).toISOString();

  async function hire(role: string, name = `Sample ${role}`) {
    const email = newEmail();
    await manager.addUser({ body: { name, email, role, depotIds: [] } });
    return signIn(target, email);
  }
  const addVehicle = (fields = {}) =>
    manager.addVehicle({ body: vehicleInput(depot.id, { updatedAt: daysAgo(100), ...fields }) });
  const [inspector, fitter, vehicle] = await Promise.all([
    hire('inspector'),
    hire('maintenance'),
    addVehicle(),
  ]);

  const act = (by: ApiClient, defect, action: string, fields = {}) =>
    by.addDefectEvent({
      params: { id: defect.id },
      body: eventInput(action, { revision: defect.revision, ...fields }),
    });

  return {
    manager,
    inspector,
    fitter,
    depot,
    vehicle,
    today,
    lastMonth: addMonths(monthOf(today), -1),
    day: (days: number): string => addDays(today, days),
    daysAgo,
    hire,
    addVehicle,
    act,
    raise: (fields = {}, by: ApiClient = inspector) =>
      by.addDefect({ body: defectInput(vehicle.id, fields) }),
    repair: async (defect, fields = {}) =>
      act(fitter, await act(fitter, defect, 'acknowledge'), 'resolve', fields),
    inspect: (readings = [{}], fields = {}, by: ApiClient = inspector) =>
      by.addInspection({ body: inspectionInput(vehicle.id, readings, fields) }),
    async schedule(dueDate: string, fields = {}) {
      const item = { id: newId(), vehicleId: vehicle.id, dueDate, assigneeId: inspector.user.id, ...fields };
      return (await manager.addSchedules({ body: { items: [item] } })).items[0];
    },
    defects: async () => (await manager.searchDefects({ query: {} })).items,
    schedules: async () => (await manager.searchSchedules({ query: {} })).items,
    vehicleNow: () => manager.getVehicle({ params: { id: vehicle.id } }),
  };
}

export type Fleet = Awaited<ReturnType<typeof newFleet>>;

/** The `params` that name a record. */
export const at = ({ id }: { id: string }) => ({ params: { id } });

/** A manager's edit of the copy that they hold. */
export const editOf = (vehicle, changes = {}) => ({
  ...at(vehicle),
  body: { ...vehicle, baseUpdatedAt: vehicle.updatedAt, updatedAt: new Date().toISOString(), ...changes },
});

/** A record without the fields that change by themselves, when a mail worker runs an e-mail schedule. */
export const settled = ({ lastResult, results, nextOn, ...record }) => record;

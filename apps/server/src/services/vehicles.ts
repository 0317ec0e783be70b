import {
  believableTime,
  checked,
  differingFields,
  refusal,
  registrationKey,
  registrationUsed,
  t,
  vehicleFrom,
  vehicleInputSchema,
  type Vehicle,
  type VehicleEdit,
  type VehicleField,
  type VehicleInput,
} from '@fleet-tyres/shared';
import { republishVehicle } from '../db/queries/republish';
import {
  columnsOf,
  findVehicle,
  holderOfRegistration,
  insertVehicles,
  updateVehicleRow,
  vehicleOf,
  type StoredVehicle,
  type VehicleRow,
} from '../db/queries/vehicles';
import { Created, dayOf, readAs, writeAs, type Caller, type Change, type Scope, type Stored } from './change';
import { invalidField, notFound, owned, refuseForeign, requireStored } from './refusals';

/** What defects and schedules show of their vehicle. */
const SHOWN_ON_RECORDS: VehicleField[] = ['registration', 'fleetNumber', 'depotId', 'layoutCode'];

export async function liveVehicle(scope: Scope, id: string): Promise<StoredVehicle> {
  const row = owned(scope, await findVehicle(scope.db, id));
  if (row.deleted) throw notFound();
  return row;
}

/** The registration's key, which no other vehicle of the organisation may hold. */
export async function claimRegistration(
  { db, orgId }: Scope,
  { id, registration }: Pick<Vehicle, 'id' | 'registration'>,
): Promise<string> {
  const key = registrationKey(registration);
  const holder = await holderOfRegistration(db, orgId, key);
  if (holder === null || holder === id) return key;
  throw registrationUsed();
}

async function checkEntry(change: Change, input: VehicleInput, current?: Vehicle) {
  await requireStored(change, 'depots', [input.depotId]);
  const updatedAt = believableTime(input.updatedAt, change.at).at;
  const vehicle = vehicleFrom({ ...input, updatedAt }, change.orgId, current);
  const claims = { registrationKey: await claimRegistration(change, input), claimedAt: input.updatedAt };
  return { vehicle, claims };
}

export const newVehicleRow = (
  change: Change,
  vehicle: Vehicle,
  addedOn = dayOf(change, vehicle.updatedAt),
): VehicleRow => ({
  ...columnsOf(vehicle),
  registrationKey: registrationKey(vehicle.registration),
  claimedAt: vehicle.updatedAt,
  addedOn,
  archivedOn: null,
  absences: '[]',
  deleted: 0,
  seq: change.seq,
});

export const getVehicle = (caller: Caller, id: string): Promise<Vehicle> =>
  readAs(caller, async (scope) => vehicleOf(await liveVehicle(scope, id)));

export const addVehicle = (caller: Caller, input: VehicleInput): Promise<Stored<Vehicle>> =>
  writeAs(caller, async (change) => {
    const known = await findVehicle(change.db, input.id);
    if (known) return vehicleOf(owned(change, known));
    const { vehicle, claims } = await checkEntry(change, input);
    await insertVehicles(change.db, [{ ...newVehicleRow(change, vehicle), ...claims }]);
    return new Created(vehicle);
  });

export async function storeEdit(change: Change, current: Vehicle, input: VehicleInput): Promise<Vehicle> {
  const { db, seq } = change;
  const { vehicle, claims } = await checkEntry(change, input, current);
  // Reports count a vehicle from the day that it joined the fleet.
  const joined = current.unlisted && { addedOn: dayOf(change) };
  await updateVehicleRow(db, vehicle.id, { ...columnsOf(vehicle), ...claims, ...joined, seq });
  if (differingFields(current, vehicle).some((field) => SHOWN_ON_RECORDS.includes(field)))
    await republishVehicle(change, vehicle.id);
  return vehicle;
}

export const updateVehicle = (
  caller: Caller,
  id: string,
  { baseUpdatedAt, ...edit }: VehicleEdit,
): Promise<Vehicle> =>
  writeAs(caller, async (change) => {
    const row = await liveVehicle(change, id);
    if (edit.id && edit.id !== id) {
      await refuseForeign(change, 'vehicles', [edit.id]);
      throw invalidField('id', t('server.idMismatch'));
    }
    const current = vehicleOf(row);
    const edited = { ...current, ...edit };
    const isRepeat =
      !current.unlisted && edit.updatedAt === row.claimedAt && differingFields(current, edited).length === 0;
    if (isRepeat) return current;
    // A phone with a wrong clock bases its next edit on the time that it sent, not the one that was kept.
    if (baseUpdatedAt !== row.updatedAt && baseUpdatedAt !== row.claimedAt)
      throw refusal('conflict', t('server.vehicleChanged'), { current });

    return storeEdit(change, current, checked(vehicleInputSchema, edited));
  });

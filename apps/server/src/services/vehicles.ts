import {
  believableTime,
  refusal,
  registrationKey,
  registrationUsed,
  t,
  vehicleFrom,
  type Vehicle,
  type VehicleEdit,
  type VehicleInput,
} from '@fleet-tyres/shared';
import {
  columnsOf,
  findVehicle,
  holderOfRegistration,
  insertVehicle,
  republishRecordsOf,
  updateVehicleRow,
  vehicleOf,
  type StoredVehicle,
} from '../db/queries/vehicles';
import { Created, dayOf, readAs, writeAs, type Caller, type Change, type Scope, type Stored } from './change';
import { invalidField, notFound, owned, refuseForeign, requireStored } from './refusals';
import { digestOf } from './secrets';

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
  const columns = {
    ...columnsOf(vehicle),
    registrationKey: await claimRegistration(change, input),
    claimedAt: input.updatedAt,
    seq: change.seq,
  };
  return { vehicle, columns };
}

export const getVehicle = (caller: Caller, id: string): Promise<Vehicle> =>
  readAs(caller, async (scope) => vehicleOf(await liveVehicle(scope, id)));

export const addVehicle = (caller: Caller, input: VehicleInput): Promise<Stored<Vehicle>> =>
  writeAs(caller, async (change) => {
    const known = await findVehicle(change.db, input.id);
    if (known) return vehicleOf(owned(change, known));
    const { vehicle, columns } = await checkEntry(change, input);
    const service = { addedOn: dayOf(change, vehicle.updatedAt), archivedOn: null, absences: '[]' };
    await insertVehicle(change.db, { ...columns, ...service, lastEdit: null, deleted: 0 });
    return new Created(vehicle);
  });

export const updateVehicle = (
  caller: Caller,
  id: string,
  { baseUpdatedAt, ...input }: VehicleEdit,
): Promise<Vehicle> =>
  writeAs(caller, async (change) => {
    const row = await liveVehicle(change, id);
    if (input.id !== id) {
      await refuseForeign(change, 'vehicles', [input.id]);
      throw invalidField('id', t('server.idMismatch'));
    }
    const current = vehicleOf(row);
    const lastEdit = digestOf(JSON.stringify(input));
    if (lastEdit === row.lastEdit) return current;
    // A phone with a wrong clock bases its next edit on the time that it sent, not the one that was kept.
    if (baseUpdatedAt !== row.updatedAt && baseUpdatedAt !== row.claimedAt)
      throw refusal('conflict', t('server.vehicleChanged'), { current });

    const { vehicle, columns } = await checkEntry(change, input, current);
    await updateVehicleRow(change.db, id, { ...columns, lastEdit });
    if (vehicle.registration !== current.registration) await republishRecordsOf(change.db, id, change.seq);
    return vehicle;
  });

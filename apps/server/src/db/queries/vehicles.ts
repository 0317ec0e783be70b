import { vehicleSchema, type ReadingStatus, type Vehicle } from '@fleet-tyres/shared';
import { pick } from 'es-toolkit';
import type { Queries } from '../database';
import { prepared } from '../prepared';
import { flag, fromJson, type Tables } from '../tables';
import { past, type PageRange } from './keyset';

export type VehicleRow = Tables['vehicles'];

/** A vehicle's row with its last inspection, whose fields are null when it has none. */
export type StoredVehicle = VehicleRow & {
  finishedAt: string | null;
  inspectorId: string | null;
  inspectorName: string | null;
  worstStatus: ReadingStatus | null;
};

const HEADER = [
  'id',
  'orgId',
  'depotId',
  'registration',
  'fleetNumber',
  'layoutCode',
  'archivedOn',
  'unlisted',
  'deleted',
] as const;
export type VehicleHeader = Pick<VehicleRow, (typeof HEADER)[number]>;

function lastInspectionOf(row: StoredVehicle): Vehicle['lastInspection'] {
  const { lastInspectionId: id, finishedAt, inspectorId, inspectorName, worstStatus } = row;
  return id && finishedAt && inspectorId && inspectorName
    ? { id, finishedAt, inspectorId, inspectorName, worstStatus }
    : null;
}

/** The fields that are stored as they are shown. */
const PLAIN_FIELDS = vehicleSchema
  .omit({ positions: true, archived: true, unlisted: true, tyres: true, lastInspection: true })
  .keyof().options;

export const vehicleOf = (row: StoredVehicle): Vehicle => ({
  ...pick(row, PLAIN_FIELDS),
  positions: fromJson(row.positions),
  archived: row.archivedOn !== null,
  unlisted: row.unlisted === 1,
  tyres: fromJson(row.tyres),
  lastInspection: lastInspectionOf(row),
});

type ShownColumns = Pick<VehicleRow, Extract<keyof VehicleRow, keyof Vehicle> | 'lastInspectionId'>;

export const columnsOf = (vehicle: Vehicle): ShownColumns => ({
  ...pick(vehicle, PLAIN_FIELDS),
  positions: JSON.stringify(vehicle.positions),
  unlisted: flag(vehicle.unlisted),
  tyres: JSON.stringify(vehicle.tyres),
  lastInspectionId: vehicle.lastInspection?.id ?? null,
});

const vehicles = (db: Queries) =>
  db
    .selectFrom('vehicles')
    .leftJoin('inspections', 'inspections.id', 'vehicles.lastInspectionId')
    .leftJoin('users', 'users.id', 'inspections.inspectorId')
    .selectAll('vehicles')
    .select(['finishedAt', 'inspectorId', 'users.name as inspectorName', 'worstStatus']);

export const findVehicle = (db: Queries, id: string): Promise<StoredVehicle | undefined> =>
  vehicles(db).where('vehicles.id', '=', id).executeTakeFirst();

export const findVehicles = (db: Queries, ids: string[]): Promise<StoredVehicle[]> =>
  vehicles(db).where('vehicles.id', 'in', ids).execute();

const headers = prepared((db, { id }: { id: string }) =>
  db.selectFrom('vehicles').select(HEADER).where('id', '=', id),
);

export const findVehicleHeader = async (db: Queries, id: string): Promise<VehicleHeader | undefined> =>
  (await headers(db, { id }))[0];

export const changedVehicles = (db: Queries, orgId: string, range: PageRange): Promise<StoredVehicle[]> =>
  vehicles(db)
    .where('vehicles.orgId', '=', orgId)
    .where(past(['vehicles.seq', 'vehicles.id'], range.after))
    .orderBy('vehicles.seq')
    .orderBy('vehicles.id')
    .limit(range.limit)
    .execute();

/** The vehicles that have these registration keys, by key. */
export async function holdersOfRegistrations(
  db: Queries,
  orgId: string,
  keys: string[],
): Promise<Map<string | null, VehicleHeader>> {
  const holders = await db
    .selectFrom('vehicles')
    .select([...HEADER, 'registrationKey'])
    .where('orgId', '=', orgId)
    .where('registrationKey', 'in', keys)
    .execute();
  return new Map(holders.map((holder) => [holder.registrationKey, holder]));
}

export const holderOfRegistration = async (db: Queries, orgId: string, key: string): Promise<string | null> =>
  (await holdersOfRegistrations(db, orgId, [key])).get(key)?.id ?? null;

export async function insertVehicles(db: Queries, rows: VehicleRow[]): Promise<void> {
  await db.insertInto('vehicles').values(rows).execute();
}

export async function updateVehicleRow(
  db: Queries,
  id: string,
  changes: Partial<VehicleRow> & { seq: number },
): Promise<void> {
  await db.updateTable('vehicles').set(changes).where('id', '=', id).execute();
}

export async function hasHistory(db: Queries, vehicleId: string): Promise<boolean> {
  for (const table of ['inspections', 'defects', 'schedules'] as const) {
    const any = db.selectFrom(table).select('id').where('vehicleId', '=', vehicleId).limit(1);
    if (await any.executeTakeFirst()) return true;
  }
  return false;
}

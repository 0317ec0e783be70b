import type { ReadingStatus, Vehicle } from '@fleet-tyres/shared';
import type { Queries } from '../database';
import { prepared } from '../prepared';
import { fromJson, type Tables } from '../tables';
import { past, type PageRange } from './keyset';

type VehicleRow = Tables['vehicles'];

/** A vehicle's row with its last inspection, whose fields are null when it has none. */
export type StoredVehicle = VehicleRow & {
  finishedAt: string | null;
  inspectorId: string | null;
  inspectorName: string | null;
  worstStatus: ReadingStatus | null;
};

const HEADER = ['id', 'orgId', 'depotId', 'registration', 'archivedOn', 'deleted'] as const;
export type VehicleHeader = Pick<VehicleRow, (typeof HEADER)[number]>;

function lastInspectionOf(row: StoredVehicle): Vehicle['lastInspection'] {
  const { lastInspectionId: id, finishedAt, inspectorId, inspectorName, worstStatus } = row;
  return id && finishedAt && inspectorId && inspectorName
    ? { id, finishedAt, inspectorId, inspectorName, worstStatus }
    : null;
}

export const vehicleOf = (row: StoredVehicle): Vehicle => ({
  id: row.id,
  orgId: row.orgId,
  depotId: row.depotId,
  registration: row.registration,
  fleetNumber: row.fleetNumber,
  type: row.type,
  layoutCode: row.layoutCode,
  positions: fromJson(row.positions),
  archived: row.archivedOn !== null,
  updatedAt: row.updatedAt,
  tyres: fromJson(row.tyres),
  lastInspection: lastInspectionOf(row),
  odometerKm: row.odometerKm,
  odometerAt: row.odometerAt,
});

type ShownColumns = Pick<VehicleRow, Extract<keyof VehicleRow, keyof Vehicle> | 'lastInspectionId'>;

export const columnsOf = (vehicle: Vehicle): ShownColumns => ({
  id: vehicle.id,
  orgId: vehicle.orgId,
  depotId: vehicle.depotId,
  registration: vehicle.registration,
  fleetNumber: vehicle.fleetNumber,
  type: vehicle.type,
  layoutCode: vehicle.layoutCode,
  positions: JSON.stringify(vehicle.positions),
  updatedAt: vehicle.updatedAt,
  tyres: JSON.stringify(vehicle.tyres),
  lastInspectionId: vehicle.lastInspection?.id ?? null,
  odometerKm: vehicle.odometerKm,
  odometerAt: vehicle.odometerAt,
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

export async function holderOfRegistration(db: Queries, orgId: string, key: string): Promise<string | null> {
  const holder = await db
    .selectFrom('vehicles')
    .select('id')
    .where('orgId', '=', orgId)
    .where('registrationKey', '=', key)
    .executeTakeFirst();
  return holder?.id ?? null;
}

export async function insertVehicle(db: Queries, row: VehicleRow): Promise<void> {
  await db.insertInto('vehicles').values(row).execute();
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

/** Puts the records that show this vehicle's registration in the feeds again. */
export async function republishRecordsOf(db: Queries, vehicleId: string, seq: number): Promise<void> {
  await db.updateTable('defects').set({ seq }).where('vehicleId', '=', vehicleId).execute();
  await db.updateTable('schedules').set({ seq }).where('vehicleId', '=', vehicleId).execute();
}

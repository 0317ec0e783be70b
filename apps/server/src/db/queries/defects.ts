import {
  UNRESOLVED,
  callsForAlert,
  isUnresolved,
  needsChasing,
  type Defect,
  type RepairedDefect,
  type VehicleRef,
} from '@fleet-tyres/shared';
import { groupBy } from 'es-toolkit';
import type { SelectQueryBuilder } from 'kysely';
import type { Queries } from '../database';
import { insertInto, prepared } from '../prepared';
import { fromJson, type Tables } from '../tables';
import { defectOf, eventRow, newDefectRow, stateOf, type DefectRow } from './defect-rows';

export const defectRows = (db: Queries): SelectQueryBuilder<Tables, 'defects' | 'vehicles', DefectRow> =>
  db
    .selectFrom('defects')
    .innerJoin('vehicles', 'vehicles.id', 'defects.vehicleId')
    .selectAll('defects')
    .select((eb) => [
      'registration',
      'fleetNumber',
      'layoutCode',
      'depotId',
      eb.selectFrom('depots').select('name').whereRef('depots.id', '=', 'vehicles.depotId').as('depotName'),
      eb
        .selectFrom('users')
        .select('name')
        .whereRef('users.id', '=', 'defects.assigneeId')
        .as('assigneeName'),
    ]);

export async function withHistory(db: Queries, rows: readonly DefectRow[]): Promise<Defect[]> {
  if (rows.length === 0) return [];
  const ids = rows.map(({ id }) => id);
  const events = await db
    .selectFrom('defect_events')
    .innerJoin('users', 'users.id', 'defect_events.userId')
    .leftJoin('users as assignees', 'assignees.id', 'defect_events.assigneeId')
    .selectAll('defect_events')
    .select(['users.name as userName', 'assignees.name as assigneeName'])
    .where('defectId', 'in', ids)
    .orderBy('defectId')
    .orderBy('ordinal')
    .execute();
  const awaited = await db.selectFrom('awaited_photos').selectAll().where('defectId', 'in', ids).execute();
  const historyOf = groupBy(events, ({ defectId }) => defectId);
  const awaitedBy = groupBy(awaited, ({ defectId }) => defectId);
  return rows.map((row) => defectOf(row, historyOf[row.id] ?? [], awaitedBy[row.id] ?? []));
}

const rowsWithId = prepared((db, { id }: { id: string }) => defectRows(db).where('defects.id', '=', id));

export async function findDefect(db: Queries, id: string): Promise<Defect | undefined> {
  const [defect] = await withHistory(db, await rowsWithId(db, { id }));
  return defect;
}

const vehicleRefs = prepared((db, { id }: { id: string }) =>
  db
    .selectFrom('vehicles')
    .innerJoin('depots', 'depots.id', 'vehicles.depotId')
    .select(['vehicles.id', 'vehicles.orgId', 'registration', 'fleetNumber', 'layoutCode', 'deleted'])
    .select(['depotId', 'depots.name as depotName'])
    .where('vehicles.id', '=', id),
);

/** What a defect carries of its vehicle. */
export const findVehicleRef = async (
  db: Queries,
  id: string,
): Promise<(VehicleRef & { deleted: number }) | undefined> => (await vehicleRefs(db, { id }))[0];

/** The vehicle's defects that a failed reading of this inspection could be linked to. */
export async function defectsBearingOn(
  db: Queries,
  { id, vehicleId, firstReadAt }: { id: string; vehicleId: string; firstReadAt: string },
): Promise<Defect[]> {
  const rows = await defectRows(db)
    .where('vehicleId', '=', vehicleId)
    .where((eb) =>
      eb.or([
        eb('status', 'in', UNRESOLVED),
        eb('inspectionId', '=', id),
        eb('resolvedAt', '>', firstReadAt),
      ]),
    )
    .execute();
  return withHistory(db, rows);
}

export async function defectsWithReferences(
  db: Queries,
  vehicleId: string,
  keys: readonly string[],
): Promise<Defect[]> {
  if (keys.length === 0) return [];
  return withHistory(
    db,
    await defectRows(db).where('vehicleId', '=', vehicleId).where('referenceKey', 'in', keys).execute(),
  );
}

export async function defectsHeldBy(db: Queries, orgId: string, userId: string): Promise<Defect[]> {
  const unresolved = defectRows(db).where('defects.orgId', '=', orgId).where('status', 'in', UNRESOLVED);
  return withHistory(db, await unresolved.where('assigneeId', '=', userId).execute());
}

export async function repairsOf(db: Queries, vehicleId: string): Promise<RepairedDefect[]> {
  const rows = await db
    .selectFrom('defects')
    .select(['id', 'positionCode', 'category', 'causes', 'resolvedAt', 'repair'])
    .where('vehicleId', '=', vehicleId)
    .where('status', '=', 'resolved')
    .execute();
  return rows.map((row) => ({
    ...row,
    causes: fromJson(row.causes),
    repair: row.repair === null ? null : fromJson(row.repair),
  }));
}

export async function defectsAwaiting(db: Queries, orgId: string, photoId: string): Promise<Defect[]> {
  const awaiting = db
    .selectFrom('awaited_photos')
    .select('defectId')
    .where('photoId', '=', photoId)
    .where('withdrawn', '=', 0);
  return withHistory(
    db,
    await defectRows(db).where('defects.id', 'in', awaiting).where('vehicles.orgId', '=', orgId).execute(),
  );
}

export async function markWithdrawn(
  db: Queries,
  photoId: string,
  defectIds: string[],
  seq: number,
): Promise<void> {
  await db
    .updateTable('awaited_photos')
    .set({ withdrawn: 1 })
    .where('photoId', '=', photoId)
    .where('defectId', 'in', defectIds)
    .execute();
  await db.updateTable('defects').set({ seq }).where('id', 'in', defectIds).execute();
}

const insertDefect = insertInto('defects');
const insertEvent = insertInto('defect_events');
const insertAwaited = prepared((db, row: { defectId: string; photoId: string }) =>
  db
    .insertInto('awaited_photos')
    .values({ ...row, withdrawn: 0 })
    .onConflict((conflict) => conflict.columns(['defectId', 'photoId']).doUpdateSet({ withdrawn: 0 })),
);

/** Stores a new defect, or what has changed since `before`. */
export async function saveDefect(
  db: Queries,
  defect: Defect,
  before: Defect | undefined,
  { seq, at }: { seq: number; at: string },
): Promise<void> {
  const chase = needsChasing(defect)
    ? callsForAlert(defect, before) && { chaseFrom: at }
    : { chaseFrom: null };
  if (before) {
    const closing = isUnresolved(before) !== isUnresolved(defect) && {
      closedAt: isUnresolved(defect) ? null : at,
    };
    await db
      .updateTable('defects')
      .set({ ...stateOf(defect), ...closing, ...chase, seq })
      .where('id', '=', defect.id)
      .execute();
  } else {
    await insertDefect(db, { ...newDefectRow(defect, seq), ...chase });
  }
  const stored = before?.events.length ?? 0;
  for (const [index, event] of defect.events.slice(stored).entries()) {
    await insertEvent(db, eventRow(defect, event, stored + index));
  }
  for (const photoId of defect.pendingPhotoIds) {
    if (!before?.pendingPhotoIds.includes(photoId)) await insertAwaited(db, { defectId: defect.id, photoId });
  }
}

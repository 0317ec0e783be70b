import { UNRESOLVED, allPhotoIds, type Defect, type Inspection } from '@fleet-tyres/shared';
import type { SelectQueryBuilder } from 'kysely';
import type { Queries } from '../database';
import { insertInto, prepared } from '../prepared';
import type { Tables } from '../tables';
import {
  closingTime,
  defectOf,
  eventOf,
  eventRow,
  newDefectRow,
  stateOf,
  type DefectRow,
} from './defect-rows';
import { groupBy } from './keyset';
import { ownersOf } from './organisations';

export const defectRows = (db: Queries): SelectQueryBuilder<Tables, 'defects' | 'vehicles', DefectRow> =>
  db
    .selectFrom('defects')
    .innerJoin('vehicles', 'vehicles.id', 'defects.vehicleId')
    .selectAll('defects')
    .select('registration');

export async function withHistory(db: Queries, rows: readonly DefectRow[]): Promise<Defect[]> {
  if (rows.length === 0) return [];
  const ids = rows.map(({ id }) => id);
  const events = await db
    .selectFrom('defect_events')
    .innerJoin('users', 'users.id', 'defect_events.userId')
    .selectAll('defect_events')
    .select('users.name as userName')
    .where('defectId', 'in', ids)
    .orderBy('defectId')
    .orderBy('ordinal')
    .execute();
  const awaited = await db
    .selectFrom('awaited_photos')
    .select('photoId')
    .where('defectId', 'in', ids)
    .execute();
  const histories = groupBy(events, ({ defectId }) => defectId);
  const awaitedIds = new Set(awaited.map(({ photoId }) => photoId));
  return rows.map((row) => defectOf(row, (histories.get(row.id) ?? []).map(eventOf), awaitedIds));
}

const rowsWithId = prepared((db, { id }: { id: string }) => defectRows(db).where('defects.id', '=', id));
const insertDefect = insertInto('defects');
const insertEvent = insertInto('defect_events');
const insertAwaited = insertInto('awaited_photos');

export async function findDefect(db: Queries, id: string): Promise<Defect | undefined> {
  const [defect] = await withHistory(db, await rowsWithId(db, { id }));
  return defect;
}

/** The vehicle's defects that a failed reading of this inspection could be linked to, or already is. */
export async function defectsBearingOn(
  db: Queries,
  { id, vehicleId, finishedAt }: Pick<Inspection, 'id' | 'vehicleId' | 'finishedAt'>,
): Promise<Defect[]> {
  const rows = await defectRows(db)
    .where('vehicleId', '=', vehicleId)
    .where((eb) =>
      eb.or([eb('status', 'in', UNRESOLVED), eb('inspectionId', '=', id), eb('resolvedAt', '>', finishedAt)]),
    )
    .execute();
  return withHistory(db, rows);
}

export const repairsOf = (
  db: Queries,
  vehicleId: string,
): Promise<Pick<Defect, 'positionCode' | 'resolvedAt'>[]> =>
  db
    .selectFrom('defects')
    .select(['positionCode', 'resolvedAt'])
    .where('vehicleId', '=', vehicleId)
    .where('status', '=', 'resolved')
    .execute();

/** Notes which of a defect's new photos have yet to arrive, and returns those. */
async function awaitPhotos(db: Queries, defect: Defect, photoIds: string[]): Promise<string[]> {
  const arrived = new Set((await ownersOf(db, 'photos', photoIds)).map(({ id }) => id));
  const awaited = photoIds.filter((id) => !arrived.has(id));
  for (const photoId of awaited) await insertAwaited(db, { defectId: defect.id, photoId });
  return awaited;
}

/** Stores a new defect, or what has changed since `before`. Returns it with its `pendingPhotoIds`. */
export async function saveDefect(
  db: Queries,
  defect: Defect,
  before: Defect | undefined,
  { seq, at }: { seq: number; at: string },
): Promise<Defect> {
  if (before) {
    const closing = defect.status === before.status ? {} : { closedAt: closingTime(defect, at) };
    await db
      .updateTable('defects')
      .set({ ...stateOf(defect), ...closing, seq })
      .where('id', '=', defect.id)
      .execute();
  } else {
    await insertDefect(db, newDefectRow(defect, seq));
  }
  const stored = before?.events.length ?? 0;
  for (const [index, event] of defect.events.slice(stored).entries()) {
    await insertEvent(db, eventRow(defect, event, stored + index));
  }
  const known = new Set(before && allPhotoIds(before));
  const added = allPhotoIds(defect).filter((id) => !known.has(id));
  const awaited = await awaitPhotos(db, defect, added);
  return { ...defect, pendingPhotoIds: [...(before?.pendingPhotoIds ?? []), ...awaited] };
}

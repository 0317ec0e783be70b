import type { Inspection, Reading } from '@fleet-tyres/shared';
import type { Queries } from '../database';
import { flag, fromJson, type Tables } from '../tables';
import { groupBy, past, type PageRange } from './keyset';

type InspectionRow = Tables['inspections'] & Pick<Inspection, 'registration' | 'inspectorName'>;

const inspections = (db: Queries) =>
  db
    .selectFrom('inspections')
    .innerJoin('vehicles', 'vehicles.id', 'inspections.vehicleId')
    .innerJoin('users', 'users.id', 'inspections.inspectorId')
    .selectAll('inspections')
    .select(['registration', 'users.name as inspectorName']);

const readingOf = ({ orgId: _owner, ordinal: _place, ...row }: Tables['readings']): Reading => ({
  ...row,
  treadMm: row.treadMm === null ? null : fromJson(row.treadMm),
  tags: fromJson(row.tags),
  photoIds: fromJson(row.photoIds),
  rings: fromJson(row.rings),
  removed: row.removed === 1,
  reasons: fromJson(row.reasons),
});

async function withReadings(db: Queries, rows: InspectionRow[]): Promise<Inspection[]> {
  if (rows.length === 0) return [];
  const ids = rows.map(({ id }) => id);
  const readings = groupBy(
    await db.selectFrom('readings').selectAll().where('inspectionId', 'in', ids).orderBy('ordinal').execute(),
    ({ inspectionId }) => inspectionId,
  );
  return rows.map(({ orgId: _owner, ...row }) => ({
    ...row,
    status: 'synced',
    readings: (readings.get(row.id) ?? []).map(readingOf),
  }));
}

export async function findInspection(
  db: Queries,
  orgId: string,
  id: string,
): Promise<Inspection | undefined> {
  const query = inspections(db).where('inspections.id', '=', id).where('inspections.orgId', '=', orgId);
  const [inspection] = await withReadings(db, await query.execute());
  return inspection;
}

export async function pageOfInspections(
  db: Queries,
  scope: { orgId: string; vehicleId?: string },
  { after, limit }: PageRange,
): Promise<Inspection[]> {
  const query = scope.vehicleId
    ? inspections(db).where('vehicleId', '=', scope.vehicleId).where('vehicles.orgId', '=', scope.orgId)
    : inspections(db).where('inspections.orgId', '=', scope.orgId);
  const rows = await query
    .where(past(['finishedAt', 'inspections.id'], after, '<'))
    .orderBy('finishedAt', 'desc')
    .orderBy('inspections.id', 'desc')
    .limit(limit)
    .execute();
  return withReadings(db, rows);
}

export async function insertInspection(db: Queries, orgId: string, inspection: Inspection): Promise<void> {
  const { registration: _shown, inspectorName: _named, status: _synced, readings, ...header } = inspection;
  await db
    .insertInto('inspections')
    .values({ ...header, orgId })
    .execute();
  const rows = readings.map((reading, ordinal) => ({
    ...reading,
    orgId,
    ordinal,
    treadMm: reading.treadMm && JSON.stringify(reading.treadMm),
    tags: JSON.stringify(reading.tags),
    photoIds: JSON.stringify(reading.photoIds),
    rings: JSON.stringify(reading.rings),
    removed: flag(reading.removed),
    reasons: JSON.stringify(reading.reasons),
  }));
  await db.insertInto('readings').values(rows).execute();
}

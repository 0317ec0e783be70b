import { DAY_MS, distinctRemovals, type Removal } from '@fleet-tyres/shared';
import type { Queries } from '../database';
import { fromJson } from '../tables';

const shifted = (time: string, ms: number): string => new Date(Date.parse(time) + ms).toISOString();

async function replacementsBetween(db: Queries, orgId: string, from: string, to: string) {
  const rows = await db
    .selectFrom('defects')
    .innerJoin('vehicles', 'vehicles.id', 'defects.vehicleId')
    .select(['vehicleId', 'positionCode', 'raisedAt', 'resolvedAt', 'repair'])
    .where('defects.orgId', '=', orgId)
    .where('resolvedAt', '>=', from)
    .where('resolvedAt', '<', to)
    .where('repair', 'is not', null)
    .where('unlisted', '=', 0)
    .orderBy('defects.id')
    .execute();
  return rows.flatMap(({ repair, resolvedAt: at, ...tyre }) => {
    const done = repair === null ? null : fromJson(repair);
    return at && done?.outcome === 'replaced' ? [{ ...tyre, at, treadMm: done.removedTreadMm }] : [];
  });
}

const markedBetween = (db: Queries, orgId: string, from: string, to: string): Promise<Removal[]> =>
  db
    .selectFrom('inspections')
    .innerJoin('readings', 'readings.inspectionId', 'inspections.id')
    .select(['vehicleId', 'positionCode', 'finishedAt as at', 'removedTreadMm as treadMm'])
    .where('inspections.orgId', '=', orgId)
    .where('finishedAt', '>=', from)
    .where('finishedAt', '<', to)
    .where('removed', '=', 1)
    .execute();

/** The tyres taken off from `from` until just before `to`, each once, whether an inspection or a repair says so. */
export async function removalsBetween(
  db: Queries,
  orgId: string,
  from: string,
  to: string,
): Promise<Removal<number>[]> {
  // The same removal may have been recorded at any time since the defect was raised.
  const inSpan = await replacementsBetween(db, orgId, from, to);
  const earliest = inSpan.reduce((first, { raisedAt }) => (raisedAt < first ? raisedAt : first), from);
  const replacements = [...(await replacementsBetween(db, orgId, earliest, from)), ...inSpan];
  const marked = await markedBetween(db, orgId, shifted(earliest, -DAY_MS), shifted(to, DAY_MS));
  return distinctRemovals(marked, replacements).filter(({ at }) => at >= from && at < to);
}

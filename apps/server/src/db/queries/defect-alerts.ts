import { UNRESOLVED, type Defect } from '@fleet-tyres/shared';
import type { Queries } from '../database';
import { prepared } from '../prepared';
import { priorityOf } from './defect-rows';
import { defectRows, withHistory } from './defects';

const criticalOn = (db: Queries, vehicleId: string) =>
  db.selectFrom('defects').where('vehicleId', '=', vehicleId).where('priority', '=', priorityOf('critical'));

export async function isGrounded(db: Queries, vehicleId: string): Promise<boolean> {
  return Boolean(
    await criticalOn(db, vehicleId)
      .select('id')
      .where('status', 'in', UNRESOLVED)
      .limit(1)
      .executeTakeFirst(),
  );
}

/** The vehicle's critical defects that have closed since a time. */
export async function criticalClosedSince(db: Queries, vehicleId: string, since: string): Promise<Defect[]> {
  const closed = criticalOn(db, vehicleId).select('id').where('closedAt', '>=', since);
  return withHistory(db, await defectRows(db).where('defects.id', 'in', closed).execute());
}

/** Those alerted by `until`, and those alerted after `latest`, which only a wrong clock can have set. */
export const defectsToChase = prepared((db, { until, latest }: { until: string; latest: string }) => {
  const defects = db.selectFrom('defects').select(['id', 'orgId']);
  return defects.where('chaseFrom', '<=', until).unionAll(defects.where('chaseFrom', '>', latest));
});

/** False if another process has chased it, or someone has acknowledged it meanwhile. */
export async function claimChase(db: Queries, id: string): Promise<boolean> {
  const claim = db
    .updateTable('defects')
    .set({ chaseFrom: null })
    .where('id', '=', id)
    .where('chaseFrom', 'is not', null);
  return Boolean(await claim.returning('id').executeTakeFirst());
}

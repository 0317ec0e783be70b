/** Puts the records that show a changed name in the feeds again, but only those that phones hold. */
import { DAY_MS, LIMITS } from '@fleet-tyres/shared';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Queries } from '../database';

export interface Stamp {
  db: Queries;
  orgId: string;
  seq: number;
  at: string;
}

/** Phones let go of records that were closed before this. */
export const heldSince = (nowMs: number): string =>
  new Date(nowMs - LIMITS.closedRecordDays * DAY_MS).toISOString();

const isHeld = (at: string): RawBuilder<SqlBool> =>
  sql`("closedAt" is null or "closedAt" >= ${heldSince(Date.parse(at))})`;

const heldDefects = ({ db, seq, at }: Stamp) => db.updateTable('defects').set({ seq }).where(isHeld(at));

export async function republishDefect(stamp: Stamp, id: string): Promise<void> {
  await heldDefects(stamp).where('id', '=', id).execute();
}

export async function republishPerson(stamp: Stamp, userId: string): Promise<void> {
  const { db, orgId, seq } = stamp;
  await heldDefects(stamp)
    .where('orgId', '=', orgId)
    .where((eb) =>
      eb.or([
        eb('assigneeId', '=', userId),
        eb.exists(
          eb
            .selectFrom('defect_events as event')
            .select('event.id')
            .whereRef('event.defectId', '=', 'defects.id')
            .where((named) => named.or({ 'event.userId': userId, 'event.assigneeId': userId })),
        ),
      ]),
    )
    .execute();
  const inspected = db
    .selectFrom('inspections')
    .select('id')
    .where('orgId', '=', orgId)
    .where('inspectorId', '=', userId);
  await db
    .updateTable('vehicles')
    .set({ seq })
    .where('orgId', '=', orgId)
    .where('lastInspectionId', 'in', inspected)
    .execute();
}

export async function republishDepot(stamp: Stamp, depotId: string): Promise<void> {
  const { db, orgId } = stamp;
  const vehicles = db
    .selectFrom('vehicles')
    .select('id')
    .where('orgId', '=', orgId)
    .where('depotId', '=', depotId);
  await heldDefects(stamp).where('vehicleId', 'in', vehicles).execute();
}

export async function republishVehicle(stamp: Stamp, vehicleId: string): Promise<void> {
  const { db, seq, at } = stamp;
  await heldDefects(stamp).where('vehicleId', '=', vehicleId).execute();
  await db
    .updateTable('schedules')
    .set({ seq })
    .where('vehicleId', '=', vehicleId)
    .where(isHeld(at))
    .execute();
}

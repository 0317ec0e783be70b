import type { Schedule } from '@fleet-tyres/shared';
import { chunk } from 'es-toolkit';
import { sql } from 'kysely';
import type { Queries } from '../database';
import { prepared } from '../prepared';
import { ofVehicle, type FeedRange } from './feed-range';
import { past, type PageRange } from './keyset';

const schedules = (db: Queries) =>
  db
    .selectFrom('schedules')
    .innerJoin('vehicles', 'vehicles.id', 'schedules.vehicleId')
    .select(['schedules.id', 'vehicleId', 'registration', 'dueDate', 'assigneeId', 'repeatDays', 'status'])
    .select(['seriesStart', 'missedUntil', 'inspectionId', 'cancelReason', 'closedOn']);

export const findSchedules = async (db: Queries, ids: readonly string[]): Promise<Schedule[]> =>
  ids.length === 0 ? [] : schedules(db).where('schedules.id', 'in', ids).execute();

export const openSchedulesOf = (db: Queries, vehicleId: string): Promise<Schedule[]> =>
  schedules(db).where('vehicleId', '=', vehicleId).where('closedOn', 'is', null).execute();

/** The vehicle's schedules that are open, or were closed only after that day. */
export const schedulesOpenAfter = prepared((db, { vehicleId, day }: { vehicleId: string; day: string }) => {
  const own = schedules(db).where('vehicleId', '=', vehicleId);
  return own.where('closedOn', 'is', null).unionAll(own.where('closedOn', '>', day));
});

export const changedSchedules = (
  db: Queries,
  orgId: string,
  range: FeedRange,
): Promise<(Schedule & { seq: number })[]> =>
  schedules(db)
    .select('schedules.seq')
    .where('schedules.orgId', '=', orgId)
    .where(ofVehicle('schedules.vehicleId', range))
    .where(past(['schedules.seq', 'schedules.id'], range.after))
    .where((eb) =>
      eb.or([
        eb('schedules.seq', '>', range.baseline),
        eb('closedAt', 'is', null),
        eb('closedAt', '>=', range.closedSince),
      ]),
    )
    .orderBy('schedules.seq')
    .orderBy('schedules.id')
    .limit(range.limit)
    .execute();

export interface ScheduleFilter {
  status?: Schedule['status'];
  vehicleId?: string;
  assigneeId?: string;
  depotId?: string;
  /** Inclusive spans of due dates, all of which must hold. */
  due: { from?: string; to?: string }[];
}

export function pageOfSchedules(
  db: Queries,
  orgId: string,
  { status, vehicleId, assigneeId, depotId, due }: ScheduleFilter,
  { after, limit }: PageRange,
): Promise<Schedule[]> {
  // Naming the organisation on the vehicle leads SQLite to the vehicle's few rows, not the fleet's many.
  let query = vehicleId
    ? schedules(db).where('vehicleId', '=', vehicleId).where('vehicles.orgId', '=', orgId)
    : schedules(db).where('schedules.orgId', '=', orgId);
  if (status) query = query.where('status', '=', status);
  if (assigneeId) query = query.where('assigneeId', '=', assigneeId);
  if (depotId) query = query.where('depotId', '=', depotId);
  for (const { from, to } of due) {
    if (from) query = query.where('dueDate', '>=', from);
    if (to) query = query.where('dueDate', '<=', to);
  }
  return query
    .where(past(['dueDate', 'registration', 'schedules.id'], after))
    .orderBy('dueDate')
    .orderBy('registration')
    .orderBy('schedules.id')
    .limit(limit)
    .execute();
}

interface Stamp {
  orgId: string;
  seq: number;
  at: string;
}

function rowOf(
  { registration: _shown, duplicateOf: _unstored, ...schedule }: Schedule,
  { orgId, seq, at }: Stamp,
) {
  return { ...schedule, orgId, seq, closedAt: schedule.status === 'open' ? null : at };
}

const ROWS_PER_STATEMENT = 1000;

/** Adds each schedule, or replaces the one with its id. `madeOn` is kept from when it was added. */
export async function saveSchedules(
  db: Queries,
  saved: readonly Schedule[],
  stamp: Stamp,
  madeOn: string | null = null,
): Promise<void> {
  for (const rows of chunk(
    saved.map((schedule) => rowOf(schedule, stamp)),
    ROWS_PER_STATEMENT,
  )) {
    const replacements = Object.keys(rows[0] ?? {}).map(
      (name) => [name, sql.ref(`excluded.${name}`)] as const,
    );
    await db
      .insertInto('schedules')
      .values(rows.map((row) => ({ ...row, madeOn })))
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet(Object.fromEntries(replacements))
          .where('schedules.orgId', '=', stamp.orgId),
      )
      .execute();
  }
}

export async function reassignOpenSchedules(
  db: Queries,
  { from, to }: { from: string; to: string },
  { orgId, seq }: Stamp,
): Promise<void> {
  await db
    .updateTable('schedules')
    .set({ assigneeId: to, seq })
    .where('orgId', '=', orgId)
    .where('status', '=', 'open')
    .where('assigneeId', '=', from)
    .execute();
}

import type { Schedule } from '@fleet-tyres/shared';
import type { Queries } from '../database';
import type { FeedRange } from './feed-range';
import { past, type PageRange } from './keyset';

const schedules = (db: Queries) =>
  db
    .selectFrom('schedules')
    .innerJoin('vehicles', 'vehicles.id', 'schedules.vehicleId')
    .select(['schedules.id', 'vehicleId', 'registration', 'dueDate', 'assigneeId', 'repeatDays', 'status'])
    .select(['inspectionId', 'cancelReason', 'closedOn']);

export const findSchedules = async (db: Queries, ids: readonly string[]): Promise<Schedule[]> =>
  ids.length === 0 ? [] : schedules(db).where('schedules.id', 'in', ids).execute();

export const openSchedulesOf = (db: Queries, vehicleId: string): Promise<Schedule[]> =>
  schedules(db).where('vehicleId', '=', vehicleId).where('status', '=', 'open').execute();

export const changedSchedules = (
  db: Queries,
  orgId: string,
  { after, limit, baseline, closedSince }: FeedRange,
): Promise<(Schedule & { seq: number })[]> =>
  schedules(db)
    .select('schedules.seq')
    .where('schedules.orgId', '=', orgId)
    .where(past(['schedules.seq', 'schedules.id'], after))
    .where((eb) =>
      eb.or([
        eb('schedules.seq', '>', baseline),
        eb('closedAt', 'is', null),
        eb('closedAt', '>=', closedSince),
      ]),
    )
    .orderBy('schedules.seq')
    .orderBy('schedules.id')
    .limit(limit)
    .execute();

export interface ScheduleFilter {
  status?: Schedule['status'];
  vehicleId?: string;
  /** Inclusive spans of due dates, all of which must hold. */
  due: { from?: string; to?: string }[];
}

export function pageOfSchedules(
  db: Queries,
  orgId: string,
  { status, vehicleId, due }: ScheduleFilter,
  { after, limit }: PageRange,
): Promise<Schedule[]> {
  // Naming the organisation on the vehicle leads SQLite to the vehicle's few rows, not the fleet's many.
  let query = vehicleId
    ? schedules(db).where('vehicleId', '=', vehicleId).where('vehicles.orgId', '=', orgId)
    : schedules(db).where('schedules.orgId', '=', orgId);
  if (status) query = query.where('status', '=', status);
  for (const { from, to } of due) {
    if (from) query = query.where('dueDate', '>=', from);
    if (to) query = query.where('dueDate', '<=', to);
  }
  return query
    .where(past(['dueDate', 'schedules.id'], after))
    .orderBy('dueDate')
    .orderBy('schedules.id')
    .limit(limit)
    .execute();
}

interface Stamp {
  orgId: string;
  seq: number;
  at: string;
}

function rowOf({ registration: _shown, ...schedule }: Schedule, { orgId, seq, at }: Stamp) {
  return { ...schedule, orgId, seq, closedAt: schedule.status === 'open' ? null : at };
}

export async function insertSchedules(db: Queries, added: readonly Schedule[], stamp: Stamp): Promise<void> {
  if (added.length === 0) return;
  await db
    .insertInto('schedules')
    .values(added.map((schedule) => rowOf(schedule, stamp)))
    .execute();
}

export async function updateSchedule(db: Queries, schedule: Schedule, stamp: Stamp): Promise<void> {
  const { id, ...changes } = rowOf(schedule, stamp);
  await db.updateTable('schedules').set(changes).where('id', '=', id).execute();
}

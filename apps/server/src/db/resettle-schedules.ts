/**
 * For the upgrade from 1.0.0, which kept no record of a series' missed dates, let a re-check use up the next
 * date, and let an inspection with nothing measured complete a schedule. Each series is played again against
 * its vehicle's inspections. The SQL names its columns, because later migrations have yet to run.
 */
import {
  cancelSchedule,
  dayInZone,
  derivedId,
  schedulesSettledBy,
  type Inspection,
  type Schedule,
} from '@fleet-tyres/shared';
import { isEqual } from 'es-toolkit';
import { sql, type Kysely } from 'kysely';
import { heldSince } from './queries/republish';

// prettier-ignore
const COLUMNS = [
  'id', 'orgId', 'vehicleId', 'dueDate', 'assigneeId', 'repeatDays', 'seriesStart', 'missedUntil',
  'status', 'inspectionId', 'cancelReason', 'closedOn', 'closedAt', 'seq',
] as const;
const columns = sql.join(COLUMNS.map((name) => sql.ref(name)));

type Row = Schedule & { orgId: string; closedAt: string | null; seq: number };
type Visit = Pick<Inspection, 'id' | 'worstStatus' | 'finishedAt'> & { day: string };
/** A schedule and the repeats that followed from it. */
type Chain = [Row, ...Row[]];

function chainsOf(rows: Row[]): Chain[] {
  const byId = new Map(rows.map((row) => [row.id, row]));
  const repeats = new Map(rows.map((row) => [row, byId.get(derivedId(row.id, 'repeat'))]));
  const followers = new Set(repeats.values());
  return rows
    .filter((row) => !followers.has(row))
    .map((first) => {
      const chain: Chain = [first];
      for (let row = repeats.get(first); row; row = repeats.get(row)) chain.push(row);
      return chain;
    });
}

/** The chain's schedules by due date, as today's rules would have left them. */
function replay(chain: Chain, visits: Visit[]): Map<string, Row> {
  const [first] = chain;
  const last = chain.at(-1) ?? first;
  const reason = last.cancelReason === 'missed' ? null : last.cancelReason;
  const endedOn = reason && last.closedOn;
  const unclosed = {
    status: 'open',
    inspectionId: null,
    cancelReason: null,
    closedOn: null,
    closedAt: null,
  } as const;
  let open: Row | undefined = { ...first, ...unclosed, seriesStart: first.repeatDays ? first.dueDate : null };
  const dates = new Map([[open.dueDate, open]]);
  for (const visit of visits) {
    if (!open || !first.closedOn || (endedOn && visit.day > endedOn)) break;
    // An inspection that left the first schedule open may have come before it was made.
    if (visit.day < first.closedOn) continue;
    const settled: Row[] = schedulesSettledBy([open], visit, visit.day).map((schedule) => ({
      ...first,
      ...schedule,
      closedAt: schedule.closedOn && visit.finishedAt,
    }));
    for (const row of settled) dates.set(row.dueDate, row);
    if (settled.length > 0) open = settled.find(({ status }) => status === 'open');
  }
  if (open && reason && endedOn)
    dates.set(open.dueDate, { ...open, ...cancelSchedule(open, reason, endedOn), closedAt: last.closedAt });
  return dates;
}

/** A date that had a record keeps its id. One that the series has not yet reached is called off. */
function corrected(chain: Chain, visits: Visit[]): Row[] {
  const [first] = chain;
  if (first.status === 'cancelled' && first.cancelReason !== 'missed') return [];
  const dates = replay(chain, visits);
  const stored = new Map(chain.map((row) => [row.dueDate, row]));
  const replayed = [...dates.values()].map((row): Row => {
    const before = stored.get(row.dueDate);
    if (
      before?.status === row.status &&
      before.closedOn === row.closedOn &&
      before.cancelReason === row.cancelReason
    )
      return { ...before, seriesStart: row.seriesStart, missedUntil: row.missedUntil };
    const { assigneeId } =
      chain.filter(({ dueDate }) => row.status === 'open' || dueDate <= row.dueDate).at(-1) ?? row;
    return { ...row, assigneeId, id: before?.id ?? derivedId(first.id, row.dueDate) };
  });
  const unreached = chain
    .filter(({ dueDate }) => !dates.has(dueDate))
    .map((row): Row => ({
      ...row,
      status: 'cancelled',
      cancelReason: null,
      inspectionId: null,
      closedOn: row.dueDate,
      closedAt: `${row.dueDate}T00:00:00.000Z`,
    }));
  return [...replayed, ...unreached].filter((row) => !isEqual(row, stored.get(row.dueDate)));
}

async function resettleVehicle(
  db: Kysely<unknown>,
  id: string,
  timeZone: string,
  seq: number,
): Promise<void> {
  const schedules = await sql<Row>`select ${columns} from schedules where "vehicleId" = ${id}`.execute(db);
  const inspections = await sql<Omit<Visit, 'day'>>`
    select id, "worstStatus", "finishedAt" from inspections where "vehicleId" = ${id} order by "finishedAt"
  `.execute(db);
  const visits = inspections.rows.map((row) => ({
    ...row,
    day: dayInZone(Date.parse(row.finishedAt), timeZone),
  }));
  for (const schedule of chainsOf(schedules.rows).flatMap((chain) => corrected(chain, visits))) {
    const isHeld = schedule.closedAt === null || schedule.closedAt >= heldSince(Date.now());
    const row = isHeld ? { ...schedule, seq } : schedule;
    await sql`delete from schedules where id = ${row.id}`.execute(db);
    await sql`insert into schedules (${columns}) values (${sql.join(COLUMNS.map((name) => row[name]))})`.execute(
      db,
    );
  }
}

export async function resettleSchedules(db: Kysely<unknown>): Promise<void> {
  // A change of its own, so that phones pull what is corrected.
  await sql`update organisations set seq = seq + 1`.execute(db);
  const { rows } = await sql<{ id: string; timeZone: string; seq: number }>`
    select vehicles.id, "timeZone", organisations.seq from vehicles
    join organisations on organisations.id = vehicles."orgId"
    where vehicles.id in (select "vehicleId" from schedules)
  `.execute(db);
  for (const { id, timeZone, seq } of rows) await resettleVehicle(db, id, timeZone, seq);
}

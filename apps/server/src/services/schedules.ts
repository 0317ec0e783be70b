import {
  addDays,
  cancelSchedule,
  dayInZone,
  endOfWeek,
  lastDayOf,
  openSchedule,
  roleMayCall,
  settleSchedules,
  t,
  type CallArguments,
  type Inspection,
  type Page,
  type Schedule,
  type ScheduleInput,
  type ScheduleView,
} from '@fleet-tyres/shared';
import { getOrganisation } from '../db/queries/organisations';
import {
  findSchedules,
  insertSchedules,
  openSchedulesOf,
  pageOfSchedules,
  updateSchedule,
  type ScheduleFilter,
} from '../db/queries/schedules';
import { Created, dayOf, readAs, writeAs, type Caller, type Change, type Scope, type Stored } from './change';
import { KEY_PART, pageBy, type Ordering } from './pages';
import { invalidField, notFound, requireStored, storedIds } from './refusals';
import { requireMember } from './users';
import { vehicleOfCapture } from './vehicle-archive';

const BY_DUE_DATE: Ordering<Schedule> = {
  keyOf: ({ dueDate, id }) => [dueDate, id],
  parts: [KEY_PART.time, KEY_PART.id],
};

async function checkAssignee(scope: Scope, id: string): Promise<void> {
  const { role } = await requireMember(scope, id);
  if (!roleMayCall(role, 'addInspection')) throw invalidField('assigneeId', t('server.assigneeRole'));
}

async function getSchedule(scope: Scope, id: string): Promise<Schedule> {
  const [schedule] = await findSchedules(scope.db, [...(await storedIds(scope, 'schedules', [id]))]);
  if (!schedule) throw notFound();
  return schedule;
}

/** One for a vehicle that was archived while the phone was offline is kept, as called off in time. */
async function newSchedule(change: Change, input: ScheduleInput): Promise<Schedule> {
  const { registration, archivedOn } = await vehicleOfCapture(change, input.vehicleId);
  const schedule = openSchedule(input, registration);
  if (archivedOn === null) return schedule;
  const today = dayOf(change);
  return cancelSchedule(schedule, 'archived', input.dueDate < today ? input.dueDate : today);
}

export const addSchedules = (
  caller: Caller,
  inputs: ScheduleInput[],
): Promise<Stored<{ items: Schedule[] }>> =>
  writeAs(caller, async (change) => {
    const ids = inputs.map(({ id }) => id);
    const stored = await storedIds(change, 'schedules', ids);
    const fresh = inputs.filter(({ id }) => !stored.has(id));
    for (const id of new Set(fresh.map(({ assigneeId }) => assigneeId))) await checkAssignee(change, id);
    const added: Schedule[] = [];
    for (const input of fresh) added.push(await newSchedule(change, input));
    await insertSchedules(change.db, added, change);

    const all = [...added, ...(await findSchedules(change.db, [...stored]))];
    const byId = new Map(all.map((schedule) => [schedule.id, schedule]));
    const reply = { items: ids.flatMap((id) => byId.get(id) ?? []) };
    return added.length > 0 ? new Created(reply) : reply;
  });

export const reassignSchedule = (caller: Caller, id: string, assigneeId: string): Promise<Schedule> =>
  writeAs(caller, async (change) => {
    const schedule = { ...(await getSchedule(change, id)), assigneeId };
    await checkAssignee(change, assigneeId);
    if (schedule.status !== 'open') throw invalidField('status', t('server.scheduleClosed'));
    await updateSchedule(change.db, schedule, change);
    return schedule;
  });

export const callOffSchedule = (caller: Caller, id: string): Promise<Schedule> =>
  writeAs(caller, async (change) => {
    const schedule = await getSchedule(change, id);
    if (schedule.status === 'cancelled') return schedule;
    if (schedule.status !== 'open') throw invalidField('status', t('server.scheduleClosed'));
    const cancelled = cancelSchedule(schedule, 'manager', dayOf(change));
    await updateSchedule(change.db, cancelled, change);
    return cancelled;
  });

export async function settleSchedulesOf(
  change: Change,
  { id, vehicleId, finishedAt }: Inspection,
): Promise<void> {
  const open = await openSchedulesOf(change.db, vehicleId);
  const { closed, repeats } = settleSchedules(open, id, dayOf(change, finishedAt));
  for (const schedule of closed) await updateSchedule(change.db, schedule, change);
  await insertSchedules(change.db, repeats, change);
}

function filterOf(view: ScheduleView | undefined, today: string): ScheduleFilter {
  if (view === 'overdue') return { status: 'open', due: [{ to: addDays(today, -1) }] };
  if (view === 'this_week') return { status: 'open', due: [{ from: today, to: endOfWeek(today) }] };
  return { status: view, due: [] };
}

export const searchSchedules = (
  caller: Caller,
  { view, ym, vehicleId, ...query }: CallArguments<'searchSchedules'>['query'],
): Promise<Page<Schedule>> =>
  readAs(caller, async (scope) => {
    const { db, orgId } = scope;
    await requireStored(scope, 'vehicles', [vehicleId]);
    const { timeZone } = await getOrganisation(db, orgId);
    const filter = { ...filterOf(view, dayInZone(caller.backend.now(), timeZone)), vehicleId };
    if (ym) filter.due.push({ from: `${ym}-01`, to: lastDayOf(ym) });
    return pageBy(BY_DUE_DATE, query, (range) => pageOfSchedules(db, orgId, filter, range));
  });

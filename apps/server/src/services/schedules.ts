import {
  addDays,
  alreadyCovers,
  cancelSchedule,
  dayInZone,
  endOfWeek,
  lastDayOf,
  openSchedule,
  schedulesSettledBy,
  t,
  type CallArguments,
  type Inspection,
  type Page,
  type Schedule,
  type ScheduleInput,
  type ScheduleView,
} from '@fleet-tyres/shared';
import { groupBy, keyBy, partition } from 'es-toolkit';
import { getOrganisation } from '../db/queries/organisations';
import {
  findSchedules,
  openSchedulesOf,
  pageOfSchedules,
  saveSchedules,
  schedulesOpenAfter,
  type ScheduleFilter,
} from '../db/queries/schedules';
import { Created, dayOf, readAs, writeAs, type Caller, type Change, type Stored } from './change';
import { requireInspector } from './members';
import { KEY_PART, pageBy, type Ordering } from './pages';
import { invalidField, requireStored, storedIds } from './refusals';
import { vehicleOfCapture } from './vehicle-archive';

const BY_DUE_DATE: Ordering<Schedule> = {
  keyOf: ({ dueDate, registration, id }) => [dueDate, registration, id],
  parts: [KEY_PART.time, /^\P{Cc}+$/u, KEY_PART.id],
};

/** One for a vehicle that was archived while the phone was offline is kept, as called off in time. */
async function newSchedule(change: Change, input: ScheduleInput, open: Schedule[]): Promise<Schedule> {
  const { registration, archivedOn } = await vehicleOfCapture(change, input.vehicleId);
  const schedule = openSchedule(input, registration);
  const today = dayOf(change);
  if (archivedOn !== null)
    return cancelSchedule(schedule, 'archived', input.dueDate < today ? input.dueDate : today);
  const original = open.find((other) => alreadyCovers(other, input));
  // It is answered under its own id, since that is how a phone knows that its request arrived.
  return original
    ? { ...schedule, status: 'cancelled', closedOn: today, duplicateOf: original.id }
    : schedule;
}

export const addSchedules = (
  caller: Caller,
  inputs: ScheduleInput[],
): Promise<Stored<{ items: Schedule[] }>> =>
  writeAs(caller, async (change) => {
    const { db } = change;
    const ids = inputs.map(({ id }) => id);
    const stored = await storedIds(change, 'schedules', ids);
    const fresh = inputs.filter(({ id }) => !stored.has(id));
    for (const id of new Set(fresh.map(({ assigneeId }) => assigneeId))) await requireInspector(change, id);

    const answers = keyBy(await findSchedules(db, [...stored]), ({ id }) => id);
    const added: Schedule[] = [];
    for (const [vehicleId, own] of Object.entries(groupBy(fresh, (input) => input.vehicleId))) {
      const open = await openSchedulesOf(db, vehicleId);
      for (const input of own) {
        const schedule = await newSchedule(change, input, open);
        answers[input.id] = schedule;
        if (schedule.duplicateOf) continue;
        open.push(schedule);
        added.push(schedule);
      }
    }
    await saveSchedules(db, added, change, dayOf(change));
    const reply = { items: ids.flatMap((id) => answers[id] ?? []) };
    return added.length > 0 ? new Created(reply) : reply;
  });

/** Edits those that are still open. Answers with them all, so that the caller sees which were not. */
async function editOpen(
  change: Change,
  ids: string[],
  edit: (schedule: Schedule) => Schedule,
): Promise<{ items: Schedule[] }> {
  await requireStored(change, 'schedules', ids);
  const [open, closed] = partition(await findSchedules(change.db, ids), ({ status }) => status === 'open');
  const edited = open.map(edit);
  await saveSchedules(change.db, edited, change);
  return { items: [...edited, ...closed] };
}

export const reassignSchedules = (
  caller: Caller,
  ids: string[],
  assigneeId: string,
): Promise<{ items: Schedule[] }> =>
  writeAs(caller, async (change) => {
    await requireInspector(change, assigneeId);
    return editOpen(change, ids, (schedule) => ({ ...schedule, assigneeId }));
  });

export const callOffSchedules = (caller: Caller, ids: string[]): Promise<{ items: Schedule[] }> =>
  writeAs(caller, (change) =>
    editOpen(change, ids, (schedule) => cancelSchedule(schedule, 'manager', dayOf(change))),
  );

/** The one schedule of an edit, which is refused unless it left that status. */
function onlyOne({ items: [schedule] }: { items: Schedule[] }, status: Schedule['status']): Schedule {
  if (schedule?.status !== status || schedule.cancelReason === 'missed')
    throw invalidField('status', t('server.scheduleClosed'));
  return schedule;
}

export const reassignSchedule = async (caller: Caller, id: string, assigneeId: string): Promise<Schedule> =>
  onlyOne(await reassignSchedules(caller, [id], assigneeId), 'open');

export const callOffSchedule = async (caller: Caller, id: string): Promise<Schedule> =>
  onlyOne(await callOffSchedules(caller, [id]), 'cancelled');

export async function settleSchedulesOf(change: Change, inspection: Inspection): Promise<void> {
  const day = dayOf(change, inspection.finishedAt);
  const schedules = await schedulesOpenAfter(change.db, { vehicleId: inspection.vehicleId, day });
  await saveSchedules(change.db, schedulesSettledBy(schedules, inspection, day), change);
}

function filterOf(view: ScheduleView | undefined, today: string): ScheduleFilter {
  if (view === 'overdue') return { status: 'open', due: [{ to: addDays(today, -1) }] };
  if (view === 'this_week') return { status: 'open', due: [{ from: today, to: endOfWeek(today) }] };
  return { status: view, due: [] };
}

export const searchSchedules = (
  caller: Caller,
  { view, ym, vehicleId, assigneeId, depotId, ...query }: CallArguments<'searchSchedules'>['query'],
): Promise<Page<Schedule>> =>
  readAs(caller, async (scope) => {
    const { db, orgId } = scope;
    await requireStored(scope, 'vehicles', [vehicleId]);
    await requireStored(scope, 'users', [assigneeId]);
    await requireStored(scope, 'depots', [depotId]);
    const { timeZone } = await getOrganisation(db, orgId);
    const filter = {
      ...filterOf(view, dayInZone(caller.backend.now(), timeZone)),
      vehicleId,
      assigneeId,
      depotId,
    };
    if (ym) filter.due.push({ from: `${ym}-01`, to: lastDayOf(ym) });
    return pageBy(BY_DUE_DATE, query, (range) => pageOfSchedules(db, orgId, filter, range));
  });

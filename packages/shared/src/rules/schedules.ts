import { t } from '../i18n';
import { formatDate } from '../i18n/format';
import type { Inspection } from '../types/inspection';
import type { Schedule, ScheduleInput } from '../types/schedule';
import { addDays, daysBetween, endOfWeek } from './days';
import { derivedId } from './ids';
import { dateCompletedOn, datesBetween, latestDate } from './series';

type Due = Pick<Schedule, 'status' | 'dueDate'>;

export const isOverdue = ({ status, dueDate }: Due, today: string): boolean =>
  status === 'open' && dueDate < today;

export function dueWords(schedule: Due, today: string): string {
  const date = formatDate(schedule.dueDate);
  return isOverdue(schedule, today) ? t('scheduling.overdueSince', { date }) : date;
}

/** From today to Sunday. */
export const isDueThisWeek = ({ status, dueDate }: Due, today: string): boolean =>
  status === 'open' && dueDate >= today && dueDate <= endOfWeek(today);

export function scheduleState(schedule: Schedule, today: string): Schedule['status'] | 'overdue' | 'missed' {
  if (schedule.cancelReason === 'missed') return 'missed';
  return isOverdue(schedule, today) ? 'overdue' : schedule.status;
}

export const openSchedule = (input: ScheduleInput, registration: string): Schedule => ({
  id: input.id,
  vehicleId: input.vehicleId,
  registration,
  dueDate: input.dueDate,
  assigneeId: input.assigneeId,
  repeatDays: input.repeatDays ?? null,
  seriesStart: input.repeatDays ? input.dueDate : null,
  missedUntil: null,
  status: 'open',
  inspectionId: null,
  cancelReason: null,
  closedOn: null,
});

export const cancelSchedule = (
  schedule: Schedule,
  cancelReason: NonNullable<Schedule['cancelReason']>,
  day: string,
): Schedule => ({ ...schedule, status: 'cancelled', cancelReason, closedOn: day });

const completeSchedule = (schedule: Schedule, inspectionId: string, day: string): Schedule => ({
  ...schedule,
  status: 'done',
  cancelReason: null,
  inspectionId,
  closedOn: day,
});

/** This many missed dates get a record each. Any before them share one, so that years of them stay small. */
const MOST_LISTED_MISSES = 62;

const repeatOf = (schedule: Schedule, name: string, dueDate: string): Schedule => ({
  ...schedule,
  id: derivedId(schedule.id, name),
  dueDate,
});

/** What an inspection makes of an open schedule: the dates that it closes, then the series' next. */
function settleOpen(schedule: Schedule, inspectionId: string, day: string): Schedule[] {
  const { dueDate, repeatDays } = schedule;
  const completed = dateCompletedOn(schedule, day);
  const last = completed ?? latestDate(schedule, day);
  if (!last) return [];
  const close = (due: Schedule): Schedule =>
    due.dueDate === completed ? completeSchedule(due, inspectionId, day) : cancelSchedule(due, 'missed', day);
  if (!repeatDays) return [close(schedule)];

  const listed = datesBetween(schedule, addDays(last, -MOST_LISTED_MISSES * repeatDays), last);
  const unlistedUntil = addDays(listed[0] ?? last, -repeatDays);
  return [
    { ...close(schedule), missedUntil: unlistedUntil > dueDate ? unlistedUntil : null },
    ...listed.filter((date) => date > dueDate).map((date) => close(repeatOf(schedule, date, date))),
    repeatOf(schedule, 'repeat', addDays(last, repeatDays)),
  ];
}

/** The missed dates that an inspection was in time for, though a later one reached the server first. */
function metAfterAll(schedules: readonly Schedule[], day: string): Schedule[] {
  const met = schedules.filter(
    (schedule) =>
      schedule.cancelReason === 'missed' &&
      !schedule.missedUntil &&
      dateCompletedOn(schedule, day) === schedule.dueDate,
  );
  const isDateBefore = (a: Schedule, b: Schedule): boolean =>
    a.seriesStart === b.seriesStart && daysBetween(a.dueDate, b.dueDate) === b.repeatDays;
  return met.filter((schedule) => !met.some((other) => isDateBefore(other, schedule)));
}

/** Those of a vehicle's schedules that an inspection on `day` changes or adds. With nothing measured, none. */
export function schedulesSettledBy(
  schedules: readonly Schedule[],
  { id, worstStatus }: Pick<Inspection, 'id' | 'worstStatus'>,
  day: string,
): Schedule[] {
  if (worstStatus === null) return [];
  return [
    ...metAfterAll(schedules, day).map((schedule) => completeSchedule(schedule, id, day)),
    ...schedules.flatMap((schedule) => (schedule.status === 'open' ? settleOpen(schedule, id, day) : [])),
  ];
}

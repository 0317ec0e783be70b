/** The dates of a series: one every `repeatDays`, whether or not anyone inspects. */
import type { Schedule } from '../types/schedule';
import { addDays, daysBetween } from './days';

/** An inspection this many days either side of a due date can complete it. */
export const SCHEDULE_WINDOW_DAYS = 7;

type Dated = Pick<Schedule, 'dueDate' | 'repeatDays'>;

/** The schedule's own date and its later repeats, from one day to another inclusive. */
export function datesBetween({ dueDate, repeatDays }: Dated, from: string, to: string): string[] {
  if (!repeatDays || to <= dueDate) return from <= dueDate && dueDate <= to ? [dueDate] : [];
  const first = Math.max(0, Math.ceil(daysBetween(dueDate, from) / repeatDays));
  const last = Math.floor(daysBetween(dueDate, to) / repeatDays);
  return Array.from({ length: last - first + 1 }, (_, step) => addDays(dueDate, (first + step) * repeatDays));
}

/** The last of the schedule's dates on or before the day. Null if it is not yet due. */
export function latestDate({ dueDate, repeatDays }: Dated, day: string): string | null {
  const daysLate = daysBetween(dueDate, day);
  if (daysLate < 0) return null;
  return repeatDays ? addDays(day, -(daysLate % repeatDays)) : dueDate;
}

/** The one date, from the schedule's own onwards, that an inspection on this day completes. */
export function dateCompletedOn(schedule: Dated & Pick<Schedule, 'seriesStart'>, day: string): string | null {
  const { dueDate, repeatDays, seriesStart } = schedule;
  const latest = latestDate(schedule, day);
  if (latest && daysBetween(latest, day) <= SCHEDULE_WINDOW_DAYS) return latest;
  if (latest && !repeatDays) return null;

  const next = latest && repeatDays ? addDays(latest, repeatDays) : dueDate;
  const daysEarly = daysBetween(day, next);
  // A second look soon after one date must not use up the next.
  const isNearest = !repeatDays || next === seriesStart || daysEarly < repeatDays - daysEarly;
  return daysEarly <= SCHEDULE_WINDOW_DAYS && isNearest ? next : null;
}

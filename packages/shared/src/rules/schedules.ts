import type { Schedule, ScheduleInput } from '../types/schedule';
import { addDays, daysBetween, endOfWeek } from './days';
import { derivedId } from './ids';

/** An inspection this many days either side of the due date completes the schedule. */
export const SCHEDULE_WINDOW_DAYS = 7;

type Due = Pick<Schedule, 'status' | 'dueDate'>;

export const isOverdue = ({ status, dueDate }: Due, today: string): boolean =>
  status === 'open' && dueDate < today;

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

/** What an inspection on `day` does to its vehicle's schedules: those that it closes, and their repeats. */
export function settleSchedules(
  schedules: readonly Schedule[],
  inspectionId: string,
  day: string,
): { closed: Schedule[]; repeats: Schedule[] } {
  const closed: Schedule[] = [];
  const repeats: Schedule[] = [];
  for (const schedule of schedules) {
    const daysLate = daysBetween(schedule.dueDate, day);
    if (schedule.status !== 'open' || daysLate < -SCHEDULE_WINDOW_DAYS) continue;
    const isMissed = daysLate > SCHEDULE_WINDOW_DAYS;
    closed.push(
      isMissed
        ? cancelSchedule(schedule, 'missed', day)
        : { ...schedule, status: 'done', inspectionId, closedOn: day },
    );
    if (schedule.repeatDays) {
      const steps = isMissed ? Math.floor(daysLate / schedule.repeatDays) + 1 : 1;
      const dueDate = addDays(schedule.dueDate, steps * schedule.repeatDays);
      repeats.push(
        openSchedule({ ...schedule, id: derivedId(schedule.id, 'repeat'), dueDate }, schedule.registration),
      );
    }
  }
  return { closed, repeats };
}

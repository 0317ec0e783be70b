import { compareText, isDueThisWeek, isOverdue, type Schedule } from '@fleet-tyres/shared';
import { useMemo } from 'react';
import { useWorkspace } from '../providers/workspace';
import { useLive, useMe } from './useLive';
import { useToday } from './useNow';

const byDueDate = (a: Schedule, b: Schedule): number =>
  compareText(a.dueDate, b.dueDate) || compareText(a.registration, b.registration);

export type DueView = 'overdue' | 'dueThisWeek';

export function useDueSchedules(view: DueView): Schedule[] {
  const schedules = useLive(useWorkspace().schedules);
  const today = useToday();
  return useMemo(() => {
    const isInView = view === 'overdue' ? isOverdue : isDueThisWeek;
    return schedules.filter((schedule) => isInView(schedule, today)).sort(byDueDate);
  }, [schedules, today, view]);
}

/** The user's own inspections for today, and their overdue ones. */
export function useAssignedSchedules(): Schedule[] {
  const schedules = useLive(useWorkspace().schedules);
  const today = useToday();
  const userId = useMe().user.id;
  return useMemo(
    () =>
      schedules
        .filter(
          ({ status, assigneeId, dueDate }) => status === 'open' && assigneeId === userId && dueDate <= today,
        )
        .sort(byDueDate),
    [schedules, today, userId],
  );
}

export function useNextSchedule(vehicleId: string): Schedule | undefined {
  const schedules = useLive(useWorkspace().schedules);
  return useMemo(
    () =>
      schedules
        .filter((schedule) => schedule.vehicleId === vehicleId && schedule.status === 'open')
        .sort(byDueDate)[0],
    [schedules, vehicleId],
  );
}

import { compareText, isDueThisWeek, isOverdue, type Schedule, type Vehicle } from '@fleet-tyres/shared';
import { useMemo } from 'react';
import { useWorkspace } from '../providers/workspace';
import { useLive, useMe } from './useLive';
import { useToday } from './useNow';

const byDueDate = (a: Schedule, b: Schedule): number =>
  compareText(a.dueDate, b.dueDate) || compareText(a.registration, b.registration);

export type DueView = 'overdue' | 'dueThisWeek';

export type DueSchedule = Schedule & Pick<Vehicle, 'fleetNumber'>;

function useFleetNumbers(schedules: Schedule[]): DueSchedule[] {
  const vehicles = useLive(useWorkspace().vehicles);
  return useMemo(() => {
    const numbers = new Map(vehicles.map(({ id, fleetNumber }) => [id, fleetNumber]));
    return schedules.map((schedule) => ({
      ...schedule,
      fleetNumber: numbers.get(schedule.vehicleId) ?? null,
    }));
  }, [schedules, vehicles]);
}

export function useDueSchedules(view: DueView): DueSchedule[] {
  const schedules = useLive(useWorkspace().schedules);
  const today = useToday();
  const due = useMemo(() => {
    const isInView = view === 'overdue' ? isOverdue : isDueThisWeek;
    return schedules.filter((schedule) => isInView(schedule, today)).sort(byDueDate);
  }, [schedules, today, view]);
  return useFleetNumbers(due);
}

/** The user's own inspections for today, and their overdue ones. */
export function useAssignedSchedules(): DueSchedule[] {
  const schedules = useLive(useWorkspace().schedules);
  const today = useToday();
  const userId = useMe().user.id;
  const assigned = useMemo(
    () =>
      schedules
        .filter(
          ({ status, assigneeId, dueDate }) => status === 'open' && assigneeId === userId && dueDate <= today,
        )
        .sort(byDueDate),
    [schedules, today, userId],
  );
  return useFleetNumbers(assigned);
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

import { allPages, type EmailSchedule, type MonthReport } from '@fleet-tyres/shared';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useWorkspace } from '../providers/workspace';

/** A tab stays mounted, so each of these is asked for afresh whenever it comes back into view. */

export function useMonthReport(ym: string): UseQueryResult<MonthReport> {
  const { api } = useWorkspace();
  return useQuery({
    queryKey: ['month', ym],
    queryFn: () => api.monthReport({ query: { ym } }),
    enabled: useIsFocused(),
  });
}

export function useEmailSchedules(): UseQueryResult<EmailSchedule[]> {
  const { api } = useWorkspace();
  return useQuery({
    queryKey: ['email-schedules'],
    queryFn: () => allPages((after) => api.listEmailSchedules({ query: { after } })),
    enabled: useIsFocused(),
  });
}

import type { Frequency } from '../types/report';
import { addDays, addMonths, endOfWeek, monthOf } from './days';

const NEXT_PERIOD: Record<Frequency, (day: string) => string> = {
  daily: (day) => addDays(day, 1),
  weekly: (day) => addDays(endOfWeek(day), 1),
  monthly: (day) => `${addMonths(monthOf(day), 1)}-01`,
};

/** The day on which a scheduled report next goes. A new one goes at once, which shows that the mail arrives. */
export function nextReportOn(frequency: Frequency, lastRunOn: string | null, today: string): string {
  // A change of time zone can put the last run a day ahead. Only a wrong clock puts it further.
  if (lastRunOn === null || lastRunOn > addDays(today, 1)) return today;
  const next = NEXT_PERIOD[frequency](lastRunOn);
  return next > today ? next : today;
}

/** Plain dates (YYYY-MM-DD) and months (YYYY-MM), which belong to no time zone. */

export const DAY_MS = 86_400_000;

const dateOf = (ms: number): string => new Date(ms).toISOString().slice(0, 10);

export const addDays = (date: string, days: number): string => dateOf(Date.parse(date) + days * DAY_MS);

export const daysBetween = (from: string, to: string): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** The Sunday that ends the date's week. */
export const endOfWeek = (date: string): string => addDays(date, (7 - new Date(date).getUTCDay()) % 7);

export const monthOf = (date: string): string => date.slice(0, 7);

export function addMonths(ym: string, months: number): string {
  const first = new Date(`${ym}-01`);
  return monthOf(dateOf(first.setUTCMonth(first.getUTCMonth() + months)));
}

export const lastDayOf = (ym: string): string => addDays(`${addMonths(ym, 1)}-01`, -1);

/** The day at an offset from UTC. Phones use this, with the offset that the server gave them. */
export const dayAtOffset = (ms: number, utcOffsetMinutes: number): string =>
  dateOf(ms + utcOffsetMinutes * 60_000);

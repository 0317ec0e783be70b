/** Named time zones, for the server and browsers. On a phone they depend on the OS: use `dayAtOffset`. */
import { DAY_MS, addMonths, dayAtOffset } from './days';

const formats = new Map<string, Intl.DateTimeFormat>();

export function utcOffsetMinutes(timeZone: string, ms: number): number {
  const format =
    formats.get(timeZone) ?? new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  formats.set(timeZone, format);
  const [, sign, hours = 0, minutes = 0] = /GMT([+-])(\d\d):(\d\d)/.exec(format.format(ms)) ?? [];
  const size = Number(hours) * 60 + Number(minutes);
  return sign === '-' ? -size : size;
}

export const dayInZone = (ms: number, timeZone: string): string =>
  dayAtOffset(ms, utcOffsetMinutes(timeZone, ms));

/** The day's first instant. The clocks may change that night, so the offsets on both sides are tried. */
export function startOfDay(date: string, timeZone: string): string {
  const midnightUtc = Date.parse(date);
  const candidates = [-DAY_MS, DAY_MS]
    .map((side) => midnightUtc - utcOffsetMinutes(timeZone, midnightUtc + side) * 60_000)
    .filter((ms) => dayInZone(ms, timeZone) >= date);
  return new Date(Math.min(...candidates)).toISOString();
}

/** The month as instants: `from` is in it and `to` is the first after it. */
export const monthSpan = (ym: string, timeZone: string): { from: string; to: string } => ({
  from: startOfDay(`${ym}-01`, timeZone),
  to: startOfDay(`${addMonths(ym, 1)}-01`, timeZone),
});

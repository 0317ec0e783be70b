import dayjs from 'dayjs';
import { utcOffsetMinutes } from '../rules/zones';
import { t } from './index';

let shownZone: string | null = null;

/** From now on times are shown in this zone. With null, as at the start, they are in the device's own. */
export function showTimesIn(timeZone: string | null): void {
  shownZone = timeZone;
}

/** What a clock in the zone reads at that time, as YYYY-MM-DDTHH:mm. */
function clockAt(time: string | number, timeZone: string | null): string {
  if (timeZone === null) return dayjs(time).format('YYYY-MM-DDTHH:mm');
  const ms = new Date(time).getTime();
  return new Date(ms + utcOffsetMinutes(timeZone, ms) * 60_000).toISOString().slice(0, 16);
}

/** A plain date is the same in every zone. The server, which has many organisations, names the zone. */
export function formatDate(dateOrTime: string, timeZone = shownZone): string {
  const date = dateOrTime.includes('T') ? clockAt(dateOrTime, timeZone).slice(0, 10) : dateOrTime;
  return dayjs(date).format('D MMM YYYY');
}

export function formatTime(time: string | number, timeZone = shownZone): string {
  const clock = clockAt(time, timeZone);
  return `${formatDate(clock.slice(0, 10))}, ${clock.slice(11)}`;
}

export const formatMonth = (ym: string): string => dayjs(`${ym}-01`).format('MMMM YYYY');

export function formatAge(time: string | number, nowMs: number): string {
  const minutes = dayjs(nowMs).diff(time, 'minute');
  if (minutes < 1) return t('age.now');
  if (minutes < 60) return t('age.minutes', { count: minutes });
  const hours = Math.floor(minutes / 60);
  return hours < 48 ? t('age.hours', { count: hours }) : t('age.days', { count: Math.floor(hours / 24) });
}

/** A report's figure, to one decimal. "—" stands where there was nothing to divide by. */
export const formatFigure = (figure: number | null, unit: string): string =>
  figure === null ? '—' : `${figure.toFixed(1)}${unit}`;

/** Coordinates to about a metre. Null for a record that has none. */
export const formatPlace = ({ lat, lng }: { lat: number | null; lng: number | null }): string | null =>
  lat === null || lng === null ? null : `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

export const formatCount = (count: number): string => count.toLocaleString('en-GB');

import dayjs from 'dayjs';
import { t } from './index';

export const formatDate = (dateOrTime: string): string => dayjs(dateOrTime).format('D MMM YYYY');

/** In the reader's own time zone. */
export const formatTime = (time: string | number): string => dayjs(time).format('D MMM YYYY, HH:mm');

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

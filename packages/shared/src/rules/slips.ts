/** Figures that are valid but unlikely. They are asked about once, and never refused. */
import type { TyreState } from '../types/tyre';
import type { Vehicle } from '../types/vehicle';
import { DAY_MS } from './days';

/** Two gauges and two hands differ by less than this. */
const LIKELY_TREAD_GAIN_MM = 2;
const LIKELY_KM_A_DAY = 2000;

export const isUnlikelyTread = (mm: number, lastMm: number): boolean =>
  Math.round((mm - lastMm) * 10) > LIKELY_TREAD_GAIN_MM * 10;

/** The treads that a reading taken at this time should follow. None if the tyre has been changed since. */
export const treadsBefore = (last: TyreState | undefined, readAt: string | null): readonly number[] =>
  !last || last.removed || (readAt !== null && readAt < last.readAt) ? [] : (last.treadMm ?? []);

/** 1.2 for a 12 that follows 1.9. Null where a missed decimal point does not explain it. */
export const withMissedPoint = (mm: number, lastMm: number): number | null =>
  Number.isInteger(mm) && !isUnlikelyTread(mm / 10, lastMm) ? mm / 10 : null;

export function odometerSlip(
  km: number,
  { odometerKm, odometerAt }: Pick<Vehicle, 'odometerKm' | 'odometerAt'>,
  at: string,
): 'lower' | 'higher' | null {
  if (odometerKm === null) return null;
  if (km < odometerKm) return 'lower';
  const days = Math.max(1, (Date.parse(at) - Date.parse(odometerAt ?? at)) / DAY_MS);
  return km - odometerKm > days * LIKELY_KM_A_DAY ? 'higher' : null;
}

import type { PressureUnit } from '../types/measures';

const KPA_PER = { kPa: 1, psi: 6.894757, bar: 100 };

/** Bar is read where people type it, and never shown. */
export type GaugeUnit = keyof typeof KPA_PER;

/** Half up. The nudge keeps a true half, such as 28.75, from being read as 28.7499…. */
export const roundTo = (value: number, decimals: number): number =>
  Math.round(value * 10 ** decimals + 1e-7) / 10 ** decimals;

export const toKpa = (value: number, unit: GaugeUnit): number => roundTo(value * KPA_PER[unit], 3);

/** For display only: what is stored is never rounded again. */
export const fromKpa = (kpa: number, unit: PressureUnit): number => roundTo(kpa / KPA_PER[unit], 1);

export const formatPressure = (kpa: number, unit: PressureUnit): string => `${fromKpa(kpa, unit)} ${unit}`;

export const formatTreads = (treads: readonly number[]): string =>
  `${treads.map((mm) => mm.toFixed(1)).join('/')} mm`;

/** The unit that a typed pressure seems to be in, when it is far from the target in the unit chosen. */
export function suspectedUnit(typed: number, unit: PressureUnit, targetKpa: number): GaugeUnit | null {
  const isNearTarget = (kpa: number): boolean => kpa >= targetKpa * 0.5 && kpa <= targetKpa * 1.5;
  if (isNearTarget(toKpa(typed, unit))) return null;
  const other = unit === 'kPa' ? 'psi' : 'kPa';
  if (isNearTarget(toKpa(typed, other))) return other;
  return isNearTarget(toKpa(typed, 'bar')) ? 'bar' : null;
}

import type { PressureUnit } from '../types/measures';

const KPA_PER_PSI = 6.894757;

/** Half up. The nudge keeps a true half, such as 28.75, from being read as 28.7499…. */
export const roundTo = (value: number, decimals: number): number =>
  Math.round(value * 10 ** decimals + 1e-7) / 10 ** decimals;

export const toKpa = (value: number, unit: PressureUnit): number =>
  roundTo(unit === 'psi' ? value * KPA_PER_PSI : value, 3);

/** For display only: what is stored is never rounded again. */
export const fromKpa = (kpa: number, unit: PressureUnit): number =>
  roundTo(unit === 'psi' ? kpa / KPA_PER_PSI : kpa, 1);

export const formatPressure = (kpa: number, unit: PressureUnit): string => `${fromKpa(kpa, unit)} ${unit}`;

export const formatTreads = (treads: readonly number[]): string =>
  `${treads.map((mm) => mm.toFixed(1)).join('/')} mm`;

/** The unit that a typed pressure seems to be in, when it is far from the target in the unit chosen. */
export function suspectedUnit(
  typed: number,
  unit: PressureUnit,
  targetKpa: number,
): PressureUnit | 'bar' | null {
  const isNearTarget = (kpa: number): boolean => kpa >= targetKpa * 0.5 && kpa <= targetKpa * 1.5;
  if (isNearTarget(toKpa(typed, unit))) return null;
  const other = unit === 'kPa' ? 'psi' : 'kPa';
  if (isNearTarget(toKpa(typed, other))) return other;
  return isNearTarget(typed * 100) ? 'bar' : null;
}

import { t } from '../i18n';
import { formatDate } from '../i18n/format';
import type { Reading } from '../types/inspection';
import type { PressureUnit } from '../types/measures';
import type { TyreState } from '../types/tyre';
import { formatPressure, formatTreads } from './units';

/** Such as "1.9/2.0/2.1 mm", "800 kPa" and "Bulge": whatever was measured or seen. */
const readingFacts = (
  { treadMm, pressureKpa, tags }: Pick<Reading, 'treadMm' | 'pressureKpa' | 'tags'>,
  unit: PressureUnit,
): string[] => [
  ...(treadMm ? [formatTreads(treadMm)] : []),
  ...(pressureKpa === null ? [] : [formatPressure(pressureKpa, unit)]),
  ...tags.map((tag) => t(`tag.${tag}`)),
];

/** Where a tyre's figures come from, such as "Last read 3 Jan 2027", and what else is known of it. */
export const tyreDates = ({ readAt, repairedAt, refit }: TyreState): string[] => [
  t(refit ? `tyre.${refit.outcome}` : 'tyre.read', { date: formatDate(readAt) }),
  ...(refit?.dateCode ? [t('tyre.dateCode', { dateCode: refit.dateCode })] : []),
  ...(repairedAt && (!refit || repairedAt > readAt)
    ? [t('tyre.repairedSince', { date: formatDate(repairedAt) })]
    : []),
];

/** "Last read 3 Jan 2027: 1.9/2.0/2.1 mm, 800 kPa". */
export function describeTyre(tyre: TyreState | null | undefined, unit: PressureUnit): string {
  if (!tyre) return t('tyre.neverRead');
  const [source, ...rest] = tyreDates(tyre);
  const figures = readingFacts(tyre, unit).join(', ');
  return [figures ? `${source}: ${figures}` : source, ...rest].join('. ');
}

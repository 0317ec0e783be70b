import { t } from '../i18n';

/** A layout code lists the tyres on each axle, from the front. */
export const LAYOUT_CODES = [
  '2-2',
  '2-4',
  '4-4',
  '2-2-2',
  '2-2-4',
  '2-4-2',
  '2-4-4',
  '4-4-4',
  '2-2-4-4',
] as const;

/** Across an axle, from the driver's left. */
const PLACES = ['LO', 'LI', 'RI', 'RO'] as const;
export type Place = (typeof PLACES)[number];

export const axleOf = (code: string): number => Number(code.charAt(1));
export const placeOf = (code: string): Place => code.slice(3) as Place;

/** The layout's position codes, one row for each axle. */
export function axlesOf(layoutCode: string): string[][] {
  return layoutCode
    .split('-')
    .map((tyres, index) => (tyres === '4' ? PLACES : ['LO', 'RO']).map((place) => `A${index + 1}-${place}`));
}

export function positionsFor(
  layoutCode: string,
  targetKpaOf: (axle: number) => number,
): { code: string; axle: number; targetKpa: number }[] {
  return axlesOf(layoutCode)
    .flat()
    .map((code) => ({ code, axle: axleOf(code), targetKpa: targetKpaOf(axleOf(code)) }));
}

export function layoutName(layoutCode: string): string {
  const axles = axlesOf(layoutCode);
  return t('layout', { axles: axles.length, tyres: axles.flat().length });
}

/** "Axle 2, left inner". Given the layout, a tyre with no twin is only "left" or "right". */
export function positionName(code: string, layoutCode?: string | null): string {
  const axle = axleOf(code);
  const place = placeOf(code);
  const isSingle = layoutCode?.split('-')[axle - 1] === '2' && (place === 'LO' || place === 'RO');
  return t('position.name', { axle, place: t(isSingle ? `position.single.${place}` : `position.${place}`) });
}

/** "A2-LI · Axle 2, left inner". */
export const positionLabel = (code: string, layoutCode?: string | null): string =>
  `${code} · ${positionName(code, layoutCode)}`;

/** Down the left side and back up the right, the outer tyre of a twin first. */
export function inWalkOrder<Item extends { code: string }>(positions: readonly Item[]): Item[] {
  const step = ({ code }: Item): number => {
    const [side, depth] = placeOf(code);
    const along = side === 'L' ? axleOf(code) : 20 - axleOf(code);
    return along * 2 + (depth === 'I' ? 1 : 0);
  };
  return [...positions].sort((a, b) => step(a) - step(b));
}

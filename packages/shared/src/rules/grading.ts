import { t } from '../i18n';
import type { Category } from '../types/defect';
import type { Inspection, Reading, ReadingInput } from '../types/inspection';
import { READING_STATUSES, type ReadingStatus, type Tag } from '../types/measures';
import type { Organisation } from '../types/people';
import { believableTime } from './clock';
import { formatPressure, formatTreads, roundTo } from './units';

export type GradingSettings = Pick<Organisation, 'minTreadMm' | 'advisoryTreadMm' | 'pressureUnit'>;
export type Measurement = Pick<ReadingInput, 'pressureKpa' | 'targetKpa' | 'tags'> & {
  /** Fewer than three while they are being typed. */
  treadMm?: readonly number[] | null;
};

export interface Cause {
  /** What is wrong, without the figures, so that two sightings of one fault compare equal. */
  kind: Tag | 'tread' | 'pressure';
  status: Exclude<ReadingStatus, 'ok'>;
  category: Category;
  text: string;
}

export interface Grade {
  /** Null for a tyre whose tread was not measured and that shows nothing wrong. */
  status: ReadingStatus | null;
  /** Failures first, and among those damage, then tread, then pressure. */
  causes: Cause[];
}

const TAG_CAUSES: Partial<Record<Tag, Omit<Cause, 'kind' | 'text'>>> = {
  cut: { status: 'fail', category: 'damage' },
  bulge: { status: 'fail', category: 'damage' },
  'irregular wear': { status: 'advisory', category: 'tread' },
  'mismatched tyre': { status: 'advisory', category: 'other' },
  'missing valve cap': { status: 'advisory', category: 'valve' },
};

const pascals = (kpa: number): number => Math.round(kpa * 1000);
/** Absorbs the rounding of psi to kPa, so that 92 psi against 115 is exactly 20% low. */
const TOLERANCE_PA = 10;

const exceeds = (gapPa: number, targetKpa: number, percent: number): boolean =>
  (gapPa - TOLERANCE_PA) * 100 > pascals(targetKpa) * percent;

const isLowBy = (kpa: number, targetKpa: number, percent: number): boolean =>
  exceeds(pascals(targetKpa) - pascals(kpa), targetKpa, percent);

export const isUnderInflated = (kpa: number, targetKpa: number): boolean => isLowBy(kpa, targetKpa, 10);

function treadCauses({ treadMm }: Measurement, settings: GradingSettings): Cause[] {
  if (!treadMm) return [];
  const isBelow = (limitMm: number): boolean =>
    Math.round(Math.min(...treadMm) * 10) < Math.round(limitMm * 10);
  const status = isBelow(settings.minTreadMm) ? 'fail' : 'advisory';
  const limit = status === 'fail' ? settings.minTreadMm : settings.advisoryTreadMm;
  if (!isBelow(limit)) return [];
  const text = t(`cause.${status}`, { tread: formatTreads(treadMm), limit: limit.toFixed(1) });
  return [{ kind: 'tread', status, category: 'tread', text }];
}

function pressureCauses({ pressureKpa, targetKpa }: Measurement, { pressureUnit }: GradingSettings): Cause[] {
  if (pressureKpa == null || !exceeds(Math.abs(pascals(pressureKpa) - pascals(targetKpa)), targetKpa, 10))
    return [];
  const text = t(pressureKpa < targetKpa ? 'cause.low' : 'cause.high', {
    pressure: formatPressure(pressureKpa, pressureUnit),
    percent: roundTo((Math.abs(pressureKpa - targetKpa) / targetKpa) * 100, 1),
    target: formatPressure(targetKpa, pressureUnit),
  });
  return [
    {
      kind: 'pressure',
      status: isLowBy(pressureKpa, targetKpa, 20) ? 'fail' : 'advisory',
      category: 'pressure',
      text,
    },
  ];
}

export const statusRank = (status: ReadingStatus | null): number =>
  status ? READING_STATUSES.indexOf(status) : -1;

export function gradeReading(reading: Measurement, settings: GradingSettings): Grade {
  const tagCauses = reading.tags.flatMap((tag) => {
    const cause = TAG_CAUSES[tag];
    return cause ? [{ ...cause, kind: tag, text: t(`tag.${tag}`) }] : [];
  });
  const causes = [...tagCauses, ...treadCauses(reading, settings), ...pressureCauses(reading, settings)].sort(
    (a, b) => statusRank(b.status) - statusRank(a.status),
  );
  return { status: causes[0]?.status ?? (reading.treadMm ? 'ok' : null), causes };
}

const removedTread = ({ removed, removedTreadMm, treadMm }: ReadingInput): number | null =>
  removed ? (removedTreadMm ?? (treadMm ? Math.min(...treadMm) : null)) : null;

/** The reading as it is stored, before a failed one is given its defect. */
export function gradedReading(
  input: ReadingInput,
  { status, causes }: Grade,
  { id, finishedAt }: Pick<Inspection, 'id' | 'finishedAt'>,
): Reading {
  // A tyre is never read after its inspection ended, whatever the phone's clock said.
  const readAt =
    input.readAt && input.readAt <= finishedAt ? believableTime(input.readAt, finishedAt).at : null;
  return {
    ...input,
    inspectionId: id,
    treadMm: input.treadMm ?? null,
    pressureKpa: input.pressureKpa ?? null,
    rings: input.rings?.filter(({ photoId }) => input.photoIds.includes(photoId)) ?? [],
    removedTreadMm: removedTread(input),
    readAt,
    status,
    reasons: causes.map(({ text }) => text),
    defectId: null,
  };
}

type Graded = { status: ReadingStatus | null; treadMm: readonly number[] | null; tags?: readonly Tag[] };

/** The reading with the worst status, then with a cut or bulge, then with the least tread. None if nothing has a status. */
export function worstReading<Item extends Graded>(readings: readonly Item[]): Item | undefined {
  const damage = ({ tags = [] }: Item): number =>
    Number(tags.some((tag) => TAG_CAUSES[tag]?.status === 'fail'));
  const tread = ({ treadMm }: Item): number => Math.min(...(treadMm ?? [Number.MAX_VALUE]));
  return readings
    .filter(({ status }) => status)
    .sort(
      (a, b) => statusRank(b.status) - statusRank(a.status) || damage(b) - damage(a) || tread(a) - tread(b),
    )[0];
}

/** "5 of 6 measured", or "Nothing measured". */
export function measuredSummary(readings: readonly Graded[]): string {
  const measured = readings.filter(({ treadMm }) => treadMm).length;
  return worstReading(readings)
    ? t('measuredCount', { measured, total: readings.length })
    : t('nothingMeasured');
}

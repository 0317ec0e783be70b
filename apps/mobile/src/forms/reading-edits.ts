/** What each control of a tyre's step does to the draft. Only typing over a figure can lose it. */
import {
  readPressure,
  readTread,
  toKpa,
  type GaugeUnit,
  type GradingSettings,
  type PressureUnit,
  type Tag,
} from '@fleet-tyres/shared';
import { difference, minBy, xor } from 'es-toolkit';
import type { InspectionDraft, ReadingDraft } from '../sync/drafts';
import { gradeOf, type DoubtedTread } from './reading-draft';

/** What a step sets for the whole inspection. */
type Switches = Pick<InspectionDraft, 'unit' | 'isSameTread' | 'isAwaitingPhoto'>;
type TypedTreads = ReadingDraft['treads'];

/** `isMeasured` says that a tread was typed. */
export type ReadingEdit = (
  reading: ReadingDraft,
  switches: Switches,
) => Partial<ReadingDraft & Switches & { isMeasured: true }>;

/** Another failing pressure is another failure. Treads are not, since "Same for all three" rewrites them. */
const failuresOf = (reading: ReadingDraft, settings: GradingSettings): string[] =>
  gradeOf(reading, settings)
    .causes.filter(({ status }) => status === 'fail')
    .map(({ kind, text }) => (kind === 'tread' ? kind : text));

/**
 * A tyre counts as read when a tread is typed or a failure is found. Any other edit keeps that time, so
 * that touching an old draft does not pass its figures off as today's.
 */
export function editReading(
  draft: InspectionDraft,
  id: string,
  edit: ReadingEdit,
  { settings, now }: { settings: GradingSettings; now: number },
): InspectionDraft {
  const before = draft.readings.find((reading) => reading.id === id);
  if (!before) return draft;
  const {
    unit = draft.unit,
    isSameTread = draft.isSameTread,
    isAwaitingPhoto = draft.isAwaitingPhoto,
    isMeasured,
    ...changes
  } = edit(before, draft);
  const edited = { ...before, ...changes };
  const at = new Date(now).toISOString();
  const hasNewFailure = difference(failuresOf(edited, settings), failuresOf(before, settings)).length > 0;
  const after = isMeasured
    ? { ...edited, readAt: at, failedAt: null }
    : { ...edited, failedAt: hasNewFailure ? at : before.failedAt };
  const readings = draft.readings.map((reading) => (reading === before ? after : reading));
  return { ...draft, unit, isSameTread, isAwaitingPhoto, readings };
}

/** The switch is remembered from tyre to tyre, but never hides three values that differ. */
export const showsOneTread = ({ treads, ownTreads }: ReadingDraft, { isSameTread }: Switches): boolean =>
  ownTreads !== null || (isSameTread && treads.every((text) => text === treads[0]));

export const typeTread =
  (place: number, text: string): ReadingEdit =>
  (reading, switches) => {
    const isSameTread = showsOneTread(reading, switches);
    const treads = reading.treads.map((old, index) => (isSameTread || index === place ? text : old));
    return {
      treads: treads as TypedTreads,
      ownTreads: null,
      isTreadConfirmed: false,
      isMeasured: true,
      isSameTread,
    };
  };

/** On, it takes the lowest tread. Off, it gives the three back. A tread with an error is put right first. */
export const setSameTread =
  (isSameTread: boolean): ReadingEdit =>
  ({ treads, ownTreads }) => {
    if (!isSameTread) return { treads: ownTreads ?? treads, ownTreads: null, isSameTread };
    if (treads.some((text) => readTread(text).error)) return {};
    const lowest = minBy(treads, (text) => readTread(text).value ?? Infinity);
    return { treads: [lowest, lowest, lowest], ownTreads: ownTreads ?? treads, isSameTread };
  };

export const takeSuggestedTreads =
  (doubted: readonly DoubtedTread[]): ReadingEdit =>
  (reading, switches) => {
    const isOne = showsOneTread(reading, switches);
    const treads = reading.treads.map(
      (text, index) => doubted.find(({ place }) => isOne || place === index)?.suggestedMm?.toFixed(1) ?? text,
    );
    return { treads: treads as TypedTreads, ownTreads: null };
  };

export const typePressure =
  (pressure: string): ReadingEdit =>
  (_, { unit }) => ({ pressure, pressureUnit: unit, isPressureConfirmed: false });

/** A pressure keeps its value. A figure that was no pressure in the old unit was meant in the new one. */
export const switchUnit =
  (unit: PressureUnit): ReadingEdit =>
  ({ pressure, pressureUnit }) =>
    readPressure(pressure, pressureUnit).value === null ? { unit, pressureUnit: unit } : { unit };

/** The same figure, confirmed as being in this unit. Bar is turned into kPa. */
export const confirmUnit =
  (unit: GaugeUnit): ReadingEdit =>
  ({ pressure }) => {
    if (unit !== 'bar') return { unit, pressureUnit: unit, isPressureConfirmed: true };
    const kpa = toKpa(readPressure(pressure, 'kPa').value ?? 0, 'bar');
    return { pressure: String(kpa), unit: 'kPa', pressureUnit: 'kPa', isPressureConfirmed: true };
  };

export const toggleTag =
  (tag: Tag): ReadingEdit =>
  ({ tags }) => ({ tags: xor(tags, [tag]) });

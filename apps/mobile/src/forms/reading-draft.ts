/** Turns what was typed for one tyre into a reading. */
import {
  fromKpa,
  gradeReading,
  isUnlikelyTread,
  oncePer,
  readPressure,
  readTread,
  suspectedUnit,
  t,
  treadsBefore,
  withMissedPoint,
  withPlainDigits,
  type GaugeUnit,
  type Grade,
  type GradingSettings,
  type PressureUnit,
  type ReadingInput,
  type Treads,
  type Typed,
  type TyreState,
} from '@fleet-tyres/shared';
import type { ReadingDraft } from '../sync/drafts';

/** A tread that is well above the last one in the same place across the tyre. */
export interface DoubtedTread {
  place: number;
  mm: number;
  lastMm: number;
  suggestedMm: number | null;
}

export interface CheckedReading {
  input: ReadingInput;
  /** Of whatever has been typed so far, so that a failure shows before the other treads are in. */
  grade: Grade;
  errors: { treads: (string | undefined)[]; pressure?: string; removedTread?: string };
  /** The unit that an unconfirmed pressure seems to be in. */
  doubtedUnit: GaugeUnit | null;
  doubtedTreads: DoubtedTread[];
  /** Why it cannot be submitted yet. */
  problem: string | null;
}

/** On a tyre that could not be wholly reached, the lowest tread measured stands for the rest. */
function wholeTreads(treads: Typed[], isSkipped: boolean): Treads | null {
  const typed = treads.flatMap(({ value }) => value ?? []);
  if (typed.length < (isSkipped ? 1 : 3)) return null;
  return treads.map(({ value }) => value ?? Math.min(...typed)) as Treads;
}

function treadsInDoubt(draft: ReadingDraft, treads: Typed[], tyres: readonly TyreState[]): DoubtedTread[] {
  if (draft.isTreadConfirmed) return [];
  const last = tyres.find(({ positionCode }) => positionCode === draft.position.code);
  return treadsBefore(last, draft.readAt).flatMap((lastMm, place) => {
    const mm = treads[place]?.value ?? 0;
    return isUnlikelyTread(mm, lastMm) ? { place, mm, lastMm, suggestedMm: withMissedPoint(mm, lastMm) } : [];
  });
}

/** `tyres` is what was known of the vehicle's tyres before. */
export function checkReading(
  draft: ReadingDraft,
  settings: GradingSettings,
  tyres: readonly TyreState[] = [],
): CheckedReading {
  const { id, position, tags, photoIds, rings, removed, readAt, failedAt, pressureUnit } = draft;
  const isSkipped = tags.includes('not accessible');
  const treads = draft.treads.map(readTread);
  const typed = treads.flatMap(({ value }) => value ?? []);
  const pressure = readPressure(draft.pressure, pressureUnit);
  const removedTread = readTread(removed ? draft.removedTread : '');

  const input: ReadingInput = {
    id,
    positionCode: position.code,
    treadMm: wholeTreads(treads, isSkipped),
    pressureKpa: pressure.value,
    targetKpa: position.targetKpa,
    tags,
    photoIds,
    rings,
    removed,
    removedTreadMm: removedTread.value,
  };
  const soFar = typed.length > 0 ? typed : null;
  const doubtedUnit =
    pressure.value === null || draft.isPressureConfirmed
      ? null
      : suspectedUnit(fromKpa(pressure.value, pressureUnit), pressureUnit, position.targetKpa);
  const doubtedTreads = treadsInDoubt(draft, treads, tyres);
  const errors = {
    treads: treads.map(({ error }) => error),
    pressure: pressure.error,
    removedTread: removedTread.error,
  };
  const problem = [
    ...errors.treads,
    !isSkipped && !input.treadMm && t('invalid.treadMissing'),
    errors.pressure,
    errors.removedTread,
    doubtedTreads.length > 0 && t('app.inspection.treadUnconfirmed'),
    doubtedUnit && t('app.inspection.unitUnconfirmed'),
  ].find(Boolean);
  const grade = gradeReading({ ...input, treadMm: soFar }, settings);
  return {
    input: { ...input, readAt: (grade.status === 'fail' && failedAt) || readAt },
    grade,
    errors,
    doubtedUnit,
    doubtedTreads,
    problem: problem || null,
  };
}

const gradesUnder = oncePer((settings: GradingSettings) =>
  oncePer((draft: ReadingDraft) => checkReading(draft, settings).grade),
);

/** Remembered, so that a key typed for one tyre does not grade all the others again. */
export const gradeOf = (draft: ReadingDraft, settings: GradingSettings): Grade =>
  gradesUnder(settings)(draft);

/** The pressure as the unit switch shows it. What was typed stays as it is underneath. */
export function pressureShownIn(unit: PressureUnit, { pressure, pressureUnit }: ReadingDraft): string {
  const { value } = readPressure(pressure, pressureUnit);
  return unit === pressureUnit || value === null ? pressure : String(fromKpa(value, unit));
}

/** A tread with its one decimal typed, so that the focus can move on. */
export const isWholeTread = (text: string): boolean =>
  /[.,]\d$/.test(withPlainDigits(text)) && readTread(text).value !== null;

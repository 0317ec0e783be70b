/** Turns what was typed for one tyre into a reading. */
import {
  fromKpa,
  gradeReading,
  readPressure,
  readTread,
  suspectedUnit,
  t,
  type Grade,
  type GradingSettings,
  type PressureUnit,
  type ReadingInput,
  type Treads,
} from '@fleet-tyres/shared';
import type { ReadingDraft } from '../sync/drafts';

export interface CheckedReading {
  input: ReadingInput;
  /** Of whatever has been typed so far, so that a failure shows before the other treads are in. */
  grade: Grade;
  errors: { treads: (string | undefined)[]; pressure?: string; removedTread?: string };
  /** The unit that an unconfirmed pressure seems to be in. */
  doubtedUnit: PressureUnit | 'bar' | null;
  /** Why it cannot be submitted yet. */
  problem: string | null;
}

export function checkReading(draft: ReadingDraft, settings: GradingSettings): CheckedReading {
  const { id, position, tags, photoIds, removed, pressureUnit } = draft;
  const isSkipped = tags.includes('not accessible');
  const treads = isSkipped ? [] : draft.treads.map(readTread);
  const typed = treads.flatMap(({ value }) => value ?? []);
  const pressure = readPressure(draft.pressure, pressureUnit);
  const removedTread = readTread(removed ? draft.removedTread : '');

  const input: ReadingInput = {
    id,
    positionCode: position.code,
    treadMm: typed.length === 3 ? (typed as Treads) : null,
    pressureKpa: pressure.value,
    targetKpa: position.targetKpa,
    tags,
    photoIds,
    removed,
    removedTreadMm: removedTread.value,
  };
  const soFar = typed.length > 0 ? typed : null;
  const doubtedUnit =
    pressure.value === null || draft.isPressureConfirmed
      ? null
      : suspectedUnit(fromKpa(pressure.value, pressureUnit), pressureUnit, position.targetKpa);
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
    doubtedUnit && t('app.inspection.unitUnconfirmed'),
  ].find(Boolean);
  return {
    input,
    grade: gradeReading({ ...input, treadMm: soFar }, settings),
    errors,
    doubtedUnit,
    problem: problem || null,
  };
}

/** The pressure as the unit switch shows it. What was typed stays as it is underneath. */
export function pressureShownIn(unit: PressureUnit, { pressure, pressureUnit }: ReadingDraft): string {
  const { value } = readPressure(pressure, pressureUnit);
  return unit === pressureUnit || value === null ? pressure : String(fromKpa(value, unit));
}

/** A tread with its one decimal typed, so that the focus can move on. */
export const isWholeTread = (text: string): boolean => /[.,]\d$/.test(text) && readTread(text).value !== null;

const KPA_PER_BAR = 100;

/** The same figure, taken as being in another unit. Bar is turned into kPa. */
export function retypedIn(
  unit: PressureUnit | 'bar',
  { pressure }: ReadingDraft,
): Pick<ReadingDraft, 'pressure' | 'pressureUnit'> {
  if (unit !== 'bar') return { pressure, pressureUnit: unit };
  const bar = readPressure(pressure, 'kPa').value ?? 0;
  return { pressure: String(fromKpa(bar * KPA_PER_BAR, 'kPa')), pressureUnit: 'kPa' };
}

/** The repair, as it is typed into a resolve's form. */
import { z } from 'zod';
import { t } from '../i18n';
import { PHRASES_OF, type ActionEntry } from '../types/action-entry';
import { repairInputSchema, type RepairInput, type RepairOutcome } from '../types/repair';
import type { ActionContext } from './action-offers';
import { gradeRepair, lastTreadMm } from './repair';
import { isUnlikelyTread } from './slips';
import { readNumber, readPressure, readTread, withPlainDigits } from './typed-numbers';
import { formatPressure, formatTreads, fromKpa, suspectedUnit, toKpa } from './units';

type Figure = 'tread' | 'pressure' | 'removedTread' | 'dateCode';

/** A note that is one of the offered answers, and nothing more, is the same as choosing it. */
function chosenOutcome({ phrases, note }: ActionEntry): RepairOutcome | null {
  const typed = note.trim().replace(/\.$/, '').replace(/\s+/g, ' ').toLowerCase();
  const said = PHRASES_OF.resolve.filter(
    (phrase) => phrases.includes(phrase) || t(`workshop.phrase.${phrase}`).toLowerCase() === typed,
  );
  if (said.length === 0) return null;
  if (said.includes('replaced')) return 'replaced';
  return said.includes('noFault') ? 'no_fault' : 'repaired';
}

/** The figures that the form asks for. A replacement has two more. */
export function repairFigures(entry: ActionEntry): { name: Figure; label: string }[] {
  if (entry.action !== 'resolve') return [];
  const names: Figure[] = ['tread', 'pressure'];
  if (chosenOutcome(entry) === 'replaced') names.push('removedTread', 'dateCode');
  return names.map((name) => ({ name, label: t(`workshop.figure.${name}`, { unit: entry.pressureUnit }) }));
}

/** What is known of the defect's tyre. */
function tyreOf({ defect, findVehicle }: ActionContext): { targetKpa?: number; lastMm: number | null } {
  const vehicle = findVehicle(defect.vehicleId);
  const position = vehicle?.positions.find(({ code }) => code === defect.positionCode && !vehicle.unlisted);
  return { targetKpa: position?.targetKpa, lastMm: lastTreadMm(defect, vehicle) };
}

export function figureHints(
  { pressureUnit }: ActionEntry,
  context: ActionContext,
): Partial<Record<Figure, string>> {
  const { targetKpa, lastMm } = tyreOf(context);
  return {
    ...(targetKpa && {
      pressure: t('workshop.figure.target', { pressure: formatPressure(targetKpa, pressureUnit) }),
    }),
    ...(lastMm !== null && {
      removedTread: t('workshop.figure.lastRead', { tread: formatTreads([lastMm]) }),
    }),
    dateCode: t('workshop.figure.dateCodeHelp'),
  };
}

/** Tread does not grow, so 12 mm on the tyre that last read 1.9 has probably lost its decimal point. */
export function treadDoubt(repair: RepairInput, context: ActionContext): string | null {
  const mm = repair.outcome === 'replaced' ? repair.removedTreadMm : repair.treadMm;
  const { lastMm } = tyreOf(context);
  return mm != null && lastMm !== null && isUnlikelyTread(mm, lastMm)
    ? t('workshop.doubt.help', { tread: formatTreads([mm]), last: formatTreads([lastMm]) })
    : null;
}

/** Explains a pressure that is refused only because it was read from a gauge in another unit. */
function otherUnitHint({ pressure, pressureUnit }: ActionEntry, context: ActionContext): string | null {
  const { targetKpa } = tyreOf(context);
  const typed = readNumber(pressure, z.number()).value;
  const unit = typed && targetKpa ? suspectedUnit(typed, pressureUnit, targetKpa) : null;
  return typed && unit
    ? t('workshop.figure.otherUnit', {
        typed,
        unit,
        same: Math.round(fromKpa(toKpa(typed, unit), pressureUnit)),
      })
    : null;
}

/** A note alone gives no repair. A figure that still fails is an error, beside its own field. */
export function readRepair(
  entry: ActionEntry,
  context: ActionContext,
): { repair: RepairInput | undefined; errors: Record<Figure, string | undefined> } {
  const { defect, findVehicle, settings } = context;
  const { pressureUnit } = entry;
  const chosen = chosenOutcome(entry);
  const ifReplaced = (text: string): string => (chosen === 'replaced' ? text : '');
  const tread = readTread(entry.tread);
  const pressure = readPressure(entry.pressure, pressureUnit);
  const removed = readTread(ifReplaced(entry.removedTread));
  const dateCode = repairInputSchema.shape.dateCode.safeParse(
    withPlainDigits(ifReplaced(entry.dateCode)) || null,
  );

  const figures = { treadMm: tread.value, pressureKpa: pressure.value };
  const { causes } = gradeRepair(figures, defect, findVehicle(defect.vehicleId), {
    ...settings,
    pressureUnit,
  });
  const failureOf = (figure: 'tread' | 'pressure'): string | undefined => {
    const cause = causes.find(({ status, category }) => status === 'fail' && category === figure);
    return cause && `${cause.text}. ${t('invalid.stillFails')}`;
  };
  const pressureError = pressure.error ?? failureOf('pressure');
  const outcome = chosen ?? ((tread.value ?? pressure.value) === null ? undefined : 'repaired');
  return {
    repair: outcome && { outcome, ...figures, removedTreadMm: removed.value, dateCode: dateCode.data },
    errors: {
      tread: tread.error ?? failureOf('tread'),
      pressure: pressureError && (otherUnitHint(entry, context) ?? pressureError),
      removedTread: removed.error,
      dateCode: dateCode.error?.issues[0]?.message,
    },
  };
}

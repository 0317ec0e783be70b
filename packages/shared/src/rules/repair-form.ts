/** The repair, as it is typed into a resolve's form. */
import { t } from '../i18n';
import { PHRASES_OF, type ActionEntry } from '../types/action-entry';
import { repairInputSchema, type RepairInput, type RepairOutcome } from '../types/repair';
import type { ActionContext } from './action-offers';
import { gradeRepair, lastTreadMm } from './repair';
import { readPressure, readTread } from './typed-numbers';
import { formatPressure, formatTreads } from './units';

type Figure = 'tread' | 'pressure' | 'removedTread' | 'dateCode';

/** Typing one of the offered answers, and nothing else, is the same as choosing it. */
function chosenOutcome({ phrases, note }: ActionEntry): RepairOutcome | null {
  const typed = note.trim().replace(/\.$/, '').replace(/\s+/g, ' ').toLowerCase();
  const said =
    phrases.length > 0
      ? phrases
      : PHRASES_OF.resolve.filter((phrase) => t(`workshop.phrase.${phrase}`).toLowerCase() === typed);
  if (said.length === 0) return null;
  return said.includes('replaced') ? 'replaced' : said.includes('noFault') ? 'no_fault' : 'repaired';
}

/** The figures that the form asks for. A replacement has two more. */
export function repairFigures(entry: ActionEntry): { name: Figure; label: string }[] {
  if (entry.action !== 'resolve') return [];
  const names: Figure[] = ['tread', 'pressure'];
  if (chosenOutcome(entry) === 'replaced') names.push('removedTread', 'dateCode');
  return names.map((name) => ({ name, label: t(`workshop.figure.${name}`, { unit: entry.pressureUnit }) }));
}

export function figureHints(
  { pressureUnit }: ActionEntry,
  { defect, findVehicle }: ActionContext,
): Partial<Record<Figure, string>> {
  const vehicle = findVehicle(defect.vehicleId);
  const position = vehicle?.positions.find(({ code }) => code === defect.positionCode);
  const last = lastTreadMm(defect, vehicle);
  return {
    pressure:
      position && t('workshop.figure.target', { pressure: formatPressure(position.targetKpa, pressureUnit) }),
    removedTread: last === null ? undefined : t('workshop.figure.lastRead', { tread: formatTreads([last]) }),
    dateCode: t('workshop.figure.dateCodeHelp'),
  };
}

/** A note alone gives no repair. A figure that still fails is an error, beside its own field. */
export function readRepair(
  entry: ActionEntry,
  { defect, findVehicle, settings }: ActionContext,
): { repair: RepairInput | undefined; errors: Record<Figure, string | undefined> } {
  const { pressureUnit } = entry;
  const chosen = chosenOutcome(entry);
  const ifReplaced = (text: string): string => (chosen === 'replaced' ? text.trim() : '');
  const tread = readTread(entry.tread);
  const pressure = readPressure(entry.pressure, pressureUnit);
  const removed = readTread(ifReplaced(entry.removedTread));
  const dateCode = repairInputSchema.shape.dateCode.safeParse(ifReplaced(entry.dateCode) || null);

  const figures = { treadMm: tread.value, pressureKpa: pressure.value };
  const { causes } = gradeRepair(figures, defect, findVehicle(defect.vehicleId), {
    ...settings,
    pressureUnit,
  });
  const failureOf = (figure: 'tread' | 'pressure'): string | undefined => {
    const cause = causes.find(({ status, category }) => status === 'fail' && category === figure);
    return cause && `${cause.text}. ${t('invalid.stillFails')}`;
  };
  const outcome = chosen ?? ((tread.value ?? pressure.value) === null ? undefined : 'repaired');
  return {
    repair: outcome && { outcome, ...figures, removedTreadMm: removed.value, dateCode: dateCode.data },
    errors: {
      tread: tread.error ?? failureOf('tread'),
      pressure: pressure.error ?? failureOf('pressure'),
      removedTread: removed.error,
      dateCode: dateCode.error?.issues[0]?.message,
    },
  };
}

/** From what was entered in an action's form to the event's fields, in the app and the portal alike. */
import { compact, pickBy } from 'es-toolkit';
import type { z } from 'zod';
import { t } from '../i18n';
import type { ActionEntry } from '../types/action-entry';
import { eventFieldsSchema } from '../types/defect-input';
import { NO_CHOICE, actionChoices, type ActionContext } from './action-offers';
import { wantedChanges } from './correction-form';
import { referenceOf } from './ids';
import { liftsWithoutRepair } from './lifecycle';
import { readRepair, repairFigures, treadDoubt } from './repair-form';

export type ActionFields = z.infer<typeof eventFieldsSchema>;
export type ActionErrors = Partial<Record<keyof ActionEntry, string>>;

export interface CheckedAction {
  /** Present only when there are no errors. */
  fields?: ActionFields;
  errors: ActionErrors;
}

const errorsOf = (error: z.ZodError | undefined): ActionErrors =>
  Object.fromEntries(error?.issues.map(({ path, message }) => [String(path[0]), message]) ?? []);

function chosenWords({ action, choice, phrases }: ActionEntry): string[] {
  if (action !== 'reject' || !choice) return phrases.map((phrase) => t(`workshop.phrase.${phrase}`));
  return choice === NO_CHOICE
    ? [t('workshop.choice.inError')]
    : [t('workshop.choice.duplicateOf', { reference: referenceOf(choice) })];
}

const sentences = (parts: string[]): string => compact(parts.map((part) => part.trim())).join('. ');

export function checkAction(entry: ActionEntry, context: ActionContext): CheckedAction {
  const { action, choice, photoIds, rings } = entry;
  const named = choice === NO_CHOICE ? null : choice;
  const repairing = action === 'resolve' ? readRepair(entry, context) : null;
  const checked = eventFieldsSchema.safeParse({
    action,
    note: sentences([...chosenWords(entry), entry.note]),
    photoIds,
    rings,
    ...(repairing?.repair && { repair: repairing.repair }),
    ...(action === 'reject' && { duplicateOf: named }),
    ...(action === 'assign' && { assigneeId: named }),
    ...(action === 'wait' && { waitingFor: named }),
    ...(action === 'amend' && { changes: wantedChanges(entry.changes, context) }),
  });

  // What was chosen can cease to be offered: the other defect closes, or the fitter leaves.
  if (actionChoices(action, context)?.options.every(({ value }) => value !== choice))
    return { errors: { choice: t('workshop.choice.missing') } };
  const errors: ActionErrors = pickBy({ ...errorsOf(checked.error), ...repairing?.errors }, Boolean);
  return Object.keys(errors).length > 0 ? { errors } : { fields: checked.data, errors };
}

export interface ActionQuestion {
  title: string;
  detail: string;
  confirm: string;
}

/** What to ask before sending an action that is valid, but could put an unsafe tyre back on the road. */
export function questionBefore(fields: ActionFields, context: ActionContext): ActionQuestion | null {
  const { defect, defects } = context;
  const lifts = liftsWithoutRepair(defect, fields, defects);
  const detail = compact([
    lifts && t('workshop.lift.help', { registration: defect.registration }),
    fields.repair && treadDoubt(fields.repair, context),
  ]).join(' ');
  const about = lifts ? 'workshop.lift' : 'workshop.doubt';
  return detail ? { title: t(`${about}.title`), detail, confirm: t(`${about}.confirm`) } : null;
}

/** What was chosen or measured, in words. It leads the note of `checkAsNote`. */
export function entryInWords(entry: ActionEntry, findVehicle: ActionContext['findVehicle']): string {
  const { severity, category, positionCode, vehicleId } = entry.changes;
  const asked = (field: keyof ActionEntry['changes'], to: string | null | undefined): string =>
    to ? t('history.asked', { field: t(`history.field.${field}`), to }) : '';
  return sentences([
    ...chosenWords(entry),
    asked('severity', severity && t(`severity.${severity}`)),
    asked('category', category && t(`category.${category}`)),
    asked('positionCode', positionCode),
    asked('vehicleId', vehicleId && findVehicle(vehicleId)?.registration),
    ...repairFigures(entry).map(({ name, label }) => entry[name].trim() && `${label}: ${entry[name]}`),
  ]);
}

/** All that was entered as a plain note, for a defect on which the action can no longer be taken. */
export function checkAsNote(entry: ActionEntry, findVehicle: ActionContext['findVehicle']): CheckedAction {
  const { photoIds, rings } = entry;
  const note = sentences([entryInWords(entry, findVehicle), entry.note]);
  const { data, error } = eventFieldsSchema.safeParse({ action: 'note', note, photoIds, rings });
  return { fields: data, errors: errorsOf(error) };
}

/** A choice alone is not worth a draft, since one tap gives it again. */
export const isWorthKeeping = (entry: ActionEntry): boolean =>
  [entry.note, entry.tread, entry.pressure, entry.removedTread, entry.dateCode].some((text) => text.trim()) ||
  entry.photoIds.length + entry.phrases.length > 0 ||
  Object.values<unknown>(entry.changes).some((value) => value !== undefined);

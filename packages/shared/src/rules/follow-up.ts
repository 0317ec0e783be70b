/** A reply was lost, the user corrected the form and saved again, and the server kept the first entry. */
import { difference, isEqual, pick } from 'es-toolkit';
import type { DefectEvent } from '../types/defect';
import type { ActionFields } from './action-form';
import { AMENDABLE_FIELDS } from './amendment';

type Entered = Pick<
  ActionFields,
  'note' | 'photoIds' | 'repair' | 'changes' | 'duplicateOf' | 'assigneeId' | 'waitingFor'
>;

const valuesOf = ({
  note,
  photoIds,
  repair,
  changes,
  duplicateOf,
  assigneeId,
  waitingFor,
}: Entered): unknown[] =>
  [
    note || null,
    photoIds,
    duplicateOf,
    assigneeId,
    waitingFor,
    pick(changes ?? {}, AMENDABLE_FIELDS),
    repair?.outcome,
    repair?.treadMm,
    repair?.pressureKpa,
    repair?.dateCode,
  ].map((value) => value ?? null);

function holds(stored: DefectEvent, sent: ActionFields): boolean {
  // Where none was given, the server fills in the tread taken off.
  const removed = sent.repair?.removedTreadMm ?? stored.repair?.removedTreadMm;
  return isEqual(valuesOf(stored), valuesOf(sent)) && removed === stored.repair?.removedTreadMm;
}

/**
 * `stored` is what the server holds of one form: its first entry, then any corrections. Gives the event that
 * carries what is new, or null. A change of status cannot be made twice, so its correction is a note.
 */
export function followUpOf(
  stored: readonly DefectEvent[],
  sent: ActionFields,
  inWords: string | null | undefined,
): ActionFields | null {
  const latest = stored.at(-1);
  if (!latest || holds(latest, sent)) return null;
  const { action } = sent;
  if (action === 'assign' || action === 'wait' || action === 'note') return sent;
  if (action === 'amend') {
    const original = stored.reduceRight<DefectEvent['previous']>(
      (later, { previous }) => ({ ...later, ...previous }),
      {},
    );
    return { ...sent, changes: { ...pick(original ?? {}, AMENDABLE_FIELDS), ...sent.changes } };
  }
  const note = inWords ?? sent.note;
  const photoIds = difference(
    sent.photoIds,
    stored.flatMap((event) => event.photoIds),
  );
  const isNew = note && (latest.action !== 'note' || note !== latest.note);
  return isNew || photoIds.length > 0 ? { action: 'note', note, photoIds } : null;
}

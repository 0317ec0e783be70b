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
 * The event that carries the correction, or null if the stored one is what was sent. An action that changed
 * the status cannot be taken twice, so its correction is a note.
 */
export function followUpOf(
  stored: DefectEvent,
  sent: ActionFields,
  inWords: string | null | undefined,
): ActionFields | null {
  if (holds(stored, sent)) return null;
  const { action } = sent;
  if (action === 'amend')
    return { ...sent, changes: { ...pick(stored.previous ?? {}, AMENDABLE_FIELDS), ...sent.changes } };
  if (action === 'assign' || action === 'wait' || action === 'note') return sent;
  const note = inWords ?? sent.note;
  const photoIds = difference(sent.photoIds, stored.photoIds);
  return note || photoIds.length > 0 ? { action: 'note', note, photoIds } : null;
}

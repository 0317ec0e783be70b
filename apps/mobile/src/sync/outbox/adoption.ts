/**
 * The note that a manager's phone adds to a report or an event which it sends for someone else. The author's
 * own post may have arrived first, and then only this note shows who else answers for it.
 */
import { derivedId, type Defect } from '@fleet-tyres/shared';
import type { NewOutboxItem } from '../kinds';
import type { WorkspaceState } from '../state';
import { noteItem, type DefectRef } from './new-items';

const causeOf = (eventId?: string): string => (eventId ? `adopted/${eventId}` : 'adopted');

/** Without `eventId`, it is the report that is adopted. */
export const adoptionNote = (
  state: WorkspaceState,
  defect: DefectRef,
  note: string,
  eventId?: string,
): NewOutboxItem => noteItem(state, defect, causeOf(eventId), note);

export function hasAdopted({ outbox, storage }: WorkspaceState, defect: Defect, eventId?: string): boolean {
  const noteId = derivedId(defect.id, causeOf(eventId));
  const isSent = defect.events.some(({ id, userId }) => id === noteId && userId === storage.userId);
  return isSent || Boolean(outbox.find(noteId));
}

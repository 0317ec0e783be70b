/** An event closes, lowers, moves or reopens only what its author knew about. */
import { uniq } from 'es-toolkit';
import { NIL } from 'uuid';
import type { Conflict, Defect, DefectEvent } from '../types/defect';
import type { EventInput } from '../types/defect-input';
import { derivedId } from './ids';

const hasTrueTime = (event: DefectEvent): boolean => event.originalAt === null;

const isSurelyLater = (other: DefectEvent, event: DefectEvent): boolean =>
  hasTrueTime(other) && hasTrueTime(event) && Date.parse(other.at) > Date.parse(event.at);

/** Someone said again that the fault is there, though the defect already said so. */
const confirmsFault = ({ action, applied, reaffirmed }: DefectEvent): boolean =>
  action === 'seen_again' || (action === 'reopen' && !applied) || Boolean(reaffirmed);

const raisedRevision = ({ action, applied, worsened }: DefectEvent): boolean =>
  Boolean(worsened) || (applied && action === 'reopen');

const resolvedIt = ({ action, applied }: DefectEvent): boolean => applied && action === 'resolve';

const isFinding = (event: DefectEvent): boolean => confirmsFault(event) || raisedRevision(event);

/** The same for the same findings in any order. A rise goes by its time, since a colleague may send it again. */
function digestOfFindings(events: readonly DefectEvent[]): string {
  const names = events.filter(isFinding).map(({ id, action, at }) => (action === 'amend' ? at : id));
  return names.length > 0 ? derivedId(...uniq(names).sort()) : NIL;
}

/** What an event carries, so that the server can tell what its author knew. */
export type Seen = Pick<EventInput, 'revision' | 'seenEventId' | 'seenFindings'>;
export const SEEN_FIELDS = ['revision', 'seenEventId', 'seenFindings'] as const satisfies (keyof Seen)[];

/** Give it the server's copy of the defect, without unsent work laid over it. */
export const seenOf = ({ revision, events }: Pick<Defect, 'revision' | 'events'>): Seen => ({
  revision,
  seenEventId: events[events.length - 1]?.id,
  seenFindings: digestOfFindings(events),
});

/** Null if the event names nothing in this history: it is from an older client, or from before a restore. */
function arrivedSinceSeen({ events }: Defect, event: DefectEvent): DefectEvent[] | null {
  const index = events.findIndex(({ id }) => id === event.seenEventId);
  if (index < 0) return null;
  // After a restore, the event that was seen can come back behind a finding that its author never had.
  const upToSeen = events.slice(0, index + 1);
  const isRewritten = Boolean(event.seenFindings) && event.seenFindings !== digestOfFindings(upToSeen);
  const mayBeNew = (other: DefectEvent): boolean =>
    isRewritten
      ? isFinding(other)
      : other.id !== event.seenEventId && confirmsFault(other) && isSurelyLater(other, event);
  return [...upToSeen.filter(mayBeNew), ...events.slice(index + 1)];
}

/** After a restore, a phone sends a colleague's rise in their place, and does not say what it had seen. */
const isSentForAnother = (other: DefectEvent, event: DefectEvent): boolean =>
  other.action === 'amend' && !other.seenEventId && Boolean(event.seenEventId);

/**
 * People know what they did earlier, but not that it failed to apply. Nor do they know which defect
 * the server gave their reading to, or what a duplicate that they rejected on another device brought with it.
 */
const isOwnEarlierWork = (other: DefectEvent, event: DefectEvent): boolean =>
  other.userId === event.userId &&
  other.applied &&
  other.action !== 'seen_again' &&
  other.action !== 'merged' &&
  !other.conflict &&
  !isSentForAnother(other, event) &&
  !isSurelyLater(other, event);

/** The part of the history that the author of a new event did not know. */
export function unseenEvents(defect: Defect, event: DefectEvent): DefectEvent[] {
  // A restore has lost what its author saw, so an earlier finding may be one that had not yet arrived.
  const mayBeUnseen = (other: DefectEvent): boolean =>
    !hasTrueTime(event) || other.at > event.at || (Boolean(event.seenEventId) && confirmsFault(other));
  const candidates = arrivedSinceSeen(defect, event) ?? defect.events.slice(1).filter(mayBeUnseen);
  return candidates.filter((other) => !isOwnEarlierWork(other, event));
}

const namesAnotherFault = (fields: DefectEvent['changes'] = {}): boolean =>
  'vehicleId' in fields || 'positionCode' in fields || 'category' in fields;

const setsSeverity = ({ action, changes }: DefectEvent): boolean =>
  action === 'amend' && Boolean(changes?.severity);

function standsInTheWay(other: DefectEvent, event: DefectEvent): boolean {
  if (raisedRevision(other) || resolvedIt(other)) return true;
  if (event.action === 'acknowledge') return false;
  // The author has another tyre in mind: someone moved the defect, or their own move did not apply.
  if (namesAnotherFault(other.userId === event.userId ? other.changes : other.previous)) return true;
  const mayBeLater = !hasTrueTime(event) || other.at >= event.at;
  // After a restore, a rise can arrive ahead of the lowering that it undid, and then looks like no rise.
  if (setsSeverity(event) && setsSeverity(other) && mayBeLater) return true;
  if (!confirmsFault(other)) return false;
  // A repair mends a fault however many people had found it. Dismissing one report does not answer another.
  const isRepair = event.action === 'resolve' && event.repair?.outcome !== 'no_fault';
  return !isRepair || mayBeLater;
}

/** A reopen is judged without times, so that no wrong clock can keep a fault closed. */
const obstaclesTo = (defect: Defect, event: DefectEvent): DefectEvent[] =>
  event.action === 'reopen'
    ? (arrivedSinceSeen(defect, event) ?? []).filter(
        (other) => resolvedIt(other) && other.userId !== event.userId,
      )
    : unseenEvents(defect, event).filter((other) => standsInTheWay(other, event));

/** A phone of the first release counts its own unsent work as applied, so equal revisions can be chance. */
function mayHaveMiscounted(defect: Defect, event: DefectEvent): boolean {
  const last = defect.events
    .filter(({ userId }) => userId === event.userId)
    .filter(({ action }) => ['resolve', 'reopen', 'reject', 'seen_again'].includes(action))
    .pop();
  if (!last || event.action === 'acknowledge') return false;
  // Its reading may have raised the severity on the phone, and found it already raised on the server.
  if (last.action === 'seen_again')
    return event.action === 'reject' && last.revision > 0 && last.revision === event.revision;
  if (last.applied) return false;
  if (last.action === 'reopen') return last.revision + 1 === event.revision;
  // Its resolve did not apply, so the repair that it reopens is someone else's.
  return event.action === 'reopen' && last.revision === event.revision && defect.resolvedBy !== event.userId;
}

function hasSeenRevision(defect: Defect, event: DefectEvent): boolean {
  const since = arrivedSinceSeen(defect, event);
  if (since) return event.revision + since.filter(raisedRevision).length >= defect.revision;
  // A restore lost what its author saw, and the defect has not got worse since.
  if (event.seenEventId && defect.revision === 0) return true;
  return event.revision === defect.revision && !mayHaveMiscounted(defect, event);
}

/** Why the event must not apply, if the defect changed in a way that its author did not know. */
export function unseenConflict(defect: Defect, event: DefectEvent): Conflict | undefined {
  const obstacle = obstaclesTo(defect, event).pop();
  if (!obstacle && hasSeenRevision(defect, event)) return undefined;
  const lastChange = defect.events.filter((other) => raisedRevision(other) || resolvedIt(other)).pop();
  const eventId = (obstacle ?? lastChange)?.id;
  return { reason: 'unseen', ...(eventId && { eventId }) };
}

/** An event closes, lowers, moves or reopens only what its author knew about. */
import type { Conflict, Defect, DefectEvent } from '../types/defect';
import type { EventInput } from '../types/defect-input';
import { isWorse } from './queue';

/** What an event must carry. Give it the server's copy of the defect, without unsent work laid over it. */
export const seenOf = ({
  revision,
  events,
}: Pick<Defect, 'revision' | 'events'>): Pick<EventInput, 'revision' | 'seenEventId'> => ({
  revision,
  seenEventId: events[events.length - 1]?.id,
});

const hasTrueTime = (event: DefectEvent): boolean => event.originalAt === null;

const isSurelyLater = (other: DefectEvent, event: DefectEvent): boolean =>
  hasTrueTime(other) && hasTrueTime(event) && other.at > event.at;

/** Null if the event names nothing in this history: it is from an older client, or from before a restore. */
function arrivedSinceSeen({ events }: Defect, { seenEventId }: DefectEvent): DefectEvent[] | null {
  const index = events.findIndex(({ id }) => id === seenEventId);
  return index < 0 ? null : events.slice(index + 1);
}

/**
 * People know what they did earlier, but not that it failed to apply. Nor do they know which defect
 * the server gave their reading to.
 */
const isOwnEarlierWork = (other: DefectEvent, event: DefectEvent): boolean =>
  other.userId === event.userId &&
  other.applied &&
  other.action !== 'seen_again' &&
  !other.conflict &&
  !isSurelyLater(other, event);

/** The part of the history that the author of a new event did not know. */
export function unseenEvents(defect: Defect, event: DefectEvent): DefectEvent[] {
  const candidates =
    arrivedSinceSeen(defect, event) ??
    defect.events.slice(1).filter(({ at }) => !hasTrueTime(event) || at > event.at);
  return candidates.filter((other) => !isOwnEarlierWork(other, event));
}

const raisedRevision = ({ action, applied, worsened }: DefectEvent): boolean =>
  Boolean(worsened) || (applied && action === 'reopen');

/** Someone said again that the fault is there, whether or not that changed the defect. */
const confirmsFault = ({ action, changes, previous }: DefectEvent): boolean =>
  action === 'seen_again' ||
  (changes?.severity !== undefined && !(previous?.severity && isWorse(previous.severity, changes.severity)));

const namesAnotherFault = (fields: DefectEvent['changes'] = {}): boolean =>
  'vehicleId' in fields || 'positionCode' in fields || 'category' in fields;

const stopsEverything = (event: DefectEvent): boolean =>
  raisedRevision(event) || (event.applied && event.action === 'resolve');

function standsInTheWay(other: DefectEvent, event: DefectEvent): boolean {
  if (stopsEverything(other)) return true;
  if (event.action === 'acknowledge' || event.action === 'reopen') return false;
  // The author has another tyre in mind: someone moved the defect, or their own move did not apply.
  if (namesAnotherFault(other.userId === event.userId ? other.changes : other.previous)) return true;
  if (!confirmsFault(other)) return false;
  // A repair mends a fault however many people had found it. Dismissing one report does not answer another.
  const isRepair = event.action === 'resolve' && event.repair?.outcome !== 'no_fault';
  return !isRepair || !hasTrueTime(event) || other.at > event.at;
}

function hasSeenRevision(defect: Defect, event: DefectEvent): boolean {
  const since = arrivedSinceSeen(defect, event);
  if (since) return event.revision + since.filter(raisedRevision).length >= defect.revision;

  // An older phone takes its own unsent events to have applied. If its reopen did not, equal revisions are a
  // coincidence. If its resolve did not, the repair that it reopens is someone else's.
  const last = defect.events
    .filter(({ userId, action }) => userId === event.userId && (action === 'reopen' || action === 'resolve'))
    .pop();
  if (event.revision !== defect.revision) return false;
  if (!last || last.applied) return true;
  if (last.action === 'reopen') return last.revision + 1 !== event.revision;
  return event.action !== 'reopen' || last.revision !== event.revision || defect.resolvedBy === event.userId;
}

/** Why the event must not apply, if the defect changed in a way that its author did not know. */
export function unseenConflict(defect: Defect, event: DefectEvent): Conflict | undefined {
  const obstacle = unseenEvents(defect, event)
    .filter((other) => standsInTheWay(other, event))
    .pop();
  if (!obstacle && hasSeenRevision(defect, event)) return undefined;
  const eventId = (obstacle ?? defect.events.filter(stopsEverything).pop())?.id;
  return { reason: 'unseen', ...(eventId && { eventId }) };
}

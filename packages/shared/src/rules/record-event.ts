/** What each action does. The server runs this on arrival, and a phone runs it to show unsent work. */
import type { Conflict, Defect, DefectEvent } from '../types/defect';
import type { EventInput } from '../types/defect-input';
import type { Author, User } from '../types/people';
import type { Vehicle } from '../types/vehicle';
import { amendDefect, changesOf, isForbiddenAmendment } from './amendment';
import type { Receipt, VehicleRef } from './capture';
import { newEvent, withEvent } from './defect-history';
import { claimsDuplicate, originalNamedBy, possibleOriginals, takeInDuplicate } from './duplicates';
import type { GradingSettings } from './grading';
import { fitsStatus, roleMayTake } from './lifecycle';
import { repairOf } from './repair';
import { unseenConflict } from './unseen';

export interface EventContext extends Receipt {
  author: Pick<User, 'id' | 'name' | 'role'>;
  settings: GradingSettings;
  /** Only a `reject` reads these. They must include the defect that it names. */
  defects: readonly Defect[];
  findVehicle: (id: string) => (VehicleRef & Pick<Vehicle, 'positions' | 'tyres' | 'unlisted'>) | undefined;
  findUser: (id: string) => Author | undefined;
}

function requestedChanges(
  defect: Defect,
  input: EventInput,
  { findVehicle }: EventContext,
): DefectEvent['changes'] {
  const changes = changesOf(input.changes ?? {});
  const destination =
    changes.vehicleId && changes.vehicleId !== defect.vehicleId && findVehicle(changes.vehicleId);
  if (!destination) return changes;
  const lacksTyre =
    defect.positionCode && !destination.positions.some(({ code }) => code === defect.positionCode);
  return { ...(lacksTyre && { positionCode: null }), ...changes, registration: destination.registration };
}

function fieldsOfAction(
  defect: Defect,
  input: EventInput,
  at: string,
  context: EventContext,
): Partial<DefectEvent> {
  const { repair, assigneeId = null, waitingFor = null } = input;
  switch (input.action) {
    case 'resolve': {
      const vehicle = context.findVehicle(defect.vehicleId);
      return repair ? { repair: repairOf(repair, defect, { at, vehicle, settings: context.settings }) } : {};
    }
    case 'reject': {
      const duplicateOf = originalNamedBy(input, defect, context.defects);
      return duplicateOf ? { duplicateOf } : {};
    }
    case 'amend':
      return { changes: requestedChanges(defect, input, context) };
    case 'assign':
      return { assigneeId, assigneeName: (assigneeId && context.findUser(assigneeId)?.name) ?? null };
    case 'wait':
      return { waitingFor };
    default:
      return {};
  }
}

function eventFrom(defect: Defect, input: EventInput, context: EventContext): DefectEvent {
  const { id, at, action, revision, seenEventId, seenFindings, note, photoIds } = input;
  const seen = { revision, ...(seenEventId && { seenEventId }), ...(seenFindings && { seenFindings }) };
  const event = newEvent({ id, at, action, note, photoIds, ...seen }, context);
  return { ...event, ...fieldsOfAction(defect, input, event.at, context) };
}

/** False for what was never this user's to do. An action that only came too late is kept, unapplied. */
export const mayRecordEvent = (defect: Defect, input: EventInput, context: EventContext): boolean =>
  roleMayTake(context.author.role, input.action) &&
  !(
    input.action === 'amend' &&
    isForbiddenAmendment(context.author, defect, eventFrom(defect, input, context))
  );

function effectOf(
  defect: Defect,
  event: DefectEvent,
  { findUser, receivedAt }: EventContext,
): Partial<Defect> {
  const { userId, userName, at, note, repair = null, duplicateOf = null } = event;
  switch (event.action) {
    case 'acknowledge':
      return {
        status: 'acknowledged',
        ...(!defect.assigneeId && { assigneeId: userId, assigneeName: userName }),
      };
    case 'resolve':
      return {
        status: 'resolved',
        waitingFor: null,
        resolvedBy: userId,
        // A clock that runs fast must not let the repair answer for a reading taken after it.
        resolvedAt: at < receivedAt ? at : receivedAt,
        repairNote: note,
        repair,
      };
    case 'reopen': {
      const unrepaired = { resolvedBy: null, resolvedAt: null, repairNote: null, repair: null };
      const hasHolderLeft = defect.assigneeId !== null && !findUser(defect.assigneeId);
      const holder = hasHolderLeft && { assigneeId: null, assigneeName: null };
      return { status: 'open', waitingFor: null, revision: defect.revision + 1, ...unrepaired, ...holder };
    }
    case 'reject':
      return { status: 'rejected', waitingFor: null, duplicateOf };
    case 'assign':
      return { assigneeId: event.assigneeId ?? null, assigneeName: event.assigneeName ?? null };
    case 'wait':
      return { waitingFor: event.waitingFor ?? null };
    default:
      return {};
  }
}

function conflictOf(defect: Defect, event: DefectEvent, original: Defect | undefined): Conflict | undefined {
  if (event.repair?.status === 'fail') return { reason: 'stillFails' };
  if (claimsDuplicate(event) && !original) return { reason: 'noOriginal' };
  return unseenConflict(defect, event);
}

/**
 * Adds an event to the history. One that no longer fits is kept with `applied: false` and its `conflict`.
 * Returns the defect, then any other that changed: the one that took in a duplicate, or the one raised by
 * a rise that found this one closed. An id that is already in the history returns the same object.
 */
export function recordEvent(defect: Defect, input: EventInput, context: EventContext): [Defect, ...Defect[]] {
  if (defect.events.some(({ id }) => id === input.id)) return [defect];
  const { action, rings } = input;
  const event = eventFrom(defect, input, context);
  if (action === 'amend') return amendDefect(defect, event, { ...context, rings });

  const refuse = (conflict: Conflict): [Defect] => [
    withEvent(defect, { ...event, applied: false, conflict }, rings),
  ];
  // A resolve finds the defect open when the acknowledge before it did not apply, and has the same cause.
  if (action === 'resolve' && defect.status === 'open')
    return refuse(unseenConflict(defect, event) ?? { reason: 'status' });
  if (!fitsStatus(action, defect.status)) return refuse({ reason: 'status' });
  const effect = effectOf(defect, event, context);
  const original = event.duplicateOf
    ? possibleOriginals(defect, context.defects).find(({ id }) => id === event.duplicateOf)
    : undefined;
  const conflict = effect.status && conflictOf(defect, event, original);
  if (conflict) return refuse(conflict);

  const after = { ...withEvent(defect, event, rings), ...effect };
  return original ? [after, takeInDuplicate(original, after, event, context)] : [after];
}

/** Putting a wrong report right. */
import { pick } from 'es-toolkit';
import type { Conflict, Defect, DefectEvent } from '../types/defect';
import type { Amendment } from '../types/defect-input';
import type { User } from '../types/people';
import type { Ring } from '../types/ring';
import { vehicleDetailsOf, type Receipt, type VehicleRef } from './capture';
import { FAULT_DEFAULTS, faultsNamedBy } from './causes';
import { raiseDefect, withEvent } from './defect-history';
import { derivedId } from './ids';
import { isUnresolved, isWorse } from './queue';
import { unseenConflict, unseenEvents } from './unseen';

type Actor = Pick<User, 'id' | 'role'>;
type Changes = NonNullable<DefectEvent['changes']>;

export const AMENDABLE_FIELDS = ['severity', 'category', 'positionCode', 'vehicleId'] as const;

const ownsReport = (user: Actor, defect: Defect): boolean =>
  user.role !== 'inspector' || (defect.raisedBy === user.id && !defect.automatic);

/** Anyone can raise the severity. This says who can also lower it, or change the category, tyre or vehicle. */
export const mayCorrect = (user: Actor, defect: Defect): boolean =>
  ownsReport(user, defect) && (user.role === 'inspector' ? defect.status === 'open' : isUnresolved(defect));

/** An inspection measured the fault on this vehicle, so it cannot be another's. */
export const staysOnVehicle = (defect: Defect): boolean =>
  defect.automatic || defect.events.some(({ action }) => action === 'seen_again');

/** The fields that were given. Only a tyre can be set to nothing. */
export const changesOf = ({ severity, category, positionCode, vehicleId }: Amendment): Changes => ({
  ...(severity && { severity }),
  ...(category && { category }),
  ...(positionCode !== undefined && { positionCode }),
  ...(vehicleId && { vehicleId }),
});

const differingFields = (defect: Defect, changes: Changes): (keyof Amendment)[] =>
  AMENDABLE_FIELDS.filter((field) => field in changes && changes[field] !== defect[field]);

/** It asks for more than the defect has now, or than it had at some time since its author last saw it. */
function isRise(defect: Defect, event: DefectEvent): boolean {
  const wanted = event.changes?.severity;
  const earlier = unseenEvents(defect, event).flatMap(({ previous }) => previous?.severity ?? []);
  return wanted !== undefined && [defect.severity, ...earlier].some((severity) => isWorse(wanted, severity));
}

/** A change that was never this user's to make, as opposed to one that came too late. */
export function isForbiddenAmendment(user: Actor, defect: Defect, event: DefectEvent): boolean {
  if (ownsReport(user, defect)) return false;
  const mayHaveBeenRise = isRise(defect, event) || (!event.seenEventId && event.revision < defect.revision);
  return differingFields(defect, event.changes ?? {}).some(
    (field) => field !== 'severity' || !mayHaveBeenRise,
  );
}

interface AmendContext extends Receipt {
  author: Receipt['author'] & Actor;
  /** The vehicle that the event names, or else the defect's own. */
  vehicle: VehicleRef;
  rings: Ring[] | null | undefined;
}

function conflictOf(
  defect: Defect,
  event: DefectEvent,
  { author, vehicle }: AmendContext,
): Conflict | undefined {
  if (!mayCorrect(author, defect)) return unseenConflict(defect, event) ?? { reason: 'status' };
  const isPinned = vehicle.id !== defect.vehicleId && staysOnVehicle(defect);
  return unseenConflict(defect, event) ?? (isPinned ? { reason: 'staysOnVehicle' } : undefined);
}

/** The new defect takes none of the closed one's words, photos or location, which its author may not see. */
function raiseAgain(closed: Defect, event: DefectEvent, context: AmendContext): [Defect, Defect] {
  const { severity, category, positionCode } = { ...closed, ...event.changes };
  const input = {
    id: derivedId(event.id, 'defect'),
    severity,
    category,
    positionCode,
    fault: category === closed.category ? faultsNamedBy(closed)[0] : null,
    description: event.note,
    photoIds: event.photoIds,
    rings: context.rings,
    raisedAt: event.originalAt ?? event.at,
  };
  const raised = raiseDefect(input, context.vehicle, context);
  return [
    withEvent(closed, { ...event, relatedDefectId: raised.id }, context.rings),
    { ...raised, events: raised.events.map((raise) => ({ ...raise, relatedDefectId: closed.id })) },
  ];
}

function withChanges(
  defect: Defect,
  event: DefectEvent,
  fields: (keyof Amendment)[],
  { vehicle, rings }: AmendContext,
): Defect {
  const changes: Changes = pick(event.changes ?? {}, fields);
  if (changes.vehicleId) changes.registration = vehicle.registration;
  if (changes.category && defect.fault && FAULT_DEFAULTS[defect.fault].category !== changes.category)
    changes.fault = null;
  const worsened = isWorse(changes.severity ?? defect.severity, defect.severity);
  const previous = pick(defect, Object.keys(changes) as (keyof Changes)[]);
  return {
    ...withEvent(defect, { ...event, previous, ...(worsened && { worsened }) }, rings),
    ...changes,
    ...(changes.vehicleId && vehicleDetailsOf(vehicle)),
    revision: defect.revision + Number(worsened),
  };
}

/** A rise in severity always applies, even when the rest of the correction comes too late. */
export function amendDefect(
  defect: Defect,
  event: DefectEvent,
  context: AmendContext,
): [Defect, ...Defect[]] {
  if (!isUnresolved(defect) && isRise(defect, event)) return raiseAgain(defect, event, context);

  const { changes = {} } = event;
  const fields = differingFields(defect, changes);
  const rises = isWorse(changes.severity ?? defect.severity, defect.severity);
  const asksNoMore = isUnresolved(defect) && fields.length === Number(rises);
  const conflict = asksNoMore ? undefined : conflictOf(defect, event, context);
  if (!conflict) return [withChanges(defect, event, fields, context)];
  if (rises) return [withChanges(defect, { ...event, conflict }, ['severity'], context)];
  return [withEvent(defect, { ...event, applied: false, conflict }, context.rings)];
}

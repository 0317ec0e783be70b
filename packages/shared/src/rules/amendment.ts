/** Putting a wrong report right. */
import { intersection, pick } from 'es-toolkit';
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

/** The defect as the event's author had it: without others' unseen corrections, and with all their own. */
function asSeenBy(defect: Defect, event: DefectEvent): Defect {
  const unseen = unseenEvents(defect, event);
  const before = unseen.reduceRight((fields, { previous }) => ({ ...fields, ...previous }), defect);
  return unseen
    .filter(({ userId, action }) => userId === event.userId && action === 'amend')
    .reduce((fields, { changes }) => ({ ...fields, ...changes }), before);
}

/** It asks for more than its author saw, or than the defect has had at some time since. */
function isRise(defect: Defect, event: DefectEvent): boolean {
  const wanted = event.changes?.severity;
  const earlier = unseenEvents(defect, event).flatMap(({ previous }) => previous?.severity ?? []);
  const severities = [asSeenBy(defect, event).severity, ...earlier, defect.severity];
  return wanted !== undefined && severities.some((severity) => isWorse(wanted, severity));
}

/** A change that was never this user's to make, as opposed to one that came too late. */
export function isForbiddenAmendment(user: Actor, defect: Defect, event: DefectEvent): boolean {
  if (ownsReport(user, defect)) return false;
  const { changes = {} } = event;
  const sawLostEvent = event.seenEventId && !defect.events.some(({ id }) => id === event.seenEventId);
  const mayHaveBeenRise = isRise(defect, event) || event.revision < defect.revision || sawLostEvent;
  return intersection(
    differingFields(defect, changes),
    differingFields(asSeenBy(defect, event), changes),
  ).some((field) => field !== 'severity' || !mayHaveBeenRise);
}

interface AmendContext extends Receipt {
  author: Receipt['author'] & Actor;
  findVehicle: (id: string) => VehicleRef | undefined;
  rings: Ring[] | null | undefined;
}

const vehicleNamedBy = ({ vehicleId, orgId, registration }: Defect, context: AmendContext): VehicleRef =>
  context.findVehicle(vehicleId) ?? { id: vehicleId, orgId, registration };

function conflictOf(defect: Defect, event: DefectEvent, author: Actor): Conflict | undefined {
  if (!mayCorrect(author, defect)) return unseenConflict(defect, event) ?? { reason: 'status' };
  const isPinned =
    differingFields(defect, event.changes ?? {}).includes('vehicleId') && staysOnVehicle(defect);
  return unseenConflict(defect, event) ?? (isPinned ? { reason: 'staysOnVehicle' } : undefined);
}

/** The new defect takes none of the other's words, photos or location, which its author may no longer see. */
function raiseAgain(seen: Defect, event: DefectEvent, context: AmendContext): Defect {
  const meant = { ...seen, ...event.changes };
  const input = {
    ...pick(meant, ['severity', 'category', 'positionCode']),
    id: derivedId(event.id, 'defect'),
    fault: meant.category === seen.category ? faultsNamedBy(seen)[0] : null,
    description: event.note,
    photoIds: event.photoIds,
    rings: context.rings,
    raisedAt: event.originalAt ?? event.at,
  };
  const raised = raiseDefect(input, vehicleNamedBy(meant, context), context);
  return { ...raised, events: raised.events.map((raise) => ({ ...raise, relatedDefectId: seen.id })) };
}

function withChanges(
  defect: Defect,
  event: DefectEvent,
  fields: (keyof Amendment)[],
  context: AmendContext,
): Defect {
  const changes: Changes = pick(event.changes ?? {}, fields);
  const vehicle = changes.vehicleId && vehicleNamedBy({ ...defect, ...event.changes }, context);
  if (vehicle) changes.registration = vehicle.registration;
  if (changes.category && defect.fault && FAULT_DEFAULTS[defect.fault].category !== changes.category)
    changes.fault = null;
  const worsened = isWorse(changes.severity ?? defect.severity, defect.severity);
  const previous = pick(defect, Object.keys(changes) as (keyof Changes)[]);
  return {
    ...withEvent(defect, { ...event, previous, ...(worsened && { worsened }) }, context.rings),
    ...changes,
    ...(vehicle && vehicleDetailsOf(vehicle)),
    revision: defect.revision + Number(worsened),
  };
}

/** A rise in severity applies even when the rest of the correction comes too late. */
function corrected(defect: Defect, sent: DefectEvent, context: AmendContext): Defect {
  const { changes = {} } = sent;
  const fields = differingFields(defect, changes);
  const rises = isWorse(changes.severity ?? defect.severity, defect.severity);
  const event = !rises && isRise(defect, sent) ? { ...sent, reaffirmed: true } : sent;
  const asksNoMore = isUnresolved(defect) && fields.length === Number(rises);
  const conflict = asksNoMore ? undefined : conflictOf(defect, event, context.author);
  if (!conflict) return withChanges(defect, event, fields, context);
  if (rises) return withChanges(defect, { ...event, conflict }, ['severity'], context);
  return withEvent(defect, { ...event, applied: false, conflict }, context.rings);
}

/** A rise always ends in an unresolved defect on the vehicle that its author meant, if need be a new one. */
export function amendDefect(
  defect: Defect,
  event: DefectEvent,
  context: AmendContext,
): [Defect, ...Defect[]] {
  const after = corrected(defect, event, context);
  const seen = asSeenBy(defect, event);
  const isAsMeant = isUnresolved(after) && after.vehicleId === (event.changes?.vehicleId ?? seen.vehicleId);
  if (isAsMeant || !isRise(defect, event)) return [after];

  const raised = raiseAgain(seen, event, context);
  const linked = { ...event, relatedDefectId: raised.id };
  return [
    isUnresolved(defect) ? corrected(defect, linked, context) : withEvent(defect, linked, context.rings),
    raised,
  ];
}

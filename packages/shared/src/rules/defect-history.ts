/** How a defect starts, and how an event joins its history. */
import { uniqBy } from 'es-toolkit';
import { NIL } from 'uuid';
import type { Defect, DefectCause, DefectEvent, Severity } from '../types/defect';
import type { DefectInput, EventInput } from '../types/defect-input';
import type { Ring } from '../types/ring';
import { vehicleDetailsOf, type Receipt, type VehicleRef } from './capture';
import { joinCauses } from './causes';
import { believableTime } from './clock';
import { derivedId, referenceOf } from './ids';
import { isUnresolved, isWorse } from './queue';

type EventFields = Pick<DefectEvent, 'id' | 'at' | 'action' | 'revision' | 'photoIds'> & Partial<DefectEvent>;

export function newEvent(fields: EventFields, { author, receivedAt }: Receipt): DefectEvent {
  const { at, original } = believableTime(fields.at, receivedAt);
  return {
    applied: true,
    inspectionId: null,
    ...fields,
    at,
    originalAt: original,
    userId: author.id,
    userName: author.name,
    note: fields.note || null,
  };
}

/** A ring counts only with its own photo, so nobody can mark another person's. */
const ringsOn = (photoIds: readonly string[], rings: readonly Ring[] | null | undefined): Ring[] =>
  rings?.filter(({ photoId }) => photoIds.includes(photoId)) ?? [];

export const withEvent = (defect: Defect, event: DefectEvent, rings?: readonly Ring[] | null): Defect => ({
  ...defect,
  rings: uniqBy([...defect.rings, ...ringsOn(event.photoIds, rings)], ({ photoId }) => photoId),
  events: [...defect.events, event],
});

/** What a failed reading or a duplicate brings to a defect. */
interface Evidence {
  severity: Severity;
  causes: DefectCause[];
  rings: readonly Ring[] | null | undefined;
  /** It says something that the defect did not. */
  isNews: boolean;
}

/**
 * An unresolved defect's severity rises to that of the evidence, and never falls. On a resolved one, news
 * is only marked, for whoever reopens it and closes it again without having seen that.
 */
export function withEvidence(
  defect: Defect,
  event: DefectEvent,
  { severity, causes, rings, isNews }: Evidence,
): Defect {
  const rises = isUnresolved(defect) && isWorse(severity, defect.severity);
  const worsened = rises || isNews;
  const recorded = {
    ...event,
    ...(worsened && { worsened }),
    ...(rises && { changes: { severity }, previous: { severity: defect.severity } }),
  };
  return {
    ...withEvent(defect, recorded, rings),
    causes: joinCauses(defect.causes, causes),
    severity: rises ? severity : defect.severity,
    revision: defect.revision + Number(worsened && isUnresolved(defect)),
  };
}

/** A new defect. Whoever stores it fills in `pendingPhotoIds`. */
export function raiseDefect(input: DefectInput, vehicle: VehicleRef, receipt: Receipt): Defect {
  const raise = newEvent(
    { id: derivedId(input.id, 'raise'), at: input.raisedAt, action: 'raise', revision: 0, photoIds: [] },
    receipt,
  );
  return {
    id: input.id,
    orgId: vehicle.orgId,
    reference: referenceOf(input.id),
    ...vehicleDetailsOf(vehicle),
    inspectionId: input.inspectionId ?? null,
    automatic: false,
    positionCode: input.positionCode ?? null,
    category: input.category,
    severity: input.severity,
    fault: input.fault ?? null,
    description: input.description ?? '',
    causes: [],
    photoIds: input.photoIds,
    pendingPhotoIds: [],
    rings: ringsOn(input.photoIds, input.rings),
    status: 'open',
    revision: 0,
    raisedBy: receipt.author.id,
    raisedAt: raise.at,
    lat: input.lat ?? null,
    lng: input.lng ?? null,
    assigneeId: null,
    assigneeName: null,
    waitingFor: null,
    resolvedBy: null,
    resolvedAt: null,
    repairNote: null,
    repair: null,
    duplicateOf: null,
    events: [raise],
  };
}

/**
 * The answer to an event on a defect that its author may not see. It has a defect's shape, which clients need
 * to confirm the event, and holds nothing that they did not send.
 */
export function withheldDefect(defect: Defect, input: EventInput, receipt: Receipt): Defect {
  const { id, at, action, revision, note, photoIds } = input;
  const stored = defect.events.find((event) => event.id === id && event.userId === receipt.author.id);
  const outcome = { applied: stored?.applied ?? true, relatedDefectId: stored?.relatedDefectId };
  const event = newEvent({ id, at, action, revision, note, photoIds, ...outcome }, receipt);
  const blank = raiseDefect(
    { id: defect.id, category: 'other', severity: 'low', photoIds: [], raisedAt: event.at },
    { id: NIL, orgId: defect.orgId, registration: '' },
    receipt,
  );
  return { ...blank, status: 'resolved', raisedBy: NIL, events: [event], withheld: true };
}

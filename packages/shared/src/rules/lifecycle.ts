import {
  DEFECT_ACTIONS,
  type Defect,
  type DefectAction,
  type DefectEvent,
  type DefectInput,
  type DefectStatus,
  type EventInput,
} from '../types/defect';
import type { Role } from '../types/people';
import type { Receipt, VehicleRef } from './capture';
import { believableTime } from './clock';
import { derivedId, referenceOf } from './ids';

const TRANSITIONS: Record<
  Exclude<DefectAction, 'note'>,
  { by: Role; from: DefectStatus[]; to: DefectStatus }
> = {
  acknowledge: { by: 'maintenance', from: ['open'], to: 'acknowledged' },
  resolve: { by: 'maintenance', from: ['acknowledged'], to: 'resolved' },
  reopen: { by: 'maintenance', from: ['resolved'], to: 'open' },
  reject: { by: 'manager', from: ['open', 'acknowledged'], to: 'rejected' },
};

export const roleMayTake = (role: Role, action: DefectAction): boolean =>
  action === 'note' || TRANSITIONS[action].by === role;

const fitsStatus = (action: DefectAction, status: DefectStatus): boolean =>
  action === 'note' || TRANSITIONS[action].from.includes(status);

export const availableActions = (role: Role, status: DefectStatus): DefectAction[] =>
  DEFECT_ACTIONS.filter((action) => roleMayTake(role, action) && fitsStatus(action, status));

/** There is no open → resolved, so resolving an open defect takes an acknowledge first. */
export function acknowledgeBefore(event: EventInput, { status }: Pick<Defect, 'status'>): EventInput | null {
  if (event.action !== 'resolve' || status !== 'open') return null;
  return {
    ...event,
    id: derivedId(event.id, 'acknowledge'),
    action: 'acknowledge',
    note: null,
    photoIds: [],
  };
}

type EventFields = Pick<DefectEvent, 'id' | 'at' | 'action' | 'revision' | 'photoIds'> & Partial<DefectEvent>;

export function newEvent(fields: EventFields, { author, receivedAt }: Receipt): DefectEvent {
  const { at, original } = believableTime(fields.at, receivedAt);
  return {
    id: fields.id,
    at,
    originalAt: original,
    userId: author.id,
    userName: author.name,
    action: fields.action,
    note: fields.note || null,
    photoIds: fields.photoIds,
    revision: fields.revision,
    applied: fields.applied ?? true,
    inspectionId: fields.inspectionId ?? null,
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
    vehicleId: vehicle.id,
    registration: vehicle.registration,
    inspectionId: input.inspectionId ?? null,
    automatic: false,
    positionCode: input.positionCode ?? null,
    category: input.category,
    severity: input.severity,
    description: input.description ?? '',
    photoIds: input.photoIds,
    pendingPhotoIds: [],
    status: 'open',
    revision: 0,
    raisedBy: receipt.author.id,
    raisedAt: raise.at,
    lat: input.lat ?? null,
    lng: input.lng ?? null,
    resolvedBy: null,
    resolvedAt: null,
    repairNote: null,
    events: [raise],
  };
}

/**
 * Adds an event to the history. One that no longer fits the defect's status or revision is kept with
 * `applied: false`, so a stale resolve never closes a defect that was reopened or got worse. An id
 * that is already in the history returns the same object.
 */
export function applyEvent(defect: Defect, input: EventInput, receipt: Receipt): Defect {
  if (defect.events.some(({ id }) => id === input.id)) return defect;
  const { action } = input;
  const applied =
    action === 'note' || (input.revision === defect.revision && fitsStatus(action, defect.status));
  const event = newEvent({ ...input, applied }, receipt);
  const next = { ...defect, events: [...defect.events, event] };
  if (!applied || action === 'note') return next;

  const status = TRANSITIONS[action].to;
  if (action === 'resolve') {
    return { ...next, status, resolvedBy: event.userId, resolvedAt: event.at, repairNote: event.note };
  }
  if (action === 'reopen') {
    return {
      ...next,
      status,
      revision: defect.revision + 1,
      resolvedBy: null,
      resolvedAt: null,
      repairNote: null,
    };
  }
  return { ...next, status };
}

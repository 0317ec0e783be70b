/** Who may do what to a defect, and when. */
import { pick } from 'es-toolkit';
import {
  DEFECT_ACTIONS,
  DEFECT_STATUSES,
  type Defect,
  type DefectAction,
  type DefectStatus,
} from '../types/defect';
import type { EventInput } from '../types/defect-input';
import { ROLES, type Role, type User } from '../types/people';
import { changesOf, mayCorrect } from './amendment';
import { derivedId } from './ids';
import { UNRESOLVED, groundsVehicle } from './queue';
import { SEEN_FIELDS } from './unseen';

const ALLOWED: Record<DefectAction, { by: readonly Role[]; from: readonly DefectStatus[] }> = {
  acknowledge: { by: ['maintenance'], from: ['open'] },
  resolve: { by: ['maintenance'], from: ['acknowledged'] },
  reopen: { by: ['maintenance'], from: ['resolved'] },
  reject: { by: ['manager'], from: UNRESOLVED },
  assign: { by: ['maintenance', 'manager'], from: UNRESOLVED },
  wait: { by: ['maintenance', 'manager'], from: UNRESOLVED },
  amend: { by: ROLES, from: UNRESOLVED },
  note: { by: ROLES, from: DEFECT_STATUSES },
};

export const roleMayTake = (role: Role, action: DefectAction): boolean => ALLOWED[action].by.includes(role);

export const fitsStatus = (action: DefectAction, status: DefectStatus): boolean =>
  ALLOWED[action].from.includes(status);

export const availableActions = (role: Role, status: DefectStatus): DefectAction[] =>
  (['acknowledge', 'resolve', 'reopen', 'reject', 'note'] as const).filter(
    (action) => roleMayTake(role, action) && fitsStatus(action, status),
  );

/** What to offer this user. Someone who can only raise the severity is not offered that on a critical defect. */
export const actionsFor = (user: Pick<User, 'id' | 'role'>, defect: Defect): DefectAction[] =>
  DEFECT_ACTIONS.filter(
    (action) =>
      roleMayTake(user.role, action) &&
      fitsStatus(action, defect.status) &&
      (action !== 'amend' || defect.severity !== 'critical' || mayCorrect(user, defect)),
  );

/** Whether an action's form offers photos. */
export const takesPhotos = (action: DefectAction): boolean =>
  ['resolve', 'reopen', 'amend', 'note'].includes(action);

/** There is no open → resolved, so resolving an open defect takes an acknowledge first. */
export function acknowledgeBefore(event: EventInput, { status }: Pick<Defect, 'status'>): EventInput | null {
  if (event.action !== 'resolve' || status !== 'open') return null;
  return {
    id: derivedId(event.id, 'acknowledge'),
    action: 'acknowledge',
    ...pick(event, ['at', ...SEEN_FIELDS]),
    note: null,
    photoIds: [],
  };
}

/** The action would lift "Do not drive" with no repair, so its author is asked first. */
export function liftsWithoutRepair(
  defect: Defect,
  { action, changes, duplicateOf, repair }: Pick<EventInput, 'action' | 'changes' | 'duplicateOf' | 'repair'>,
  defects: readonly Defect[],
): boolean {
  const groundsIt = (each: Defect): boolean => each.vehicleId === defect.vehicleId && groundsVehicle(each);
  if (!groundsIt(defect) || defects.some((other) => other.id !== defect.id && groundsIt(other))) return false;
  if (action === 'amend') return !groundsIt({ ...defect, ...changesOf(changes ?? {}) });
  return action === 'reject' ? !duplicateOf : action === 'resolve' && repair?.outcome === 'no_fault';
}

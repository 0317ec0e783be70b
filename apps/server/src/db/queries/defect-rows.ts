/** Between a defect and its rows. */
import {
  SEVERITIES,
  allPhotoIds,
  referenceOf,
  searchKey,
  severityRank,
  type Defect,
  type DefectEvent,
  type Severity,
} from '@fleet-tyres/shared';
import { omit, pick } from 'es-toolkit';
import { flag, fromJson, type Tables } from '../tables';
import type { JoinedToDefect } from '../tables/defects';

export type DefectRow = Tables['defects'] & Pick<Defect, JoinedToDefect>;
type EventRow = Tables['defect_events'];
type AwaitedPhoto = Tables['awaited_photos'];

export const priorityOf = (severity: Severity): number => SEVERITIES.length - 1 - severityRank(severity);
export const severityOf = (priority: number): Severity => SEVERITIES.at(-1 - priority) ?? 'low';

// The fields that are stored as they are shown.
const EVENT_FIELDS = [
  'id',
  'at',
  'originalAt',
  'userId',
  'action',
  'note',
  'revision',
  'inspectionId',
] as const;
const FIXED_FIELDS = [
  'id',
  'orgId',
  'inspectionId',
  'description',
  'raisedBy',
  'raisedAt',
  'lat',
  'lng',
] as const;
const CHANGING_FIELDS = [
  'vehicleId',
  'positionCode',
  'category',
  'fault',
  'status',
  'revision',
  'assigneeId',
  'waitingFor',
  'resolvedBy',
  'resolvedAt',
  'repairNote',
  'duplicateOf',
] as const;
const JOINED_FIELDS = [
  'registration',
  'fleetNumber',
  'layoutCode',
  'depotId',
  'depotName',
  'assigneeName',
] as const;
const SHOWN_FIELDS = [...FIXED_FIELDS, ...CHANGING_FIELDS, ...JOINED_FIELDS];

type NamedEventRow = EventRow & { userName: string; assigneeName: string | null };

export function defectOf(
  row: DefectRow,
  history: readonly NamedEventRow[],
  awaited: readonly AwaitedPhoto[],
): Defect {
  const isKept = (id: string): boolean =>
    !awaited.some(({ photoId, withdrawn }) => withdrawn && photoId === id);
  const photoIds = fromJson(row.photoIds).filter(isKept);
  const events = history.map((event) => ({
    ...pick(event, EVENT_FIELDS),
    userName: event.userName,
    photoIds: fromJson(event.photoIds).filter(isKept),
    applied: event.applied === 1,
    ...fromJson(event.details),
    ...(event.action === 'assign' && pick(event, ['assigneeId', 'assigneeName'])),
  }));
  return {
    ...pick(row, SHOWN_FIELDS),
    reference: referenceOf(row.id),
    automatic: row.automatic === 1,
    severity: severityOf(row.priority),
    causes: fromJson(row.causes),
    photoIds,
    pendingPhotoIds: allPhotoIds({ photoIds, events }).filter((id) =>
      awaited.some(({ photoId }) => photoId === id),
    ),
    rings: fromJson(row.rings).filter(({ photoId }) => isKept(photoId)),
    repair: row.repair === null ? null : fromJson(row.repair),
    events,
  };
}

type State = Pick<DefectRow, (typeof CHANGING_FIELDS)[number] | 'priority' | 'causes' | 'rings' | 'repair'>;

/** The columns that a defect's history can change. */
export const stateOf = (defect: Defect): State => ({
  ...pick(defect, CHANGING_FIELDS),
  priority: priorityOf(defect.severity),
  causes: JSON.stringify(defect.causes),
  rings: JSON.stringify(defect.rings),
  repair: defect.repair && JSON.stringify(defect.repair),
});

export const newDefectRow = (defect: Defect, seq: number): Tables['defects'] => ({
  ...pick(defect, FIXED_FIELDS),
  ...stateOf(defect),
  referenceKey: searchKey(defect.reference),
  automatic: flag(defect.automatic),
  photoIds: JSON.stringify(defect.photoIds),
  closedAt: null,
  chaseFrom: null,
  seq,
});

export const eventRow = (defect: Defect, event: DefectEvent, ordinal: number): EventRow => ({
  ...pick(event, EVENT_FIELDS),
  defectId: defect.id,
  orgId: defect.orgId,
  ordinal,
  photoIds: JSON.stringify(event.photoIds),
  applied: flag(event.applied),
  assigneeId: event.assigneeId ?? null,
  details: JSON.stringify(
    omit(event, [...EVENT_FIELDS, 'userName', 'photoIds', 'applied', 'assigneeId', 'assigneeName']),
  ),
});

/** Between a defect and its rows. */
import {
  SEVERITIES,
  allPhotoIds,
  isUnresolved,
  referenceOf,
  severityRank,
  type Defect,
  type DefectEvent,
  type Severity,
} from '@fleet-tyres/shared';
import { flag, fromJson, type Tables } from '../tables';

export type DefectRow = Tables['defects'] & { registration: string };
type EventRow = Tables['defect_events'];

export const priorityOf = (severity: Severity): number => SEVERITIES.length - 1 - severityRank(severity);
export const severityOf = (priority: number): Severity => SEVERITIES.at(-1 - priority) ?? 'low';

export const eventOf = (row: EventRow & { userName: string }): DefectEvent => ({
  id: row.id,
  at: row.at,
  originalAt: row.originalAt,
  userId: row.userId,
  userName: row.userName,
  action: row.action,
  note: row.note,
  photoIds: fromJson(row.photoIds),
  revision: row.revision,
  applied: row.applied === 1,
  inspectionId: row.inspectionId,
});

export function defectOf(row: DefectRow, events: DefectEvent[], awaited: ReadonlySet<string>): Defect {
  const photoIds = fromJson(row.photoIds);
  return {
    id: row.id,
    orgId: row.orgId,
    reference: referenceOf(row.id),
    vehicleId: row.vehicleId,
    registration: row.registration,
    inspectionId: row.inspectionId,
    automatic: row.automatic === 1,
    positionCode: row.positionCode,
    category: row.category,
    severity: severityOf(row.priority),
    description: row.description,
    photoIds,
    pendingPhotoIds: awaited.size ? allPhotoIds({ photoIds, events }).filter((id) => awaited.has(id)) : [],
    status: row.status,
    revision: row.revision,
    raisedBy: row.raisedBy,
    raisedAt: row.raisedAt,
    lat: row.lat,
    lng: row.lng,
    resolvedBy: row.resolvedBy,
    resolvedAt: row.resolvedAt,
    repairNote: row.repairNote,
    events,
  };
}

type Changing = 'priority' | 'status' | 'revision' | 'resolvedBy' | 'resolvedAt' | 'repairNote';

/** The columns that a defect's history can change. */
export const stateOf = (defect: Defect): Pick<DefectRow, Changing> => ({
  priority: priorityOf(defect.severity),
  status: defect.status,
  revision: defect.revision,
  resolvedBy: defect.resolvedBy,
  resolvedAt: defect.resolvedAt,
  repairNote: defect.repairNote,
});

export const closingTime = (defect: Defect, receivedAt: string): string | null =>
  isUnresolved(defect) ? null : receivedAt;

export const newDefectRow = (defect: Defect, seq: number): Tables['defects'] => ({
  id: defect.id,
  orgId: defect.orgId,
  vehicleId: defect.vehicleId,
  inspectionId: defect.inspectionId,
  automatic: flag(defect.automatic),
  positionCode: defect.positionCode,
  category: defect.category,
  description: defect.description,
  photoIds: JSON.stringify(defect.photoIds),
  raisedBy: defect.raisedBy,
  raisedAt: defect.raisedAt,
  lat: defect.lat,
  lng: defect.lng,
  closedAt: null,
  seq,
  ...stateOf(defect),
});

export const eventRow = (defect: Defect, event: DefectEvent, ordinal: number): EventRow => ({
  defectId: defect.id,
  ordinal,
  id: event.id,
  orgId: defect.orgId,
  at: event.at,
  originalAt: event.originalAt,
  userId: event.userId,
  action: event.action,
  note: event.note,
  photoIds: JSON.stringify(event.photoIds),
  revision: event.revision,
  applied: flag(event.applied),
  inspectionId: event.inspectionId,
});

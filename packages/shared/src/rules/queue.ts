/** What the workshop's queue says about its defects. */
import { SEVERITIES, type Defect, type DefectEvent, type DefectStatus, type Severity } from '../types/defect';
import type { User } from '../types/people';
import type { SeverityCounts } from '../types/report';

export const UNRESOLVED: readonly DefectStatus[] = ['open', 'acknowledged'];

export const isUnresolved = ({ status }: Pick<Defect, 'status'>): boolean => UNRESOLVED.includes(status);

export const severityRank = (severity: Severity): number => SEVERITIES.indexOf(severity);

export const isWorse = (severity: Severity, than: Severity): boolean =>
  severityRank(severity) > severityRank(than);

export const worseSeverity = (a: Severity, b: Severity): Severity => (isWorse(b, a) ? b : a);

/** High and critical defects alert the workshop. */
export const isUrgent = ({ severity }: Pick<Defect, 'severity'>): boolean =>
  severityRank(severity) >= severityRank('high');

export const groundsVehicle = (defect: Pick<Defect, 'status' | 'severity'>): boolean =>
  defect.severity === 'critical' && isUnresolved(defect);

/**
 * A high or critical defect that is new, has risen or has moved to another vehicle. Also a critical one that
 * is reopened, since people were last told that its vehicle could be driven.
 */
export function callsForAlert(defect: Defect, before: Defect | undefined): boolean {
  if (!isUnresolved(defect) || !isUrgent(defect)) return false;
  if (before?.vehicleId !== defect.vehicleId) return true;
  return isWorse(defect.severity, before.severity) || (groundsVehicle(defect) && !groundsVehicle(before));
}

export const CHASE_MINUTES = 30;

/** One that is still like this `CHASE_MINUTES` after its alert is mailed about once more. */
export const needsChasing = ({ status, severity }: Defect): boolean =>
  status === 'open' && severity === 'critical';

/** The ids of the vehicles that must not be driven. */
export const groundedVehicles = (defects: readonly Defect[]): Set<string> =>
  new Set(defects.filter(groundsVehicle).map(({ vehicleId }) => vehicleId));

/** Orders by code unit, which suits ids, dates and UTC times, and is far quicker than a collator. */
export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

type Queued = Pick<Defect, 'id' | 'severity' | 'raisedAt'>;

/** Highest severity first, then oldest. */
export const byQueueOrder = (a: Queued, b: Queued): number =>
  severityRank(b.severity) - severityRank(a.severity) ||
  compareText(a.raisedAt, b.raisedAt) ||
  compareText(a.id, b.id);

export function countBySeverity(defects: Iterable<Pick<Defect, 'severity'>>): SeverityCounts {
  const counts = { low: 0, medium: 0, high: 0, critical: 0 };
  for (const { severity } of defects) counts[severity] += 1;
  return counts;
}

/** The user raised it, or found it again. */
export const isReportedBy = (defect: Pick<Defect, 'raisedBy' | 'events'>, userId: string): boolean =>
  defect.raisedBy === userId ||
  defect.events.some((event) => event.action === 'seen_again' && event.userId === userId);

/** Inspectors see their own reports and whatever is unresolved. Everyone else sees all. */
export const canSeeDefect = (
  user: Pick<User, 'id' | 'role'>,
  defect: Pick<Defect, 'raisedBy' | 'events' | 'status'>,
): boolean => user.role !== 'inspector' || isUnresolved(defect) || isReportedBy(defect, user.id);

/** The "×2". A finding from the inspection that raised the defect is the same sighting. */
export const timesSeen = (defect: Defect): number =>
  1 +
  defect.events.filter((event) => event.action === 'seen_again' && event.inspectionId !== defect.inspectionId)
    .length;

export const lastApplied = (defect: Defect, action: DefectEvent['action']): DefectEvent | undefined =>
  defect.events.filter((event) => event.applied && event.action === action).pop();

/** When it was resolved or rejected. Null while it is unresolved. */
export const closedAt = (defect: Defect): string | null =>
  defect.status === 'rejected' ? (lastApplied(defect, 'reject')?.at ?? null) : defect.resolvedAt;

/** The photos of the report and of its whole history. */
export const allPhotoIds = (defect: Pick<Defect, 'photoIds' | 'events'>): string[] => [
  ...new Set([...defect.photoIds, ...defect.events.flatMap(({ photoIds }) => photoIds)]),
];

/** The ids of unresolved defects that share their vehicle, tyre and category with another. */
export function possibleDuplicates(defects: Iterable<Defect>): Set<string> {
  const firstOfFault = new Map<string, string>();
  const duplicates = new Set<string>();
  for (const defect of defects) {
    if (!isUnresolved(defect)) continue;
    const fault = `${defect.vehicleId}/${defect.positionCode}/${defect.category}`;
    const first = firstOfFault.get(fault);
    if (first) duplicates.add(first).add(defect.id);
    else firstOfFault.set(fault, defect.id);
  }
  return duplicates;
}

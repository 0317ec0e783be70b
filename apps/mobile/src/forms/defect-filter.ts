import {
  byQueueOrder,
  closedAt,
  compareText,
  isUnresolved,
  registrationKey,
  type Defect,
  type DefectStatus,
  type Severity,
} from '@fleet-tyres/shared';

/** An empty list lets everything through. */
export interface DefectFilters {
  statuses: DefectStatus[];
  severities: Severity[];
  text: string;
}

/** The queue first, then what is closed, latest first. */
export const byListOrder = (a: Defect, b: Defect): number =>
  Number(isUnresolved(b)) - Number(isUnresolved(a)) ||
  compareText(closedAt(b) ?? '', closedAt(a) ?? '') ||
  byQueueOrder(a, b);

/** `vehicleIds` are the vehicles that the text finds, by fleet number too. */
export function defectMatcher(
  { statuses, severities, text }: DefectFilters,
  vehicleIds: ReadonlySet<string>,
): (defect: Defect) => boolean {
  const key = registrationKey(text);
  const holdsKey = (name: string): boolean => registrationKey(name).includes(key);
  return (defect) =>
    (statuses.length === 0 || statuses.includes(defect.status)) &&
    (severities.length === 0 || severities.includes(defect.severity)) &&
    (key === '' ||
      vehicleIds.has(defect.vehicleId) ||
      holdsKey(defect.registration) ||
      holdsKey(defect.reference));
}

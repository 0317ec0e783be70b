import {
  byQueueOrder,
  closedAt,
  compareText,
  isUnresolved,
  matchDefects,
  type Defect,
  type DefectStatus,
  type Severity,
} from '@fleet-tyres/shared';
import { partition } from 'es-toolkit';

export const HOLDER_SCOPES = ['mine', 'unassigned'] as const;

/** An empty list lets everything through. */
export interface DefectFilters {
  statuses: DefectStatus[];
  severities: Severity[];
  text: string;
  /** Any of `HOLDER_SCOPES`, and depots' ids. */
  scope?: string[];
}

/** The queue first, then what is closed, latest first. */
export const byListOrder = (a: Defect, b: Defect): number =>
  Number(isUnresolved(b)) - Number(isUnresolved(a)) ||
  compareText(closedAt(b) ?? '', closedAt(a) ?? '') ||
  byQueueOrder(a, b);

const allows = (chosen: readonly (string | null)[], value: string | null): boolean =>
  chosen.length === 0 || chosen.includes(value);

/** Null stands for nobody. */
export function splitScope(
  scope: string[],
  userId: string,
): { holderIds: (string | null)[]; depotIds: string[] } {
  const [holders, depotIds] = partition(scope, (value) => HOLDER_SCOPES.some((holder) => holder === value));
  return { holderIds: holders.map((holder) => (holder === 'mine' ? userId : null)), depotIds };
}

export function inScope<Item extends Defect>(
  defects: readonly Item[],
  scope: string[],
  userId: string,
): Item[] {
  const { holderIds, depotIds } = splitScope(scope, userId);
  return defects.filter(
    ({ assigneeId, depotId }) => allows(holderIds, assigneeId) && allows(depotIds, depotId),
  );
}

/** Exact matches of the text come first. */
export function filterDefects<Item extends Defect>(
  defects: readonly Item[],
  { statuses, severities, text, scope = [] }: DefectFilters,
  userId: string,
): Item[] {
  const chosen = inScope(defects, scope, userId).filter(
    ({ status, severity }) => allows(statuses, status) && allows(severities, severity),
  );
  return matchDefects(chosen, text);
}

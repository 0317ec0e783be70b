import { byQueueOrder, isUnresolved, oncePer, possibleDuplicates } from '@fleet-tyres/shared';
import { useMemo } from 'react';
import { useWorkspace } from '../providers/workspace';
import type { LocalDefect } from '../sync/contract';
import { useLive, useSelected } from './useLive';

type Defects = readonly LocalDefect[];

export const queueOf = oncePer((defects: Defects) => defects.filter(isUnresolved).sort(byQueueOrder));
const duplicatesOf = oncePer((defects: Defects) => possibleDuplicates(defects));

/** Unresolved defects, in queue order. */
export const useQueue = (): Defects => queueOf(useLive(useWorkspace().defects));

export function useUnresolvedOn(vehicleId: string | null): Defects {
  const defects = useLive(useWorkspace().defects);
  return useMemo(
    () => queueOf(defects.filter((defect) => defect.vehicleId === vehicleId)),
    [defects, vehicleId],
  );
}

export function useIsGrounded(vehicleId: string): boolean {
  const { groundedVehicles } = useWorkspace();
  return useSelected(groundedVehicles, () => groundedVehicles.get().has(vehicleId));
}

export function useIsDuplicate(defectId: string): boolean {
  const { defects } = useWorkspace();
  return useSelected(defects, () => duplicatesOf(defects.get()).has(defectId));
}

import {
  groundedVehicles,
  isUnresolved,
  oncePer,
  possibleDuplicates,
  type Defect,
} from '@fleet-tyres/shared';
import { useMe } from './useMe';
import { useCurrentDefects, useOverview } from './useRecords';

interface Workshop {
  /** Ids of the vehicles that must not be driven. */
  grounded: ReadonlySet<string>;
  duplicates: ReadonlySet<string>;
  unresolvedCounts: ReadonlyMap<string, number>;
}

const NONE: Defect[] = [];

const workshopOf = oncePer((defects: Defect[]): Workshop => {
  const unresolvedCounts = new Map<string, number>();
  for (const { vehicleId } of defects.filter(isUnresolved))
    unresolvedCounts.set(vehicleId, (unresolvedCounts.get(vehicleId) ?? 0) + 1);
  return {
    grounded: groundedVehicles(defects),
    duplicates: possibleDuplicates(defects),
    unresolvedCounts,
  };
});

/** High and critical defects that nobody has acknowledged. They are not an inspector's to chase. */
export function useUrgentCount(): number {
  const count = useOverview().data?.urgentOpen ?? 0;
  return useMe().user.role === 'inspector' ? 0 : count;
}

/** What the whole queue says about each vehicle and defect, whichever part of it is on screen. */
export const useWorkshop = (): Workshop => workshopOf(useCurrentDefects().data ?? NONE);

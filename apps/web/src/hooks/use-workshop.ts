import { groundsVehicle, isUnresolved, possibleDuplicates, type Defect } from '@fleet-tyres/shared';
import { useCurrentDefects } from './use-records';

interface Workshop {
  /** Ids of the vehicles that must not be driven. */
  grounded: ReadonlySet<string>;
  duplicates: ReadonlySet<string>;
  unresolvedCounts: ReadonlyMap<string, number>;
}

const NONE: Defect[] = [];

// Every table on a page asks, so the answer is kept with the list that it came from.
const answers = new WeakMap<Defect[], Workshop>();

function workshopOf(defects: Defect[]): Workshop {
  const known = answers.get(defects);
  if (known) return known;
  const unresolvedCounts = new Map<string, number>();
  for (const { vehicleId } of defects.filter(isUnresolved))
    unresolvedCounts.set(vehicleId, (unresolvedCounts.get(vehicleId) ?? 0) + 1);
  const workshop = {
    grounded: new Set(defects.filter(groundsVehicle).map(({ vehicleId }) => vehicleId)),
    duplicates: possibleDuplicates(defects),
    unresolvedCounts,
  };
  answers.set(defects, workshop);
  return workshop;
}

/** What the whole queue says about each vehicle and defect, whichever part of it is on screen. */
export const useWorkshop = (): Workshop => workshopOf(useCurrentDefects().data ?? NONE);

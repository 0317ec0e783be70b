import type { Defect } from '../types/defect';
import type { Inspection, Reading } from '../types/inspection';
import type { TyreState } from '../types/tyre';
import type { Vehicle } from '../types/vehicle';
import { statusRank } from './grading';

/** In either order of arrival, a look with no tread measured can make a colour worse, never better. */
function supersedes(reading: Reading, readAt: string, known: TyreState | undefined): boolean {
  if (!known) return true;
  const worseBy = statusRank(reading.status) - statusRank(known.status);
  if (readAt < known.readAt) return known.treadMm === null && worseBy > 0;
  return reading.treadMm !== null || worseBy >= 0;
}

/** Folds an inspection in. "Latest" goes by `finishedAt`, so a late upload replaces nothing newer. */
export function withInspection(vehicle: Vehicle, inspection: Inspection): Vehicle {
  const { id, finishedAt, inspectorId, inspectorName, worstStatus, odometerKm } = inspection;
  const tyres = new Map(vehicle.tyres.map((tyre) => [tyre.positionCode, tyre]));
  for (const reading of inspection.readings) {
    const { positionCode, status, treadMm, pressureKpa, tags } = reading;
    if (status && supersedes(reading, finishedAt, tyres.get(positionCode))) {
      const state = {
        positionCode,
        inspectionId: id,
        readAt: finishedAt,
        status,
        treadMm,
        pressureKpa,
        tags,
      };
      tyres.set(positionCode, { ...state, repairedAt: null });
    }
  }
  const isLatest = finishedAt >= (vehicle.lastInspection?.finishedAt ?? '');
  const hasLatestOdometer = odometerKm !== null && finishedAt >= (vehicle.odometerAt ?? '');
  return {
    ...vehicle,
    tyres: [...tyres.values()],
    ...(isLatest && { lastInspection: { id, finishedAt, inspectorId, inspectorName, worstStatus } }),
    ...(hasLatestOdometer && { odometerKm, odometerAt: finishedAt }),
  };
}

/** Marks the tyres repaired since their last reading, given the vehicle's resolved defects. */
export function withRepairs(
  vehicle: Vehicle,
  defects: readonly Pick<Defect, 'positionCode' | 'resolvedAt'>[],
): Vehicle {
  const tyres = vehicle.tyres.map((tyre) => {
    const repairs = defects.flatMap(({ positionCode, resolvedAt }) =>
      positionCode === tyre.positionCode && resolvedAt && resolvedAt > tyre.readAt ? [resolvedAt] : [],
    );
    return { ...tyre, repairedAt: repairs.sort().pop() ?? null };
  });
  return { ...vehicle, tyres };
}

import {
  conditionOf,
  oncePer,
  vehicleCondition,
  type Condition,
  type Defect,
  type ReadingStatus,
  type Vehicle,
  type VehicleCondition,
} from '@fleet-tyres/shared';
import { groupBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useQueue, useUnresolvedOn } from './useDefects';

const byVehicle = oncePer((defects: readonly Defect[]) => groupBy(defects, ({ vehicleId }) => vehicleId));

/** The state of a vehicle and of each of its tyres, with its unresolved defects counted in. */
export function useCondition(vehicle: Vehicle): VehicleCondition {
  const defects = byVehicle(useQueue())[vehicle.id];
  return useMemo(() => vehicleCondition(vehicle, defects ?? []), [vehicle, defects]);
}

/** Gives the state that a reading being taken puts its tyre in. A tyre that is yet to be read has no colour. */
export function useReadingCondition(
  vehicleId: string,
): (positionCode: string, measured: ReadingStatus | null) => Condition {
  const unresolved = useUnresolvedOn(vehicleId);
  return (positionCode, measured) => {
    const onTyre = unresolved.filter((defect) => defect.positionCode === positionCode);
    const condition = conditionOf(measured, onTyre);
    return measured ? condition : { ...conditionOf(null, []), severity: condition.severity };
  };
}

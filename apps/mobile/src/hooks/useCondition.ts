import {
  oncePer,
  vehicleCondition,
  type Defect,
  type Vehicle,
  type VehicleCondition,
} from '@fleet-tyres/shared';
import { groupBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useQueue } from './useDefects';

const byVehicle = oncePer((defects: readonly Defect[]) => groupBy(defects, ({ vehicleId }) => vehicleId));

/** The state of a vehicle and of each of its tyres, with its unresolved defects counted in. */
export function useCondition(vehicle: Vehicle): VehicleCondition {
  const defects = byVehicle(useQueue())[vehicle.id];
  return useMemo(() => vehicleCondition(vehicle, defects ?? []), [vehicle, defects]);
}

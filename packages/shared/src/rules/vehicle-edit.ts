import type { Vehicle, VehicleInput } from '../types/vehicle';

/** The vehicle after a manager's entry. `current` is absent for a new one. */
export function vehicleFrom(input: VehicleInput, orgId: string, current?: Vehicle): Vehicle {
  const { id, depotId, registration, type, layoutCode, positions, updatedAt } = input;
  const history = current ?? {
    archived: false,
    tyres: [],
    lastInspection: null,
    odometerKm: null,
    odometerAt: null,
  };
  const fleetNumber = input.fleetNumber || null;
  return {
    ...history,
    id,
    orgId,
    depotId,
    registration,
    fleetNumber,
    type,
    layoutCode,
    positions,
    updatedAt,
  };
}

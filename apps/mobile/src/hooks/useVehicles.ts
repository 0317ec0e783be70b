import { indexVehicles, oncePer, type Vehicle, type VehicleSearch } from '@fleet-tyres/shared';
import { uniqBy } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import { useWorkspace } from '../providers/workspace';
import { useIsLoading, useLive } from './useLive';
import { useAssignedSchedules } from './useSchedules';

const SIMILAR_AFTER_MS = 300;
const SUGGESTIONS = 6;
const NONE: Vehicle[] = [];

const indexOf = oncePer((vehicles: readonly Vehicle[]) =>
  indexVehicles(vehicles.filter(({ archived }) => !archived)),
);

/** The vehicles in service. */
export const useFleet = (): VehicleSearch<Vehicle> => indexOf(useLive(useWorkspace().vehicles));

/** Near misses come only when nothing matches, and after a pause in typing, because they are slow. */
export function useVehicleSearch(text: string): {
  matches: Vehicle[];
  similar: Vehicle[];
  isLoading: boolean;
} {
  const fleet = useFleet();
  const isLoading = useIsLoading(useWorkspace().vehicles);
  const matches = useMemo(() => fleet.matches(text), [fleet, text]);
  const [near, setNear] = useState({ text: '', vehicles: NONE });
  const hasNoMatch = matches.length === 0 && text.trim() !== '';
  useEffect(() => {
    if (!hasNoMatch) return;
    const timer = setTimeout(() => setNear({ text, vehicles: fleet.similar(text) }), SIMILAR_AFTER_MS);
    return () => clearTimeout(timer);
  }, [fleet, text, hasNoMatch]);
  return { matches, similar: hasNoMatch && near.text === text ? near.vehicles : NONE, isLoading };
}

export type NamedVehicle = Pick<Vehicle, 'id' | 'registration'> & Partial<Vehicle>;

/**
 * The vehicles that are recent or due for this user, or all of a very small fleet. Any other would invite
 * a report on the wrong one.
 */
export function useSuggestedVehicles(): NamedVehicle[] {
  const { vehicles, recentVehicles } = useWorkspace();
  const recent = useLive(recentVehicles);
  const due = useAssignedSchedules().map(({ vehicleId, registration }) => ({ id: vehicleId, registration }));
  const isLoading = useIsLoading(vehicles);
  const inService = useFleet().matches('');
  // The first vehicles of a large fleet that is still loading are not a small fleet.
  const smallFleet = !isLoading && inService.length <= SUGGESTIONS ? inService : [];
  const likely = [...recent.slice(0, SUGGESTIONS / 2), ...due, ...recent, ...smallFleet];
  return uniqBy(likely, ({ id }) => id)
    .flatMap((known): NamedVehicle[] => {
      const vehicle = vehicles.find(known.id);
      // Until the fleet has been read, a vehicle is taken on trust.
      return vehicle ? (vehicle.archived ? [] : [vehicle]) : isLoading ? [known] : [];
    })
    .slice(0, SUGGESTIONS);
}

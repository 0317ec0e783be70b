import { indexVehicles, oncePer, type Vehicle, type VehicleSearch } from '@fleet-tyres/shared';
import { useEffect, useMemo, useState } from 'react';
import { useWorkspace } from '../providers/workspace';
import { useIsLoading, useLive, useMe } from './useLive';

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

/** The user's recent vehicles, topped up from their own depots and then from the rest. */
export function useSuggestedVehicles(): Pick<Vehicle, 'id' | 'registration'>[] {
  const { vehicles, recentVehicles } = useWorkspace();
  const recent = useLive(recentVehicles);
  const fleet = useFleet();
  const { depotIds } = useMe().user;
  return useMemo(() => {
    const inService = fleet.matches('');
    const local = inService.filter(({ depotId }) => depotIds.includes(depotId));
    // Until the fleet has been read, a recent vehicle is taken on trust.
    const current = recent.flatMap((known) => {
      const vehicle = vehicles.find(known.id);
      return vehicle ? (vehicle.archived ? [] : [vehicle]) : vehicles.isLoaded() ? [] : [known];
    });
    const candidates = [...current, ...(local.length > 0 ? local : inService).slice(0, SUGGESTIONS)];
    return [...new Map(candidates.map((vehicle) => [vehicle.id, vehicle])).values()].slice(0, SUGGESTIONS);
  }, [fleet, recent, depotIds, vehicles]);
}

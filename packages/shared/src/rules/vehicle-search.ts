import Fuse from 'fuse.js';
import type { Vehicle } from '../types/vehicle';
import { compareText } from './queue';
import { registrationKey } from './registration';

type Searchable = Pick<Vehicle, 'registration' | 'fleetNumber'>;

export interface VehicleSearch<Item> {
  /** Exact, then prefix, then substring matches. Blank text gives all, by registration. */
  matches(text: string): Item[];
  /** Near misses, and none while anything matches: one must never pass for the vehicle. Slow on a large fleet. */
  similar(text: string): Item[];
}

const SIMILAR_COUNT = 5;

export function indexVehicles<Item extends Searchable>(vehicles: readonly Item[]): VehicleSearch<Item> {
  const entries = vehicles
    .map((vehicle) => ({
      vehicle,
      plate: registrationKey(vehicle.registration),
      number: registrationKey(vehicle.fleetNumber ?? ''),
    }))
    .sort((a, b) => compareText(a.plate, b.plate));
  const everything = entries.map(({ vehicle }) => vehicle);
  let fuzzy: Fuse<(typeof entries)[number]> | undefined;

  const search: VehicleSearch<Item> = {
    matches(text) {
      const key = registrationKey(text);
      if (key === '') return everything;
      const exact: Item[] = [];
      const prefix: Item[] = [];
      const inside: Item[] = [];
      for (const { vehicle, plate, number } of entries) {
        if (!plate.includes(key) && !number.includes(key)) continue;
        if (plate === key || number === key) exact.push(vehicle);
        else if (plate.startsWith(key) || number.startsWith(key)) prefix.push(vehicle);
        else inside.push(vehicle);
      }
      return exact.concat(prefix, inside);
    },
    similar(text) {
      if (search.matches(text).length > 0) return [];
      fuzzy ??= new Fuse(entries, { keys: ['plate', 'number'], threshold: 0.3, ignoreLocation: true });
      return fuzzy.search(registrationKey(text), { limit: SIMILAR_COUNT }).map(({ item }) => item.vehicle);
    },
  };
  return search;
}

import {
  defectSchema,
  depotSchema,
  inspectionSchema,
  scheduleSchema,
  userSchema,
  vehicleSchema,
  type Defect,
  type Depot,
  type Inspection,
  type Schedule,
  type User,
  type Vehicle,
} from '@fleet-tyres/shared';
import { createCache, type Cache } from './cache';
import type { Disk } from './slot';

export interface Caches {
  depots: Cache<Depot>;
  users: Cache<User>;
  defects: Cache<Defect>;
  inspections: Cache<Inspection>;
  schedules: Cache<Schedule>;
  vehicles: Cache<Vehicle>;
}

/** Defects and inspections have a key each: after a restore, the phone's copy may be the only one. */
export function createCaches(disk: Disk, onDamage: () => void): Caches {
  return {
    depots: createCache(disk, { name: 'depots', schema: depotSchema, perKey: 200, onDamage }),
    users: createCache(disk, { name: 'users', schema: userSchema, perKey: 50, onDamage }),
    defects: createCache(disk, {
      name: 'defects',
      schema: defectSchema,
      perKey: 1,
      isNewer: (defect, other) => defect.events.length > other.events.length,
      onDamage,
    }),
    inspections: createCache(disk, { name: 'inspections', schema: inspectionSchema, perKey: 1, onDamage }),
    schedules: createCache(disk, { name: 'schedules', schema: scheduleSchema, perKey: 250, onDamage }),
    vehicles: createCache(disk, {
      name: 'vehicles',
      schema: vehicleSchema,
      perKey: 50,
      isNewer: (vehicle, other) => vehicle.updatedAt > other.updatedAt,
      onDamage,
    }),
  };
}

import type { Vehicle } from '@fleet-tyres/shared';
import type { Flag, Json } from './columns';

interface VehicleRow extends Omit<
  Vehicle,
  'positions' | 'archived' | 'unlisted' | 'tyres' | 'lastInspection'
> {
  /** Null while the vehicle does not hold its registration, because it was deleted. */
  registrationKey: string | null;
  positions: Json<Vehicle['positions']>;
  tyres: Json<Vehicle['tyres']>;
  lastInspectionId: string | null;
  /** The `updatedAt` that the phone sent, believable or not. */
  claimedAt: string;
  addedOn: string;
  archivedOn: string | null;
  /** Earlier spells in the archive. */
  absences: Json<{ from: string; to: string }[]>;
  unlisted: Flag;
  deleted: Flag;
  seq: number;
}

export interface VehicleTables {
  vehicles: VehicleRow;
}

import type { Author } from '../types/people';
import type { Vehicle } from '../types/vehicle';

/** Who sent a capture and when it arrived. A phone that previews its own passes its own time. */
export interface Receipt {
  author: Author;
  receivedAt: string;
}

export type VehicleRef = Pick<Vehicle, 'id' | 'orgId' | 'registration'>;

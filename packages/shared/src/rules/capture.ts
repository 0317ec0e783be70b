import type { Defect } from '../types/defect';
import type { Author } from '../types/people';
import type { Vehicle } from '../types/vehicle';

/** Who sent a capture and when it arrived. A phone that previews its own passes its own time. */
export interface Receipt {
  author: Author;
  receivedAt: string;
}

type VehicleDetails = Pick<Defect, 'fleetNumber' | 'depotId' | 'depotName' | 'layoutCode'>;

/** A phone may know no more of a vehicle than its registration. */
export type VehicleRef = Pick<Vehicle, 'id' | 'orgId' | 'registration'> & Partial<VehicleDetails>;

/** What a defect carries of its vehicle. */
export const vehicleDetailsOf = (
  vehicle: VehicleRef,
): VehicleDetails & Pick<Defect, 'vehicleId' | 'registration'> => ({
  vehicleId: vehicle.id,
  registration: vehicle.registration,
  fleetNumber: vehicle.fleetNumber ?? null,
  depotId: vehicle.depotId ?? null,
  depotName: vehicle.depotName ?? null,
  layoutCode: vehicle.layoutCode ?? null,
});

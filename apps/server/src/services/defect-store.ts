/** Every change to a defect is stored here, so that none can skip its photos or its alerts. */
import { allPhotoIds, type Defect, type VehicleRef } from '@fleet-tyres/shared';
import { difference } from 'es-toolkit';
import { findVehicleRef, saveDefect } from '../db/queries/defects';
import { alertOnChange } from './alerts';
import type { Caller, Change } from './change';
import { owned, storedIds } from './refusals';
import { vehicleOfCapture } from './vehicle-archive';

/** The vehicle that a capture names, with all that a defect carries of it. */
export async function vehicleForDefect(change: Change, id: string): Promise<VehicleRef> {
  const vehicle = owned(change, await findVehicleRef(change.db, id));
  if (vehicle.deleted) await vehicleOfCapture(change, id);
  return vehicle;
}

/** Stores a new defect, or what has changed since `before`. Returns it with its `pendingPhotoIds`. */
export async function storeDefect(
  { user }: Caller,
  change: Change,
  after: Defect,
  before?: Defect,
): Promise<Defect> {
  const added = difference(allPhotoIds(after), before ? allPhotoIds(before) : []);
  const arrived = await storedIds(change, 'photos', added);
  const defect = {
    ...after,
    pendingPhotoIds: [...after.pendingPhotoIds, ...added.filter((id) => !arrived.has(id))],
  };
  await saveDefect(change.db, defect, before, change);
  await alertOnChange(change, user.id, defect, before);
  return defect;
}

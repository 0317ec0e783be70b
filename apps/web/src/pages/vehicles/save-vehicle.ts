import { mergeVehicleEdit, registrationKey, type Vehicle, type VehicleFields } from '@fleet-tyres/shared';
import { api } from '../../api/session';

/** Saves what the entry changes from each of `bases`, over the server's present copy. */
export async function saveVehicleEdit(
  id: string,
  entry: VehicleFields,
  bases: readonly VehicleFields[],
): Promise<Vehicle> {
  const current = await api.getVehicle({ params: { id } });
  const fields = bases.reduce((merged, base) => mergeVehicleEdit(base, entry, merged), current);
  // An edit is later than the copy that it was made on, whatever the clock says.
  const updatedAt = new Date(Math.max(Date.now(), Date.parse(current.updatedAt) + 1)).toISOString();
  return api.updateVehicle({
    params: { id },
    body: { ...fields, updatedAt, baseUpdatedAt: current.updatedAt },
  });
}

/** The vehicle that has a registration, in service or archived. */
export async function vehicleHolding(registration: string): Promise<Vehicle | undefined> {
  const lists = await Promise.all(
    ['false', 'true'].map((archived) =>
      api.searchVehicles({ query: { q: registration, archived, limit: 10 } }),
    ),
  );
  return lists
    .flatMap(({ items }) => items)
    .find((vehicle) => registrationKey(vehicle.registration) === registrationKey(registration));
}

/** A restore also loses the vehicles that were added since the backup, and reports may name them. */
import { roleMayCall, vehicleInputSchema, type Vehicle } from '@fleet-tyres/shared';
import { partition, uniq } from 'es-toolkit';
import type { NewOutboxItem } from '../kinds';
import { serverLacks } from '../server-lacks';
import type { WorkspaceState } from '../state';

interface LostVehicles {
  /** Adds again those that this user may add. */
  additions: NewOutboxItem[];
  /** Makes a report on one of the others name it by registration, so that the server lists it as "Not listed". */
  byRegistration: <Item extends NewOutboxItem>(item: Item) => Item;
}

export function namingRegistration<Item extends NewOutboxItem>(item: Item): Item {
  if (item.kind !== 'defect') return item;
  const { input, registration } = item.payload;
  return { ...item, payload: { ...item.payload, input: { ...input, vehicleId: null, registration } } };
}

export async function findLostVehicles(
  { caches, connection, me }: WorkspaceState,
  ids: readonly string[],
): Promise<LostVehicles> {
  const lost: Vehicle[] = [];
  for (const id of uniq(ids)) {
    const vehicle = caches.vehicles.find(id);
    if (vehicle && (await serverLacks(connection.api.getVehicle({ params: { id } })))) lost.push(vehicle);
  }
  const mayAdd = roleMayCall(me().user.role, 'addVehicle');
  const [added, others] = partition(lost, ({ unlisted }) => mayAdd && !unlisted);
  return {
    additions: added.map((vehicle) => ({
      id: vehicle.id,
      kind: 'addVehicle',
      payload: { input: vehicleInputSchema.parse(vehicle) },
    })),
    byRegistration: (item) =>
      item.kind === 'defect' && others.some(({ id }) => id === item.payload.input.vehicleId)
        ? namingRegistration(item)
        : item,
  };
}

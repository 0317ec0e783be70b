/** Items that the server refused because a restore lost a record that they name. */
import { registrationKey } from '@fleet-tyres/shared';
import { UNTRIED, movedToVehicle, type OutboxItem } from '../kinds';
import type { QueuedItem } from '../outbox/outbox';
import type { WorkspaceState } from '../state';
import { namingRegistration } from './lost-vehicles';

const refusedAsNotFound = ({ outbox }: WorkspaceState): QueuedItem[] =>
  [...outbox.stuck].filter(({ item }) => item.errorCode === 'not_found');

function retry(
  { work }: WorkspaceState,
  { captureId, item: { id } }: QueuedItem,
  change = (item: OutboxItem) => item,
): void {
  void work.saveBestEffort(captureId, (items) =>
    items.map((item) =>
      item.id === id && item.state === 'refused' ? { ...change(item), ...UNTRIED } : item,
    ),
  );
}

export function retryAllNotFound(state: WorkspaceState): void {
  for (const entry of refusedAsNotFound(state)) retry(state, entry);
}

/**
 * A lost vehicle that is added again in the portal, or reported by registration, has a new id.
 * A report does not wait for that: with no such vehicle, it goes by registration itself.
 */
function moveToSameRegistration(state: WorkspaceState, entry: QueuedItem): void {
  const { vehicles } = state.caches;
  const { kind, payload } = entry.item;
  if (kind !== 'defect' && kind !== 'inspection') return;
  const lostId = payload.input.vehicleId;
  if (!lostId || vehicles.find(lostId)) return;
  const key = registrationKey(payload.registration);
  const successor = vehicles.all().find(({ registration }) => registrationKey(registration) === key);
  if (successor) retry(state, entry, (item) => movedToVehicle(item, lostId, successor));
  else if (
    kind === 'defect' &&
    vehicles.isLoaded() &&
    state.outbox.providers(`vehicle/${lostId}`).length === 0
  )
    retry(state, entry, namingRegistration);
}

/** The record may come back later, from a colleague's phone or from the portal. */
export function retryWhenRecordsReturn(state: WorkspaceState): void {
  const { caches, outbox } = state;
  const watched = { defect: caches.defects, vehicle: caches.vehicles };
  for (const [prefix, cache] of Object.entries(watched)) {
    cache.subscribe((records: readonly { id: string }[]) => {
      for (const entry of refusedAsNotFound(state)) {
        const { needs } = entry.plan;
        if (records.some(({ id }) => needs.includes(`${prefix}/${id}`) && cache.find(id)))
          retry(state, entry);
        else if (cache === caches.vehicles) moveToSameRegistration(state, entry);
      }
    });
  }
  outbox.changed.subscribe((entries) => {
    for (const entry of entries) {
      if (outbox.stuck.has(entry) && entry.item.errorCode === 'not_found')
        moveToSameRegistration(state, entry);
    }
  });
}

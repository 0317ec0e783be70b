import { refusal, t } from '@fleet-tyres/shared';
import { uniq, without } from 'es-toolkit';
import type { RecordLists } from '../contract';
import type { NewOutboxItem } from '../kinds';
import { lostPhotosNote, placeItems, withdrawalItem } from '../outbox/new-items';
import type { Outbox, QueuedItem } from '../outbox/outbox';
import type { WorkspaceState } from '../state';

/** Without a new vehicle, the reports behind it would be refused too. Its notice gives better ways out. */
export function canDiscard(outbox: Outbox, { item }: QueuedItem): boolean {
  if (item.state !== 'refused') return false;
  const isClash = item.kind === 'addVehicle' && item.errorCode === 'registration_used';
  return !isClash || outbox.forVehicle(item.id).every(({ captureId }) => captureId === item.id);
}

/** The items that would only be refused in their turn, or would make no sense, without this one. */
function dependents(
  { outbox, caches }: WorkspaceState,
  { item, captureId }: QueuedItem,
): readonly QueuedItem[] {
  if (item.kind === 'defect')
    return caches.defects.find(item.id) ? [] : outbox.providers(`defect/${item.id}`);
  const isFirstStep = item.kind === 'event' && item.payload.input.action === 'acknowledge';
  if (item.kind !== 'addVehicle' && !isFirstStep) return [];
  return outbox.itemsOf(captureId).flatMap(({ id }) => outbox.find(id) ?? []);
}

/** All that goes when the item is discarded: itself, what depends on it, and the photos that nothing else names. */
export function discardedWith(state: WorkspaceState, entry: QueuedItem): QueuedItem[] {
  const { outbox } = state;
  const owners = uniq([entry, ...dependents(state, entry)]);
  const photos = owners
    .flatMap(({ plan }) => plan.photos?.ids ?? [])
    .filter((id) => outbox.namingPhoto(id).every((other) => other.item.id === id || owners.includes(other)))
    .flatMap((id) => outbox.find(id) ?? [])
    .filter(
      ({ item }) => item.kind === 'photo' && owners.some((owner) => owner.item.id === item.payload.ownerId),
    );
  return uniq([...owners, ...photos]);
}

/** Tells each defect that waits for a discarded photo, and the server, that it will not come. */
function itemsForLostPhoto(
  state: WorkspaceState,
  { defects }: RecordLists,
  { item }: QueuedItem,
): NewOutboxItem[] {
  if (item.kind !== 'photo') return [];
  const waiting = defects.get().filter(({ pendingPhotoIds }) => pendingPhotoIds.includes(item.id));
  const last = waiting.at(-1);
  if (!last) return [];
  // The server may give an unsent inspection's reading to another defect, and then a note would name nothing.
  const certain = waiting.filter(({ automatic, confirmed }) => !automatic || confirmed);
  return [
    ...certain.map((defect) => lostPhotosNote(state, defect, [item.id])),
    withdrawalItem({ ...item.payload, defectId: last.id }),
  ];
}

export async function discard(state: WorkspaceState, lists: RecordLists, itemId: string): Promise<void> {
  const { outbox, work, caches } = state;
  await caches.defects.load();
  const entry = outbox.find(itemId);
  if (!entry) return;
  const going = discardedWith(state, entry);
  const ids = new Set(going.map(({ item }) => item.id));
  const others = without(uniq(going.map(({ captureId }) => captureId)), entry.captureId);

  // The refused item goes last, so that after a kill it is still there to be discarded again.
  for (const captureId of [...others, entry.captureId]) {
    await work.save(captureId, (items) => {
      if (outbox.find(itemId) !== entry) return items;
      if (!canDiscard(outbox, entry)) throw refusal('invalid', t('outbox.cannotDiscard'));
      const added = captureId === entry.captureId ? itemsForLostPhoto(state, lists, entry) : [];
      return [...items.filter(({ id }) => !ids.has(id)), ...placeItems(state, added)];
    });
  }
}

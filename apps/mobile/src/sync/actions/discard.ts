import { refusal, t } from '@fleet-tyres/shared';
import type { Core } from '../core';
import type { OutboxItem } from '../kinds';
import { lostPhotosParcel, toItems } from '../outbox/parcels';
import { canDiscard } from '../views/outbox';
import type { RecordViews } from '../views/records';

/** Drops a refused item, with the photos that nothing else names. */
export async function discard(core: Core, { defects }: RecordViews, itemId: string): Promise<void> {
  const { queue, work, caches } = core;
  const captureId = queue.find(itemId)?.captureId;
  if (!captureId) return;
  await caches.defects.load();

  const isItsOwnPhoto = (item: OutboxItem): boolean =>
    item.kind === 'photo' &&
    item.payload.ownerId === itemId &&
    queue.namingPhoto(item.id).every((entry) => entry.captureId === captureId);

  await work.save(captureId, (items) => {
    const entry = queue.find(itemId);
    if (!entry) return items;
    if (!canDiscard(queue, entry)) throw refusal('invalid', t('outbox.cannotDiscard'));
    // Changes to a vehicle that will never exist would only be refused in their turn.
    if (entry.item.kind === 'addVehicle') return [];
    const waitingForIt = defects.get().filter(({ pendingPhotoIds }) => pendingPhotoIds.includes(itemId));
    const notes = waitingForIt.map((defect) => lostPhotosParcel(core, defect, [itemId]));
    return [...items.filter((item) => item.id !== itemId && !isItsOwnPhoto(item)), ...toItems(core, notes)];
  });
}

/** A record can be in the backup while its photos, uploaded later, are not. */
import type { Inspection } from '@fleet-tyres/shared';
import { difference, intersection, partition } from 'es-toolkit';
import type { NewOutboxItem } from '../kinds';
import { RANK_LAST } from '../kinds/kind';
import {
  lostPhotosNote,
  photoItem,
  photoOfDefect,
  withPhotoItems,
  withdrawalItem,
} from '../outbox/new-items';
import { photosAttachedBy, photosOfInspection } from '../photos/wanted-photos';
import { serverLacksPhoto } from '../server-lacks';
import type { WorkspaceState } from '../state';
import { heldPhotoIds } from './requeue';

/** Sends again the user's photos that the phone still holds, and withdraws those that it does not. */
export async function lostPhotoItems(
  state: WorkspaceState,
  inspections: readonly Inspection[],
): Promise<NewOutboxItem[]> {
  const { caches, storage, outbox } = state;
  const held = await heldPhotoIds(state);
  const items: NewOutboxItem[] = [];

  for (const defect of caches.defects.all()) {
    const awaited = intersection(photosAttachedBy(storage.userId, defect), defect.pendingPhotoIds);
    const [kept, lost] = partition(
      awaited.filter((id) => !outbox.find(id)),
      (id) => held.has(id),
    );
    items.push(...kept.map((id) => photoItem(photoOfDefect(defect, id))));
    if (lost.length === 0) continue;
    items.push(
      lostPhotosNote(state, defect, lost),
      ...lost.map((id) => withdrawalItem(photoOfDefect(defect, id))),
    );
  }
  for (const inspection of inspections) {
    const { id: ownerId, registration } = inspection;
    for (const photoId of photosOfInspection(inspection)) {
      if (held.has(photoId) && (await serverLacksPhoto(state.connection.api, photoId)))
        items.push(photoItem({ photoId, ownerId, defectId: null, registration, rank: RANK_LAST }));
    }
  }
  // A photo can go ahead of an unsent item that names it.
  const unsent: NewOutboxItem[] = outbox.all().flatMap(({ item }) => (item.kind === 'photo' ? [] : item));
  return [...items, ...difference(withPhotoItems(state, unsent), unsent)];
}

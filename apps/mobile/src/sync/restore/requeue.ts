/** What the steps that follow a restore share. */
import { partition, uniqBy } from 'es-toolkit';
import type { NewOutboxItem } from '../kinds';
import { placeItems, withPhotoItems } from '../outbox/new-items';
import { serverLacksPhoto } from '../server-lacks';
import type { WorkspaceState } from '../state';

export const heldPhotoIds = async ({ platform, storage }: WorkspaceState): Promise<Set<string>> =>
  new Set(await platform.photos.list(storage.userId));

/** The photos that are neither on this phone nor on the server. */
export async function lostPhotoIds(state: WorkspaceState, photoIds: readonly string[]): Promise<string[]> {
  if (photoIds.length === 0) return [];
  const held = await heldPhotoIds(state);
  const lost: string[] = [];
  for (const id of photoIds)
    if (!held.has(id) && (await serverLacksPhoto(state.connection.api, id))) lost.push(id);
  return lost;
}

/**
 * Queues the items again with the photos that the phone still holds, each under a key of its own. They go
 * ahead of the rest of the outbox, which may depend on them.
 */
export async function requeue(state: WorkspaceState, lost: readonly NewOutboxItem[]): Promise<void> {
  const { outbox, work } = state;
  if (lost.length === 0) return;
  const held = await heldPhotoIds(state);
  const items = withPhotoItems(
    state,
    uniqBy(lost, ({ id }) => id),
  ).filter(({ id, kind }) => kind !== 'photo' || held.has(id));
  // After a kill, a record that is queued is passed over, so its photos are written first.
  const inWritingOrder = partition(placeItems(state, items, 'front'), ({ kind }) => kind === 'photo').flat();
  // All the writes take their turns now, so that the sender cannot finish one item before the next is there.
  await Promise.all(
    inWritingOrder.map((item) =>
      work.save(item.id, (stored) => (outbox.find(item.id) ? stored : [item, ...stored])),
    ),
  );
}

import { derivedId } from '@fleet-tyres/shared';
import { z } from 'zod';
import { draftSchema } from '../drafts';
import { outboxItemSchema } from '../kinds';
import type { KeyValueStore, Platform } from '../platform';
import { encode } from './format';
import { keysUnder, userKey } from './keys';
import { readRecords, type ReadResult } from './read';

/** One key holds a form's draft and then, in its place, all that the form queued. */
export const workSchema = z.union([
  z.object({ items: z.array(outboxItemSchema) }),
  z.object({ draft: draftSchema }),
]);
export type WorkRecord = z.infer<typeof workSchema>;

export const readWorkOf = (
  store: KeyValueStore,
  userId: string,
  keys: readonly string[],
): Promise<ReadResult<WorkRecord>> =>
  readRecords(store, keysUnder(keys, userKey(userId, 'work/')), { name: 'work', schema: workSchema });

/** A capture with no items left is removed. */
export const writeWork = (store: KeyValueStore, key: string, record: WorkRecord): Promise<void> =>
  'items' in record && record.items.length === 0 ? store.removeItem(key) : store.setItem(key, encode(record));

/** Where what is left of a damaged record is kept. The photos that it names are never deleted. */
export const asideKey = (userId: string, workKey: string): string =>
  userKey(userId, 'aside/') + derivedId(workKey);

/** The text of every record in those areas, in which to look for a photo's id. Rejects if any is unread. */
export async function storedText(
  store: KeyValueStore,
  userId: string,
  areas: ('work/' | 'aside/')[],
): Promise<string> {
  const keys = await store.getAllKeys();
  const pairs = await store.multiGet(areas.flatMap((area) => keysUnder(keys, userKey(userId, area))));
  if (pairs.some(([, text]) => text === null)) throw new Error('A listed record could not be read');
  return pairs.map(([, text]) => text).join();
}

/** For a user who may never sign in again, so that their own clean-up would never run. */
export async function removeUnusedPhotos(
  { store, photos }: Platform,
  userId: string,
  photoIds: readonly string[],
): Promise<void> {
  const text = await storedText(store, userId, ['work/', 'aside/']);
  for (const id of photoIds) if (!text.includes(id)) await photos.remove(userId, id);
}

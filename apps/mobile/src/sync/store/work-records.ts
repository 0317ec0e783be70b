import { derivedId, t } from '@fleet-tyres/shared';
import { z } from 'zod';
import { outboxItemSchema } from '../kinds';
import type { KeyValueStore } from '../platform';
import { draftSchema } from '../drafts';
import { keysUnder, userKey } from './keys';
import type { Personal } from './personal';
import { readRecords, type Read } from './read';
import type { Disk } from './slot';

/** One key holds a form's draft and then, in its place, all that the form queued. */
const workSchema = z.union([
  z.object({ items: z.array(outboxItemSchema) }),
  z.object({ draft: draftSchema }),
]);
export type WorkRecord = z.infer<typeof workSchema>;

export const readWorkOf = (
  store: KeyValueStore,
  userId: string,
  keys: readonly string[],
): Promise<Read<WorkRecord>> => readRecords(store, keysUnder(keys, userKey(userId, 'work/')), workSchema);

/** Keeps a corrupt record's text where it stops nothing, and tells the user. */
export async function setAside(
  { store, userId, lane }: Disk,
  { tell }: Personal,
  key: string,
  text: string,
): Promise<void> {
  const id = derivedId(key);
  await tell({ id, kind: 'unreadableRecord', message: t('outbox.corruptRecord') });
  await lane(async () => {
    await store.setItem(`${userKey(userId, 'aside/')}${id}`, text);
    await store.removeItem(key);
  });
}

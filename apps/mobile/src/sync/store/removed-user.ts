import { noop } from 'es-toolkit';
import type { Platform } from '../platform';
import { encode } from './format';
import { keysUnder, userKey } from './keys';
import { readUserRecord, type Profile } from './user-records';
import { readWorkOf, removeUnusedPhotos, writeWork } from './work-records';

/** A manager who sends the person's reports needs only their name and organisation. */
const withoutContacts = ({ me, clockOffsetMs }: Profile): Profile => ({
  me: { ...me, user: { ...me.user, email: null, phone: null }, deletionRequest: null },
  clockOffsetMs,
  lastSyncAt: null,
});

/** Drops all that the phone holds for a person who has left the organisation, except their unsent work. */
export async function forgetRemovedUser(platform: Platform, userId: string): Promise<void> {
  const { store, photos } = platform;
  // The server takes no deletion request from them now. A manager can erase them without one.
  for (const [key, record] of (await readWorkOf(store, userId, await store.getAllKeys())).records) {
    if ('items' in record && record.items.some(({ kind }) => kind === 'deletion'))
      await writeWork(store, key, { items: [] });
  }

  const keys = keysUnder(await store.getAllKeys(), userKey(userId));
  const work = [...keysUnder(keys, userKey(userId, 'work/')), ...keysUnder(keys, userKey(userId, 'aside/'))];
  const profile = work.length > 0 ? await readUserRecord(store, userId, 'profile') : undefined;
  const kept = new Set(profile ? [...work, userKey(userId, 'profile')] : work);
  // Cursors go first: one that outlived its records would hide them if the person is added again.
  await store.multiRemove(keys.filter((key) => key.endsWith('-cursor')));
  await store.multiRemove(keys.filter((key) => !kept.has(key)));
  if (profile) await store.setItem(userKey(userId, 'profile'), encode(withoutContacts(profile))).catch(noop);
  await removeUnusedPhotos(platform, userId, await photos.list(userId)).catch(noop);
}

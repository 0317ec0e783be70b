import { del, get, keys, set } from 'idb-keyval';
import type { PhotoFiles } from '../sync/platform';
import { browserTable } from './browser-database';

// Bytes and not Blobs, which Safari's private windows refuse to store.
const table = browserTable('photos');

/** Each `blob:` address holds its photo in memory until it is revoked, so a photo gets only one. */
const shown = new Map<string, string>();

const keyOf = (userId: string, photoId: string): string => `${userId}/${photoId}`;

async function read(userId: string, photoId: string): Promise<Blob | null> {
  const bytes = await get<ArrayBuffer>(keyOf(userId, photoId), table);
  return bytes ? new Blob([bytes], { type: 'image/jpeg' }) : null;
}

export const photoFiles: PhotoFiles = {
  async keep(userId, photoId, temporaryUri) {
    const photo = await fetch(temporaryUri);
    await set(keyOf(userId, photoId), await photo.arrayBuffer(), table);
    URL.revokeObjectURL(temporaryUri);
  },

  save: (userId, photoId, bytes) => set(keyOf(userId, photoId), bytes.slice().buffer, table),

  // A browser has only one kind of storage.
  markSpare: async () => undefined,

  read,

  sizeOf: async (userId, photoId) => (await get<ArrayBuffer>(keyOf(userId, photoId), table))?.byteLength ?? 0,

  async displayUri(userId, photoId) {
    const key = keyOf(userId, photoId);
    const photo = await read(userId, photoId);
    if (!photo) return null;
    const uri = shown.get(key) ?? URL.createObjectURL(photo);
    shown.set(key, uri);
    return uri;
  },

  async copy(fromUserId, toUserId, photoId) {
    const bytes = await get<ArrayBuffer>(keyOf(fromUserId, photoId), table);
    if (bytes) await set(keyOf(toUserId, photoId), bytes, table);
  },

  async remove(userId, photoId) {
    const key = keyOf(userId, photoId);
    await del(key, table);
    const uri = shown.get(key);
    if (uri) URL.revokeObjectURL(uri);
    shown.delete(key);
  },

  async list(userId) {
    const prefix = keyOf(userId, '');
    const all = await keys<string>(table);
    return all.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  },
};

import type { Workspace } from '../contract';
import type { Core } from '../core';
import { keysUnder, userKey } from './keys';

export interface PhotoKeeper extends Pick<Workspace, 'keepPhoto' | 'localPhotoUri'> {
  /** Deletes the files that an earlier run left with no draft or capture. */
  sweep: () => Promise<void>;
}

export function createPhotoKeeper({ platform, disk, work }: Core): PhotoKeeper {
  const { photos, store } = platform;
  const { userId } = disk;
  // An open form may hold one of these before any draft names it.
  const keptSinceLaunch = new Set<string>();

  return {
    async keepPhoto(temporaryUri) {
      const photoId = platform.newId();
      keptSinceLaunch.add(photoId);
      await photos.keep(userId, photoId, temporaryUri);
      return photoId;
    },
    localPhotoUri: (photoId) => photos.displayUri(userId, photoId),
    async sweep() {
      const isOrphan = (id: string): boolean =>
        !disk.isClosed() && work.unread.count() === 0 && !keptSinceLaunch.has(id) && !work.ownsPhoto(id);
      const orphans = (await photos.list(userId)).filter(isOrphan);
      if (orphans.length === 0) return;
      const aside = await store.multiGet(keysUnder(await store.getAllKeys(), userKey(userId, 'aside/')));
      for (const id of orphans) {
        if (isOrphan(id) && !aside.some(([, text]) => text?.includes(id))) await photos.remove(userId, id);
      }
    },
  };
}

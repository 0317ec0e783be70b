import { ApiError, DAY_MS, LIMITS, isRefusal } from '@fleet-tyres/shared';
import { difference, noop, pick, uniq } from 'es-toolkit';
import type { Workspace } from '../contract';
import type { WorkspaceState } from '../state';
import { storedText } from '../store/work-records';
import { coalesce } from '../coalesce';
import { ownPhotoIds, workshopPhotoIds } from './wanted-photos';

/** Counted for a photo that is yet to be downloaded. */
const TYPICAL_PHOTO_BYTES = 400_000;

/**
 * Looks after the photo files. Those of unsent work are never deleted. The others are spares, kept within
 * `LIMITS.sparePhotoBytes`: the workshop's queue first, then what the user has sent lately.
 */
interface PhotoKeeper extends Pick<Workspace, 'keepPhoto' | 'localPhotoUri'> {
  /** Deletes the files that are no longer wanted. Never rejects. */
  deleteUnwanted: () => Promise<void>;
  /** Deletes those, then downloads what is wanted, one at a time and only while nothing is being sent. Never rejects. */
  downloadWanted: () => Promise<void>;
  /** Runs a save. If storage refuses it, gives up the spares until the next launch, and tries once more. */
  freeSpaceIfFull: <Result>(save: () => Promise<Result>) => Promise<Result>;
}

export function createPhotoKeeper(state: WorkspaceState, senderIdle: () => Promise<void>): PhotoKeeper {
  const { platform, storage, work, caches, userRecords, connection } = state;
  const { photos, store } = platform;
  const { userId } = storage;
  const sizes = new Map<string, number>();
  const unavailable = new Set<string>();
  let toDownload: string[] = [];
  let spareBytesLimit = LIMITS.sparePhotoBytes;

  const isSpare = (id: string): boolean =>
    !storage.isClosed() && work.unread.count() === 0 && !work.ownsPhoto(id);

  /** Ages go by the last pull, so that a clock which jumps ahead deletes nothing. */
  function chooseWanted(spares: string[]): { wanted: Set<string>; heldSince: Record<string, number> } {
    const pulledAt = userRecords.profile.get().lastSyncAt ?? 0;
    const known = userRecords.sparePhotos.get();
    const ages = spares.map((id) => [id, known[id] ?? Math.max(state.now(), pulledAt)] as const);
    const own = spares.length > 0 ? ownPhotoIds(state) : new Set();
    const sentLately = ages
      .filter(([id, since]) => own.has(id) && pulledAt - since < LIMITS.sentPhotoDays * DAY_MS)
      .sort(([, a], [, b]) => b - a)
      .map(([id]) => id);
    let bytes = 0;
    const fitting = uniq([...workshopPhotoIds(state), ...sentLately]).filter(
      (id) => (bytes += sizes.get(id) ?? TYPICAL_PHOTO_BYTES) <= spareBytesLimit,
    );
    return { wanted: new Set(fitting), heldSince: pick(Object.fromEntries(ages), fitting) };
  }

  const deleteUnwanted = coalesce(async () => {
    await caches.defects.load();
    await caches.inspections.load();
    const held = new Set(await photos.list(userId));
    const spares = [...held].filter(isSpare);
    for (const id of spares) if (!sizes.has(id)) sizes.set(id, await photos.sizeOf(userId, id));
    const { wanted, heldSince } = chooseWanted(spares);
    toDownload = [...wanted].filter((id) => !held.has(id) && !unavailable.has(id));

    const unwanted = spares.filter((id) => !wanted.has(id));
    const setAside = unwanted.length > 0 ? await storedText(store, userId, ['aside/']) : '';
    for (const id of unwanted) if (isSpare(id) && !setAside.includes(id)) await photos.remove(userId, id);
    const newSpares = difference(Object.keys(heldSince), Object.keys(userRecords.sparePhotos.get()));
    for (const id of newSpares) if (isSpare(id)) await photos.markSpare(userId, id);
    await userRecords.sparePhotos.saveBestEffort(() => heldSince);
  });

  async function downloadOne(id: string): Promise<void> {
    try {
      const bytes = await connection.api.downloadPhoto({ id, size: 'full' });
      sizes.set(id, bytes.length);
      await photos.save(userId, id, bytes);
      toDownload = toDownload.filter((other) => other !== id);
      if (bytes.length > TYPICAL_PHOTO_BYTES) await deleteUnwanted();
    } catch (error) {
      if (isRefusal(error, 'not_found')) return void unavailable.add(id);
      if (!(error instanceof ApiError)) spareBytesLimit = 0;
      // One photo that the server cannot serve must not hold up the rest.
      if (!isRefusal(error, 'internal')) throw error;
    }
  }

  const downloadWanted = coalesce(async () => {
    await deleteUnwanted();
    if (toDownload.length === 0) return;
    try {
      for (let id = toDownload.shift(); id; id = toDownload.shift()) {
        await senderIdle();
        await downloadOne(id);
      }
    } finally {
      await deleteUnwanted();
    }
  });

  async function freeSpaceIfFull<Result>(save: () => Promise<Result>): Promise<Result> {
    try {
      return await save();
    } catch (error) {
      const hasSpares = Object.keys(userRecords.sparePhotos.get()).length > 0;
      if (error instanceof ApiError || !hasSpares) throw error;
      spareBytesLimit = 0;
      await deleteUnwanted().catch(noop);
      return save();
    }
  }

  work.onPhotosReleased(() => void deleteUnwanted().catch(noop));

  return {
    async keepPhoto(temporaryUri) {
      const photoId = platform.newId();
      work.expectPhoto(photoId);
      await freeSpaceIfFull(() => photos.keep(userId, photoId, temporaryUri));
      return photoId;
    },
    localPhotoUri: (photoId) => photos.displayUri(userId, photoId),
    deleteUnwanted: () => deleteUnwanted().catch(noop),
    downloadWanted: () => downloadWanted().catch(noop),
    freeSpaceIfFull,
  };
}

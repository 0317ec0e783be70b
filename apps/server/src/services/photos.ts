import { stat } from 'node:fs/promises';
import { refusal, t, type PhotoReceipt, type PhotoSize } from '@fleet-tyres/shared';
import { noop } from 'es-toolkit';
import { deletePhoto, findPhoto, insertPhoto } from '../db/queries/photos';
import { ifPresent } from '../disk';
import { photoFile, readPhoto, removePhoto, storePhoto, storeThumbnail } from '../photos/files';
import { preparePhoto, thumbnailOf } from '../photos/prepare';
import { Created, writeAs, type Caller, type Stored } from './change';
import { owned } from './refusals';

/**
 * The file is on disk before the row, and only a row makes it visible, so no part is ever served.
 * A repeat changes nothing, unless the earlier file has been lost.
 */
export async function addPhoto(caller: Caller, id: string, upload: Buffer): Promise<Stored<PhotoReceipt>> {
  const root = caller.backend.paths.photos;
  const known = await caller.backend.db.lookUp((db) => findPhoto(db, id));
  const earlierKey = known && owned(caller.user, known).remoteKey;
  if (earlierKey && (await ifPresent(stat(photoFile(root, earlierKey, 'full')))))
    return { id, remoteKey: earlierKey };

  const remoteKey = await storePhoto(root, id, await preparePhoto(upload));
  const stored = await writeAs(caller, async (change) => {
    const { db, orgId, seq } = change;
    const current = await findPhoto(db, id);
    if (current && current.remoteKey !== earlierKey)
      return { id, remoteKey: owned(change, current).remoteKey };
    if (current) await deletePhoto(db, id);
    await insertPhoto(db, { id, orgId, remoteKey }, seq);
    return new Created({ id, remoteKey });
  });
  if (!(stored instanceof Created)) await removePhoto(root, remoteKey);
  return stored;
}

/** A thumbnail is made when it is first asked for. */
export async function getPhoto({ backend, user }: Caller, id: string, size: PhotoSize): Promise<Buffer> {
  const root = backend.paths.photos;
  const { remoteKey } = owned(user, await backend.db.lookUp((db) => findPhoto(db, id)));
  const stored = await readPhoto(root, remoteKey, size);
  if (stored) return stored;

  const full = await readPhoto(root, remoteKey, 'full');
  if (!full) throw refusal('not_found', t('server.photo.missing'));
  const thumbnail = await thumbnailOf(full);
  // On a full disk it is still served, and made again next time.
  await storeThumbnail(root, remoteKey, thumbnail).catch(noop);
  return thumbnail;
}

import { readFile } from 'node:fs/promises';
import type { PhotoReceipt, PhotoSize } from '@fleet-tyres/shared';
import pLimit from 'p-limit';
import { findPhoto, insertPhoto } from '../db/queries/photos';
import { photoFile, storePhoto } from '../photos/files';
import { preparePhoto } from '../photos/prepare';
import { Created, readAs, writeAs, type Caller, type Scope, type Stored } from './change';
import { owned } from './refusals';

/** Uploads wait on disk. Twice as many as Node has threads keeps those busy while some photos are synced. */
const inTurn = pLimit(8);

async function earlierReceipt(scope: Scope, id: string): Promise<PhotoReceipt | null> {
  const known = await findPhoto(scope.db, id);
  return known ? { id, remoteKey: owned(scope, known).remoteKey } : null;
}

/** The files are on disk before the row, and only a row makes them visible, so no part is ever served. */
export async function addPhoto(
  caller: Caller,
  id: string,
  uploadPath: string,
): Promise<Stored<PhotoReceipt>> {
  const earlier = await readAs(caller, (scope) => earlierReceipt(scope, id));
  if (earlier) return earlier;
  const remoteKey = await inTurn(async () =>
    storePhoto(caller.backend.paths.photos, id, await preparePhoto(await readFile(uploadPath))),
  );
  return writeAs(caller, async (change) => {
    const meanwhile = await earlierReceipt(change, id);
    if (meanwhile) return meanwhile;
    await insertPhoto(change.db, { id, orgId: change.orgId, remoteKey }, change.seq);
    return new Created({ id, remoteKey });
  });
}

export const locatePhoto = (caller: Caller, id: string, size: PhotoSize): Promise<string> =>
  readAs(caller, async (scope) => {
    const { remoteKey } = owned(scope, await findPhoto(scope.db, id));
    return photoFile(caller.backend.paths.photos, remoteKey, size);
  });

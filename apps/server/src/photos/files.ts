import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { PhotoSize } from '@fleet-tyres/shared';
import { ifPresent, removeFilesOlderThan, syncFolder } from '../disk';

export const INCOMING = 'incoming';
const ABANDONED_AFTER_MS = 60 * 60_000;
const SYNCED = { mode: 0o600, flush: true };

export const photoFile = (root: string, remoteKey: string, size: PhotoSize): string =>
  // Rooted first, so that no key leads out of the folder.
  join(root, join('/', size === 'thumb' ? remoteKey.replace(/\.jpg$/, '.thumb.jpg') : remoteKey));

export const readPhoto = (root: string, remoteKey: string, size: PhotoSize): Promise<Buffer | null> =>
  ifPresent(readFile(photoFile(root, remoteKey, size)));

/** Lends a path for a file that is not yet whole. Whatever is still there afterwards is removed. */
export async function withPartFile<Result>(
  root: string,
  use: (path: string) => Promise<Result>,
): Promise<Result> {
  const part = join(root, INCOMING, randomUUID());
  await mkdir(dirname(part), { recursive: true, mode: 0o700 });
  try {
    return await use(part);
  } finally {
    await rm(part, { force: true });
  }
}

export const removePhoto = (root: string, remoteKey: string): Promise<void> =>
  rm(photoFile(root, remoteKey, 'full'), { force: true });

/**
 * Resolves with a new key once the file would survive a power cut. Nothing knows the key before then, so the
 * file is written in place, and two uploads of one id never share it.
 */
export async function storePhoto(root: string, id: string, photo: Buffer): Promise<string> {
  const remoteKey = `${id.slice(0, 2)}/${id}-${randomUUID().slice(-12)}.jpg`;
  const path = photoFile(root, remoteKey, 'full');
  try {
    if (await mkdir(dirname(path), { recursive: true, mode: 0o700 })) await syncFolder(root);
    await writeFile(path, photo, SYNCED);
    await syncFolder(dirname(path));
  } catch (error) {
    await removePhoto(root, remoteKey);
    throw error;
  }
  return remoteKey;
}

export const storeThumbnail = (root: string, remoteKey: string, thumbnail: Buffer): Promise<void> =>
  withPartFile(root, async (part) => {
    await writeFile(part, thumbnail, SYNCED);
    await rename(part, photoFile(root, remoteKey, 'thumb'));
  });

/** Clears what a crash left half written. Newer files may be another process's. */
export const removeAbandonedParts = (root: string): Promise<void> =>
  removeFilesOlderThan(join(root, INCOMING), ABANDONED_AFTER_MS);

import { createHash, randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { PhotoSize } from '@fleet-tyres/shared';
import type { PreparedPhoto } from './prepare';

export const INCOMING = 'incoming';
const ABANDONED_AFTER_MS = 60 * 60_000;

export const photoFile = (root: string, remoteKey: string, size: PhotoSize): string =>
  join(root, size === 'thumb' ? remoteKey.replace(/\.jpg$/, '.thumb.jpg') : remoteKey);

export async function syncFolder(path: string): Promise<void> {
  // Windows cannot open a folder to sync it, and journals the rename itself.
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  try {
    await folder.sync();
  } finally {
    await folder.close();
  }
}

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

async function writeWhole(root: string, path: string, bytes: Buffer): Promise<void> {
  const part = join(root, INCOMING, randomUUID());
  try {
    await writeFile(part, bytes, { mode: 0o600, flush: true });
    await rename(part, path);
  } catch (error) {
    await rm(part, { force: true });
    throw error;
  }
}

/**
 * Resolves with the photo's key once both files would survive a power cut. The key names the content, so
 * two uploads of one id at once never write different bytes to one file.
 */
export async function storePhoto(root: string, id: string, photo: PreparedPhoto): Promise<string> {
  const digest = createHash('sha256').update(photo.full).digest('hex').slice(0, 12);
  const remoteKey = `${id.slice(0, 2)}/${id}-${digest}.jpg`;
  const folder = dirname(join(root, remoteKey));
  if (await mkdir(folder, { recursive: true, mode: 0o700 })) await syncFolder(root);
  const sizes = ['full', 'thumb'] as const;
  await Promise.all(sizes.map((size) => writeWhole(root, photoFile(root, remoteKey, size), photo[size])));
  await syncFolder(folder);
  return remoteKey;
}

/** Clears what a crash left half written. Newer files may be another process's. */
export async function removeAbandonedParts(root: string): Promise<void> {
  const folder = join(root, INCOMING);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  for (const name of await readdir(folder)) {
    const part = await stat(join(folder, name)).catch(() => null);
    if (part && Date.now() - part.mtimeMs > ABANDONED_AFTER_MS) await rm(join(folder, name), { force: true });
  }
}

import { existsSync } from 'node:fs';
import { copyFile, mkdir, open, readdir } from 'node:fs/promises';
import { join } from 'node:path';

/** Not the live database's name, so that a backup cannot be served without a restore and its new epoch. */
export const BACKUP_DATABASE = 'backup.sqlite';
export const BACKUP_PHOTOS = 'photos';

/** Uploads that are still arriving. */
const PART_FILES = 'incoming';

export const entriesOf = async (folder: string): Promise<string[]> =>
  existsSync(folder) ? readdir(folder) : [];

/** Works for a file or a folder. */
export async function syncToDisk(path: string): Promise<void> {
  const handle = await open(path);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export const photoFoldersIn = async (root: string): Promise<string[]> =>
  (await entriesOf(root)).filter((name) => name !== PART_FILES);

/** Returns the number of files, once they are all on disk. */
export async function copyPhotos(from: string, to: string): Promise<number> {
  let count = 0;
  await mkdir(to, { recursive: true });
  for (const folder of await photoFoldersIn(from)) {
    await mkdir(join(to, folder));
    for (const name of await readdir(join(from, folder))) {
      await copyFile(join(from, folder, name), join(to, folder, name));
      await syncToDisk(join(to, folder, name));
      count += 1;
    }
    await syncToDisk(join(to, folder));
  }
  await syncToDisk(to);
  return count;
}

import { existsSync } from 'node:fs';
import { chmod, copyFile, mkdir, open, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { INCOMING, syncFolder } from '../photos/files';

/** Not the live database's name, so that a backup cannot be served without a restore and its new epoch. */
export const BACKUP_DATABASE = 'backup.sqlite';
export const BACKUP_PHOTOS = 'photos';

export const entriesOf = async (folder: string): Promise<string[]> =>
  existsSync(folder) ? readdir(folder) : [];

/** Puts a copy on disk and makes it its owner's: its source may have been read-only, or open to others. */
export async function sealFile(path: string): Promise<void> {
  await chmod(path, 0o600);
  const handle = await open(path, 'r+');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export const photoFoldersIn = async (root: string): Promise<string[]> =>
  (await entriesOf(root)).filter((name) => name !== INCOMING);

/** Returns the number of files, once they are all on disk. */
export async function copyPhotos(from: string, to: string): Promise<number> {
  let count = 0;
  await mkdir(to, { recursive: true });
  for (const folder of await photoFoldersIn(from)) {
    await mkdir(join(to, folder));
    for (const name of await readdir(join(from, folder))) {
      await copyFile(join(from, folder, name), join(to, folder, name));
      await sealFile(join(to, folder, name));
      count += 1;
    }
    await syncFolder(join(to, folder));
  }
  await syncFolder(to);
  return count;
}

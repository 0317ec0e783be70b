import { chmod, mkdir, open, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { chunk } from 'es-toolkit';
import { entriesOf, ifPresent, syncFolder } from '../disk';
import { photoFile } from '../photos/files';
import { readJpeg } from '../photos/jpeg-segments';

/** Not the live database's name, so that a backup cannot be served without a restore and its new epoch. */
export const BACKUP_DATABASE = 'backup.sqlite';
export const BACKUP_PHOTOS = 'photos';

const COPIES_AT_ONCE = 8;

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

function photoKeysIn(databaseFile: string): string[] {
  const database = new Sqlite(databaseFile);
  try {
    return database.prepare<[], string>('select "remoteKey" from photos order by 1').pluck().all();
  } finally {
    database.close();
  }
}

export interface CopiedPhotos {
  count: number;
  /** The keys of those whose file is absent or cut short. */
  missing: string[];
}

/** Copies the photos that a database names, and resolves once they are on disk. Thumbnails are made again. */
export async function copyPhotos(databaseFile: string, from: string, to: string): Promise<CopiedPhotos> {
  const keys = photoKeysIn(databaseFile);
  const missing: string[] = [];
  async function copy(key: string): Promise<void> {
    const photo = await ifPresent(readFile(photoFile(from, key, 'full')));
    if (!photo || !readJpeg(photo)) return void missing.push(key);
    const path = photoFile(to, key, 'full');
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, photo, { mode: 0o600, flush: true });
  }

  await mkdir(to, { recursive: true });
  for (const some of chunk(keys, COPIES_AT_ONCE)) await Promise.all(some.map(copy));
  for (const folder of await entriesOf(to)) await syncFolder(join(to, folder));
  await syncFolder(to);
  return { count: keys.length - missing.length, missing };
}

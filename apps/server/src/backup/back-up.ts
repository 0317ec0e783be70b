import { mkdir, rename } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { t } from '@fleet-tyres/shared';
import Sqlite from 'better-sqlite3';
import { entriesOf, syncFolder } from '../disk';
import { dataPaths } from '../services/backend';
import { BACKUP_DATABASE, BACKUP_PHOTOS, copyPhotos, sealFile, type CopiedPhotos } from './files';

/**
 * Safe while a server writes. The database is copied first: a photo's file is on disk before its row and
 * is never changed, so the photos copied afterwards include every one that the copy names.
 */
export async function backUp(dataDir: string, folder: string): Promise<CopiedPhotos> {
  const live = dataPaths(dataDir);
  if ((folder + sep).startsWith(live.photos + sep)) throw new Error(t('cli.backup.insidePhotos', { folder }));
  if ((await entriesOf(folder)).length > 0) throw new Error(t('cli.backup.notEmpty', { folder }));
  await mkdir(folder, { recursive: true });

  const unfinished = join(folder, `${BACKUP_DATABASE}.part`);
  const database = new Sqlite(live.database, { fileMustExist: true });
  try {
    // One read transaction. SQLite's page-by-page backup would start again after each write.
    database.prepare('VACUUM INTO ?').run(unfinished);
  } finally {
    database.close();
  }
  await sealFile(unfinished);
  const photos = await copyPhotos(unfinished, live.photos, join(folder, BACKUP_PHOTOS));

  // The name appears last, so a backup that was cut short is never taken for a whole one.
  await rename(unfinished, join(folder, BACKUP_DATABASE));
  await syncFolder(folder);
  return photos;
}

import { existsSync } from 'node:fs';
import { copyFile, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { t } from '@fleet-tyres/shared';
import Sqlite from 'better-sqlite3';
import { syncFolder } from '../photos/files';
import { dataPaths, openBackend } from '../services/backend';
import { changeEpoch } from '../services/epoch';
import { BACKUP_DATABASE, BACKUP_PHOTOS, copyPhotos, photoFoldersIn, sealFile } from './files';

function isIntact(file: string): boolean {
  const database = new Sqlite(file);
  try {
    // A file cut to nothing is a sound database too, with no pages.
    const pages = database.pragma('page_count', { simple: true });
    return pages !== 0 && database.pragma('integrity_check', { simple: true }) === 'ok';
  } catch {
    return false;
  } finally {
    database.close();
  }
}

/** A log left by a killed server counts as data: SQLite would apply it to the restored file. */
async function holdsData(dataDir: string): Promise<boolean> {
  const { database, photos } = dataPaths(dataDir);
  return existsSync(database) || existsSync(`${database}-wal`) || (await photoFoldersIn(photos)).length > 0;
}

/** Everything is made ready aside, so the database never appears without its photos and its new epoch. */
export async function restore(folder: string, dataDir: string): Promise<void> {
  const saved = { database: join(folder, BACKUP_DATABASE), photos: join(folder, BACKUP_PHOTOS) };
  if (!existsSync(saved.database) || !existsSync(saved.photos)) {
    throw new Error(t('cli.backup.notABackup', { folder }));
  }
  if (await holdsData(dataDir)) throw new Error(t('cli.backup.wouldOverwrite', { dataDir }));

  await mkdir(dataDir, { recursive: true });
  const aside = await mkdtemp(join(dataDir, 'restoring-'));
  try {
    const [ready, live] = [dataPaths(aside), dataPaths(dataDir)];
    await copyFile(saved.database, ready.database);
    await sealFile(ready.database);
    if (!isIntact(ready.database)) throw new Error(t('cli.backup.damaged', { folder }));
    await copyPhotos(saved.photos, ready.photos);

    const backend = await openBackend({ dataDir: aside });
    await changeEpoch(backend).finally(() => backend.close());

    await rm(live.photos, { recursive: true, force: true });
    await rename(ready.photos, live.photos);
    await rename(ready.database, live.database);
    await syncFolder(dataDir);
  } finally {
    await rm(aside, { recursive: true, force: true });
  }
}

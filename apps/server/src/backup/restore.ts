import { existsSync } from 'node:fs';
import { chmod, copyFile, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { t } from '@fleet-tyres/shared';
import Sqlite from 'better-sqlite3';
import { dataPaths, openBackend } from '../services/backend';
import { changeEpoch } from '../services/epoch';
import { BACKUP_DATABASE, BACKUP_PHOTOS, copyPhotos, photoFoldersIn, syncToDisk } from './files';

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
    // A backup may be kept read-only, and a copy takes its mode.
    await chmod(ready.database, 0o600);
    if (!isIntact(ready.database)) throw new Error(t('cli.backup.damaged', { folder }));
    await copyPhotos(saved.photos, ready.photos);

    const backend = await openBackend({ dataDir: aside });
    await changeEpoch(backend).finally(() => backend.close());
    await syncToDisk(ready.database);

    await rm(live.photos, { recursive: true, force: true });
    await rename(ready.photos, live.photos);
    await rename(ready.database, live.database);
    await syncToDisk(dataDir);
  } finally {
    await rm(aside, { recursive: true, force: true });
  }
}

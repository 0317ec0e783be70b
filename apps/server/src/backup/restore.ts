import { existsSync } from 'node:fs';
import { copyFile, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { t } from '@fleet-tyres/shared';
import Sqlite from 'better-sqlite3';
import type { Database } from '../db/database';
import { hasOrganisations } from '../db/queries/organisations';
import { entriesOf, syncFolder } from '../disk';
import { INCOMING } from '../photos/files';
import { dataPaths, openBackend } from '../services/backend';
import { recoverFromRestore } from '../services/epoch';
import { copyTables } from './copy-tables';
import { BACKUP_DATABASE, BACKUP_PHOTOS, copyPhotos, sealFile } from './files';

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
  const hasPhotos = (await entriesOf(photos)).some((name) => name !== INCOMING);
  return hasPhotos || existsSync(database) || existsSync(`${database}-wal`);
}

/**
 * Everything is made ready aside, so the database never appears without its photos and its new epoch.
 * Returns the keys of the photos that the backup lacks.
 */
export async function restore(folder: string, dataDir: string, postgres?: Database): Promise<string[]> {
  const saved = { database: join(folder, BACKUP_DATABASE), photos: join(folder, BACKUP_PHOTOS) };
  if (!existsSync(saved.database) || !existsSync(saved.photos)) {
    throw new Error(t('cli.backup.notABackup', { folder }));
  }
  if (await holdsData(dataDir)) throw new Error(t('cli.backup.wouldOverwrite', { dataDir }));
  if (await postgres?.lookUp(hasOrganisations)) throw new Error(t('cli.backup.databaseInUse'));

  await mkdir(dataDir, { recursive: true });
  const aside = await mkdtemp(join(dataDir, 'restoring-'));
  try {
    const [ready, live] = [dataPaths(aside), dataPaths(dataDir)];
    await copyFile(saved.database, ready.database);
    await sealFile(ready.database);
    if (!isIntact(ready.database)) throw new Error(t('cli.backup.damaged', { folder }));
    await copyPhotos(ready.database, saved.photos, ready.photos);

    const backend = await openBackend({ dataDir: aside });
    const missing = await recoverFromRestore(backend).finally(() => backend.close());

    await rm(live.photos, { recursive: true, force: true });
    await rename(ready.photos, live.photos);
    try {
      if (postgres) await copyTables(ready.database, postgres);
      else await rename(ready.database, live.database);
    } catch (error) {
      await rename(live.photos, ready.photos);
      throw error;
    }
    await syncFolder(dataDir);
    return missing;
  } finally {
    await rm(aside, { recursive: true, force: true });
  }
}

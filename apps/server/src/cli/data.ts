import { chmodSync, existsSync, readdirSync, statSync } from 'node:fs';
import { t } from '@fleet-tyres/shared';
import { dataPaths, openBackend, type Backend, type BackendOptions } from '../services/backend';
import type { Settings } from '../settings';
import { reasonOf } from './reason';

/** An empty folder that was made for us. One that is shared keeps its mode, and each file is private anyway. */
export function makePrivate(folder: string): void {
  const isOurs = existsSync(folder) && statSync(folder).uid === process.getuid?.();
  if (isOurs && readdirSync(folder).length === 0) chmodSync(folder, 0o700);
}

/** Opens the data, or says which setting leads nowhere. */
export async function openData(options: BackendOptions): Promise<Backend> {
  try {
    makePrivate(options.dataDir);
    return await openBackend(options);
  } catch (cause) {
    const reason = reasonOf(cause);
    const isFolderFault = !options.databaseUrl || (cause instanceof Error && 'path' in cause);
    if (!isFolderFault && /SSL|TLS|certificate/.test(reason))
      throw new Error(t('cli.setting.databaseTls', { reason }), { cause });
    const setting = isFolderFault ? 'DATA_DIR' : 'DATABASE_URL';
    throw new Error(t('cli.setting.cannotOpen', { setting, reason }), { cause });
  }
}

export async function withBackend<Result>(
  options: BackendOptions,
  work: (backend: Backend) => Promise<Result>,
): Promise<Result> {
  const backend = await openData(options);
  try {
    return await work(backend);
  } finally {
    await backend.close();
  }
}

/** A command run in the wrong folder must not make an empty database there and work on that. */
export function requireDatabase(settings: Settings): Settings {
  const { dataDir, databaseUrl } = settings;
  if (databaseUrl ?? existsSync(dataPaths(dataDir).database)) return settings;
  throw new Error(t('cli.noDatabase', { dataDir }));
}

export function embeddedDataDir({ dataDir, databaseUrl }: Settings): string {
  if (databaseUrl) throw new Error(t('cli.backup.postgres'));
  return dataDir;
}

import { EventEmitter } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Database } from '../db/database';
import { openSqlite } from '../db/sqlite';

export interface BackendOptions {
  dataDir: string;
  /** Absent for SQLite. */
  databaseUrl?: string;
  /** Where links in mail lead. */
  publicUrl?: string;
  /** Absent when mail is written to the data folder. */
  smtpUrl?: string;
  mailFrom?: string;
  now?: () => number;
  /** Hears each sign-in code as its mail is written. */
  onCode?: (email: string, code: string) => void;
}

export interface DataPaths {
  database: string;
  photos: string;
  mail: string;
}

/** What every service works with. */
export interface Backend {
  options: BackendOptions;
  paths: DataPaths;
  db: Database;
  now: () => number;
  /** Tells this process's mail worker not to wait for its next look at the queue. */
  signals: EventEmitter<{ mail: [] }>;
  close(): Promise<void>;
}

export const dataPaths = (dataDir: string): DataPaths => ({
  database: join(dataDir, 'fleet-tyres.sqlite'),
  photos: join(dataDir, 'photos'),
  mail: join(dataDir, 'mail'),
});

/** Opens the data folder and the database, and migrates it. */
export async function openBackend(options: BackendOptions): Promise<Backend> {
  const paths = dataPaths(options.dataDir);
  await mkdir(paths.photos, { recursive: true, mode: 0o700 });
  const db = options.databaseUrl
    ? await (await import('../db/postgres')).openPostgres(options.databaseUrl)
    : await openSqlite(paths.database);
  return { options, paths, db, now: options.now ?? Date.now, signals: new EventEmitter(), close: db.close };
}

export const timeOf = (ms: number): string => new Date(ms).toISOString();

/** How far the clocks of two servers may differ. A time further ahead was stamped by a wrong clock. */
export const CLOCK_SKEW_MS = 5 * 60_000;

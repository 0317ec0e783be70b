/**
 * Each folder here holds sample data that a release stored, written by that release's own code: a SQLite data
 * folder, a PostgreSQL dump, what each server then answered, and a phone that used the SQLite one. Add a
 * folder for each release that changes a format, and never edit one.
 */
import { readFileSync } from 'node:fs';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createHttpClient } from '@fleet-tyres/shared';
import pg from 'pg';
import { freshDatabase } from '../support/database';
import { startServer } from '../support/server';

const pathOf = (name: string) => join(import.meta.dirname, '1.0.0', name);
const textOf = (name: string) => readFileSync(pathOf(name), 'utf8');

export const releasedPhone = () => JSON.parse(textOf('phone.json'));

/** Today's server on a copy of the released data, a minute after that was written. */
export async function startUpgraded() {
  const { databaseUrl, drop } = await freshDatabase();
  const kind = databaseUrl ? 'postgres' : 'sqlite';
  const dataDir = await mkdtemp(join(tmpdir(), 'fleet-tyres-'));
  await cp(pathOf(kind), dataDir, { recursive: true });
  if (databaseUrl) {
    const pool = new pg.Pool({ connectionString: databaseUrl });
    await pool.query(textOf('postgres/dump.sql'));
    await pool.end();
  }
  const { now, accessToken, ...before } = JSON.parse(textOf(`${kind}-answers.json`));
  const server = await startServer({ dataDir, databaseUrl, now: () => Date.parse(now) + 60_000 });
  return {
    ...server,
    ...before,
    manager: createHttpClient({ baseUrl: server.url, accessToken: () => accessToken }),
    get: (path: string) => fetch(server.url + path, { headers: { authorization: `Bearer ${accessToken}` } }),
    async stop() {
      await server.stop();
      await drop();
      await rm(dataDir, { recursive: true });
    },
  };
}

import { memoize } from 'es-toolkit';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Database, Work } from './database';
import { migrate } from './migrate';
import { connectionOver, type Connection } from './postgres-connection';
import { connectionSettings } from './postgres-tls';
import { WorkFailed, shareCommits } from './shared-commits';
import type { Tables } from './tables';

/** A unique violation or a deadlock: another transaction got there first, and a second try will see it. */
const LOST_RACE = ['23505', '40P01'];
const LOCK_TIMEOUT = '55P03';
const TRIES = 3;

/** The database ends the write of a server that has stopped in the middle, before those who wait give up. */
const BEGIN_WRITE = `begin isolation level read committed;
  set local idle_in_transaction_session_timeout = '5s'; set local lock_timeout = '12s'`;
const BEGIN_READ = 'begin isolation level repeatable read read only';

const codeOf = (error: unknown): string => (error instanceof pg.DatabaseError && error.code) || '';

async function commitTogether(connection: Connection, works: Work<unknown>[]): Promise<unknown[]> {
  for (let tries = 1; ; tries += 1) {
    const results = [];
    connection.send(BEGIN_WRITE);
    try {
      try {
        for (const work of works) results.push(await work(connection.prepared));
      } finally {
        // After a failed insert, later statements only say that the transaction is broken.
        await connection.confirm();
      }
    } catch (cause) {
      connection.send('rollback');
      await connection.confirm();
      if (LOST_RACE.includes(codeOf(cause)) && tries < TRIES) continue;
      if (codeOf(cause) === LOCK_TIMEOUT) throw cause;
      throw new WorkFailed(Math.min(results.length, works.length - 1), cause);
    }
    connection.send('commit');
    return results;
  }
}

export async function openPostgres(url: string): Promise<Database> {
  const types = new pg.TypeOverrides();
  // Counts and change counters would otherwise arrive as text.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const settings = { ...connectionSettings(url), types, pipeline: true, keepAlive: true };
  const pool = new pg.Pool({ ...settings, connectionTimeoutMillis: 10_000 });
  // A lost connection fails its query and leaves the pool. Unheard, these events would end the process.
  pool.on('error', () => undefined).on('connect', (client) => client.on('error', () => undefined));
  try {
    await migrate(new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) }));
  } catch (error) {
    await pool.end();
    throw error;
  }

  const connections = new WeakMap<pg.PoolClient, Connection>();
  /** Settles only once the database has confirmed every statement, the commit included. */
  async function connected<Result>(use: (connection: Connection) => Promise<Result>): Promise<Result> {
    const client = await pool.connect();
    const connection = connections.get(client) ?? connectionOver(client);
    connections.set(client, connection);
    try {
      return await use(connection);
    } finally {
      await connection.confirm().finally(() => client.release());
    }
  }

  // Each lock's writes use one connection between them, so a stuck organisation cannot drain the pool.
  const commitsUnder = memoize((_lock: string) =>
    shareCommits((works) => connected((connection) => commitTogether(connection, works))),
  );

  return {
    lookUp: (query) => connected(({ prepared }) => query(prepared)),
    read: (work) =>
      connected(async (connection) => {
        connection.send(BEGIN_READ);
        try {
          return await work(connection.planned);
        } finally {
          connection.send('rollback');
        }
      }),
    write: (work, lock = '') => commitsUnder(lock).write(work),
    scrub: async () => undefined,
    close: () => pool.end(),
  };
}

import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Database, Work } from './database';
import { migrate } from './migrate';
import type { Tables } from './tables';

/** A unique violation or a deadlock: another transaction got there first, and a second try will see it. */
const LOST_RACE = ['23505', '40P01'];
const TRIES = 3;

export async function openPostgres(connectionString: string): Promise<Database> {
  const types = new pg.TypeOverrides();
  // Counts and change counters would otherwise arrive as text.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 });
  // A lost connection fails its query and leaves the pool. Unheard, these events would end the process.
  pool.on('error', () => undefined).on('connect', (client) => client.on('error', () => undefined));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });

  async function write<Result>(work: Work<Result>, triesLeft = TRIES): Promise<Result> {
    try {
      return await db.transaction().setIsolationLevel('read committed').execute(work);
    } catch (error) {
      const lostRace = error instanceof pg.DatabaseError && LOST_RACE.includes(error.code ?? '');
      if (lostRace && triesLeft > 1) return write(work, triesLeft - 1);
      throw error;
    }
  }

  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return {
    read: (work) =>
      db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(work),
    write,
    close: () => db.destroy(),
  };
}

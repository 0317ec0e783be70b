import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import type { Database, Work } from './database';
import { migrate } from './migrate';
import type { Tables } from './tables';

const CACHED_STATEMENTS = 300;
/** Longer statements carry long lists of parameters, and seldom come again. */
const CACHED_SQL_LENGTH = 2500;
const WRITES_PER_COMMIT = 64;

interface WaitingWrite {
  work: Work<unknown>;
  resolve: (result: unknown) => void;
  reject: (error: unknown) => void;
}

function statementCache(sqlite: Sqlite.Database): (sql: string) => Sqlite.Statement {
  const statements = new Map<string, Sqlite.Statement>();
  return (sql) => {
    const known = statements.get(sql);
    if (known) return known;
    const statement = sqlite.prepare(sql);
    if (statements.size >= CACHED_STATEMENTS) statements.clear();
    if (sql.length <= CACHED_SQL_LENGTH) statements.set(sql, statement);
    return statement;
  };
}

export async function openSqlite(file: string): Promise<Database> {
  const sqlite = new Sqlite(file, { timeout: 10_000 });
  sqlite.pragma('journal_mode = WAL');
  // WAL's default does not sync each commit.
  sqlite.pragma('synchronous = FULL');
  // Each write's savepoint keeps a journal, which would otherwise spill into a temporary file.
  sqlite.pragma('temp_store = MEMORY');
  // Index pages change over and over, and a longer log copies each back once.
  sqlite.pragma('wal_autocheckpoint = 4000');
  // 4 MB, since the system's own cache holds the file too.
  sqlite.pragma('cache_size = -4000');
  // An erased name must not live on in a free page.
  sqlite.pragma('secure_delete = ON');

  const prepare = statementCache(sqlite);
  const run = (sql: string): void => void prepare(sql).run();
  const db = new Kysely<Tables>({
    dialect: new SqliteDialect({ database: { prepare, close: () => void sqlite.close() } }),
  });

  // There is one connection, so transactions take turns, and none sees another's uncommitted rows.
  let lastTurn: Promise<unknown> = Promise.resolve();
  function inTransaction<Result>(begin: string, work: Work<Result>): Promise<Result> {
    const turn = lastTurn.then(async () => {
      run(begin);
      try {
        const result = await work(db);
        run('commit');
        return result;
      } finally {
        if (sqlite.inTransaction) run('rollback');
      }
    });
    lastTurn = turn.catch(() => undefined);
    return turn;
  }

  /** Runs one write inside the shared transaction. Returns how to answer its caller after the commit. */
  async function attempt({ work, resolve, reject }: WaitingWrite): Promise<() => void> {
    run('savepoint one_write');
    try {
      const result = await work(db);
      run('release one_write');
      return () => resolve(result);
    } catch (error) {
      // A full disk makes SQLite roll back the whole transaction, and so the writes before this one.
      if (!sqlite.inTransaction) throw error;
      run('rollback to one_write');
      run('release one_write');
      return () => reject(error);
    }
  }

  // Writes that arrive together share one commit, since syncing the disk costs more than their queries.
  const waiting: WaitingWrite[] = [];
  const commitSoon = (): void => void setImmediate(() => void commitWaiting());
  async function commitWaiting(): Promise<void> {
    const batch = waiting.splice(0, WRITES_PER_COMMIT);
    if (waiting.length > 0) commitSoon();
    const answers: (() => void)[] = [];
    try {
      await inTransaction('begin immediate', async () => {
        for (const write of batch) answers.push(await attempt(write));
      });
      for (const answer of answers) answer();
    } catch (error) {
      for (const { reject } of batch) reject(error);
    }
  }

  const database: Database = {
    read: (work) => inTransaction('begin', work),
    write: <Result>(work: Work<Result>) =>
      new Promise<unknown>((resolve, reject) => {
        if (waiting.push({ work, resolve, reject }) === 1) commitSoon();
      }) as Promise<Result>,
    async close() {
      while (waiting.length > 0) await new Promise(setImmediate);
      await lastTurn;
      await db.destroy();
    },
  };
  await database.write(migrate);
  return database;
}

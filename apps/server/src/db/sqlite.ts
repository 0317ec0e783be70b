import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import pLimit from 'p-limit';
import { PREPARED_SQL_LENGTH, PREPARED_STATEMENTS, type Database, type Work } from './database';
import { migrate } from './migrate';
import { WorkFailed, shareCommits } from './shared-commits';
import type { Tables } from './tables';

function statementCache(sqlite: Sqlite.Database): (sql: string) => Sqlite.Statement {
  const statements = new Map<string, Sqlite.Statement>();
  return (sql) => {
    const known = statements.get(sql);
    if (known) return known;
    const statement = sqlite.prepare(sql);
    if (statements.size >= PREPARED_STATEMENTS) statements.clear();
    if (sql.length <= PREPARED_SQL_LENGTH) statements.set(sql, statement);
    return statement;
  };
}

export async function openSqlite(file: string): Promise<Database> {
  const sqlite = new Sqlite(file, { timeout: 10_000 });
  sqlite.pragma('journal_mode = WAL');
  // WAL's default does not sync each commit.
  sqlite.pragma('synchronous = FULL');
  // Sorts and statement journals would otherwise spill into files outside the data folder.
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
  const inTurn = pLimit(1);
  const inTransaction = <Result>(begin: string, work: Work<Result>): Promise<Result> =>
    inTurn(async () => {
      run(begin);
      try {
        const result = await work(db);
        run('commit');
        return result;
      } finally {
        if (sqlite.inTransaction) run('rollback');
      }
    });

  const { write, finish } = shareCommits((works) =>
    inTransaction('begin immediate', async () => {
      const results = [];
      try {
        for (const work of works) results.push(await work(db));
      } catch (cause) {
        throw new WorkFailed(results.length, cause);
      }
      return results;
    }),
  );

  await write(migrate);
  return {
    lookUp: (query) => inTurn(query, db),
    read: (work) => inTransaction('begin', work),
    write,
    scrub: () => inTurn(() => void sqlite.pragma('wal_checkpoint(truncate)')),
    close: () => finish().then(() => inTurn(() => db.destroy())),
  };
}

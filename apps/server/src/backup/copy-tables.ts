import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import type { Database } from '../db/database';

/** With the widest table, well under PostgreSQL's 65,535 values in a statement. */
const ROWS_AT_ONCE = 500;

/** Each table comes after those that it refers to. */
function tablesInOrder(source: Sqlite.Database): Set<string> {
  const names = source.prepare<[], string>(
    `select name from sqlite_schema where type = 'table' and name not like 'kysely%' and name not like 'sqlite%'`,
  );
  const referred = source.prepare<[string], string>('select "table" from pragma_foreign_key_list(?)').pluck();
  const withReferred = (table: string): string[] => [
    ...referred.all(table).flatMap((other) => (other === table ? [] : withReferred(other))),
    table,
  ];
  return new Set(names.pluck().all().flatMap(withReferred));
}

/** Copies a SQLite file into an empty database, whole or not at all. Both have had the same migrations. */
export async function copyTables(file: string, target: Database): Promise<void> {
  const source = new Sqlite(file, { readonly: true });
  try {
    await target.write(async (db) => {
      await db.deleteFrom('installation').execute();
      for (const table of tablesInOrder(source)) {
        const rowsAfter = source
          .prepare<[number], [number, ...unknown[]]>(
            `select rowid, * from "${table}" where rowid > ? order by rowid limit ${ROWS_AT_ONCE}`,
          )
          .raw();
        const [, ...columns] = rowsAfter.columns().map(({ name }) => sql.id(name));
        for (let rows = rowsAfter.all(0); rows.length > 0; rows = rowsAfter.all(rows.at(-1)?.[0] ?? 0)) {
          const values = sql.join(rows.map(([, ...row]) => sql`(${sql.join(row)})`));
          await sql`insert into ${sql.id(table)} (${sql.join(columns)}) values ${values}`.execute(db);
        }
      }
      // The planner would otherwise take the tables for empty until it next looks.
      await sql`analyze`.execute(db);
    });
  } finally {
    source.close();
  }
}

/** Takes the place of the SQLite library, so that the server's database is in memory and within reach. */
import { createRequire } from 'node:module';

const Sqlite = createRequire(__filename)('better-sqlite3');
const connection = new Sqlite(':memory:');
const statements = new Map();

export default function InMemory() {
  return connection;
}

export function query(sql: string, ...values: unknown[]) {
  if (!statements.has(sql)) statements.set(sql, connection.prepare(sql));
  const statement = statements.get(sql);
  return statement.reader ? statement.all(values) : statement.run(values);
}

const TABLES = `select name from sqlite_schema where type = 'table' and name not like 'kysely%'`;

export const readTables = (): Record<string, object[]> =>
  Object.fromEntries(query(TABLES).map(({ name }) => [name, query(`select * from ${name}`)]));

export const replaceTables = connection.transaction((tables: Record<string, object[]>) => {
  connection.pragma('defer_foreign_keys = on');
  for (const [name, rows] of Object.entries(tables)) {
    query(`delete from ${name}`);
    for (const values of rows.map(Object.values))
      query(`insert into ${name} values (${values.map(() => '?')})`, ...values);
  }
});

import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** The values of a list's sort columns for the last record given out. */
export type Key = readonly (string | number)[];

export interface PageRange {
  after: Key | null;
  limit: number;
}

/** The rows past a key. Comparing whole rows lets both databases go straight there in an index. */
export function past(
  columns: readonly string[],
  key: Key | null,
  order: '>' | '<' = '>',
): RawBuilder<SqlBool> {
  if (!key) return sql`true`;
  return sql`(${sql.join(columns.map((column) => sql.ref(column)))}) ${sql.raw(order)} (${sql.join(key)})`;
}

export function groupBy<Row>(rows: readonly Row[], keyOf: (row: Row) => string): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(keyOf(row));
    if (group) group.push(row);
    else groups.set(keyOf(row), [row]);
  }
  return groups;
}

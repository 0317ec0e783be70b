/** Queries on the path of every report are built and compiled once. Doing so costs more than running them. */
import type { Compilable, CompiledQuery, Insertable } from 'kysely';
import type { Queries } from './database';
import type { Tables } from './tables';

/** Stands for a value while its query is compiled. */
class Slot {
  readonly name: string;

  constructor(name: string) {
    this.name = name;
  }
}

/**
 * `build` runs once for each dialect, with slots in place of the values. So it may pass the values to
 * the query but never look at them, and every call must give the same keys.
 */
export function prepared<Values extends object, Row>(
  build: (db: Queries, values: Values) => Compilable<Row>,
): (db: Queries, values: Values) => Promise<Row[]> {
  const compiled = new WeakMap<object, CompiledQuery<Row>>();
  return async (db, values) => {
    // Kysely does not name its dialect, but each has its own kind of introspector.
    const dialect = db.introspection.constructor;
    let query = compiled.get(dialect);
    if (!query) {
      const slots = Object.fromEntries(Object.keys(values).map((name) => [name, new Slot(name)]));
      query = build(db, slots as Values).compile();
      compiled.set(dialect, query);
    }
    const parameters = query.parameters.map((value) =>
      value instanceof Slot ? values[value.name as keyof Values] : value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

/** Inserts one whole row. */
export const insertInto = <Name extends keyof Tables>(
  table: Name,
): ((db: Queries, row: Insertable<Tables[Name]>) => Promise<unknown>) =>
  prepared((db, row: Insertable<Tables[Name]>) => db.insertInto(table).values(row));

import type { Queries } from '../database';
import type { Tables } from '../tables';

export type DepotRow = Tables['depots'];

export const findDepot = (db: Queries, id: string): Promise<DepotRow | undefined> =>
  db.selectFrom('depots').selectAll().where('id', '=', id).executeTakeFirst();

export const depotsOf = (db: Queries, orgId: string): Promise<DepotRow[]> =>
  db.selectFrom('depots').selectAll().where('orgId', '=', orgId).execute();

export async function insertDepot(db: Queries, row: DepotRow): Promise<void> {
  await db.insertInto('depots').values(row).execute();
}

export const updateDepotRow = (db: Queries, id: string, changes: Partial<DepotRow>): Promise<DepotRow> =>
  db.updateTable('depots').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow();

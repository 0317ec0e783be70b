import type { Queries } from '../database';
import type { Tables } from '../tables';

export type CodeRow = Tables['codes'];
type KnownDevice = Tables['known_devices'];

export const codesOf = (db: Queries, userId: string): Promise<CodeRow[]> =>
  db.selectFrom('codes').selectAll().where('userId', '=', userId).execute();

/** Saving a code again gives it more time, and no more tries. */
export async function saveCode(db: Queries, row: CodeRow): Promise<void> {
  await db
    .insertInto('codes')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ expiresAt: row.expiresAt }))
    .execute();
}

export async function updateCode(db: Queries, id: string, changes: Partial<CodeRow>): Promise<void> {
  await db.updateTable('codes').set(changes).where('id', '=', id).execute();
}

export async function isKnownDevice(db: Queries, { userId, device }: KnownDevice): Promise<boolean> {
  const known = await db
    .selectFrom('known_devices')
    .select('userId')
    .where('userId', '=', userId)
    .where('device', '=', device)
    .executeTakeFirst();
  return known !== undefined;
}

export async function rememberDevice(db: Queries, row: KnownDevice): Promise<void> {
  await db
    .insertInto('known_devices')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteCodesAndDevices(db: Queries, userId: string): Promise<void> {
  await db.deleteFrom('codes').where('userId', '=', userId).execute();
  await db.deleteFrom('known_devices').where('userId', '=', userId).execute();
}

import type { Role, User } from '@fleet-tyres/shared';
import type { Queries } from '../database';
import { prepared } from '../prepared';
import { fromJson, type Tables } from '../tables';

export type UserRow = Tables['users'];

export const userOf = ({ id, orgId, name, email, phone, role, depotIds }: UserRow): User => ({
  id,
  orgId,
  name,
  email,
  phone,
  role,
  depotIds: fromJson(depotIds),
});

export const findUser = (db: Queries, by: 'id' | 'email', value: string): Promise<UserRow | undefined> =>
  db.selectFrom('users').selectAll().where(by, '=', value).executeTakeFirst();

const members = (db: Queries, orgId: string) =>
  db.selectFrom('users').selectAll().where('orgId', '=', orgId).where('removed', '=', 0);

export const membersInRole = prepared((db, { orgId, role }: { orgId: string; role: Role }) =>
  members(db, orgId).where('role', '=', role),
);

export const membersOf = (db: Queries, orgId: string): Promise<UserRow[]> => members(db, orgId).execute();

export async function insertUser(db: Queries, row: UserRow): Promise<void> {
  await db.insertInto('users').values(row).execute();
}

export const updateUserRow = (db: Queries, id: string, changes: Partial<UserRow>): Promise<UserRow> =>
  db.updateTable('users').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow();

/** Puts the records that show this person's name in the feeds again. */
export async function republishNamed(db: Queries, user: UserRow, seq: number): Promise<void> {
  const { id, orgId } = user;
  const acted = db.selectFrom('defect_events').select('defectId').where('userId', '=', id);
  await db.updateTable('defects').set({ seq }).where('id', 'in', acted).execute();
  const inspected = db
    .selectFrom('inspections')
    .select('id')
    .where('orgId', '=', orgId)
    .where('inspectorId', '=', id);
  await db
    .updateTable('vehicles')
    .set({ seq })
    .where('orgId', '=', orgId)
    .where('lastInspectionId', 'in', inspected)
    .execute();
}

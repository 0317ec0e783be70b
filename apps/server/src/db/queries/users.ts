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

const people = (db: Queries, orgId: string) => db.selectFrom('users').selectAll().where('orgId', '=', orgId);

const members = (db: Queries, orgId: string) => people(db, orgId).where('removed', '=', 0);

export const membersInRole = prepared((db, { orgId, role }: { orgId: string; role: Role }) =>
  members(db, orgId).where('role', '=', role),
);

export const membersOf = (db: Queries, orgId: string): Promise<UserRow[]> => members(db, orgId).execute();

/** Those who were removed, and whose personal data is still held. */
export const leaversOf = (db: Queries, orgId: string): Promise<UserRow[]> =>
  people(db, orgId).where('removed', '=', 1).where('erased', '=', 0).execute();

export const findReturner = (db: Queries, orgId: string, requestId: string): Promise<UserRow | undefined> =>
  people(db, orgId).where('returnedAs', '=', requestId).executeTakeFirst();

export const insertUser = (db: Queries, row: Omit<UserRow, 'erased' | 'returnedAs'>): Promise<UserRow> =>
  db
    .insertInto('users')
    .values({ ...row, erased: 0 })
    .returningAll()
    .executeTakeFirstOrThrow();

export const updateUserRow = (db: Queries, id: string, changes: Partial<UserRow>): Promise<UserRow> =>
  db.updateTable('users').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow();

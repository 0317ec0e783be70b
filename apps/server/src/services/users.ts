import { randomUUID } from 'node:crypto';
import { t, type CallArguments, type Page, type User } from '@fleet-tyres/shared';
import type { Queries } from '../db/database';
import {
  findUser,
  insertUser,
  membersInRole,
  membersOf,
  republishNamed,
  updateUserRow,
  userOf,
  type UserRow,
} from '../db/queries/users';
import { Created, OK, readAs, writeAs, type Caller, type Change, type Scope, type Stored } from './change';
import { pageByName, type PageQuery } from './pages';
import { invalidField, notFound, owned, requireStored } from './refusals';
import { endSessionsOf } from './sessions';

export async function requireMember(scope: Scope, id: string): Promise<UserRow> {
  const person = owned(scope, await findUser(scope.db, 'id', id));
  if (person.removed) throw notFound();
  return person;
}

export async function keepAManager({ db, orgId }: Scope, leavingId: string): Promise<void> {
  const managers = await membersInRole(db, { orgId, role: 'manager' });
  if (managers.every(({ id }) => id === leavingId)) throw invalidField('role', t('server.lastManager'));
}

/** Refuses an address that is in use, without saying where. One that a removed person holds is released. */
export async function freeAddress(db: Queries, email: string): Promise<void> {
  const holder = await findUser(db, 'email', email);
  if (!holder) return;
  if (!holder.removed) throw invalidField('email', t('server.emailTaken'));
  await endSessionsOf(db, holder.id);
  await updateUserRow(db, holder.id, { email: null });
}

export async function changeUser(
  { db, seq }: Change,
  person: UserRow,
  changes: Partial<UserRow>,
): Promise<User> {
  const changed = await updateUserRow(db, person.id, changes);
  if (changed.name !== person.name) await republishNamed(db, changed, seq);
  return userOf(changed);
}

export const listUsers = (caller: Caller, query: PageQuery): Promise<Page<User>> =>
  readAs(caller, async ({ db, orgId }) => {
    const { id, role } = caller.user;
    const people = (await membersOf(db, orgId)).map(userOf);
    return pageByName(
      people.map((person) => (role === 'manager' || person.id === id ? person : { ...person, email: null })),
      query,
    );
  });

export const addUser = (caller: Caller, input: CallArguments<'addUser'>['body']): Promise<Stored<User>> =>
  writeAs(caller, async (change) => {
    const { db, orgId } = change;
    const known = input.id ? await findUser(db, 'id', input.id) : undefined;
    if (known) return userOf(owned(change, known));
    await requireStored(change, 'depots', input.depotIds);
    const { name, email, role } = input;
    const fields = {
      orgId,
      name,
      email,
      phone: input.phone ?? null,
      role,
      depotIds: JSON.stringify(input.depotIds),
      removed: 0 as const,
    };

    // Someone who comes back keeps their id, and so their reports and whatever waits on a phone.
    const leaver = await findUser(db, 'email', email);
    await freeAddress(db, email);
    if (leaver?.orgId === orgId && !input.id) return new Created(await changeUser(change, leaver, fields));

    const row = { ...fields, id: input.id ?? randomUUID() };
    await insertUser(db, row);
    return new Created(userOf(row));
  });

export const updateUser = (
  caller: Caller,
  id: string,
  { name, phone, role, depotIds }: CallArguments<'updateUser'>['body'],
): Promise<User> =>
  writeAs(caller, async (change) => {
    const person = await requireMember(change, id);
    await requireStored(change, 'depots', depotIds);
    if (role !== 'manager') await keepAManager(change, id);
    return changeUser(change, person, { name, phone, role, depotIds: JSON.stringify(depotIds) });
  });

/** The row stays, for the history that names the person, and so that they are told whom to ask. */
export const removeUser = (caller: Caller, id: string): Promise<typeof OK> =>
  writeAs(caller, async (change) => {
    const person = owned(change, await findUser(change.db, 'id', id));
    await keepAManager(change, id);
    await changeUser(change, person, { removed: 1 });
    return OK;
  });

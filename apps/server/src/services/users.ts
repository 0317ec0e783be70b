import { randomUUID } from 'node:crypto';
import { t, type CallArguments, type Page, type Successors, type User } from '@fleet-tyres/shared';
import type { Queries } from '../db/database';
import { deleteMailTo } from '../db/queries/mail';
import { republishPerson } from '../db/queries/republish';
import {
  findReturner,
  findUser,
  insertUser,
  leaversOf,
  membersInRole,
  membersOf,
  updateUserRow,
  userOf,
  type UserRow,
} from '../db/queries/users';
import { Created, OK, readAs, writeAs, type Caller, type Change, type Scope, type Stored } from './change';
import { replaceRecipient } from './email-schedules';
import { handOverWork } from './hand-over';
import { invite } from './invitations';
import { requireMember } from './members';
import { pageByName } from './pages';
import { forbidden, invalidField, owned, requireStored } from './refusals';
import { endSessionsOf } from './sessions';

export async function keepAManager(
  { db, orgId }: Scope,
  leavingId: string,
  refusal: string = t('server.lastManager'),
): Promise<void> {
  const managers = await membersInRole(db, { orgId, role: 'manager' });
  if (managers.every(({ id }) => id === leavingId)) throw invalidField('role', refusal);
}

/** Refuses an address that is in use, without saying where. One that a removed person holds is released. */
export async function freeAddress(db: Queries, email: string): Promise<void> {
  const holder = await findUser(db, 'email', email);
  if (!holder) return;
  if (!holder.removed) throw invalidField('email', t('server.emailTaken'));
  await endSessionsOf(db, holder.id);
  await updateUserRow(db, holder.id, { email: null });
}

/** A field that is undefined is kept. */
export async function changeUser(change: Change, person: UserRow, changes: Partial<UserRow>): Promise<User> {
  const changed = await updateUserRow(change.db, person.id, {
    ...changes,
    name: changes.name ?? person.name,
  });
  if (changed.name !== person.name) await republishPerson(change, person.id);
  return userOf(changed);
}

export const listUsers = (
  caller: Caller,
  { view, ...query }: CallArguments<'listUsers'>['query'],
): Promise<Page<User>> =>
  readAs(caller, async ({ db, orgId }) => {
    const { id, role } = caller.user;
    if (view === 'removed' && role !== 'manager') throw forbidden();
    const people = (await (view === 'removed' ? leaversOf : membersOf)(db, orgId)).map(userOf);
    return pageByName(
      people.map((person) => (role === 'manager' || person.id === id ? person : { ...person, email: null })),
      query,
    );
  });

export const addUser = (caller: Caller, input: CallArguments<'addUser'>['body']): Promise<Stored<User>> =>
  writeAs(caller, async (change) => {
    const { db, orgId } = change;
    const { name, email, phone = null, role, depotIds } = input;
    const id = input.id ?? randomUUID();
    const known = (await findUser(db, 'id', id)) ?? (await findReturner(db, orgId, id));
    if (known) return userOf(owned(change, known));
    await requireStored(change, 'depots', depotIds);
    const fields = { name, email, phone, role, depotIds: JSON.stringify(depotIds), removed: 0 as const };

    const leaver = await findUser(db, 'email', email);
    await freeAddress(db, email);
    // Someone who comes back keeps their id, and so their reports and whatever waits on a phone.
    const person =
      leaver?.orgId === orgId
        ? await changeUser(change, leaver, { ...fields, returnedAs: id })
        : userOf(await insertUser(db, { ...fields, id, orgId }));
    await invite(change, { id: person.id, email });
    return new Created(person);
  });

async function correctAddress(change: Change, caller: Caller, person: UserRow, email: string): Promise<void> {
  const { db, orgId } = change;
  await freeAddress(db, email);
  if (person.email) {
    await replaceRecipient(change, person.email, email);
    await deleteMailTo(db, orgId, person.email);
  }
  // A manager who mistypes their own address needs their session to put it right.
  if (person.id === caller.user.id) return;
  // Whoever reads the old address may have signed in with its invitation.
  await endSessionsOf(db, person.id);
  await invite(change, { id: person.id, email });
}

export const updateUser = (
  caller: Caller,
  id: string,
  { depotIds, ...fields }: CallArguments<'updateUser'>['body'],
): Promise<User> =>
  writeAs(caller, async (change) => {
    const person = await requireMember(change, id);
    const { email, role = person.role } = fields;
    await requireStored(change, 'depots', depotIds ?? []);
    if (role !== person.role) {
      if (role !== 'manager') await keepAManager(change, id);
      await handOverWork(change, caller, { id, role });
    }
    if (email && email !== person.email) await correctAddress(change, caller, person, email);
    return changeUser(change, person, { ...fields, depotIds: depotIds && JSON.stringify(depotIds) });
  });

/** The row stays, for the history that names the person, and so that they are told whom to ask. */
export async function dismiss(
  change: Change,
  caller: Caller,
  person: UserRow,
  successors?: Successors,
): Promise<void> {
  await handOverWork(change, caller, { id: person.id, role: null }, successors);
  if (person.email) {
    await replaceRecipient(change, person.email, null);
    await deleteMailTo(change.db, change.orgId, person.email);
  }
  await endSessionsOf(change.db, person.id);
  await changeUser(change, person, { removed: 1 });
}

export const removeUser = (caller: Caller, id: string, successors: Successors): Promise<typeof OK> =>
  writeAs(caller, async (change) => {
    const person = owned(change, await findUser(change.db, 'id', id));
    await keepAManager(change, id);
    await dismiss(change, caller, person, successors);
    return OK;
  });

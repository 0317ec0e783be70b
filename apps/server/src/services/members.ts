import { refusal, roleMayCall, t } from '@fleet-tyres/shared';
import { findUser, type UserRow } from '../db/queries/users';
import type { Scope } from './change';
import { invalidField, owned } from './refusals';

export async function requireMember(scope: Scope, id: string): Promise<UserRow> {
  const person = owned(scope, await findUser(scope.db, 'id', id));
  if (person.removed) throw refusal('not_found', t('people.hasLeft', { name: person.name }));
  return person;
}

/** Someone who can be given a schedule. A refusal names the request's `field`. */
export async function requireInspector(scope: Scope, id: string, field = 'assigneeId'): Promise<void> {
  const { role } = await requireMember(scope, id);
  if (!roleMayCall(role, 'addInspection')) throw invalidField(field, t('server.assigneeRole'));
}

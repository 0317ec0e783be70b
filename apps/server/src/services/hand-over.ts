import { roleMayCall, t, type Role, type Successors } from '@fleet-tyres/shared';
import { reassignOpenSchedules } from '../db/queries/schedules';
import { membersInRole } from '../db/queries/users';
import type { Caller, Change } from './change';
import { unassignOrHandOver } from './defect-events';
import { requireInspector, requireMember } from './members';
import { invalidField } from './refusals';

async function checkSuccessors(change: Change, leaverId: string, successors: Successors): Promise<void> {
  const { schedulesTo, jobsTo } = successors;
  for (const [field, id] of Object.entries(successors))
    if (id === leaverId) throw invalidField(field, t('people.successor'));
  if (schedulesTo) await requireInspector(change, schedulesTo, 'schedulesTo');
  if (jobsTo && (await requireMember(change, jobsTo)).role !== 'maintenance')
    throw invalidField('jobsTo', t('people.jobsRole'));
}

/** The manager who makes the change, or another if it is their own work. */
async function fallbackManager({ db, orgId }: Change, { user }: Caller, leaverId: string): Promise<string> {
  if (user.id !== leaverId) return user.id;
  const managers = await membersInRole(db, { orgId, role: 'manager' });
  return (managers.find(({ id }) => id !== leaverId) ?? user).id;
}

/** Passes on the schedules and jobs that a person cannot do in their new role. A leaver's role is null. */
export async function handOverWork(
  change: Change,
  caller: Caller,
  { id, role }: { id: string; role: Role | null },
  successors: Successors = {},
): Promise<void> {
  await checkSuccessors(change, id, successors);
  if (role === null || !roleMayCall(role, 'addInspection')) {
    const to = successors.schedulesTo ?? (await fallbackManager(change, caller, id));
    await reassignOpenSchedules(change.db, { from: id, to }, change);
  }
  if (role !== 'maintenance') await unassignOrHandOver(change, caller, id, successors.jobsTo ?? null);
}

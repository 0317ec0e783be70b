import { queueMail } from '../db/queries/mail';
import { membersInRole, userOf } from '../db/queries/users';
import type { Change } from './change';

/** Queues one mail to the depot's maintenance users, or to all of them if it has none. */
export async function alertWorkshop(change: Change, defectId: string, depotId: string): Promise<void> {
  const { db, orgId } = change;
  const everyone = (await membersInRole(db, { orgId, role: 'maintenance' })).map(userOf);
  const local = everyone.filter(({ depotIds }) => depotIds.includes(depotId));
  const recipients = (local.length > 0 ? local : everyone).flatMap(({ email }) => email ?? []);
  await queueMail(db, change, { kind: 'alert', defectId }, recipients);
}

import type { DeletionRequest } from '@fleet-tyres/shared';
import type { Queries } from '../database';
import { fromJson, type Tables } from '../tables';
import { past, type PageRange } from './keyset';

const requests = (db: Queries, orgId: string) =>
  db
    .selectFrom('deletion_requests')
    .innerJoin('users', 'users.id', 'deletion_requests.userId')
    .select(['deletion_requests.id', 'userId', 'users.name as userName', 'requestedAt', 'status'])
    .where('deletion_requests.orgId', '=', orgId);

export const findDeletionRequest = (
  db: Queries,
  orgId: string,
  by: 'id' | 'userId',
  value: string,
): Promise<DeletionRequest | undefined> =>
  requests(db, orgId).where(`deletion_requests.${by}`, '=', value).executeTakeFirst();

export const pageOfDeletionRequests = (
  db: Queries,
  orgId: string,
  range: PageRange,
): Promise<DeletionRequest[]> =>
  requests(db, orgId)
    .where(past(['requestedAt', 'deletion_requests.id'], range.after, '<'))
    .orderBy('requestedAt', 'desc')
    .orderBy('deletion_requests.id', 'desc')
    .limit(range.limit)
    .execute();

export async function insertDeletionRequest(db: Queries, row: Tables['deletion_requests']): Promise<void> {
  await db.insertInto('deletion_requests').values(row).execute();
}

export async function markDeletionDone(db: Queries, id: string): Promise<void> {
  await db.updateTable('deletion_requests').set({ status: 'done' }).where('id', '=', id).execute();
}

export async function eraseCoordinates(db: Queries, orgId: string, userId: string): Promise<void> {
  await db
    .updateTable('inspections')
    .set({ lat: null, lng: null, accuracyM: null })
    .where('orgId', '=', orgId)
    .where('inspectorId', '=', userId)
    .execute();
  await db
    .updateTable('defects')
    .set({ lat: null, lng: null })
    .where('orgId', '=', orgId)
    .where('raisedBy', '=', userId)
    .execute();
}

export async function eraseRecipient(db: Queries, orgId: string, email: string): Promise<void> {
  for (const table of ['email_schedules', 'mail'] as const) {
    const rows = await db.selectFrom(table).select(['id', 'recipients']).where('orgId', '=', orgId).execute();
    for (const row of rows) {
      const recipients = fromJson(row.recipients);
      if (!recipients.includes(email)) continue;
      const others = JSON.stringify(recipients.filter((address) => address !== email));
      await db.updateTable(table).set({ recipients: others }).where('id', '=', row.id).execute();
    }
  }
}

/** Passes each description and note that holds `mention` through `rewrite`. */
export async function rewriteMentions(
  db: Queries,
  { orgId, seq }: { orgId: string; seq: number },
  mention: string,
  rewrite: (text: string) => string,
): Promise<void> {
  // Only narrows the rows, so a wildcard in the mention does no harm. A backslash would escape on PostgreSQL.
  const pattern = `%${mention.replaceAll('\\', '_')}%`;
  const defects = await db
    .selectFrom('defects')
    .select(['id', 'description', 'repairNote'])
    .where('orgId', '=', orgId)
    .where((eb) => eb.or([eb('description', 'like', pattern), eb('repairNote', 'like', pattern)]))
    .execute();
  for (const { id, description, repairNote } of defects) {
    const texts = { description: rewrite(description), repairNote: repairNote && rewrite(repairNote) };
    await db
      .updateTable('defects')
      .set({ ...texts, seq })
      .where('id', '=', id)
      .execute();
  }
  const events = await db
    .selectFrom('defect_events')
    .select(['defectId', 'ordinal', 'note'])
    .where('orgId', '=', orgId)
    .where('note', 'like', pattern)
    .execute();
  for (const { defectId, ordinal, note } of events) {
    await db
      .updateTable('defect_events')
      .set({ note: note && rewrite(note) })
      .where('defectId', '=', defectId)
      .where('ordinal', '=', ordinal)
      .execute();
    await db.updateTable('defects').set({ seq }).where('id', '=', defectId).execute();
  }
}

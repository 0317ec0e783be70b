import type { DeletionRequest } from '@fleet-tyres/shared';
import { isEqual } from 'es-toolkit';
import { sql, type SqlBool } from 'kysely';
import type { Queries } from '../database';
import { fromJson, type Tables } from '../tables';
import { emailSchedulesOf, updateEmailScheduleRow } from './email-schedules';
import { past, type PageRange } from './keyset';
import { republishDefect, type Stamp } from './republish';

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

export async function markDeletionDone(db: Queries, userId: string): Promise<void> {
  await db.updateTable('deletion_requests').set({ status: 'done' }).where('userId', '=', userId).execute();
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

type Rewrite = (text: string) => string;

const isLike = (column: string, like: string) => sql<SqlBool>`lower(${sql.ref(column)}) like ${like}`;

async function rewriteDefects(stamp: Stamp, like: string, rewrite: Rewrite): Promise<void> {
  const { db, orgId } = stamp;
  const defects = await db
    .selectFrom('defects')
    .select(['id', 'description', 'repairNote', 'causes'])
    .where('orgId', '=', orgId)
    .where((eb) => eb.or(['description', 'repairNote', 'causes'].map((column) => isLike(column, like))))
    .execute();
  for (const { id, ...before } of defects) {
    const texts = {
      description: rewrite(before.description),
      repairNote: before.repairNote && rewrite(before.repairNote),
      causes: JSON.stringify(
        fromJson(before.causes).map((cause) => ({ ...cause, text: rewrite(cause.text) })),
      ),
    };
    if (isEqual(texts, before)) continue;
    await db.updateTable('defects').set(texts).where('id', '=', id).execute();
    await republishDefect(stamp, id);
  }
}

async function rewriteNotes(stamp: Stamp, like: string, rewrite: Rewrite): Promise<void> {
  const { db, orgId } = stamp;
  const events = await db
    .selectFrom('defect_events')
    .select(['defectId', 'ordinal', 'note'])
    .where('orgId', '=', orgId)
    .where(isLike('note', like))
    .execute();
  for (const { defectId, ordinal, note } of events) {
    const rewritten = note && rewrite(note);
    if (rewritten === note) continue;
    await db
      .updateTable('defect_events')
      .set({ note: rewritten })
      .where('defectId', '=', defectId)
      .where('ordinal', '=', ordinal)
      .execute();
    await republishDefect(stamp, defectId);
  }
}

/** Passes what people typed through `rewrite`. Of the many defects and notes, only those `like` the pattern. */
export async function rewriteTexts(stamp: Stamp, like: string, rewrite: Rewrite): Promise<void> {
  await rewriteDefects(stamp, like, rewrite);
  await rewriteNotes(stamp, like, rewrite);
  for (const { id, name } of await emailSchedulesOf(stamp.db, stamp.orgId))
    await updateEmailScheduleRow(stamp.db, id, { name: rewrite(name) });
}

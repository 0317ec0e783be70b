import { randomUUID } from 'node:crypto';
import type { Queries } from '../database';
import { insertInto } from '../prepared';
import { fromJson, type Topic } from '../tables';

export interface QueuedMail {
  id: string;
  orgId: string;
  topic: Topic;
  recipients: string[];
  attempts: number;
}

const PRIORITY = { code: 0, alert: 1, report: 2 };

const insertMail = insertInto('mail');

export async function queueMail(
  db: Queries,
  { orgId, at }: { orgId: string; at: string },
  topic: Topic,
  recipients: readonly string[],
): Promise<void> {
  if (recipients.length === 0) return;
  await insertMail(db, {
    id: randomUUID(),
    orgId,
    priority: PRIORITY[topic.kind],
    topic: JSON.stringify(topic),
    recipients: JSON.stringify(recipients),
    attempts: 0,
    dueAt: at,
  });
}

export async function nextDueMailId(db: Queries, now: string): Promise<string | null> {
  const next = await db
    .selectFrom('mail')
    .select('id')
    .where('priority', 'in', Object.values(PRIORITY))
    .where('dueAt', '<=', now)
    .orderBy('priority')
    .orderBy('dueAt')
    .limit(1)
    .executeTakeFirst();
  return next?.id ?? null;
}

/** Takes a due mail by moving it out of every other process's reach. Null if another was quicker. */
export async function claimMail(
  db: Queries,
  id: string,
  now: string,
  until: string,
): Promise<QueuedMail | null> {
  const row = await db
    .updateTable('mail')
    .set((eb) => ({ dueAt: until, attempts: eb('attempts', '+', 1) }))
    .where('id', '=', id)
    .where('dueAt', '<=', now)
    .returning(['orgId', 'topic', 'recipients', 'attempts'])
    .executeTakeFirst();
  return row ? { ...row, id, topic: fromJson(row.topic), recipients: fromJson(row.recipients) } : null;
}

/** Sets the next try, for those of the recipients who have not been erased in the meantime. */
export async function postponeMail(
  db: Queries,
  id: string,
  recipients: string[],
  dueAt: string,
): Promise<void> {
  const row = await db
    .updateTable('mail')
    .set({ dueAt })
    .where('id', '=', id)
    .returning('recipients')
    .executeTakeFirst();
  const current = row ? fromJson(row.recipients) : [];
  await db
    .updateTable('mail')
    .set({ recipients: JSON.stringify(current.filter((address) => recipients.includes(address))) })
    .where('id', '=', id)
    .execute();
}

export async function isMailQueued(db: Queries, id: string): Promise<boolean> {
  return Boolean(await db.selectFrom('mail').select('id').where('id', '=', id).executeTakeFirst());
}

export async function deleteMail(db: Queries, id: string): Promise<void> {
  await db.deleteFrom('mail').where('id', '=', id).execute();
}

export async function deleteCodeMail(db: Queries, userId: string): Promise<void> {
  const topic: Topic = { kind: 'code', userId };
  await db
    .deleteFrom('mail')
    .where('priority', '=', PRIORITY.code)
    .where('topic', '=', JSON.stringify(topic))
    .execute();
}

import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Queries } from '../database';
import { insertInto } from '../prepared';
import { fromJson, type Tables, type Topic } from '../tables';

export type QueuedMail<About = Topic> = Omit<Tables['mail'], 'topic'> & { topic: About };

/** One recipient's mail of one priority. It goes in order, and waits for no other queue. */
export type MailQueue = Pick<QueuedMail, 'priority' | 'recipient'>;

/** A mail is due once `now` has come. So is one due after `latest`, which only a wrong clock can have set. */
export interface DueTimes {
  now: string;
  latest: string;
}

export const PRIORITY: Record<Topic['kind'], number> = {
  code: 0,
  invitation: 0,
  alert: 1,
  restored: 1,
  report: 2,
};

const insertMail = insertInto('mail');

/** Each recipient gets a message of their own. */
export async function queueMail(
  db: Queries,
  { orgId, at }: { orgId: string; at: string },
  topic: Topic,
  recipients: readonly string[],
): Promise<void> {
  const about = { orgId, priority: PRIORITY[topic.kind], topic: JSON.stringify(topic) };
  for (const recipient of new Set(recipients)) {
    await insertMail(db, { ...about, id: randomUUID(), recipient, attempts: 0, queuedAt: at, dueAt: at });
  }
}

/** Steps through the index from one recipient to the next, so a long queue costs no more than a short one. */
export async function dueQueues(db: Queries, priority: number, due: DueTimes): Promise<MailQueue[]> {
  const ofPriority = sql`from mail where priority = ${priority}`;
  const { rows } = await sql<{ address: string }>`
    with recursive waiting (address) as (
      select min(recipient) ${ofPriority}
      union all
      select (select min(recipient) ${ofPriority} and recipient > address) from waiting where address is not null
    )
    select address from waiting
    where (select min("dueAt") ${ofPriority} and recipient = address) <= ${due.now}
       or (select max("dueAt") ${ofPriority} and recipient = address) > ${due.latest}
  `.execute(db);
  return rows.map(({ address }) => ({ priority, recipient: address }));
}

/** Takes the queue's next due mail by moving it out of every other process's reach. */
export async function claimNextMail(
  db: Queries,
  { priority, recipient }: MailQueue,
  due: DueTimes,
  until: string,
): Promise<QueuedMail | null> {
  const queue = db.selectFrom('mail').where('priority', '=', priority).where('recipient', '=', recipient);
  for (const [is, time] of [['<=', due.now] as const, ['>', due.latest] as const]) {
    const row = await db
      .updateTable('mail')
      .set((eb) => ({ dueAt: until, attempts: eb('attempts', '+', 1) }))
      .where('id', '=', queue.select('id').where('dueAt', is, time).orderBy('dueAt').limit(1))
      // Asked again, since another process may have claimed it meanwhile.
      .where('dueAt', is, time)
      .returningAll()
      .executeTakeFirst();
    if (row) return { ...row, topic: fromJson(row.topic) };
  }
  return null;
}

/** Rests the mail's whole queue. The mail goes to the back, in case the trouble is its own. */
export async function postponeQueue(
  db: Queries,
  { id, priority, recipient, attempts }: QueuedMail,
  { now, until }: { now: string; until: string },
): Promise<void> {
  await db
    .updateTable('mail')
    .set({ dueAt: until, attempts })
    .where('priority', '=', priority)
    .where('recipient', '=', recipient)
    .where('dueAt', '<=', now)
    .execute();
  const dueAt = new Date(Date.parse(until) + 1).toISOString();
  await db.updateTable('mail').set({ dueAt }).where('id', '=', id).execute();
}

export async function isMailQueued(db: Queries, id: string): Promise<boolean> {
  return Boolean(await db.selectFrom('mail').select('id').where('id', '=', id).executeTakeFirst());
}

export async function deleteMail(db: Queries, id: string): Promise<void> {
  await db.deleteFrom('mail').where('id', '=', id).execute();
}

export async function deleteMailTo(db: Queries, orgId: string, recipient: string): Promise<void> {
  await db.deleteFrom('mail').where('orgId', '=', orgId).where('recipient', '=', recipient).execute();
}

export async function deleteSignInMail(db: Queries, userId: string): Promise<void> {
  await db
    .deleteFrom('mail')
    .where('priority', '=', PRIORITY.code)
    .where('topic', 'like', `%${userId}%`)
    .execute();
}

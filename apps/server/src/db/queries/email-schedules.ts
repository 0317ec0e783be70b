import type { EmailSchedule } from '@fleet-tyres/shared';
import type { Queries } from '../database';
import { fromJson, type Tables } from '../tables';

export type EmailScheduleRow = Tables['email_schedules'];

export function emailScheduleOf(row: EmailScheduleRow): EmailSchedule {
  const { id, name, frequency } = row;
  const recipients = fromJson(row.recipients);
  const lastResult = row.lastResult === null ? null : fromJson(row.lastResult);
  return { id, name, frequency, recipients, recipientsCount: recipients.length, lastResult };
}

export const findEmailSchedule = (db: Queries, id: string): Promise<EmailScheduleRow | undefined> =>
  db.selectFrom('email_schedules').selectAll().where('id', '=', id).executeTakeFirst();

export const emailSchedulesOf = (db: Queries, orgId: string): Promise<EmailScheduleRow[]> =>
  db.selectFrom('email_schedules').selectAll().where('orgId', '=', orgId).execute();

export const everyEmailSchedule = (db: Queries): Promise<(EmailScheduleRow & { timeZone: string })[]> =>
  db
    .selectFrom('email_schedules')
    .innerJoin('organisations', 'organisations.id', 'email_schedules.orgId')
    .selectAll('email_schedules')
    .select('timeZone')
    .execute();

export async function insertEmailSchedule(db: Queries, row: EmailScheduleRow): Promise<void> {
  await db.insertInto('email_schedules').values(row).execute();
}

export async function updateEmailScheduleRow(
  db: Queries,
  id: string,
  changes: Partial<EmailScheduleRow>,
): Promise<void> {
  await db.updateTable('email_schedules').set(changes).where('id', '=', id).execute();
}

export const recordResult = (db: Queries, id: string, result: EmailSchedule['lastResult']): Promise<void> =>
  updateEmailScheduleRow(db, id, { lastResult: JSON.stringify(result) });

export async function deleteEmailSchedule(db: Queries, id: string): Promise<void> {
  await db.deleteFrom('email_schedules').where('id', '=', id).execute();
}

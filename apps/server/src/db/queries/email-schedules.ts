import { MAIL_OUTCOMES, nextReportOn, type EmailSchedule, type MailResult } from '@fleet-tyres/shared';
import { maxBy, omit } from 'es-toolkit';
import type { Queries } from '../database';
import { fromJson, type Tables } from '../tables';

export type EmailScheduleRow = Tables['email_schedules'];

function lastResultOf(row: EmailScheduleRow): MailResult | null {
  const worst = maxBy(fromJson(row.results), ({ outcome }) => MAIL_OUTCOMES.indexOf(outcome));
  if (worst) return omit(worst, ['recipient']);
  return row.lastResult === null ? null : fromJson(row.lastResult);
}

export function emailScheduleOf(row: EmailScheduleRow, today: string): EmailSchedule {
  const { id, name, frequency, lastRunOn } = row;
  const recipients = fromJson(row.recipients);
  return {
    id,
    name,
    frequency,
    recipients,
    recipientsCount: recipients.length,
    nextOn: recipients.length > 0 ? nextReportOn(frequency, lastRunOn, today) : null,
    results: fromJson(row.results),
    lastResult: lastResultOf(row),
  };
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

export const updateEmailScheduleRow = (
  db: Queries,
  id: string,
  changes: Partial<EmailScheduleRow>,
): Promise<EmailScheduleRow> =>
  db
    .updateTable('email_schedules')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

/** The schedule's copies that wait for these recipients, of one month's report or of any. */
export async function deleteQueuedReports(
  db: Queries,
  { id, orgId }: EmailScheduleRow,
  recipients: readonly string[],
  ym = '',
): Promise<void> {
  if (recipients.length === 0) return;
  await db
    .deleteFrom('mail')
    .where('orgId', '=', orgId)
    .where('recipient', 'in', recipients)
    .where('topic', 'like', `%"emailScheduleId":"${id}"%`)
    .where('topic', 'like', `%"ym":"${ym}%`)
    .execute();
}

export async function deleteEmailSchedule(db: Queries, id: string): Promise<void> {
  await db.deleteFrom('email_schedules').where('id', '=', id).execute();
}

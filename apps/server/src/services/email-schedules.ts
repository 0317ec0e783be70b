import {
  addMonths,
  dayInZone,
  monthOf,
  t,
  type CallArguments,
  type EmailSchedule,
  type Page,
} from '@fleet-tyres/shared';
import { uniq } from 'es-toolkit';
import {
  deleteEmailSchedule,
  deleteQueuedReports,
  emailScheduleOf,
  emailSchedulesOf,
  everyEmailSchedule,
  findEmailSchedule,
  insertEmailSchedule,
  updateEmailScheduleRow,
  type EmailScheduleRow,
} from '../db/queries/email-schedules';
import { queueMail } from '../db/queries/mail';
import { getOrganisation } from '../db/queries/organisations';
import { fromJson } from '../db/tables';
import type { Backend } from './backend';
import {
  Created,
  OK,
  changeOrganisation,
  dayOf,
  readAs,
  writeAs,
  type Caller,
  type Change,
  type Stored,
} from './change';
import { pageByName, type PageQuery } from './pages';
import { invalidField, owned } from './refusals';

export const listEmailSchedules = (caller: Caller, query: PageQuery): Promise<Page<EmailSchedule>> =>
  readAs(caller, async ({ db, orgId }) => {
    const today = dayInZone(caller.backend.now(), (await getOrganisation(db, orgId)).timeZone);
    return pageByName(
      (await emailSchedulesOf(db, orgId)).map((row) => emailScheduleOf(row, today)),
      query,
    );
  });

export const addEmailSchedule = (
  caller: Caller,
  input: CallArguments<'addEmailSchedule'>['body'],
): Promise<Stored<EmailSchedule>> =>
  writeAs(caller, async (change) => {
    const known = await findEmailSchedule(change.db, input.id);
    if (known) return emailScheduleOf(owned(change, known), dayOf(change));
    const recipients = JSON.stringify(input.recipients);
    const row = {
      ...input,
      recipients,
      orgId: change.orgId,
      lastRunOn: null,
      lastResult: null,
      results: '[]',
    };
    await insertEmailSchedule(change.db, row);
    return new Created(emailScheduleOf(row, dayOf(change)));
  });

/** An address that is taken off leaves no result behind, and gets no copy that was still waiting. */
async function setRecipients(change: Change, row: EmailScheduleRow, recipients: string[]): Promise<void> {
  const dropped = fromJson(row.recipients).filter((address) => !recipients.includes(address));
  const results = fromJson(row.results).filter(({ recipient }) => recipients.includes(recipient));
  await deleteQueuedReports(change.db, row, dropped);
  await updateEmailScheduleRow(change.db, row.id, {
    recipients: JSON.stringify(recipients),
    results: JSON.stringify(results),
  });
}

/** Changes an address on every e-mail schedule, or with null takes it off them. */
export async function replaceRecipient(
  change: Change,
  old: string,
  replacement: string | null,
): Promise<void> {
  for (const row of await emailSchedulesOf(change.db, change.orgId)) {
    const recipients = fromJson(row.recipients);
    if (!recipients.includes(old)) continue;
    const replaced = recipients.flatMap((address) => (address === old ? (replacement ?? []) : address));
    await setRecipients(change, row, uniq(replaced));
  }
}

export const updateEmailSchedule = (
  caller: Caller,
  id: string,
  edit: CallArguments<'updateEmailSchedule'>['body'],
): Promise<EmailSchedule> =>
  writeAs(caller, async (change) => {
    const row = owned(change, await findEmailSchedule(change.db, id));
    const { name = row.name, frequency = row.frequency, recipients } = edit;
    if (recipients) await setRecipients(change, row, recipients);
    return emailScheduleOf(await updateEmailScheduleRow(change.db, id, { name, frequency }), dayOf(change));
  });

export const removeEmailSchedule = (caller: Caller, id: string): Promise<typeof OK> =>
  writeAs(caller, async (change) => {
    owned(change, await findEmailSchedule(change.db, id));
    await deleteEmailSchedule(change.db, id);
    return OK;
  });

async function queueReport(change: Change, row: EmailScheduleRow): Promise<EmailSchedule> {
  const { db, at } = change;
  const today = dayOf(change);
  const recipients = fromJson(row.recipients);
  const ym = addMonths(monthOf(today), row.frequency === 'monthly' ? -1 : 0);
  // A report is written as it is sent, so a copy of this month's that still waits would say the same.
  await deleteQueuedReports(db, row, recipients, ym);
  await queueMail(db, change, { kind: 'report', emailScheduleId: row.id, ym }, recipients);
  const results = JSON.stringify(
    recipients.map((recipient) => ({ recipient, at, outcome: 'waiting', detail: null })),
  );
  const sent = await updateEmailScheduleRow(db, row.id, { lastRunOn: today, lastResult: null, results });
  return emailScheduleOf(sent, today);
}

export const sendEmailSchedule = (caller: Caller, id: string): Promise<EmailSchedule> =>
  writeAs(caller, async (change) => {
    const row = owned(change, await findEmailSchedule(change.db, id));
    if (fromJson(row.recipients).length === 0) throw invalidField('recipients', t('invalid.recipients'));
    return queueReport(change, row);
  });

const isDue = (row: EmailScheduleRow, today: string): boolean => emailScheduleOf(row, today).nextOn === today;

/** Queues the report of each schedule that has not gone out in its current day, week or month. */
export async function queueDueReports(backend: Backend): Promise<void> {
  for (const { timeZone, ...candidate } of await backend.db.read(everyEmailSchedule)) {
    if (!isDue(candidate, dayInZone(backend.now(), timeZone))) continue;
    await changeOrganisation(backend, candidate.orgId, async (change) => {
      // Another process may have sent it since it was read.
      const row = await findEmailSchedule(change.db, candidate.id);
      if (row && isDue(row, dayOf(change))) await queueReport(change, row);
    });
  }
}

import {
  addDays,
  addMonths,
  dayInZone,
  endOfWeek,
  monthOf,
  type CallArguments,
  type EmailSchedule,
  type Frequency,
  type Page,
} from '@fleet-tyres/shared';
import {
  deleteEmailSchedule,
  emailScheduleOf,
  emailSchedulesOf,
  everyEmailSchedule,
  findEmailSchedule,
  insertEmailSchedule,
  recordResult,
  updateEmailScheduleRow,
  type EmailScheduleRow,
} from '../db/queries/email-schedules';
import { queueMail } from '../db/queries/mail';
import type { Backend } from './backend';
import { Created, OK, changeOrganisation, dayOf, readAs, writeAs, type Caller, type Stored } from './change';
import { pageByName, type PageQuery } from './pages';
import { owned } from './refusals';

export const listEmailSchedules = (caller: Caller, query: PageQuery): Promise<Page<EmailSchedule>> =>
  readAs(caller, async ({ db, orgId }) =>
    pageByName((await emailSchedulesOf(db, orgId)).map(emailScheduleOf), query),
  );

export const addEmailSchedule = (
  caller: Caller,
  input: CallArguments<'addEmailSchedule'>['body'],
): Promise<Stored<EmailSchedule>> =>
  writeAs(caller, async (change) => {
    const known = await findEmailSchedule(change.db, input.id);
    if (known) return emailScheduleOf(owned(change, known));
    const recipients = JSON.stringify(input.recipients);
    const row = { ...input, recipients, orgId: change.orgId, lastRunOn: null, lastResult: null };
    await insertEmailSchedule(change.db, row);
    return new Created(emailScheduleOf(row));
  });

export const updateEmailSchedule = (
  caller: Caller,
  id: string,
  input: CallArguments<'updateEmailSchedule'>['body'],
): Promise<EmailSchedule> =>
  writeAs(caller, async (change) => {
    const row = owned(change, await findEmailSchedule(change.db, id));
    const changes = { ...input, recipients: JSON.stringify(input.recipients) };
    await updateEmailScheduleRow(change.db, id, changes);
    return emailScheduleOf({ ...row, ...changes });
  });

export const removeEmailSchedule = (caller: Caller, id: string): Promise<typeof OK> =>
  writeAs(caller, async (change) => {
    owned(change, await findEmailSchedule(change.db, id));
    await deleteEmailSchedule(change.db, id);
    return OK;
  });

const PERIOD_START: Record<Frequency, (today: string) => string> = {
  daily: (today) => today,
  weekly: (today) => addDays(endOfWeek(today), -6),
  monthly: (today) => `${monthOf(today)}-01`,
};

/** A new schedule is due at once, which shows its author that the mail arrives. */
const isDue = ({ frequency, lastRunOn, recipients }: EmailScheduleRow, today: string): boolean =>
  recipients !== '[]' && (lastRunOn === null || lastRunOn < PERIOD_START[frequency](today));

/** Queues the report of each schedule that has not gone out in its current day, week or month. */
export async function queueDueReports(backend: Backend): Promise<void> {
  for (const { timeZone, ...candidate } of await backend.db.read(everyEmailSchedule)) {
    if (!isDue(candidate, dayInZone(backend.now(), timeZone))) continue;
    await changeOrganisation(backend, candidate.orgId, async (change) => {
      const { db, at } = change;
      const today = dayOf(change);
      // Another process may have sent it since it was read.
      const row = await findEmailSchedule(db, candidate.id);
      if (!row || !isDue(row, today)) return;
      const ym = addMonths(monthOf(today), row.frequency === 'monthly' ? -1 : 0);
      await queueMail(
        db,
        change,
        { kind: 'report', emailScheduleId: row.id, ym },
        emailScheduleOf(row).recipients,
      );
      await updateEmailScheduleRow(db, row.id, { lastRunOn: today });
      await recordResult(db, row.id, { at, outcome: 'waiting', detail: null });
    });
  }
}

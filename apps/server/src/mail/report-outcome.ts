import { t } from '@fleet-tyres/shared';
import { findEmailSchedule, updateEmailScheduleRow } from '../db/queries/email-schedules';
import { fromJson } from '../db/tables';
import type { ReportTopic } from '../db/tables/schedules';
import type { Change } from '../services/change';
import type { Delivery } from './transport';

/** Notes what became of one recipient's copy of a scheduled report. */
export async function recordReportOutcome(
  { db, at }: Change,
  topic: ReportTopic,
  recipient: string,
  { outcome, replyCode }: Delivery,
): Promise<void> {
  const row = await findEmailSchedule(db, topic.emailScheduleId);
  // The address may have been erased while its copy was on the way.
  if (!row || !fromJson(row.recipients).includes(recipient)) return;
  const details = {
    sent: null,
    saved: null,
    waiting: t('server.mail.retrying'),
    failed: t('server.mail.refused', { recipient, code: replyCode ?? '?' }),
  };
  const others = fromJson(row.results).filter((result) => result.recipient !== recipient);
  const results = JSON.stringify([...others, { recipient, at, outcome, detail: details[outcome] }]);
  await updateEmailScheduleRow(db, row.id, { results });
}

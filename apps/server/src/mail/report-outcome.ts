import { t } from '@fleet-tyres/shared';
import { recordResult } from '../db/queries/email-schedules';
import type { ReportTopic } from '../db/tables/schedules';
import type { Change } from '../services/change';
import type { Delivery } from './transport';

/** Notes what became of one recipient's copy of a scheduled report. */
export function recordReportOutcome(
  { db, at }: Change,
  topic: ReportTopic,
  recipient: string,
  { outcome, replyCode }: Delivery,
): Promise<void> {
  const details = {
    sent: null,
    saved: null,
    waiting: t('server.mail.retrying'),
    failed: t('server.mail.refused', { recipient, code: replyCode }),
  };
  return recordResult(db, topic.emailScheduleId, { at, outcome, detail: details[outcome] });
}

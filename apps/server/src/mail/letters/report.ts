import { formatMonth, monthReportHtml, t } from '@fleet-tyres/shared';
import { findEmailSchedule } from '../../db/queries/email-schedules';
import type { ReportTopic } from '../../db/tables/schedules';
import type { Backend } from '../../services/backend';
import { monthReport } from '../../services/reports';
import type { Content } from './content';

export async function reportLetter(
  backend: Backend,
  orgId: string,
  topic: ReportTopic,
): Promise<Content | null> {
  const schedule = await backend.db.read((db) => findEmailSchedule(db, topic.emailScheduleId));
  if (!schedule) return null;
  const title = t('report.title', { month: formatMonth(topic.ym) });
  const html = monthReportHtml(await monthReport(backend, orgId, topic.ym));
  return { subject: t('server.mail.reportSubject', { name: schedule.name, title }), html };
}

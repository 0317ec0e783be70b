import {
  formatMonth,
  groundsVehicle,
  lastApplied,
  monthReportHtml,
  positionName,
  t,
  type Defect,
} from '@fleet-tyres/shared';
import { findDefect } from '../db/queries/defects';
import { findEmailSchedule } from '../db/queries/email-schedules';
import type { QueuedMail } from '../db/queries/mail';
import type { Backend } from '../services/backend';
import { monthReport } from '../services/reports';
import { CODE_MINUTES, codeForMail } from '../services/sign-in';

export type Content = { subject: string } & ({ text: string } | { html: string });

/** Plain text, so that whatever a user typed stays text. */
function alertFor(defect: Defect, publicUrl: string | undefined): Content {
  const { reference, registration, positionCode } = defect;
  const severity = t(`severity.${defect.severity}`);
  const category = t(`category.${defect.category}`);
  const facts = [
    [t('server.column.reference'), reference],
    [t('server.column.registration'), registration],
    [t('server.column.position'), positionCode && `${positionCode} (${positionName(positionCode)})`],
    [t('server.column.category'), category],
    [t('server.column.severity'), severity],
    [t('server.column.status'), t(`defectStatus.${defect.status}`)],
    [t('server.column.raisedBy'), defect.events[0]?.userName],
    [t('server.column.description'), defect.description],
    [t('event.seen_again'), lastApplied(defect, 'seen_again')?.note],
  ];
  const paragraphs = [
    groundsVehicle(defect) && t('doNotDrive'),
    facts.flatMap(([label, value]) => (value ? `${label}: ${value}` : [])).join('\n'),
    publicUrl && t('server.mail.alertLink', { url: `${publicUrl}/portal/defects/${defect.id}` }),
  ];
  return {
    subject: t('server.mail.alertSubject', { severity, registration, category, reference }),
    text: paragraphs.filter(Boolean).join('\n\n'),
  };
}

/** What a queued mail says now. Null when there is no longer any reason to send it. */
export async function compose(
  backend: Backend,
  { id, orgId, topic, recipients }: QueuedMail,
): Promise<Content | null> {
  const [recipient] = recipients;
  if (!recipient) return null;
  switch (topic.kind) {
    case 'code': {
      const code = await codeForMail(backend, id, topic.userId);
      if (!code) return null;
      backend.options.onCode?.(recipient, code);
      const text = t('server.mail.codeBody', { code, minutes: CODE_MINUTES });
      return { subject: t('server.mail.codeSubject'), text };
    }
    case 'alert': {
      const defect = await backend.db.read((db) => findDefect(db, topic.defectId));
      return defect ? alertFor(defect, backend.options.publicUrl) : null;
    }
    case 'report': {
      const schedule = await backend.db.read((db) => findEmailSchedule(db, topic.emailScheduleId));
      if (!schedule) return null;
      const title = t('report.title', { month: formatMonth(topic.ym) });
      const html = monthReportHtml(await monthReport(backend, orgId, topic.ym));
      return { subject: t('server.mail.reportSubject', { name: schedule.name, title }), html };
    }
  }
}

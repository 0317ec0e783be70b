import { groundsVehicle, lastApplied, positionName, t, type Defect } from '@fleet-tyres/shared';
import { findDefect } from '../../db/queries/defects';
import type { AlertTopic } from '../../db/tables/defects';
import type { Backend } from '../../services/backend';
import type { Content } from './content';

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

export async function alertLetter(backend: Backend, topic: AlertTopic): Promise<Content | null> {
  const defect = await backend.db.read((db) => findDefect(db, topic.defectId));
  return defect ? alertFor(defect, backend.options.publicUrl) : null;
}

/** Plain text, so that whatever a user typed stays text. */
import {
  CHASE_MINUTES,
  defectHeadline,
  defectSummary,
  eventFacts,
  eventTitle,
  formatPlace,
  groundsVehicle,
  needsChasing,
  positionLabel,
  t,
  type Defect,
  type DefectEvent,
  type PressureUnit,
  type VehicleRef,
} from '@fleet-tyres/shared';
import { isGrounded } from '../../db/queries/defect-alerts';
import { findDefect, findVehicleRef } from '../../db/queries/defects';
import { getOrganisation } from '../../db/queries/organisations';
import type { AlertTopic } from '../../db/tables/defects';
import type { Backend } from '../../services/backend';
import type { Content } from './content';

const HEADLINE_LENGTH = 60;

const vehicleName = ({
  registration,
  fleetNumber,
}: Pick<VehicleRef, 'registration' | 'fleetNumber'>): string =>
  fleetNumber ? t('alertMail.vehicle', { registration, fleetNumber }) : registration;

function subjectOf(defect: Defect): string {
  const letters = [...defectHeadline(defect).replace(/\s+/g, ' ')];
  const headline = letters.slice(0, HEADLINE_LENGTH).join('') + (letters.length > HEADLINE_LENGTH ? '…' : '');
  const about = { severity: t(`severity.${defect.severity}`), vehicle: vehicleName(defect) };
  return `${t('alertMail.subject', about)}: ${headline} (${defect.reference})`;
}

function factsOf(defect: Defect): string {
  const facts = {
    description: defectSummary(defect),
    reference: defect.reference,
    registration: defect.registration,
    fleetNumber: defect.fleetNumber,
    depot: defect.depotName,
    position: defect.positionCode && positionLabel(defect.positionCode, defect.layoutCode),
    location: formatPlace(defect),
    category: t(`category.${defect.category}`),
    severity: t(`severity.${defect.severity}`),
    status: t(`defectStatus.${defect.status}`),
    holder: defect.assigneeName,
    raisedBy: defect.events[0]?.userName,
  };
  const names = Object.keys(facts) as (keyof typeof facts)[];
  return names
    .flatMap((name) => (facts[name] ? `${t(`defectField.${name}`)}: ${facts[name]}` : []))
    .join('\n');
}

const changedTheFault = ({ applied, action, worsened }: DefectEvent): boolean =>
  applied && (worsened ?? ['amend', 'resolve', 'reopen', 'reject'].includes(action));

function lastChangeOf({ events }: Defect, unit: PressureUnit): string | undefined {
  const event = events.filter(changedTheFault).pop();
  return (
    event &&
    [`${eventTitle(event)} (${event.userName})`, ...eventFacts(event, unit), event.note]
      .filter(Boolean)
      .join('\n')
  );
}

/** A chase or a lifting that has stopped being true while it waited is not sent. */
export const alertLetter = (
  backend: Backend,
  { defectId, isChase, liftedFrom, isWithheld }: AlertTopic,
): Promise<Content | null> =>
  backend.db.read(async (db) => {
    const defect = await findDefect(db, defectId);
    if (!defect || (isChase && !needsChasing(defect))) return null;
    const { pressureUnit } = await getOrganisation(db, defect.orgId);
    const { publicUrl } = backend.options;
    const link = publicUrl && t('alertMail.link', { url: `${publicUrl}/portal/defects/${defect.id}` });
    const letter = (subject: string, ...opening: (string | false)[]): Content => ({
      subject,
      text: [...opening, factsOf(defect), lastChangeOf(defect, pressureUnit), link]
        .filter(Boolean)
        .join('\n\n'),
    });

    if (isChase)
      return letter(
        `${t('alertMail.chaseSubject')} ${subjectOf(defect)}`,
        t('doNotDrive'),
        t('alertMail.chase', { minutes: CHASE_MINUTES }),
      );
    if (!liftedFrom) return letter(subjectOf(defect), groundsVehicle(defect) && t('doNotDrive'));
    const lifted = await findVehicleRef(db, liftedFrom);
    if (!lifted || (await isGrounded(db, liftedFrom))) return null;
    const about = { vehicle: vehicleName(lifted) };
    const [subject, text] = [t('alertMail.liftedSubject', about), t('alertMail.lifted', about)];
    return isWithheld
      ? { subject, text }
      : letter(`${subject} (${defect.reference})`, `${text} ${t('alertMail.lastDefect')}`);
  });

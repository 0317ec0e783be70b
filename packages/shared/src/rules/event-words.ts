/** A defect's history in words, for the phone, the portal, mail and print. */
import { t } from '../i18n';
import type { Defect, DefectEvent } from '../types/defect';
import type { PressureUnit } from '../types/measures';
import type { Repair } from '../types/repair';
import { AMENDABLE_FIELDS } from './amendment';
import { referenceOf } from './ids';
import { isUnresolved } from './queue';
import { formatPressure, formatTreads } from './units';

/** Such as "Assigned to Sam Reed" or "Rejected as a duplicate of 7K3-M9Q". */
export function eventTitle({
  action,
  assigneeId,
  assigneeName,
  waitingFor,
  duplicateOf,
  relatedDefectId,
}: DefectEvent): string {
  if (action === 'assign' && !assigneeId) return t('history.unassigned');
  if (action === 'assign' && assigneeName) return t('history.assigned', { name: assigneeName });
  if (action === 'wait') return waitingFor ? t(`waitingFor.${waitingFor}`) : t('history.waitOver');
  if (duplicateOf) return t('history.duplicate', { reference: referenceOf(duplicateOf) });
  if (action === 'merged' && relatedDefectId)
    return t('history.merged', { reference: referenceOf(relatedDefectId) });
  return t(`event.${action}`);
}

/** The outcome, then each figure that was given. */
export function repairFacts(
  { outcome, removedTreadMm, treadMm, pressureKpa, dateCode }: Repair,
  unit: PressureUnit,
): string[] {
  return [
    t(`repairOutcome.${outcome}`),
    removedTreadMm !== null && t('history.removedTread', { tread: formatTreads([removedTreadMm]) }),
    treadMm !== null && t('history.tread', { tread: formatTreads([treadMm]) }),
    pressureKpa !== null && t('history.pressure', { pressure: formatPressure(pressureKpa, unit) }),
    dateCode !== null && t('history.dateCode', { dateCode }),
  ].filter((fact) => fact !== false);
}

function valueWords(
  field: (typeof AMENDABLE_FIELDS)[number],
  values: NonNullable<DefectEvent['changes']>,
): string {
  const { severity, category, fault, positionCode, registration } = values;
  if (field === 'severity' && severity) return t(`severity.${severity}`);
  if (field === 'category' && category)
    return t(`category.${category}`) + (fault ? ` (${t(`fault.${fault}`)})` : '');
  return (field === 'positionCode' ? positionCode : registration) ?? t('history.none');
}

function changeFacts(event: DefectEvent): string[] {
  const { changes = {}, previous = {}, conflict, reaffirmed, relatedDefectId } = event;
  return AMENDABLE_FIELDS.filter((field) => field in changes).flatMap((field) => {
    const words = { field: t(`history.field.${field}`), to: valueWords(field, changes) };
    if (field in previous) return t('history.changed', { ...words, from: valueWords(field, previous) });
    return conflict || reaffirmed || relatedDefectId ? t('history.asked', words) : [];
  });
}

/** The lines between an event's title and its note: both values of each change, and a repair's figures. */
export function eventFacts(event: DefectEvent, unit: PressureUnit): string[] {
  const { action, repair, relatedDefectId } = event;
  const link =
    relatedDefectId &&
    (action === 'amend' || action === 'raise') &&
    t(`history.related.${action}`, { reference: referenceOf(relatedDefectId) });
  return [
    ...changeFacts(event),
    ...(repair ? repairFacts(repair, unit).filter((fact) => fact !== event.note) : []),
    ...(link ? [link] : []),
  ];
}

/** Why an event in the history changed nothing. Null if it applied. */
export function notAppliedWords({ applied, conflict }: DefectEvent): string | null {
  if (applied) return null;
  const { reason = 'status' } = conflict ?? {};
  return reason === 'status' || reason === 'unseen'
    ? t('notApplied')
    : `${t('conflict.changedNothing')} ${t(`conflict.${reason}`)}`;
}

const STATUS_ACTIONS: readonly DefectEvent['action'][] = ['acknowledge', 'resolve', 'reopen', 'reject'];

function obstacleWords(obstacle: DefectEvent): string {
  const isFinding = obstacle.action === 'seen_again' || obstacle.action === 'merged';
  const facts = [
    eventTitle(obstacle),
    isFinding && obstacle.note?.replace(/\.$/, ''),
    ...changeFacts(obstacle),
  ];
  return t('conflict.meanwhile', { name: obstacle.userName, what: facts.filter(Boolean).join('. ') });
}

/**
 * What to tell the author of an event that did not do all that they asked: why, the defect's present status,
 * and who set it. Null when there is nothing to tell.
 */
export function eventNotice(defect: Defect, eventId: string): string | null {
  const event = defect.events.find(({ id }) => id === eventId);
  const { reference, registration } = defect;
  if (event?.action === 'amend' && event.relatedDefectId) {
    const words = { reference, registration, raised: referenceOf(event.relatedDefectId) };
    return t(isUnresolved(defect) ? 'conflict.raisedElsewhere' : 'conflict.raisedAgain', words);
  }
  if (!event || (event.applied && !event.conflict)) return null;
  if (defect.withheld) return t('conflict.closed', { reference });

  const { reason = 'status', eventId: obstacleId } = event.conflict ?? {};
  const setter = defect.events
    .filter(({ applied, action }) => applied && STATUS_ACTIONS.includes(action))
    .pop();
  const obstacle = defect.events.find(({ id }) => id === obstacleId);
  return [
    t(event.applied ? 'conflict.partly' : 'conflict.wholly', {
      event: t(`event.${event.action}`),
      reference,
      registration,
    }),
    reason !== 'status' && !obstacle && t(`conflict.${reason}`),
    obstacle && obstacle !== setter && obstacleWords(obstacle),
    setter ? t(`conflict.now.${defect.status}`, { name: setter.userName }) : t('conflict.stillOpen'),
  ]
    .filter(Boolean)
    .join(' ');
}

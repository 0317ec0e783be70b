/** What a card, a row and a history say of a defect, in the app and the portal alike. */
import { compact } from 'es-toolkit';
import { t } from '../i18n';
import { formatAge, formatTime } from '../i18n/format';
import type { Defect, DefectEvent } from '../types/defect';
import type { PressureUnit } from '../types/measures';
import { eventFacts, eventTitle, notAppliedWords } from './event-words';
import { isUnresolved, lastApplied, timesSeen } from './queue';

const appliedAmong = ({ events }: Defect, actions: readonly DefectEvent['action'][]): DefectEvent[] =>
  events.filter(({ applied, action }) => applied && actions.includes(action));

/** The event that gave the defect its status. An age beside the status is this event's. */
export const statusEvent = (defect: Defect): DefectEvent | undefined =>
  appliedAmong(defect, ['raise', 'acknowledge', 'resolve', 'reopen', 'reject']).pop();

/** Null once it is closed. */
export function holderWords(defect: Defect): string | null {
  if (!isUnresolved(defect)) return null;
  return defect.assigneeName ? t('workshop.heldBy', { name: defect.assigneeName }) : t('workshop.unassigned');
}

/** Such as "Waiting for parts · 2 d ago". */
export function waitWords(defect: Defect, nowMs: number): string | null {
  const since = lastApplied(defect, 'wait');
  if (!defect.waitingFor || !since) return null;
  const reason = t(`waitingFor.${defect.waitingFor}`);
  return t('workshop.waitingSince', { reason, age: formatAge(since.at, nowMs) });
}

/** The last thing that a person wrote. What inspections and duplicates brought is in the summary. */
export function latestNote({ events }: Defect): string | null {
  const last = events
    .filter(({ note, applied, action }) => note && applied && action !== 'seen_again' && action !== 'merged')
    .pop();
  return last?.note ? t('workshop.latestNote', { name: last.userName, note: last.note }) : null;
}

/** It was repaired and then reopened. */
export const hasFailedRepair = (defect: Defect): boolean =>
  appliedAmong(defect, ['resolve', 'reopen']).some(
    ({ action }, index, steps) => action === 'reopen' && steps[index - 1]?.repair?.outcome !== 'no_fault',
  );

/** The lesser facts, which are shown as quiet text. */
export function defectRemarks(defect: Defect, isDuplicate: boolean): string[] {
  const count = timesSeen(defect);
  const awaited = defect.pendingPhotoIds.length;
  return compact([
    count > 1 && t('workshop.timesSeen', { count }),
    defect.automatic && t('automatic'),
    isDuplicate && t('possibleDuplicate'),
    awaited > 0 && t('photosToArrive', { count: awaited }),
  ]);
}

/** Such as "Assigned to Sam Reed by Jo Patel". */
export function eventByline(event: DefectEvent): string {
  const [action, name] = [eventTitle(event), event.userName];
  return event.action === 'wait' || event.action === 'merged'
    ? `${action} · ${name}`
    : t('workshop.by', { action, name });
}

/** Its facts, less any that its note repeats, and then the note. */
export const eventLines = (event: DefectEvent, unit: PressureUnit): string[] =>
  compact([...eventFacts(event, unit).filter((fact) => !event.note?.includes(fact)), event.note]);

export const eventWarnings = (event: DefectEvent): string[] =>
  compact([
    notAppliedWords(event),
    event.originalAt && t('clockWasWrong', { original: formatTime(event.originalAt) }),
  ]);

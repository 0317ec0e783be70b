/** What the app and the portal offer for a defect: its actions, and what each one's form asks. */
import { compact, uniq } from 'es-toolkit';
import { t } from '../i18n';
import type { Phrase } from '../types/action-entry';
import { WAIT_REASONS, type Defect, type DefectAction, type DefectEvent } from '../types/defect';
import type { EventInput } from '../types/defect-input';
import type { User } from '../types/people';
import type { Vehicle } from '../types/vehicle';
import { mayCorrect } from './amendment';
import { defectHeadline } from './causes';
import { responsibleFor } from './contacts';
import { possibleOriginals } from './duplicates';
import type { GradingSettings } from './grading';
import { actionsFor } from './lifecycle';
import { isWorse } from './queue';

type Actor = Pick<User, 'id' | 'role'>;

/** The records that an action's form reads, as they are now. */
export interface ActionContext {
  user: Actor;
  defect: Defect;
  /** These include the unresolved defects of its vehicle. */
  defects: readonly Defect[];
  people: readonly User[];
  settings: GradingSettings;
  findVehicle: (id: string) => Vehicle | undefined;
}

/** A fitter can also resolve an open defect, which acknowledges it first. */
export const offeredActions = (user: Actor, defect: Defect): DefectAction[] =>
  actionsFor(user, defect).flatMap((action) => (action === 'acknowledge' ? [action, 'resolve'] : action));

export function actionName(action: DefectAction, user: Actor, defect: Defect): string {
  if (action === 'resolve' && defect.status === 'open') return t('workshop.acknowledgeAndResolve');
  if (action === 'amend' && user.role === 'inspector' && !mayCorrect(user, defect))
    return t('workshop.raiseSeverity');
  return action === 'wait' && defect.waitingFor ? t('workshop.changeWait') : t(`action.${action}`);
}

/** The choice that names no defect, person or wait. */
export const NO_CHOICE = 'none';

interface Option {
  value: string;
  label: string;
  /** What choosing it would do. */
  effect?: string;
}

function fittersNearestFirst({ user, defect, people }: ActionContext): User[] {
  const fitters = people.filter(({ role }) => role === 'maintenance');
  const local = responsibleFor(fitters, 'maintenance', defect.depotId);
  return uniq([...fitters.filter(({ id }) => id === user.id), ...local, ...fitters]);
}

/** The one question of a reject, an assign or a wait. Null for the other actions. */
export function actionChoices(
  action: DefectAction,
  context: ActionContext,
): { label: string; options: Option[] } | null {
  if (action !== 'reject' && action !== 'assign' && action !== 'wait') return null;
  const { defect, defects } = context;
  const none = (label: string): Option => ({ value: NO_CHOICE, label });
  const optionsOf = {
    reject: () => [
      ...possibleOriginals(defect, defects).map((original) => duplicateOption(defect, original)),
      none(t('workshop.choice.inError')),
    ],
    assign: () => [
      ...fittersNearestFirst(context).map(({ id, name }) => ({ value: id, label: name })),
      ...(defect.assigneeId ? [none(t('workshop.choice.nobody'))] : []),
    ],
    wait: () => [
      ...WAIT_REASONS.map((value) => ({ value, label: t(`waitingFor.${value}`) })),
      ...(defect.waitingFor ? [none(t('history.waitOver'))] : []),
    ],
  };
  return { label: t(`workshop.choice.label.${action}`), options: optionsOf[action]() };
}

function duplicateOption(defect: Defect, original: Defect): Option {
  const { id, reference, severity, positionCode } = original;
  const what = compact([defectHeadline(original), t(`severity.${severity}`), positionCode]).join(' · ');
  const effect = isWorse(defect.severity, severity) ? 'mergesAndRises' : 'merges';
  return {
    value: id,
    label: `${t('workshop.choice.duplicateOf', { reference })}: ${what}`,
    effect: t(`workshop.choice.${effect}`, { reference, severity: t(`severity.${defect.severity}`) }),
  };
}

/** Several repairs can be chosen together, but none of them with "No fault found". */
export function togglePhrase(chosen: readonly Phrase[], phrase: Phrase): Phrase[] {
  if (chosen.includes(phrase)) return chosen.filter((other) => other !== phrase);
  return phrase === 'noFault' ? [phrase] : [...chosen.filter((other) => other !== 'noFault'), phrase];
}

/** Said by a form whose action can no longer be taken. */
export const overtakenWords = (action: DefectAction, defect: Defect | undefined): string =>
  defect
    ? t('workshop.closed.title', {
        status: t(`defectStatus.${defect.status}`).toLowerCase(),
        action: t(`action.${action}`),
      })
    : t('workshop.closed.gone');

/** These neither change what is wrong nor depend on it. */
const ROUTINE: readonly DefectEvent['action'][] = ['raise', 'acknowledge', 'assign', 'wait', 'note'];

/**
 * What the author of a form must read before it is sent: the server's events since they began it
 * that bear on the fault. A draft with no `seenEventId` goes by its revision.
 */
export function changesToRead(
  events: readonly DefectEvent[],
  { action, revision, seenEventId }: Pick<EventInput, 'action' | 'revision' | 'seenEventId'>,
  userId: string,
): DefectEvent[] {
  if (ROUTINE.includes(action)) return [];
  const seen = events.findIndex(({ id }) => id === seenEventId);
  const isNews = (event: DefectEvent): boolean =>
    event.action === 'seen_again' ||
    (event.userId === userId ? Boolean(event.conflict) : event.applied || event.action === 'amend');
  return (seen < 0 ? events.filter((event) => event.revision >= revision) : events.slice(seen + 1)).filter(
    (event) => !ROUTINE.includes(event.action) && isNews(event),
  );
}

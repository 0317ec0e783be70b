import {
  SEEN_FIELDS,
  changesToRead,
  checkAction,
  checkAsNote,
  isWorthKeeping,
  offeredActions,
  questionBefore,
  t,
  type ActionContext,
  type ActionErrors,
  type ActionQuestion,
  type DefectEvent,
} from '@fleet-tyres/shared';
import { pick } from 'es-toolkit';
import { useState } from 'react';
import { savedFeedback } from '../device/haptics';
import { useWorkspace } from '../providers/workspace';
import type { LocalDefect } from '../sync/contract';
import type { ActionDraft } from '../sync/drafts';
import { useAttempt } from './useAttempt';
import { useUnresolvedOn } from './useDefects';
import { useDraft, type DraftEditor } from './useDraft';
import { useLive, useMe } from './useLive';

export interface ActionForm extends DraftEditor<ActionDraft> {
  /** Null once the action can no longer be taken. What was entered can then be sent as a note. */
  context: ActionContext | null;
  errors: ActionErrors;
  /** What happened to the defect after the draft was begun. It must be read before the draft is sent. */
  changes: DefectEvent[];
  hasUnreadChanges: boolean;
  markChangesRead: () => void;
  /** What the user is being asked to confirm. */
  question: (ActionQuestion & { onConfirm: () => void; onCancel: () => void }) | null;
  isBusy: boolean;
  send: () => void;
  askToDiscard: () => void;
  /** Keeps whatever was entered as a draft. */
  leave: () => void;
}

const DISCARD: ActionQuestion = {
  title: t('app.defects.discard.title'),
  detail: t('app.defects.discard.help'),
  confirm: t('app.defects.discard.confirm'),
};

function useActionContext(
  defect: LocalDefect | undefined,
  { id, action }: ActionDraft,
): ActionContext | null {
  const { vehicles, users } = useWorkspace();
  const { user, organisation: settings } = useMe();
  const defects = useUnresolvedOn(defect?.vehicleId ?? null);
  const people = useLive(users);
  useLive(vehicles);
  if (!defect) return null;
  const isBeingSent = defect.events.some((event) => event.id === id);
  return isBeingSent || offeredActions(user, defect).includes(action)
    ? { user, defect, defects, people, settings, findVehicle: vehicles.find }
    : null;
}

export function useActionForm(
  opened: ActionDraft,
  defect: LocalDefect | undefined,
  onClose: () => void,
): ActionForm {
  const workspace = useWorkspace();
  const { user } = useMe();
  const { draft, change, error: draftError } = useDraft(() => opened);
  const { run, isBusy, error } = useAttempt();
  const [hasTried, setHasTried] = useState(false);
  const [askedAbout, setAskedAbout] = useState<'send' | 'discard' | null>(null);
  const context = useActionContext(defect, draft);
  const { fields, errors } = context
    ? checkAction(draft, context)
    : checkAsNote(draft, workspace.vehicles.find);

  const confirmed = (context && defect?.confirmed?.events) ?? [];
  const changesAfter = (seen: ActionDraft): DefectEvent[] => changesToRead(confirmed, seen, user.id);
  const hasUnreadChanges = changesAfter(draft).length > 0;
  const doubt = fields && context && !hasUnreadChanges ? questionBefore(fields, context) : null;
  // A change that arrives under the question makes it the wrong one to answer.
  if (askedAbout === 'send' && !doubt) setAskedAbout(null);

  function save(): void {
    if (!fields) return;
    run(async () => {
      await workspace.actOnDefect({ ...fields, ...pick(draft, ['id', 'defectId', ...SEEN_FIELDS]) });
      savedFeedback();
      onClose();
    });
  }
  const discard = (): void => run(() => workspace.discardDraft(draft.id).finally(onClose));
  const onCancel = (): void => setAskedAbout(null);
  const questions = {
    send: doubt && { ...doubt, onConfirm: save, onCancel },
    discard: { ...DISCARD, onConfirm: discard, onCancel },
  };

  return {
    draft,
    change,
    error: error ?? draftError,
    context,
    errors: hasTried && !isBusy ? errors : {},
    changes: changesAfter(opened),
    hasUnreadChanges,
    markChangesRead: () => void change({ ...defect?.seen }),
    question: askedAbout && questions[askedAbout],
    isBusy: isBusy || draft.isAwaitingPhoto,
    send() {
      setHasTried(true);
      if (doubt) setAskedAbout('send');
      else save();
    },
    askToDiscard: () => setAskedAbout('discard'),
    leave: isWorthKeeping(draft) || draft.isAwaitingPhoto ? onClose : discard,
  };
}

import { actionEntrySchema, type DefectAction } from '@fleet-tyres/shared';
import { useState } from 'react';
import { useWorkspace } from '../providers/workspace';
import type { LocalDefect } from '../sync/contract';
import type { ActionDraft, Draft } from '../sync/drafts';
import { useMe } from './useLive';

export const draftsOn = (defectId: string, drafts: readonly Draft[]): ActionDraft[] =>
  drafts.filter((draft) => draft.kind === 'action').filter((draft) => draft.defectId === defectId);

interface ActionDrafts {
  /** The draft whose sheet is showing. */
  opened: ActionDraft | undefined;
  /** Opens the kept draft of that action, which still says what its author had seen, or else a new one. */
  open: (action: DefectAction, defect: LocalDefect) => void;
  resume: (draft: ActionDraft) => void;
  close: () => void;
}

export function useActionDrafts(defectId: string, draftId: string | undefined): ActionDrafts {
  const workspace = useWorkspace();
  const { pressureUnit } = useMe().organisation;
  const kept = (): ActionDraft[] => draftsOn(defectId, workspace.drafts.get());
  const [opened, setOpened] = useState(() => kept().find(({ id }) => id === draftId));

  const blank = (action: DefectAction, { registration, seen }: LocalDefect): ActionDraft => ({
    ...actionEntrySchema.parse({ action, pressureUnit }),
    ...seen,
    id: workspace.newId(),
    kind: 'action',
    isAwaitingPhoto: false,
    defectId,
    registration,
  });
  return {
    opened,
    open: (action, defect) =>
      setOpened(kept().find((draft) => draft.action === action) ?? blank(action, defect)),
    resume: setOpened,
    close: () => setOpened(undefined),
  };
}

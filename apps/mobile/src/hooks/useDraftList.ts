import { severityRank } from '@fleet-tyres/shared';
import { useIsFocused } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { useSyncExternalStore } from 'react';
import { describesAFault } from '../forms/defect-draft';
import { countUnreported } from '../forms/inspection-draft';
import { useWorkspace } from '../providers/workspace';
import type { Draft } from '../sync/drafts';
import { useMe } from './useLive';

const watchNothing = (): (() => void) => noop;

/** The drafts to offer. A screen that lies under a form is not drawn again for each key typed there. */
export function useDraftList(): Draft[] {
  const { drafts } = useWorkspace();
  return useSyncExternalStore(useIsFocused() ? drafts.subscribe : watchNothing, drafts.get).filter(
    (draft) => draft.kind !== 'defect' || describesAFault(draft),
  );
}

/** The drafts that hold a fault of which the workshop knows nothing. */
export function useDraftsWithFaults(): Draft[] {
  const { defects } = useWorkspace();
  const { organisation } = useMe();
  return useDraftList().filter((draft) => {
    if (draft.kind === 'defect') return true;
    if (draft.kind === 'inspection') return countUnreported(draft, organisation, defects.get()) > 0;
    const known = defects.find(draft.defectId)?.severity ?? 'low';
    return severityRank(draft.changes.severity ?? known) > severityRank(known);
  });
}

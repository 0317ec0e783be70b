import { isUnresolved } from '@fleet-tyres/shared';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useWorkspace } from '../providers/workspace';
import type { LocalDefect } from '../sync/contract';
import { useRecord, useSelected } from './useLive';

/** One defect, fetched if the phone does not hold it. Showing it takes away its "New" mark. */
export function useOpenedDefect(id: string): {
  defect: LocalDefect | undefined;
  /** The phone's own defects have been read, so a missing one is not among them. */
  isLoaded: boolean;
  error: Error | null;
  retry: () => void;
} {
  const workspace = useWorkspace();
  const { defects } = workspace;
  const defect = useRecord(defects, id);
  const isLoaded = useSelected(defects, defects.isLoaded);
  const { error, refetch } = useQuery({
    queryKey: ['defect', id],
    queryFn: () => workspace.fetchDefect(id).then(() => true),
    enabled: isLoaded && !defect,
    gcTime: 0,
  });

  const revision = useIsFocused() && defect && isUnresolved(defect) ? defect.revision : null;
  useEffect(() => {
    const { seenDefects } = workspace.preferences.get();
    if (revision === null || seenDefects[id] === revision) return;
    // If this is not stored, the defect only stays marked as new.
    workspace.setPreferences({ seenDefects: { ...seenDefects, [id]: revision } }).catch(() => undefined);
  }, [workspace, id, revision]);

  return { defect, isLoaded, error, retry: () => void refetch() };
}

import { useCallback } from 'react';
import { editReading, type ReadingEdit } from '../forms/reading-edits';
import { useWorkspace } from '../providers/workspace';
import type { InspectionDraft } from '../sync/drafts';
import type { DraftEditor } from './useDraft';

export type EditReading = (edit: ReadingEdit) => Promise<void>;

/** Edits one tyre of a draft. It is the same function in every render. */
export function useReadingEditor({ change }: DraftEditor<InspectionDraft>, readingId: string): EditReading {
  const workspace = useWorkspace();
  return useCallback(
    (edit) =>
      change((draft) =>
        editReading(draft, readingId, edit, {
          settings: workspace.me.get().organisation,
          now: workspace.now(),
        }),
      ),
    [change, readingId, workspace],
  );
}

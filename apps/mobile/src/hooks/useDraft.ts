import { t } from '@fleet-tyres/shared';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useWorkspace } from '../providers/workspace';
import type { Draft } from '../sync/drafts';

type DraftChange<Form> = Partial<Form> | ((latest: Form) => Partial<Form>);

export interface DraftEditor<Form> {
  draft: Form;
  /** Shows at once, and resolves when the change is stored or `error` says that it is not. */
  change: (change: DraftChange<Form>) => Promise<void>;
  error: string | null;
}

/**
 * A form's state, stored as a draft on every change. A photo or a location can arrive after the form was
 * left, or even opened again, and is then added to the stored draft if there still is one.
 */
export function useDraft<Form extends Draft>(open: () => Form): DraftEditor<Form> {
  const workspace = useWorkspace();
  const [error, setError] = useState<string | null>(null);
  const [draft, setDraft] = useState((): Form => {
    const opened = open();
    return {
      ...opened,
      isOpen: true,
      startedAt: opened.startedAt ?? new Date(workspace.now()).toISOString(),
    };
  });
  const { id } = draft;
  const shown = useRef(draft);
  const isLeft = useRef(false);
  const findStored = useCallback(() => workspace.drafts.find(id) as Form | undefined, [workspace, id]);

  const change = useCallback(
    async (changes: DraftChange<Form>): Promise<void> => {
      const before = isLeft.current ? findStored() : shown.current;
      if (!before) return;
      const after = { ...before, ...(typeof changes === 'function' ? changes(before) : changes) };
      setDraft((shown.current = after));
      await workspace.saveDraft(after).then(
        () => setError(null),
        () => setError(t('app.draftNotSaved')),
      );
    },
    [workspace, findStored],
  );

  useEffect(() => {
    isLeft.current = false;
    if (findStored()) void change((kept) => ({ ...kept, isOpen: true }));
    const stopWatching = workspace.drafts.subscribe(() => {
      const stored = findStored();
      if (stored && stored !== shown.current) setDraft((shown.current = stored));
    });
    return () => {
      stopWatching();
      isLeft.current = true;
      void change((left) => ({ ...left, isOpen: false }));
    };
  }, [workspace, findStored, change]);

  return { draft, change, error };
}

import { t } from '@fleet-tyres/shared';
import { useRef, useState } from 'react';
import { useWorkspace } from '../providers/workspace';
import type { Draft } from '../sync/drafts';

type DraftChange<Form> = Partial<Form> | ((latest: Form) => Partial<Form>);

export interface DraftEditor<Form> {
  draft: Form;
  /** Shows at once, and resolves when the change is stored or `error` says that it is not. */
  change: (change: DraftChange<Form>) => Promise<void>;
  error: string | null;
}

/** Stores drafts, and says so when the phone cannot. `store` never rejects. */
export function useDraftStore(): { store: (draft: Draft) => Promise<void>; error: string | null } {
  const workspace = useWorkspace();
  const [error, setError] = useState<string | null>(null);
  const store = (draft: Draft): Promise<void> =>
    workspace.saveDraft(draft).then(
      () => setError(null),
      () => setError(t('app.draftNotSaved')),
    );
  return { store, error };
}

/** A form's state, stored as a draft on every change. */
export function useDraft<Form extends Draft>(open: () => Form): DraftEditor<Form> {
  const { store, error } = useDraftStore();
  const [draft, setDraft] = useState(open);
  // A photo or a location can arrive long after the render that asked for it.
  const latest = useRef(draft);

  const change = (changes: DraftChange<Form>): Promise<void> => {
    latest.current = {
      ...latest.current,
      ...(typeof changes === 'function' ? changes(latest.current) : changes),
    };
    setDraft(latest.current);
    return store(latest.current);
  };
  return { draft, change, error };
}

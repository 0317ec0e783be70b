import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useForm, useWatch, type FieldErrors } from 'react-hook-form';
import { readLocation } from '../device/location';
import { defectFormSchema, describesAFault, newDefectDraft, type DefectSeed } from '../forms/defect-draft';
import { useLastReport } from '../providers/last-report';
import { useWorkspace } from '../providers/workspace';
import type { DefectDraft } from '../sync/drafts';
import { useAttempt } from './useAttempt';
import { useDraftStore } from './useDraft';
import { useLeaveGuard, type LeaveGuard } from './useLeaveGuard';

export interface DefectFormState {
  draft: DefectDraft;
  errors: FieldErrors<DefectDraft>;
  change: (changes: Partial<DefectDraft>) => Promise<void>;
  send: () => void;
  keep: () => void;
  discard: () => void;
  guard: LeaveGuard;
  isSending: boolean;
  /** The phone could not store the report or its draft. */
  storageError: string | null;
}

export function useDefectForm(draftId: string | undefined, seed: DefectSeed | undefined): DefectFormState {
  const workspace = useWorkspace();
  const lastReport = useLastReport();
  const attempt = useAttempt();
  const drafts = useDraftStore();
  const [opened] = useState(() => {
    const stored = draftId ? workspace.drafts.find(draftId) : undefined;
    return stored?.kind === 'defect' ? stored : newDefectDraft(workspace.newId(), seed);
  });
  const { control, formState, getValues, setValue, handleSubmit } = useForm({
    defaultValues: opened,
    resolver: zodResolver(defectFormSchema),
  });
  const draft = useWatch({ control, compute: (values: DefectDraft) => values });
  const guard = useLeaveGuard(describesAFault(draft));

  const fix = useRef(opened.fix);
  useEffect(() => {
    if (!fix.current) void readLocation().then((taken) => (fix.current = taken));
  }, []);

  // A form that is left with nothing in it leaves no draft behind.
  useEffect(
    () => () => {
      const left = workspace.drafts.find(opened.id);
      const isEmpty = left?.kind === 'defect' && !describesAFault(left) && !left.isAwaitingPhoto;
      if (isEmpty) workspace.discardDraft(opened.id).catch(() => undefined);
    },
    [workspace, opened.id],
  );

  const change = (changes: Partial<DefectDraft>): Promise<void> => {
    for (const name of Object.keys(changes) as (keyof DefectDraft)[]) {
      setValue(name, changes[name] ?? null, {
        shouldValidate: formState.isSubmitted || name === 'description',
      });
    }
    return drafts.store({ ...getValues(), fix: fix.current });
  };
  const send = (): Promise<unknown> =>
    handleSubmit(async (fields) => {
      const { id, inspectionId } = opened;
      await workspace.reportDefect({
        ...fields,
        id,
        inspectionId,
        lat: fix.current?.lat,
        lng: fix.current?.lng,
      });
      lastReport.show(id);
      guard.leaveSaved();
    })();
  const leaveAfter = (work: () => Promise<void>) => (): void =>
    attempt.run(() => work().then(guard.leave).finally(guard.stay));

  return {
    draft,
    errors: formState.errors,
    change,
    send: () => attempt.run(send),
    keep: leaveAfter(() => workspace.saveDraft(getValues())),
    discard: leaveAfter(() => workspace.discardDraft(opened.id)),
    guard,
    isSending: attempt.isBusy,
    storageError: attempt.error ?? drafts.error,
  };
}

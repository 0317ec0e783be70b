import { LIMITS, type Vehicle } from '@fleet-tyres/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useState } from 'react';
import { useForm, type FieldErrors } from 'react-hook-form';
import { readLocation } from '../device/location';
import {
  defectFormSchema,
  describesAFault,
  missingTyre,
  newDefectDraft,
  type DefectSeed,
} from '../forms/defect-draft';
import { useShowReport } from '../providers/last-report';
import { useWorkspace } from '../providers/workspace';
import type { DefectDraft } from '../sync/drafts';
import { useAttempt } from './useAttempt';
import { useDraft, type DraftEditor } from './useDraft';
import { useLeaveGuard, type LeaveGuard } from './useLeaveGuard';
import { useRecord } from './useLive';

export interface DefectFormState extends Omit<DraftEditor<DefectDraft>, 'error'> {
  vehicle: Vehicle | undefined;
  /** The tyre that will be sent. */
  positionCode: string | null;
  errors: FieldErrors<DefectDraft>;
  send: () => void;
  keep: () => void;
  discard: () => void;
  guard: LeaveGuard;
  isSending: boolean;
  /** The phone could not store the report or its draft. */
  storageError: string | null;
}

const KEEP_CHECKS = { keepErrors: true, keepIsSubmitted: true };

export function useDefectForm(draftId: string | undefined, seed: DefectSeed | undefined): DefectFormState {
  const workspace = useWorkspace();
  const showReport = useShowReport();
  const attempt = useAttempt();
  const [kept] = useState(() => (draftId ? workspace.drafts.find(draftId) : undefined));
  const { draft, change, error } = useDraft((): DefectDraft => {
    if (kept?.kind === 'defect') return kept;
    const registration = workspace.vehicles.find(seed?.vehicleId ?? '')?.registration ?? null;
    return newDefectDraft(workspace.newId(), { registration, ...seed });
  });
  const { id, inspectionId, fix } = draft;
  const vehicle = useRecord(workspace.vehicles, draft.vehicleId);
  const guard = useLeaveGuard(describesAFault(draft));

  const positionCode = missingTyre(draft, vehicle) ? null : draft.positionCode;
  // Only a typed registration is checked. That of a chosen vehicle is kept to name it if it is deleted.
  const values = useMemo(
    () => ({ ...draft, positionCode, registration: draft.vehicleId ? null : draft.registration }),
    [draft, positionCode],
  );
  const { formState, handleSubmit, trigger } = useForm({
    values,
    resetOptions: KEEP_CHECKS,
    resolver: zodResolver(defectFormSchema),
  });
  const { errors, isSubmitted } = formState;
  const mayBeTooLong = errors.description !== undefined || draft.description.length > LIMITS.noteLength;
  useEffect(() => {
    if (isSubmitted) void trigger();
    else if (mayBeTooLong) void trigger('description');
  }, [values, isSubmitted, mayBeTooLong, trigger]);

  // The report is of the place where it was started, wherever it is finished.
  const needsLocation = !kept && !seed?.fix;
  useEffect(() => {
    let isOpen = true;
    if (needsLocation) void readLocation().then((found) => (isOpen && found ? change({ fix: found }) : null));
    return () => {
      isOpen = false;
    };
  }, [needsLocation, change]);

  // A form that is left with nothing in it leaves no draft behind.
  useEffect(
    () => () => {
      const left = workspace.drafts.find(id);
      if (left?.kind === 'defect' && !describesAFault(left))
        workspace.discardDraft(id).catch(() => undefined);
    },
    [workspace, id],
  );

  const send = handleSubmit(async (fields) => {
    await workspace.reportDefect({ ...fields, id, inspectionId, lat: fix?.lat, lng: fix?.lng });
    showReport(id);
    guard.leaveSaved();
  });
  const leaveAfter = (work: () => Promise<void>) => (): void =>
    attempt.run(() => work().then(guard.leave).finally(guard.stay));

  return {
    draft,
    vehicle,
    positionCode,
    errors,
    change,
    send: () => attempt.run(send),
    keep: leaveAfter(() => workspace.saveDraft({ ...draft, isOpen: false })),
    discard: leaveAfter(() => workspace.discardDraft(id)),
    guard,
    isSending: attempt.isBusy,
    storageError: attempt.error ?? error,
  };
}

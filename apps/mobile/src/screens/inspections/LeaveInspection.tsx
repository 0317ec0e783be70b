import { t } from '@fleet-tyres/shared';
import { useState, type ReactElement } from 'react';
import { Callout } from '../../components/controls/Callout';
import { Question } from '../../components/controls/Sheet';
import { countUnreported } from '../../forms/inspection-draft';
import { useAttempt } from '../../hooks/useAttempt';
import type { LeaveGuard } from '../../hooks/useLeaveGuard';
import { useLive, useMe } from '../../hooks/useLive';
import { useWorkspace } from '../../providers/workspace';
import type { InspectionDraft } from '../../sync/drafts';

export function LeaveInspection({
  draft,
  guard,
}: {
  draft: InspectionDraft;
  guard: LeaveGuard;
}): ReactElement {
  const workspace = useWorkspace();
  const { run, error } = useAttempt();
  const [isWarned, setIsWarned] = useState(false);
  const unreported = countUnreported(draft, useMe().organisation, useLive(workspace.defects));
  const keep = (): void => run(() => workspace.saveDraft(draft).then(guard.leave));
  const discard = (): void => {
    if (unreported > 0 && !isWarned) setIsWarned(true);
    else run(() => workspace.discardDraft(draft.id).then(guard.leave));
  };
  return (
    <Question
      title={t(isWarned ? 'app.inspection.discardTitle' : 'app.leave.inspection')}
      help={t(isWarned ? 'app.inspection.discardHelp' : 'app.leave.draftHelp')}
      answers={[
        { label: t('app.leave.keep'), onPress: keep },
        {
          label: t(isWarned ? 'app.inspection.discardAnyway' : 'app.discard'),
          tone: 'danger',
          onPress: discard,
        },
      ]}
      closeLabel={t('app.leave.stay')}
      onClose={guard.stay}
    >
      <Callout message={unreported > 0 ? t('app.today.unreported', { count: unreported }) : null} />
      <Callout message={error} />
    </Question>
  );
}

import { severityRank, t } from '@fleet-tyres/shared';
import { useState, type ReactElement } from 'react';
import { Callout } from '../../components/controls/Callout';
import { Question } from '../../components/controls/Sheet';
import { Text } from '../../components/controls/Text';
import { reportsOf, unreportedReadings } from '../../forms/inspection-draft';
import { useAttempt } from '../../hooks/useAttempt';
import type { LeaveGuard } from '../../hooks/useLeaveGuard';
import { useLive, useMe } from '../../hooks/useLive';
import { useReadingEditor } from '../../hooks/useReadingEditor';
import { useShowReport } from '../../providers/last-report';
import { useWorkspace } from '../../providers/workspace';
import type { StepProps } from './StepScreen';
import { UnitQuestion } from './UnitQuestion';

export function LeaveInspection({ editor, guard }: StepProps & { guard: LeaveGuard }): ReactElement {
  const { draft } = editor;
  const workspace = useWorkspace();
  const showReport = useShowReport();
  const { run, error } = useAttempt();
  const [question, setQuestion] = useState<'leave' | 'discard' | 'unit'>('leave');
  const unreported = unreportedReadings(draft, useMe().organisation, useLive(workspace.defects));
  const reports = reportsOf(draft, unreported).sort(
    (a, b) => severityRank(b.severity) - severityRank(a.severity),
  );
  const doubted = unreported.find(({ doubtedUnit }) => doubtedUnit);
  const doubtedReading = draft.readings.find(({ id }) => id === doubted?.input.id);
  const editDoubted = useReadingEditor(editor, doubtedReading?.id ?? '');

  async function reportAll(): Promise<void> {
    const inputs = reports.map((report) => ({ ...report, id: workspace.newId() }));
    for (const input of inputs) await workspace.reportDefect(input);
    showReport(inputs[0]?.id ?? null);
    await workspace.saveDraft(draft);
    guard.leaveSaved();
  }
  const report = (): void => (doubted ? setQuestion('unit') : run(reportAll));
  const keep = (): void => run(() => workspace.saveDraft(draft).then(guard.leave));
  const isWarned = question === 'discard';
  const discard = (): void => {
    if (reports.length > 0 && !isWarned) setQuestion('discard');
    else run(() => workspace.discardDraft(draft.id).then(guard.leave));
  };

  if (question === 'unit' && doubtedReading && doubted?.doubtedUnit) {
    return (
      <UnitQuestion
        reading={doubtedReading}
        doubtedUnit={doubted.doubtedUnit}
        onEdit={editDoubted}
        onClose={() => setQuestion('leave')}
      />
    );
  }
  return (
    <Question
      title={t(isWarned ? 'app.inspection.discardTitle' : 'app.leave.inspection')}
      help={t(isWarned ? 'app.inspection.discardHelp' : 'app.leave.draftHelp')}
      answers={[
        ...(reports.length > 0
          ? [{ label: t('app.inspection.reportNow', { count: reports.length }), onPress: report }]
          : []),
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
      <Callout message={reports.length > 0 ? t('app.today.unreported', { count: reports.length }) : null}>
        {reports.map(({ positionCode, severity, description }) => (
          <Text key={positionCode} variant="small">
            {[positionCode, t(`severity.${severity}`), description].join(' · ')}
          </Text>
        ))}
      </Callout>
      <Callout message={error} />
    </Question>
  );
}

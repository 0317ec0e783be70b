import { assessInspection, measuredSummary, positionLabel, t, worstReading } from '@fleet-tyres/shared';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Callout } from '../../components/controls/Callout';
import { Card, Fact, Heading } from '../../components/controls/Card';
import { Column, Row } from '../../components/controls/Layout';
import { ReadingPill } from '../../components/fleet/ReadingPill';
import { Text } from '../../components/controls/Text';
import { savedFeedback } from '../../device/haptics';
import { describeFindings, describeLeftOver, unfinishedSteps } from '../../forms/finish-summary';
import { inspectionInputOf } from '../../forms/inspection-draft';
import { useAttempt } from '../../hooks/useAttempt';
import { useUnresolvedOn } from '../../hooks/useDefects';
import { useLive, useMe, useRecord } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { useWorkspace } from '../../providers/workspace';
import { describePlace } from './describe-place';
import { StepScreen, type StepProps } from './StepScreen';

export function SummaryStep({ editor, onSubmitted }: StepProps & { onSubmitted: () => void }): ReactElement {
  const { draft, change } = editor;
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const { user, organisation } = useMe();
  const { run, isBusy, error } = useAttempt();
  const vehicle = useRecord(workspace.vehicles, draft.vehicleId);
  const unfinished = unfinishedSteps(draft, organisation, vehicle);
  const input = inspectionInputOf(draft, organisation);
  const now = new Date(useNow()).toISOString();
  const { inspection, findings } = assessInspection(
    { ...input, finishedAt: now },
    {
      vehicle: { id: draft.vehicleId, orgId: user.orgId, registration: draft.registration },
      settings: organisation,
      defects: useLive(workspace.defects),
      author: user,
      receivedAt: now,
    },
  );
  const worst = worstReading(inspection.readings);
  const outcomes = describeFindings(findings);
  const cautions = describeLeftOver(inspection, findings, {
    tyres: vehicle?.tyres ?? [],
    unresolved: useUnresolvedOn(draft.vehicleId),
  });

  const submit = async (): Promise<void> => {
    await workspace.finishInspection(input);
    savedFeedback();
    onSubmitted();
    navigation.dispatch(StackActions.replace('InspectionRecord', { id: draft.id, isJustSaved: true }));
  };

  return (
    <StepScreen
      editor={editor}
      problem={error}
      next={{
        label: t('app.inspection.submit'),
        isBusy,
        disabled: isBusy || unfinished.length > 0,
        onPress: () => run(submit),
      }}
      subject={
        <Column grow gap={2}>
          <Text variant="title">{t('app.inspection.summary')}</Text>
          <Text tone="neutral">{measuredSummary(inspection.readings)}</Text>
        </Column>
      }
    >
      {unfinished.length > 0 && <Heading>{t('app.inspection.incomplete')}</Heading>}
      {unfinished.map(({ step, name, problem }) => (
        <Card key={step} onPress={() => void change({ step })}>
          <Text variant="strong">{name}</Text>
          <Text tone="danger">{problem}</Text>
        </Card>
      ))}
      {outcomes.map((outcome) => (
        <Callout key={outcome} message={outcome} />
      ))}
      {unfinished.length === 0 &&
        cautions.map((caution) => <Callout key={caution} tone="caution" message={caution} />)}
      {outcomes.length + cautions.length + unfinished.length === 0 && (
        <Callout tone="good" message={t('app.inspection.noDefects')} />
      )}
      {worst && (
        <Card>
          <Heading>{t('app.inspection.worst')}</Heading>
          <Row wrap>
            <ReadingPill status={worst.status} />
            <Text variant="strong">{positionLabel(worst.positionCode, draft.layoutCode)}</Text>
          </Row>
          <Text>{worst.reasons.join('. ') || t('app.inspection.allOk')}</Text>
        </Card>
      )}
      <Card>
        <Fact label={t('app.inspection.location')} value={describePlace(inspection)} />
      </Card>
    </StepScreen>
  );
}

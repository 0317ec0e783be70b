import { formatCount, readOdometer, t } from '@fleet-tyres/shared';
import { useState, type ReactElement } from 'react';
import { DoNotDrive } from '../../components/fleet/DoNotDrive';
import { Field } from '../../components/controls/Field';
import { Row } from '../../components/controls/Layout';
import { Question } from '../../components/controls/Sheet';
import { Text } from '../../components/controls/Text';
import { useRecord } from '../../hooks/useLive';
import { useWorkspace } from '../../providers/workspace';
import { doubtedOdometer } from '../../forms/inspection-draft';
import { StepScreen, type StepProps } from './StepScreen';

export function OdometerStep({ editor }: StepProps): ReactElement {
  const { draft, change } = editor;
  const vehicle = useRecord(useWorkspace().vehicles, draft.vehicleId);
  const previousKm = vehicle?.odometerKm ?? null;
  const slip = doubtedOdometer(draft, vehicle);
  const [isAsking, setIsAsking] = useState(false);
  const [hasTried, setHasTried] = useState(false);
  const { value: km, error } = readOdometer(draft.odometer);
  const previous = formatCount(previousKm ?? 0);

  const next = (): void => {
    setHasTried(true);
    if (slip) setIsAsking(true);
    else if (!error) void change({ step: 1 });
  };
  return (
    <StepScreen
      editor={editor}
      subject={
        <Row wrap grow>
          <Text variant="title">{t('app.inspection.odometerLabel')}</Text>
          <DoNotDrive vehicleId={draft.vehicleId} />
        </Row>
      }
      next={{ label: t('app.inspection.next'), onPress: next }}
    >
      <Field
        autoFocus
        label={t('app.inspection.odometer')}
        hint={
          previousKm === null
            ? t('app.inspection.odometerHelp')
            : t('app.inspection.previousOdometer', { km: previous })
        }
        error={hasTried ? error : undefined}
        value={draft.odometer}
        inputMode="numeric"
        onChangeText={(odometer) => void change({ odometer, isOdometerConfirmed: false })}
        onSubmitEditing={next}
      />
      {isAsking && slip && (
        <Question
          title={t(`app.inspection.odometerSlip.${slip}`)}
          help={t('app.inspection.odometerSlipHelp', { km: formatCount(km ?? 0), previous })}
          answers={[
            {
              label: t('app.inspection.odometerConfirm'),
              onPress: () => void change({ isOdometerConfirmed: true, step: 1 }),
            },
          ]}
          closeLabel={t('app.inspection.correct')}
          onClose={() => setIsAsking(false)}
        />
      )}
    </StepScreen>
  );
}

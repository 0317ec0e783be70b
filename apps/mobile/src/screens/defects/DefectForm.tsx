import {
  CATEGORIES,
  LIMITS,
  SEVERITIES,
  TONE_OF,
  countCharacters,
  positionName,
  t,
} from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Callout } from '../../components/controls/Callout';
import { Card } from '../../components/controls/Card';
import { Choices } from '../../components/controls/Choices';
import { Field } from '../../components/controls/Field';
import { Labelled } from '../../components/controls/Labelled';
import { PhotoInput } from '../../components/fleet/PhotoInput';
import { Body, Screen } from '../../components/controls/Screen';
import { Question } from '../../components/controls/Sheet';
import { TyreDiagram } from '../../components/fleet/TyreDiagram';
import { COMMON_FAULTS, commonFaultOf, withCommonFault } from '../../forms/defect-draft';
import { useDefectForm } from '../../hooks/useDefectForm';
import { useRecord } from '../../hooks/useLive';
import type { ScreenProps } from '../../navigation/routes';
import { useWorkspace } from '../../providers/workspace';
import { VehicleChoice } from './VehicleChoice';

const FAULT_OPTIONS = COMMON_FAULTS.map((value) => ({ value, label: t(`fault.${value}`) }));
const CATEGORY_OPTIONS = CATEGORIES.map((value) => ({ value, label: t(`category.${value}`) }));
const SEVERITY_OPTIONS = SEVERITIES.map((value) => ({
  value,
  label: t(`severity.${value}`),
  tone: TONE_OF[value],
}));

export function DefectForm({ route }: ScreenProps<'DefectForm'>): ReactElement {
  const form = useDefectForm(route.params.draftId, route.params.seed);
  const { draft, errors, guard } = form;
  const change = (changes: Partial<typeof draft>): void => void form.change(changes);
  const vehicle = useRecord(useWorkspace().vehicles, draft.vehicleId);
  const { positionCode, category, severity } = draft;
  // The field at fault may be scrolled out of sight, so the first error also stands by the button.
  const firstError = errors.vehicleId ?? errors.category ?? errors.severity ?? errors.description;

  return (
    <Screen
      title={t('app.defects.report')}
      footer={
        <>
          <Callout
            message={
              form.storageError ??
              (firstError?.message && t('app.defectForm.notReady', { reason: firstError.message }))
            }
          />
          <Button
            icon="send"
            label={t('app.defectForm.send')}
            isBusy={form.isSending || draft.isAwaitingPhoto}
            onPress={form.send}
          />
        </>
      }
    >
      <Body>
        <VehicleChoice
          draft={draft}
          error={errors.vehicleId?.message}
          onChange={(vehicleId) => change({ vehicleId, positionCode: null })}
        />
        <Choices
          label={t('app.defectForm.fault')}
          isGrid
          options={FAULT_OPTIONS}
          chosen={commonFaultOf(draft)}
          onPress={(fault) => change(withCommonFault(draft, fault))}
        />
        {vehicle && (
          <Labelled
            label={t('app.defectForm.tyre')}
            hint={positionCode ? `${positionCode} · ${positionName(positionCode)}` : undefined}
          >
            <Card>
              <TyreDiagram
                layoutCode={vehicle.layoutCode}
                chosen={positionCode}
                onPress={(code) => change({ positionCode: code === positionCode ? null : code })}
              />
            </Card>
          </Labelled>
        )}
        <PhotoInput
          ids={draft.photoIds}
          max={LIMITS.photosPerDefect}
          isAwaitingPhoto={draft.isAwaitingPhoto}
          onChange={form.change}
        />
        <Choices
          label={t('app.defectForm.severity')}
          options={SEVERITY_OPTIONS}
          chosen={severity}
          error={errors.severity?.message}
          onPress={(value) => change({ severity: value })}
        />
        <Choices
          label={t('app.defectForm.category')}
          isGrid
          options={CATEGORY_OPTIONS}
          chosen={category}
          error={errors.category?.message}
          onPress={(value) => change({ category: value })}
        />
        <Field
          multiline
          label={t('app.defectForm.description')}
          hint={`${countCharacters(draft.description)}/${LIMITS.noteLength}`}
          value={draft.description}
          error={errors.description?.message}
          onChangeText={(description) => change({ description })}
        />
      </Body>
      {guard.isAsking && (
        <Question
          title={t('app.leave.report')}
          help={t('app.leave.draftHelp')}
          answers={[
            { label: t('app.leave.keep'), onPress: form.keep },
            { label: t('app.discard'), tone: 'danger', onPress: form.discard },
          ]}
          closeLabel={t('app.leave.stay')}
          onClose={guard.stay}
        />
      )}
    </Screen>
  );
}

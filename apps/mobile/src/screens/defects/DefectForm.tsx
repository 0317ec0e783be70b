import {
  CATEGORIES,
  FAULT_DEFAULTS,
  LIMITS,
  SEVERITIES,
  TONE_OF,
  countCharacters,
  t,
} from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Callout } from '../../components/controls/Callout';
import { Choices } from '../../components/controls/Choices';
import { Field } from '../../components/controls/Field';
import { FaultChoices } from '../../components/fleet/FaultChoices';
import { PhotoInput } from '../../components/fleet/PhotoInput';
import { Body, Screen } from '../../components/controls/Screen';
import { Question } from '../../components/controls/Sheet';
import { withFault } from '../../forms/defect-draft';
import { useDefectForm } from '../../hooks/useDefectForm';
import type { ScreenProps } from '../../navigation/routes';
import { ReportSummary } from './ReportSummary';
import { TyreChoice } from './TyreChoice';
import { VehicleChoice } from './VehicleChoice';

const CATEGORY_OPTIONS = CATEGORIES.map((value) => ({ value, label: t(`category.${value}`) }));
const SEVERITY_OPTIONS = SEVERITIES.map((value) => ({
  value,
  label: t(`severity.${value}`),
  tone: TONE_OF[value],
}));

export function DefectForm({ route }: ScreenProps<'DefectForm'>): ReactElement {
  const form = useDefectForm(route.params.draftId, route.params.seed);
  const { draft, vehicle, positionCode, errors, guard, change } = form;
  const { fault, category, severity } = draft;
  const registration = vehicle?.registration ?? draft.registration;
  const isUnlisted = draft.vehicleId === null ? registration !== null : vehicle?.unlisted === true;
  const usualSeverity = fault && fault !== 'other' ? FAULT_DEFAULTS[fault].severity : severity;
  // One error at a time, so that each scrolls into view in its turn. A fault brings its category and severity.
  const vehicleError = errors.vehicleId?.message;
  const faultError = vehicleError ? undefined : errors.category && t('app.defectForm.chooseFault');
  const severityError = (vehicleError ?? faultError) ? undefined : errors.severity?.message;
  const reason = vehicleError ?? faultError ?? severityError ?? errors.description?.message;
  const problem = form.storageError ?? (reason && t('app.defectForm.notReady', { reason }));

  return (
    <Screen
      title={t('app.defects.report')}
      footer={
        <>
          <Callout message={problem} />
          {registration && !reason && (
            <ReportSummary
              registration={registration}
              positionCode={positionCode}
              layoutCode={vehicle?.layoutCode}
              severity={severity}
            />
          )}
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
          vehicle={vehicle}
          error={vehicleError}
          onChange={(chosen) => void change({ ...chosen, positionCode: null })}
        />
        <FaultChoices
          chosen={fault}
          error={faultError}
          onPress={(chosen) => void change((latest) => withFault(latest, chosen))}
        />
        {(isUnlisted || vehicle) && (
          <TyreChoice
            layoutCode={vehicle && !isUnlisted ? vehicle.layoutCode : null}
            chosen={positionCode}
            onChange={change}
          />
        )}
        <PhotoInput
          ids={draft.photoIds}
          rings={draft.rings}
          max={LIMITS.photosPerDefect}
          isAwaitingPhoto={draft.isAwaitingPhoto}
          onChange={change}
        />
        <Choices
          label={t('app.defectForm.severity')}
          options={SEVERITY_OPTIONS}
          chosen={severity}
          hint={
            usualSeverity && usualSeverity !== severity
              ? t('app.defectForm.usualSeverity', { severity: t(`severity.${usualSeverity}`) })
              : undefined
          }
          error={severityError}
          onPress={(chosen) => void change({ severity: chosen, isSeveritySuggested: false })}
        />
        <Choices
          label={t('app.defectForm.category')}
          isGrid
          options={CATEGORY_OPTIONS}
          chosen={category}
          onPress={(chosen) => void change({ category: chosen })}
        />
        <Field
          multiline
          label={t('app.defectForm.description')}
          hint={`${countCharacters(draft.description)}/${LIMITS.noteLength}`}
          value={draft.description}
          error={errors.description?.message}
          onChangeText={(description) => void change({ description })}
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

import {
  CATEGORIES,
  TONE_OF,
  correctedReport,
  mayCorrect,
  positionLabel,
  severitiesOffered,
  staysOnVehicle,
  t,
  withCorrection,
  type ActionContext,
  type ActionEntry,
} from '@fleet-tyres/shared';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Choices } from '../../components/controls/Choices';
import { Labelled } from '../../components/controls/Labelled';
import { Row } from '../../components/controls/Layout';
import { Text } from '../../components/controls/Text';
import { TyreDiagram } from '../../components/fleet/TyreDiagram';
import { VehiclePicker } from '../../components/fleet/VehiclePicker';
import type { ActionForm } from '../../hooks/useActionForm';

export function CorrectionFields({
  form,
  context,
}: {
  form: ActionForm;
  context: ActionContext;
}): ReactElement {
  const [isPickingVehicle, setIsPickingVehicle] = useState(false);
  const { user, defect } = context;
  const { changes } = form.draft;
  const { severity, category, positionCode, registration, layoutCode } = correctedReport(changes, context);
  const correct = (change: ActionEntry['changes']): void =>
    void form.change({ changes: withCorrection(changes, change, context) });
  const isPinned = staysOnVehicle(defect);

  return (
    <>
      <Choices
        label={t('history.field.severity')}
        options={severitiesOffered(user, defect).map((value) => ({
          value,
          label: t(`severity.${value}`),
          tone: TONE_OF[value],
        }))}
        chosen={severity}
        error={form.errors.changes}
        onPress={(value) => correct({ severity: value })}
      />
      {mayCorrect(user, defect) ? (
        <>
          <Choices
            isGrid
            label={t('history.field.category')}
            options={CATEGORIES.map((value) => ({ value, label: t(`category.${value}`) }))}
            chosen={category}
            onPress={(value) => correct({ category: value })}
          />
          <Labelled
            label={t('history.field.vehicleId')}
            hint={isPinned ? t('conflict.staysOnVehicle') : undefined}
          >
            <Row wrap style={{ justifyContent: 'space-between' }}>
              <Text variant="heading">{registration}</Text>
              {!isPinned && (
                <Button
                  kind="plain"
                  label={t(isPickingVehicle ? 'app.cancel' : 'app.defects.otherVehicle')}
                  onPress={() => setIsPickingVehicle(!isPickingVehicle)}
                />
              )}
            </Row>
            {isPickingVehicle && !isPinned && (
              <VehiclePicker
                onPick={(vehicleId) => {
                  setIsPickingVehicle(false);
                  correct({ vehicleId });
                }}
              />
            )}
          </Labelled>
          {layoutCode && (
            <Labelled
              label={t('history.field.positionCode')}
              hint={positionCode ? positionLabel(positionCode, layoutCode) : t('app.defects.noTyre')}
            >
              <TyreDiagram
                layoutCode={layoutCode}
                chosen={positionCode}
                onPress={(code) => correct({ positionCode: code === positionCode ? null : code })}
              />
            </Labelled>
          )}
        </>
      ) : (
        <Text variant="small" tone="neutral">
          {t('workshop.onlyRise')}
        </Text>
      )}
    </>
  );
}

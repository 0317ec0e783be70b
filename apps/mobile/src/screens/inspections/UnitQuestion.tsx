import { formatPressure, t, type GaugeUnit } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { Question } from '../../components/controls/Sheet';
import { confirmUnit } from '../../forms/reading-edits';
import type { EditReading } from '../../hooks/useReadingEditor';
import type { ReadingDraft } from '../../sync/drafts';

interface Props {
  reading: ReadingDraft;
  doubtedUnit: GaugeUnit;
  onEdit: EditReading;
  onClose: () => void;
}

/** Asks about a pressure that looks like another unit, before it can fail a sound tyre. */
export function UnitQuestion({ reading, doubtedUnit, onEdit, onClose }: Props): ReactElement {
  const figure = reading.pressure.trim();
  const pressure = `${figure} ${reading.pressureUnit}`;
  const answer = (unit: GaugeUnit) => (): void => {
    onClose();
    void onEdit(confirmUnit(unit));
  };
  return (
    <Question
      title={t('app.inspection.unitTitle', { unit: doubtedUnit })}
      help={t('app.inspection.unitHelp', {
        code: reading.position.code,
        pressure,
        target: formatPressure(reading.position.targetKpa, reading.pressureUnit),
      })}
      answers={[
        {
          label: t('app.inspection.unitUse', { pressure: `${figure} ${doubtedUnit}` }),
          onPress: answer(doubtedUnit),
        },
        { label: t('app.inspection.unitKeep', { pressure }), onPress: answer(reading.pressureUnit) },
      ]}
      closeLabel={t('app.inspection.correct')}
      onClose={onClose}
    />
  );
}

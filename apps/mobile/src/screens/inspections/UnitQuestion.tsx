import { formatPressure, t, type PressureUnit } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { Question } from '../../components/controls/Sheet';
import { retypedIn } from '../../forms/reading-draft';
import type { ReadingDraft } from '../../sync/drafts';
import type { EditReading } from './Measurements';

interface Props {
  reading: ReadingDraft;
  doubtedUnit: PressureUnit | 'bar';
  onEdit: EditReading;
  onClose: () => void;
}

/** Asks about a pressure that looks like another unit, before it can fail a sound tyre. */
export function UnitQuestion({ reading, doubtedUnit, onEdit, onClose }: Props): ReactElement {
  const figure = reading.pressure.trim();
  const pressure = `${figure} ${reading.pressureUnit}`;
  const answer = (changes: Partial<ReadingDraft>) => (): void => {
    onClose();
    void onEdit(
      { ...changes, isPressureConfirmed: true },
      changes.pressureUnit && { unit: changes.pressureUnit },
    );
  };
  return (
    <Question
      title={t('app.inspection.unitTitle', { unit: doubtedUnit })}
      help={t('app.inspection.unitHelp', {
        pressure,
        target: formatPressure(reading.position.targetKpa, reading.pressureUnit),
      })}
      answers={[
        {
          label: t('app.inspection.unitUse', { pressure: `${figure} ${doubtedUnit}` }),
          onPress: answer(retypedIn(doubtedUnit, reading)),
        },
        { label: t('app.inspection.unitKeep', { pressure }), onPress: answer({}) },
      ]}
      closeLabel={t('app.inspection.correct')}
      onClose={onClose}
    />
  );
}

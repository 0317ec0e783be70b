import { formatPressure, pressureUnitSchema, t } from '@fleet-tyres/shared';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/controls/Card';
import { Chip } from '../../components/controls/Chip';
import { Field, type FieldHandle } from '../../components/controls/Field';
import { Labelled } from '../../components/controls/Labelled';
import { Column, Row } from '../../components/controls/Layout';
import { Toggle } from '../../components/controls/Toggle';
import { isWholeTread, pressureShownIn, type CheckedReading } from '../../forms/reading-draft';
import { setSameTread, showsOneTread, switchUnit, typePressure, typeTread } from '../../forms/reading-edits';
import type { EditReading } from '../../hooks/useReadingEditor';
import type { InspectionDraft, ReadingDraft } from '../../sync/drafts';
import { FONT } from '../../theme';

/** Long enough for a second decimal to land in the same field and be refused, not spill into the next. */
const MOVE_ON_MS = 600;
const TREAD_LABELS = ['inner', 'centre', 'outer'] as const;
const PRESSURE = 3;

interface Props {
  draft: InspectionDraft;
  reading: ReadingDraft;
  errors: CheckedReading['errors'];
  onEdit: EditReading;
  /** Return was pressed on the last field. */
  onDone: () => void;
}

/** A tyre's treads and pressure. The focus moves on by itself. */
export function Measurements({ draft, reading, errors, onEdit, onDone }: Props): ReactElement {
  const { treads, position } = reading;
  const { unit } = draft;
  const fields = useRef<(FieldHandle | null)[]>([]);
  const moveOn = useRef<ReturnType<typeof setTimeout>>(undefined);
  const stayPut = (): void => clearTimeout(moveOn.current);
  useEffect(() => () => clearTimeout(moveOn.current), []);

  const isSame = showsOneTread(reading, draft);
  const focusAfter = (index: number): void => fields.current[isSame ? PRESSURE : index + 1]?.focus();

  const enterTread = (index: number, text: string): void => {
    void onEdit(typeTread(index, text));
    stayPut();
    if (isWholeTread(text)) moveOn.current = setTimeout(() => focusAfter(index), MOVE_ON_MS);
  };
  const setSame = (isOn: boolean): void => {
    void onEdit(setSameTread(isOn));
    const wrong = errors.treads.findIndex(Boolean);
    fields.current[wrong >= 0 ? wrong : isOn && treads.some(Boolean) ? PRESSURE : 0]?.focus();
  };

  return (
    <Card>
      <Labelled label={t('app.inspection.treadAll')} error={errors.treads.find(Boolean)}>
        <Row style={styles.top}>
          {TREAD_LABELS.slice(0, isSame ? 1 : 3).map((label, index) => (
            <Column grow key={label}>
              <Field
                ref={(field) => void (fields.current[index] = field)}
                autoFocus={index === 0 && treads[0] === ''}
                label={t(`app.inspection.across.${isSame ? 'all' : label}`)}
                aria-label={
                  isSame
                    ? t('app.inspection.treadAll')
                    : t('app.inspection.treadAt', { place: t(`app.inspection.across.${label}`) })
                }
                value={treads[index]}
                isInvalid={Boolean(errors.treads[index])}
                inputMode="decimal"
                submitBehavior="submit"
                onChangeText={(text) => enterTread(index, text)}
                onSubmitEditing={() => focusAfter(index)}
                onBlur={stayPut}
                style={styles.number}
              />
            </Column>
          ))}
        </Row>
        <Toggle label={t('app.inspection.sameTread')} isOn={isSame} onChange={setSame} />
      </Labelled>
      <Row style={styles.top}>
        <Column grow>
          <Field
            ref={(field) => void (fields.current[PRESSURE] = field)}
            label={t('app.inspection.pressureIn', { unit })}
            hint={t('app.inspection.target', { pressure: formatPressure(position.targetKpa, unit) })}
            value={pressureShownIn(unit, reading)}
            error={errors.pressure}
            inputMode="decimal"
            submitBehavior="submit"
            onChangeText={(pressure) => void onEdit(typePressure(pressure))}
            onSubmitEditing={onDone}
            style={styles.number}
          />
        </Column>
        <Row gap={4} role="radiogroup" aria-label={t('app.inspection.unit')} style={styles.units}>
          {pressureUnitSchema.options.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={option}
              isChosen={option === unit}
              onPress={() => void onEdit(switchUnit(option))}
            />
          ))}
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  number: { fontFamily: FONT.bold, fontSize: 22 },
  units: { marginTop: 25 },
});

import { formatPressure, pressureUnitSchema, t, type PressureUnit } from '@fleet-tyres/shared';
import { createRef, memo, useEffect, useRef, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/controls/Card';
import { Chip } from '../../components/controls/Chip';
import { Field, type FieldHandle } from '../../components/controls/Field';
import { Labelled } from '../../components/controls/Labelled';
import { Column, Row } from '../../components/controls/Layout';
import { Pinned } from '../../components/controls/Text';
import { Toggle } from '../../components/controls/Toggle';
import { isWholeTread, pressureShownIn, type CheckedReading } from '../../forms/reading-draft';
import { setSameTread, showsOneTread, switchUnit, typePressure, typeTread } from '../../forms/reading-edits';
import type { EditReading } from '../../hooks/useReadingEditor';
import { useStableCallback } from '../../hooks/useStableCallback';
import type { InspectionDraft, ReadingDraft } from '../../sync/drafts';
import { FONT } from '../../theme';

/** Long enough for a second decimal to land in the same field and be refused, not spill into the next. */
const MOVE_ON_MS = 600;
const PLACES = ['inner', 'centre', 'outer'] as const;
const PRESSURE = PLACES.length;
const FIGURE = { inputMode: 'decimal', submitBehavior: 'submit' } as const;

interface TreadProps {
  ref: Ref<FieldHandle> | undefined;
  index: number;
  place: (typeof PLACES)[number] | 'all';
  text: string | undefined;
  isInvalid: boolean;
  onType: (index: number, text: string) => void;
  onReturn: (index: number) => void;
  onBlur: () => void;
}

const Tread = memo(function Tread({
  index,
  place,
  text,
  onType,
  onReturn,
  ...field
}: TreadProps): ReactElement {
  const label = t(`app.inspection.across.${place}`);
  return (
    <Column grow>
      <Field
        {...FIGURE}
        {...field}
        autoFocus={index === 0 && text === ''}
        label={label}
        aria-label={
          place === 'all' ? t('app.inspection.treadAll') : t('app.inspection.treadAt', { place: label })
        }
        value={text}
        onChangeText={(typed) => onType(index, typed)}
        onSubmitEditing={() => onReturn(index)}
        style={styles.number}
      />
    </Column>
  );
});

interface PressureProps {
  ref: Ref<FieldHandle> | undefined;
  text: string;
  unit: PressureUnit;
  targetKpa: number;
  error: string | undefined;
  onEdit: EditReading;
  onReturn: () => void;
}

const Pressure = memo(function Pressure({
  text,
  unit,
  targetKpa,
  onEdit,
  onReturn,
  ...field
}: PressureProps): ReactElement {
  return (
    <Row style={styles.top}>
      <Column grow>
        <Field
          {...FIGURE}
          {...field}
          label={t('app.inspection.pressureIn', { unit })}
          hint={t('app.inspection.target', { pressure: formatPressure(targetKpa, unit) })}
          value={text}
          onChangeText={(typed) => void onEdit(typePressure(typed))}
          onSubmitEditing={() => onReturn()}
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
  );
});

interface Props {
  draft: InspectionDraft;
  reading: ReadingDraft;
  errors: CheckedReading['errors'];
  onEdit: EditReading;
  /** Return was pressed on the last field. */
  onDone: () => void;
}

/** A tyre's treads and pressure. The focus moves on by itself, and a key draws only its own field again. */
export function Measurements({ draft, reading, errors, onEdit, onDone }: Props): ReactElement {
  const { treads, position } = reading;
  const [fields] = useState(() => Array.from({ length: PRESSURE + 1 }, () => createRef<FieldHandle>()));
  const moveOn = useRef<ReturnType<typeof setTimeout>>(undefined);
  const stayPut = useStableCallback(() => clearTimeout(moveOn.current));
  useEffect(() => stayPut, [stayPut]);

  const isSame = showsOneTread(reading, draft);
  const focus = (index: number): void => fields[index]?.current?.focus();
  const focusAfter = useStableCallback((index: number) => focus(isSame ? PRESSURE : index + 1));
  const enterTread = useStableCallback((index: number, text: string): void => {
    void onEdit(typeTread(index, text));
    stayPut();
    if (isWholeTread(text)) moveOn.current = setTimeout(() => focusAfter(index), MOVE_ON_MS);
  });
  const setSame = (isOn: boolean): void => {
    void onEdit(setSameTread(isOn));
    const wrong = errors.treads.findIndex(Boolean);
    focus(wrong >= 0 ? wrong : isOn && treads.some(Boolean) ? PRESSURE : 0);
  };

  return (
    <Card>
      <Labelled label={t('app.inspection.treadAll')} error={errors.treads.find(Boolean)}>
        {/* Three labels share a line, so they grow less than other text. */}
        <Pinned>
          <Row style={styles.top}>
            {(isSame ? (['all'] as const) : PLACES).map((place, index) => (
              <Tread
                key={index}
                ref={fields[index]}
                index={index}
                place={place}
                text={treads[index]}
                isInvalid={Boolean(errors.treads[index])}
                onType={enterTread}
                onReturn={focusAfter}
                onBlur={stayPut}
              />
            ))}
          </Row>
        </Pinned>
        <Toggle label={t('app.inspection.sameTread')} isOn={isSame} onChange={setSame} />
      </Labelled>
      <Pressure
        ref={fields[PRESSURE]}
        text={pressureShownIn(draft.unit, reading)}
        unit={draft.unit}
        targetKpa={position.targetKpa}
        error={errors.pressure}
        onEdit={onEdit}
        onReturn={useStableCallback(onDone)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  number: { fontFamily: FONT.bold, fontSize: 22 },
  units: { marginTop: 25 },
});

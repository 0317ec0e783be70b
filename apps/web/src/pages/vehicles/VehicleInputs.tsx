import {
  LAYOUT_CODES,
  VEHICLE_TYPES,
  axlesOf,
  layoutName,
  t,
  usualValues,
  withSuggestion,
  type PressureUnit,
  type SuggestedValues,
  type VehicleControls,
  type VehicleType,
  type VehicleValues,
} from '@fleet-tyres/shared';
import { Form, Input, Radio, Select } from 'antd';
import { useId, useState, type ReactNode } from 'react';
import { useDepots } from '../../hooks/useRecords';

export const TYPE_OPTIONS = VEHICLE_TYPES.map((value) => ({ value, label: t(`vehicleType.${value}`) }));
export const LAYOUT_OPTIONS = LAYOUT_CODES.map((value) => ({
  value,
  label: `${layoutName(value)} (${value})`,
}));

interface TargetsProps {
  unit: PressureUnit;
  value?: string[];
  onChange?: (targets: string[]) => void;
}

function AxleTargets({ unit, value = [], onChange }: TargetsProps): ReactNode {
  const id = useId();
  const layoutCode = Form.useWatch<string | undefined>('layoutCode') ?? '';
  return axlesOf(layoutCode).map((_, index) => (
    <Form.Item
      key={index}
      label={t('vehicleForm.target', { axle: index + 1, unit })}
      htmlFor={`${id}${index}`}
      style={{ marginBottom: 8 }}
    >
      <Input
        id={`${id}${index}`}
        className="short"
        inputMode="decimal"
        autoComplete="off"
        value={value[index]}
        onChange={({ target }) =>
          onChange?.(value.map((text, place) => (place === index ? target.value : text)))
        }
      />
    </Form.Item>
  ));
}

interface Props {
  initialValues: VehicleValues;
  unit: PressureUnit;
  /** Its layout and pressures are not yet anyone's own figures, so a type may suggest others. */
  isSuggesting: boolean;
}

export function VehicleInputs({ initialValues, unit, isSuggesting }: Props): ReactNode {
  const form = Form.useFormInstance<VehicleValues>();
  const [suggested, setSuggested] = useState<SuggestedValues>(initialValues);
  const depotOptions = useDepots()
    .data?.filter(({ id, active }) => active || id === initialValues.depotId)
    .map(({ id, name }) => ({ value: id, label: name }));

  function suggest(type: VehicleType): void {
    if (!isSuggesting) return;
    const usual = usualValues(type, unit);
    form.setFieldsValue(withSuggestion(form.getFieldsValue(), suggested, usual));
    setSuggested(usual);
  }

  const controls: VehicleControls<{ label: string | null; input: ReactNode }> = {
    registration: { label: t('vehicleForm.registration'), input: <Input autoFocus autoComplete="off" /> },
    fleetNumber: { label: t('vehicleForm.fleetNumber'), input: <Input autoComplete="off" /> },
    depotId: {
      label: t('vehicleForm.depot'),
      input: <Select options={depotOptions} showSearch={{ optionFilterProp: 'label' }} />,
    },
    type: {
      label: t('vehicleForm.type'),
      input: (
        <Radio.Group
          aria-label={t('vehicleForm.type')}
          options={TYPE_OPTIONS}
          onChange={({ target }) => suggest(target.value as VehicleType)}
        />
      ),
    },
    layoutCode: {
      label: t('vehicleForm.layout'),
      input: <Select options={LAYOUT_OPTIONS} virtual={false} />,
    },
    targets: { label: null, input: <AxleTargets unit={unit} /> },
  };
  return Object.entries(controls).map(([name, { label, input }]) => (
    <Form.Item key={name} name={name} label={label}>
      {input}
    </Form.Item>
  ));
}

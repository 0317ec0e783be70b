import {
  VEHICLE_TYPES,
  axlesOf,
  t,
  usualValues,
  withSuggestion,
  type PressureUnit,
  type SuggestedValues,
  type VehicleControls,
  type VehicleFields,
  type VehicleType,
  type VehicleValues,
} from '@fleet-tyres/shared';
import { cloneDeep } from 'es-toolkit';
import { Fragment, useState, type ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { Choices } from '../../components/controls/Choices';
import { FormChoice, FormField } from '../../components/controls/FormField';
import { useLive } from '../../hooks/useLive';
import { useWorkspace } from '../../providers/workspace';
import { LayoutChoice } from './LayoutChoice';

const TYPE_OPTIONS = VEHICLE_TYPES.map((value) => ({ value, label: t(`vehicleType.${value}`) }));
const CODE_ENTRY = { autoCapitalize: 'characters', autoCorrect: false } as const;

interface Props {
  form: UseFormReturn<VehicleValues, unknown, VehicleFields>;
  unit: PressureUnit;
  /** Its layout and pressures are not yet anyone's own figures, so a type may suggest others. */
  isSuggesting: boolean;
}

export function VehicleInputs({ form, unit, isSuggesting }: Props): ReactElement[] {
  const { control, formState, getValues, setValue } = form;
  const { field: type } = useController({ control, name: 'type' });
  const { field: layout } = useController({ control, name: 'layoutCode' });
  const [suggested, setSuggested] = useState<SuggestedValues>(() => cloneDeep(getValues()));
  const depotOptions = useLive(useWorkspace().depots)
    .filter((depot) => depot.active || depot.id === formState.defaultValues?.depotId)
    .map((depot) => ({ value: depot.id, label: depot.name }));

  function chooseType(chosen: VehicleType): void {
    type.onChange(chosen);
    if (!isSuggesting || chosen === type.value) return;
    const usual = usualValues(chosen, unit);
    const { layoutCode, targets } = withSuggestion(getValues(), suggested, usual);
    setValue('layoutCode', layoutCode);
    targets.forEach((target, index) => setValue(`targets.${index}`, target));
    setSuggested(usual);
  }

  const controls: VehicleControls<ReactElement | ReactElement[]> = {
    registration: (
      <FormField
        control={control}
        name="registration"
        label={t('vehicleForm.registration')}
        {...CODE_ENTRY}
        autoFocus={!formState.defaultValues?.registration}
      />
    ),
    fleetNumber: (
      <FormField control={control} name="fleetNumber" label={t('vehicleForm.fleetNumber')} {...CODE_ENTRY} />
    ),
    depotId: (
      <FormChoice control={control} name="depotId" label={t('vehicleForm.depot')} options={depotOptions} />
    ),
    type: (
      <Choices
        label={t('vehicleForm.type')}
        options={TYPE_OPTIONS}
        chosen={type.value}
        onPress={chooseType}
      />
    ),
    layoutCode: <LayoutChoice chosen={layout.value} onPress={layout.onChange} />,
    targets: axlesOf(layout.value).map((_, index) => (
      <FormField
        key={index}
        control={control}
        name={`targets.${index}`}
        label={t('vehicleForm.target', { axle: index + 1, unit })}
        inputMode="decimal"
      />
    )),
  };
  return Object.entries(controls).map(([name, element]) => <Fragment key={name}>{element}</Fragment>);
}

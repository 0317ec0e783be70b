import { VEHICLE_TYPES, axlesOf, isRefusal, t, type Vehicle } from '@fleet-tyres/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { FormChoice, FormField } from '../../components/controls/FormField';
import { FormScreen } from '../../components/controls/FormScreen';
import { WithVehicle } from '../../components/fleet/WithVehicle';
import { prefilledValues, valuesOf, vehicleFormSchema, type CheckedVehicle } from '../../forms/vehicle-form';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLive, useMe } from '../../hooks/useLive';
import type { ScreenProps } from '../../navigation/routes';
import { useWorkspace } from '../../providers/workspace';
import { DeleteVehicle } from './DeleteVehicle';
import { LayoutChoice } from './LayoutChoice';

const TYPE_OPTIONS = VEHICLE_TYPES.map((value) => ({ value, label: t(`vehicleType.${value}`) }));

function Form({ vehicle }: { vehicle?: Vehicle }): ReactElement {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const depots = useLive(workspace.depots);
  const { user, organisation } = useMe();
  const unit = organisation.pressureUnit;
  const [{ id, defaultValues }] = useState(() => ({
    id: vehicle?.id ?? workspace.newId(),
    defaultValues: vehicle
      ? valuesOf(vehicle, unit)
      : prefilledValues(workspace.vehicles.get(), depots, user, unit),
  }));
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues,
    resolver: zodResolver(vehicleFormSchema(unit, vehicle)),
  });
  const { field: layout } = useController({ control, name: 'layoutCode' });
  const guard = useLeaveGuard(formState.isDirty);

  async function save(fields: CheckedVehicle): Promise<void> {
    try {
      await workspace.saveVehicle({ ...fields, id });
      guard.leaveSaved();
    } catch (error) {
      if (!isRefusal(error, 'registration_used')) throw error;
      setError('registration', { message: error.message }, { shouldFocus: true });
    }
  }
  const leaveToList = (): void => {
    guard.release();
    navigation.navigate('Tabs', { screen: 'Vehicles' }, { pop: true });
  };
  const depotOptions = depots
    .filter((depot) => depot.active || depot.id === vehicle?.depotId)
    .map((depot) => ({ value: depot.id, label: depot.name }));

  return (
    <FormScreen
      title={t(vehicle ? 'app.vehicles.form.editTitle' : 'app.vehicles.add')}
      guard={guard}
      errors={formState.errors}
      onSave={handleSubmit(save)}
    >
      <FormField
        control={control}
        name="registration"
        label={t('app.vehicles.form.registration')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={!vehicle}
      />
      <FormField
        control={control}
        name="fleetNumber"
        label={t('app.vehicles.form.fleetNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormChoice
        control={control}
        name="depotId"
        label={t('app.vehicles.form.depot')}
        options={depotOptions}
      />
      <FormChoice control={control} name="type" label={t('app.vehicles.form.type')} options={TYPE_OPTIONS} />
      <LayoutChoice chosen={layout.value} onPress={layout.onChange} />
      {axlesOf(layout.value).map((_, index) => (
        <FormField
          key={index}
          control={control}
          name={`targets.${index}`}
          label={t('app.vehicles.form.target', { axle: index + 1, unit })}
          inputMode="decimal"
        />
      ))}
      {vehicle && <DeleteVehicle vehicle={vehicle} onDeleted={leaveToList} />}
    </FormScreen>
  );
}

export function VehicleForm({ route }: ScreenProps<'VehicleForm'>): ReactElement {
  const { id } = route.params;
  return id ? <WithVehicle id={id}>{(vehicle) => <Form vehicle={vehicle} />}</WithVehicle> : <Form />;
}

import {
  isRefusal,
  mergeVehicleEdit,
  newVehicleValues,
  registrationKey,
  vehicleFormSchema,
  vehicleFormTitle,
  vehicleValuesOf,
  type Vehicle,
  type VehicleFields,
} from '@fleet-tyres/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormScreen } from '../../components/controls/FormScreen';
import { WithVehicle } from '../../components/fleet/WithVehicle';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { ScreenProps } from '../../navigation/routes';
import { useWorkspace } from '../../providers/workspace';
import { DeleteVehicle } from './DeleteVehicle';
import { RestoreVehicle } from './RestoreVehicle';
import { VehicleInputs } from './VehicleInputs';

function Form({ vehicle }: { vehicle?: Vehicle }): ReactElement {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const [archived, setArchived] = useState<Vehicle | null>(null);
  const [{ id, opened, unit, defaultValues }] = useState(() => {
    const { user, organisation } = workspace.me.get();
    return {
      id: vehicle?.id ?? workspace.newId(),
      opened: vehicle,
      unit: organisation.pressureUnit,
      defaultValues: vehicle
        ? vehicleValuesOf(vehicle, organisation.pressureUnit)
        : newVehicleValues(workspace.vehicles.get(), workspace.depots.get(), user, organisation.pressureUnit),
    };
  });
  const form = useForm({ defaultValues, resolver: zodResolver(vehicleFormSchema(unit, opened)) });
  const guard = useLeaveGuard(form.formState.isDirty);

  async function save(entered: VehicleFields): Promise<void> {
    const key = registrationKey(entered.registration);
    const holder = opened
      ? undefined
      : workspace.vehicles.get().find((other) => registrationKey(other.registration) === key);
    if (holder?.archived) return setArchived(holder);
    // A colleague's edit may have arrived since the form opened.
    const fields = opened && vehicle ? mergeVehicleEdit(opened, entered, vehicle) : entered;
    try {
      await workspace.saveVehicle({ ...fields, id: holder?.unlisted ? holder.id : id });
      guard.leaveSaved();
    } catch (error) {
      if (!isRefusal(error, 'registration_used')) throw error;
      form.setError('registration', { message: error.message }, { shouldFocus: true });
    }
  }
  const leaveToList = (): void => {
    guard.release();
    navigation.navigate('Tabs', { screen: 'Vehicles' }, { pop: true });
  };
  const showRestored = (): void => {
    guard.release();
    navigation.dispatch(StackActions.replace('VehicleDetail', { id: archived?.id }));
  };

  return (
    <FormScreen
      title={vehicleFormTitle(opened)}
      guard={guard}
      errors={form.formState.errors}
      onSave={form.handleSubmit(save)}
    >
      <VehicleInputs form={form} unit={unit} isSuggesting={!opened || opened.unlisted} />
      {vehicle && <DeleteVehicle vehicle={vehicle} onDeleted={leaveToList} />}
      {archived && (
        <RestoreVehicle vehicle={archived} onRestored={showRestored} onClose={() => setArchived(null)} />
      )}
    </FormScreen>
  );
}

export function VehicleForm({ route }: ScreenProps<'VehicleForm'>): ReactElement {
  const { id } = route.params;
  return id ? <WithVehicle id={id}>{(vehicle) => <Form vehicle={vehicle} />}</WithVehicle> : <Form />;
}

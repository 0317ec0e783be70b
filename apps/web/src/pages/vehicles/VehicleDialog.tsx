import {
  differingFields,
  isRefusal,
  newVehicleValues,
  t,
  vehicleFormSchema,
  vehicleFormTitle,
  vehicleValuesOf,
  type Depot,
  type Vehicle,
  type VehicleFields,
} from '@fleet-tyres/shared';
import { App } from 'antd';
import { useRef, useState, type ReactNode } from 'react';
import { v4 } from 'uuid';
import { api } from '../../api/session';
import { FormDialog } from '../../components/FormDialog';
import { useMe } from '../../hooks/useMe';
import { useQuestion } from '../../hooks/useQuestion';
import { saveVehicleEdit, vehicleHolding } from './save-vehicle';
import { VehicleInputs } from './VehicleInputs';

interface Props {
  /** Absent for a new one. */
  vehicle?: Vehicle;
  /** A new one starts in one of these. */
  depots?: Depot[];
  onClose: () => void;
}

export default function VehicleDialog({ vehicle, depots = [], onClose }: Props): ReactNode {
  const { user, organisation } = useMe();
  const { message } = App.useApp();
  const ask = useQuestion();
  const [{ id, opened, unit, initialValues }] = useState(() => ({
    id: vehicle?.id ?? v4(),
    opened: vehicle,
    unit: organisation.pressureUnit,
    initialValues: vehicle
      ? vehicleValuesOf(vehicle, organisation.pressureUnit)
      : newVehicleValues([], depots, user, organisation.pressureUnit),
  }));
  // The server may hold any of these, if only its reply was lost.
  const tried = useRef<VehicleFields[]>([]);

  /** An archived vehicle with this registration can be restored, and a "Not listed" one is completed. */
  async function takeOverHolder(entry: VehicleFields, refusal: unknown): Promise<Vehicle> {
    const holder = isRefusal(refusal, 'registration_used')
      ? await vehicleHolding(entry.registration)
      : undefined;
    if (holder?.unlisted && !holder.archived) return saveVehicleEdit(holder.id, entry, [holder]);
    if (!holder?.archived) throw refusal;
    const title = t('vehicleForm.archivedTitle', { registration: holder.registration });
    if (!(await ask({ title, detail: t('vehicleForm.archivedHelp'), confirm: t('vehicleForm.restore') })))
      throw refusal;
    return api.restoreVehicle({ params: { id: holder.id } });
  }

  const add = (entry: VehicleFields): Promise<Vehicle> =>
    api.addVehicle({ body: { ...entry, id, updatedAt: new Date().toISOString() } }).then(
      // Adding an id again changes nothing, so a correction has to follow as an edit.
      (added) =>
        differingFields(added, entry).length > 0 ? saveVehicleEdit(id, entry, tried.current) : added,
      (error: unknown) => takeOverHolder(entry, error),
    );

  async function save(entry: VehicleFields): Promise<void> {
    tried.current.push(entry);
    const { registration } = await (opened
      ? saveVehicleEdit(id, entry, [opened, ...tried.current])
      : add(entry));
    void message.success(t(opened ? 'portal.saved' : 'portal.vehicles.added', { registration }));
  }

  return (
    <FormDialog
      title={vehicleFormTitle(opened)}
      initialValues={initialValues}
      schema={vehicleFormSchema(unit, opened)}
      save={save}
      onClose={onClose}
    >
      <VehicleInputs initialValues={initialValues} unit={unit} isSuggesting={!opened || opened.unlisted} />
    </FormDialog>
  );
}

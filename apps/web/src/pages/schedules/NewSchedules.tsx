import { LIMITS, derivedId, idSchema, scheduleInputSchema, t } from '@fleet-tyres/shared';
import { App, Form, Input } from 'antd';
import { useState, type ReactNode } from 'react';
import { v4 } from 'uuid';
import { z } from 'zod';
import { api } from '../../api/session';
import { FormDialog } from '../../components/FormDialog';
import { DepotPicker, VehiclePicker } from '../../components/pickers';
import { typedNumber } from '../../hooks/useCheckedForm';
import { useMe } from '../../hooks/useMe';
import { useVehicles } from '../../hooks/useRecords';
import { AssigneeField } from './AssigneeField';

const planSchema = z.object({
  vehicleIds: z.array(idSchema).min(1, t('invalid.vehicle')),
  ...scheduleInputSchema.omit({ id: true, vehicleId: true }).shape,
});

function WholeDepot(): ReactNode {
  const form = Form.useFormInstance<{ vehicleIds: string[] }>();
  const { data: fleet = [] } = useVehicles();
  function add(depotId: string | null): void {
    const ids = fleet
      .filter((vehicle) => vehicle.depotId === depotId && !vehicle.archived)
      .map(({ id }) => id);
    form.setFieldValue('vehicleIds', [...new Set([...form.getFieldsValue().vehicleIds, ...ids])]);
  }
  const label = t('portal.schedules.wholeDepot');
  return (
    <Form.Item>
      <DepotPicker<string | null>
        activeOnly
        aria-label={label}
        placeholder={label}
        value={null}
        onChange={add}
      />
    </Form.Item>
  );
}

interface Props {
  /** A vehicle to start with. */
  vehicleId: string | undefined;
  onClose: () => void;
}

export function NewSchedules({ vehicleId: first, onClose }: Props): ReactNode {
  const { today } = useMe();
  const { message } = App.useApp();
  // Ids come from the dialog and the vehicle, so that trying again after a failure doubles nothing.
  const [planId] = useState(() => v4());

  async function save({ vehicleIds, ...plan }: z.infer<typeof planSchema>): Promise<void> {
    const items = vehicleIds.map((vehicleId) => ({ ...plan, vehicleId, id: derivedId(planId, vehicleId) }));
    for (let start = 0; start < items.length; start += LIMITS.schedulesPerCall)
      await api.addSchedules({ body: { items: items.slice(start, start + LIMITS.schedulesPerCall) } });
    void message.success(t('portal.schedules.created', { count: items.length }));
  }

  return (
    <FormDialog
      title={t('portal.schedules.create')}
      confirm={t('portal.schedules.confirm')}
      initialValues={{
        vehicleIds: first ? [first] : [],
        dueDate: today,
        assigneeId: null,
        repeatDays: '',
      }}
      schema={planSchema}
      prepare={(values) => ({ ...values, repeatDays: typedNumber(values.repeatDays) })}
      save={save}
      onClose={onClose}
    >
      <Form.Item name="vehicleIds" label={t('portal.vehicles.title')}>
        <VehiclePicker
          inServiceOnly
          mode="multiple"
          allowClear
          maxTagCount={8}
          placeholder={t('portal.vehicles.search')}
        />
      </Form.Item>
      <WholeDepot />
      <Form.Item name="dueDate" label={t('portal.schedules.dueDate')}>
        <Input type="date" className="short" />
      </Form.Item>
      <AssigneeField />
      <Form.Item name="repeatDays" label={t('portal.schedules.repeatDays')}>
        <Input inputMode="numeric" className="short" />
      </Form.Item>
    </FormDialog>
  );
}

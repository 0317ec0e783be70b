import { formatDate, planSchedules, plannedVehicles, t, type Schedule } from '@fleet-tyres/shared';
import { Alert, Checkbox, Form, Input } from 'antd';
import type { ReactNode } from 'react';
import { FormDialog } from '../../components/FormDialog';
import { PersonPicker, canInspect } from '../../components/PersonPicker';
import { DepotPicker, VehiclePicker } from '../../components/pickers';
import { typedNumber } from '../../hooks/useCheckedForm';
import { useMe } from '../../hooks/useMe';
import { useVehicles } from '../../hooks/useRecords';
import { planSchema, useSchedulePlan } from './useSchedulePlan';

interface Values {
  vehicleIds: string[];
  dueDate: string;
  assigneeId: string | null;
  repeatDays: string;
  addsSecondSeries: boolean;
}

function AlreadyScheduled({ open }: { open: Schedule[] }): ReactNode {
  const form = Form.useFormInstance<Values>();
  const values = Form.useWatch((all: Partial<Values>) => all, form) as Partial<Values> | undefined;
  const { vehicleIds = [], dueDate = '', repeatDays = '', addsSecondSeries = false } = values ?? {};
  const plan = planSchedules(vehicleIds, { dueDate, repeatDays: typedNumber(repeatDays) }, open);
  const { leftOut } = plannedVehicles(plan, addsSecondSeries);
  return (
    <>
      {leftOut && (
        <Form.Item>
          <Alert type="info" showIcon title={leftOut} />
        </Form.Item>
      )}
      {plan.repeating.length > 0 && (
        <Form.Item name="addsSecondSeries" valuePropName="checked">
          <Checkbox>{t('scheduling.secondSeries', { count: plan.repeating.length })}</Checkbox>
        </Form.Item>
      )}
    </>
  );
}

function WholeDepot(): ReactNode {
  const form = Form.useFormInstance<{ vehicleIds: string[] }>();
  const { data: fleet = [] } = useVehicles();
  function add(depotId: string | null): void {
    const ids = fleet
      .filter((vehicle) => vehicle.depotId === depotId && !vehicle.archived && !vehicle.unlisted)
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
  const { others, save } = useSchedulePlan();
  const blank: Values = {
    vehicleIds: first ? [first] : [],
    dueDate: today,
    assigneeId: null,
    repeatDays: '',
    addsSecondSeries: false,
  };
  return (
    <FormDialog
      title={t('portal.schedules.create')}
      confirm={t('portal.schedules.confirm')}
      initialValues={blank}
      schema={planSchema}
      prepare={(values) => ({ ...values, repeatDays: typedNumber(values.repeatDays) })}
      question={({ dueDate }) =>
        dueDate < today && {
          title: t('scheduling.past.title', { date: formatDate(dueDate) }),
          detail: t('scheduling.past.detail'),
          confirm: t('scheduling.past.confirm'),
        }
      }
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
      <Form.Item name="assigneeId" label={t('portal.schedules.assignee')}>
        <PersonPicker among={canInspect} />
      </Form.Item>
      <Form.Item name="repeatDays" label={t('portal.schedules.repeatDays')}>
        <Input inputMode="numeric" className="short" />
      </Form.Item>
      <AlreadyScheduled open={others} />
    </FormDialog>
  );
}

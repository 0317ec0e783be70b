import { roleMayCall, t } from '@fleet-tyres/shared';
import { Form, Select } from 'antd';
import type { ReactNode } from 'react';
import { usePeople } from '../../hooks/useRecords';

export function AssigneeField(): ReactNode {
  const { data, error } = usePeople();
  const options = data
    ?.filter(({ role }) => roleMayCall(role, 'addInspection'))
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <Form.Item name="assigneeId" label={t('portal.schedules.assignee')}>
      <Select
        options={options}
        loading={!data}
        notFoundContent={error?.message}
        showSearch={{ optionFilterProp: 'label' }}
      />
    </Form.Item>
  );
}

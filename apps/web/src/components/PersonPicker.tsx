import { roleMayCall, type User } from '@fleet-tyres/shared';
import { Select, type SelectProps } from 'antd';
import type { ReactNode } from 'react';
import { usePeople } from '../hooks/useRecords';

export const canInspect = ({ role }: User): boolean => roleMayCall(role, 'addInspection');

export function PersonPicker({
  among,
  ...select
}: SelectProps<string> & { among: (person: User) => boolean }): ReactNode {
  const { data, error } = usePeople();
  return (
    <Select
      options={data?.filter(among).map(({ id, name }) => ({ value: id, label: name }))}
      loading={!data}
      labelRender={({ label }) => label ?? '…'}
      notFoundContent={error?.message}
      showSearch={{ optionFilterProp: 'label' }}
      {...select}
    />
  );
}

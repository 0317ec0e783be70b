import { indexVehicles, t, type Vehicle } from '@fleet-tyres/shared';
import { DatePicker, Select, type SelectProps } from 'antd';
import dayjs from 'dayjs';
import { useMemo, useState, type ReactNode } from 'react';
import { useDepots, useVehicles } from '../hooks/useRecords';

export function DepotPicker<Value>({
  activeOnly,
  ...select
}: SelectProps<Value> & { activeOnly?: boolean }): ReactNode {
  const { data, error } = useDepots();
  const options = data
    ?.filter(({ active }) => active || !activeOnly)
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <Select
      options={options}
      loading={!data}
      labelRender={({ label }) => label ?? '…'}
      notFoundContent={error?.message}
      showSearch={{ optionFilterProp: 'label' }}
      {...select}
    />
  );
}

const optionOf = ({ id, registration, fleetNumber }: Vehicle): { value: string; label: string } => ({
  value: id,
  label: fleetNumber ? `${registration} (${fleetNumber})` : registration,
});

export function VehiclePicker<Value>({
  inServiceOnly,
  ...select
}: SelectProps<Value> & { inServiceOnly?: boolean }): ReactNode {
  const { data, error } = useVehicles();
  const [text, setText] = useState('');
  const index = useMemo(
    () =>
      indexVehicles(
        data?.filter(({ archived, unlisted }) => !inServiceOnly || (!archived && !unlisted)) ?? [],
      ),
    [data, inServiceOnly],
  );
  const options = useMemo(() => index.matches(text).map(optionOf), [index, text]);
  return (
    <Select
      options={options}
      loading={!data}
      labelRender={({ label }) => label ?? '…'}
      notFoundContent={error?.message}
      showSearch={{ filterOption: false, searchValue: text, onSearch: setText }}
      onSelect={() => setText('')}
      {...select}
    />
  );
}

interface MonthPickerProps {
  ym: string | undefined;
  onChange: (ym: string | undefined) => void;
  /** Given where no month need be chosen. */
  placeholder?: string;
  latest?: string;
}

export function MonthPicker({ ym, onChange, placeholder, latest }: MonthPickerProps): ReactNode {
  return (
    <DatePicker
      picker="month"
      format={['MMMM YYYY', 'MMM YYYY', 'YYYY-MM']}
      aria-label={t('portal.month')}
      placeholder={placeholder}
      allowClear={Boolean(placeholder)}
      maxDate={latest ? dayjs(latest).endOf('month') : undefined}
      value={ym ? dayjs(ym) : null}
      onChange={(month) => onChange(month?.format('YYYY-MM'))}
    />
  );
}

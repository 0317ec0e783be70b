import { SearchOutlined } from '@ant-design/icons';
import { SEVERITIES, defectFilterSchema, t, type DefectFilter } from '@fleet-tyres/shared';
import { DatePicker, Input, Select } from 'antd';
import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { DepotPicker, VehiclePicker } from '../../components/pickers';
import { useFilters } from '../../hooks/useFilters';
import { useMe } from '../../hooks/useMe';
import { usePeople } from '../../hooks/useRecords';

const { shape } = defectFilterSchema;

/** The filters in the address, as the search and the CSV file take them. */
export function useQueueFilter(): Omit<DefectFilter, 'status' | 'severity'> & { severity?: string } {
  const { read } = useFilters();
  return {
    q: read('q', shape.q) || undefined,
    severity: read('severity', shape.severity)?.join() || undefined,
    assigneeId: read('holder', shape.assigneeId),
    depotId: read('depot', shape.depotId),
    vehicleId: read('vehicle', shape.vehicleId),
    from: read('from', shape.from),
    to: read('to', shape.to),
  };
}

function SearchBox({ text = '' }: { text?: string }): ReactNode {
  const { write } = useFilters();
  // The address lags behind the keys, so the box shows its own text while it has the focus.
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <Input
      type="search"
      className="longer"
      allowClear
      maxLength={40}
      prefix={<SearchOutlined aria-hidden />}
      aria-label={t('portal.defects.search')}
      placeholder={t('portal.defects.search')}
      value={typed ?? text}
      onBlur={() => setTyped(null)}
      onChange={({ target }) => {
        setTyped(target.value);
        write({ q: target.value });
      }}
    />
  );
}

function HolderPicker({ chosen }: { chosen?: string }): ReactNode {
  const { write } = useFilters();
  const { user } = useMe();
  const colleagues = usePeople().data?.filter(({ id, role }) => role === 'maintenance' && id !== user.id);
  return (
    <Select
      allowClear
      showSearch={{ optionFilterProp: 'label' }}
      aria-label={t('workshop.holder')}
      placeholder={t('portal.defects.anyHolder')}
      labelRender={({ label }) => label ?? '…'}
      options={[
        ...(user.role === 'maintenance' ? [{ value: user.id, label: t('workshop.mine') }] : []),
        { value: 'none', label: t('workshop.unassigned') },
        ...(colleagues ?? []).map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={chosen}
      onChange={(holder) => write({ holder })}
    />
  );
}

export function QueueFilters(): ReactNode {
  const { write } = useFilters();
  const { q, severity, assigneeId, depotId, vehicleId, from, to } = useQueueFilter();
  return (
    <div className="filters many">
      <SearchBox text={q} />
      <Select
        mode="multiple"
        allowClear
        showSearch={false}
        aria-label={t('history.field.severity')}
        placeholder={t('portal.defects.allSeverities')}
        options={[...SEVERITIES].reverse().map((value) => ({ value, label: t(`severity.${value}`) }))}
        value={severity?.split(',')}
        onChange={(chosen) => write({ severity: chosen.join() })}
      />
      <HolderPicker chosen={assigneeId} />
      <DepotPicker
        allowClear
        aria-label={t('portal.depot')}
        placeholder={t('portal.allDepots')}
        value={depotId}
        onChange={(depot) => write({ depot })}
      />
      <DatePicker.RangePicker
        className="longer"
        classNames={{ popup: 'day-range' }}
        allowEmpty
        format={['D MMM YYYY', 'YYYY-MM-DD', 'DD/MM/YYYY', 'D/M/YYYY']}
        placeholder={[t('portal.defects.raisedFrom'), t('portal.defects.raisedTo')]}
        value={[from ? dayjs(from) : null, to ? dayjs(to) : null]}
        onChange={(days) =>
          write({ from: days?.[0]?.format('YYYY-MM-DD'), to: days?.[1]?.format('YYYY-MM-DD') })
        }
      />
      {vehicleId && (
        <VehiclePicker
          allowClear
          aria-label={t('portal.vehicle')}
          value={vehicleId}
          onChange={(vehicle) => write({ vehicle })}
        />
      )}
    </div>
  );
}

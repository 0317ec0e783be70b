import { SearchOutlined } from '@ant-design/icons';
import { idSchema, t, vehicleStateSchema } from '@fleet-tyres/shared';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Alert, Button, Input, Select } from 'antd';
import { Suspense, lazy, useState, type ReactNode } from 'react';
import { useParams } from 'react-router';
import { z } from 'zod';
import { api } from '../../api/session';
import { Pager } from '../../components/Pager';
import { DepotPicker } from '../../components/pickers';
import { Listing } from '../../components/RecordTable';
import { TabbedPanel } from '../../components/TabbedPanel';
import { useFilters } from '../../hooks/useFilters';
import { useMe } from '../../hooks/useMe';
import { useDepots } from '../../hooks/useRecords';
import { TitledPage } from '../../layouts/Titled';
import { VehicleRows } from './VehicleRows';

// The list opens sooner without the forms, the date picker and the upload control.
const ImportDialog = lazy(() => import('./ImportDialog'));
const VehicleDialog = lazy(() => import('./VehicleDialog'));
const VehicleSheet = lazy(() => import('./VehicleSheet'));

const PAGE_SIZE = 20;
const tabSchema = z.enum(['inService', 'archived']);
const pageSchema = z.coerce.number().int().min(1).max(100_000);
const STATE_OPTIONS = vehicleStateSchema.options.map((value) => ({
  value,
  label: t(value === 'grounded' ? 'doNotDrive' : `readingStatus.${value}`),
}));

/** While it has the focus it keeps its own text, so that typing never waits for the list to be drawn. */
function SearchField({ text, onChange }: { text: string; onChange: (text: string) => void }): ReactNode {
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <Input
      type="search"
      prefix={<SearchOutlined aria-hidden />}
      aria-label={t('portal.vehicles.search')}
      placeholder={t('portal.vehicles.search')}
      allowClear
      maxLength={40}
      value={typed ?? text}
      onBlur={() => setTyped(null)}
      onChange={({ target }) => {
        setTyped(target.value);
        onChange(target.value);
      }}
    />
  );
}

export default function VehicleList(): ReactNode {
  const { id } = useParams();
  const mayAdd = useMe().may('addVehicle');
  const { read, write } = useFilters();
  const tab = read('show', tabSchema) ?? 'inService';
  const depotId = read('depot', idSchema);
  const text = read('q', z.string()) ?? '';

  const state = read('state', vehicleStateSchema);
  const page = read('page', pageSchema) ?? 1;
  const { data: depots } = useDepots();
  const [dialog, setDialog] = useState<'add' | 'import' | null>(null);

  const query = { q: text, depotId, state, archived: String(tab === 'archived'), limit: PAGE_SIZE };
  const {
    data: found,
    error,
    refetch,
  } = useQuery({
    queryKey: ['vehicles', query, page],
    async queryFn() {
      const pageAt = (number: number) =>
        api.searchVehicles({ query: { ...query, after: String((number - 1) * PAGE_SIZE) } });
      const asked = await pageAt(page);
      // The list may have shrunk since this page's address was made.
      return asked.items.length === 0 && asked.total > 0 ? pageAt(Math.ceil(asked.total / PAGE_SIZE)) : asked;
    },
    placeholderData: keepPreviousData,
  });

  function whyEmpty(): string {
    if (text || depotId || state) return t('portal.noMatch');
    if (tab === 'archived') return t('portal.vehicles.noneArchived');
    return t(mayAdd ? 'portal.vehicles.empty' : 'portal.vehicles.emptyForStaff');
  }

  return (
    <TitledPage
      title={t('portal.vehicles.title')}
      actions={
        mayAdd && (
          <>
            <Button onClick={() => setDialog('import')}>{t('portal.vehicles.import.title')}</Button>
            <Button type="primary" onClick={() => setDialog('add')}>
              {t('vehicleForm.add')}
            </Button>
          </>
        )
      }
    >
      <TabbedPanel
        tabs={tabSchema.options}
        nameOf={(name) => t(`portal.vehicles.${name}`)}
        chosen={tab}
        onChoose={(show) => write({ show })}
      >
        <div className="filters">
          <SearchField text={text} onChange={(q) => write({ q })} />
          <DepotPicker
            allowClear
            aria-label={t('portal.depot')}
            placeholder={t('portal.allDepots')}
            value={depotId}
            onChange={(depot) => write({ depot })}
          />
          <Select
            allowClear
            aria-label={t('portal.vehicles.state')}
            placeholder={t('portal.vehicles.anyState')}
            options={STATE_OPTIONS}
            value={state}
            onChange={(chosen) => write({ state: chosen })}
          />
        </div>
        <Listing list={{ data: found?.items, error, refetch }} empty={whyEmpty()}>
          {(vehicles) => (
            <>
              {found?.isSimilar && (
                <Alert type="info" showIcon title={t('portal.vehicles.similar', { text })} />
              )}
              <VehicleRows vehicles={vehicles} />
              <Pager
                total={found?.total}
                pageSize={PAGE_SIZE}
                current={page}
                onChange={(chosen) => write({ page: String(chosen) })}
              />
            </>
          )}
        </Listing>
      </TabbedPanel>
      <Suspense>
        {id && <VehicleSheet key={id} id={id} />}
        {dialog === 'add' && depots && <VehicleDialog depots={depots} onClose={() => setDialog(null)} />}
        {dialog === 'import' && depots && <ImportDialog depots={depots} onClose={() => setDialog(null)} />}
      </Suspense>
    </TitledPage>
  );
}

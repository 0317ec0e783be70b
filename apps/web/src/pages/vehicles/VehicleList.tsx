import { SearchOutlined } from '@ant-design/icons';
import { idSchema, indexVehicles, t } from '@fleet-tyres/shared';
import { Alert, Button, Input } from 'antd';
import { useMemo, useState, type ReactNode } from 'react';
import { useParams } from 'react-router';
import { z } from 'zod';
import { Pager } from '../../components/Pager';
import { DepotPicker } from '../../components/pickers';
import { Listing } from '../../components/RecordTable';
import { TabbedPanel } from '../../components/TabbedPanel';
import { useFilters } from '../../hooks/useFilters';
import { useMe } from '../../hooks/useMe';
import { useVehicles } from '../../hooks/useRecords';
import { TitledPage } from '../../layouts/Titled';
import { VehicleRows } from './VehicleRows';
import { VehicleSheet } from './VehicleSheet';

const PAGE_SIZE = 20;
const tabSchema = z.enum(['inService', 'archived']);
const pageSchema = z.coerce.number().int().min(1);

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

  const { data: fleet, error, refetch } = useVehicles();
  const index = useMemo(() => {
    const onTab = fleet?.filter(({ archived }) => archived === (tab === 'archived')) ?? [];
    return indexVehicles(depotId ? onTab.filter((vehicle) => vehicle.depotId === depotId) : onTab);
  }, [fleet, tab, depotId]);
  const { found, isSimilar } = useMemo(() => {
    const matches = index.matches(text);
    const hasNoMatch = matches.length === 0 && text.trim() !== '';
    return { found: hasNoMatch ? index.similar(text) : matches, isSimilar: hasNoMatch };
  }, [index, text]);
  const page = Math.min(read('page', pageSchema) ?? 1, Math.ceil(found.length / PAGE_SIZE));

  function whyEmpty(): string {
    if (text || depotId) return t('portal.noMatch');
    if (tab === 'archived') return t('portal.vehicles.noneArchived');
    return t(mayAdd ? 'portal.vehicles.empty' : 'portal.vehicles.emptyForStaff');
  }

  return (
    <TitledPage
      title={t('portal.vehicles.title')}
      actions={
        mayAdd && (
          <Button href="/app/" type={fleet?.length === 0 ? 'primary' : 'default'}>
            {t('portal.vehicles.add')}
          </Button>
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
        </div>
        <Listing list={{ data: fleet && found, error, refetch }} empty={whyEmpty()}>
          {() => (
            <>
              {isSimilar && <Alert type="info" showIcon title={t('portal.vehicles.similar', { text })} />}
              <VehicleRows vehicles={found.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE)} />
              <Pager
                total={found.length}
                pageSize={PAGE_SIZE}
                current={page}
                onChange={(chosen) => write({ page: String(chosen) })}
              />
            </>
          )}
        </Listing>
      </TabbedPanel>
      {id && <VehicleSheet key={id} id={id} />}
    </TitledPage>
  );
}

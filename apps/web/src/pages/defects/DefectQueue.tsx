import { DownloadOutlined } from '@ant-design/icons';
import {
  DEFECT_STATUSES,
  SEVERITIES,
  UNRESOLVED,
  commaListOf,
  idSchema,
  severitySchema,
  t,
} from '@fleet-tyres/shared';
import { Button, Select } from 'antd';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { z } from 'zod';
import { api } from '../../api/session';
import { DepotPicker, VehiclePicker } from '../../components/pickers';
import { TabbedPanel } from '../../components/TabbedPanel';
import { useFilters } from '../../hooks/useFilters';
import { useMe } from '../../hooks/useMe';
import { usePages } from '../../hooks/useRecords';
import { useTask } from '../../hooks/useTask';
import { TitledPage } from '../../layouts/Titled';
import { DefectRows } from './DefectRows';
import { DefectSheet } from './DefectSheet';

const tabSchema = z.enum(['unresolved', ...DEFECT_STATUSES, 'all']);
const severitiesSchema = commaListOf(severitySchema);
type Tab = z.infer<typeof tabSchema>;

const tabName = (tab: Tab): string =>
  tab === 'unresolved' || tab === 'all' ? t(`portal.defects.${tab}`) : t(`defectStatus.${tab}`);

const statusesOf = (tab: Tab): string | undefined =>
  tab === 'all' ? undefined : tab === 'unresolved' ? UNRESOLVED.join() : tab;

function saveFile(file: Blob, name: string): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Safari reads the address after the click has returned.
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

export default function DefectQueue(): ReactNode {
  const { id } = useParams();
  const { today, reportedBy } = useMe();
  const { read, write } = useFilters();
  const tab = read('status', tabSchema) ?? 'unresolved';
  const severities = read('severity', severitiesSchema);
  const filter = {
    status: statusesOf(tab),
    severity: severities?.join() || undefined,
    depotId: read('depot', idSchema),
    vehicleId: read('vehicle', idSchema),
    reportedBy,
  };
  const defects = usePages(['defects', filter], (page) =>
    api.searchDefects({ query: { ...filter, ...page } }),
  );
  const downloading = useTask(async () =>
    saveFile(await api.downloadDefectsCsv({ query: filter }), `defects-${today}.csv`),
  );
  const isFiltered = filter.severity ?? filter.depotId ?? filter.vehicleId;

  const queue = (
    <>
      <div className="filters">
        <Select
          mode="multiple"
          allowClear
          showSearch={false}
          aria-label={t('report.record.severity')}
          placeholder={t('portal.defects.allSeverities')}
          options={[...SEVERITIES].reverse().map((value) => ({ value, label: t(`severity.${value}`) }))}
          value={severities}
          onChange={(chosen) => write({ severity: chosen.join() })}
        />
        <DepotPicker
          allowClear
          aria-label={t('portal.depot')}
          placeholder={t('portal.allDepots')}
          value={filter.depotId}
          onChange={(depot) => write({ depot })}
        />
        <VehiclePicker
          allowClear
          aria-label={t('portal.vehicle')}
          placeholder={t('portal.allVehicles')}
          value={filter.vehicleId}
          onChange={(vehicle) => write({ vehicle })}
        />
      </div>
      <DefectRows list={defects} empty={t(isFiltered ? 'portal.noMatch' : 'portal.defects.empty')} />
    </>
  );

  return (
    <TitledPage
      title={t('portal.defects.title')}
      actions={
        <Button icon={<DownloadOutlined aria-hidden />} {...downloading}>
          {t('portal.defects.csv')}
        </Button>
      }
    >
      <TabbedPanel
        tabs={tabSchema.options}
        nameOf={tabName}
        chosen={tab}
        onChoose={(status) => write({ status })}
      >
        {queue}
      </TabbedPanel>
      {id && <DefectSheet key={id} id={id} />}
    </TitledPage>
  );
}

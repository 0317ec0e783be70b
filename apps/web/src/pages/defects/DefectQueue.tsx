import { DownloadOutlined } from '@ant-design/icons';
import { DEFECT_STATUSES, UNRESOLVED, t } from '@fleet-tyres/shared';
import { Button } from 'antd';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { z } from 'zod';
import { api } from '../../api/session';
import { TabbedPanel } from '../../components/TabbedPanel';
import { useFilters } from '../../hooks/useFilters';
import { useMe } from '../../hooks/useMe';
import { usePages } from '../../hooks/useRecords';
import { useTask } from '../../hooks/useTask';
import { TitledPage } from '../../layouts/Titled';
import { DefectRows } from './DefectRows';
import { DefectSheet } from './DefectSheet';
import { QueueFilters, useQueueFilter } from './QueueFilters';

const tabSchema = z.enum(['unresolved', ...DEFECT_STATUSES, 'all']);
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
  const chosen = useQueueFilter();
  const filter = { ...chosen, status: statusesOf(tab), reportedBy };
  const defects = usePages(['defects', filter], (page) =>
    api.searchDefects({ query: { ...filter, ...page } }),
  );
  const downloading = useTask(async () =>
    saveFile(await api.downloadDefectsCsv({ query: filter }), `defects-${today}.csv`),
  );
  const isFiltered = Object.values(chosen).some(Boolean);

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
        <QueueFilters />
        <div className="stack">
          <DefectRows list={defects} empty={t(isFiltered ? 'portal.noMatch' : 'portal.defects.empty')} />
          {chosen.q && tab !== 'all' && (
            <Button type="link" className="centred" onClick={() => write({ status: 'all' })}>
              {t('portal.defects.searchAll')}
            </Button>
          )}
        </div>
      </TabbedPanel>
      {id && <DefectSheet key={id} id={id} />}
    </TitledPage>
  );
}

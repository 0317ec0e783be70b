import { PlusOutlined } from '@ant-design/icons';
import {
  allPages,
  completionSummary,
  dueSoFarFigure,
  formatFigure,
  formatMonth,
  idSchema,
  monthOf,
  monthSchema,
  t,
  type MonthReport,
  type ScheduleView,
} from '@fleet-tyres/shared';
import { Button, Progress } from 'antd';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { api } from '../../api/session';
import { Fetched } from '../../components/Fetched';
import { PersonPicker, canInspect } from '../../components/PersonPicker';
import { DepotPicker, MonthPicker, VehiclePicker } from '../../components/pickers';
import { TabbedPanel } from '../../components/TabbedPanel';
import { useFilters } from '../../hooks/useFilters';
import { useMe } from '../../hooks/useMe';
import { useMonthReport, usePages } from '../../hooks/useRecords';
import { TitledPage, TitledPart } from '../../layouts/Titled';
import { NewSchedules } from './NewSchedules';
import { ScheduleRows } from './ScheduleRows';

const viewSchema = z.enum(['open', 'overdue', 'this_week', 'done', 'cancelled'] satisfies ScheduleView[]);

function DueSoFar({ report }: { report: MonthReport }): ReactNode {
  const soFar = dueSoFarFigure(report);
  return soFar && <div className="quiet">{t('report.dueSoFarLine', soFar)}</div>;
}

function MonthProgress({ ym }: { ym: string }): ReactNode {
  const title = t('portal.schedules.progress', { month: formatMonth(ym) });
  return (
    <TitledPart isPanel title={title}>
      <Fetched from={useMonthReport(ym)}>
        {(report) => (
          <div>
            {completionSummary(report)}
            <Progress
              aria-label={title}
              percent={report.compliancePct ?? 0}
              format={() => formatFigure(report.compliancePct, '%')}
            />
            <DueSoFar report={report} />
          </div>
        )}
      </Fetched>
    </TitledPart>
  );
}

export default function ScheduleList(): ReactNode {
  const { may, today } = useMe();
  const { read, write } = useFilters();
  const [isCreating, setCreating] = useState(false);
  const view = read('view', viewSchema) ?? 'open';
  const areOpen = view !== 'done' && view !== 'cancelled';
  const month = read('month', monthSchema);
  const filter = {
    view,
    // Lists start at the earliest due date, which for closed schedules would be years ago.
    ym: month ?? (areOpen ? undefined : monthOf(today)),
    vehicleId: read('vehicle', idSchema),
    assigneeId: read('assignee', idSchema),
    depotId: read('depot', idSchema),
  };
  const schedules = usePages(['schedules', filter], (page) =>
    api.searchSchedules({ query: { ...filter, ...page } }),
  );
  return (
    <TitledPage
      title={t('portal.schedules.title')}
      actions={
        may('addSchedules') && (
          <Button type="primary" icon={<PlusOutlined aria-hidden />} onClick={() => setCreating(true)}>
            {t('portal.schedules.create')}
          </Button>
        )
      }
    >
      {may('monthReport') && <MonthProgress ym={filter.ym ?? monthOf(today)} />}
      <TabbedPanel
        tabs={viewSchema.options}
        nameOf={(tab) => t(`portal.schedules.view.${tab}`)}
        chosen={view}
        onChoose={(tab) => write({ view: tab })}
      >
        <div className="filters">
          <MonthPicker
            ym={filter.ym}
            placeholder={areOpen ? t('portal.schedules.anyMonth') : undefined}
            onChange={(ym) => write({ month: ym })}
          />
          <VehiclePicker
            allowClear
            aria-label={t('portal.vehicle')}
            placeholder={t('portal.allVehicles')}
            value={filter.vehicleId}
            onChange={(vehicle) => write({ vehicle })}
          />
          <PersonPicker
            allowClear
            among={canInspect}
            aria-label={t('portal.schedules.byAssignee')}
            placeholder={t('portal.schedules.anyone')}
            value={filter.assigneeId}
            onChange={(assignee) => write({ assignee })}
          />
          <DepotPicker
            allowClear
            aria-label={t('portal.depot')}
            placeholder={t('portal.allDepots')}
            value={filter.depotId}
            onChange={(depot) => write({ depot })}
          />
        </div>
        <ScheduleRows
          // What was selected under one filter must not be acted on unseen under another.
          key={JSON.stringify(filter)}
          fetchAll={() => allPages((after) => api.searchSchedules({ query: { ...filter, after } }))}
          list={schedules}
          empty={
            (month ?? filter.vehicleId ?? filter.assigneeId ?? filter.depotId)
              ? t('portal.noMatch')
              : t(`portal.schedules.none.${view}`)
          }
          areOpen={areOpen}
        />
      </TabbedPanel>
      {isCreating && <NewSchedules vehicleId={filter.vehicleId} onClose={() => setCreating(false)} />}
    </TitledPage>
  );
}

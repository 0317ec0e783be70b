import {
  SEVERITIES,
  TONE_OF,
  addMonths,
  completionSummary,
  dueSoFarFigure,
  esgRows,
  formatFigure,
  formatMonth,
  overlookedReasons,
  t,
  type MonthReport,
} from '@fleet-tyres/shared';
import { useState, type ReactNode } from 'react';
import { Figure } from '../../components/Figure';
import { Pager } from '../../components/Pager';
import { Plate } from '../../components/Plate';
import { Rows } from '../../components/RecordTable';
import { useWorkshop } from '../../hooks/useWorkshop';
import { TitledPart } from '../../layouts/Titled';
import { CountChart } from './CountChart';

const PAGE_SIZE = 10;

function Overlooked({ vehicles }: { vehicles: MonthReport['overlooked'] }): ReactNode {
  const { grounded } = useWorkshop();
  const [chosenPage, setPage] = useState(1);
  if (vehicles.length === 0) return <div className="nothing">{t('report.noneOverlooked')}</div>;
  const page = Math.min(chosenPage, Math.ceil(vehicles.length / PAGE_SIZE));
  const shown = vehicles.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE);
  return (
    <div className="stack">
      <Rows
        items={shown.map((vehicle) => ({ ...vehicle, id: vehicle.vehicleId }))}
        columns={[
          {
            title: t('portal.vehicle'),
            width: '40%',
            narrow: 'line',
            cell: ({ id, registration }) => (
              <Plate registration={registration} isGrounded={grounded.has(id)} to={`/vehicles/${id}`} />
            ),
          },
          { title: t('report.reasons'), narrow: 'line', cell: overlookedReasons },
        ]}
      />
      <Pager total={vehicles.length} pageSize={PAGE_SIZE} current={page} onChange={setPage} />
    </div>
  );
}

function EsgPanel({ report }: { report: MonthReport }): ReactNode {
  return (
    <Rows
      items={esgRows(report).map((row) => ({ ...row, id: row.label }))}
      columns={[
        {
          title: t('report.esg.figure'),
          narrow: 'line',
          cell: ({ label, note }) => (
            <>
              {label}
              <div className="quiet">{note}</div>
            </>
          ),
        },
        { title: formatMonth(report.ym), width: 140, cell: ({ value }) => <strong>{value}</strong> },
        { title: formatMonth(addMonths(report.ym, -1)), width: 140, cell: ({ previous }) => previous },
      ]}
    />
  );
}

export function MonthFigures({ report }: { report: MonthReport }): ReactNode {
  const soFar = dueSoFarFigure(report);
  return (
    <>
      <div className="figures">
        <Figure
          label={t('report.complianceInFull')}
          value={formatFigure(report.compliancePct, '%')}
          note={completionSummary(report)}
        />
        {soFar && <Figure {...soFar} />}
        <Figure
          label={t('report.serviceEfficiency')}
          value={formatFigure(report.meanHoursToResolve, ' h')}
          note={t('report.meanTimeToResolve')}
        />
        <Figure label={t('report.defectsRaised')} value={report.defectsRaised} />
        <Figure label={t('report.defectsResolved')} value={report.defectsResolved} />
      </div>
      <div className="halves">
        <TitledPart isPanel title={t('report.inspections')}>
          <CountChart
            bars={[
              { label: t('report.scheduled'), count: report.scheduled, tone: 'brand' },
              { label: t('report.completed'), count: report.completed, tone: 'good' },
            ]}
          />
        </TitledPart>
        <TitledPart isPanel title={t('report.raisedBySeverity')}>
          <CountChart
            bars={[...SEVERITIES].reverse().map((severity) => ({
              label: t(`severity.${severity}`),
              count: report.raisedBySeverity[severity],
              tone: TONE_OF[severity],
            }))}
          />
        </TitledPart>
        <TitledPart isPanel title={`${t('report.overlooked')} (${report.overlooked.length})`}>
          <Overlooked vehicles={report.overlooked} />
        </TitledPart>
        <TitledPart isPanel title={t('report.esg.title')}>
          <EsgPanel report={report} />
        </TitledPart>
      </div>
    </>
  );
}

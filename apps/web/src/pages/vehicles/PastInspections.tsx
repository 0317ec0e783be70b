import {
  compareText,
  formatPlace,
  formatTime,
  measuredSummary,
  t,
  type Inspection,
  type Reading,
  type Vehicle,
} from '@fleet-tyres/shared';
import { Collapse } from 'antd';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { api } from '../../api/session';
import { Facts } from '../../components/Facts';
import { Photos } from '../../components/Photos';
import { ReadingPill } from '../../components/Pill';
import { Listing } from '../../components/RecordTable';
import { usePages } from '../../hooks/useRecords';
import { ReadingRows } from './ReadingRows';

const PAGE_SIZE = 10;

function Remarks({ reading }: { reading: Reading }): ReactNode {
  const tags = reading.tags.map((tag) => t(`tag.${tag}`));
  const remarks = new Set([
    ...reading.reasons,
    ...tags,
    ...(reading.removed ? [t('portal.vehicles.removed')] : []),
  ]);
  return (
    <>
      {remarks.size > 0 && <div className="quiet">{[...remarks].join('. ')}</div>}
      {reading.defectId && <Link to={`/defects/${reading.defectId}`}>{t('portal.vehicles.seeDefect')}</Link>}
      <Photos ids={reading.photoIds} rings={reading.rings} />
    </>
  );
}

function Findings({ inspection, layoutCode }: { inspection: Inspection; layoutCode: string }): ReactNode {
  const { odometerKm, readings, originalFinishedAt } = inspection;
  return (
    <div className="stack">
      {originalFinishedAt && (
        <div className="warning">{t('clockWasWrong', { original: formatTime(originalFinishedAt) })}</div>
      )}
      <Facts
        facts={[
          [t('portal.vehicles.tyres'), measuredSummary(readings)],
          [
            t('portal.vehicles.odometer'),
            odometerKm !== null && t('portal.vehicles.km', { km: odometerKm.toLocaleString('en-GB') }),
          ],
          [t('report.record.location'), formatPlace(inspection) ?? t('noLocation')],
        ]}
      />
      <ReadingRows
        layoutCode={layoutCode}
        readings={readings
          .map((reading) => ({
            ...reading,
            id: reading.positionCode,
            remarks: <Remarks reading={reading} />,
          }))
          .sort((a, b) => compareText(a.id, b.id))}
      />
    </div>
  );
}

export function PastInspections({ vehicle: { id: vehicleId, layoutCode } }: { vehicle: Vehicle }): ReactNode {
  const list = usePages(
    ['inspections', vehicleId],
    (page) => api.listInspections({ query: { ...page, vehicleId } }),
    PAGE_SIZE,
  );
  return (
    <Listing list={list} empty={t('portal.vehicles.noInspections')}>
      {(inspections) => (
        <Collapse
          size="small"
          items={inspections.map((inspection) => ({
            key: inspection.id,
            label: t('report.record.by', {
              time: formatTime(inspection.finishedAt),
              name: inspection.inspectorName,
            }),
            extra: <ReadingPill status={inspection.worstStatus} otherwise={t('nothingMeasured')} />,
            children: <Findings inspection={inspection} layoutCode={layoutCode} />,
          }))}
        />
      )}
    </Listing>
  );
}

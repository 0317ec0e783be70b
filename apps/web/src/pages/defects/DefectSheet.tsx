import { PrinterOutlined } from '@ant-design/icons';
import {
  TONE_OF,
  allPhotoIds,
  defectRecordHtml,
  formatPlace,
  formatTime,
  lastApplied,
  positionName,
  t,
  type Defect,
} from '@fleet-tyres/shared';
import { printHtml } from '@fleet-tyres/shared/print-frame';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { Button } from 'antd';
import type { ReactNode } from 'react';
import { photoQuery } from '../../api/photos';
import { api } from '../../api/session';
import { Facts } from '../../components/Facts';
import { Fetched } from '../../components/Fetched';
import { Photos } from '../../components/Photos';
import { Pill } from '../../components/Pill';
import { Plate } from '../../components/Plate';
import { RecordDrawer } from '../../components/RecordDrawer';
import { useMe } from '../../hooks/useMe';
import { useTask } from '../../hooks/useTask';
import { useWorkshop } from '../../hooks/useWorkshop';
import { TitledPart } from '../../layouts/Titled';
import { DefectMarks } from './DefectMarks';
import { DefectSteps } from './DefectSteps';
import { EventTrail } from './EventTrail';

function PrintRecord({ defect }: { defect: Defect }): ReactNode {
  const { organisation } = useMe();
  const cache = useQueryClient();
  const printing = useTask(async () => {
    const ids = allPhotoIds(defect).filter((id) => !defect.pendingPhotoIds.includes(id));
    const photos = await Promise.all(
      ids.map(async (id) => [id, await cache.query(photoQuery(id, 'full'))] as const),
    );
    await printHtml(
      defectRecordHtml({ defect, organisationName: organisation.name, photoUrls: new Map(photos) }),
    );
  });
  return (
    <Button icon={<PrinterOutlined aria-hidden />} {...printing}>
      {t('portal.print')}
    </Button>
  );
}

function Summary({ defect }: { defect: Defect }): ReactNode {
  const { grounded, duplicates } = useWorkshop();
  const { vehicleId, registration, positionCode } = defect;
  const finding = lastApplied(defect, 'seen_again');
  return (
    <>
      <div className="row tight">
        <Pill tone={TONE_OF[defect.severity]}>{t(`severity.${defect.severity}`)}</Pill>
        <Pill tone={TONE_OF[defect.status]}>{t(`defectStatus.${defect.status}`)}</Pill>
        <DefectMarks defect={defect} isDuplicate={duplicates.has(defect.id)} />
      </div>
      <Facts
        facts={[
          [
            t('portal.vehicle'),
            <Plate
              key={vehicleId}
              registration={registration}
              isGrounded={grounded.has(vehicleId)}
              to={`/vehicles/${vehicleId}`}
            />,
          ],
          [t('report.record.tyre'), positionCode && `${positionCode} · ${positionName(positionCode)}`],
          [t('report.record.category'), t(`category.${defect.category}`)],
          [t('report.record.description'), defect.description],
          [t('portal.defects.latestFinding'), finding?.note],
          [t('report.record.repairNote'), defect.repairNote],
          [t('report.record.raised'), formatTime(defect.raisedAt)],
          [t('report.record.location'), formatPlace(defect)],
        ]}
      />
      <Photos ids={defect.photoIds} pendingIds={defect.pendingPhotoIds} />
      <TitledPart title={t('report.record.history')}>
        <EventTrail defect={defect} />
      </TitledPart>
    </>
  );
}

export function DefectSheet({ id }: { id: string }): ReactNode {
  const query = useQuery({ queryKey: ['defect', id], queryFn: () => api.getDefect({ params: { id } }) });
  const { data: defect } = query;
  return (
    <RecordDrawer
      list="/defects"
      width={600}
      title={defect ? t('portal.defects.named', { reference: defect.reference }) : t('portal.defects.defect')}
      extra={defect && <PrintRecord defect={defect} />}
      footer={defect && <DefectSteps defect={defect} />}
    >
      <Fetched from={query}>{(shown) => <Summary defect={shown} />}</Fetched>
    </RecordDrawer>
  );
}

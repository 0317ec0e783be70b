import { PrinterOutlined } from '@ant-design/icons';
import {
  allPhotoIds,
  defectRecordHtml,
  defectSummary,
  dialAddress,
  eventLines,
  formatPlace,
  formatTime,
  isUnresolved,
  lastApplied,
  positionLabel,
  referenceOf,
  t,
  type Defect,
} from '@fleet-tyres/shared';
import { printHtml } from '@fleet-tyres/shared/print-frame';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { Button } from 'antd';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { photoQuery } from '../../api/photos';
import { api } from '../../api/session';
import { Facts } from '../../components/Facts';
import { Fetched } from '../../components/Fetched';
import { Photos } from '../../components/Photos';
import { Plate } from '../../components/Plate';
import { RecordDrawer } from '../../components/RecordDrawer';
import { useMe } from '../../hooks/useMe';
import { useCurrentDefects, usePeople } from '../../hooks/useRecords';
import { useTask } from '../../hooks/useTask';
import { useWorkshop } from '../../hooks/useWorkshop';
import { TitledPart } from '../../layouts/Titled';
import { Remarks, SeverityWord, WaitPill } from './DefectMarks';
import { DefectSteps } from './DefectSteps';
import { EventTrail } from './EventTrail';

function PrintRecord({ defect }: { defect: Defect }): ReactNode {
  const { organisation } = useMe();
  const cache = useQueryClient();
  const current = useCurrentDefects().data ?? [defect];
  const printing = useTask(async () => {
    const ids = allPhotoIds(defect).filter((id) => !defect.pendingPhotoIds.includes(id));
    const urlOf = (id: string): Promise<string> =>
      cache.query(
        photoQuery(
          id,
          'full',
          defect.rings.find(({ photoId }) => photoId === id),
        ),
      );
    const photos = await Promise.all(ids.map(async (id) => [id, await urlOf(id)] as const));
    await printHtml(
      defectRecordHtml({
        defect,
        organisationName: organisation.name,
        pressureUnit: organisation.pressureUnit,
        photoUrls: new Map(photos),
        vehicle: await api.getVehicle({ params: { id: defect.vehicleId } }),
        unresolved: current.filter(isUnresolved),
      }),
    );
  });
  return (
    <Button icon={<PrinterOutlined aria-hidden />} {...printing}>
      {t('portal.print')}
    </Button>
  );
}

function Reporter({ defect }: { defect: Defect }): ReactNode {
  const phone = usePeople().data?.find(({ id }) => id === defect.raisedBy)?.phone;
  return (
    <span className="row tight">
      {`${formatTime(defect.raisedAt)} · ${defect.events[0]?.userName ?? ''}`}
      {phone && <a href={dialAddress(phone)}>{phone}</a>}
    </span>
  );
}

function Summary({ defect }: { defect: Defect }): ReactNode {
  const { grounded } = useWorkshop();
  const { pressureUnit } = useMe().organisation;
  const { vehicleId, registration, positionCode, layoutCode, duplicateOf } = defect;
  const repair = defect.status === 'resolved' && lastApplied(defect, 'resolve');
  return (
    <>
      <h2 className="typed">{defectSummary(defect)}</h2>
      <div className="row tight">
        <SeverityWord defect={defect} />
        <strong>{t(`defectStatus.${defect.status}`)}</strong>
        <WaitPill defect={defect} />
        <Remarks defect={defect} />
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
          [t('workshop.fleetNumber'), defect.fleetNumber],
          [t('workshop.depot'), defect.depotName],
          [
            t('history.field.positionCode'),
            positionCode && positionLabel(positionCode, layoutCode ?? undefined),
          ],
          [t('history.field.category'), t(`category.${defect.category}`)],
          [
            t('workshop.holder'),
            isUnresolved(defect) && (defect.assigneeName ?? t('workshop.choice.nobody')),
          ],
          [t('portal.defects.repair'), repair && eventLines(repair, pressureUnit).join('\n')],
          [
            t('portal.defects.duplicateOf'),
            duplicateOf && <Link to={`/defects/${duplicateOf}`}>{referenceOf(duplicateOf)}</Link>,
          ],
          [t('event.raise'), <Reporter key="reporter" defect={defect} />],
          [t('workshop.location'), formatPlace(defect)],
        ]}
      />
      <Photos ids={defect.photoIds} pendingIds={defect.pendingPhotoIds} rings={defect.rings} />
      <TitledPart title={t('portal.defects.history')}>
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

import {
  TONE_OF,
  byQueueOrder,
  formatDate,
  formatTime,
  isUnresolved,
  layoutName,
  t,
  type Vehicle,
} from '@fleet-tyres/shared';
import { useQuery } from '@tanstack/react-query';
import { Alert, App, Button } from 'antd';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { api } from '../../api/session';
import { Facts } from '../../components/Facts';
import { Fetched } from '../../components/Fetched';
import { Pill } from '../../components/Pill';
import { Plate } from '../../components/Plate';
import { RecordDrawer } from '../../components/RecordDrawer';
import { Listing } from '../../components/RecordTable';
import { useMe } from '../../hooks/useMe';
import { useCurrentDefects, useDepots, usePages } from '../../hooks/useRecords';
import { useTask } from '../../hooks/useTask';
import { useWorkshop } from '../../hooks/useWorkshop';
import { TitledPart } from '../../layouts/Titled';
import { LatestTyres } from './LatestTyres';
import { PastInspections } from './PastInspections';

function ArchivedNotice({ vehicle: { id, registration } }: { vehicle: Vehicle }): ReactNode {
  const { may } = useMe();
  const { message } = App.useApp();
  const restoring = useTask(async () => {
    await api.restoreVehicle({ params: { id } });
    void message.success(t('portal.vehicles.restored', { registration }));
  });
  const action = may('restoreVehicle') && <Button {...restoring}>{t('portal.vehicles.restore')}</Button>;
  return <Alert type="warning" showIcon title={t('portal.vehicles.isArchived')} action={action} />;
}

function VehicleFacts({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { id: vehicleId, lastInspection: last, odometerKm } = vehicle;
  const depot = useDepots().data?.find(({ id }) => id === vehicle.depotId);
  const { data: open } = usePages(['openSchedules', vehicleId], (page) =>
    api.searchSchedules({ query: { ...page, vehicleId, view: 'open' } }),
  );
  const [nextDue] = open?.map(({ dueDate }) => dueDate).sort() ?? [];
  return (
    <Facts
      facts={[
        [t('portal.vehicles.fleetNumber'), vehicle.fleetNumber],
        [t('portal.vehicles.type'), `${t(`vehicleType.${vehicle.type}`)}, ${layoutName(vehicle.layoutCode)}`],
        [t('portal.depot'), depot?.name],
        [
          t('portal.vehicles.odometer'),
          odometerKm !== null && t('portal.vehicles.km', { km: odometerKm.toLocaleString('en-GB') }),
        ],
        [
          t('portal.vehicles.lastInspection'),
          last
            ? t('report.record.by', { time: formatTime(last.finishedAt), name: last.inspectorName })
            : t('portal.vehicles.never'),
        ],
        [
          t('portal.vehicles.nextDue'),
          open && (
            <Link key={vehicleId} to={`/schedules?vehicle=${vehicleId}`}>
              {nextDue ? formatDate(nextDue) : t('portal.schedules.none.open')}
            </Link>
          ),
        ],
      ]}
    />
  );
}

function UnresolvedDefects({ vehicleId }: { vehicleId: string }): ReactNode {
  const { data, error, refetch } = useCurrentDefects();
  const own = data
    ?.filter((defect) => defect.vehicleId === vehicleId && isUnresolved(defect))
    .sort(byQueueOrder);
  return (
    <Listing list={{ data: own, error, refetch }} empty={t('portal.vehicles.noDefects')}>
      {(defects) =>
        defects.map(({ id, reference, severity, category, positionCode, description }) => (
          <div key={id}>
            <div className="row tight">
              <Link to={`/defects/${id}`}>{reference}</Link>
              <strong>{[t(`category.${category}`), positionCode].filter(Boolean).join(' · ')}</strong>
              <Pill tone={TONE_OF[severity]}>{t(`severity.${severity}`)}</Pill>
            </div>
            <div className="two-lines">{description}</div>
          </div>
        ))
      }
    </Listing>
  );
}

export function VehicleSheet({ id }: { id: string }): ReactNode {
  const query = useQuery({ queryKey: ['vehicle', id], queryFn: () => api.getVehicle({ params: { id } }) });
  const { grounded } = useWorkshop();
  const title = (
    <Plate registration={query.data?.registration ?? t('portal.vehicle')} isGrounded={grounded.has(id)} />
  );
  return (
    <RecordDrawer list="/vehicles" width={780} title={title}>
      <Fetched from={query}>
        {(vehicle) => (
          <>
            {vehicle.archived && <ArchivedNotice vehicle={vehicle} />}
            <VehicleFacts vehicle={vehicle} />
            <TitledPart
              title={t('portal.vehicles.openDefects')}
              actions={
                <Link to={`/defects?status=all&vehicle=${id}`}>{t('portal.vehicles.allDefects')}</Link>
              }
            >
              <UnresolvedDefects vehicleId={id} />
            </TitledPart>
            <TitledPart title={t('portal.vehicles.tyres')}>
              <LatestTyres vehicle={vehicle} />
            </TitledPart>
            <TitledPart title={t('portal.vehicles.inspections')}>
              <PastInspections vehicleId={id} />
            </TitledPart>
          </>
        )}
      </Fetched>
    </RecordDrawer>
  );
}

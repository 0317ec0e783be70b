import {
  TONE_OF,
  allPages,
  defectSummary,
  describeBuild,
  dueWords,
  formatTime,
  t,
  vehicleCondition,
  vehicleFormTitle,
  type Defect,
  type Vehicle,
} from '@fleet-tyres/shared';
import { useQuery } from '@tanstack/react-query';
import { Alert, App, Button } from 'antd';
import { sortBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { Link } from 'react-router';
import { api } from '../../api/session';
import { Facts } from '../../components/Facts';
import { Fetched } from '../../components/Fetched';
import { Pill } from '../../components/Pill';
import { Plate } from '../../components/Plate';
import { RecordDrawer } from '../../components/RecordDrawer';
import { useMe } from '../../hooks/useMe';
import { useDepots, usePages } from '../../hooks/useRecords';
import { useTask } from '../../hooks/useTask';
import { TitledPart } from '../../layouts/Titled';
import { HistoryDialog } from './HistoryDialog';
import { LatestTyres } from './LatestTyres';
import { PastInspections } from './PastInspections';
import VehicleDialog from './VehicleDialog';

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
  const [next] = sortBy(open ?? [], ['dueDate']);
  const { today } = useMe();
  return (
    <Facts
      facts={[
        [t('portal.vehicles.fleetNumber'), vehicle.fleetNumber],
        [t('portal.vehicles.type'), describeBuild(vehicle)],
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
              {next ? dueWords(next, today) : t('portal.schedules.none.open')}
            </Link>
          ),
        ],
      ]}
    />
  );
}

const defectLine = (defect: Defect): ReactNode => (
  <div key={defect.id}>
    <div className="row tight">
      <Link to={`/defects/${defect.id}`}>{defect.reference}</Link>
      <strong>{defect.positionCode}</strong>
      <Pill tone={TONE_OF[defect.severity]}>{t(`severity.${defect.severity}`)}</Pill>
    </div>
    <div className="two-lines">{defectSummary(defect)}</div>
  </div>
);

export default function VehicleSheet({ id }: { id: string }): ReactNode {
  const { may, reportedBy } = useMe();
  const [dialog, setDialog] = useState<'edit' | 'history' | null>(null);
  // Fetched together, so that a tyre is never shown as OK while its defects are still on their way.
  const query = useQuery({
    queryKey: ['vehicleWithDefects', id],
    queryFn: () =>
      Promise.all([
        api.getVehicle({ params: { id } }),
        allPages((after) =>
          api.searchDefects({ query: { vehicleId: id, status: 'open,acknowledged', after } }),
        ),
      ]),
  });
  const [shown, unresolved = []] = query.data ?? [];
  const isGrounded = shown !== undefined && vehicleCondition(shown, unresolved).isGrounded;
  return (
    <RecordDrawer
      list="/vehicles"
      width={780}
      title={<Plate registration={shown?.registration ?? t('portal.vehicle')} isGrounded={isGrounded} />}
    >
      <Fetched from={query}>
        {([vehicle, defects]) => (
          <>
            {vehicle.archived && <ArchivedNotice vehicle={vehicle} />}
            {vehicle.unlisted && <Alert type="warning" showIcon title={t('vehicleForm.notListed')} />}
            <VehicleFacts vehicle={vehicle} />
            <div className="row">
              {may('updateVehicle') && (
                <Button type={vehicle.unlisted ? 'primary' : 'default'} onClick={() => setDialog('edit')}>
                  {vehicleFormTitle(vehicle)}
                </Button>
              )}
              {/* An inspector cannot see colleagues' closed defects, so their printout would have gaps. */}
              {!reportedBy && (
                <Button onClick={() => setDialog('history')}>{t('portal.vehicles.history')}</Button>
              )}
            </div>
            <TitledPart
              title={t('portal.vehicles.openDefects')}
              actions={
                <Link to={`/defects?status=all&vehicle=${id}`}>{t('portal.vehicles.allDefects')}</Link>
              }
            >
              {defects.length > 0 ? (
                defects.map(defectLine)
              ) : (
                <div className="quiet">{t('portal.vehicles.noDefects')}</div>
              )}
            </TitledPart>
            {!vehicle.unlisted && (
              <TitledPart title={t('portal.vehicles.tyres')}>
                <LatestTyres vehicle={vehicle} defects={defects} />
              </TitledPart>
            )}
            <TitledPart title={t('portal.vehicles.inspections')}>
              <PastInspections vehicle={vehicle} />
            </TitledPart>
            {dialog === 'edit' && <VehicleDialog vehicle={vehicle} onClose={() => setDialog(null)} />}
            {dialog === 'history' && <HistoryDialog vehicle={vehicle} onClose={() => setDialog(null)} />}
          </>
        )}
      </Fetched>
    </RecordDrawer>
  );
}

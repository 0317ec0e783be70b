import { READING_STATUSES, TONE_OF, formatDate, layoutName, t, type Vehicle } from '@fleet-tyres/shared';
import type { ReactNode } from 'react';
import { useLocation, type To } from 'react-router';
import { Pill } from '../../components/Pill';
import { Plate } from '../../components/Plate';
import { Rows } from '../../components/RecordTable';
import { useDepots } from '../../hooks/useRecords';
import { useWorkshop } from '../../hooks/useWorkshop';
import { tyresByAxle } from './tyres';

function TyreCounts({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const statuses = tyresByAxle(vehicle).flatMap((axle) => axle.map(({ state }) => state?.status));
  return (
    <span className="row tight">
      {[undefined, ...READING_STATUSES].reverse().map((status) => {
        const tyres = statuses.filter((each) => each === status).length;
        const name = status ? t(`readingStatus.${status}`) : t('notMeasured');
        return (
          tyres > 0 && (
            <Pill key={name} tone={status ? TONE_OF[status] : 'neutral'}>
              {t('portal.vehicles.tyreCount', { tyres, status: name })}
            </Pill>
          )
        );
      })}
    </span>
  );
}

export function VehicleRows({ vehicles }: { vehicles: Vehicle[] }): ReactNode {
  const { search } = useLocation();
  const { data: depots } = useDepots();
  const { grounded, unresolvedCounts } = useWorkshop();
  const linkOf = ({ id }: Vehicle): To => ({ pathname: `/vehicles/${id}`, search });
  return (
    <Rows
      items={vehicles}
      linkOf={linkOf}
      columns={[
        {
          title: t('portal.vehicle'),
          narrow: 'line',
          cell: (vehicle) => (
            <>
              <Plate
                registration={vehicle.registration}
                isGrounded={grounded.has(vehicle.id)}
                to={linkOf(vehicle)}
              />
              <div className="quiet">
                {[vehicle.fleetNumber, t(`vehicleType.${vehicle.type}`), layoutName(vehicle.layoutCode)]
                  .filter(Boolean)
                  .join(' · ')}
              </div>
            </>
          ),
        },
        {
          title: t('portal.vehicles.tyres'),
          narrow: 'line',
          cell: (vehicle) => <TyreCounts vehicle={vehicle} />,
        },
        {
          title: t('portal.depot'),
          width: '18%',
          cell: ({ depotId }) => (
            <div className="two-lines">{depots?.find(({ id }) => id === depotId)?.name}</div>
          ),
        },
        {
          title: t('portal.vehicles.lastInspection'),
          width: 140,
          cell: ({ lastInspection }) =>
            lastInspection ? formatDate(lastInspection.finishedAt) : t('portal.vehicles.never'),
        },
        {
          title: t('portal.vehicles.openDefects'),
          width: 120,
          cell: ({ id }) => unresolvedCounts.get(id) ?? '—',
        },
      ]}
    />
  );
}

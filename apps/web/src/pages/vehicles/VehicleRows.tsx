import {
  TONE_OF,
  describeBuild,
  formatDate,
  statusRank,
  t,
  vehicleCondition,
  type FoundVehicle,
  type VehicleCondition,
} from '@fleet-tyres/shared';
import { groupBy, orderBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useLocation, type To } from 'react-router';
import { Pill } from '../../components/Pill';
import { Plate } from '../../components/Plate';
import { Rows } from '../../components/RecordTable';
import { useDepots } from '../../hooks/useRecords';

/** A defect that names no tyre leads, so that healthy tyres never pass for a healthy vehicle. */
function TyreCounts({ status, label, tyres }: VehicleCondition): ReactNode {
  const groups = Object.values(
    groupBy(orderBy(tyres, [(tyre) => statusRank(tyre.status)], ['desc']), (tyre) => tyre.label),
  );
  return (
    <span className="row tight">
      {status && tyres.every((tyre) => tyre.status !== status) && <Pill tone={TONE_OF[status]}>{label}</Pill>}
      {groups.map(
        ([tyre, ...others]) =>
          tyre && (
            <Pill key={tyre.label} tone={tyre.status ? TONE_OF[tyre.status] : 'neutral'}>
              {t('portal.vehicles.tyreCount', { tyres: others.length + 1, status: tyre.label })}
            </Pill>
          ),
      )}
    </span>
  );
}

export function VehicleRows({ vehicles }: { vehicles: FoundVehicle[] }): ReactNode {
  const { search } = useLocation();
  const { data: depots } = useDepots();
  const linkOf = ({ id }: FoundVehicle): To => ({ pathname: `/vehicles/${id}`, search });
  return (
    <Rows
      items={vehicles.map((vehicle) => ({
        ...vehicle,
        condition: vehicleCondition(vehicle, vehicle.unresolved),
      }))}
      linkOf={linkOf}
      columns={[
        {
          title: t('portal.vehicle'),
          narrow: 'line',
          cell: (vehicle) => (
            <>
              <Plate
                registration={vehicle.registration}
                isGrounded={vehicle.condition.isGrounded}
                to={linkOf(vehicle)}
              />
              <div className="quiet">
                {[vehicle.fleetNumber, describeBuild(vehicle)].filter(Boolean).join(' · ')}
              </div>
            </>
          ),
        },
        {
          title: t('portal.vehicles.tyres'),
          narrow: 'line',
          cell: ({ condition, unlisted }) => (
            <TyreCounts {...condition} tyres={unlisted ? [] : condition.tyres} />
          ),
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
          cell: ({ unresolved }) => unresolved.length || '—',
        },
      ]}
    />
  );
}

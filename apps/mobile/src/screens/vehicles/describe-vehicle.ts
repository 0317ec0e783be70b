import { t, type Vehicle } from '@fleet-tyres/shared';

export const describeVehicle = ({ fleetNumber, type, positions, unlisted }: Vehicle): string =>
  unlisted
    ? t('notListed')
    : [
        fleetNumber && t('app.vehicles.fleetNumber', { number: fleetNumber }),
        t(`vehicleType.${type}`),
        t('app.vehicles.positions', { count: positions.length }),
      ]
        .filter(Boolean)
        .join(' · ');

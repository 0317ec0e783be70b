import { formatPressure, layoutName, t, type PressureUnit, type VehicleInput } from '@fleet-tyres/shared';

export interface Naming {
  depotName: (id: string) => string | undefined;
  unit: PressureUnit;
}

const FIELDS = ['registration', 'fleetNumber', 'depot', 'type', 'layout', 'pressures'] as const;
type Field = (typeof FIELDS)[number];

function targetsByAxle({ positions }: VehicleInput): number[] {
  const targets = new Map(positions.map(({ axle, targetKpa }) => [axle, targetKpa]));
  return [...targets].sort(([a], [b]) => a - b).map(([, kpa]) => kpa);
}

const valuesOf = (vehicle: VehicleInput): Record<Field, string> => ({
  registration: vehicle.registration,
  fleetNumber: vehicle.fleetNumber ?? '',
  depot: vehicle.depotId,
  type: vehicle.type,
  layout: vehicle.layoutCode,
  pressures: vehicle.positions
    .map(({ code, targetKpa }) => `${code}=${targetKpa}`)
    .sort()
    .join(),
});

export function differences(a: VehicleInput, b: VehicleInput): Field[] {
  const [first, second] = [valuesOf(a), valuesOf(b)];
  return FIELDS.filter((field) => first[field] !== second[field]);
}

const wordsOf = (vehicle: VehicleInput, { depotName, unit }: Naming): Record<Field, string> => ({
  registration: vehicle.registration,
  fleetNumber: vehicle.fleetNumber || t('outbox.none'),
  depot: depotName(vehicle.depotId) ?? t('outbox.anotherDepot'),
  type: t(`vehicleType.${vehicle.type}`),
  layout: layoutName(vehicle.layoutCode),
  pressures: targetsByAxle(vehicle)
    .map((kpa) => formatPressure(kpa, unit))
    .join(' / '),
});

/** "fleet number 12, not 14; type Bus, not Van". */
export function describeChanges(kept: VehicleInput, lost: VehicleInput, naming: Naming): string {
  const [keptWords, lostWords] = [wordsOf(kept, naming), wordsOf(lost, naming)];
  return differences(kept, lost)
    .map((field) =>
      t('outbox.change', {
        field: t(`outbox.field.${field}`),
        kept: keptWords[field],
        lost: lostWords[field],
      }),
    )
    .join('; ');
}

import { t } from '../i18n';
import type { Vehicle, VehicleType } from '../types/vehicle';
import { derivedId } from './ids';
import { layoutName, positionsFor } from './positions';
import { registrationKey, tidyRegistration } from './registration';
import { vehicleFrom } from './vehicle-edit';

/** What most vehicles of a type have, as a start for the manager's own figures. Targets are from the front. */
export const USUAL_BUILDS: Record<VehicleType, { layoutCode: string; targetsKpa: number[] }> = {
  tractor: { layoutCode: '2-2-4', targetsKpa: [850, 800, 750] },
  trailer: { layoutCode: '2-2-2', targetsKpa: [900, 900, 900] },
  rigid: { layoutCode: '2-4', targetsKpa: [800, 800] },
  van: { layoutCode: '2-2', targetsKpa: [350, 450] },
  bus: { layoutCode: '2-4', targetsKpa: [850, 800] },
};

/** Axles past the end of the list take its last target. */
export const positionsWith = (layoutCode: string, targetsKpa: readonly number[]): Vehicle['positions'] =>
  positionsFor(layoutCode, (axle) => targetsKpa[axle - 1] ?? targetsKpa.at(-1) ?? 0);

/**
 * The vehicle made for a report on a registration that the fleet lacks. The phone derives the same id as
 * the server. Its type, layout and targets are only a guess, which no screen shows until it is listed.
 */
export function unlistedVehicle({
  orgId,
  ...known
}: Pick<Vehicle, 'orgId' | 'depotId' | 'registration' | 'updatedAt'>): Vehicle {
  const { layoutCode, targetsKpa } = USUAL_BUILDS.trailer;
  const input = {
    ...known,
    id: derivedId(orgId, 'unlisted', registrationKey(known.registration)),
    registration: tidyRegistration(known.registration),
    type: 'trailer' as const,
    layoutCode,
    positions: positionsWith(layoutCode, targetsKpa),
  };
  return { ...vehicleFrom(input, orgId), unlisted: true };
}

/** "Rigid, 2-axle 6-tyre", or "Not listed" while that is not known. */
export const describeBuild = ({ unlisted, type, layoutCode }: Vehicle): string =>
  unlisted ? t('notListed') : `${t(`vehicleType.${type}`)}, ${layoutName(layoutCode)}`;

import type { ActionContext, Defect, DefectAction } from '@fleet-tyres/shared';
import { useMe } from './useMe';
import { useCurrentDefects, usePeople, useVehicle, useVehicles } from './useRecords';

export function useActionContext(defect: Defect, action: DefectAction): ActionContext {
  const { user, organisation } = useMe();
  const own = useVehicle(defect.vehicleId).data;
  // Only a correction can name another vehicle.
  const fleet = useVehicles(action === 'amend').data;
  return {
    user,
    defect,
    settings: organisation,
    defects: useCurrentDefects().data ?? [],
    people: usePeople().data ?? [],
    findVehicle: (id) => (id === own?.id ? own : fleet?.find((vehicle) => vehicle.id === id)),
  };
}

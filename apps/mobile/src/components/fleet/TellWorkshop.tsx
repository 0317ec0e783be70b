import { responsibleFor } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { useLive, useMe, useRecord } from '../../hooks/useLive';
import { useWorkspace } from '../../providers/workspace';
import { CallButton } from './CallButton';

/** Rings a fitter who covers the vehicle's depot, or a manager if no fitter has a number. */
export function CallWorkshop({ vehicleId }: { vehicleId: string | null }): ReactElement {
  const { users, vehicles } = useWorkspace();
  const { user } = useMe();
  const depotId = useRecord(vehicles, vehicleId)?.depotId;
  const reachable = useLive(users).filter(({ id, phone }) => phone && id !== user.id);
  const fitters = responsibleFor(reachable, 'maintenance', depotId);
  const local = fitters.find(({ depotIds }) => depotIds.length > 0);
  return <CallButton person={local ?? fitters[0] ?? responsibleFor(reachable, 'manager', depotId)[0]} />;
}

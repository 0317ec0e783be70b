import { withInspection, withRepairs, type Inspection } from '@fleet-tyres/shared';
import { repairsOf } from '../db/queries/defects';
import { columnsOf, updateVehicleRow, vehicleOf } from '../db/queries/vehicles';
import type { Change } from './change';
import { liveVehicle } from './vehicles';

/** Brings what a vehicle shows of its tyres up to date, after a new inspection or a repair. */
export async function refreshTyres(
  change: Change,
  vehicleId: string,
  inspection?: Inspection,
): Promise<void> {
  const { db, seq } = change;
  const current = vehicleOf(await liveVehicle(change, vehicleId));
  const inspected = inspection ? withInspection(current, inspection) : current;
  const vehicle = withRepairs(inspected, await repairsOf(db, vehicleId), change.organisation);
  await updateVehicleRow(db, vehicleId, { ...columnsOf(vehicle), seq });
}

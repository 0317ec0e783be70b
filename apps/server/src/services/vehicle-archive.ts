import { cancelSchedule, registrationKey, type Vehicle } from '@fleet-tyres/shared';
import { openSchedulesOf, saveSchedules } from '../db/queries/schedules';
import {
  findVehicle,
  findVehicleHeader,
  hasHistory,
  holderOfRegistration,
  updateVehicleRow,
  vehicleOf,
  type VehicleHeader,
} from '../db/queries/vehicles';
import { fromJson } from '../db/tables';
import { dayOf, writeAs, type Caller, type Change } from './change';
import { owned } from './refusals';
import { claimRegistration, liveVehicle } from './vehicles';

/** A capture is never refused over its vehicle: one that was deleted meanwhile comes back, archived. */
export async function vehicleOfCapture(change: Change, id: string): Promise<VehicleHeader> {
  const { db, orgId, seq } = change;
  const vehicle = owned(change, await findVehicleHeader(db, id));
  if (vehicle.deleted) {
    const key = registrationKey(vehicle.registration);
    const isTaken = (await holderOfRegistration(db, orgId, key)) !== null;
    await updateVehicleRow(db, id, { deleted: 0, registrationKey: isTaken ? null : key, seq });
  }
  return vehicle;
}

/** Archives a vehicle with history. One without is deleted, and keeps its row for late captures. */
export const removeVehicle = (caller: Caller, id: string): Promise<{ id: string; archived: boolean }> =>
  writeAs(caller, async (change) => {
    const { db, seq } = change;
    const row = owned(change, await findVehicle(db, id));
    if (row.archivedOn !== null) return { id, archived: !row.deleted };
    const today = dayOf(change);
    const archived = await hasHistory(db, id);
    await updateVehicleRow(db, id, {
      archivedOn: today,
      seq,
      ...(!archived && { deleted: 1, registrationKey: null }),
    });
    const cancelled = (await openSchedulesOf(db, id)).map((open) => cancelSchedule(open, 'archived', today));
    await saveSchedules(db, cancelled, change);
    return { id, archived };
  });

export const restoreVehicle = (caller: Caller, id: string): Promise<Vehicle> =>
  writeAs(caller, async (change) => {
    const row = await liveVehicle(change, id);
    if (row.archivedOn !== null) {
      await updateVehicleRow(change.db, id, {
        registrationKey: await claimRegistration(change, row),
        archivedOn: null,
        absences: JSON.stringify([...fromJson(row.absences), { from: row.archivedOn, to: dayOf(change) }]),
        seq: change.seq,
      });
    }
    return vehicleOf({ ...row, archivedOn: null });
  });

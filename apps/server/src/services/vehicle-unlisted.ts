/** A report is never stopped by a registration that the fleet lacks. */
import { randomUUID } from 'node:crypto';
import { registrationKey, unlistedVehicle, type User } from '@fleet-tyres/shared';
import { depotsOf } from '../db/queries/depots';
import {
  findVehicleHeader,
  hasHistory,
  holderOfRegistration,
  insertVehicles,
  updateVehicleRow,
  type VehicleHeader,
} from '../db/queries/vehicles';
import { dayOf, type Change } from './change';
import { notFound } from './refusals';
import { vehicleOfCapture } from './vehicle-archive';
import { newVehicleRow } from './vehicles';

/** The reporter's own depot, so that their workshop hears of it. */
async function depotOf({ db, orgId }: Change, reporter: Pick<User, 'depotIds'>): Promise<string> {
  const depots = await depotsOf(db, orgId);
  const active = depots.filter((depot) => depot.active);
  const depot = active.find(({ id }) => reporter.depotIds.includes(id)) ?? active[0] ?? depots[0];
  if (!depot) throw notFound();
  return depot.id;
}

/** The vehicle that has this registration, or a new one marked "Not listed". */
export async function vehicleWithRegistration(
  change: Change,
  registration: string,
  reporter: Pick<User, 'depotIds'>,
): Promise<VehicleHeader> {
  const { db, orgId, at } = change;
  const holder = await holderOfRegistration(db, orgId, registrationKey(registration));
  if (holder !== null) return vehicleOfCapture(change, holder);

  const depotId = await depotOf(change, reporter);
  const vehicle = unlistedVehicle({ orgId, depotId, registration, updatedAt: at });
  // An earlier one may have kept the derived id while it was given another registration, or deleted.
  const id = (await findVehicleHeader(db, vehicle.id)) ? randomUUID() : vehicle.id;
  const row = newVehicleRow(change, { ...vehicle, id });
  await insertVehicles(db, [row]);
  return row;
}

/** A "Not listed" vehicle whose last defect was moved away was a slip in typing, and goes. */
export async function dropIfUnlistedAndUnused(change: Change, id: string): Promise<void> {
  const { db, seq } = change;
  if (!(await findVehicleHeader(db, id))?.unlisted || (await hasHistory(db, id))) return;
  await updateVehicleRow(db, id, { archivedOn: dayOf(change), deleted: 1, registrationKey: null, seq });
}

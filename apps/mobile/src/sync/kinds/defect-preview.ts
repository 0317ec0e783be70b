import { allPhotoIds, withRepairs, type Defect, type Vehicle, type VehicleRef } from '@fleet-tyres/shared';
import { difference, union } from 'es-toolkit';
import { localDefectOf, vehiclesGroundedBy, type LocalFacts } from '../local-defect';
import type { PreviewContext } from './kind';

/** Shows a defect as an unsent item leaves it, whether that item raised it or added to it. */
export function previewDefect(after: Defect, { defects, delivery }: PreviewContext): void {
  const known = defects.find(after.id);
  const before = known ?? { ...localDefectOf(after), delivery, confirmed: null };
  const addedEvents = after.events.slice(before.events.length);
  const addedPhotoIds = difference(allPhotoIds(after), known ? allPhotoIds(known) : []);
  const facts: LocalFacts = {
    delivery: before.delivery,
    confirmed: before.confirmed,
    seen: before.seen,
    refusedActions: before.refusedActions,
    unsentEventIds: [...before.unsentEventIds, ...addedEvents.map(({ id }) => id)],
    groundedVehicleIds: union(before.groundedVehicleIds, vehiclesGroundedBy(after)),
  };
  defects.put({ ...after, ...facts, pendingPhotoIds: [...before.pendingPhotoIds, ...addedPhotoIds] });
}

/** A vehicle with all that a defect shows of it. */
export function vehicleWithDepot(
  id: string,
  { vehicles, depots }: PreviewContext,
): (Vehicle & VehicleRef) | undefined {
  const vehicle = vehicles.find(id);
  return vehicle && { ...vehicle, depotName: depots.find(vehicle.depotId)?.name ?? null };
}

/** Only this tyre is worked out again, since the phone may no longer hold the repairs of the others. */
export function previewTyreOf(
  { vehicleId, positionCode }: Defect,
  { vehicles, defects, me }: PreviewContext,
): void {
  const vehicle = vehicles.find(vehicleId);
  if (!vehicle || !positionCode) return;
  const resolved = defects.ofVehicle(vehicleId).filter(({ status }) => status === 'resolved');
  const repaired = withRepairs(vehicle, resolved, me.organisation);
  const tyres = [
    ...vehicle.tyres.filter((tyre) => tyre.positionCode !== positionCode),
    ...repaired.tyres.filter((tyre) => tyre.positionCode === positionCode),
  ];
  vehicles.put({ ...vehicle, tyres });
}

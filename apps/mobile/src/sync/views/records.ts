import type { Defect, Inspection, Schedule, Vehicle } from '@fleet-tyres/shared';
import type { LocalDefect, Workspace } from '../contract';
import type { Core } from '../core';
import { kindOf } from '../kinds';
import { createView } from './view';

export type RecordViews = Pick<Workspace, 'vehicles' | 'schedules' | 'defects' | 'inspections'>;

const asIs = <Item>(item: Item): Item => item;
const vehicleOf = ({ vehicleId }: { vehicleId: string }): string => vehicleId;

/** Unsent work is replayed over the server's records, for the vehicles that changed and only when read. */
export function createRecordViews({ caches, queue, me, personal }: Core): RecordViews {
  const stale = new Set(queue.all().flatMap(({ plan }) => plan.vehicleIds));
  let hasSpread = false;

  const shared = {
    invalidate: (vehicleId: string): void => {
      if (queue.about(vehicleId).length === 0) return;
      stale.add(vehicleId);
      hasSpread = true;
    },
    catchUp(): void {
      for (const vehicleId of stale) lay(vehicleId);
      stale.clear();
    },
  };
  const vehicles = createView<Vehicle, Vehicle>({
    ...shared,
    cache: caches.vehicles,
    vehicleOf: ({ id }) => id,
    show: asIs,
  });
  const schedules = createView<Schedule, Schedule>({
    ...shared,
    cache: caches.schedules,
    vehicleOf,
    show: asIs,
  });
  const inspections = createView<Inspection, Inspection>({
    ...shared,
    cache: caches.inspections,
    vehicleOf,
    show: asIs,
  });
  const defects = createView<Defect, LocalDefect>({
    ...shared,
    cache: caches.defects,
    vehicleOf,
    show: (defect) => ({ ...defect, delivery: 'sent', unsentEventIds: [] }),
  });

  function lay(vehicleId: string): void {
    const layers = {
      vehicles: vehicles.startLayer(vehicleId),
      schedules: schedules.startLayer(vehicleId),
      defects: defects.startLayer(vehicleId),
      inspections: inspections.startLayer(vehicleId),
    };
    for (const entry of queue.about(vehicleId)) {
      const { item } = entry;
      kindOf(item).preview?.(item.payload, {
        vehicles: layers.vehicles,
        schedules: layers.schedules,
        defects: layers.defects,
        inspections: layers.inspections,
        vehicleId,
        me: me(),
        savedAt: item.savedAt,
        delivery: item.state === 'sent' ? 'sent' : queue.stateOf(entry),
      });
    }
    for (const layer of Object.values(layers)) layer.commit();
  }

  function notifyAll(): void {
    hasSpread = false;
    for (const view of [vehicles, schedules, defects, inspections]) view.notify();
  }

  queue.changed.subscribe((entries) => {
    const vehicleIds = entries.flatMap(({ plan }) => plan.vehicleIds);
    for (const id of vehicleIds) stale.add(id);
    if (vehicleIds.length > 0) notifyAll();
  });
  // Under unsent work, a change to one list can change what another shows.
  for (const cache of [caches.vehicles, caches.schedules, caches.defects, caches.inspections]) {
    cache.subscribe(() => hasSpread && notifyAll());
  }
  let laidFor = me();
  personal.profile.subscribe(() => {
    if (me() === laidFor) return;
    laidFor = me();
    for (const { plan } of queue.all()) plan.vehicleIds.forEach(shared.invalidate);
    if (hasSpread) notifyAll();
  });

  return {
    vehicles: vehicles.records,
    schedules: schedules.records,
    defects: defects.records,
    inspections: inspections.records,
  };
}

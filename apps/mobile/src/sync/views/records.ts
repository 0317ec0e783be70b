import type { RecordLists } from '../contract';
import { kindOf } from '../kinds';
import type { PreviewLists } from '../kinds/kind';
import { LISTS, LIST_NAMES, mapLists, type ListName, type ListOptions } from '../lists';
import { byOrder, type Outbox, type QueuedItem } from '../outbox/outbox';
import type { WorkspaceState } from '../state';
import type { Cache } from '../store/cache';
import { createView, type Previewer, type View } from './view';

type AnyRecord = { id: string };

const PREVIEWED_LISTS = LIST_NAMES.filter((name) => LISTS[name].vehicleOf);

/** A vehicle's unsent items, in order, with those of every vehicle that a defect moves to or from. */
function linkedWork(
  outbox: Outbox,
  vehicleId: string,
): { vehicleIds: Set<string>; entries: readonly QueuedItem[] } {
  const vehicleIds = new Set([vehicleId]);
  for (const id of vehicleIds) {
    for (const { plan } of outbox.forVehicle(id)) {
      if (plan.linksVehicles) for (const linked of plan.vehicleIds) vehicleIds.add(linked);
    }
  }
  if (vehicleIds.size === 1) return { vehicleIds, entries: outbox.forVehicle(vehicleId) };
  return {
    vehicleIds,
    entries: [...new Set([...vehicleIds].flatMap((id) => outbox.forVehicle(id)))].sort(byOrder),
  };
}

/** Unsent work is replayed over the server's records, for the vehicles that changed and only when read. */
export function createRecordViews({ caches, outbox, me, userRecords }: WorkspaceState): RecordLists {
  const stale = new Set(outbox.all().flatMap(({ plan }) => plan.vehicleIds));
  let mustNotifyAll = false;

  const previewer: Previewer = {
    invalidate(vehicleId) {
      if (outbox.forVehicle(vehicleId).length === 0) return;
      stale.add(vehicleId);
      mustNotifyAll = true;
    },
    catchUp: () => stale.forEach(preview),
  };
  const views = mapLists((name) =>
    // Each cache goes with its own list's options, which TypeScript cannot see across a union of names.
    createView(
      caches[name] as unknown as Cache<AnyRecord>,
      LISTS[name] as unknown as ListOptions<AnyRecord>,
      previewer,
    ),
  ) as Record<ListName, View<AnyRecord>>;

  function preview(vehicleId: string): void {
    const { vehicleIds, entries } = linkedWork(outbox, vehicleId);
    const lists = mapLists((name) => views[name].startPreview(vehicleIds)) as PreviewLists &
      Record<ListName, { commit: () => void }>;
    const shared = { ...lists, vehicleIds, me: me() };
    for (const entry of entries) {
      const { item } = entry;
      const refused = outbox.refusalOf(entry)?.item;
      const refusal = refused ? { itemId: refused.id, reason: refused.lastError ?? '' } : null;
      const own = { savedAt: item.savedAt, delivery: outbox.stateOf(entry), refusal };
      kindOf(item).preview?.(item.payload, Object.assign(shared, own));
    }
    for (const name of PREVIEWED_LISTS) lists[name].commit();
    for (const id of vehicleIds) stale.delete(id);
  }

  function notifyAll(): void {
    mustNotifyAll = false;
    for (const name of PREVIEWED_LISTS) views[name].notify();
  }

  outbox.changed.subscribe((entries) => {
    const vehicleIds = entries.flatMap(({ plan }) => plan.vehicleIds);
    for (const id of vehicleIds) stale.add(id);
    if (vehicleIds.length > 0) notifyAll();
  });
  // Under unsent work, a change to one list can change what another shows.
  for (const name of LIST_NAMES) caches[name].subscribe(() => mustNotifyAll && notifyAll());
  let previewedFor = me();
  userRecords.profile.subscribe(() => {
    if (me() === previewedFor) return;
    previewedFor = me();
    for (const { plan } of outbox.all()) plan.vehicleIds.forEach(previewer.invalidate);
    if (mustNotifyAll) notifyAll();
  });

  return mapLists((name) => views[name].records) as RecordLists;
}

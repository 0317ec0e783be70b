import { isEqual } from 'es-toolkit';
import type { Records } from '../contract';
import type { PreviewList } from '../kinds/kind';
import type { ListOptions } from '../lists';
import { createSignal } from '../live';
import type { Cache } from '../store/cache';

export interface Previewer {
  /** Asks for a vehicle's unsent work to be previewed again. */
  invalidate: (vehicleId: string) => void;
  /** Previews what has been invalidated. It runs before each read. */
  catchUp: () => void;
}

/** One list with unsent work laid over it. */
export interface View<Shown> {
  records: Records<Shown>;
  notify: () => void;
  /** Starts again from the server's records. `commit` puts the result in place of those vehicles' last preview. */
  startPreview: (vehicleIds: ReadonlySet<string>) => PreviewList<Shown> & { commit: () => void };
}

interface Preview<Shown> {
  vehicleIds: ReadonlySet<string>;
  records: Map<string, Shown>;
}

export function createView<Item extends { id: string }, Shown extends Item>(
  cache: Cache<Item>,
  { vehicleOf, show, compare }: ListOptions<Item, Shown>,
  { invalidate, catchUp }: Previewer,
): View<Shown> {
  const shown = new Map<string, Shown>();
  const previewOfRecord = new Map<string, Preview<Shown>>();
  const previewOfVehicle = new Map<string, Preview<Shown>>();
  /** May still hold the ids of records that have since moved or gone. */
  const idsOfVehicle = new Map<string, Set<string>>();
  const changed = createSignal();
  let list: readonly Shown[] | null = null;

  function fromCache(id: string): Shown | undefined {
    const item = cache.find(id);
    return item && show(item);
  }

  function put(id: string, item: Shown | undefined): void {
    if (isEqual(shown.get(id), item)) return;
    if (item) shown.set(id, item);
    else shown.delete(id);
    list = null;
  }

  function takeFromCache(item: Item): void {
    const preview = previewOfRecord.get(item.id);
    if (preview) preview.vehicleIds.forEach(invalidate);
    else put(item.id, fromCache(item.id));
    const vehicleId = vehicleOf?.(item);
    if (!vehicleId) return;
    invalidate(vehicleId);
    if (vehicleId !== item.id)
      idsOfVehicle.set(vehicleId, (idsOfVehicle.get(vehicleId) ?? new Set<string>()).add(item.id));
  }

  cache.all().forEach(takeFromCache);
  cache.subscribe((items) => {
    items.forEach(takeFromCache);
    // Loading is a change even when there was nothing to load.
    if (items.length === 0) list = null;
    changed.emit();
  });

  function commit(preview: Preview<Shown>): void {
    for (const vehicleId of preview.vehicleIds) {
      const previous = previewOfVehicle.get(vehicleId);
      for (const id of previous?.records.keys() ?? []) {
        // A record may have passed to another vehicle's preview.
        if (preview.records.has(id) || previewOfRecord.get(id) !== previous) continue;
        previewOfRecord.delete(id);
        put(id, fromCache(id));
      }
      if (preview.records.size > 0) previewOfVehicle.set(vehicleId, preview);
      else previewOfVehicle.delete(vehicleId);
    }
    for (const [id, item] of preview.records) {
      previewOfRecord.set(id, preview);
      put(id, item);
    }
  }

  return {
    records: {
      subscribe: changed.subscribe,
      isLoaded: cache.isLoaded,
      get() {
        if (vehicleOf) catchUp();
        return (list ??= compare ? [...shown.values()].sort(compare) : Array.from(shown.values()));
      },
      find(id) {
        if (vehicleOf) catchUp();
        return shown.get(id);
      },
    },
    notify: changed.emit,
    startPreview(vehicleIds) {
      const records = new Map<string, Shown>();
      const find = (id: string): Shown | undefined => records.get(id) ?? fromCache(id);
      return {
        find,
        ofVehicle: (vehicleId) =>
          [...new Set([...(idsOfVehicle.get(vehicleId) ?? []), ...records.keys()])]
            .map(find)
            .filter((item): item is Shown => item !== undefined && vehicleOf?.(item) === vehicleId),
        put: (item) => void records.set(item.id, item),
        commit: () => commit({ vehicleIds, records }),
      };
    },
  };
}

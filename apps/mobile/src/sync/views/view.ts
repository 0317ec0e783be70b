import type { Records } from '../contract';
import type { Layer } from '../kinds/kind';
import { createSignal, isSame } from '../live';
import type { Cache } from '../store/cache';

export interface ViewOptions<Item, Shown> {
  cache: Cache<Item>;
  vehicleOf: (item: Item) => string;
  /** A record of the server's as the screens see it. */
  show: (item: Item) => Shown;
  /** Asks for a vehicle's unsent work to be laid again. */
  invalidate: (vehicleId: string) => void;
  /** Lays what has been invalidated. It runs before each read. */
  catchUp: () => void;
}

/** One list with unsent work laid over it, a vehicle at a time. */
export interface View<Shown> {
  records: Records<Shown>;
  notify: () => void;
  /** A clean sheet over one vehicle's records. `commit` puts it in place of the last. */
  startLayer: (vehicleId: string) => Layer<Shown> & { commit: () => void };
}

export function createView<Item extends { id: string }, Shown extends Item>(
  options: ViewOptions<Item, Shown>,
): View<Shown> {
  const { cache, vehicleOf, show, invalidate, catchUp } = options;
  const shown = new Map<string, Shown>();
  const layerOf = new Map<string, string>();
  const idsInLayer = new Map<string, string[]>();
  const changed = createSignal();
  let list: readonly Shown[] | null = null;

  function fromCache(id: string): Shown | undefined {
    const item = cache.find(id);
    return item && show(item);
  }

  function put(id: string, item: Shown | undefined): void {
    if (isSame(shown.get(id), item)) return;
    if (item) shown.set(id, item);
    else shown.delete(id);
    list = null;
  }

  cache.subscribe((items) => {
    for (const item of items) {
      if (!layerOf.has(item.id)) put(item.id, fromCache(item.id));
      invalidate(vehicleOf(item));
    }
    // Loading is a change even when there was nothing to load.
    if (items.length === 0) list = null;
    changed.emit();
  });

  function commit(vehicleId: string, layer: Map<string, Shown>): void {
    for (const id of idsInLayer.get(vehicleId) ?? []) {
      // A record may have moved to another vehicle's layer.
      if (layer.has(id) || layerOf.get(id) !== vehicleId) continue;
      layerOf.delete(id);
      put(id, fromCache(id));
    }
    for (const [id, item] of layer) {
      layerOf.set(id, vehicleId);
      put(id, item);
    }
    if (layer.size > 0) idsInLayer.set(vehicleId, [...layer.keys()]);
    else idsInLayer.delete(vehicleId);
  }

  return {
    records: {
      subscribe: changed.subscribe,
      isLoaded: cache.isLoaded,
      get() {
        catchUp();
        return (list ??= Array.from(shown.values()));
      },
      find(id) {
        catchUp();
        return shown.get(id);
      },
    },
    notify: changed.emit,
    startLayer(vehicleId) {
      const layer = new Map<string, Shown>();
      return {
        find: (id) => layer.get(id) ?? fromCache(id),
        all: () => [
          ...cache
            .all()
            .filter((item) => vehicleOf(item) === vehicleId && !layer.has(item.id))
            .map(show),
          ...layer.values(),
        ],
        put: (item) => void layer.set(item.id, item),
        commit: () => commit(vehicleId, layer),
      };
    },
  };
}

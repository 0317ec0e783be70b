import { createSignal, isSame, type Signal } from '../live';
import { createShelves, type Cursor, type Shelving } from './shelves';
import type { Disk } from './slot';

export interface CacheOptions<Item> extends Shelving<Item> {
  /** Settles a race between a pull and a reply, where the records themselves can tell. */
  isNewer?: (item: Item, other: Item) => boolean;
  onDamage: () => void;
}

/** A moment, against which to tell what has been heard of a record since. */
type Mark = number;

/** The server's records as last heard. Unsent work is never in here, so a pull cannot harm it. */
export interface Cache<Item> {
  /** Reads storage once, and gives the cursor that was stored. Never rejects. */
  load: () => Promise<Cursor | null>;
  isLoaded: () => boolean;
  find: (id: string) => Item | undefined;
  all: () => Item[];
  /** Gives the records that were added, changed or removed. */
  subscribe: Signal<[readonly Item[]]>['subscribe'];
  mark: () => Mark;
  unheardSince: (mark: Mark) => Item[];
  /** Takes in a page that was asked for at `mark`. */
  merge: (items: readonly Item[], removed: readonly string[], mark: Mark) => void;
  /** Call before a request. What it returns stores the reply, unless a pull has overtaken that. */
  expectReply: () => Promise<(items: readonly Item[], removed?: readonly string[]) => Promise<void>>;
  write: (cursor?: Cursor) => Promise<void>;
}

export function createCache<Item extends { id: string }>(
  disk: Disk,
  options: CacheOptions<Item>,
): Cache<Item> {
  const records = new Map<string, Item>();
  const heardAt = new Map<string, Mark>();
  const shelves = createShelves(disk, options, (id) => records.get(id));
  const changed = createSignal<[readonly Item[]]>();
  let loading: Promise<Cursor | null> | null = null;
  let isLoaded = false;
  let moment = 0;

  const isHeardSince = (id: string, mark: Mark): boolean => (heardAt.get(id) ?? 0) > mark;
  const isNewer = (item: Item | undefined, other: Item | undefined): boolean =>
    Boolean(item && other && options.isNewer?.(item, other));

  function apply(items: readonly Item[], removed: readonly string[]): void {
    moment += 1;
    const changes: Item[] = [];
    for (const item of items) {
      heardAt.set(item.id, moment);
      if (isSame(records.get(item.id), item)) continue;
      records.set(item.id, item);
      changes.push(item);
    }
    for (const id of removed) {
      heardAt.set(id, moment);
      const item = records.get(id);
      if (item) changes.push(item);
      records.delete(id);
    }
    for (const { id } of changes) shelves.markChanged(id);
    if (changes.length > 0) changed.emit(changes);
  }

  const load = (): Promise<Cursor | null> =>
    (loading ??= shelves.read().then(({ items, cursor, isDamaged }) => {
      for (const item of items) records.set(item.id, item);
      isLoaded = true;
      changed.emit(items);
      if (isDamaged) options.onDamage();
      return cursor;
    }));

  return {
    load,
    isLoaded: () => isLoaded,
    find: (id) => records.get(id),
    all: () => [...records.values()],
    subscribe: changed.subscribe,
    mark: () => moment,
    unheardSince: (mark) => [...records.values()].filter(({ id }) => !isHeardSince(id, mark)),
    merge(items, removed, mark) {
      const isStale = (item: Item): boolean =>
        isHeardSince(item.id, mark) && isNewer(records.get(item.id), item);
      apply(
        items.filter((item) => !isStale(item)),
        removed,
      );
    },
    async expectReply() {
      await load();
      const mark = moment;
      // When in doubt the pull wins: if it was the older of the two, the next pull brings the record again.
      return (items, removed = []) => {
        apply(
          items.filter((item) => !isHeardSince(item.id, mark) || isNewer(item, records.get(item.id))),
          removed.filter((id) => !isHeardSince(id, mark)),
        );
        return shelves.write();
      };
    },
    write: shelves.write,
  };
}

import type { ListChanges } from '@fleet-tyres/shared';
import { isEqual, once } from 'es-toolkit';
import { createSignal, type Signal } from '../live';
import { createShardedList, type Cursor, type ShardOptions } from './sharded-list';
import type { UserStorage } from './stored-value';

/** Counts the merges into every cache, to tell what arrived while a request was on its way. */
let merges = 0;
export const mergeCount = (): number => merges;

/** Where some records came from. */
export interface Origin {
  /** `mergeCount()` when their request began. */
  mergesBefore: number;
  /** The server's change counter when it read them. */
  asOf: number;
}

/** The server's records as last received. Unsent work is never in here, so a pull cannot harm it. */
export interface Cache<Item> {
  /** Reads storage once, and gives the cursor that was stored. Never rejects. */
  load: () => Promise<Cursor | null>;
  isLoaded: () => boolean;
  find: (id: string) => Item | undefined;
  all: () => Item[];
  size: () => number;
  /** Gives the records that were added, changed or removed. */
  subscribe: Signal<[readonly Item[]]>['subscribe'];
  /** The records that no reply has brought since `mergeCount()` was this. */
  notReceivedSince: (count: number) => Item[];
  /** A newer copy of the record arrived while this one was on its way. */
  hasNewerCopy: (id: string, origin: Origin) => boolean;
  /** Takes in each record, unless it has a newer copy. */
  merge: (changes: ListChanges<Item>, origin: Origin) => void;
  drop: (items: readonly Item[]) => void;
  write: (cursor?: Cursor) => Promise<void>;
}

export function createCache<Item extends { id: string }>(
  storage: UserStorage,
  options: ShardOptions<Item>,
  onDamage: () => void,
): Cache<Item> {
  const records = new Map<string, Item>();
  const lastReceived = new Map<string, { merge: number; asOf: number }>();
  const stored = createShardedList(storage, options, (id) => records.get(id));
  const changed = createSignal<[readonly Item[]]>();
  let isLoaded = false;

  // The server's counter alone would not do, since a restore sets it back.
  function hasNewerCopy(id: string, { mergesBefore, asOf }: Origin): boolean {
    const last = lastReceived.get(id);
    return last !== undefined && last.merge > mergesBefore && last.asOf > asOf;
  }

  function apply({ items, removed }: ListChanges<Item>): void {
    const updated = items.filter((item) => !isEqual(records.get(item.id), item));
    const gone = removed.flatMap((id) => records.get(id) ?? []);
    for (const item of updated) records.set(item.id, item);
    for (const id of removed) records.delete(id);
    const changes = [...updated, ...gone];
    for (const { id } of changes) stored.markChanged(id);
    if (changes.length > 0) changed.emit(changes);
  }

  return {
    load: once(async () => {
      const { items, cursor, isDamaged } = await stored.read();
      for (const item of items) records.set(item.id, item);
      isLoaded = true;
      changed.emit(items);
      if (isDamaged) onDamage();
      // Stores what was migrated, so that the next launch is quick again.
      else void stored.write();
      return cursor;
    }),
    isLoaded: () => isLoaded,
    find: (id) => records.get(id),
    all: () => [...records.values()],
    size: () => records.size,
    subscribe: changed.subscribe,
    notReceivedSince: (count) =>
      [...records.values()].filter(({ id }) => (lastReceived.get(id)?.merge ?? 0) <= count),
    hasNewerCopy,
    merge(changes, origin) {
      const items = changes.items.filter(({ id }) => !hasNewerCopy(id, origin));
      const removed = changes.removed.filter((id) => !hasNewerCopy(id, origin));
      const received = { merge: (merges += 1), asOf: origin.asOf };
      for (const id of [...items.map((item) => item.id), ...removed]) lastReceived.set(id, received);
      apply({ items, removed });
    },
    drop: (items) => apply({ items: [], removed: items.map(({ id }) => id) }),
    write: stored.write,
  };
}

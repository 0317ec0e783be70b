import { z } from 'zod';
import { coalesce, ignore, inBatches } from '../tasks';
import { keysUnder, userKey } from './keys';
import { readRecords } from './read';
import { readSlot, type Disk } from './slot';

const cursorSchema = z.object({ since: z.string(), role: z.string() });
/** A place in a feed. What a feed carries depends on the role that it was read with. */
export type Cursor = z.infer<typeof cursorSchema>;

export interface Shelving<Item> {
  name: string;
  schema: z.ZodType<Item>;
  /** How many records share a key. Long lists share, so that launch lists and reads few keys. */
  perKey: number;
}

/** Stores one of the server's lists. Everything here can be fetched again. */
export interface Shelves<Item> {
  read: () => Promise<{ items: Item[]; cursor: Cursor | null; isDamaged: boolean }>;
  markChanged: (id: string) => void;
  /** Writes what has changed, and only then the cursor. What storage refuses is left for the next call. */
  write: (cursor?: Cursor) => Promise<void>;
}

const RECORDS_PER_TRIP = 100;

export function createShelves<Item extends { id: string }>(
  { store, userId, keys, isClosed }: Disk,
  { name, schema, perKey }: Shelving<Item>,
  find: (id: string) => Item | undefined,
): Shelves<Item> {
  const prefix = `${userKey(userId, 'cache/')}${name}/`;
  const cursorKey = `${userKey(userId, 'cache/')}${name}-cursor`;
  const keysPerTrip = Math.ceil(RECORDS_PER_TRIP / perKey);
  // A record keeps its key even when removed, so no order of writes can store it twice.
  const keyOf = new Map<string, string>();
  const idsAt = new Map<string, string[]>();
  const changed = new Set<string>();
  let damaged: string[] = [];
  let filling = 0;
  let cursor: Cursor | null = null;
  let storedCursor: string | null = null;

  // Checking every vehicle would take seconds on a phone, and the records of one key were written together.
  const shelfSchema = z.custom<Item[]>(
    (shelf) =>
      Array.isArray(shelf) &&
      schema.safeParse(shelf[0]).success &&
      shelf.every((item: Partial<Item>) => typeof item.id === 'string'),
  );

  function place(id: string, key: string): string {
    const ids = idsAt.get(key) ?? [];
    ids.push(id);
    idsAt.set(key, ids);
    keyOf.set(id, key);
    return key;
  }

  function keyWithRoom(): string {
    while ((idsAt.get(`${prefix}${filling}`)?.length ?? 0) >= perKey) filling += 1;
    return `${prefix}${filling}`;
  }

  async function writeKeys(batch: string[]): Promise<void> {
    const shelves = batch.map((key) => [key, idsAt.get(key)?.flatMap((id) => find(id) ?? []) ?? []] as const);
    const full = shelves.flatMap(([key, items]) => (items[0] ? [[key, JSON.stringify(items)] as const] : []));
    const empty = shelves.flatMap(([key, items]) => (items[0] ? [] : [key]));
    for (const key of batch) changed.delete(key);
    try {
      if (empty.length > 0) await store.multiRemove(empty);
      if (full.length > 0) await store.multiSet(full);
    } catch (error) {
      for (const key of batch) changed.add(key);
      throw error;
    }
  }

  const flush = coalesce(async () => {
    const reached = cursor && JSON.stringify(cursor);
    if (damaged.length > 0 && !isClosed()) {
      await store.removeItem(cursorKey);
      await store.multiRemove(damaged);
      damaged = [];
    }
    for (const batch of inBatches([...changed], keysPerTrip)) {
      if (!isClosed()) await writeKeys(batch);
    }
    if (reached === null || reached === storedCursor || isClosed()) return;
    await store.setItem(cursorKey, reached);
    storedCursor = reached;
  });

  return {
    async read() {
      const saved = await readSlot(store, cursorKey, cursorSchema).catch(ignore);
      const read = await readRecords(store, keysUnder(keys, prefix), shelfSchema, keysPerTrip);
      for (const [key, items] of read.records) for (const { id } of items) place(id, key);
      damaged = [...read.corrupt.keys(), ...read.unread];
      const isDamaged = damaged.length > 0;
      cursor = isDamaged ? null : (saved ?? null);
      storedCursor = cursor && JSON.stringify(cursor);
      return { items: [...read.records.values()].flat(), cursor, isDamaged };
    },
    markChanged: (id) => void changed.add(keyOf.get(id) ?? place(id, keyWithRoom())),
    write(next) {
      cursor = next ?? cursor;
      return flush().catch(ignore);
    },
  };
}

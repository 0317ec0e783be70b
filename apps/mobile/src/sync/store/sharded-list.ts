import { chunk, noop, partition } from 'es-toolkit';
import { z } from 'zod';
import { coalesce } from '../coalesce';
import { encode, type StoredShape } from './format';
import { keysUnder, userKey } from './keys';
import { readRecords } from './read';
import type { UserStorage } from './stored-value';

const CURSOR = { name: 'cursor', schema: z.object({ since: z.string(), role: z.string() }) };
/** A place in a feed. What a feed carries depends on the role that it was read with. */
export type Cursor = z.infer<typeof CURSOR.schema>;

export interface ShardOptions<Item> {
  name: string;
  schema: z.ZodType<Item>;
  perKey: number;
}

/** Stores one of the server's lists, several records to a key. Everything here can be fetched again. */
interface ShardedList<Item> {
  read: () => Promise<{ items: Item[]; cursor: Cursor | null; isDamaged: boolean }>;
  markChanged: (id: string) => void;
  /** Writes what has changed, and only then the cursor. What storage refuses is left for the next call. */
  write: (cursor?: Cursor) => Promise<void>;
}

const RECORDS_PER_BATCH = 100;

const shardShape = <Item extends { id: string }>({
  name,
  schema,
}: ShardOptions<Item>): StoredShape<Item[]> => ({
  name,
  schema: z.array(schema),
  // Checking every vehicle would take seconds on a phone, and the records of one key were written together.
  quickCheck: (shard): shard is Item[] =>
    Array.isArray(shard) &&
    schema.safeParse(shard[0]).success &&
    shard.every((item: Partial<Item>) => typeof item.id === 'string'),
});

export function createShardedList<Item extends { id: string }>(
  { store, userId, keys, isClosed }: UserStorage,
  options: ShardOptions<Item>,
  find: (id: string) => Item | undefined,
): ShardedList<Item> {
  const { name, perKey } = options;
  const prefix = `${userKey(userId, 'cache/')}${name}/`;
  const cursorKey = `${userKey(userId, 'cache/')}${name}-cursor`;
  const keysPerBatch = Math.ceil(RECORDS_PER_BATCH / perKey);
  // A record keeps its key even when removed, so no order of writes can store it twice.
  const keyOf = new Map<string, string>();
  const idsAt = new Map<string, string[]>();
  const changed = new Set<string>();
  let damaged: string[] = [];
  let shardWithRoom = 0;
  let cursor: Cursor | null = null;
  let storedCursor: string | null = null;

  function place(id: string, key: string): string {
    const ids = idsAt.get(key) ?? [];
    ids.push(id);
    idsAt.set(key, ids);
    keyOf.set(id, key);
    return key;
  }

  function keyWithRoom(): string {
    while ((idsAt.get(`${prefix}${shardWithRoom}`)?.length ?? 0) >= perKey) shardWithRoom += 1;
    return `${prefix}${shardWithRoom}`;
  }

  async function writeKeys(batch: string[]): Promise<void> {
    const shards = batch.map((key) => ({
      key,
      items: idsAt.get(key)?.flatMap((id) => find(id) ?? []) ?? [],
    }));
    const [filled, empty] = partition(shards, ({ items }) => items.length > 0);
    for (const key of batch) changed.delete(key);
    try {
      if (empty.length > 0 && !isClosed()) await store.multiRemove(empty.map(({ key }) => key));
      if (filled.length > 0 && !isClosed())
        await store.multiSet(filled.map(({ key, items }) => [key, encode(items)]));
    } catch (error) {
      for (const key of batch) changed.add(key);
      throw error;
    }
  }

  const flush = coalesce(async () => {
    const reached = cursor && encode(cursor);
    if (damaged.length > 0 && !isClosed()) {
      await store.removeItem(cursorKey);
      await store.multiRemove(damaged);
      damaged = [];
    }
    for (const batch of chunk([...changed], keysPerBatch)) await writeKeys(batch);
    if (reached === null || reached === storedCursor || isClosed()) return;
    await store.setItem(cursorKey, reached);
    storedCursor = reached;
  });

  return {
    async read() {
      const saved = await readRecords(store, keysUnder(keys, cursorKey), CURSOR);
      const read = await readRecords(store, keysUnder(keys, prefix), shardShape(options), keysPerBatch);
      for (const [key, items] of read.records) for (const { id } of items) place(id, key);
      for (const key of read.migrated) changed.add(key);
      damaged = [...read.corrupt.keys(), ...read.unread];
      const isDamaged = damaged.length > 0;
      // An earlier release dropped the fields and words that it did not know, so its feeds start again.
      cursor = isDamaged || saved.migrated.length > 0 ? null : (saved.records.get(cursorKey) ?? null);
      storedCursor = cursor && encode(cursor);
      return { items: [...read.records.values()].flat(), cursor, isDamaged };
    },
    markChanged: (id) => void changed.add(keyOf.get(id) ?? place(id, keyWithRoom())),
    write(next) {
      cursor = next ?? cursor;
      return flush().catch(noop);
    },
  };
}

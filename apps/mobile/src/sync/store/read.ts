import type { z } from 'zod';
import type { KeyValueStore } from '../platform';
import { inBatches } from '../tasks';

export interface Read<Value> {
  records: Map<string, Value>;
  /** The text of records that make no sense, by key. */
  corrupt: Map<string, string>;
  /** Keys that storage would not give up. They may hold anything, so they never count as empty. */
  unread: string[];
}

export function parseRecord<Value>(text: string, schema: z.ZodType<Value>): Value | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** Each batch is one trip to storage, which lets the screen draw in between. */
export async function readRecords<Value>(
  store: KeyValueStore,
  keys: readonly string[],
  schema: z.ZodType<Value>,
  batchSize = 100,
): Promise<Read<Value>> {
  const read: Read<Value> = { records: new Map(), corrupt: new Map(), unread: [] };

  // One bad value fails its whole batch, so the others are then asked for singly.
  const readSingly = (batch: string[]): Promise<(readonly [string, string | null])[]> =>
    Promise.all(
      batch.map(async (key) => {
        try {
          return [key, await store.getItem(key)] as const;
        } catch {
          read.unread.push(key);
          return [key, null] as const;
        }
      }),
    );

  for (const batch of inBatches(keys, batchSize)) {
    for (const [key, text] of await store.multiGet(batch).catch(() => readSingly(batch))) {
      if (text === null) continue;
      const record = parseRecord(text, schema);
      if (record === undefined) read.corrupt.set(key, text);
      else read.records.set(key, record);
    }
  }
  return read;
}

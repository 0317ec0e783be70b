import { chunk } from 'es-toolkit';
import type { KeyValueStore } from '../platform';
import { decode, type StoredShape } from './format';

export interface ReadResult<Value> {
  records: Map<string, Value>;
  /** The keys of those records that are stored in an older format. */
  migrated: string[];
  /** The text of records that make no sense, by key. */
  corrupt: Map<string, string>;
  /** Keys that could not be read. They may hold anything, so they never count as empty. */
  unread: string[];
  /** The unread keys that were listed and then gave nothing. iOS drops a large value that once fails to read. */
  vanished: string[];
}

type Pair = readonly [key: string, text: string | null | undefined];

/** One bad value fails its whole batch, so the others are then asked for singly. A failure gives undefined. */
const readBatch = (store: KeyValueStore, keys: string[]): Promise<readonly Pair[]> =>
  store
    .multiGet(keys)
    .catch(() =>
      Promise.all(
        keys.map(async (key): Promise<Pair> => [key, await store.getItem(key).catch(() => undefined)]),
      ),
    );

/** Reads keys that storage has listed. Reading in batches lets the screen draw in between. */
export async function readRecords<Value>(
  store: KeyValueStore,
  keys: readonly string[],
  shape: StoredShape<Value>,
  batchSize = 100,
): Promise<ReadResult<Value>> {
  const read: ReadResult<Value> = {
    records: new Map(),
    migrated: [],
    corrupt: new Map(),
    unread: [],
    vanished: [],
  };

  function take([key, text]: Pair): unknown {
    if (text === null) read.vanished.push(key);
    if (text == null) return read.unread.push(key);
    const decoded = decode(text, shape);
    if (decoded.kind === 'newer') return read.unread.push(key);
    if (decoded.kind === 'corrupt') return read.corrupt.set(key, text);
    if (decoded.wasMigrated) read.migrated.push(key);
    return read.records.set(key, decoded.value);
  }

  for (const batch of chunk(keys, batchSize)) (await readBatch(store, batch)).forEach(take);
  return read;
}

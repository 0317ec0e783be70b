import { del, delMany, get, keys, promisifyRequest, set, setMany } from 'idb-keyval';
import type { KeyValueStore } from '../sync/platform';
import { browserTable } from './browser-database';

const table = browserTable('records');

/** One request for a whole range is several times quicker than one for each key, unless most of it is unwanted. */
async function readMany(store: IDBObjectStore, wanted: readonly string[]): Promise<Map<unknown, string>> {
  const sorted = [...wanted].sort();
  const range = IDBKeyRange.bound(sorted[0], sorted.at(-1));
  const inRange = await promisifyRequest(store.getAllKeys(range));
  const isDense = inRange.length <= wanted.length * 3;
  const values = (await (isDense
    ? promisifyRequest(store.getAll(range))
    : Promise.all(wanted.map((key) => promisifyRequest(store.get(key)))))) as string[];
  const found: readonly unknown[] = isDense ? inRange : wanted;
  return new Map(values.map((value, index) => [found[index], value]));
}

export const records: KeyValueStore = {
  getAllKeys: () => keys<string>(table),
  getItem: async (key) => (await get<string>(key, table)) ?? null,
  async multiGet(wanted) {
    if (wanted.length === 0) return [];
    const values = await table('readonly', (store) => readMany(store, wanted));
    return wanted.map((key) => [key, values.get(key) ?? null]);
  },
  setItem: (key, value) => set(key, value, table),
  multiSet: (entries) =>
    setMany(
      entries.map(([key, value]) => [key, value]),
      table,
    ),
  removeItem: (key) => del(key, table),
  multiRemove: (unwanted) => delMany([...unwanted], table),
};

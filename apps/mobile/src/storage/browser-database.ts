import { promisifyRequest, type UseStore } from 'idb-keyval';

const TABLES = ['records', 'photos', 'tokens'] as const;

let connection: Promise<IDBDatabase> | undefined;

async function connect(): Promise<IDBDatabase> {
  const request = indexedDB.open('fleet-tyres');
  request.onupgradeneeded = () => TABLES.forEach((name) => request.result.createObjectStore(name));
  const database = await promisifyRequest(request);
  database.onclose = () => (connection = undefined);
  return database;
}

/** A store for idb-keyval's functions. Its own stores report a write as done before it is on disk. */
export function browserTable(name: (typeof TABLES)[number]): UseStore {
  return async (mode, work) => {
    connection ??= connect().catch((error: unknown) => {
      connection = undefined;
      throw error;
    });
    const transaction = (await connection).transaction(name, mode, { durability: 'strict' });
    return work(transaction.objectStore(name));
  };
}

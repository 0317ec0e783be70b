import { promisifyRequest, type UseStore } from 'idb-keyval';

const TABLES = ['records', 'photos', 'tokens'] as const;

let connection: Promise<IDBDatabase> | undefined;
let permission = Promise.resolve(true);

function connect(): Promise<IDBDatabase> {
  const request = indexedDB.open('fleet-tyres');
  request.onupgradeneeded = () => TABLES.forEach((name) => request.result.createObjectStore(name));
  return promisifyRequest(request);
}

/** A failure drops the connection, since Safari can lose it in the background without saying so. */
async function withDatabase<Result>(work: (database: IDBDatabase) => Promise<Result>): Promise<Result> {
  const used = (connection ??= connect());
  try {
    return await work(await used);
  } catch (error) {
    if (connection === used) connection = undefined;
    used.then((database) => database.close()).catch(() => undefined);
    throw error;
  }
}

/** Reads and writes from now on wait for this answer, and fail if it is no. */
export function allowStorageWhen(isAllowed: Promise<boolean>): void {
  permission = isAllowed;
}

/** A store for idb-keyval's functions. Its own stores report a write as done before it is on disk. */
export function browserTable(name: (typeof TABLES)[number]): UseStore {
  return async (mode, work) => {
    if (!(await permission)) throw new Error('The records were changed while this page was frozen');
    const attempt = () =>
      withDatabase(async (database) =>
        work(database.transaction(name, mode, { durability: 'strict' }).objectStore(name)),
      );
    // Each use reads, replaces or deletes whole values, so it is safe to repeat.
    return attempt().catch(attempt);
  };
}

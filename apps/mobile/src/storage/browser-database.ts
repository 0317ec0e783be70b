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

/** Reads and writes wait until the function that this returns is called, and fail if the records have changed. */
export function suspendStorage(): (isUnchanged: boolean) => void {
  let answer: (isAllowed: boolean) => void;
  permission = new Promise((resolve) => (answer = resolve));
  return (isUnchanged) => {
    answer(isUnchanged);
    permission = Promise.resolve(true);
  };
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

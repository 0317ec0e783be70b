/** Who last held the browser's records, so that a page can tell whether they changed while it was frozen. */
import { clear, createStore, del, getMany, setMany } from 'idb-keyval';

const LAST_PAGE = 'page';
const NO_WORKER_SINCE = 'no-worker-since';
const table = createStore('fleet-tyres-holder', 'holder');

/** The old marks go first, because a full disk can refuse the new ones. */
export async function markHeldBy(page: string): Promise<void> {
  const marks = [LAST_PAGE, NO_WORKER_SINCE].map((key): [string, string] => [key, page]);
  await Promise.allSettled([clear(table), setMany(marks, table)]);
}

export const markHeldByWorker = (): Promise<void> => del(NO_WORKER_SINCE, table);

/** Null if nobody has held them since this page did. */
export async function holderSince(page: string): Promise<'page' | 'worker' | null> {
  const [lastPage, mark] = await getMany<string>([LAST_PAGE, NO_WORKER_SINCE], table).catch(() => []);
  if (lastPage !== page) return 'page';
  return mark ? null : 'worker';
}

/** Which page last held the browser's records, so that a page can tell whether they changed while it was frozen. */
import { createStore, del, get, set } from 'idb-keyval';

const KEY = 'page';
const table = createStore('fleet-tyres-holder', 'holder');

export const lastHolder = (): Promise<string | undefined> => get<string>(KEY, table);

/** The old name goes first, because a full disk can refuse the new one. */
export async function setHolder(name: string): Promise<void> {
  await Promise.allSettled([del(KEY, table), set(KEY, name, table)]);
}

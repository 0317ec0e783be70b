import type { z } from 'zod';
import type { Live } from '../contract';
import { createVariable, isSame } from '../live';
import type { KeyValueStore } from '../platform';
import { ignore, type Lane } from '../tasks';
import { parseRecord } from './read';

/** One user's storage, for as long as their workspace is open. */
export interface Disk {
  store: KeyValueStore;
  userId: string;
  /** Every key that there was when the workspace opened. */
  keys: readonly string[];
  /** For small writes. The server's lists are written outside it, so that no save waits for them. */
  lane: Lane;
  isClosed: () => boolean;
}

/** A small value under one key. */
export interface Slot<Value> extends Live<Value> {
  /** Changes once stored, and rejects if it is not. */
  save: (change: (value: Value) => Value) => Promise<void>;
  /** Changes at once, and is stored if storage allows. */
  note: (change: (value: Value) => Value) => Promise<void>;
}

/** Undefined if it is absent or corrupt. Rejects if it cannot be read. */
export async function readSlot<Value>(
  store: KeyValueStore,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  const text = await store.getItem(key);
  return text === null ? undefined : parseRecord(text, schema);
}

export function createSlot<Value>(disk: Disk, key: string, initial: Value): Slot<Value> {
  const { get, set, subscribe } = createVariable(initial);
  return {
    get,
    subscribe,
    save: (change) =>
      disk.lane(async () => {
        const next = change(get());
        if (isSame(next, get())) return;
        await disk.store.setItem(key, JSON.stringify(next));
        set(change(get()));
      }),
    async note(change) {
      const next = change(get());
      if (disk.isClosed() || isSame(next, get())) return;
      set(next);
      await disk.lane(() => disk.store.setItem(key, JSON.stringify(get()))).catch(ignore);
    },
  };
}

import { isEqual, noop } from 'es-toolkit';
import { atom } from 'nanostores';
import type { LimitFunction } from 'p-limit';
import type { Live } from '../contract';
import type { KeyValueStore } from '../platform';
import { decode, encode, type StoredShape } from './format';

/** One user's storage, for as long as their workspace is open. */
export interface UserStorage {
  store: KeyValueStore;
  userId: string;
  /** Every key that there was when the workspace opened. */
  keys: readonly string[];
  /** Runs small writes one at a time. The server's lists are written outside it, so no save waits for them. */
  inTurn: LimitFunction;
  isClosed: () => boolean;
}

/** A small value under one key. */
export interface StoredValue<Value> extends Live<Value> {
  /** Changes once stored, and rejects if it is not. */
  save: (change: (value: Value) => Value) => Promise<void>;
  /** Changes at once, and is stored if storage allows. */
  saveBestEffort: (change: (value: Value) => Value) => Promise<void>;
}

/** Undefined if it is absent or corrupt. Rejects if it cannot be read, or is from a later release. */
export async function readValue<Value>(
  store: KeyValueStore,
  key: string,
  shape: StoredShape<Value>,
): Promise<Value | undefined> {
  const text = await store.getItem(key);
  const decoded = text === null ? null : decode(text, shape);
  if (decoded?.kind === 'newer') throw new Error(`The record ${key} was written by a later release`);
  return decoded?.kind === 'value' ? decoded.value : undefined;
}

export function createStoredValue<Value>(
  { store, inTurn, isClosed }: UserStorage,
  key: string,
  initial: Value,
): StoredValue<Value> {
  const value = atom(initial);
  return {
    get: () => value.get(),
    subscribe: (listener) => value.listen(listener),
    save: (change) =>
      inTurn(async () => {
        const next = change(value.get());
        if (isClosed() || isEqual(next, value.get())) return;
        await store.setItem(key, encode(next));
        value.set(change(value.get()));
      }),
    async saveBestEffort(change) {
      const next = change(value.get());
      if (isClosed() || isEqual(next, value.get())) return;
      value.set(next);
      await inTurn(() => store.setItem(key, encode(value.get()))).catch(noop);
    },
  };
}

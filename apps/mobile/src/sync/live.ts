import type { Live } from './contract';

export interface Signal<Args extends unknown[] = []> {
  subscribe: (listener: (...args: Args) => void) => () => void;
  emit: (...args: Args) => void;
}

export function createSignal<Args extends unknown[] = []>(): Signal<Args> {
  const listeners = new Set<(...args: Args) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(...args) {
      for (const listener of [...listeners]) listener(...args);
    },
  };
}

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** Compares plain data. Parts that are the same object are not looked into, which keeps it quick. */
export function isSame(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (!isObject(a) || !isObject(b)) return false;
  const keys = Object.keys(a);
  return keys.length === Object.keys(b).length && keys.every((key) => isSame(a[key], b[key]));
}

export const hasSameItems = (a: readonly unknown[], b: readonly unknown[]): boolean =>
  a.length === b.length && a.every((item, index) => item === b[index]);

export type Variable<Value> = Live<Value> & { set: (value: Value) => void };

export function createVariable<Value>(initial: Value): Variable<Value> {
  const changed = createSignal();
  let value = initial;
  return {
    get: () => value,
    subscribe: changed.subscribe,
    set(next) {
      if (next === value) return;
      value = next;
      changed.emit();
    },
  };
}

type Source = { subscribe: (listener: () => void) => unknown };

/** Worked out only when read, so that a value which no screen shows costs nothing. */
export function derive<Value>(
  sources: readonly Source[],
  compute: () => Value,
  isUnchanged: (before: Value, after: Value) => boolean = isSame,
): Live<Value> {
  const changed = createSignal();
  let last: { value: Value } | null = null;
  let isStale = true;
  for (const source of sources) {
    source.subscribe(() => {
      isStale = true;
      changed.emit();
    });
  }
  return {
    subscribe: changed.subscribe,
    get() {
      if (last && !isStale) return last.value;
      const value = compute();
      isStale = false;
      if (!last || !isUnchanged(last.value, value)) last = { value };
      return last.value;
    },
  };
}

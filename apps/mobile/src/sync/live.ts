import { isEqual } from 'es-toolkit';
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

export const hasSameItems = (a: readonly unknown[], b: readonly unknown[]): boolean =>
  a.length === b.length && a.every((item, index) => item === b[index]);

type Source = { subscribe: (listener: () => void) => unknown };

/**
 * Worked out only when read. nanostores' `computed` runs on every change while anything listens, which would
 * rebuild the whole outbox for each item sent.
 */
export function derive<Value>(
  sources: readonly Source[],
  compute: () => Value,
  isUnchanged: (before: Value, after: Value) => boolean = isEqual,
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

/** Runs tasks one at a time, in the order given. A failure reaches its own caller only. */
export type Lane = <Result>(task: () => Promise<Result>) => Promise<Result>;

export const ignore = (): void => undefined;

export function createLane(): Lane {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(ignore);
    return result;
  };
}

/** Callers who ask before the task has begun share one run, so each gets a run that began after it asked. */
export function coalesce(task: () => Promise<void>, lane = createLane()): () => Promise<void> {
  let next: Promise<void> | null = null;
  return () =>
    (next ??= lane(() => {
      next = null;
      return task();
    }));
}

export function inBatches<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, batch) =>
    items.slice(batch * size, (batch + 1) * size),
  );
}

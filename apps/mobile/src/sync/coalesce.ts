import pLimit from 'p-limit';

/** Callers who ask before the task has begun share one run, so each gets a run that began after it asked. */
export function coalesce(task: () => Promise<void>, inTurn = pLimit(1)): () => Promise<void> {
  let next: Promise<void> | null = null;
  return () =>
    (next ??= inTurn(() => {
      next = null;
      return task();
    }));
}

import { useQueryClient } from '@tanstack/react-query';
import { delay } from 'es-toolkit';
import { useEffect } from 'react';
import { watchChanges } from '../api/changes';

/** The least time from one refresh to the next. */
const REST_MS = { cheap: 1000, costly: 10_000 };

/**
 * However often it is called during a run, it runs once more afterwards. A refresh that began sooner would
 * cancel the one under way, and in a busy fleet on a slow link none would ever finish.
 */
function inTurn(work: () => Promise<unknown>): () => void {
  let last: Promise<unknown> = Promise.resolve();
  let isWaiting = false;
  return () => {
    if (isWaiting) return;
    isWaiting = true;
    last = last.then(() => {
      isWaiting = false;
      return work();
    });
  };
}

/** Fetches what is on screen again whenever something changes. Each query's own polling stays behind this. */
export function useLiveUpdates(): void {
  const cache = useQueryClient();
  useEffect(() => {
    const refreshes = [false, true].map((isCostly) =>
      inTurn(() =>
        Promise.all([
          cache.invalidateQueries({ predicate: ({ meta }) => Boolean(meta?.isCostly) === isCostly }),
          delay(isCostly ? REST_MS.costly : REST_MS.cheap),
        ]),
      ),
    );
    return watchChanges(() => refreshes.forEach((refresh) => refresh()));
  }, [cache]);
}

import { useQueryClient } from '@tanstack/react-query';
import { throttle } from 'es-toolkit';
import { useEffect } from 'react';
import { watchChanges } from '../api/changes';

/** Fetches what is on screen again whenever something changes. Each query's own polling stays behind this. */
export function useLiveUpdates(): void {
  const cache = useQueryClient();
  useEffect(() => {
    const refresh = (isCostly: boolean) => (): void =>
      void cache.invalidateQueries({ predicate: ({ meta }) => Boolean(meta?.isCostly) === isCostly });
    const refreshes = [throttle(refresh(false), 1000), throttle(refresh(true), 10_000)];
    const stopWatching = watchChanges(() => refreshes.forEach((run) => run()));
    return () => {
      stopWatching();
      for (const run of refreshes) run.cancel();
    };
  }, [cache]);
}

import { MutationCache, QueryClient } from '@tanstack/react-query';

const REFRESH_MS = 4000;

/** For what seldom changes, or costs the server more to work out. */
export const SLOW_REFRESH_MS = 30_000;

export function createCache(): QueryClient {
  const cache: QueryClient = new QueryClient({
    // One change can move counts on any page, so whatever is on screen is fetched again.
    mutationCache: new MutationCache({ onSuccess: () => void cache.invalidateQueries() }),
    defaultOptions: {
      // The next refresh is the retry. "always" turns being offline into an error that a page can show.
      queries: { refetchInterval: REFRESH_MS, retry: false, networkMode: 'always' },
      mutations: { networkMode: 'always' },
    },
  });
  return cache;
}

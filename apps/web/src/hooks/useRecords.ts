/** The server's records, as lists that keep themselves up to date. */
import {
  allPages,
  type Defect,
  type DeletionRequest,
  type Depot,
  type Feed,
  type MonthReport,
  type Overview,
  type Page,
  type User,
  type Vehicle,
} from '@fleet-tyres/shared';
import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { SLOW_REFRESH_MS } from '../api/cache';
import { followFeed, type FeedCopy } from '../api/feed';
import { api } from '../api/session';

export interface Live<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

export interface LiveList<Item> extends Live<Item[]> {
  /** Present while the server has more. */
  more?: { load: () => unknown; isLoading: boolean };
}

const PAGE_SIZE = 25;

const itemsOf = <Item>({ items }: FeedCopy<Item>): Item[] => items;

function useFeed<Item extends { id: string }>(
  name: string,
  call: (input: { query: { since?: string } }) => Promise<Feed<Item>>,
  enabled = true,
): Live<Item[]> {
  return useQuery({
    queryKey: [name],
    queryFn: ({ client, queryKey }) =>
      followFeed(client.getQueryData<FeedCopy<Item>>(queryKey), (since) => call({ query: { since } })),
    select: itemsOf,
    enabled,
    // The cursor must outlive the page, and comparing thousands of records would cost more than it saves.
    gcTime: Infinity,
    structuralSharing: false,
  });
}

export const useVehicles = (enabled?: boolean): Live<Vehicle[]> =>
  useFeed('vehicleFeed', api.vehicleFeed, enabled);

export const useVehicle = (id: string): Live<Vehicle> =>
  useQuery({ queryKey: ['vehicle', id], queryFn: () => api.getVehicle({ params: { id } }) });

/** The page's title has a count from this, so it is read in a hidden tab too. */
export const useOverview = (): Live<Overview> =>
  useQuery({ queryKey: ['overview'], queryFn: () => api.overview(), refetchIntervalInBackground: true });

/** Every unresolved defect, and those closed lately. */
export const useCurrentDefects = (): Live<Defect[]> => useFeed('defectFeed', api.defectFeed);

/** A long list, a page at a time. */
export function usePages<Item>(
  queryKey: unknown[],
  pageAt: (page: { after?: string; limit: number }) => Promise<Page<Item>>,
  limit = PAGE_SIZE,
): LiveList<Item> {
  const { data, error, refetch, hasNextPage, fetchNextPage, isFetchingNextPage } = useInfiniteQuery({
    queryKey: [...queryKey, limit],
    queryFn: ({ pageParam }) => pageAt({ after: pageParam, limit }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
  return {
    data,
    error,
    refetch,
    more: hasNextPage ? { load: fetchNextPage, isLoading: isFetchingNextPage } : undefined,
  };
}

/** A short list, whole. */
export const useWholeList = <Item>(
  name: string,
  call: (input: { query: { after?: string } }) => Promise<Page<Item>>,
): Live<Item[]> =>
  useQuery({ queryKey: [name], queryFn: () => allPages((after) => call({ query: { after } })) });

export const usePeople = (): Live<User[]> => useWholeList('people', api.listUsers);

export const useDepots = (): Live<Depot[]> => useWholeList('depots', api.listDepots);

export const useDeletionRequests = (): Live<DeletionRequest[]> =>
  useWholeList('deletionRequests', api.listDeletionRequests);

export const useMonthReport = (ym: string): UseQueryResult<MonthReport> =>
  useQuery({
    queryKey: ['monthReport', ym],
    queryFn: () => api.monthReport({ query: { ym } }),
    refetchInterval: SLOW_REFRESH_MS,
    meta: { isCostly: true },
  });

import { compareText, type Inspection, type Vehicle } from '@fleet-tyres/shared';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useWorkspace } from '../providers/workspace';
import { useLive, useRecord, useSelected } from './useLive';

const PAGE = 5;

interface PastInspections {
  items: Inspection[];
  isLoading: boolean;
  hasFailed: boolean;
  showMore: (() => void) | null;
}

/** The phone's own inspections of a vehicle at once, joined by everyone else's from the server. */
export function usePastInspections({ id: vehicleId, lastInspection }: Vehicle): PastInspections {
  const { api, inspections } = useWorkspace();
  const own = useLive(inspections).filter((inspection) => inspection.vehicleId === vehicleId);
  const { data, isFetching, isError, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['inspections', vehicleId, lastInspection?.id],
    queryFn: ({ pageParam }) =>
      api.listInspections({ query: { vehicleId, limit: PAGE, after: pageParam || undefined } }),
    initialPageParam: '',
    getNextPageParam: ({ next }) => next,
    enabled: lastInspection !== null,
  });
  const others = (data?.pages ?? []).flatMap(({ items }) => items).filter(({ id }) => !inspections.find(id));
  return {
    items: [...own, ...others].sort((a, b) => compareText(b.finishedAt, a.finishedAt)),
    isLoading: isFetching,
    hasFailed: isError,
    showMore: hasNextPage ? () => void fetchNextPage() : null,
  };
}

export function useInspection(id: string): {
  inspection: Inspection | undefined;
  error: Error | null;
  retry: () => void;
} {
  const { api, inspections } = useWorkspace();
  const own = useRecord(inspections, id);
  const isLoaded = useSelected(inspections, inspections.isLoaded);
  const { data, error, refetch } = useQuery({
    queryKey: ['inspection', id],
    queryFn: () => api.getInspection({ params: { id } }),
    enabled: isLoaded && !own,
  });
  return { inspection: own ?? data, error, retry: () => void refetch() };
}

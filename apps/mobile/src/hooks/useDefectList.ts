import { isReportedBy, isUnresolved, DEFECT_STATUSES } from '@fleet-tyres/shared';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { byListOrder, defectMatcher, type DefectFilters } from '../forms/defect-filter';
import { useWorkspace } from '../providers/workspace';
import type { LocalDefect } from '../sync/contract';
import { asSent } from './useDefects';
import { useLive, useMe } from './useLive';
import { useFleet } from './useVehicles';

const PAGE = 100;

interface DefectListState {
  items: LocalDefect[];
  /** Closed defects that the phone no longer holds. Null when the filters leave none to look for. */
  older: { lookUp: () => void; isBusy: boolean; hasFailed: boolean; isComplete: boolean } | null;
}

export function useDefectList({ statuses, severities, text }: DefectFilters): DefectListState {
  const { defects, api } = useWorkspace();
  const { user } = useMe();
  const reportedBy = user.role === 'inspector' ? user.id : undefined;
  const held = useLive(defects);
  const fleet = useFleet();
  const vehicles = useMemo(() => (text.trim() ? fleet.matches(text) : []), [fleet, text]);

  const closed = (statuses.length > 0 ? statuses : DEFECT_STATUSES).filter(
    (status) => !isUnresolved({ status }),
  );
  const query = {
    status: closed.join(),
    severity: severities.join() || undefined,
    vehicleId: vehicles.length === 1 ? vehicles[0]?.id : undefined,
    reportedBy,
    limit: PAGE,
  };
  const { data, fetchNextPage, isFetching, isError, hasNextPage } = useInfiniteQuery({
    queryKey: ['older-defects', query],
    queryFn: ({ pageParam }) => api.searchDefects({ query: { ...query, after: pageParam || undefined } }),
    initialPageParam: '',
    getNextPageParam: ({ next }) => next,
    enabled: false,
  });

  const listed = useMemo(() => {
    const older = (data?.pages ?? []).flatMap((page) => page.items).filter(({ id }) => !defects.find(id));
    return [...held, ...older.map(asSent)]
      .filter((defect) => !reportedBy || isReportedBy(defect, reportedBy))
      .sort(byListOrder);
  }, [held, data, defects, reportedBy]);
  const items = useMemo(
    () => listed.filter(defectMatcher({ statuses, severities, text }, new Set(vehicles.map(({ id }) => id)))),
    [listed, statuses, severities, text, vehicles],
  );

  const older = {
    lookUp: () => void fetchNextPage(),
    isBusy: isFetching,
    hasFailed: isError,
    isComplete: Boolean(data) && !hasNextPage,
  };
  return { items, older: closed.length > 0 ? older : null };
}

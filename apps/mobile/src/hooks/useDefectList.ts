import { isReportedBy, isUnresolved, DEFECT_STATUSES } from '@fleet-tyres/shared';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { byListOrder, filterDefects, splitScope, type DefectFilters } from '../forms/defect-filter';
import { useWorkspace } from '../providers/workspace';
import type { LocalDefect } from '../sync/contract';
import { localDefectOf } from '../sync/local-defect';
import { useLive, useMe } from './useLive';

const PAGE = 100;
/** The server refuses more, and no reference, registration or fleet number is as long. */
const LONGEST_SEARCH = 40;

interface DefectListState {
  items: LocalDefect[];
  /** Closed defects that the phone no longer holds. Null when the filters leave none to look for. */
  older: { lookUp: () => void; isBusy: boolean; hasFailed: boolean; isComplete: boolean } | null;
}

export function useDefectList(filters: DefectFilters): DefectListState {
  const { statuses, severities, text, scope = [] } = filters;
  const { defects, api } = useWorkspace();
  const { user } = useMe();
  const reportedBy = user.role === 'inspector' ? user.id : undefined;
  const held = useLive(defects);

  const closed = (statuses.length > 0 ? statuses : DEFECT_STATUSES).filter(
    (status) => !isUnresolved({ status }),
  );
  const { holderIds, depotIds } = splitScope(scope, user.id);
  const query = {
    status: closed.join(),
    severity: severities.join() || undefined,
    q: text.trim().slice(0, LONGEST_SEARCH) || undefined,
    // The server takes one of each. Where more are chosen, its answer is narrowed on the phone.
    assigneeId: holderIds.length === 1 ? (holderIds[0] ?? 'none') : undefined,
    depotId: depotIds.length === 1 ? depotIds[0] : undefined,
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
    return [...held, ...older.map((defect) => localDefectOf(defect))]
      .filter((defect) => !reportedBy || isReportedBy(defect, reportedBy))
      .sort(byListOrder);
  }, [held, data, defects, reportedBy]);
  const items = useMemo(() => filterDefects(listed, filters, user.id), [listed, filters, user.id]);

  const older = {
    lookUp: () => void fetchNextPage(),
    isBusy: isFetching,
    hasFailed: isError,
    isComplete: Boolean(data) && !hasNextPage,
  };
  return { items, older: closed.length > 0 ? older : null };
}

import { roleMayCall, type CallName, type Me } from '@fleet-tyres/shared';
import { useSyncExternalStore } from 'react';
import { useWorkspace } from '../providers/workspace';
import type { Live, Records } from '../sync/contract';

export const useLive = <Value>(live: Live<Value>): Value => useSyncExternalStore(live.subscribe, live.get);

/** Renders again only when the selected part changes. `select` must not make a new object. */
export const useSelected = <Part>(live: Live<unknown>, select: () => Part): Part =>
  useSyncExternalStore(live.subscribe, select);

export const useRecord = <Item>(records: Records<Item>, id: string | null | undefined): Item | undefined =>
  useSelected(records, () => (id ? records.find(id) : undefined));

/** They are still being read from storage, or a first pull that should bring them is under way. */
export function useIsLoading(records: Records<unknown>): boolean {
  const { status } = useWorkspace();
  const isLoaded = useSelected(records, records.isLoaded);
  const isFirstPull = useSelected(status, () => {
    const { lastSyncAt, isOffline, isPaused } = status.get();
    return lastSyncAt === null && !isOffline && !isPaused;
  });
  return !isLoaded || isFirstPull;
}

export const useMe = (): Me => useLive(useWorkspace().me);

/** Whether to offer something: the server would accept that call from this user. */
export const useMay = (call: CallName): boolean => roleMayCall(useMe().user.role, call);

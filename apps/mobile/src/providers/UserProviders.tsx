import { QueryClient, QueryClientProvider, focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { askToKeepStorage } from '../device/installation';
import { refreshConnection, watchConnection } from '../device/network';
import { useSendingWhenAway } from '../hooks/useSendingWhenAway';
import type { Workspace } from '../sync/contract';
import { LastReportProvider } from './last-report';
import { WorkspaceContext } from './workspace';

// Once told that it is offline, React Query would otherwise pause even reads of local files.
const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', refetchOnReconnect: true, retry: false } },
  });

/** Tells the outbox and the query cache when it is worth trying the server again. */
function useReconnects(workspace: Workspace): void {
  useEffect(() => {
    const stopWatching = watchConnection((isConnected) => workspace.setConnected(isConnected));
    const stopMirroring = workspace.status.subscribe(() =>
      onlineManager.setOnline(!workspace.status.get().isOffline),
    );
    const appState = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state !== 'active') return;
      refreshConnection();
      void workspace.syncNow();
    });
    return () => {
      stopWatching();
      stopMirroring();
      appState.remove();
    };
  }, [workspace]);
}

/** Everything that belongs to one user. It is keyed by user, so the next one starts clean. */
export function UserProviders({
  workspace,
  children,
}: {
  workspace: Workspace;
  children: ReactNode;
}): ReactElement {
  const [queries] = useState(createQueryClient);
  useEffect(() => () => queries.clear(), [queries]);
  useEffect(askToKeepStorage, []);
  useReconnects(workspace);
  useSendingWhenAway(workspace);
  return (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={queries}>
        <LastReportProvider>{children}</LastReportProvider>
      </QueryClientProvider>
    </WorkspaceContext>
  );
}

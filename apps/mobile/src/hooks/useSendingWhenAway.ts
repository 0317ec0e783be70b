import { useEffect } from 'react';
import { AppState } from 'react-native';
import { setHasWorkToSend } from '../background/task';
import { handPhotosToSystem } from '../device/system-upload';
import { useServer } from '../providers/server';
import type { Workspace } from '../sync/contract';
import { useHoldUpgrade } from './useHoldUpgrade';
import { useSelected } from './useLive';

/** Sees that unsent work goes after the user has left the app. */
export function useSendingWhenAway(workspace: Workspace): void {
  const { address } = useServer();
  const { status } = workspace;
  const hasWork = useSelected(status, () => status.get().unsent > 0 && !status.get().isPaused);
  const isSending = useSelected(status, () => {
    const { unsent, failed, isOffline, isPaused } = status.get();
    return unsent > failed && !isOffline && !isPaused;
  });
  useHoldUpgrade(isSending);

  useEffect(() => {
    if (!hasWork) return;
    setHasWorkToSend(true);
    let absence = new AbortController();
    const appState = AppState.addEventListener('change', (state) => {
      absence.abort();
      if (state !== 'background') return;
      absence = new AbortController();
      handPhotosToSystem(address, workspace, absence.signal);
      // The app has a few seconds left, so what is waiting for its next try goes now.
      void workspace.syncNow();
      // A browser forgets the request after three tries.
      setHasWorkToSend(true);
    });
    return () => {
      appState.remove();
      absence.abort();
      setHasWorkToSend(false);
    };
  }, [address, workspace, hasWork]);
}

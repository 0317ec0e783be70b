import { delay, noop } from 'es-toolkit';
import { api } from './session';

const NAME = 'fleet-tyres-changes';
const PAUSE_MS = { changed: 250, unchanged: 1000, failed: 4000 };

async function holdRequests(announce: () => void, signal: AbortSignal): Promise<void> {
  let since: string | undefined;
  const isWanted = (): boolean => !signal.aborted;
  while (isWanted()) {
    const reply = await api.waitForChange({ query: { since } }).catch(() => null);
    if (since && reply?.changed && isWanted()) announce();
    since = reply?.marker ?? since;
    await delay(PAUSE_MS[reply ? (reply.changed ? 'changed' : 'unchanged') : 'failed']);
  }
}

/**
 * Calls `onChange` when the server says that something changed, until the returned function is called.
 * A browser has only six connections to a server, so one tab holds the request and tells the others.
 */
export function watchChanges(onChange: () => void): () => void {
  // A page served over plain HTTP has no locks, and is left with polling.
  if (!isSecureContext) return noop;
  const stopping = new AbortController();
  const { signal } = stopping;
  const stopped = new Promise((resolve) => signal.addEventListener('abort', resolve));
  const tabs = new BroadcastChannel(NAME);
  tabs.onmessage = onChange;
  const announce = (): void => {
    tabs.postMessage(null);
    onChange();
  };
  void navigator.locks.request(NAME, () => Promise.race([holdRequests(announce, signal), stopped]));
  return () => {
    stopping.abort();
    tabs.close();
  };
}

import type { WorkspaceState } from '../state';

/** In a busy fleet, this is the most often that a phone pulls. */
const PAUSE_MS = 1_000;

/**
 * Holds a request that the server answers when something changes, and then pulls. Any failure ends the watch
 * until `start` is called again, so a proxy that cuts held requests leaves plain polling.
 */
export function createChangeWatcher(
  { connection, platform, storage }: WorkspaceState,
  pull: () => Promise<boolean>,
): { start: () => void; stop: () => void } {
  let since: string | undefined;
  let cancel: (() => void) | null = null;

  async function pullOnChange(): Promise<boolean> {
    const { changed, marker } = await connection.api.waitForChange({ query: { since } });
    if (changed && !(await pull())) return false;
    since = marker;
    return true;
  }

  async function watch(): Promise<void> {
    const isWorking = await pullOnChange().catch(() => false);
    cancel = null;
    if (isWorking) start();
  }

  function start(): void {
    if (!storage.isClosed()) cancel ??= platform.clock.after(PAUSE_MS, () => void watch());
  }

  return { start, stop: () => cancel?.() };
}

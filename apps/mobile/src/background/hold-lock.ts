/** Calls `onHeld` once this page has the browser's lock. The function that this returns lets go, or stops waiting. */
export function holdLock(name: string, onHeld: (released: AbortSignal) => void): () => void {
  const holding = new AbortController();
  const { signal } = holding;
  const released = new Promise((resolve) => signal.addEventListener('abort', resolve));
  navigator.locks
    .request(name, { signal }, () => {
      if (!signal.aborted) onHeld(signal);
      return released;
    })
    .catch(() => undefined);
  return () => holding.abort();
}

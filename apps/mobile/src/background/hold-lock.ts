/** Calls `onHeld` once this page has the browser's lock. The function that this returns lets go, or stops waiting. */
export function holdLock(name: string, onHeld: () => void): () => void {
  const holding = new AbortController();
  const released = new Promise((resolve) => holding.signal.addEventListener('abort', resolve));
  navigator.locks
    .request(name, { signal: holding.signal }, () => {
      onHeld();
      return released;
    })
    .catch(() => undefined);
  return () => holding.abort();
}

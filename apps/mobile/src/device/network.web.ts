/** Tells of each change, counting from "connected", so a page that starts offline hears `false`. */
export function watchConnection(listener: (isConnected: boolean) => void): () => void {
  const watching = new AbortController();
  const tell = (): void => listener(navigator.onLine);
  window.addEventListener('online', tell, { signal: watching.signal });
  window.addEventListener('offline', tell, { signal: watching.signal });
  if (!navigator.onLine) tell();
  return () => watching.abort();
}

/** A browser tells hidden pages of changes too, so there is nothing to catch up on. */
export function refreshConnection(): void {}

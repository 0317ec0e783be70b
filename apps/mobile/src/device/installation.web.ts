/** Which phone's browser shows the app in a tab. Null when it is installed, or on a computer. */
export function phoneBrowser(): 'iphone' | 'android' | null {
  if (matchMedia('(display-mode: standalone)').matches) return null;
  const { userAgent, maxTouchPoints } = navigator;
  if (userAgent.includes('Android')) return 'android';
  // An iPad calls itself a Mac.
  const isIpad = userAgent.includes('Macintosh') && maxTouchPoints > 0;
  return isIpad || /iPhone|iPad/.test(userAgent) ? 'iphone' : null;
}

/** Without this, a browser that is short of space may clear unsent work. */
export function askToKeepStorage(): void {
  navigator.storage.persist().catch(() => undefined);
}

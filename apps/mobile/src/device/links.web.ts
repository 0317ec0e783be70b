/** Tells of the link that opened the page, and of each one that is followed in the same tab. */
export function watchLinks(listener: (link: string) => void): () => void {
  const tell = (): void => listener(location.href);
  tell();
  window.addEventListener('hashchange', tell);
  return () => window.removeEventListener('hashchange', tell);
}

/** Until this is called, a reload follows the link again. */
export function forgetLink(): void {
  history.replaceState(history.state, '', location.pathname);
}

/** In this tab, since React Native's way would leave an empty one behind. */
export const openLink = (link: string): void => location.assign(link);

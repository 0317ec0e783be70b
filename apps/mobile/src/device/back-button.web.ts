const IN_APP = 'in-app';

function addEntry(): void {
  if (history.state === IN_APP) return;
  // The entry beneath must not keep a link that Back would follow again.
  history.replaceState(null, '', location.pathname);
  history.pushState(IN_APP, '');
}

/** In a browser, React Native's Modal takes the Escape key for its Back. */
function closeDialog(): boolean {
  const isOpen = document.querySelector('[aria-modal=true]') !== null;
  if (isOpen) document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));
  return isOpen;
}

/**
 * Makes the browser's Back work as Android's does. `goBack` answers whether there was a screen to go back to.
 *
 * The app sits on one history entry of its own, and returns to it after each Back. React Navigation's linking
 * would not close a sheet, and has no entry beneath a form that was reopened at launch.
 */
export function watchBackButton(goBack: () => boolean): () => void {
  const watching = new AbortController();
  const onMove = (): void => {
    if (history.state === IN_APP || location.hash) return;
    if (closeDialog() || goBack()) history.forward();
    else history.back();
  };
  addEntry();
  window.addEventListener('popstate', onMove, { signal: watching.signal });
  // A Back with no earlier page to leave for has used the entry up.
  window.addEventListener('click', addEntry, { signal: watching.signal, capture: true });
  return () => watching.abort();
}

import { holdLock } from './hold-lock';
import { SENDING_LOCK, SYNC_TAG } from './worker-names';

/** Only Chromium's browsers have Background Sync, so TypeScript does not describe it. */
type WithSync = ServiceWorkerRegistration & { sync: { register: (tag: string) => Promise<void> } };

let hasWorkToSend = false;
let release: (() => void) | undefined;

function askForSync(): void {
  navigator.serviceWorker.ready
    .then((registration) => (registration as WithSync).sync.register(SYNC_TAG))
    // The user can turn Background Sync off. The page then sends only while it is open.
    .catch(() => undefined);
}

function letGo(): void {
  release?.();
  release = undefined;
}

/** Has the service worker stand by, to take over if this page is closed or frozen with something to send. */
export function setHasWorkToSend(hasWork: boolean): void {
  hasWorkToSend = hasWork;
  if (!hasWork || !('SyncManager' in window)) letGo();
  else if (release) askForSync();
  else release = holdLock(SENDING_LOCK, askForSync);
}

document.addEventListener('freeze', letGo);
document.addEventListener('resume', () => setHasWorkToSend(hasWorkToSend));

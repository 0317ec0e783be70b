/** Starts the app with no signal, and sends its outbox with no page open. It stores files, and never an API reply. */
import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { setHolder } from '../storage/last-holder';
import { createPlatform } from '../storage/platform';
import type { Sessions } from '../sync/contract';
import { createSessions } from '../sync/sessions';
import { RECORDS_LOCK, SENDING_LOCK, STOP_SENDING, TAKE_OVER } from './worker-names';

/** Written in by the build. Each file has its hash, so a release is stored whole or not at all. */
declare const APP_FILES: PrecacheEntry[];

/** TypeScript cannot load a worker's types beside a page's. */
declare const self: {
  skipWaiting(): Promise<void>;
  addEventListener(type: 'message', listener: (event: MessageEvent) => void): void;
  addEventListener(type: 'sync', listener: (event: { waitUntil(work: Promise<void>): void }) => void): void;
};

precacheAndRoute(APP_FILES);
registerRoute(new NavigationRoute(createHandlerBoundToURL('index.html')));
clientsClaim();

let sending: Sessions | null = null;

/** A rejection makes the browser try again later. */
async function sendOutbox(): Promise<void> {
  // A running page sends for itself. This waits until it has finished, been closed or been frozen.
  await navigator.locks.request(SENDING_LOCK, () => undefined);
  await navigator.locks
    .request(RECORDS_LOCK, { signal: AbortSignal.timeout(1000) }, async () => {
      await setHolder('worker');
      // A page that asked before there was a run to stop.
      if ((await navigator.locks.query()).pending?.some(({ name }) => name === RECORDS_LOCK)) return;
      sending = createSessions(createPlatform(location.origin, 'fetch'));
      const { waiting } = await sending.sendOutboxOnce();
      sending = null;
      if (waiting > 0) throw new Error(`${waiting} items are still to be sent`);
    })
    .catch((error: unknown) => {
      // A page that keeps the records for that second is still running, and has sent everything.
      if (!(error instanceof DOMException && error.name === 'TimeoutError')) throw error;
    });
}

self.addEventListener('sync', (event) => event.waitUntil(sendOutbox()));

self.addEventListener('message', ({ data }) => {
  if (data === TAKE_OVER) void self.skipWaiting();
  if (data === STOP_SENDING) sending?.stop();
});

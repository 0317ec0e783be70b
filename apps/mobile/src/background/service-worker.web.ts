/** Starts the app with no signal, and sends its outbox with no page open. It stores files, and never an API reply. */
import { clientsClaim } from 'workbox-core';
import {
  addPlugins,
  createHandlerBoundToURL,
  precacheAndRoute,
  type PrecacheEntry,
} from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { markHeldByWorker } from '../storage/last-holder';
import { createPlatform } from '../storage/platform';
import { createSessions } from '../sync/sessions';
import { RECORDS_LOCK, RECORDS_WANTED, SENDING_LOCK, STAND_DOWN, TAKE_OVER } from './worker-names';

/** Written in by the build. Each file has its hash, so a release is stored whole or not at all. */
declare const APP_FILES: PrecacheEntry[];

/** TypeScript cannot load a worker's types beside a page's. */
declare const self: {
  registration: ServiceWorkerRegistration;
  skipWaiting(): Promise<void>;
  addEventListener(type: 'message', listener: (event: MessageEvent) => void): void;
  addEventListener(type: 'sync', listener: (event: { waitUntil(work: Promise<void>): void }) => void): void;
};

// The first visit has just fetched these files. An upgrade passes the browser's cache by, which may hold half of one.
addPlugins([
  {
    requestWillFetch: ({ request }) =>
      Promise.resolve(self.registration.active ? new Request(request, { cache: 'reload' }) : request),
  },
]);
precacheAndRoute(APP_FILES);
registerRoute(new NavigationRoute(createHandlerBoundToURL('index.html')));
clientsClaim();

/** A new worker cannot take over while this one is waiting in a sync event. */
const replacement = new AbortController();

async function sendWithNoPage(): Promise<void> {
  await markHeldByWorker();
  const sessions = createSessions(createPlatform(location.origin, 'fetch'));
  const pages = new BroadcastChannel(RECORDS_WANTED);
  pages.addEventListener('message', sessions.stop);
  const { waiting } = await sessions.sendOutboxOnce();
  pages.close();
  if (waiting > 0) throw new Error(`${waiting} items are still to be sent`);
}

/** A rejection makes the browser try again later. */
async function sendOutbox(): Promise<void> {
  // A running page sends for itself. This waits until it has finished, been closed or been frozen.
  await navigator.locks.request(SENDING_LOCK, { signal: replacement.signal }, () => undefined);
  await navigator.locks
    .request(RECORDS_LOCK, { signal: AbortSignal.timeout(1000) }, sendWithNoPage)
    .catch((error: unknown) => {
      // A page that keeps the records for that second is still running, and has sent everything.
      if (!(error instanceof DOMException && error.name === 'TimeoutError')) throw error;
    });
}

self.addEventListener('sync', (event) => event.waitUntil(sendOutbox()));

self.addEventListener('message', ({ data }) => {
  if (data === TAKE_OVER) void self.skipWaiting();
  if (data === STAND_DOWN) replacement.abort();
});

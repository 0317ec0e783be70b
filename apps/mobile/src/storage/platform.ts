import { createHttpClient } from '@fleet-tyres/shared';
import { newId } from '../device/new-id';
import type { Clock, Platform } from '../sync/platform';
import { storageFor } from './server-scope';

const clock: Clock = {
  now: () => Date.now(),
  after(ms, task) {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  },
};

/**
 * This device's storage, clock and network for one server, as the sync engine takes them. Expo's `fetch` throws
 * on a form part that names a file, so only the service worker, which has no XMLHttpRequest, asks for "fetch".
 */
export function createPlatform(baseUrl: string, adapter: 'xhr' | 'fetch' = 'xhr'): Platform {
  return {
    ...storageFor(baseUrl),
    clock,
    newId: () => newId(),
    connect: (accessToken) => createHttpClient({ baseUrl, accessToken, transport: { adapter } }),
  };
}

import { createHttpClient } from '@fleet-tyres/shared';
import { randomUUID } from 'expo-crypto';
import type { Clock, Platform } from '../sync/platform';
import { photoFiles } from './photo-files';
import { records } from './records';
import { createTokenStore } from './tokens';

const clock: Clock = {
  now: () => Date.now(),
  after(ms, task) {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  },
};

/** This device's storage, clock and network, as the sync engine takes them. */
export function createPlatform(baseUrl: string): Platform {
  return {
    store: records,
    photos: photoFiles,
    tokens: createTokenStore(),
    clock,
    newId: () => randomUUID(),
    // Expo's `fetch` throws on a form part that names a file, so photos have to go by XMLHttpRequest.
    connect: (accessToken) => createHttpClient({ baseUrl, accessToken, transport: { adapter: 'xhr' } }),
  };
}

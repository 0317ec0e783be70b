import { checked, codeEntrySchema, emailSchema, type Session } from '@fleet-tyres/shared';
import { noop } from 'es-toolkit';
import { z } from 'zod';
import type { Platform } from './platform';
import { encode } from './store/format';
import { CODE_REQUESTED_KEY, DEVICE_SECRET_KEY, REMEMBERED_ADDRESS_KEY } from './store/keys';
import { readValue } from './store/stored-value';

const CODE_LIFETIME_MS = 600_000;

interface SignIn {
  requestCode: (email: string) => Promise<void>;
  verifyCode: (email: string, code: string) => Promise<Session>;
  /** The session has been put to use, so its code is no longer awaited. */
  finish: (email: string) => Promise<void>;
  /** Where the sign-in screen was left. Rejects if storage cannot be read. */
  readProgress: () => Promise<{ lastEmail: string; isAwaitingCode: boolean }>;
}

/** Asking for a code and trying it, in a way that survives a restart or a lost reply. */
export function createSignIn(platform: Platform): SignIn {
  const { store, clock } = platform;
  const api = platform.connect(() => null);
  let secret: string | undefined;
  // Kept for another try, in case what follows a right code fails.
  let verified: { entry: string; session: Session } | null = null;

  const saveBestEffort = (key: string, value: unknown): Promise<void> =>
    store.setItem(key, encode(value)).catch(noop);

  /** With it, the server lets this device repeat a right code whose reply was lost. */
  async function deviceKey(): Promise<string> {
    const stored = await readValue(store, DEVICE_SECRET_KEY, {
      name: 'device-secret',
      schema: z.string(),
    }).catch(() => null);
    secret ??= stored ?? platform.newId();
    if (stored === undefined) await saveBestEffort(DEVICE_SECRET_KEY, secret);
    return secret;
  }

  return {
    async requestCode(typed) {
      const email = checked(emailSchema, typed);
      // Stored first, because the mail can arrive even if the reply does not.
      await saveBestEffort(REMEMBERED_ADDRESS_KEY, email);
      await saveBestEffort(CODE_REQUESTED_KEY, clock.now());
      await api.requestCode({ body: { email, deviceKey: await deviceKey() } });
    },
    async verifyCode(email, code) {
      const body = checked(codeEntrySchema, { email, code, deviceKey: await deviceKey() });
      const entry = JSON.stringify(body);
      if (verified?.entry !== entry) verified = { entry, session: await api.verifyCode({ body }) };
      return verified.session;
    },
    async finish(email) {
      verified = null;
      await saveBestEffort(REMEMBERED_ADDRESS_KEY, checked(emailSchema, email));
      await store.removeItem(CODE_REQUESTED_KEY).catch(noop);
    },
    async readProgress() {
      const lastEmail = await readValue(store, REMEMBERED_ADDRESS_KEY, {
        name: 'last-email',
        schema: z.string(),
      });
      const requestedAt = await readValue(store, CODE_REQUESTED_KEY, {
        name: 'code-requested',
        schema: z.number(),
      });
      const isAwaitingCode =
        requestedAt !== undefined && Math.abs(clock.now() - requestedAt) < CODE_LIFETIME_MS;
      return { lastEmail: lastEmail ?? '', isAwaitingCode };
    },
  };
}

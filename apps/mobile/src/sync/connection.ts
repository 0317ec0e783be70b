import {
  ApiError,
  aroundEachCall,
  isRefusal,
  refusal,
  t,
  withRenewal,
  type ApiClient,
} from '@fleet-tyres/shared';
import { noop } from 'es-toolkit';
import { atom, type WritableAtom } from 'nanostores';
import { sendFailureOf } from './outbox/failure';
import type { Platform, Tokens } from './platform';

/** One user's connection to the server. It holds that user's tokens and no others. */
export interface Connection {
  api: ApiClient;
  isOffline: WritableAtom<boolean>;
  isPaused: WritableAtom<boolean>;
  accessToken: () => string | null;
  /** Rejects if the keychain is locked, in which case the next call asks again. */
  readTokens: () => Promise<void>;
  /** After the same user has signed in again. */
  resume: (tokens: Tokens) => void;
}

export function createConnection(
  platform: Platform,
  userId: string,
  closed: AbortSignal,
  onRemoved: () => void,
): Connection {
  const isOffline = atom(false);
  const isPaused = atom(false);
  let tokens: Tokens | null | undefined;
  let signIns = 0;

  const accessToken = (): string | null => tokens?.accessToken ?? null;
  const sessionEnded = (): ApiError => refusal('unauthorised', t('outbox.sessionEnded'));

  function assertOpen(): void {
    if (closed.aborted) throw new ApiError({ kind: 'network' });
  }

  const plain = aroundEachCall(platform.connect(accessToken, closed), async (call, name) => {
    assertOpen();
    const reply = await call().catch((error: unknown) => {
      if (isRefusal(error, 'unauthorised') && error.problem.fields?.account === 'removed') onRemoved();
      // Some proxies cut a held request, which says nothing about the signal.
      if (error instanceof ApiError && name !== 'waitForChange') isOffline.set(!isRefusal(error));
      throw error;
    });
    // A reply that outlives its workspace is dropped, and the request is repeated when its author returns.
    assertOpen();
    isOffline.set(false);
    return reply;
  });

  async function readTokens(): Promise<void> {
    if (tokens !== undefined) return;
    const stored = await platform.tokens.read(userId);
    tokens ??= stored;
    if (!tokens) isPaused.set(true);
  }

  /** Pauses if the session is refused, unless the user has signed in again meanwhile. */
  async function inSession<Result>(task: () => Promise<Result>): Promise<Result> {
    await readTokens();
    if (isPaused.get()) throw sessionEnded();
    const signInsBefore = signIns;
    try {
      return await task();
    } catch (error) {
      if (!isRefusal(error, 'unauthorised')) throw error;
      if (signIns !== signInsBefore) return inSession(task);
      isPaused.set(true);
      throw error;
    }
  }

  async function refresh(): Promise<void> {
    const used = tokens;
    if (!used) throw sessionEnded();
    const { user, ...fresh } = await plain
      .refresh({ body: { refreshToken: used.refreshToken } })
      .catch((error: unknown) => {
        // However it is worded, a final refusal is about the session, and not about the item that was being sent.
        throw sendFailureOf(error).state === 'refused' ? sessionEnded() : error;
      });
    if (tokens !== used) return;
    if (user.id === userId && user.orgId === null) onRemoved();
    if (user.id !== userId || user.orgId === null) throw sessionEnded();
    tokens = fresh;
    // If the keychain refuses them they still serve this run, and the next launch asks for sign-in at worst.
    await platform.tokens.write(userId, fresh).catch(noop);
  }

  return {
    api: aroundEachCall(withRenewal(plain, refresh), inSession),
    isOffline,
    isPaused,
    accessToken,
    readTokens,
    resume(fresh) {
      tokens = fresh;
      signIns += 1;
      isPaused.set(false);
    },
  };
}

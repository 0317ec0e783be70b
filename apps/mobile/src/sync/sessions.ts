import type { Me } from '@fleet-tyres/shared';
import { noop } from 'es-toolkit';
import { atom } from 'nanostores';
import pLimit from 'p-limit';
import { z } from 'zod';
import { openBackgroundSender, type BackgroundSender } from './background-sender';
import type { SessionState, Sessions } from './contract';
import type { Platform, Tokens } from './platform';
import { createSignIn } from './sign-in';
import type { OpenOptions } from './state';
import { encode } from './store/format';
import { SIGNED_IN_KEY, keysUnder, userKey } from './store/keys';
import { countUnsentOnPhone } from './store/stranded-work';
import { forgetRemovedUser } from './store/removed-user';
import { readValue } from './store/stored-value';
import { clockOffset, readUserRecord, type Profile } from './store/user-records';
import { openWorkspace, type OpenWorkspace } from './workspace';

async function storeProfile({ store }: Platform, me: Me, clockOffsetMs: number): Promise<void> {
  const before = await readUserRecord(store, me.user.id, 'profile');
  const isSameOrganisation = before?.me.organisation.id === me.organisation.id;
  if (before && !isSameOrganisation) {
    await store.multiRemove(keysUnder(await store.getAllKeys(), userKey(me.user.id, 'cache/')));
    await store.removeItem(userKey(me.user.id, 'recent'));
  }
  const profile: Profile = { me, clockOffsetMs, lastSyncAt: isSameOrganisation ? before.lastSyncAt : null };
  await store.setItem(userKey(me.user.id, 'profile'), encode(profile));
}

export function createSessions(platform: Platform): Sessions {
  const { store, tokens: keychain, clock } = platform;
  const signIn = createSignIn(platform);
  const state = atom<SessionState>({ kind: 'starting' });
  const changeSession = pLimit(1);
  const inTurn = pLimit(1);
  // At most one of these two is open, so two senders never write at once.
  let current: OpenWorkspace | null = null;
  let background: BackgroundSender | null = null;
  let stops = 0;

  const readSignedIn = (): Promise<string | undefined> =>
    readValue(store, SIGNED_IN_KEY, { name: 'signed-in', schema: z.string() });

  function close(): void {
    current?.close();
    background?.close();
    current = background = null;
  }

  /** Null if nobody is signed in. */
  async function readOpenOptions(): Promise<OpenOptions | null> {
    const userId = await readSignedIn();
    const profile = userId && (await inTurn(() => readUserRecord(store, userId, 'profile')));
    return profile ? { platform, inTurn, profile, onRemoved: () => void forgetRemoved(userId) } : null;
  }

  /** Shows what storage says. A failed read is never taken for being signed out. */
  async function open(stopsBefore: number): Promise<void> {
    close();
    try {
      const options = await readOpenOptions();
      if (!options) {
        const progress = await signIn.readProgress();
        return state.set({
          kind: 'signedOut',
          ...progress,
          unsentOnPhone: await inTurn(() => countUnsentOnPhone(store)),
        });
      }
      const opened = await openWorkspace(options);
      if (stops !== stopsBefore) return opened.close();
      current = opened;
      opened.begin();
      state.set({ kind: 'signedIn', workspace: opened.workspace });
    } catch {
      state.set({ kind: 'unreadable' });
    }
  }

  /** The server is told if it can be reached. Either way the phone no longer has the tokens. */
  async function forgetTokens(userId: string): Promise<void> {
    const held = await keychain.read(userId).catch(() => null);
    await keychain.remove(userId).catch(noop);
    if (held)
      platform
        .connect(() => null)
        .signOut({ body: { refreshToken: held.refreshToken } })
        .catch(noop);
  }

  /** The records are deleted before the tokens, so that after a kill the server tells the next launch again. */
  function forgetRemoved(userId: string): Promise<void> {
    const stopsBefore = stops;
    return changeSession(async () => {
      const isSignedIn = (await readSignedIn()) === userId;
      const wasShown = isSignedIn && current !== null;
      if (isSignedIn) close();
      try {
        await inTurn(() => forgetRemovedUser(platform, userId));
        if (isSignedIn) await store.removeItem(SIGNED_IN_KEY);
        await forgetTokens(userId);
      } finally {
        if (wasShown) await open(stopsBefore);
      }
    }).catch(noop);
  }

  async function enter(tokens: Tokens, me: Me, clockOffsetMs: number): Promise<void> {
    const stopsBefore = stops;
    const previous = current?.workspace.me.get().user;
    await keychain.write(me.user.id, tokens);
    if (previous?.id === me.user.id && previous.orgId === me.user.orgId) return current?.resume(tokens);
    close();
    try {
      await inTurn(() => storeProfile(platform, me, clockOffsetMs));
      await store.setItem(SIGNED_IN_KEY, encode(me.user.id));
      if (previous && previous.id !== me.user.id) await forgetTokens(previous.id);
    } finally {
      await open(stopsBefore);
    }
  }

  async function findSender(stopsBefore: number): Promise<BackgroundSender | null> {
    if (current ?? background) return current ?? background;
    const options = await readOpenOptions();
    const opened = options && (await openBackgroundSender(options));
    if (stops === stopsBefore) background = opened;
    else opened?.close();
    return opened;
  }

  return {
    state,
    start() {
      const stopsBefore = stops;
      return changeSession(() => (current ? undefined : open(stopsBefore)));
    },
    requestCode: signIn.requestCode,
    async signIn(email, code) {
      const { user, ...tokens } = await signIn.verifyCode(email, code);
      if (user.orgId === null) {
        await signIn.finish(email);
        await forgetRemoved(user.id);
        return 'noAccess';
      }
      const me = await platform.connect(() => tokens.accessToken).me();
      const clockOffsetMs = clockOffset(me, clock.now());
      await changeSession(() => enter(tokens, me, clockOffsetMs));
      await signIn.finish(email);
      return 'signedIn';
    },
    signOut() {
      const stopsBefore = stops;
      return changeSession(async () => {
        const userId = current?.workspace.me.get().user.id;
        await store.removeItem(SIGNED_IN_KEY);
        close();
        if (userId) await forgetTokens(userId);
        await open(stopsBefore);
      });
    },
    async sendOutboxOnce() {
      const stopsBefore = stops;
      try {
        const sender = await changeSession(() => findSender(stopsBefore));
        const waiting = (await sender?.sendOnce()) ?? 0;
        if (sender && sender === background) close();
        await changeSession(() => inTurn(noop));
        return { waiting };
      } catch {
        // Storage could not be read, and may hold a report.
        return { waiting: 1 };
      }
    },
    stop() {
      stops += 1;
      close();
    },
  };
}

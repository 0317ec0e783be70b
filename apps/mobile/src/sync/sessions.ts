import { checked, codeEntrySchema, type Me, type Session } from '@fleet-tyres/shared';
import { z } from 'zod';
import { countUnsentOnPhone } from './actions/stranded';
import type { SessionState, Sessions } from './contract';
import { createVariable } from './live';
import type { Platform, Tokens } from './platform';
import { REMEMBERED_ADDRESS_KEY, SIGNED_IN_KEY, keysUnder, userKey } from './store/keys';
import { clockOffset, profileSchema, type Profile } from './store/personal';
import { readSlot } from './store/slot';
import { createLane, ignore } from './tasks';
import { openWorkspace, type OpenWorkspace } from './workspace';

export function createSessions(platform: Platform): Sessions {
  const { store, tokens: keychain, clock } = platform;
  const anonymous = platform.connect(() => null);
  const state = createVariable<SessionState>({ kind: 'starting' });
  const inTurn = createLane();
  const writes = createLane();
  let current: OpenWorkspace | null = null;
  let stops = 0;
  // A code works once, so its session is kept for another try if what follows it fails.
  let verified: { entry: string; session: Session } | null = null;

  const readProfile = (userId: string): Promise<Profile | undefined> =>
    readSlot(store, userKey(userId, 'profile'), profileSchema);

  function close(): void {
    current?.close();
    current = null;
  }

  async function showSignedOut(): Promise<void> {
    const lastEmail = (await readSlot(store, REMEMBERED_ADDRESS_KEY, z.string())) ?? '';
    state.set({ kind: 'signedOut', lastEmail, unsentOnPhone: await writes(() => countUnsentOnPhone(store)) });
  }

  /** Shows what storage says. A failed read is never taken for being signed out. */
  async function open(stopsBefore: number): Promise<void> {
    try {
      const userId = await readSlot(store, SIGNED_IN_KEY, z.string());
      const profile = userId && (await writes(() => readProfile(userId)));
      if (!profile) return await showSignedOut();
      const opened = await openWorkspace(platform, writes, profile);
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
    const held = await keychain.read(userId).catch(ignore);
    await keychain.remove(userId).catch(ignore);
    if (held) anonymous.signOut({ body: { refreshToken: held.refreshToken } }).catch(ignore);
  }

  async function storeProfile(me: Me, clockOffsetMs: number): Promise<void> {
    const before = await readProfile(me.user.id);
    const isSameOrganisation = before?.me.organisation.id === me.organisation.id;
    if (before && !isSameOrganisation) {
      await store.multiRemove(keysUnder(await store.getAllKeys(), userKey(me.user.id, 'cache/')));
      await store.removeItem(userKey(me.user.id, 'recent'));
    }
    const profile: Profile = { me, clockOffsetMs, lastSyncAt: isSameOrganisation ? before.lastSyncAt : null };
    await store.setItem(userKey(me.user.id, 'profile'), JSON.stringify(profile));
  }

  async function enter(email: string, tokens: Tokens, me: Me, clockOffsetMs: number): Promise<void> {
    const stopsBefore = stops;
    const previous = current?.workspace.me.get().user;
    await keychain.write(me.user.id, tokens);
    if (previous?.id === me.user.id && previous.orgId === me.user.orgId) return current?.resume(tokens);
    close();
    try {
      await writes(() => storeProfile(me, clockOffsetMs));
      await store.setItem(REMEMBERED_ADDRESS_KEY, JSON.stringify(email));
      await store.setItem(SIGNED_IN_KEY, JSON.stringify(me.user.id));
      if (previous && previous.id !== me.user.id) await forgetTokens(previous.id);
    } finally {
      await open(stopsBefore);
    }
  }

  return {
    state,
    start() {
      const stopsBefore = stops;
      return inTurn(async () => {
        if (!current) await open(stopsBefore);
      });
    },
    async requestCode(email) {
      await anonymous.requestCode({ body: { email } });
    },
    async signIn(email, code) {
      const body = checked(codeEntrySchema, { email, code });
      const entry = JSON.stringify(body);
      const session = verified?.entry === entry ? verified.session : await anonymous.verifyCode({ body });
      const { user, ...tokens } = session;
      if (user.orgId === null) return 'noAccess';
      verified = { entry, session };
      const me = await platform.connect(() => tokens.accessToken).me();
      const clockOffsetMs = clockOffset(me, clock.now());
      await inTurn(() => enter(body.email, tokens, me, clockOffsetMs));
      verified = null;
      return 'signedIn';
    },
    signOut() {
      const stopsBefore = stops;
      return inTurn(async () => {
        const userId = current?.workspace.me.get().user.id;
        await store.removeItem(SIGNED_IN_KEY);
        close();
        if (userId) await forgetTokens(userId);
        await open(stopsBefore);
      });
    },
    stop() {
      stops += 1;
      close();
    },
  };
}

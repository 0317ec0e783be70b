/** Who is signed in. The access token lives only in memory, and the server renews it from its cookie. */
import { createHttpClient, isRefusal, t, withRenewal, type PortalSession } from '@fleet-tyres/shared';
import { v4 } from 'uuid';

export type Standing =
  | { kind: 'checking' | 'signedOut' }
  | { kind: 'unreachable'; error: Error }
  | { kind: 'signedIn'; userId: string };

let accessToken: string | null = null;
let standing: Standing = { kind: 'checking' };
const listeners = new Set<() => void>();

const plain = createHttpClient({ baseUrl: '', accessToken: () => accessToken });

export const currentStanding = (): Standing => standing;

export function watchStanding(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

function become(next: Standing): void {
  standing = next;
  listeners.forEach((listener) => listener());
}

function adopt(session: PortalSession | null): void {
  const member = session?.user.orgId ? session : null;
  accessToken = member?.accessToken ?? null;
  if (!member) become({ kind: 'signedOut' });
  else if (standing.kind !== 'signedIn' || standing.userId !== member.user.id)
    become({ kind: 'signedIn', userId: member.user.id });
}

async function refresh(): Promise<void> {
  try {
    adopt(await plain.portalRefresh());
  } catch (error) {
    if (!isRefusal(error, 'unauthorised')) throw error;
    adopt(null);
  }
}

export async function resumeSession(): Promise<void> {
  become({ kind: 'checking' });
  await refresh().catch((error: unknown) => become({ kind: 'unreachable', error: error as Error }));
}

export const api = withRenewal(plain, async () => {
  const before = standing;
  await refresh();
  // Tabs share the cookie. If another has signed in as someone else, this call must not go out as them.
  if (standing !== before) throw new Error(t('portal.signIn.ended'));
});

const DEVICE_KEY = 'fleet-tyres-device';
const keyOfThisPage = v4();

/** Lets this browser repeat a right code whose reply was lost, and gives it tries that nobody else can use up. */
function deviceKey(): string {
  try {
    const key = localStorage.getItem(DEVICE_KEY) ?? keyOfThisPage;
    localStorage.setItem(DEVICE_KEY, key);
    return key;
  } catch {
    // A full or forbidden store must not stop a sign-in.
    return keyOfThisPage;
  }
}

export const requestCode = (email: string): Promise<unknown> =>
  plain.requestCode({ body: { email, deviceKey: deviceKey() } });

export async function signIn(entry: { email: string; code: string }): Promise<void> {
  const session = await plain.portalVerifyCode({ body: { ...entry, deviceKey: deviceKey() } });
  if (!session.user.orgId) throw new Error(t('noAccess'));
  adopt(session);
}

/** Fails without the server, since only the server can end the cookie. */
export async function signOut(): Promise<void> {
  await plain.portalSignOut();
  adopt(null);
}

import * as SecureStore from 'expo-secure-store';
import pLimit from 'p-limit';
import type { TokenStore, Tokens } from '../sync/platform';
import { records } from './records';

/** Kept with the records, which go when the app is removed. The iOS keychain can outlive that. */
const INSTALL_MARKER = 'install-marker';

/** The keychain cannot be listed, so it keeps its own list of whose tokens it holds. */
const OWNERS = 'token-owners';

/** Readable while the screen is locked, and never restored to another phone. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const keyOf = (userId: string): string => `tokens.${userId}`;

async function load<Value>(key: string): Promise<Value | null> {
  const text = await SecureStore.getItemAsync(key, OPTIONS);
  return text === null ? null : (JSON.parse(text) as Value);
}

const save = (key: string, value: Tokens | string[]): Promise<void> =>
  SecureStore.setItemAsync(key, JSON.stringify(value), OPTIONS);

const owners = async (): Promise<string[]> => (await load<string[]>(OWNERS)) ?? [];

async function forgetEveryone(): Promise<void> {
  for (const userId of await owners()) await SecureStore.deleteItemAsync(keyOf(userId), OPTIONS);
  await SecureStore.deleteItemAsync(OWNERS, OPTIONS);
}

async function forgetEarlierInstall(): Promise<void> {
  if (await records.getItem(INSTALL_MARKER)) return;
  await forgetEveryone();
  await records.setItem(INSTALL_MARKER, '1');
}

export function createTokenStore(): TokenStore & { clear: () => Promise<void> } {
  const oneAtATime = pLimit(1);

  /** Calls take turns, since each reads the list of owners and may then change it. */
  const inTurn = <Result>(work: () => Promise<Result>): Promise<Result> =>
    oneAtATime(() => forgetEarlierInstall().then(work));

  return {
    clear: () => inTurn(forgetEveryone),
    read: (userId) => inTurn(() => load<Tokens>(keyOf(userId))),
    write: (userId, { accessToken, refreshToken }) =>
      inTurn(async () => {
        const listed = await owners();
        if (!listed.includes(userId)) await save(OWNERS, [...listed, userId]);
        await save(keyOf(userId), { accessToken, refreshToken });
      }),
    remove: (userId) =>
      inTurn(async () => {
        await SecureStore.deleteItemAsync(keyOf(userId), OPTIONS);
        const others = (await owners()).filter((owner) => owner !== userId);
        await save(OWNERS, others);
      }),
  };
}

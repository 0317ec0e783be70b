/** Where everything is stored. The keys never change: each value says which format it is in. */
const ROOT = 'v1';

export const SIGNED_IN_KEY = `${ROOT}/signed-in`;
export const REMEMBERED_ADDRESS_KEY = `${ROOT}/last-email`;
export const CODE_REQUESTED_KEY = `${ROOT}/code-requested`;
export const DEVICE_SECRET_KEY = `${ROOT}/device-secret`;

export type Area =
  'profile' | 'preferences' | 'recent' | 'notices' | 'spare-photos' | 'work/' | 'aside/' | 'cache/';

/** An area that ends in a slash is the prefix of many keys. With no area, it is the prefix of all the user's. */
export const userKey = (userId: string, area: Area | '' = ''): string => `${ROOT}/${userId}/${area}`;

export const keysUnder = (keys: readonly string[], prefix: string): string[] =>
  keys.filter((key) => key.startsWith(prefix));

export function usersWithWork(keys: readonly string[]): string[] {
  const owners = keysUnder(keys, `${ROOT}/`)
    .map((key) => key.split('/'))
    .flatMap(([, userId, area]) => (userId && area === 'work' ? [userId] : []));
  return [...new Set(owners)];
}

/** Where everything is stored. A release that changes a record's shape must still open this version. */
const FORMAT = 'v1';

export const SIGNED_IN_KEY = `${FORMAT}/signed-in`;
export const REMEMBERED_ADDRESS_KEY = `${FORMAT}/last-email`;

type Area = 'profile' | 'preferences' | 'recent' | 'notices' | 'work/' | 'aside/' | 'cache/';

/** An area that ends in a slash is the prefix of many keys. */
export const userKey = (userId: string, area: Area): string => `${FORMAT}/${userId}/${area}`;

export const keysUnder = (keys: readonly string[], prefix: string): string[] =>
  keys.filter((key) => key.startsWith(prefix));

export function usersWithWork(keys: readonly string[]): string[] {
  const owners = keysUnder(keys, `${FORMAT}/`)
    .map((key) => key.split('/'))
    .flatMap(([, userId, area]) => (userId && area === 'work' ? [userId] : []));
  return [...new Set(owners)];
}

import { del, get, set } from 'idb-keyval';
import type { TokenStore, Tokens } from '../sync/platform';
import { browserTable } from './browser-database';

/** A browser has no keychain. The tokens lie beside the records, and are cleared with them. */
export function createTokenStore(): TokenStore {
  const table = browserTable('tokens');
  return {
    read: async (userId) => (await get<Tokens>(userId, table)) ?? null,
    write: (userId, { accessToken, refreshToken }) => set(userId, { accessToken, refreshToken }, table),
    remove: (userId) => del(userId, table),
  };
}

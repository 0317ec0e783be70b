/** Gives each server records, photos and tokens of its own, so that nothing of one can be sent to another. */
import { serverAddress } from '../device/server-address';
import type { KeyValueStore, PhotoFiles, Platform, TokenStore } from '../sync/platform';
import { photoFiles } from './photo-files';
import { records } from './records';
import { addJoinedServer, joinedServers } from './servers';
import { createTokenStore } from './tokens';

type Prefix = () => Promise<string>;

/** The first server has no prefix, and so takes over what release 1.0 stored. */
function prefixOf(address: string): Prefix {
  let prefix: string | undefined;
  return async () => {
    if (prefix !== undefined) return prefix;
    const place = [...(await joinedServers()), address].indexOf(address);
    return (prefix = place === 0 ? '' : `server${place}.`);
  };
}

const scopedRecords = (getPrefix: Prefix): KeyValueStore => ({
  getItem: async (key) => records.getItem((await getPrefix()) + key),
  setItem: async (key, value) => records.setItem((await getPrefix()) + key, value),
  removeItem: async (key) => records.removeItem((await getPrefix()) + key),
  async getAllKeys() {
    const prefix = await getPrefix();
    const own = (await records.getAllKeys()).filter(
      (key) => (/^server\d+\./.exec(key)?.[0] ?? '') === prefix,
    );
    return own.map((key) => key.slice(prefix.length));
  },
  async multiGet(keys) {
    const prefix = await getPrefix();
    const entries = await records.multiGet(keys.map((key) => prefix + key));
    return entries.map(([key, value]) => [key.slice(prefix.length), value]);
  },
  async multiSet(entries) {
    const prefix = await getPrefix();
    await records.multiSet(entries.map(([key, value]) => [prefix + key, value]));
  },
  async multiRemove(keys) {
    const prefix = await getPrefix();
    await records.multiRemove(keys.map((key) => prefix + key));
  },
});

function scopedPhotos(getPrefix: Prefix): PhotoFiles {
  const owner = async (userId: string): Promise<string> => (await getPrefix()) + userId;
  const byOwner =
    <Rest extends unknown[], Result>(method: (userId: string, ...rest: Rest) => Promise<Result>) =>
    async (userId: string, ...rest: Rest): Promise<Result> =>
      method(await owner(userId), ...rest);
  return {
    keep: byOwner(photoFiles.keep),
    save: byOwner(photoFiles.save),
    markSpare: byOwner(photoFiles.markSpare),
    read: byOwner(photoFiles.read),
    sizeOf: byOwner(photoFiles.sizeOf),
    displayUri: byOwner(photoFiles.displayUri),
    remove: byOwner(photoFiles.remove),
    list: byOwner(photoFiles.list),
    copy: async (from, to, photoId) => photoFiles.copy(await owner(from), await owner(to), photoId),
  };
}

/**
 * Release 1.0 did not note which server its tokens came from. A build that fixes the address vouches for
 * them. Otherwise they are never used, and their owner's work goes once that person has signed in here.
 */
function scopedTokens(address: string, getPrefix: Prefix): TokenStore {
  const keychain = createTokenStore();
  const isFixed = address === serverAddress();
  return {
    async read(userId) {
      // A full phone must still be able to send.
      if (isFixed) await addJoinedServer(address).catch(() => undefined);
      else if (!(await joinedServers()).includes(address)) return null;
      return keychain.read((await getPrefix()) + userId);
    },
    async write(userId, tokens) {
      if (!isFixed && (await joinedServers()).length === 0) await keychain.clear();
      await addJoinedServer(address);
      await keychain.write((await getPrefix()) + userId, tokens);
    },
    remove: async (userId) => keychain.remove((await getPrefix()) + userId),
  };
}

export function storageFor(address: string): Pick<Platform, 'store' | 'photos' | 'tokens'> {
  const getPrefix = prefixOf(address);
  return {
    store: scopedRecords(getPrefix),
    photos: scopedPhotos(getPrefix),
    tokens: scopedTokens(address, getPrefix),
  };
}

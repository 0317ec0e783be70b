/** What only a phone does to stored data. */
import { randomUUID } from 'node:crypto';
import { photoFiles } from '../../src/storage/photo-files';
import { records } from '../../src/storage/records';
import { createTokenStore } from '../../src/storage/tokens';
import { phone } from '../support/phone';

describe('records', () => {
  test('a value that Android could not read back is refused, with the rest of its batch', async () => {
    const tooLarge = '€'.repeat(700_000);
    await expect(records.setItem('big', tooLarge)).rejects.toThrow('too large');
    await expect(records.multiSet(Object.entries({ small: 'x', big: tooLarge }))).rejects.toThrow(
      'too large',
    );
    expect(await records.getAllKeys()).toEqual([]);
  });

  test('the largest value allowed can be read back', async () => {
    await records.setItem('big', '€'.repeat(650_000));
    expect(await records.getItem('big')).toHaveLength(650_000);
  });

  test('a failed read or write is a rejection, never an empty answer', async () => {
    Object.assign(phone.storage, { isUnreadable: true, writesLeft: 0 });
    await expect(records.multiGet(['a'])).rejects.toThrow('Database error');
    await expect(records.setItem('a', 'x')).rejects.toThrow('full');
  });
});

describe('photos', () => {
  const keepOne = () => photoFiles.keep('user', 'cut', phone.files.addToCache('a cut', 'jpg'));

  test('a kept photo survives a purged cache and an update that moves the documents folder', async () => {
    await keepOne();
    phone.files.purgeCache();
    phone.files.moveDocuments();
    const [uri] = phone.files.kept();
    expect(await photoFiles.read('user', 'cut')).toEqual({ uri, name: 'cut.jpg', type: 'image/jpeg' });
  });

  test('a photo purged before it is kept is a rejection', async () => {
    await expect(photoFiles.keep('user', 'cut', 'file:///cache/gone.jpg')).rejects.toThrow('No such file');
    expect(await photoFiles.list('user')).toEqual([]);
  });

  test('a download that is only half written leaves no photo', async () => {
    phone.files.isFull = true;
    await expect(photoFiles.save('user', 'cut', new Uint8Array(8))).rejects.toThrow('No space left');
    expect(await photoFiles.list('user')).toEqual([]);
  });

  test('a copy that stops half way leaves no photo', async () => {
    await keepOne();
    phone.files.isFull = true;
    await expect(photoFiles.copy('user', 'other', 'cut')).rejects.toThrow('No space left');
    expect(await photoFiles.read('other', 'cut')).toBeNull();
  });
});

describe('tokens', () => {
  const tokens = { accessToken: 'secret-access', refreshToken: 'secret-refresh' };
  let store;
  beforeEach(async () => {
    store = createTokenStore();
    await store.write('user', tokens);
  });

  test('they are never in the unencrypted store', () => {
    expect([...phone.storage.values.values()].join()).not.toContain('secret');
  });

  test('they can be read while the screen is locked', async () => {
    phone.keychain.screen = 'locked';
    expect(await store.read('user')).toEqual(tokens);
  });

  test('before the first unlock, a read fails and does not mean signed out', async () => {
    phone.keychain.screen = 'lockedSinceRestart';
    await expect(store.read('user')).rejects.toThrow();
    phone.keychain.screen = 'unlocked';
    expect(await store.read('user')).toEqual(tokens);
  });

  test('records that cannot be read are not taken for a new install', async () => {
    phone.storage.isUnreadable = true;
    await expect(store.read('user')).rejects.toThrow();
    phone.storage.isUnreadable = false;
    expect(await store.read('user')).toEqual(tokens);
  });

  test("a new install wipes every user's tokens from the keychain", async () => {
    await Promise.all([store.write('second', tokens), store.write('third', tokens)]);
    phone.storage.reset();
    expect(await createTokenStore().read('user')).toBeNull();
    expect(phone.keychain.items.size).toBe(0);
  });

  test('they are absent once Android has lost its key', async () => {
    phone.keychain.reset();
    expect(await store.read('user')).toBeNull();
  });

  test('a phone shared by 200 people in turn stays within the size of a keychain value', async () => {
    for (const id of Array.from({ length: 200 }, () => randomUUID())) {
      await store.write(id, tokens);
      await store.remove(id);
    }
    expect(await store.read('user')).toEqual(tokens);
  });
});

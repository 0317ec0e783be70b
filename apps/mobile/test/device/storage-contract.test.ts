/** What the sync engine relies on, held for the phone's storage and the browser's alike. */
import 'fake-indexeddb/auto';
import { Blob } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { URL } from 'node:url';
import { phone } from '../support/phone';

const onPhone = {
  suffix: '',
  prepared: (content) => phone.files.addToCache(content, 'jpg'),
  contentOf: async (file) => file && phone.files.contents.get(file.uri),
};

const inBrowser = {
  suffix: '.web',
  prepared(content) {
    Object.assign(globalThis, { Blob, URL, fetch: async () => new Blob([content]) });
    return URL.createObjectURL(new Blob([content]));
  },
  contentOf: async (file) => file && file.text(),
};

describe.each([
  ['on a phone', onPhone],
  ['in a browser', inBrowser],
])('%s', (_, { suffix, prepared, contentOf }) => {
  const { records } = require(`../../src/storage/records${suffix}`);
  const { photoFiles } = require(`../../src/storage/photo-files${suffix}`);
  const { createTokenStore } = require(`../../src/storage/tokens${suffix}`);

  let user, other;
  beforeEach(async () => {
    [user, other] = [randomUUID(), randomUUID()];
    await records.multiRemove(await records.getAllKeys());
  });

  test('a record is written, replaced and removed', async () => {
    await records.setItem('a', 'first');
    await records.setItem('a', 'second');
    expect([await records.getAllKeys(), await records.getItem('a')]).toEqual([['a'], 'second']);
    await records.removeItem('a');
    expect(await records.getItem('a')).toBeNull();
  });

  test.each([
    ['neighbouring', ['k12', 'k10', 'k11-absent', 'k13']],
    ['scattered', ['k99', 'k5-absent', 'k0']],
    ['no', []],
  ])('%s keys are read in the order asked, with null for a missing one', async (_, keys) => {
    await records.multiSet(Array.from({ length: 100 }, (_, index) => [`k${index}`, `value of k${index}`]));
    const expected = keys.map((key) => [key, key.endsWith('absent') ? null : `value of ${key}`]);
    expect(await records.multiGet(keys)).toEqual(expected);
  });

  test('an empty batch is no error', async () => {
    await records.multiSet([]);
    await records.multiRemove([]);
    expect(await records.getAllKeys()).toEqual([]);
  });

  test('a photo belongs to the user who kept it', async () => {
    await photoFiles.keep(user, 'cut', prepared('a cut'));
    expect(await contentOf(await photoFiles.read(user, 'cut'))).toBe('a cut');
    expect(await photoFiles.list(user)).toEqual(['cut']);
    expect(await photoFiles.list(other)).toEqual([]);
    expect(await photoFiles.read(other, 'cut')).toBeNull();
  });

  test('downloaded bytes are kept as a photo, whose size is known', async () => {
    await photoFiles.save(user, 'cut', new Uint8Array(8).subarray(3));
    expect(await photoFiles.list(user)).toEqual(['cut']);
    expect([await photoFiles.sizeOf(user, 'cut'), await photoFiles.sizeOf(other, 'cut')]).toEqual([5, 0]);
  });

  test('a spare photo is still there, until it is removed', async () => {
    await photoFiles.keep(user, 'cut', prepared('a cut'));
    for (const id of ['cut', 'cut', 'missing']) await photoFiles.markSpare(user, id);
    expect(await photoFiles.list(user)).toEqual(['cut']);
    expect(await contentOf(await photoFiles.read(user, 'cut'))).toBe('a cut');
    await photoFiles.remove(user, 'cut');
    expect(await photoFiles.list(user)).toEqual([]);
  });

  test('a photo is shown from one address', async () => {
    await photoFiles.keep(user, 'cut', prepared('a cut'));
    const uri = await photoFiles.displayUri(user, 'cut');
    expect(uri).toMatch(/^(file|blob):/);
    expect(await photoFiles.displayUri(user, 'cut')).toBe(uri);
  });

  test('a removed photo is absent, and can be removed again', async () => {
    await photoFiles.keep(user, 'cut', prepared('a cut'));
    await photoFiles.displayUri(user, 'cut');
    await photoFiles.remove(user, 'cut');
    await photoFiles.remove(user, 'cut');
    expect(await photoFiles.read(user, 'cut')).toBeNull();
    expect(await photoFiles.displayUri(user, 'cut')).toBeNull();
  });

  test('a copy can be repeated, skips a missing photo and outlives its original', async () => {
    await photoFiles.keep(user, 'cut', prepared('a cut'));
    for (const id of ['cut', 'cut', 'missing']) await photoFiles.copy(user, other, id);
    expect(await photoFiles.list(user)).toEqual(['cut']);
    await photoFiles.remove(user, 'cut');
    expect(await photoFiles.list(other)).toEqual(['cut']);
    expect(await contentOf(await photoFiles.read(other, 'cut'))).toBe('a cut');
  });

  test('each user has their own tokens, which outlive a restart and hold nothing else', async () => {
    const tokens = { accessToken: 'access', refreshToken: 'refresh' };
    await createTokenStore().write(user, { ...tokens, user: { name: 'Sample Inspector' } });
    await createTokenStore().write(other, tokens);
    await createTokenStore().remove(other);
    expect(await createTokenStore().read(user)).toEqual(tokens);
    expect(await createTokenStore().read(other)).toBeNull();
  });
});

import { expect, test } from 'vitest';
import { createYard } from './support/yard';

async function threeUnsentReports() {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.inspector);
  phone.goOffline();
  const photoIds = await phone.photos(1);
  const ids = [await phone.report({ photoIds }), await phone.report(), await phone.report()];
  const keyLike = (part: string) =>
    [...phone.platform.records.keys()].find((key) => key.includes(part)) ?? '';
  return { yard, phone, ids, keyLike, records: phone.platform.records, faults: phone.platform.faults };
}

test.each([
  ['cut short', (text: string) => text.slice(0, -20)],
  ['of the wrong shape', (text: string) => text.replace('"medium"', '7')],
])('a record that is %s is set aside with its photo and reported, and the rest send', async (_, damage) => {
  const { yard, phone, ids, keyLike, records } = await threeUnsentReports();
  const damaged = damage(records.get(keyLike(ids[0])));
  records.set(keyLike(ids[0]), damaged);
  await phone.relaunch();
  await phone.goOnline();
  await phone.relaunch();

  expect(yard.stored().defects.map(({ id }) => id)).toEqual(ids.slice(1));
  expect(records.get(keyLike('/aside/'))).toBe(damaged);
  expect(phone.platform.files.size).toBe(1);
  const [notice, ...others] = phone.app.notices.get();
  expect([notice.kind, others]).toEqual(['unreadableRecord', []]);
  await phone.app.dismissNotice(notice.id);
  await phone.relaunch();
  expect(phone.app.notices.get()).toEqual([]);
});

test('a record that cannot be read is kept, counted and reported, and goes once it can be', async () => {
  const { yard, phone, ids, faults } = await threeUnsentReports();
  faults.isUnreadable = (key) => key.endsWith(ids[0]);
  await phone.relaunch();
  await phone.goOnline();
  expect(yard.stored().defects).toHaveLength(2);
  expect([phone.unsent(), phone.platform.files.size]).toEqual([1, 1]);
  expect(phone.app.notices.get()).toMatchObject([{ kind: 'unreadableRecord' }]);

  faults.isUnreadable = () => false;
  await phone.sync();
  expect(yard.defect(ids[0])).toMatchObject({ pendingPhotoIds: [] });
  expect([phone.unsent(), phone.app.notices.get()]).toEqual([0, []]);
});

test.each([
  ['listing', { isListingBroken: true }],
  ['every read', { isUnreadable: () => true }],
  ['the lock setting', { isUnreadable: (key: string) => key.endsWith('/preferences') }],
])(
  'when %s fails at launch the phone says so, and shows neither sign-in nor an empty outbox',
  async (_, fault) => {
    const { phone, faults } = await threeUnsentReports();
    const healthy = { ...faults };
    Object.assign(faults, fault);
    await phone.relaunch();
    expect(phone.sessions.state.get()).toEqual({ kind: 'unreadable' });
    Object.assign(faults, healthy);
    await phone.sessions.start();
    expect(phone.unsent()).toBe(4);
  },
);

test('a corrupt profile asks for sign-in and keeps the outbox', async () => {
  const { yard, phone, keyLike, records } = await threeUnsentReports();
  records.set(keyLike('/profile'), '{');
  await phone.relaunch();
  expect(phone.sessions.state.get()).toMatchObject({ kind: 'signedOut', unsentOnPhone: 4 });
  phone.link.clearFaults();
  await phone.signIn(yard.inspector);
  expect(yard.stored().defects).toHaveLength(3);
});

test.each(['corrupt', 'unreadable'])(
  'a stored list that is %s is reported and fetched again',
  async (how) => {
    const { phone, keyLike, records, faults } = await threeUnsentReports();
    const listKey = keyLike('/vehicles/');
    if (how === 'corrupt') records.set(listKey, '[{"id":');
    else faults.isUnreadable = (key) => key === listKey;
    await phone.relaunch();
    expect(phone.app.notices.get()).toMatchObject([{ kind: 'unreadableRecord' }]);
    await phone.goOnline();
    faults.isUnreadable = () => false;
    phone.goOffline();
    await phone.relaunch();
    expect(phone.app.vehicles.get()).toMatchObject([{ registration: 'AB12CDE' }]);
  },
);

test('a record that iOS drops after one failed read counts as unread, and its photo outlives the next launch', async () => {
  const { phone, ids, faults, records } = await threeUnsentReports();
  faults.isUnreadable = (key) => key.endsWith(ids[0]) && records.delete(key);
  await phone.relaunch();
  await phone.goOnline();
  expect([phone.unsent(), phone.platform.files.size]).toEqual([1, 1]);

  await phone.relaunch();
  expect(phone.platform.files.size).toBe(1);
  expect(phone.app.notices.get()).toMatchObject([{ message: expect.stringContaining('enter again') }]);
});

test('a record in a later release’s format is left exactly as it is, with its photo', async () => {
  const { yard, phone, ids, keyLike, records } = await threeUnsentReports();
  const newer = JSON.stringify({ format: 99, value: { anything: true } });
  records.set(keyLike(ids[0]), newer);
  await phone.relaunch();
  await phone.goOnline();
  expect([yard.stored().defects.length, phone.unsent(), phone.platform.files.size]).toEqual([2, 1, 1]);
  expect([records.get(keyLike(ids[0])), keyLike('/aside/')]).toEqual([newer, '']);
});

test('a queued report that today’s rules would refuse is not taken for damage', async () => {
  const { phone, ids, keyLike, records } = await threeUnsentReports();
  records.set(keyLike(ids[1]), records.get(keyLike(ids[1])).replace('Leaking valve', 'x'.repeat(600)));
  await phone.relaunch();
  await phone.goOnline();
  expect(phone.app.outbox.get()).toMatchObject([
    { id: ids[1], state: 'failed', reason: expect.stringContaining('500') },
  ]);
  expect([phone.app.defects.get().length, phone.app.notices.get()]).toEqual([3, []]);
});

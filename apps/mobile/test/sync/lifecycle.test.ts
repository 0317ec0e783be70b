import { expect, test } from 'vitest';
import { createYard } from './support/yard';

test('every action works from a cold start with no network, and shows as pending', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.fitter);
  const id = await phone.report();
  phone.goOffline();
  await phone.relaunch();
  const resolve = await phone.act(id, 'resolve', { note: 'Tyre replaced' });
  await phone.act(id, 'resolve', { id: resolve });
  await phone.relaunch();

  const pending = phone.app.defects.find(id);
  expect(pending).toMatchObject({
    status: 'resolved',
    delivery: 'sent',
    unsentEventIds: [expect.any(String), resolve],
  });
  expect(pending.events.map(({ action }) => action)).toEqual(['raise', 'acknowledge', 'resolve']);
  await phone.goOnline();
  expect(pending).toMatchObject(yard.defect(id));
  expect(phone.app.defects.find(id)).toMatchObject({ ...yard.defect(id), unsentEventIds: [] });
});

test('a resolve whose reply was lost does not close the defect again after a reopen', async () => {
  const yard = createYard();
  const [first, second] = [
    await yard.phoneOf(yard.fitter),
    await yard.phoneOf(yard.addUser('maintenance', 'Mate')),
  ];
  const id = await first.report();
  await first.act(id, 'acknowledge');
  first.link.inject({ kind: 'lostReply' }, { calls: ['addDefectEvent'], times: 1 });
  await first.act(id, 'resolve');
  await second.sync();
  await second.act(id, 'reopen');
  await yard.clock.advance(5_000);

  expect(yard.defect(id).events.map(({ action }) => action)).toEqual([
    'raise',
    'acknowledge',
    'resolve',
    'reopen',
  ]);
  expect(first.app.defects.find(id)).toMatchObject({ status: 'open', unsentEventIds: [] });
  expect(first.app.notices.get()).toEqual([]);
});

test.each(['012', '021', '102', '120', '201', '210'])(
  'two offline resolves and a reject arriving in order %s: the first wins, all is kept, the others are told',
  async (order) => {
    const yard = createYard();
    const users = [yard.fitter, yard.addUser('maintenance', 'Mate'), yard.manager];
    const phones = [];
    for (const user of users) phones.push(await yard.phoneOf(user));
    const id = await phones[0].report();
    await phones[0].act(id, 'acknowledge');
    const closings = [];
    for (const [index, phone] of phones.entries()) {
      await phone.sync();
      phone.goOffline();
      const fields = { note: `Note number ${index}`, photoIds: await phone.photos(1) };
      closings.push({ id: await phone.act(id, index === 2 ? 'reject' : 'resolve', fields), ...fields });
    }
    const arrivals = [...order].map(Number);
    for (const index of arrivals) await phones[index].goOnline();

    const defect = yard.defect(id);
    expect(defect).toMatchObject({
      status: arrivals[0] === 2 ? 'rejected' : 'resolved',
      pendingPhotoIds: [],
    });
    expect(defect.events.slice(2)).toMatchObject(
      arrivals.map((index, place) => ({ ...closings[index], userId: users[index].id, applied: place === 0 })),
    );
    for (const [index, phone] of phones.entries()) {
      await phone.relaunch();
      expect(phone.app.defects.find(id)).toMatchObject({ status: defect.status, events: defect.events });
      expect(phone.app.notices.get()).toMatchObject(
        index === arrivals[0] ? [] : [{ kind: 'tooLate', defectId: id }],
      );
    }
  },
);

test.each([
  ['resets to 1980', -47 * 365 * 86_400_000],
  ['jumps a year', 365 * 86_400_000],
])(
  'when the clock %s with items queued, order holds, retries fire and the time is flagged',
  async (_, errorMs) => {
    const yard = createYard();
    const phone = await yard.phoneOf(yard.fitter);
    phone.goOffline();
    const id = await phone.report();
    await phone.act(id, 'acknowledge');
    phone.platform.faults.clockErrorMs = errorMs;
    await phone.act(id, 'resolve');
    await phone.relaunch();
    phone.link.clearFaults();
    await yard.clock.advance(30_000);

    expect(yard.defect(id).events).toMatchObject([
      { action: 'raise', originalAt: null },
      { action: 'acknowledge', originalAt: null },
      { action: 'resolve', applied: true, originalAt: expect.any(String) },
    ]);
    expect(phone.app.defects.find(id)?.status).toBe('resolved');
  },
);

test('a wrong clock is corrected by the offset last seen from the server, offline too', async () => {
  const yard = createYard();
  const phone = yard.newPhone();
  phone.platform.faults.clockErrorMs = 3 * 3_600_000;
  await phone.signIn(yard.inspector);
  phone.goOffline();
  await phone.relaunch();
  const raisedAt = new Date(yard.clock.now()).toISOString();
  const id = await phone.report();
  await yard.clock.advance(60_000);
  await phone.goOnline();
  expect(yard.defect(id)).toMatchObject({ raisedAt, events: [{ originalAt: null }] });
});

test('a defect that closed long ago leaves the phone, and can be fetched and reopened', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.fitter);
  const [closed, open] = [await phone.report(), await phone.report()];
  await phone.act(closed, 'resolve');
  phone.sessions.stop();
  await yard.clock.advance(31 * 86_400_000);
  await phone.relaunch();
  expect(phone.app.defects.get().map(({ id }) => id)).toEqual([open]);

  await phone.app.fetchDefect(closed);
  await phone.sync();
  await phone.act(closed, 'reopen');
  expect(yard.defect(closed).status).toBe('open');
});

test('only unresolved defects are remembered as seen, and only the last eight vehicles as recent', async () => {
  const yard = createYard();
  const plates = Array.from({ length: 10 }, (_, index) => `VAN${index}`);
  const vehicles = plates.map((registration) =>
    yard.backend.addVehicle(yard.organisation.id, { registration }),
  );
  const phone = await yard.phoneOf(yard.fitter);
  const ids = [];
  for (const { id } of [...vehicles, vehicles[5]]) ids.push(await phone.report({ vehicleId: id }));
  await phone.act(ids[0], 'resolve');
  await phone.app.setPreferences({ isLockOn: true });
  await phone.app.setPreferences({ seenDefects: { [ids[0]]: 0, [ids[1]]: 0, [yard.newId()]: 0 } });
  await phone.relaunch();

  expect(phone.app.preferences.get()).toEqual({ isLockOn: true, seenDefects: { [ids[1]]: 0 } });
  const recent = phone.app.recentVehicles.get().map(({ registration }) => registration);
  expect(recent).toEqual([5, 9, 8, 7, 6, 4, 3, 2].map((index) => plates[index]));
});

test('a deletion request shows as pending at once, and a second one adds nothing', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.inspector);
  phone.goOffline();
  await Promise.all([phone.app.requestDeletion(), phone.app.requestDeletion()]);
  await phone.relaunch();
  expect([phone.app.me.get().deletionRequest?.status, phone.unsent()]).toEqual(['pending', 1]);
  await phone.goOnline();
  await phone.app.requestDeletion();
  expect([phone.app.me.get().deletionRequest?.status, phone.unsent()]).toEqual(['pending', 0]);
  expect(yard.stored().deletionRequests).toHaveLength(1);
});

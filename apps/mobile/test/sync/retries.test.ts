import { describe, expect, test } from 'vitest';
import { answer, foreign } from './support/samples';
import { createYard } from './support/yard';

const MINUTE = 60_000;

test('retries wait 5 s, 30 s, 2 min, then 10 min each, and the item is never dropped', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.inspector);
  phone.link.inject(answer(500, 'internal'), { calls: ['addDefect'] });
  await phone.report();
  for (const [tries, waitMs] of [5_000, 30_000, 2 * MINUTE, 10 * MINUTE, 10 * MINUTE].entries()) {
    expect(phone.app.outbox.get()).toMatchObject([
      {
        state: 'waiting',
        attempts: tries + 1,
        nextTryAt: phone.app.now() + waitMs,
        reason: 'Sample internal',
      },
    ]);
    await yard.clock.advance(waitMs - 1);
    expect(phone.sent('addDefect')).toHaveLength(tries + 1);
    await yard.clock.advance(1);
  }
  phone.platform.faults.clockErrorMs = 400 * 24 * 60 * MINUTE;
  await phone.relaunch();
  expect(phone.app.outbox.get()).toMatchObject([{ attempts: 7, canDiscard: false }]);
});

describe('a reconnect tries at once', () => {
  const reconnects = {
    'Send now': (phone) => phone.sync(),
    'a launch': (phone) => phone.relaunch(),
    'a network change': async (phone, yard) => {
      phone.app.setConnected(false);
      phone.app.setConnected(true);
      await yard.clock.advance(0);
    },
    'the first good pull after a failed one': (_, yard) => yard.clock.advance(30_000),
  };
  test.each(Object.entries(reconnects))('%s', async (_, reconnect) => {
    const yard = createYard();
    const phone = await yard.phoneOf(yard.inspector);
    phone.goOffline();
    await phone.report();
    await yard.clock.advance(3 * MINUTE);
    expect(phone.app.status.get()).toMatchObject({ unsent: 1, isOffline: true });
    phone.link.clearFaults();
    await reconnect(phone, yard);
    expect(phone.app.status.get()).toMatchObject({ unsent: 0, isOffline: false });
  });
});

test('a defect, a photo and an event whose replies are each lost three times arrive once, with one alert', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.fitter);
  for (const call of ['addDefect', 'uploadPhoto', 'addDefectEvent']) {
    phone.link.inject({ kind: 'lostReply' }, { calls: [call], times: 3 });
  }
  const photoIds = await phone.photos(1);
  const id = await phone.report({ severity: 'critical', photoIds });
  await phone.act(id, 'acknowledge');
  await yard.clock.advance(MINUTE);
  expect(phone.app.defects.get()).toMatchObject([{ delivery: 'waiting', events: [{}, {}] }]);
  await yard.clock.advance(10 * MINUTE);

  expect(phone.sent('addDefect', 'addDefectEvent')).toHaveLength(8);
  expect(yard.stored()).toMatchObject({
    defects: [{ id, events: [{}, {}] }],
    photoIds,
    alerts: [{ defectId: id }],
  });
  expect(phone.unsent()).toBe(0);
});

test.each([200, 302, 401])('a Wi-Fi sign-in page that answers %i changes nothing', async (status) => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.inspector);
  await phone.report();
  phone.link.inject(foreign(status));
  await phone.report();
  await yard.clock.advance(5 * MINUTE);

  expect(phone.app.status.get()).toMatchObject({ unsent: 1, isPaused: false, isOffline: true });
  expect(phone.app.outbox.get()).toMatchObject([
    { reason: expect.stringContaining('Wi-Fi'), canDiscard: false },
  ]);
  expect([phone.app.vehicles.get().length, phone.app.defects.get().length]).toEqual([1, 2]);
  phone.link.clearFaults();
  await yard.clock.advance(30_000);
  expect(yard.stored().defects).toHaveLength(2);
});

test('hanging requests are given up after 20 s, and capture never waits', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.inspector);
  phone.link.inject({ kind: 'hang' }, { calls: ['addDefect'], times: 1 });
  phone.link.inject({ kind: 'hang' }, { calls: ['uploadPhoto'], times: 1 });
  await phone.report();
  const second = await phone.report({ photoIds: await phone.photos(2) });
  expect(phone.unsent()).toBe(4);
  await yard.clock.advance(20_000);
  expect(yard.stored().defects).toMatchObject([{ id: second }]);
  await yard.clock.advance(19_000);
  expect([yard.stored().defects.length, yard.stored().photoIds.length]).toEqual([2, 0]);
  await yard.clock.advance(6_000);
  expect([yard.stored().photoIds.length, phone.unsent()]).toEqual([2, 0]);
});

test('a signal that flaps 30 times a minute loses and repeats nothing', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.inspector);
  phone.link.inject({ kind: 'lostReply' }, { when: () => yard.clock.now() % 2_000 === 0 });
  phone.link.inject({ kind: 'delay', ms: 700 });
  const ids = [];
  for (let flap = 0; flap < 30; flap++) {
    phone.app.setConnected(false);
    ids.push(await phone.report());
    await yard.clock.advance(1_000);
    phone.app.setConnected(true);
    await yard.clock.advance(1_000);
  }
  await yard.clock.advance(MINUTE);
  expect(yard.stored().defects.map(({ id }) => id)).toEqual(ids);
  expect(phone.unsent()).toBe(0);
});

test('after two hours down and then a 429, everything sends with no tap, once Retry-After has passed', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.inspector);
  const endOutage = phone.link.inject(foreign(502));
  await phone.report({ photoIds: await phone.photos(1) });
  await yard.clock.advance(120 * MINUTE);
  endOutage();
  phone.link.inject(answer(429, 'rate_limited', { retryAfterMs: 15 * MINUTE }), {
    calls: ['addDefect'],
    times: 1,
  });
  await yard.clock.advance(30_000);
  expect(phone.app.outbox.get()).toMatchObject([{ state: 'failed', canDiscard: false }, { state: 'held' }]);

  await phone.sync();
  await yard.clock.advance(14 * MINUTE);
  expect(phone.unsent()).toBe(2);
  await yard.clock.advance(MINUTE);
  expect(phone.unsent()).toBe(0);
});

test('a short Retry-After is not stretched to the backoff that earlier failures had reached', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.inspector);
  phone.link.inject(answer(500, 'internal'), { calls: ['addDefect'], times: 3 });
  phone.link.inject(answer(429, 'rate_limited', { retryAfterMs: 40_000 }), {
    calls: ['addDefect'],
    times: 1,
  });
  await phone.report();
  await yard.clock.advance(155_000 + 39_000);
  expect(phone.unsent()).toBe(1);
  await yard.clock.advance(1_000);
  expect(phone.unsent()).toBe(0);
});

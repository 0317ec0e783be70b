import { expect, test } from 'vitest';
import { createSessions } from '../../src/sync/sessions';
import { settle } from './support/manual-clock';
import { WORN, answer, gate } from './support/samples';
import { createYard } from './support/yard';

/** A report with a photo is queued, the app is ended, and the system starts it again with no screen. */
async function pocketed() {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.inspector);
  phone.goOffline();
  const id = await phone.report({ photoIds: await phone.photos(1) });
  const wake = () => {
    phone.link.clearFaults();
    phone.sessions = createSessions(phone.platform.launch());
  };
  return { yard, phone, id, wake };
}

test('the outbox is sent as its author with no screen and no pull, and the app then shows the result offline', async () => {
  const { yard, phone, id, wake } = await pocketed();
  await phone.inspect({ 'A1-LO': WORN });
  phone.sessions.stop();
  wake();
  yard.backend.expireAccessTokens();
  const pulls = phone.sent('me').length;
  expect(await Promise.all([phone.sessions.sendOutboxOnce(), phone.sessions.sendOutboxOnce()])).toEqual([
    { waiting: 0 },
    { waiting: 0 },
  ]);
  expect(yard.defect(id)).toMatchObject({ raisedBy: yard.inspector.id, pendingPhotoIds: [] });
  expect([phone.sessions.state.get().kind, phone.sent('me').length, yard.clock.timerCount()]).toEqual([
    'starting',
    pulls,
    0,
  ]);
  expect(phone.sent('uploadPhoto')).toHaveLength(1);

  phone.goOffline();
  await phone.relaunch();
  expect(phone.app.defects.get()).toMatchObject([{ delivery: 'sent' }, { delivery: 'sent' }]);
});

test.each([
  ['there is no signal', { kind: 'network' }, 2],
  ['the report is refused', answer(422, 'invalid'), 0],
  ['the session has ended', { kind: 'unauthorised' }, 0],
])('when %s, it says whether another run is worth it', async (_, fault, waiting) => {
  const { phone, wake } = await pocketed();
  wake();
  phone.link.inject(fault);
  expect(await phone.sessions.sendOutboxOnce()).toEqual({ waiting });
  await phone.relaunch();
  expect(phone.unsent()).toBe(2);
});

test('nothing is sent for a user who has signed out', async () => {
  const { yard, phone, wake } = await pocketed();
  await phone.sessions.signOut();
  wake();
  expect(await phone.sessions.sendOutboxOnce()).toEqual({ waiting: 0 });
  expect(yard.stored().defects).toEqual([]);
});

test('opening the app ends a run, which writes nothing more', async () => {
  const { yard, phone, wake } = await pocketed();
  wake();
  const request = gate();
  phone.link.inject({ kind: 'hold', until: request.until }, { calls: ['addDefect'], times: 1 });
  const run = phone.sessions.sendOutboxOnce();
  await settle();
  await phone.sessions.start();
  await settle();
  const writes = phone.platform.writes.length;
  await request.open();
  await run;
  expect([phone.platform.writes.length, phone.unsent(), yard.stored().defects.length]).toEqual([
    writes,
    0,
    1,
  ]);
  await phone.report();
  expect(yard.stored().defects).toHaveLength(2);
});

test('with the app open, its own outbox sends and stays open', async () => {
  const { yard, phone } = await pocketed();
  phone.link.clearFaults();
  expect(await phone.sessions.sendOutboxOnce()).toEqual({ waiting: 0 });
  await phone.report();
  expect([phone.unsent(), yard.stored().defects.length]).toEqual([0, 2]);
});

import { describe, expect, test } from 'vitest';
import { settle } from './support/manual-clock';
import { answer, gate } from './support/samples';
import { createYard } from './support/yard';

describe('sign-in', () => {
  test('a wrong code is refused, and the address is remembered after sign-out', async () => {
    const yard = createYard();
    const phone = yard.newPhone();
    await phone.relaunch();
    expect(phone.sessions.state.get()).toEqual({
      kind: 'signedOut',
      lastEmail: '',
      isAwaitingCode: false,
      unsentOnPhone: 0,
    });
    await phone.sessions.requestCode('fitter@example.com');
    const code = yard.backend.codeFor('fitter@example.com');
    await expect(
      phone.sessions.signIn('fitter@example.com', code === '000000' ? '000001' : '000000'),
    ).rejects.toMatchObject({
      problem: { code: 'wrong_code' },
    });
    expect(await phone.sessions.signIn(' Fitter@Example.com ', code)).toBe('signedIn');
    await phone.sessions.signOut();
    await settle();
    expect(phone.sessions.state.get()).toMatchObject({ kind: 'signedOut', lastEmail: 'fitter@example.com' });
    expect([phone.platform.keychain.size, phone.sent('signOut').length, yard.clock.timerCount()]).toEqual([
      0, 1, 0,
    ]);
  });

  test('the same code can be tried again if the signal drops just after it was accepted', async () => {
    const yard = createYard();
    const phone = yard.newPhone();
    phone.link.inject({ kind: 'network' }, { calls: ['me'], times: 1 });
    const code = yard.backend.codeFor('fitter@example.com');
    await expect(phone.sessions.signIn('fitter@example.com', code)).rejects.toThrow("Can't reach the server");
    expect(await phone.sessions.signIn('fitter@example.com', code)).toBe('signedIn');
  });

  test('a right code whose reply was lost works again on that phone, after a restart too, and on no other', async () => {
    const yard = createYard();
    const phone = yard.newPhone();
    phone.link.inject({ kind: 'lostReply' }, { calls: ['verifyCode'], times: 1 });
    const entry = ['fitter@example.com', yard.backend.codeFor('fitter@example.com')];
    await expect(phone.sessions.signIn(...entry)).rejects.toThrow("Can't reach the server");
    await expect(yard.newPhone().sessions.signIn(...entry)).rejects.toMatchObject({
      problem: { code: 'wrong_code' },
    });
    await phone.relaunch();
    expect(await phone.sessions.signIn(...entry)).toBe('signedIn');
  });

  test('a code is awaited for ten minutes, across a restart, even if its request got no reply', async () => {
    const yard = createYard();
    const phone = yard.newPhone();
    phone.link.inject({ kind: 'lostReply' }, { calls: ['requestCode'] });
    await expect(phone.sessions.requestCode(' Fitter@example.com')).rejects.toThrow("Can't reach the server");
    await phone.relaunch();
    expect(phone.sessions.state.get()).toMatchObject({
      lastEmail: 'fitter@example.com',
      isAwaitingCode: true,
    });
    await yard.clock.advance(600_000);
    await phone.relaunch();
    expect(phone.sessions.state.get()).toMatchObject({ isAwaitingCode: false });
  });

  test('a person who was removed gets no access', async () => {
    const yard = createYard();
    await yard.office.removeUser({ params: { id: yard.fitter.id } });
    const phone = yard.newPhone();
    expect(
      await phone.sessions.signIn('fitter@example.com', yard.backend.codeFor('fitter@example.com')),
    ).toBe('noAccess');
    expect(phone.platform.keychain.size).toBe(0);
  });

  test('stopping ends every timer and leaves the user signed in', async () => {
    const yard = createYard();
    const phone = await yard.phoneOf(yard.fitter);
    phone.goOffline();
    await phone.report();
    phone.sessions.stop();
    expect(yard.clock.timerCount()).toBe(0);
    await phone.sessions.start();
    await phone.goOnline();
    expect(yard.stored().defects).toHaveLength(1);
  });
});

describe('at item 4 of 10', () => {
  async function sendTen(endSession) {
    const yard = createYard();
    const phone = await yard.phoneOf(yard.inspector);
    phone.goOffline();
    const ids = [];
    for (let count = 0; count < 10; count++) ids.push(await phone.report());
    const fourth = gate();
    phone.link.inject(
      { kind: 'hold', until: fourth.until },
      { when: ({ input }) => input?.body?.id === ids[3], times: 1 },
    );
    await phone.goOnline();
    endSession(yard, phone);
    await fourth.open();
    return { yard, phone };
  }

  test('the token expires and the refresh reply is lost: the refresh is tried again', async () => {
    const { yard, phone } = await sendTen(({ backend }, { link }) => {
      backend.expireAccessTokens();
      link.inject({ kind: 'lostReply' }, { calls: ['refresh'], times: 1 });
    });
    await yard.clock.advance(5_000);
    await phone.relaunch();
    expect(phone.sent('refresh')).toHaveLength(2);
    expect(phone.app.status.get()).toMatchObject({ unsent: 0, isPaused: false });
    expect(yard.stored().defects).toHaveLength(10);
  });

  test('the refresh is refused with a 403: the outbox pauses, and no item is blamed', async () => {
    const { phone } = await sendTen(({ backend }, { link }) => {
      backend.expireAccessTokens();
      link.inject(answer(403, 'forbidden'), { calls: ['refresh'] });
    });
    expect(phone.app.status.get()).toMatchObject({ unsent: 7, failed: 0, isPaused: true });
  });

  test('the session is revoked: seven are kept, capture goes on, and sign-in resumes', async () => {
    const { yard, phone } = await sendTen(({ backend }) => backend.revokeSessions());
    const { app } = phone;
    expect(app.status.get()).toMatchObject({ unsent: 7, failed: 0, isPaused: true, isOffline: false });
    expect(new Set(app.outbox.get().map(({ reason }) => reason))).toEqual(new Set(['Sign in to send']));
    const calls = phone.link.calls.length;
    await phone.report();
    await yard.clock.advance(20 * 60_000);
    expect(phone.link.calls).toHaveLength(calls);

    await phone.signIn(yard.inspector);
    expect(phone.app).toBe(app);
    expect(app.status.get()).toMatchObject({ unsent: 0, isPaused: false });
    expect(yard.stored().defects).toHaveLength(11);
  });
});

test('a locked keychain is tried again, and a wiped one asks for sign-in and keeps the outbox', async () => {
  const yard = createYard();
  const phone = await yard.phoneOf(yard.inspector);
  phone.platform.faults.isKeychainLocked = true;
  await phone.relaunch();
  await phone.report();
  expect(phone.app.status.get()).toMatchObject({ unsent: 1, isPaused: false });
  phone.platform.faults.isKeychainLocked = false;
  await yard.clock.advance(5_000);
  expect(phone.unsent()).toBe(0);

  phone.platform.keychain.clear();
  await phone.relaunch();
  await phone.report();
  expect(phone.app.status.get()).toMatchObject({ unsent: 1, isPaused: true });
});

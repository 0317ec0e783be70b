import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startMailWorker } from '../src/mail/worker';
import { DAY, MINUTE, refusedWith, startFleet } from './support/fleet';
import { sendDueMail, startMailServer } from './support/mail';

const YEAR = 365 * DAY;

describe('after the clock has been a year ahead for a moment', () => {
  it('reports and waiting mail go out again', async () => {
    const mail = await startMailServer();
    const { server, manager, fitter, raise, clock } = await startFleet(mail.settings);
    const body = { id: randomUUID(), name: 'Board', frequency: 'daily', recipients: ['board@example.com'] };
    await manager.api.addEmailSchedule({ body });
    await raise({ severity: 'high' });
    mail.refusals.set(fitter.email, 451);
    clock.advance(YEAR);
    await sendDueMail(server.backend);

    clock.advance(DAY - YEAR);
    mail.refusals.clear();
    mail.inbox.length = 0;
    await sendDueMail(server.backend);
    expect(mail.inbox).toMatchObject([
      { to: [fitter.email] },
      { subject: expect.stringContaining('March 2027') },
    ]);
  });

  it('people can ask for codes, sessions are kept, and a code made then does not last a year', async () => {
    const { server, inspector, clock } = await startFleet();
    const { api, email } = inspector;
    clock.advance(YEAR);
    for (let count = 0; count < 5; count += 1) await api.requestCode({ body: { email } });
    const code = await server.codeFor(email);
    await startMailWorker(server.backend, server.app.log).stop();

    clock.advance(3000 - YEAR);
    expect(await api.requestCode({ body: { email } })).toEqual({ ok: true });
    expect((await api.me()).user.email).toBe(email);
    await expect(api.verifyCode({ body: { email, code } })).rejects.toMatchObject(refusedWith(400));
  });

  it('each minute has its own allowance of calls', async () => {
    const { fitter } = await startFleet({ rateLimitPerMinute: 10 });
    const today = Date.now();
    onTestFinished(() => void vi.useRealTimers());
    vi.setSystemTime(today + YEAR);
    for (let count = 0; count < 10; count += 1) await fitter.api.me();
    vi.setSystemTime(today + MINUTE);
    expect((await fitter.send('/me')).status).toBe(200);
  });
});

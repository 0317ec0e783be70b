import { describe, expect, it, onTestFinished } from 'vitest';
import { buildApp } from '../src/app';
import { openBackend } from '../src/services/backend';
import { pruneSignIn } from '../src/services/sign-in';
import { DAY, MINUTE, dumpTables, refusedWith, startFleet } from './support/fleet';
import { sendDueMail, startMailServer } from './support/mail';

async function setUp() {
  const mail = await startMailServer();
  const fleet = await startFleet(mail.settings);
  const post = (url: string, payload: object, remoteAddress = '127.0.0.1') =>
    fleet.server.app.inject({ method: 'POST', url, payload, remoteAddress });
  const { email } = fleet.inspector;
  return {
    ...fleet,
    mail,
    email,
    post,
    request: (address = email) => post('/auth/request-code', { email: address }),
    verify: async (code: string) => (await post('/auth/verify', { email, code })).statusCode,
    async mailedCode() {
      await sendDueMail(fleet.server.backend);
      return /\b\d{6}\b/.exec(mail.inbox.at(-1).body)[0];
    },
  };
}

const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

describe('a sign-in code', () => {
  it('arrives by mail for an address as people type it, and works once', async () => {
    const { email, request, verify, mailedCode, mail } = await setUp();
    await request(`  ${email.toUpperCase()} `);
    const code = await mailedCode();
    expect(mail.inbox.map(({ to }) => to)).toEqual([[email]]);
    expect([await verify(code), await verify(code)]).toEqual([200, 400]);
  });

  it('lasts ten minutes', async () => {
    const { request, verify, mailedCode, clock } = await setUp();
    for (const [age, status] of [
      [10 * MINUTE - 1, 200],
      [10 * MINUTE, 400],
    ] as const) {
      await request();
      const code = await mailedCode();
      clock.advance(age);
      expect(await verify(code)).toBe(status);
    }
  });

  it('allows five tries, also when they come at once', async () => {
    const { server, email, verify } = await setUp();
    for (const [wrongTries, status] of [
      [4, 200],
      [5, 400],
    ] as const) {
      const code = await server.codeFor(email);
      await Promise.all(Array.from({ length: wrongTries }, () => verify(otherThan(code))));
      expect(await verify(code)).toBe(status);
    }
  });

  it('is in no table, and nor is a token', async () => {
    const { server, request, mailedCode, inspector } = await setUp();
    await request();
    const code = await mailedCode();
    const stored = Object.values(await dumpTables(server)).join();
    expect(stored).not.toMatch(new RegExp(`\\b${code}\\b`));
    expect(stored).not.toContain(inspector.session.accessToken);
    expect(stored).not.toContain(inspector.session.refreshToken);
  });

  it('from the operator is not replaced by a mail that was still waiting', async () => {
    const { server, email, request, verify, mail } = await setUp();
    await request();
    const code = await server.codeFor(email);
    await sendDueMail(server.backend);
    expect(mail.inbox).toEqual([]);
    expect(await verify(code)).toBe(200);
  });

  it('is not sent once it has lapsed in the queue', async () => {
    const { server, request, clock, mail } = await setUp();
    await request();
    clock.advance(11 * MINUTE);
    await sendDueMail(server.backend);
    expect(mail.inbox).toEqual([]);
    expect((await dumpTables(server)).mail).toBe('[]');
  });
});

describe('the limits', () => {
  it('give a known and an unknown address the same five codes in 15 minutes', async () => {
    const { server, email, request, clock, mail } = await setUp();
    const answersFor = async (address: string) => {
      const replies = await Promise.all(Array.from({ length: 7 }, () => request(address)));
      return replies
        .map((reply) => `${reply.statusCode} ${reply.headers['retry-after']} ${reply.body}`)
        .sort();
    };
    const known = await answersFor(email);
    expect(await answersFor('nobody@example.com')).toEqual(known);
    expect(known.filter((answer) => answer.startsWith('200'))).toHaveLength(5);
    expect(known.at(-1)).toMatch(/^429 900 .*Wait 15 minutes/);

    await sendDueMail(server.backend);
    expect(mail.inbox.flatMap(({ to }) => to)).toEqual(Array(5).fill(email));
    clock.advance(15 * MINUTE);
    expect((await request()).statusCode).toBe(200);
  });

  it('give an address twenty codes a day', async () => {
    const { request, clock } = await setUp();
    const statuses = [];
    for (let count = 0; count < 21; count += 1) {
      statuses.push((await request()).statusCode);
      clock.advance(20 * MINUTE);
    }
    expect(statuses).toEqual([...Array(20).fill(200), 429]);
    clock.advance(DAY - 21 * 20 * MINUTE);
    expect((await request()).statusCode).toBe(200);
  });

  it('hold across two servers on one database', async () => {
    const { server, email } = await setUp();
    const backend = await openBackend(server.backend.options);
    onTestFinished(() => backend.close());
    const apps = [server.app, await buildApp(backend)];
    const statuses = [];
    for (let count = 0; count < 6; count += 1) {
      const request = { method: 'POST', url: '/auth/request-code', payload: { email } } as const;
      statuses.push((await apps[count % 2].inject(request)).statusCode);
    }
    expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
  });

  it('let a whole depot share one network address, and then stop it', async () => {
    const { post } = await setUp();
    const ask = async (count: number, from?: string) =>
      (await post('/auth/request-code', { email: `person-${count}@example.com` }, from)).statusCode;
    const statuses = await Promise.all(Array.from({ length: 600 }, (_, count) => ask(count)));
    expect(new Set(statuses)).toEqual(new Set([200]));
    expect([await ask(600), await ask(600, '127.0.0.2')]).toEqual([429, 200]);
  });
});

describe('tokens', () => {
  it('give access for an hour and refresh for 60 days, and are then cleared away', async () => {
    const { server, inspector, clock, post } = await setUp();
    const refresh = async () => (await post('/auth/refresh', inspector.session)).statusCode;
    clock.advance(60 * MINUTE - 1);
    await inspector.api.me();
    clock.advance(1);
    await expect(inspector.api.me()).rejects.toMatchObject(refusedWith(401));
    clock.advance(60 * DAY - 61 * MINUTE);
    expect(await refresh()).toBe(200);
    clock.advance(MINUTE);
    expect(await refresh()).toBe(401);

    clock.advance(60 * DAY);
    await pruneSignIn(server.backend);
    expect((await dumpTables(server)).tokens).toBe('[]');
  });

  it('keep the portal’s refresh token in a cookie that scripts cannot read', async () => {
    const { server, email, post } = await setUp();
    const signedIn = await post('/auth/portal/verify', { email, code: await server.codeFor(email) });
    expect(signedIn.json()).not.toHaveProperty('refreshToken');
    const cookie = signedIn.cookies[0];
    expect(cookie).toMatchObject({ httpOnly: true, sameSite: 'Strict', path: '/auth/portal' });

    const withCookie = async (url: string) =>
      (await server.app.inject({ method: 'POST', url, cookies: { [cookie.name]: cookie.value } })).statusCode;
    expect(await withCookie('/auth/portal/refresh')).toBe(200);
    expect(await withCookie('/auth/portal/sign-out')).toBe(200);
    expect(await withCookie('/auth/portal/refresh')).toBe(401);
  });
});

import { describe, expect, it, onTestFinished } from 'vitest';
import { buildApp } from '../src/app';
import { openBackend } from '../src/services/backend';
import { pruneSignIn } from '../src/services/sign-in';
import { DAY, MINUTE, dumpTables, refusedWith, startFleet } from './support/fleet';
import { sendDueMail, startMailServer } from './support/mail';

async function setUp() {
  const mail = await startMailServer();
  const fleet = await startFleet({ ...mail.settings, publicUrl: 'https://tyres.example.com' });
  const post = (url: string, payload: object, remoteAddress = '127.0.0.1') =>
    fleet.server.app.inject({ method: 'POST', url, payload, remoteAddress });
  const { email } = fleet.inspector;
  return {
    ...fleet,
    mail,
    email,
    post,
    request: (address = email, deviceKey?: string) =>
      post('/auth/request-code', { email: address, deviceKey }),
    verify: async (code: string, deviceKey?: string) =>
      (await post('/auth/verify', { email, code, deviceKey })).statusCode,
    async mailedCode() {
      await sendDueMail(fleet.server.backend);
      return /code is (\d{6})/.exec(mail.inbox.at(-1).body)[1];
    },
  };
}

const [PHONE, OTHER_PHONE] = ['the-key-of-their-own-phone', 'the-key-of-another-phone'];
const times = (length: number, task) => Promise.all(Array.from({ length }, task));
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

  it('stays valid when another is asked for, and a wrong try counts against them all', async () => {
    const { request, verify, mailedCode } = await setUp();
    const codes = [];
    while (codes.length < 3) codes.push(await request().then(mailedCode));
    expect(await verify(codes[0])).toBe(200);
    await times(5, () => verify(codes[0]));
    expect([await verify(codes[1]), await verify(codes[2])]).toEqual([400, 400]);
  });

  it('works when the mail server took it and dropped the line, and only once', async () => {
    const { server, email, request, verify, mailedCode, mail, clock } = await setUp();
    mail.mishaps.set(email, 'drop');
    const code = await request().then(mailedCode);
    clock.advance(MINUTE);
    await sendDueMail(server.backend);
    expect(mail.inbox.map(({ body }) => body.includes(code))).toEqual([true, true]);
    expect(await verify(code)).toBe(200);
    clock.advance(MINUTE);
    expect(await verify(await mailedCode())).toBe(400);
  });

  it('can be repeated after a lost reply, from that device alone, until it signs out', async () => {
    const { server, email, verify, post } = await setUp();
    const code = await server.codeFor(email);
    expect(await verify(code, PHONE)).toBe(200);
    expect([await verify(code), ...(await times(5, () => verify(code, OTHER_PHONE)))]).toEqual(
      Array(6).fill(400),
    );
    const repeat = await post('/auth/verify', { email, code, deviceKey: PHONE });
    expect(repeat.json().user.email).toBe(email);
    await post('/auth/sign-out', repeat.json());
    expect(await verify(code, PHONE)).toBe(400);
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

describe('someone who uses up a colleague’s codes and tries', () => {
  it('cannot lock them out of a phone that they have signed in on', async () => {
    const { server, email, request, verify, mailedCode } = await setUp();
    await verify(await server.codeFor(email), PHONE);
    await times(5, () => request(email, OTHER_PHONE)).then(mailedCode);
    expect((await request(email, OTHER_PHONE)).statusCode).toBe(429);

    expect((await request(email, PHONE)).statusCode).toBe(200);
    const code = await mailedCode();
    await times(5, () => verify(otherThan(code), OTHER_PHONE));
    expect([await verify(code, OTHER_PHONE), await verify(code, PHONE)]).toEqual([400, 200]);
  });

  it('cannot stop a code from the operator or an invitation, even from the same network', async () => {
    const { server, manager, inspector, email, request, verify, mailedCode } = await setUp();
    const spoilt = await request().then(mailedCode);
    await times(600, () => verify(otherThan(spoilt)));
    expect(await verify(spoilt)).toBe(429);

    expect(await verify(await server.codeFor(email))).toBe(200);
    await manager.api.sendInvitation({ params: inspector });
    expect(await verify(await mailedCode())).toBe(200);
  });
});

describe('an invitation', () => {
  it('brings a new person the app’s link and a code that no manager sees', async () => {
    const { manager, post, mailedCode, mail } = await setUp();
    const person = {
      name: 'Sample Driver',
      email: 'new+driver@example.com',
      role: 'inspector',
      depotIds: [],
    };
    const reply = await (await manager.post('/users', person)).text();
    const code = await mailedCode();
    expect(mail.inbox).toMatchObject([{ to: [person.email], subject: 'Join Sample Haulage on Fleet Tyres' }]);
    expect(mail.inbox[0].body).toContain('https://tyres.example.com/app/#email=new%2Bdriver%40example.com');
    expect(reply).not.toMatch(new RegExp(`\\b${code}\\b`));
    expect((await post('/auth/verify', { email: person.email, code })).json().user.name).toBe(person.name);
  });

  it('is sent again five times in 15 minutes, and never to someone who has left', async () => {
    const { server, manager, inspector, mail } = await setUp();
    const invite = () => manager.api.sendInvitation({ params: inspector });
    expect(await times(5, invite)).toEqual(Array(5).fill({ ok: true }));
    await expect(invite()).rejects.toMatchObject(refusedWith(429));
    await manager.api.removeUser({ params: inspector, query: {} });
    await expect(invite()).rejects.toMatchObject(refusedWith(404));
    await sendDueMail(server.backend);
    expect(mail.inbox).toEqual([]);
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
    await pruneSignIn(server.backend, clock.now());
    expect((await dumpTables(server)).tokens).toBe('[]');
  });

  it('tell a leaver’s phone why they have ended, and stay ended if the person comes back', async () => {
    const { manager, inspector, post } = await setUp();
    const errors = async () => [
      (await (await inspector.send('/me')).json()).error,
      (await post('/auth/refresh', inspector.session)).json().error,
    ];
    const ended = { code: 'unauthorised', message: 'Sign in again' };
    await manager.api.removeUser({ params: inspector, query: {} });
    expect(await errors()).toEqual(Array(2).fill({ ...ended, fields: { account: 'removed' } }));
    await manager.api.addUser({ body: { ...inspector.session.user, id: null } });
    expect(await errors()).toEqual([ended, ended]);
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

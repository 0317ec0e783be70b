import { once } from 'node:events';
import { chmodSync, readFileSync, readdirSync, statSync } from 'node:fs';
import { Agent, request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { expect, it, vi } from 'vitest';
import { newFleet, refusalOf } from '../contract/fleet';
import { defectInput, jpeg, newId } from '@fleet-tyres/shared/test-samples';
import { startMailServer } from '../support/mail';
import { PATIENTLY, SLOW, startProcess } from './support/command';
import { newSettings, targetOf } from './support/installation';

async function serveFleet(more = {}) {
  const settings = { ...(await newSettings()), ...more };
  // As `mkdir` would leave it.
  chmodSync(settings.DATA_DIR, 0o755);
  const server = await startProcess('serve', settings);
  const target = await targetOf(settings, server.connect);
  return { settings, server, target, fleet: await newFleet(target) };
}

it('finishes a request in flight after SIGTERM, takes no new one, and ends cleanly', SLOW, async () => {
  const { settings, server, fleet } = await serveFleet();
  const defect = defectInput(fleet.vehicle.id);
  const slow = request(`${server.url}/defects`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${fleet.inspector.accessToken}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(slow, 'continue');

  const ended = server.stop();
  await vi.waitFor(() => expect(fetch(`${server.url}/health`)).rejects.toThrow(), PATIENTLY);
  void server.stop();
  const [response] = await once(slow.end(JSON.stringify(defect)), 'response');
  expect(response.statusCode).toBe(201);
  expect(await json(response)).toMatchObject({ id: defect.id });
  expect((await ended).status).toBe(0);

  const next = (await startProcess('serve', settings)).connect(() => fleet.fitter.accessToken);
  expect((await next.getDefect({ params: defect })).description).toBe(defect.description);
});

it('keeps every defect that it confirmed before it was killed', SLOW, async () => {
  const { settings, server, fleet } = await serveFleet();
  const confirmed = [];
  const writers = Array.from({ length: 8 }, async () => {
    for (let sent = 0; sent < 50; sent += 1) {
      if (confirmed.push((await fleet.raise()).id) === 60) void server.stop('SIGKILL');
    }
  });
  expect((await Promise.allSettled(writers)).map(({ status }) => status)).toContain('rejected');

  const next = (await startProcess('serve', settings)).connect(() => fleet.fitter.accessToken);
  const { items } = await next.searchDefects({ query: {} });
  expect(items.map(({ id }) => id)).toEqual(expect.arrayContaining(confirmed));
});

it('keeps the data folder private to its owner, and sign-in codes out of its output', SLOW, async () => {
  const { settings, server, fleet } = await serveFleet();
  await fleet.inspector.uploadPhoto({ id: newId(), file: jpeg() });
  await fleet.inspector.requestCode({ body: fleet.inspector.user });
  const mail = join(settings.DATA_DIR, 'mail');
  const code = await vi.waitFor(() => {
    const message = readdirSync(mail).find((name) => name.endsWith('.eml'));
    return /code is (\d{6})/.exec(readFileSync(join(mail, message), 'utf8'))[1];
  }, PATIENTLY);

  const paths = ['.', ...readdirSync(settings.DATA_DIR, { recursive: true })];
  expect(paths.filter((path) => path.endsWith('.jpg'))).toHaveLength(1);
  expect(paths.filter((path) => statSync(join(settings.DATA_DIR, path)).mode & 0o077)).toEqual([]);
  const { stdout, stderr } = await server.stop();
  expect(stdout + stderr).not.toMatch(new RegExp(`\\b${code}\\b`));
});

it('logs no token, code or e-mail address, whatever goes wrong', SLOW, async () => {
  const mail = await startMailServer({
    onRcptTo: ({ address }, _session, refuse) => refuse(new Error(`No mailbox for <${address}>`)),
  });
  const { server, target, fleet } = await serveFleet(mail.environment);
  const { accessToken, refreshToken, user } = fleet.inspector;
  const { email } = user;
  const stranger = server.connect(() => null);

  await stranger.requestCode({ body: { email } });
  await fleet.raise({ severity: 'critical' });
  const code = await target.codeFor(email);
  const renewed = await stranger.verifyCode({ body: { email, code } });
  await refusalOf(stranger.verifyCode({ body: { email, code } }));
  await refusalOf(fleet.manager.addUser({ body: { ...user, id: null } }));
  const query = new URLSearchParams({ email, code, token: accessToken });
  for (const path of [
    `/me?${query}`,
    `/${email}`,
    `/defects/${refreshToken}`,
    `/portal/${email}`,
    `/%zz${email}`,
  ])
    await (await fetch(server.url + path, { headers: { cookie: `a=${refreshToken}` } })).text();
  await fetch(`${server.url}/auth/verify`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: `{"email":"${email}","code":"${code}" broken`,
  });
  await vi.waitFor(() => expect(server.output.stdout).toMatch(/mail/i), PATIENTLY);

  const { stdout, stderr } = await server.stop();
  const log = stdout + stderr;
  expect(log).toContain('/auth/verify');
  for (const secret of [
    accessToken,
    refreshToken,
    renewed.accessToken,
    renewed.refreshToken,
    email.slice(0, 36),
  ])
    expect(log).not.toContain(secret);
  expect(log).not.toMatch(new RegExp(`(?<![\\w.])${code}\\b|(@|%40)example\\.com`));
});

it.each([
  ['believes a declared proxy', '127.0.0.1', true],
  ['ignores the same headers from anyone else', '127.0.0.2', false],
])('%s', SLOW, async (_name, TRUST_PROXY, isBelieved) => {
  const { server, target, fleet } = await serveFleet({ TRUST_PROXY });
  const { email } = fleet.manager.user;
  const response = await fetch(`${server.url}/auth/portal/verify`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-proto': 'https' },
    body: JSON.stringify({ email, code: await target.codeFor(email) }),
  });
  expect(response.status).toBe(200);
  expect(response.headers.get('set-cookie').includes('Secure')).toBe(isBelieved);
});

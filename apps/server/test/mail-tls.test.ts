import { randomUUID } from 'node:crypto';
import { createTransport } from 'nodemailer';
import { expect, it } from 'vitest';
import { protectionFor } from '../src/mail/transport';
import { newCertificate } from './operations/support/certificate';
import { MINUTE, startFleet } from './support/fleet';
import { sendDueMail, startMailServer } from './support/mail';

const PASSWORD = 'p@ss:wörd/1';

/** It takes no mail before a password, and no password before STARTTLS. */
async function startStrictServer(options = {}) {
  const { cert, key } = await newCertificate();
  const logins = [];
  const mail = await startMailServer({
    ...{ cert, key, authOptional: false, disabledCommands: [], ...options },
    onAuth({ username, password }, { secure }, done) {
      logins.push({ secure, password });
      if (password === PASSWORD) done(null, { user: username });
      else done(new Error('Wrong password'));
    },
  });
  const urlWith = (secret) => mail.settings.smtpUrl.replace('//', `//tyres:${encodeURIComponent(secret)}@`);
  return { ...mail, logins, urlWith };
}

it('sends a code, an invitation, an alert and a report to a server that demands STARTTLS and a password', async () => {
  const mail = await startStrictServer();
  const fleet = await startFleet({ ...mail.settings, smtpUrl: mail.urlWith('wrong') });
  const { server, manager, inspector, fitter, raise, clock } = fleet;
  await manager.api.requestCode({ body: { email: manager.email } });
  await manager.api.sendInvitation({ params: inspector });
  const { reference } = await raise({ severity: 'high' });
  const body = { id: randomUUID(), name: 'Board', frequency: 'daily', recipients: ['board@example.com'] };
  await manager.api.addEmailSchedule({ body });

  await sendDueMail(server.backend);
  expect(mail.inbox).toEqual([]);
  server.backend.options.smtpUrl = mail.urlWith(PASSWORD);
  clock.advance(MINUTE);
  await sendDueMail(server.backend);

  expect(Object.fromEntries(mail.inbox.map(({ to, subject }) => [to, subject]))).toEqual({
    [manager.email]: 'Your Fleet Tyres sign-in code',
    [inspector.email]: 'Join Sample Haulage on Fleet Tyres',
    [fitter.email]: expect.stringContaining(reference),
    'board@example.com': expect.stringContaining('March 2027'),
  });
  expect(mail.logins.map(({ secure }) => secure)).toEqual(Array(8).fill(true));
  for (const { api, email } of [manager, inspector]) {
    const [, code] = /code is (\d{6})/.exec(mail.inbox.find(({ to }) => to.includes(email)).body);
    expect((await api.verifyCode({ body: { email, code } })).user.email).toBe(email);
  }
});

it('asks for TLS and a trusted certificate from any mail server on another host', () => {
  const strict = { requireTLS: true, tls: { rejectUnauthorized: true } };
  for (const host of ['mail.example.com', '127.0.0.1.example.com', '192.0.2.7', 'localhost:x@example.com'])
    expect(protectionFor(`smtp://${host}`)).toEqual(strict);
  for (const host of ['LOCALHOST', '127.0.0.1:2525', '[::1]:25'])
    expect(protectionFor(`smtp://${host}`).requireTLS).toBe(false);
});

it.each([
  ['offers no STARTTLS', { disabledCommands: ['STARTTLS'], allowInsecureAuth: true }, /STARTTLS/],
  ['has a certificate that nobody vouches for', {}, /self.signed/],
])('with that protection, gives no password to a server that %s', async (_name, options, reason) => {
  const mail = await startStrictServer(options);
  const smtp = createTransport({ url: mail.urlWith(PASSWORD), ...protectionFor('smtp://mail.example.com') });
  await expect(smtp.verify()).rejects.toThrow(reason);
  expect(mail.logins).toEqual([]);
});

import { resolve } from 'node:path';
import { expect, it } from 'vitest';
import { mayListen } from '../../src/cli/serve';
import { readSettings } from '../../src/settings';
import { newCertificate } from './support/certificate';

it('is safe with nothing set, and takes a blank as unset', () => {
  const defaults = {
    port: 8080,
    host: '127.0.0.1',
    dataDir: resolve('data'),
    mailFrom: 'fleet-tyres@localhost',
    trustProxy: false,
    rateLimitPerMinute: 3000,
  };
  expect(readSettings({})).toEqual(defaults);
  expect(readSettings({ PORT: '', HOST: ' ', DATABASE_URL: '', TLS_CERT: '' })).toEqual(defaults);
});

it('takes values as people type them', () => {
  const settings = readSettings({
    PORT: ' 9000 ',
    HOST: 'LocalHost',
    PUBLIC_URL: 'https://Tyres.Example.com/',
    SMTP_URL: 'smtps://user:secret@mail.example.com',
    MAIL_FROM: 'Tyres <tyres@example.com>',
    TRUST_PROXY: '127.0.0.2, 127.1.0.0/16',
  });
  expect(settings).toMatchObject({
    port: 9000,
    host: 'localhost',
    publicUrl: 'https://tyres.example.com',
    mailFrom: 'Tyres <tyres@example.com>',
    trustProxy: ['127.0.0.2', '127.1.0.0/16'],
  });
  expect(readSettings({ TRUST_PROXY: 'True' }).trustProxy).toEqual(['loopback', 'uniquelocal']);
  expect(readSettings({ TRUST_PROXY: 'false' }).trustProxy).toBe(false);
});

it.each([
  ['PORT', 'eighty'],
  ['PORT', '65536'],
  ['PORT', '80.5'],
  ['HOST', 'localhost:8080'],
  ['DATABASE_URL', 'mysql://user:secret@localhost/fleet'],
  ['SMTP_URL', 'http://user:secret@localhost'],
  ['SMTP_URL', 'localhost:25'],
  ['MAIL_FROM', 'Tyres'],
  ['MAIL_FROM', 'Tyres\nBcc: other <tyres@example.com>'],
  ['PUBLIC_URL', 'tyres.example.com'],
  ['PUBLIC_URL', 'https://example.com/tyres'],
  ['TLS_CERT', '/no/such/file.pem'],
  ['TRUST_PROXY', 'nginx'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
])('names %s when it is %j, and shows no password', (name, value) => {
  const read = () => readSettings({ [name]: value });
  expect(read).toThrow(new RegExp(`^${name} `));
  expect(read).not.toThrow(/secret/);
});

it('names every wrong setting at once', () => {
  expect(() => readSettings({ PORT: 'x', TRUST_PROXY: 'x' })).toThrow(/^PORT .*\nTRUST_PROXY /);
});

it('wants a sender with a mail server, and a certificate with its own key', async () => {
  const [ours, other] = await Promise.all([newCertificate(), newCertificate()]);
  expect(() => readSettings({ SMTP_URL: 'smtp://localhost' })).toThrow(/^MAIL_FROM must be set/);
  expect(() => readSettings({ TLS_CERT: ours.files.TLS_CERT })).toThrow(/^TLS_KEY must be set/);
  expect(() => readSettings({ TLS_KEY: ours.files.TLS_KEY })).toThrow(/^TLS_CERT must be set/);
  expect(() => readSettings({ ...ours.files, TLS_KEY: other.files.TLS_KEY })).toThrow(
    /^TLS_KEY and TLS_CERT/,
  );
  expect(readSettings(ours.files).tls).toEqual({ cert: ours.cert, key: ours.key });
});

it.each(['127.0.0.1', '127.8.9.1', '::1', 'localhost'])('allows plain HTTP on %s', (HOST) => {
  expect(mayListen(readSettings({ HOST }))).toBe(true);
});

// Only the decision is asked for: nothing listens on these, or looks them up.
it.each(['0.0.0.0', '::', '192.0.2.1', '0', '127.0.0.1.example.com'])(
  'allows %s only with TLS or a declared proxy',
  async (HOST) => {
    expect(mayListen(readSettings({ HOST }))).toBe(false);
    expect(mayListen(readSettings({ HOST, TRUST_PROXY: 'false' }))).toBe(false);
    expect(mayListen(readSettings({ HOST, TRUST_PROXY: 'loopback' }))).toBe(true);
    expect(mayListen(readSettings({ HOST, ...(await newCertificate()).files }))).toBe(true);
  },
);

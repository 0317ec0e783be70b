import { Agent } from 'node:https';
import { createHttpClient } from '@fleet-tyres/shared';
import { beforeAll, expect, it } from 'vitest';
import { describeContract } from '../contract/index';
import { refusalOf } from '../contract/fleet';
import { newCertificate } from './support/certificate';
import { SLOW, startProcess } from './support/command';
import { newSettings, targetOf } from './support/installation';

let server;
let target;

beforeAll(async () => {
  const { cert, files } = await newCertificate();
  const settings = { ...(await newSettings()), ...files };
  server = await startProcess('serve', settings, { httpsAgent: new Agent({ ca: cert, keepAlive: true }) });
  target = await targetOf(settings, server.connect);
}, SLOW.timeout);

it('answers only over TLS, and only a client that trusts its certificate', async () => {
  expect(server.url).toMatch(/^https:/);
  for (const baseUrl of [server.url.replace('https', 'http'), server.url]) {
    const api = createHttpClient({ baseUrl, accessToken: () => null, transport: { proxy: false } });
    expect((await refusalOf(api.me())).kind).toBe('network');
  }
  expect((await refusalOf(server.connect(() => null).me())).status).toBe(401);
});

describeContract(() => target, ['photos']);

import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { runCommand } from '../../src/cli/commands';
import { SLOW, createOrg, fleetTyres, newFolder, startProcess } from './support/command';
import { newSettings } from './support/installation';

afterEach(() => vi.restoreAllMocks());

describe('a mistake', () => {
  const ORG = '--name Sample --manager-email manager@example.com --manager-name Sample';

  it.each([
    ['sevre', /no command "sevre"/],
    ['constructor', /no command "constructor"/],
    ['serve --port 80', /--port.*\nUsage: fleet-tyres serve$/s],
    [`create-org ${ORG}`, /^--time-zone is missing\.\nUsage: fleet-tyres create-org --name NAME /],
    [`create-org ${ORG} --time-zone London`, /^--time-zone: Enter a time zone/],
    [`create-org ${ORG} Manager --time-zone UTC`, /^"Manager" is one argument too many/],
    ['code', /^EMAIL is missing/],
    ['code manager', /^EMAIL: Enter an e-mail address/],
    ['code manager@example.com', /^There is no database in /],
    ['backup copy', /^There is no database in /],
    ['new-epoch', /^There is no database in /],
    ['restore', /^DIR is missing/],
  ])('in "%s" is explained, and makes nothing', async (line, message) => {
    const DATA_DIR = join(newFolder(), 'data');
    await expect(runCommand(line.split(' '), { DATA_DIR })).rejects.toThrow(message);
    expect(existsSync(DATA_DIR)).toBe(false);
  });
});

it.each(['help', '--help', 'serve -h', ''])('lists every command and setting for "%s"', async (line) => {
  const log = vi.spyOn(console, 'log').mockReturnValue();
  await runCommand(line.split(' ').filter(Boolean), {});
  for (const word of ['demo', 'serve', 'code EMAIL', 'backup DIR', 'restore DIR', 'new-epoch', 'TRUST_PROXY'])
    expect(log.mock.lastCall[0]).toContain(word);
});

it('makes an organisation and lets its manager in while the server runs', SLOW, async () => {
  const settings = await newSettings();
  const server = await startProcess('serve', settings);
  expect((await createOrg(settings, ' Manager@Example.com')).status).toBe(0);

  let accessToken = null;
  const api = server.connect(() => accessToken);
  async function signIn() {
    const { stdout } = await fleetTyres(['code', 'MANAGER@example.com'], settings);
    expect(stdout).toMatch(/^\d{6}\n$/);
    ({ accessToken } = await api.verifyCode({ body: { email: 'manager@example.com', code: stdout } }));
  }
  await signIn();
  expect((await api.me()).organisation).toMatchObject({ name: 'Sample Haulage', timeZone: 'Europe/London' });
  expect((await api.listDepots({ query: {} })).items).toMatchObject([{ name: 'Main depot' }]);
  expect((await api.listUsers({ query: {} })).items).toMatchObject([{ role: 'manager' }]);

  const { cursor } = await api.vehicleFeed({ query: {} });
  expect((await fleetTyres(['new-epoch'], settings)).status).toBe(0);
  await expect(api.me()).rejects.toMatchObject({ problem: { status: 401 } });
  await signIn();
  expect((await api.vehicleFeed({ query: { since: cursor } })).reset).toBe(true);

  const [again, stranger] = await Promise.all([
    createOrg(settings),
    fleetTyres(['code', 'nobody@example.com'], settings),
  ]);
  expect(again).toMatchObject({ status: 1, stdout: '', stderr: expect.stringMatching(/^.*address.*\n$/) });
  expect(stranger).toMatchObject({ status: 1, stdout: '', stderr: expect.stringMatching(/^Nobody has/) });
});

it('names the setting that stops it starting, with no stack trace', SLOW, async () => {
  const { url } = await startProcess('serve', { DATA_DIR: newFolder() });
  const file = join(newFolder(), 'file');
  writeFileSync(file, '');

  const cases = [
    [{ PORT: 'eighty' }, /^PORT must be a whole number.*\n$/],
    [{ PORT: new URL(url).port }, /^PORT \d+ is in use/m],
    [{ DATA_DIR: file }, /^DATA_DIR could not be opened: .*\n$/],
    // The data folder is unusable too, so that even a broken guard could not start listening.
    [{ HOST: '0.0.0.0', DATA_DIR: file }, /^HOST is 0\.0\.0\.0.*TLS_CERT.*TRUST_PROXY.*\n$/],
  ];
  for (const [settings, message] of cases) {
    const { status, stderr } = await fleetTyres(['serve'], settings);
    expect({ status, stderr }).toEqual({ status: 1, stderr: expect.stringMatching(message) });
  }
});

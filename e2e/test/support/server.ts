/** The built server, started from its command line as an operator starts it. */
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { createHttpClient } from '@fleet-tyres/shared';
import { withBackend } from '../../../apps/server/src/cli/data';
import { issueCode } from '../../../apps/server/src/services/codes';
import { createOrganisation } from '../../../apps/server/src/services/organisations';

const root = fileURLToPath(new URL('../../..', import.meta.url));
const { bin } = JSON.parse(await readFile(join(root, 'package.json'), 'utf8'));

function addressOf(child) {
  return new Promise((resolve, reject) => {
    let output = '';
    const listen = (text) => {
      output += text;
      const [, url] = /(http:\/\/127\.0\.0\.1:\d+)\D/.exec(output) ?? [];
      if (!url) return;
      for (const stream of [child.stdout, child.stderr]) stream.off('data', listen).resume();
      resolve(url);
    };
    child.stdout.on('data', listen);
    child.stderr.on('data', listen);
    child.once('exit', () => reject(new Error(`The server did not start. Is it built?\n${output}`)));
  });
}

/** What `create-org` and `code` do, without starting a process for each. */
const byServices = ({ dataDir }) => ({
  createOrganisation: (details) =>
    withBackend({ dataDir }, (backend) => createOrganisation(backend, details)),
  codeFor: (email) => withBackend({ dataDir }, (backend) => issueCode(backend, email.trim().toLowerCase())),
});

const byCommands = ({ cli }) => ({
  createOrganisation: ({ name, timeZone, managerName, managerEmail }) =>
    cli(
      'create-org',
      ...['--name', name, '--time-zone', timeZone],
      ...['--manager-name', managerName, '--manager-email', managerEmail],
    ),
  codeFor: async (email) => (await cli('code', email)).trim().split('\n').pop(),
});

async function start(settings, mode, checkout, operatorOf) {
  const command = join(checkout, bin['fleet-tyres']);
  const dataDir = await mkdtemp(join(tmpdir(), 'fleet-tyres-e2e-'));
  // None of the developer's own settings, such as a real database or mail server, may reach it.
  const env = { PATH: process.env.PATH, DATA_DIR: dataDir, PORT: '0', ...settings };
  const child = spawn(process.execPath, [command, mode], { env });
  if (mode === 'demo') env.DATA_DIR = join(dataDir, 'demo');
  const url = await addressOf(child);

  const cli = async (...args) =>
    (await promisify(execFile)(process.execPath, [command, ...args], { env })).stdout;
  const operator = operatorOf({ dataDir: env.DATA_DIR, cli });

  async function clientFor(email) {
    let token = null;
    const api = createHttpClient({ baseUrl: url, accessToken: () => token, transport: { proxy: false } });
    token = (await api.verifyCode({ body: { email, code: await operator.codeFor(email) } })).accessToken;
    return api;
  }

  async function stop() {
    if (child.exitCode === null && child.kill()) await once(child, 'exit');
    await rm(dataDir, { recursive: true, force: true });
  }

  return { url, dataDir, cli, ...operator, clientFor, stop };
}

export const startServer = (settings = {}, mode = 'serve', checkout = root) =>
  start(settings, mode, checkout, byServices);

/** Another build's server. Only its own commands touch its database, since today's services would migrate it. */
export const startEarlierServer = (checkout) => start({}, 'serve', checkout, byCommands);

/** The built server, run through its command line as an operator runs it. */
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { createHttpClient } from '@fleet-tyres/shared';

const root = fileURLToPath(new URL('../../..', import.meta.url));
const { bin } = JSON.parse(await readFile(join(root, 'package.json'), 'utf8'));

function addressOf(child) {
  return new Promise((resolve, reject) => {
    let output = '';
    const listen = (text) => {
      output += text;
      const [, url] = /(http:\/\/127\.0\.0\.1:\d+)\D/.exec(output) ?? [];
      if (url) resolve(url);
    };
    child.stdout.on('data', listen);
    child.stderr.on('data', listen);
    child.once('exit', () => reject(new Error(`The server did not start. Is it built?\n${output}`)));
  });
}

export async function startServer(settings = {}, mode = 'serve', checkout = root) {
  const command = join(checkout, bin['fleet-tyres']);
  const dataDir = await mkdtemp(join(tmpdir(), 'fleet-tyres-e2e-'));
  // None of the developer's own settings, such as a real database or mail server, may reach it.
  const env = { PATH: process.env.PATH, DATA_DIR: dataDir, PORT: '0', ...settings };
  const child = spawn(process.execPath, [command, mode], { env });
  if (mode === 'demo') env.DATA_DIR = join(dataDir, 'demo');
  const url = await addressOf(child);

  const cli = async (...args) =>
    (await promisify(execFile)(process.execPath, [command, ...args], { env })).stdout;
  const codeFor = async (email) => (await cli('code', email)).trim().split('\n').pop();

  async function clientFor(email) {
    let token = null;
    const api = createHttpClient({ baseUrl: url, accessToken: () => token, transport: { proxy: false } });
    token = (await api.verifyCode({ body: { email, code: await codeFor(email) } })).accessToken;
    return api;
  }

  async function stop() {
    if (child.exitCode === null && child.kill()) await once(child, 'exit');
    await rm(dataDir, { recursive: true, force: true });
  }

  return { url, dataDir, cli, codeFor, clientFor, stop };
}

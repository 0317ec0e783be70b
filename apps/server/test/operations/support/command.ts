/** Runs `fleet-tyres` as an operator does: a process of its own, with settings in its environment. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createHttpClient } from '@fleet-tyres/shared';
import { inject } from 'vitest';
import { atEnd } from '../../support/leftovers';

export { atEnd };

/** For a test that starts several processes on a busy machine, and for one wait within it. */
export const SLOW = { timeout: 180_000 };
export const PATIENTLY = { timeout: 30_000 };

export function newFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'fleet-tyres-'));
  atEnd(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** The process sees these settings and none of the developer's own. */
export function launch(args: string[], settings, stdout: 'pipe' | number = 'pipe') {
  const child = spawn(process.execPath, [inject('command'), ...args], {
    cwd: newFolder(),
    stdio: ['ignore', stdout, 'pipe'],
    env: { PORT: '0', ...settings },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout?.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const ended = once(child, 'close').then(([status]) => ({ status, ...output }));
  const stop = (signal = 'SIGTERM') => (child.kill(signal), ended);
  atEnd(() => stop('SIGKILL'));
  return { child, output, ended, stop };
}

export const fleetTyres = (args: string[], settings = {}) => launch(args, settings).ended;

/** Resolves once `serve` or `demo` has printed its address. */
export async function startProcess(name: 'serve' | 'demo', settings, transport = {}) {
  const { child, output, ended, stop } = launch([name], settings);
  const url: string = await new Promise((resolve, reject) => {
    child.stdout.on('data', () => {
      const [, address] = /^[^{].*?(https?:\/\/[\d.]+:\d+).*\n/m.exec(output.stdout) ?? [];
      if (address) resolve(address);
    });
    void ended.then(({ stderr }) => reject(new Error(`${name} ended: ${stderr}`)));
  });
  const connect = (accessToken) =>
    createHttpClient({ baseUrl: url, accessToken, transport: { proxy: false, ...transport } });
  return { url, child, output, stop, connect };
}

export const createOrg = (settings, email = 'manager@example.com') =>
  fleetTyres(
    [
      'create-org',
      ...['--name', 'Sample Haulage', '--manager-email', email],
      ...['--manager-name', 'Sample Manager', '--time-zone', 'Europe/London'],
    ],
    settings,
  );

import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export const ROOT = join(import.meta.dirname, '..');

const { packageManager } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));

// When npm prepares a git dependency it hands down its own flags, which mean something else to pnpm.
const NPM_ONLY = /^npm_config_(force|global|location|include|omit|production|dry_run|user_agent)$/i;

const nodeFolder = join(process.execPath, '../..');

/** SQLite must be compiled against the Node that runs it, whichever one npm's own settings name. */
export const OWN_HEADERS = existsSync(join(nodeFolder, 'include/node/node.h'))
  ? { npm_config_nodedir: nodeFolder }
  : {};

/** Progress goes to standard error, because `npm pack` prints its result on standard output. */
export const announce = (text) => console.error(`\n> ${text}`);

/** Runs a program, and says whether it succeeded. */
export function run(command, args, { cwd = ROOT, env = {}, stdout = 'inherit' } = {}) {
  const inherited = Object.entries(process.env).filter(([name]) => !NPM_ONLY.test(name));
  const { status, error } = spawnSync(command, args, {
    cwd,
    env: { ...Object.fromEntries(inherited), ...env },
    stdio: ['ignore', stdout, 'inherit'],
    // npx is a batch file on Windows.
    shell: process.platform === 'win32',
  });
  if (error) console.error(error.message);
  return status === 0;
}

export const pnpm = (args, options) => run('npx', ['--yes', packageManager, ...args], options);

export const onPath = (...names) =>
  names
    .flatMap((name) => (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, name)))
    .find((path) => existsSync(path));

export function fail(message) {
  console.error(`\n${message}`);
  process.exit(1);
}

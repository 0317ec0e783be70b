/** Installs and builds, each only when what it is made from has changed. */
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { OWN_HEADERS, ROOT, announce, fail, pnpm, run } from './shell.js';

const PACKAGES = ['packages/shared', 'apps/server', 'apps/web', 'apps/mobile', 'e2e'];

const BUILDS = [
  { name: 'server', folder: 'apps/server', output: 'dist/cli/main.js' },
  { name: 'portal', folder: 'apps/web', output: 'dist/index.html' },
  { name: 'browser app', folder: 'apps/mobile', output: 'dist/web/index.html' },
];

const STAMPS = join(ROOT, 'node_modules/.cache/fleet-tyres');
const NOT_AN_INPUT = /^(node_modules|dist|test|bench|coverage|android|ios|\.expo)$/;

function filesIn(path) {
  if (!statSync(join(ROOT, path)).isDirectory()) return [path];
  return readdirSync(join(ROOT, path))
    .filter((name) => !NOT_AN_INPUT.test(name))
    .sort()
    .flatMap((name) => filesIn(join(path, name)));
}

function fingerprint(paths) {
  const hash = createHash('sha256');
  for (const file of paths.flatMap(filesIn)) hash.update(`${file}\0`).update(readFileSync(join(ROOT, file)));
  return hash.digest('hex');
}

const stampOf = (name) =>
  existsSync(join(STAMPS, name)) ? readFileSync(join(STAMPS, name), 'utf8') : undefined;

function stamp(name, value) {
  mkdirSync(STAMPS, { recursive: true });
  writeFileSync(join(STAMPS, name), value);
}

const toStandardError = { stdout: process.stderr };
const compiling = { ...toStandardError, env: OWN_HEADERS };

export function install() {
  const manifests = ['.', ...PACKAGES].map((folder) => join(folder, 'package.json'));
  const wanted = fingerprint(['pnpm-lock.yaml', 'pnpm-workspace.yaml', ...manifests]);
  const isPresent = PACKAGES.every((folder) => existsSync(join(ROOT, folder, 'node_modules')));
  if (!isPresent || stampOf('install') !== wanted) {
    announce('Installing. The first time takes a few minutes if SQLite has to be compiled.');
    const flags = ['--frozen-lockfile', '--prod=false', '--config.confirmModulesPurge=false'];
    if (!pnpm(['install', ...flags], compiling)) fail('The install failed.');
    stamp('install', wanted);
  }

  const abi = process.versions.modules;
  if ((stampOf('abi') ?? abi) !== abi) {
    announce(`Rebuilding SQLite for Node ${process.version}`);
    if (!pnpm(['rebuild', '--recursive', 'better-sqlite3'], compiling)) fail('The rebuild failed.');
  }
  stamp('abi', abi);
}

export function build() {
  install();
  for (const { name, folder, output } of BUILDS) {
    const wanted = fingerprint([folder, 'packages/shared', 'pnpm-lock.yaml', 'tsconfig.base.json']);
    if (stampOf(name) === wanted && existsSync(join(ROOT, folder, output))) continue;
    announce(`Building the ${name}`);
    rmSync(join(STAMPS, name), { force: true });
    if (!run('npm', ['run', 'build'], { ...toStandardError, cwd: join(ROOT, folder) }))
      fail(`The ${name} did not build.`);
    stamp(name, wanted);
  }
}

/** Every check, side by side. `npm test -- lint server` runs only those named, and `--no-skips` makes a skip a failure. */
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { NO_CHROMIUM, chromiumPath } from './chromium.js';
import { findPostgres, startPostgres } from './postgres.js';
import { ROOT, fail, onPath } from './shell.js';
import { install } from './workspace.js';

const script = (folder, name) => `npm --silent --prefix ${folder} run ${name}`;

// Each worker loads and warms up the same code again, and the other checks keep the cores busy.
const FEW_WORKERS = { VITEST_MAX_WORKERS: '2' };

const givenDatabase = process.env.TEST_DATABASE_URL;
const postgres = findPostgres();

// The longest go first, so that none is left to run alone at the end.
const CHECKS = [
  {
    name: 'browser',
    command: `node scripts/build.js && ${script('e2e', 'test')}`,
    missing:
      (!chromiumPath && NO_CHROMIUM) ||
      (!onPath('pdftotext') && 'pdftotext was not found. It comes with Poppler.'),
  },
  { name: 'mobile', command: script('apps/mobile', 'test') },
  { name: 'lint', command: 'npx eslint --max-warnings=0 .' },
  { name: 'native', command: `${script('apps/mobile', 'export:native')} -- --max-workers 1` },
  {
    name: 'postgres',
    command: script('apps/server', 'test'),
    env: { ...FEW_WORKERS, TEST_DATABASE_URL: givenDatabase },
    missing: !givenDatabase && !postgres && 'PostgreSQL was not found. Install it, or set TEST_DATABASE_URL.',
  },
  { name: 'server', command: script('apps/server', 'test'), env: { ...FEW_WORKERS, TEST_DATABASE_URL: '' } },
  {
    name: 'types',
    command: ['packages/shared', 'apps/server', 'apps/web', 'apps/mobile']
      .map((folder) => script(folder, 'typecheck'))
      .join(' && '),
  },
  { name: 'sync', command: script('apps/mobile', 'test:sync'), env: FEW_WORKERS },
  { name: 'format', command: 'npx prettier --check --cache .' },
  { name: 'unused', command: 'npx knip' },
  { name: 'lint-rules', command: 'node --test scripts/lint/rules.test.js' },
  { name: 'shared', command: script('packages/shared', 'test') },
];

const { values, positionals } = parseArgs({
  options: { 'no-skips': { type: 'boolean' } },
  allowPositionals: true,
});
const names = CHECKS.map(({ name }) => name);
const unknown = positionals.find((name) => !names.includes(name));
if (unknown) fail(`There is no check called "${unknown}". The checks are: ${names.join(', ')}.`);

install();
const { concurrently } = await import('concurrently');

const wanted = CHECKS.filter(({ name }) => positionals.length === 0 || positionals.includes(name));
const runnable = wanted.filter(({ missing }) => !missing);
const onPostgres = runnable.find(({ name }) => name === 'postgres');
// No test cuts its power, so it need not wait for the disk.
const database = onPostgres && !givenDatabase && (await startPostgres(postgres, '-c fsync=off'));
if (database) onPostgres.env.TEST_DATABASE_URL = database.url;

// Tests and compilers make much short-lived garbage, and spend less time collecting it when they have room.
// Every core is in use, so more threads for the collector would only wait for each other.
process.env.NODE_OPTIONS = `--max-semi-space-size=64 --v8-pool-size=1 ${process.env.NODE_OPTIONS ?? ''}`;

const options = { cwd: ROOT, maxProcesses: Math.max(2, availableParallelism()), padPrefix: true };
const endings = runnable.length > 0 ? await concurrently(runnable, options).result.catch((all) => all) : [];
if (database) database.stop();

const results = wanted.map(({ name, missing }) => {
  if (missing) return { name, outcome: values['no-skips'] ? 'failed' : 'skipped', detail: missing };
  const { exitCode, timings } = endings.find(({ command }) => command.name === name) ?? {};
  const detail = timings ? `${Math.round(timings.durationSeconds)} s` : 'not run';
  return { name, outcome: exitCode === 0 ? 'passed' : 'failed', detail };
});

const count = (outcome) => results.filter((result) => result.outcome === outcome).length;
console.log();
for (const { name, outcome, detail } of results) console.log(name.padEnd(11), outcome.padEnd(8), detail);
console.log(`\nChecks: ${count('passed')} passed, ${count('failed')} failed, ${count('skipped')} skipped`);
process.exitCode = count('failed') > 0 ? 1 : 0;

/** Every check. `npm test -- lint server` runs only those named, and `--no-skips` makes a skip a failure. */
import { parseArgs } from 'node:util';
import { findPostgres, startPostgres } from './postgres.js';
import { announce, fail, onPath, pnpm, run } from './shell.js';
import { build, install } from './workspace.js';

const script = (folder, name, env) => pnpm(['--dir', folder, 'run', name], { env });

const chromium =
  process.env.CHROMIUM_PATH ||
  onPath('chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable');
const givenDatabase = process.env.TEST_DATABASE_URL;
const postgres = findPostgres();

async function testOnPostgres() {
  const database = givenDatabase ? { url: givenDatabase } : await startPostgres(postgres);
  try {
    return script('apps/server', 'test', { TEST_DATABASE_URL: database.url });
  } finally {
    database.stop?.();
  }
}

const CHECKS = [
  { name: 'lint', check: () => pnpm(['exec', 'eslint', '--max-warnings=0', '.']) },
  { name: 'format', check: () => pnpm(['exec', 'prettier', '--check', '.']) },
  { name: 'unused', check: () => pnpm(['exec', 'knip']) },
  { name: 'types', check: () => pnpm(['--recursive', '--if-present', '--no-bail', 'run', 'typecheck']) },
  { name: 'lint-rules', check: () => run('node', ['--test', 'scripts/lint/rules.test.js']) },
  { name: 'shared', check: () => script('packages/shared', 'test') },
  { name: 'server', check: () => script('apps/server', 'test', { TEST_DATABASE_URL: undefined }) },
  {
    name: 'postgres',
    check: testOnPostgres,
    missing: !givenDatabase && !postgres && 'PostgreSQL was not found. Install it, or set TEST_DATABASE_URL.',
  },
  { name: 'mobile', check: () => script('apps/mobile', 'test') },
  { name: 'native', check: () => script('apps/mobile', 'export:native') },
  { name: 'build', check: () => (build(), true) },
  {
    name: 'browser',
    check: () => (build(), script('e2e', 'test', { CHROMIUM_PATH: chromium })),
    missing:
      (!chromium && 'Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.') ||
      (!onPath('pdftotext') && 'pdftotext was not found. It comes with Poppler.'),
  },
];

const { values, positionals } = parseArgs({
  options: { 'no-skips': { type: 'boolean' } },
  allowPositionals: true,
});
const names = CHECKS.map(({ name }) => name);
const unknown = positionals.find((name) => !names.includes(name));
if (unknown) fail(`There is no check called "${unknown}". The checks are: ${names.join(', ')}.`);

// Ctrl-C ends the running check, and this process must outlive it to stop PostgreSQL.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => fail('Interrupted.'));

install();

const results = [];
for (const { name, check, missing } of CHECKS) {
  if (positionals.length > 0 && !positionals.includes(name)) continue;
  if (missing) {
    results.push({ name, outcome: values['no-skips'] ? 'failed' : 'skipped', detail: missing });
    continue;
  }
  announce(`Checking: ${name}`);
  const started = Date.now();
  const outcome = (await check()) ? 'passed' : 'failed';
  results.push({ name, outcome, detail: `${Math.round((Date.now() - started) / 1000)} s` });
  // Lets a signal that came during the check be heard.
  await new Promise((resolve) => setTimeout(resolve, 10));
}

const count = (outcome) => results.filter((result) => result.outcome === outcome).length;
console.log();
for (const { name, outcome, detail } of results) console.log(name.padEnd(11), outcome.padEnd(8), detail);
console.log(`\nChecks: ${count('passed')} passed, ${count('failed')} failed, ${count('skipped')} skipped`);
process.exitCode = count('failed') > 0 ? 1 : 0;

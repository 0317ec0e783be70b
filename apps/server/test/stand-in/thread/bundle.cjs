/** Runs the thread from a bundle, made again when a source changes. In it, the disk and SQLite are in memory. */
const { createHash, randomUUID } = require('node:crypto');
const { existsSync, readdirSync, renameSync, statSync } = require('node:fs');
const { join } = require('node:path');

const server = join(__dirname, '../../..');
const stamps = [__dirname, join(server, 'src'), join(server, '../../packages/shared/src')]
  .flatMap((folder) => readdirSync(folder, { recursive: true }).map((name) => join(folder, name)))
  .concat(join(server, '../../pnpm-lock.yaml'))
  .map((path) => `${path} ${statSync(path).mtimeMs}`);
const version = createHash('sha1').update(stamps.join()).digest('hex');
const bundle = join(server, `node_modules/.cache/stand-in/${version}.cjs`);

if (!existsSync(bundle)) {
  // Several test processes may get here at once, so each renames a whole file into place.
  const outfile = `${bundle}.${randomUUID()}`;
  require('esbuild').buildSync({
    absWorkingDir: __dirname,
    entryPoints: ['main.ts'],
    outfile,
    bundle: true,
    platform: 'node',
    logLevel: 'error',
    external: ['sharp', 'synckit', 'pg', 'nodemailer'],
    alias: {
      'better-sqlite3': './sqlite.ts',
      'node:fs': 'memfs',
      'node:fs/promises': './disk.cjs',
    },
  });
  renameSync(outfile, bundle);
}

require(bundle);

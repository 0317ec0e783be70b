/** Bundles the command, and the two scripts that it starts. Only the native libraries are left to be installed beside it. */
import { build } from 'esbuild';

// `dist` is as deep as the source, so that both find the portal and the browser app by the same relative path.
const [outdir = 'dist'] = process.argv.slice(2);

await build({
  entryPoints: ['src/cli/main.ts', 'src/fleet-list/sheet-worker.js', 'src/photos/redraw-process.js'],
  outdir,
  outbase: 'src',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: ['better-sqlite3', 'sharp', 'pg-native'],
  // The CommonJS libraries in the bundle load Node's own modules with require().
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
  },
  // Node keeps the source in memory. Names are left as they are, for stack traces.
  minifyWhitespace: true,
  lineLimit: 200,
  logLevel: 'warning',
});

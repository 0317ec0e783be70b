/** Builds the installable browser app into dist/web. */
import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { relative, resolve, sep } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { build } from 'rolldown';
import { expoExport } from './expo-export.mts';
import { filesUnder } from './files-under.mts';
import { trimFonts } from './trim-fonts.mts';

const OUTPUT = 'dist/web';
const FONTS = 'dist/fonts';

function precacheEntry(file: string) {
  const hash = createHash('sha256').update(readFileSync(file)).digest('base64');
  const url = relative(OUTPUT, file).replaceAll(sep, '/');
  // With no revision, Workbox takes a file from the browser's cache instead of fetching it again.
  const isNamedByContent = /[\da-f]{32}/.test(url);
  return { url, revision: isNamedByContent ? null : hash, integrity: `sha256-${hash}` };
}

async function compress(file: string): Promise<void> {
  const content = readFileSync(file);
  writeFileSync(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
  writeFileSync(`${file}.br`, await promisify(brotliCompress)(content));
}

await trimFonts(FONTS);

expoExport(['--platform', 'web', '--output-dir', OUTPUT], { TRIMMED_FONTS: resolve(FONTS) });

await build({
  input: 'src/background/service-worker.web.ts',
  output: { file: `${OUTPUT}/service-worker.js`, format: 'iife', minify: true },
  resolve: { extensions: ['.web.ts', '.ts', '.js'] },
  transform: {
    target: 'es2022',
    define: {
      APP_FILES: JSON.stringify(filesUnder(OUTPUT).map(precacheEntry)),
      'process.env.NODE_ENV': '"production"',
    },
  },
});

await Promise.all(
  filesUnder(OUTPUT)
    .filter((file) => !file.endsWith('.png'))
    .map(compress),
);

/** Bundles the command once for the whole run. Runs side by side each get a folder of their own. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const SERVER = join(import.meta.dirname, '../..');
// From here, the bundle finds the native libraries.
const CACHE = join(SERVER, 'node_modules/.cache');

export default function bundleCommand(project) {
  mkdirSync(CACHE, { recursive: true });
  const folder = mkdtempSync(join(CACHE, 'command-'));
  writeFileSync(join(folder, 'package.json'), JSON.stringify({ type: 'module' }));
  execFileSync(process.execPath, ['build.js', folder], { cwd: SERVER, stdio: 'inherit' });
  project.provide('command', join(folder, 'cli/main.js'));
  return () => rmSync(folder, { recursive: true });
}

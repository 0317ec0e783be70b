/** A copy of the built product, whose server can be stopped and started again, and whose app can be replaced. */
import { createHash } from 'node:crypto';
import { cp, mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { startServer } from './server';

const ROOT = fileURLToPath(new URL('../../..', import.meta.url));

const hashOf = (text) => createHash('sha256').update(text).digest('base64');

/** The files that a build would change, if its only change were to set `window.release`. */
async function nextRelease(app) {
  const read = (name) => readFile(join(app, name), 'utf8');
  const page = await read('index.html');
  const [scriptName] = /_expo\/[^"]+\.js/.exec(page);
  const script = await read(scriptName);

  const newName = scriptName.replace(/[\da-f]{32}/, 'f'.repeat(32));
  const newScript = `window.release = 'next';${script}`;
  const newPage = page.replace(scriptName, newName);
  const worker = (await read('service-worker.js'))
    .replace(scriptName, newName)
    .replace(hashOf(script), hashOf(newScript))
    .replaceAll(hashOf(page), hashOf(newPage));
  return {
    scriptName: newName,
    files: { [newName]: newScript, 'index.html': newPage, 'service-worker.js': worker },
  };
}

export async function install() {
  const folder = await mkdtemp(join(tmpdir(), 'fleet-tyres-installed-'));
  for (const built of ['apps/server/dist', 'apps/web/dist', 'apps/mobile/dist/web', 'package.json'])
    await cp(join(ROOT, built), join(folder, built), { recursive: true });
  await symlink(join(ROOT, 'node_modules'), join(folder, 'node_modules'), 'junction');

  const app = join(folder, 'apps/mobile/dist/web');
  const release = await nextRelease(app);
  const settings = { DATA_DIR: join(folder, 'data') };
  let server = await startServer(settings, 'serve', folder);
  Object.assign(settings, { PORT: new URL(server.url).port, PUBLIC_URL: server.url });

  return {
    ...server,
    folder,
    dataDir: settings.DATA_DIR,
    stop: () => server.stop(),
    start: async () => void (server = await startServer(settings, 'serve', folder)),
    /** `isCutShort`: only half of the new script is there. */
    async upgradeApp({ isCutShort = false } = {}) {
      for (const [name, text] of Object.entries(release.files)) {
        const isCut = isCutShort && name === release.scriptName;
        await writeFile(join(app, name), isCut ? text.slice(0, text.length / 2) : text);
        for (const copy of ['br', 'gz']) await rm(join(app, `${name}.${copy}`), { force: true });
      }
    },
    async remove() {
      await server.stop();
      await rm(folder, { recursive: true, force: true });
    },
  };
}

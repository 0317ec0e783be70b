/** A private PostgreSQL for the tests: on loopback, in a temporary folder, with a password of its own. */
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  realpathSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { onPath } from './shell.js';

// Debian keeps the server's programs off the PATH.
const DEBIAN = '/usr/lib/postgresql';

export function findPostgres() {
  const versions = existsSync(DEBIAN) ? readdirSync(DEBIAN).sort((a, b) => b - a) : [];
  const initdb = [onPath('initdb'), ...versions.map((version) => join(DEBIAN, version, 'bin/initdb'))].find(
    (path) => path && existsSync(path),
  );
  return initdb && dirname(realpathSync(initdb));
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function account() {
  if (process.getuid?.() !== 0) return {};
  const id = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

export async function startPostgres(programs, settings = '') {
  const folder = mkdtempSync(join(tmpdir(), 'fleet-tyres-postgres-'));
  const owner = account();
  const call = (name, args) =>
    execFileSync(join(programs, name), ['--pgdata=db', ...args], { cwd: folder, stdio: 'pipe', ...owner });
  const stop = () => {
    if (existsSync(join(folder, 'db/postmaster.pid'))) call('pg_ctl', ['--mode=immediate', 'stop']);
    rmSync(folder, { recursive: true, force: true });
  };

  const password = randomUUID();
  const port = await freePort();
  try {
    writeFileSync(join(folder, 'password'), password, { mode: 0o600 });
    if (owner.uid)
      for (const path of [folder, join(folder, 'password')]) chownSync(path, owner.uid, owner.gid);
    const access = ['--username=postgres', '--pwfile=password', '--auth=scram-sha-256'];
    call('initdb', [...access, '--encoding=UTF8', '--locale=C', '--no-sync']);
    const options = `-h 127.0.0.1 -p ${port} -c unix_socket_directories= -c max_connections=300 ${settings}`;
    call('pg_ctl', ['--log=log', '--wait', `--options=${options}`, 'start']);
  } catch (error) {
    stop();
    throw error;
  }
  return { url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`, stop };
}

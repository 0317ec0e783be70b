import { existsSync } from 'node:fs';
import { isIPv6, type AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import { t } from '@fleet-tyres/shared';
import type { FastifyInstance } from 'fastify';
import type { LogTarget } from '../api/logging';
import { buildApp } from '../app';
import { isLoopback } from '../loopback';
import { startMailWorker } from '../mail/worker';
import type { BackendOptions } from '../services/backend';
import type { Settings } from '../settings';
import { openData } from './data';
import { reasonOf } from './reason';

/** Below the 30 s or more that service managers usually allow before they kill. */
const DRAIN_MS = 25_000;

const LISTEN_FAULTS = {
  EADDRINUSE: 'portTaken',
  EACCES: 'portForbidden',
  EADDRNOTAVAIL: 'hostAbsent',
  ENOTFOUND: 'hostAbsent',
} as const;

function explained(cause: unknown, { port, host }: Settings): unknown {
  const { code } = cause as NodeJS.ErrnoException;
  const [, fault] = Object.entries(LISTEN_FAULTS).find(([known]) => known === code) ?? [];
  return fault ? new Error(t(`cli.setting.${fault}`, { port, host }), { cause }) : cause;
}

function builtSite(path: string, folder: string): string | undefined {
  const root = new URL(`../../../${folder}/`, import.meta.url);
  if (existsSync(new URL('index.html', root))) return fileURLToPath(root);
  console.error(t('cli.notBuilt', { path }));
  return undefined;
}

/** Node would wait for each kept-alive connection to time out, long after its last request was answered. */
async function drain(app: FastifyInstance): Promise<void> {
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}

/** Resolves with the address once it listens. A signal ends it, after the requests in flight. */
export async function listen(
  settings: Settings,
  { log, onCode }: { log: LogTarget; onCode?: BackendOptions['onCode'] },
): Promise<string> {
  const { host, port, tls, trustProxy, rateLimitPerMinute } = settings;
  const backend = await openData({ ...settings, onCode });
  const app = await buildApp(backend, {
    portalRoot: builtSite('/portal/', 'web/dist'),
    browserAppRoot: builtSite('/app/', 'mobile/dist/web'),
    https: tls,
    trustProxy,
    rateLimitPerMinute,
    log,
  });
  try {
    await app.listen({ host, port });
  } catch (error) {
    await app.close();
    await backend.close();
    throw explained(error, settings);
  }
  const bound = app.server.address() as AddressInfo;
  const address = `${tls ? 'https' : 'http'}://${isIPv6(host) ? `[${host}]` : host}:${bound.port}`;
  // With no proxy in front, a server on loopback has no other address for mail to link to.
  if (isLoopback(host) && !trustProxy) backend.options.publicUrl ??= address;
  const worker = startMailWorker(backend, app.log);

  // The handlers stay on, because Ctrl-C under npm arrives twice.
  new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve))
    .then(() => drain(app))
    .then(() => worker.stop())
    .then(() => backend.close())
    // A mail server that hangs, or a log that nobody reads, would otherwise keep the process alive.
    .then(() => setTimeout(() => process.exit(), 500).unref())
    .catch((error: unknown) => {
      console.error(reasonOf(error));
      process.exit(1);
    });
  return address;
}

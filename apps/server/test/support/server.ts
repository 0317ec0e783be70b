import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createHttpClient } from '@fleet-tyres/shared';
import { buildApp, type AppOptions } from '../../src/app';
import { startMailWorker } from '../../src/mail/worker';
import { openBackend, type BackendOptions } from '../../src/services/backend';
import { createOrganisation, type NewOrganisation } from '../../src/services/organisations';
import { issueCode } from '../../src/services/sign-in';
import { freshDatabase } from './database';

export type TestServer = Awaited<ReturnType<typeof startServer>>;

/** A real server on loopback with a fresh database. Its mail worker runs only when `onCode` is given. */
export async function startServer(options: Partial<BackendOptions> & AppOptions = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'fleet-tyres-'));
  const { databaseUrl, drop } = await freshDatabase();
  const backend = await openBackend({ dataDir, databaseUrl, ...options });
  const app = await buildApp(backend, options);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const worker = options.onCode && startMailWorker(backend, app.log);

  async function codeFor(email: string) {
    const code = await issueCode(backend, email);
    if (!code) throw new Error(`Nobody has the address ${email}`);
    return code;
  }

  return {
    url,
    backend,
    app,
    dataDir,
    databaseUrl,
    codeFor,
    async createOrganisation(given: Partial<NewOrganisation> = {}) {
      const details = {
        name: given.name ?? 'Sample Haulage',
        timeZone: given.timeZone ?? 'Europe/London',
        managerName: given.managerName ?? 'Sample Manager',
        managerEmail: given.managerEmail ?? `manager-${randomUUID()}@example.com`,
      };
      return { ...(await createOrganisation(backend, details)), managerEmail: details.managerEmail };
    },
    async signIn(email: string) {
      const stranger = createHttpClient({ baseUrl: url, accessToken: () => null });
      const session = await stranger.verifyCode({ body: { email, code: await codeFor(email) } });
      return { session, api: createHttpClient({ baseUrl: url, accessToken: () => session.accessToken }) };
    },
    async stop() {
      await app.close();
      await worker?.stop();
      await backend.close();
      await drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}

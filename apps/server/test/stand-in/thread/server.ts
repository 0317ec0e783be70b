/** The server, reached by the real HTTP client with no socket between them. */
import { createHttpClient, isRefusal } from '@fleet-tyres/shared';
import { jpeg } from '@fleet-tyres/shared/test-samples';
import { buildApp } from '../../../src/app';
import { openBackend } from '../../../src/services/backend';
import { issueCode } from '../../../src/services/sign-in';
import { query } from './sqlite';

export type Server = Awaited<ReturnType<typeof openServer>>;

export async function openServer(now: () => number) {
  const backend = await openBackend({ dataDir: '/data', now });
  const app = await buildApp(backend, { rateLimitPerMinute: Number.MAX_SAFE_INTEGER });
  let crash: unknown;
  app.addHook('onError', async (_request, _reply, error) => {
    if (!isRefusal(error) && !error.statusCode) crash = error;
  });

  async function adapter({ method, url, params, data, headers, responseType }) {
    const given = Object.entries(params ?? {}).filter(([, value]) => value != null);
    const request = { method, url, query: Object.fromEntries(given), payload: data };
    if (data instanceof FormData) headers.delete('content-type');
    const reply = await app.inject({ ...request, headers: headers.toJSON() });
    const body = responseType === 'arraybuffer' ? new Uint8Array(reply.rawPayload).buffer : reply.body;
    return { status: reply.statusCode, headers: reply.headers, data: body };
  }

  let accessToken: string | null = null;
  const client = createHttpClient({ baseUrl: '', accessToken: () => accessToken, transport: { adapter } });

  /** A phone's photos are fakes, so one real JPEG goes in place of each. A crash fails the test. */
  async function callWith(token: string | null, name: string, input?) {
    [accessToken, crash] = [token, undefined];
    try {
      return await client[name](name === 'uploadPhoto' ? { ...input, file: jpeg() } : (input ?? undefined));
    } catch (error) {
      throw crash ?? error;
    }
  }

  async function sessionFor(userId: string) {
    const [{ email }] = query('select email from users where id = ?', userId);
    return callWith(null, 'verifyCode', { body: { email, code: await issueCode(backend, email) } });
  }

  const tokens = new Map<string, string>();
  async function callAs(userId: string, name: string, input?) {
    try {
      return await callWith(tokens.get(userId) ?? null, name, input);
    } catch (error) {
      if (!isRefusal(error, 'unauthorised')) throw error;
      tokens.set(userId, (await sessionFor(userId)).accessToken);
      return callWith(tokens.get(userId), name, input);
    }
  }

  function manage(orgId: string, name: string, input?) {
    const [{ id }] = query(
      `select id from users where "orgId" = ? and role = 'manager' and not removed`,
      orgId,
    );
    return callAs(id, name, input);
  }

  return { backend, callWith, callAs, manage, sessionFor };
}

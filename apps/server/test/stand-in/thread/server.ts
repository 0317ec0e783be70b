/** The server, and ways to call it as one of its users. */
import { isRefusal } from '@fleet-tyres/shared';
import { openBackend } from '../../../src/services/backend';
import { issueCode } from '../../../src/services/sign-in';
import { openRoutes } from './routes';
import { query } from './sqlite';

export type Server = Awaited<ReturnType<typeof openServer>>;

export async function openServer(now: () => number) {
  const backend = await openBackend({ dataDir: '/data', now });
  const callWith = await openRoutes(backend);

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

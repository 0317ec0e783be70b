import rateLimit from '@fastify/rate-limit';
import { refusal, t, type Role, type User } from '@fleet-tyres/shared';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Backend } from '../services/backend';
import { forbidden, unauthorised } from '../services/refusals';
import { authenticate } from '../services/sessions';

declare module 'fastify' {
  interface FastifyRequest {
    user: User | null;
  }
}

/** Makes the hook that admits these roles. It runs before the body is read. */
export type Admit = (roles: readonly Role[]) => (request: FastifyRequest) => Promise<void>;

export async function setUpAccess(app: FastifyInstance, backend: Backend, perMinute: number): Promise<Admit> {
  app.decorateRequest('user', null);
  await app.register(rateLimit, { global: false });
  const count = app.createRateLimit({
    max: perMinute,
    timeWindow: 60_000,
    // With the hour in the key, a minute that began under a wrong clock is left behind when that is put right.
    keyGenerator: ({ user }) => `${user?.id} ${Math.floor(Date.now() / 3_600_000)}`,
  });

  return (roles) => async (request) => {
    const [, token] = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
    if (!token) throw unauthorised();
    const user = await authenticate(backend, token);
    request.user = user;
    const usage = await count(request);
    if (!usage.isAllowed && usage.isExceeded)
      throw refusal('rate_limited', t('server.tooManyCalls', { max: perMinute }), {
        retryAfterMs: usage.ttl,
      });
    if (!roles.includes(user.role)) throw forbidden();
  };
}

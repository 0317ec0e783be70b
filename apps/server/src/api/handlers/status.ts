import type { ChangeWatch } from '../../services/change-watch';
import { checkHealth } from '../../services/health';
import type { Handlers } from '../handler';

declare module 'fastify' {
  interface FastifyInstance {
    changes: ChangeWatch;
  }
}

export const statusHandlers = {
  health: checkHealth,
  openApi: async (_backend, { request }) => request.server.swagger(),
  waitForChange: ({ user }, { query, request }) => request.server.changes.waitForChange(user, query),
} satisfies Partial<Handlers>;

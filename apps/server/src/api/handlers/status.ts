import { OK } from '../../services/change';
import type { ChangeWatch } from '../../services/change-watch';
import type { Handlers } from '../handler';

declare module 'fastify' {
  interface FastifyInstance {
    changes: ChangeWatch;
  }
}

export const statusHandlers = {
  health: ({ db }) => db.read(async () => OK),
  openApi: async (_backend, { request }) => request.server.swagger(),
  waitForChange: ({ user }, { query, request }) => request.server.changes.waitForChange(user, query),
} satisfies Partial<Handlers>;

import { OK } from '../../services/change';
import type { Handlers } from '../handler';

export const statusHandlers = {
  health: ({ db }) => db.read(async () => OK),
  openApi: async (_backend, { request }) => request.server.swagger(),
} satisfies Partial<Handlers>;

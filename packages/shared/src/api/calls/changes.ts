import { changeQuerySchema, changeReplySchema } from '../../types/change';
import { ROLES } from '../../types/people';
import { type Call } from './call';

// prettier-ignore
export const changeCalls = {
  waitForChange: { route: 'GET /changes', roles: ROLES, query: changeQuerySchema, reply: changeReplySchema },
} as const satisfies Record<string, Call>;

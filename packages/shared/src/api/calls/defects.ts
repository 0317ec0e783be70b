import { defectFilterSchema, defectSchema } from '../../types/defect';
import { defectInputSchema, eventInputSchema } from '../../types/defect-input';
import { ROLES } from '../../types/people';
import { idParamsSchema, pageOf, pageQuerySchema } from '../../types/transport';
import { params, type Call } from './call';

// prettier-ignore
export const defectCalls = {
  addDefect: { route: 'POST /defects', roles: ROLES, body: defectInputSchema, reply: defectSchema },
  addDefectEvent: { route: 'POST /defects/:id/events', roles: ROLES, params, body: eventInputSchema, reply: defectSchema },
  searchDefects: { route: 'GET /defects/search', roles: ROLES, query: pageQuerySchema.extend(defectFilterSchema.shape), reply: pageOf(defectSchema) },
  getDefect: { route: 'GET /defects/:id', roles: ROLES, params, reply: defectSchema },
  withdrawPhoto: { route: 'POST /photos/:id/withdraw', roles: ROLES, params, reply: idParamsSchema },
} as const satisfies Record<string, Call>;

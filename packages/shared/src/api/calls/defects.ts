import { defectFilterSchema, defectInputSchema, defectSchema, eventInputSchema } from '../../types/defect';
import { ROLES } from '../../types/people';
import { pageOf, pageQuerySchema } from '../../types/transport';
import { params, type Call } from './call';

// prettier-ignore
export const defectCalls = {
  addDefect: { route: 'POST /defects', roles: ROLES, body: defectInputSchema, reply: defectSchema },
  addDefectEvent: { route: 'POST /defects/:id/events', roles: ROLES, params, body: eventInputSchema, reply: defectSchema },
  searchDefects: { route: 'GET /defects/search', roles: ROLES, query: pageQuerySchema.extend(defectFilterSchema.shape), reply: pageOf(defectSchema) },
  getDefect: { route: 'GET /defects/:id', roles: ROLES, params, reply: defectSchema },
} as const satisfies Record<string, Call>;

import { idSchema } from '../../types/common';
import { inspectionInputSchema, inspectionSchema } from '../../types/inspection';
import { ROLES } from '../../types/people';
import { pageOf, pageQuerySchema } from '../../types/transport';
import { params, type Call } from './call';

// prettier-ignore
export const inspectionCalls = {
  addInspection: { route: 'POST /inspections', roles: ['inspector', 'manager'], body: inspectionInputSchema, reply: inspectionSchema },
  getInspection: { route: 'GET /inspections/:id', roles: ROLES, params, reply: inspectionSchema },
  listInspections: { route: 'GET /inspections', roles: ROLES, query: pageQuerySchema.extend({ vehicleId: idSchema.optional() }), reply: pageOf(inspectionSchema) },
} as const satisfies Record<string, Call>;

import { CALLS, ROLES, defectFilterSchema, idParamsSchema, type Call } from '@fleet-tyres/shared';
import { z } from 'zod';

export type Route = Omit<Call, 'reply'>;

const photoQuerySchema = z.object({ size: z.enum(['full', 'thumb']).default('full') });

/** The whole API: the shared table of JSON calls, and the routes that take or give something else. */
export const ROUTES = {
  ...CALLS,
  health: { route: 'GET /health', roles: null },
  openApi: { route: 'GET /openapi.json', roles: null },
  uploadPhoto: { route: 'POST /photos', roles: ROLES },
  importVehicles: { route: 'POST /vehicles/import', roles: CALLS.addVehicle.roles },
  downloadPhoto: { route: 'GET /photos/:id', roles: ROLES, params: idParamsSchema, query: photoQuerySchema },
  downloadDefectsCsv: { route: 'GET /defects/export.csv', roles: ROLES, query: defectFilterSchema },
} as const satisfies Record<string, Route>;

export type RouteName = keyof typeof ROUTES;

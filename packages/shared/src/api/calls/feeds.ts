import { defectSchema } from '../../types/defect';
import { ROLES } from '../../types/people';
import { scheduleSchema } from '../../types/schedule';
import { feedOf, feedQuerySchema } from '../../types/transport';
import { vehicleSchema } from '../../types/vehicle';
import { type Call } from './call';

// prettier-ignore
export const feedCalls = {
  vehicleFeed: { route: 'GET /vehicles', roles: ROLES, query: feedQuerySchema, reply: feedOf(vehicleSchema) },
  scheduleFeed: { route: 'GET /schedules', roles: ROLES, query: feedQuerySchema, reply: feedOf(scheduleSchema) },
  defectFeed: { route: 'GET /defects', roles: ROLES, query: feedQuerySchema, reply: feedOf(defectSchema) },
} as const satisfies Record<string, Call>;

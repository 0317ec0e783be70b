import { z } from 'zod';
import { ROLES } from '../../types/people';
import {
  scheduleBatchSchema,
  scheduleInputSchema,
  scheduleSchema,
  scheduleSearchSchema,
} from '../../types/schedule';
import { pageOf } from '../../types/transport';
import { MANAGER, params, type Call } from './call';

// prettier-ignore
export const scheduleCalls = {
  searchSchedules: { route: 'GET /schedules/search', roles: ROLES, query: scheduleSearchSchema, reply: pageOf(scheduleSchema) },
  addSchedules: { route: 'POST /schedules', roles: MANAGER, body: scheduleBatchSchema, reply: z.object({ items: z.array(scheduleSchema) }) },
  reassignSchedule: { route: 'POST /schedules/:id/reassign', roles: MANAGER, params, body: scheduleInputSchema.pick({ assigneeId: true }), reply: scheduleSchema },
  cancelSchedule: { route: 'POST /schedules/:id/cancel', roles: MANAGER, params, reply: scheduleSchema },
} as const satisfies Record<string, Call>;

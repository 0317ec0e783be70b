import { z } from 'zod';
import { ROLES } from '../../types/people';
import {
  scheduleBatchSchema,
  scheduleIdsSchema,
  scheduleInputSchema,
  scheduleSchema,
  scheduleSearchSchema,
} from '../../types/schedule';
import { pageOf } from '../../types/transport';
import { MANAGER, params, type Call } from './call';

const assignee = scheduleInputSchema.pick({ assigneeId: true });
const schedules = z.object({ items: z.array(scheduleSchema) });

// prettier-ignore
export const scheduleCalls = {
  searchSchedules: { route: 'GET /schedules/search', roles: ROLES, query: scheduleSearchSchema, reply: pageOf(scheduleSchema) },
  addSchedules: { route: 'POST /schedules', roles: MANAGER, body: scheduleBatchSchema, reply: schedules },
  reassignSchedule: { route: 'POST /schedules/:id/reassign', roles: MANAGER, params, body: assignee, reply: scheduleSchema },
  cancelSchedule: { route: 'POST /schedules/:id/cancel', roles: MANAGER, params, reply: scheduleSchema },
  reassignSchedules: { route: 'POST /schedules/reassign', roles: MANAGER, body: scheduleIdsSchema.extend(assignee.shape), reply: schedules },
  cancelSchedules: { route: 'POST /schedules/cancel', roles: MANAGER, body: scheduleIdsSchema, reply: schedules },
} as const satisfies Record<string, Call>;

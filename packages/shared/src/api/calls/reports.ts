import { z } from 'zod';
import { monthSchema } from '../../types/common';
import { ROLES } from '../../types/people';
import {
  emailScheduleEditSchema,
  emailScheduleInputSchema,
  emailScheduleSchema,
  monthReportSchema,
  overviewSchema,
} from '../../types/report';
import { okSchema, pageOf, pageQuerySchema } from '../../types/transport';
import { MANAGER, params, type Call } from './call';

// prettier-ignore
export const reportCalls = {
  overview: { route: 'GET /reports/overview', roles: ROLES, reply: overviewSchema },
  monthReport: { route: 'GET /reports/month', roles: MANAGER, query: z.object({ ym: monthSchema }), reply: monthReportSchema },
  listEmailSchedules: { route: 'GET /email-schedules', roles: MANAGER, query: pageQuerySchema, reply: pageOf(emailScheduleSchema) },
  addEmailSchedule: { route: 'POST /email-schedules', roles: MANAGER, body: emailScheduleInputSchema, reply: emailScheduleSchema },
  updateEmailSchedule: { route: 'PUT /email-schedules/:id', roles: MANAGER, params, body: emailScheduleEditSchema, reply: emailScheduleSchema },
  sendEmailSchedule: { route: 'POST /email-schedules/:id/send', roles: MANAGER, params, reply: emailScheduleSchema },
  removeEmailSchedule: { route: 'DELETE /email-schedules/:id', roles: MANAGER, params, reply: okSchema },
  mailStatus: { route: 'GET /mail-status', roles: MANAGER, reply: z.object({ hasMailServer: z.boolean() }) },
} as const satisfies Record<string, Call>;

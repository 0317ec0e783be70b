import {
  addEmailSchedule,
  listEmailSchedules,
  removeEmailSchedule,
  sendEmailSchedule,
  updateEmailSchedule,
} from '../../services/email-schedules';
import { monthReport, overview } from '../../services/reports';
import type { Handlers } from '../handler';

export const reportHandlers = {
  overview,
  monthReport: ({ backend, user }, { query }) => monthReport(backend, user.orgId, query.ym),
  listEmailSchedules: (caller, { query }) => listEmailSchedules(caller, query),
  addEmailSchedule: (caller, { body }) => addEmailSchedule(caller, body),
  updateEmailSchedule: (caller, { params, body }) => updateEmailSchedule(caller, params.id, body),
  sendEmailSchedule: (caller, { params }) => sendEmailSchedule(caller, params.id),
  removeEmailSchedule: (caller, { params }) => removeEmailSchedule(caller, params.id),
  mailStatus: async ({ backend }) => ({ hasMailServer: Boolean(backend.options.smtpUrl) }),
} satisfies Partial<Handlers>;

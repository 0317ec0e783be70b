import { z } from 'zod';
import {
  codeEntrySchema,
  codeRequestSchema,
  portalSessionSchema,
  refreshTokenSchema,
  sessionSchema,
} from '../types/auth';
import { idSchema, monthSchema } from '../types/common';
import { defectFilterSchema, defectInputSchema, defectSchema, eventInputSchema } from '../types/defect';
import { inspectionInputSchema, inspectionSchema } from '../types/inspection';
import {
  ROLES,
  deletionRequestSchema,
  depotInputSchema,
  depotSchema,
  meSchema,
  organisationInputSchema,
  organisationSchema,
  userEditSchema,
  userInputSchema,
  userSchema,
  type Role,
} from '../types/people';
import {
  emailScheduleInputSchema,
  emailScheduleSchema,
  monthReportSchema,
  overviewSchema,
} from '../types/report';
import {
  scheduleBatchSchema,
  scheduleInputSchema,
  scheduleSchema,
  scheduleSearchSchema,
} from '../types/schedule';
import {
  feedOf,
  feedQuerySchema,
  idParamsSchema,
  okSchema,
  pageOf,
  pageQuerySchema,
} from '../types/transport';
import { vehicleEditSchema, vehicleInputSchema, vehicleRemovalSchema, vehicleSchema } from '../types/vehicle';

export interface Call {
  route: `${'GET' | 'POST' | 'PUT' | 'DELETE'} /${string}`;
  /** Null needs no token. */
  roles: readonly Role[] | null;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  reply: z.ZodType;
}

const MANAGER = ['manager'] as const;
const params = idParamsSchema;

/**
 * Every JSON call. The server's routes, its OpenAPI document, the HTTP client and the stand-in are all
 * made from this table. Photos and the CSV file are not JSON, and are declared in `ApiClient`.
 */
// prettier-ignore
export const CALLS = {
  requestCode: { route: 'POST /auth/request-code', roles: null, body: codeRequestSchema, reply: okSchema },
  verifyCode: { route: 'POST /auth/verify', roles: null, body: codeEntrySchema, reply: sessionSchema },
  refresh: { route: 'POST /auth/refresh', roles: null, body: refreshTokenSchema, reply: sessionSchema },
  signOut: { route: 'POST /auth/sign-out', roles: null, body: refreshTokenSchema, reply: okSchema },
  portalVerifyCode: { route: 'POST /auth/portal/verify', roles: null, body: codeEntrySchema, reply: portalSessionSchema },
  portalRefresh: { route: 'POST /auth/portal/refresh', roles: null, reply: portalSessionSchema },
  portalSignOut: { route: 'POST /auth/portal/sign-out', roles: null, reply: okSchema },

  me: { route: 'GET /me', roles: ROLES, reply: meSchema },
  updateOrganisation: { route: 'PUT /organisation', roles: MANAGER, body: organisationInputSchema, reply: organisationSchema },
  listUsers: { route: 'GET /users', roles: ROLES, query: pageQuerySchema, reply: pageOf(userSchema) },
  addUser: { route: 'POST /users', roles: MANAGER, body: userInputSchema, reply: userSchema },
  updateUser: { route: 'PUT /users/:id', roles: MANAGER, params, body: userEditSchema, reply: userSchema },
  removeUser: { route: 'DELETE /users/:id', roles: MANAGER, params, reply: okSchema },
  listDepots: { route: 'GET /depots', roles: ROLES, query: pageQuerySchema, reply: pageOf(depotSchema) },
  addDepot: { route: 'POST /depots', roles: MANAGER, body: depotInputSchema, reply: depotSchema },
  updateDepot: { route: 'PUT /depots/:id', roles: MANAGER, params, body: depotInputSchema.omit({ id: true }), reply: depotSchema },

  vehicleFeed: { route: 'GET /vehicles', roles: ROLES, query: feedQuerySchema, reply: feedOf(vehicleSchema) },
  getVehicle: { route: 'GET /vehicles/:id', roles: ROLES, params, reply: vehicleSchema },
  addVehicle: { route: 'POST /vehicles', roles: MANAGER, body: vehicleInputSchema, reply: vehicleSchema },
  updateVehicle: { route: 'PUT /vehicles/:id', roles: MANAGER, params, body: vehicleEditSchema, reply: vehicleSchema },
  removeVehicle: { route: 'DELETE /vehicles/:id', roles: MANAGER, params, reply: vehicleRemovalSchema },
  restoreVehicle: { route: 'POST /vehicles/:id/restore', roles: MANAGER, params, reply: vehicleSchema },

  scheduleFeed: { route: 'GET /schedules', roles: ROLES, query: feedQuerySchema, reply: feedOf(scheduleSchema) },
  searchSchedules: { route: 'GET /schedules/search', roles: ROLES, query: scheduleSearchSchema, reply: pageOf(scheduleSchema) },
  addSchedules: { route: 'POST /schedules', roles: MANAGER, body: scheduleBatchSchema, reply: z.object({ items: z.array(scheduleSchema) }) },
  reassignSchedule: { route: 'POST /schedules/:id/reassign', roles: MANAGER, params, body: scheduleInputSchema.pick({ assigneeId: true }), reply: scheduleSchema },
  cancelSchedule: { route: 'POST /schedules/:id/cancel', roles: MANAGER, params, reply: scheduleSchema },

  addInspection: { route: 'POST /inspections', roles: ['inspector', 'manager'], body: inspectionInputSchema, reply: inspectionSchema },
  getInspection: { route: 'GET /inspections/:id', roles: ROLES, params, reply: inspectionSchema },
  listInspections: { route: 'GET /inspections', roles: ROLES, query: pageQuerySchema.extend({ vehicleId: idSchema.optional() }), reply: pageOf(inspectionSchema) },

  addDefect: { route: 'POST /defects', roles: ROLES, body: defectInputSchema, reply: defectSchema },
  addDefectEvent: { route: 'POST /defects/:id/events', roles: ROLES, params, body: eventInputSchema, reply: defectSchema },
  defectFeed: { route: 'GET /defects', roles: ROLES, query: feedQuerySchema, reply: feedOf(defectSchema) },
  searchDefects: { route: 'GET /defects/search', roles: ROLES, query: pageQuerySchema.extend(defectFilterSchema.shape), reply: pageOf(defectSchema) },
  getDefect: { route: 'GET /defects/:id', roles: ROLES, params, reply: defectSchema },

  overview: { route: 'GET /reports/overview', roles: ROLES, reply: overviewSchema },
  monthReport: { route: 'GET /reports/month', roles: MANAGER, query: z.object({ ym: monthSchema }), reply: monthReportSchema },
  listEmailSchedules: { route: 'GET /email-schedules', roles: MANAGER, query: pageQuerySchema, reply: pageOf(emailScheduleSchema) },
  addEmailSchedule: { route: 'POST /email-schedules', roles: MANAGER, body: emailScheduleInputSchema, reply: emailScheduleSchema },
  updateEmailSchedule: { route: 'PUT /email-schedules/:id', roles: MANAGER, params, body: emailScheduleInputSchema.omit({ id: true }), reply: emailScheduleSchema },
  removeEmailSchedule: { route: 'DELETE /email-schedules/:id', roles: MANAGER, params, reply: okSchema },
  mailStatus: { route: 'GET /mail-status', roles: MANAGER, reply: z.object({ hasMailServer: z.boolean() }) },

  requestDeletion: { route: 'POST /deletion-requests', roles: ROLES, body: idParamsSchema, reply: deletionRequestSchema },
  listDeletionRequests: { route: 'GET /deletion-requests', roles: MANAGER, query: pageQuerySchema, reply: pageOf(deletionRequestSchema) },
  completeDeletion: { route: 'POST /deletion-requests/:id/complete', roles: MANAGER, params, reply: deletionRequestSchema },
} as const satisfies Record<string, Call>;

export type CallName = keyof typeof CALLS;

export const roleMayCall = (role: Role, name: CallName): boolean => {
  const { roles }: Call = CALLS[name];
  return roles === null || roles.includes(role);
};

type Parts<Name extends CallName> = Extract<keyof (typeof CALLS)[Name], 'params' | 'query' | 'body'>;

/** A call's arguments as a client gives them. */
export type CallInput<Name extends CallName> = { [Part in Parts<Name>]: z.input<(typeof CALLS)[Name][Part]> };

/** A call's arguments once they are checked and tidied. */
export type CallArguments<Name extends CallName> = {
  [Part in Parts<Name>]: z.output<(typeof CALLS)[Name][Part]>;
};

export type CallReply<Name extends CallName> = z.output<(typeof CALLS)[Name]['reply']>;

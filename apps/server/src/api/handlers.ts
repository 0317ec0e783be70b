import { OK } from '../services/change';
import { addDefect, addDefectEvent, getDefect, searchDefects } from '../services/defects';
import { completeDeletion, listDeletionRequests, requestDeletion } from '../services/deletion';
import { addDepot, listDepots, updateDepot } from '../services/depots';
import {
  addEmailSchedule,
  listEmailSchedules,
  removeEmailSchedule,
  updateEmailSchedule,
} from '../services/email-schedules';
import { defectFeed, scheduleFeed, vehicleFeed } from '../services/feeds';
import { addInspection, getInspection, listInspections } from '../services/inspections';
import { describeCaller, updateOrganisation } from '../services/organisations';
import { monthReport, overview } from '../services/reports';
import { addSchedules, callOffSchedule, reassignSchedule, searchSchedules } from '../services/schedules';
import { addUser, listUsers, removeUser, updateUser } from '../services/users';
import { removeVehicle, restoreVehicle } from '../services/vehicle-archive';
import { addVehicle, getVehicle, updateVehicle } from '../services/vehicles';
import { authHandlers } from './auth-handlers';
import { fileHandlers } from './file-handlers';
import type { Handlers } from './handler';

/** One for each route: a route without a handler, or a reply of the wrong shape, does not compile. */
export const HANDLERS: Handlers = {
  ...authHandlers,
  ...fileHandlers,
  health: ({ db }) => db.read(async () => OK),
  openApi: async (_backend, { request }) => request.server.swagger(),

  me: describeCaller,
  updateOrganisation: (caller, { body }) => updateOrganisation(caller, body),
  listUsers: (caller, { query }) => listUsers(caller, query),
  addUser: (caller, { body }) => addUser(caller, body),
  updateUser: (caller, { params, body }) => updateUser(caller, params.id, body),
  removeUser: (caller, { params }) => removeUser(caller, params.id),
  listDepots: (caller, { query }) => listDepots(caller, query),
  addDepot: (caller, { body }) => addDepot(caller, body),
  updateDepot: (caller, { params, body }) => updateDepot(caller, params.id, body),

  vehicleFeed: (caller, { query }) => vehicleFeed(caller, query),
  getVehicle: (caller, { params }) => getVehicle(caller, params.id),
  addVehicle: (caller, { body }) => addVehicle(caller, body),
  updateVehicle: (caller, { params, body }) => updateVehicle(caller, params.id, body),
  removeVehicle: (caller, { params }) => removeVehicle(caller, params.id),
  restoreVehicle: (caller, { params }) => restoreVehicle(caller, params.id),

  scheduleFeed: (caller, { query }) => scheduleFeed(caller, query),
  searchSchedules: (caller, { query }) => searchSchedules(caller, query),
  addSchedules: (caller, { body }) => addSchedules(caller, body.items),
  reassignSchedule: (caller, { params, body }) => reassignSchedule(caller, params.id, body.assigneeId),
  cancelSchedule: (caller, { params }) => callOffSchedule(caller, params.id),

  addInspection: (caller, { body }) => addInspection(caller, body),
  getInspection: (caller, { params }) => getInspection(caller, params.id),
  listInspections: (caller, { query }) => listInspections(caller, query),

  addDefect: (caller, { body }) => addDefect(caller, body),
  addDefectEvent: (caller, { params, body }) => addDefectEvent(caller, params.id, body),
  defectFeed: (caller, { query }) => defectFeed(caller, query),
  searchDefects: (caller, { query }) => searchDefects(caller, query),
  getDefect: (caller, { params }) => getDefect(caller, params.id),

  overview,
  monthReport: ({ backend, user }, { query }) => monthReport(backend, user.orgId, query.ym),
  listEmailSchedules: (caller, { query }) => listEmailSchedules(caller, query),
  addEmailSchedule: (caller, { body }) => addEmailSchedule(caller, body),
  updateEmailSchedule: (caller, { params, body }) => updateEmailSchedule(caller, params.id, body),
  removeEmailSchedule: (caller, { params }) => removeEmailSchedule(caller, params.id),
  mailStatus: async ({ backend }) => ({ hasMailServer: Boolean(backend.options.smtpUrl) }),

  requestDeletion: (caller, { body }) => requestDeletion(caller, body.id),
  listDeletionRequests: (caller, { query }) => listDeletionRequests(caller, query),
  completeDeletion: (caller, { params }) => completeDeletion(caller, params.id),
};

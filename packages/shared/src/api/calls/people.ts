import {
  ROLES,
  deletionRequestSchema,
  depotEditSchema,
  depotInputSchema,
  depotSchema,
  meSchema,
  organisationEditSchema,
  organisationSchema,
  successorsSchema,
  userEditSchema,
  userInputSchema,
  userListSchema,
  userSchema,
} from '../../types/people';
import { idParamsSchema, okSchema, pageOf, pageQuerySchema } from '../../types/transport';
import { MANAGER, params, type Call } from './call';

// prettier-ignore
export const peopleCalls = {
  me: { route: 'GET /me', roles: ROLES, reply: meSchema },
  updateOrganisation: { route: 'PUT /organisation', roles: MANAGER, body: organisationEditSchema, reply: organisationSchema },
  listUsers: { route: 'GET /users', roles: ROLES, query: userListSchema, reply: pageOf(userSchema) },
  addUser: { route: 'POST /users', roles: MANAGER, body: userInputSchema, reply: userSchema },
  updateUser: { route: 'PUT /users/:id', roles: MANAGER, params, body: userEditSchema, reply: userSchema },
  removeUser: { route: 'DELETE /users/:id', roles: MANAGER, params, query: successorsSchema, reply: okSchema },
  eraseUser: { route: 'POST /users/:id/erase', roles: MANAGER, params, reply: okSchema },
  listDepots: { route: 'GET /depots', roles: ROLES, query: pageQuerySchema, reply: pageOf(depotSchema) },
  addDepot: { route: 'POST /depots', roles: MANAGER, body: depotInputSchema, reply: depotSchema },
  updateDepot: { route: 'PUT /depots/:id', roles: MANAGER, params, body: depotEditSchema, reply: depotSchema },
  requestDeletion: { route: 'POST /deletion-requests', roles: ROLES, body: idParamsSchema, reply: deletionRequestSchema },
  listDeletionRequests: { route: 'GET /deletion-requests', roles: MANAGER, query: pageQuerySchema, reply: pageOf(deletionRequestSchema) },
  completeDeletion: { route: 'POST /deletion-requests/:id/complete', roles: MANAGER, params, reply: deletionRequestSchema },
} as const satisfies Record<string, Call>;

import { completeDeletion, eraseUser, listDeletionRequests, requestDeletion } from '../../services/deletion';
import { addDepot, listDepots, updateDepot } from '../../services/depots';
import { describeCaller, updateOrganisation } from '../../services/organisations';
import { addUser, listUsers, removeUser, updateUser } from '../../services/users';
import type { Handlers } from '../handler';

export const peopleHandlers = {
  me: describeCaller,
  updateOrganisation: (caller, { body }) => updateOrganisation(caller, body),
  listUsers: (caller, { query }) => listUsers(caller, query),
  addUser: (caller, { body }) => addUser(caller, body),
  updateUser: (caller, { params, body }) => updateUser(caller, params.id, body),
  removeUser: (caller, { params, query }) => removeUser(caller, params.id, query),
  eraseUser: (caller, { params }) => eraseUser(caller, params.id),
  listDepots: (caller, { query }) => listDepots(caller, query),
  addDepot: (caller, { body }) => addDepot(caller, body),
  updateDepot: (caller, { params, body }) => updateDepot(caller, params.id, body),
  requestDeletion: (caller, { body }) => requestDeletion(caller, body.id),
  listDeletionRequests: (caller, { query }) => listDeletionRequests(caller, query),
  completeDeletion: (caller, { params }) => completeDeletion(caller, params.id),
} satisfies Partial<Handlers>;

import {
  addSchedules,
  callOffSchedule,
  callOffSchedules,
  reassignSchedule,
  reassignSchedules,
  searchSchedules,
} from '../../services/schedules';
import type { Handlers } from '../handler';

export const scheduleHandlers = {
  searchSchedules: (caller, { query }) => searchSchedules(caller, query),
  addSchedules: (caller, { body }) => addSchedules(caller, body.items),
  reassignSchedule: (caller, { params, body }) => reassignSchedule(caller, params.id, body.assigneeId),
  cancelSchedule: (caller, { params }) => callOffSchedule(caller, params.id),
  reassignSchedules: (caller, { body }) => reassignSchedules(caller, body.ids, body.assigneeId),
  cancelSchedules: (caller, { body }) => callOffSchedules(caller, body.ids),
} satisfies Partial<Handlers>;

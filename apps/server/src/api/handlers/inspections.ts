import { addInspection, getInspection, listInspections } from '../../services/inspections';
import type { Handlers } from '../handler';

export const inspectionHandlers = {
  addInspection: (caller, { body }) => addInspection(caller, body),
  getInspection: (caller, { params }) => getInspection(caller, params.id),
  listInspections: (caller, { query }) => listInspections(caller, query),
} satisfies Partial<Handlers>;

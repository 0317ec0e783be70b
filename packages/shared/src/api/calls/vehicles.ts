import { ROLES } from '../../types/people';
import {
  vehicleEditSchema,
  vehicleInputSchema,
  vehicleRemovalSchema,
  vehicleSchema,
} from '../../types/vehicle';
import { foundVehiclesSchema, vehicleQuerySchema } from '../../types/vehicle-search';
import { MANAGER, params, type Call } from './call';

// prettier-ignore
export const vehicleCalls = {
  searchVehicles: { route: 'GET /vehicles/search', roles: ROLES, query: vehicleQuerySchema, reply: foundVehiclesSchema },
  getVehicle: { route: 'GET /vehicles/:id', roles: ROLES, params, reply: vehicleSchema },
  addVehicle: { route: 'POST /vehicles', roles: MANAGER, body: vehicleInputSchema, reply: vehicleSchema },
  updateVehicle: { route: 'PUT /vehicles/:id', roles: MANAGER, params, body: vehicleEditSchema, reply: vehicleSchema },
  removeVehicle: { route: 'DELETE /vehicles/:id', roles: MANAGER, params, reply: vehicleRemovalSchema },
  restoreVehicle: { route: 'POST /vehicles/:id/restore', roles: MANAGER, params, reply: vehicleSchema },
} as const satisfies Record<string, Call>;

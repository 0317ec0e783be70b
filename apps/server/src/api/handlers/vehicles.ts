import { removeVehicle, restoreVehicle } from '../../services/vehicle-archive';
import { addVehicle, getVehicle, updateVehicle } from '../../services/vehicles';
import type { Handlers } from '../handler';

export const vehicleHandlers = {
  getVehicle: (caller, { params }) => getVehicle(caller, params.id),
  addVehicle: (caller, { body }) => addVehicle(caller, body),
  updateVehicle: (caller, { params, body }) => updateVehicle(caller, params.id, body),
  removeVehicle: (caller, { params }) => removeVehicle(caller, params.id),
  restoreVehicle: (caller, { params }) => restoreVehicle(caller, params.id),
} satisfies Partial<Handlers>;

import { z } from 'zod';
import { idSchema, textSchema } from './common';
import { defectSchema } from './defect';
import { pageQuerySchema } from './transport';
import { vehicleSchema } from './vehicle';

/** "grounded" is "Do not drive". The others are the vehicle's colour, which is that of its worst tyre. */
export const vehicleStateSchema = z.enum(['grounded', 'fail', 'advisory']);

/** `after` is the number of vehicles to pass over. */
export const vehicleQuerySchema = pageQuerySchema.extend({
  q: textSchema(100).optional(),
  depotId: idSchema.optional(),
  archived: z.stringbool().default(false),
  state: vehicleStateSchema.optional(),
});
export type VehicleQuery = z.infer<typeof vehicleQuerySchema>;

/** With enough of its unresolved defects to give its state. */
const foundVehicleSchema = vehicleSchema.extend({
  unresolved: z.array(
    defectSchema.pick({ vehicleId: true, positionCode: true, status: true, severity: true }),
  ),
});
export type FoundVehicle = z.infer<typeof foundVehicleSchema>;

export const foundVehiclesSchema = z.object({
  items: z.array(foundVehicleSchema),
  next: z.string().nullable(),
  total: z.number(),
  /** Nothing matches `q`, and these are near misses. */
  isSimilar: z.boolean(),
});
export type FoundVehicles = z.infer<typeof foundVehiclesSchema>;

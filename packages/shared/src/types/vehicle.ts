import { z } from 'zod';
import { t } from '../i18n';
import { LIMITS } from '../limits';
import { axleOf, axlesOf } from '../rules/positions';
import { registrationKey, tidyRegistration } from '../rules/registration';
import { idSchema, textSchema, timeInputSchema, timeSchema } from './common';
import { listSchema } from './list';
import { positionCodeSchema, readingStatusSchema, targetPressureSchema } from './measures';
import { tyreStateSchema } from './tyre';

export const VEHICLE_TYPES = ['tractor', 'trailer', 'rigid', 'van', 'bus'] as const;
const vehicleTypeSchema = z.enum(VEHICLE_TYPES);
export type VehicleType = z.infer<typeof vehicleTypeSchema>;

export const registrationSchema = z
  .string(t('invalid.registrationLength'))
  .overwrite(tidyRegistration)
  .max(24, { abort: true, error: t('invalid.registrationLength') })
  .refine((text) => /^[\p{L}\p{N}]*$/u.test(registrationKey(text)), t('invalid.registrationCharacters'))
  .refine((text) => /^.{2,10}$/u.test(registrationKey(text)), t('invalid.registrationLength'));

const positionSchema = z.object({ code: positionCodeSchema, axle: z.int(), targetKpa: targetPressureSchema });
export type Position = z.infer<typeof positionSchema>;

/** The fields that a manager types or picks, before the axle pressures become positions. */
export const vehicleFieldsSchema = z.object({
  registration: registrationSchema,
  fleetNumber: textSchema(20).nullish(),
  depotId: z.guid(t('invalid.depot')).toLowerCase(),
  type: vehicleTypeSchema,
  layoutCode: z.string().regex(/^[24](-[24]){0,8}$/, { abort: true, error: t('invalid.layout') }),
});

const enteredSchema = vehicleFieldsSchema.extend({
  positions: listSchema(positionSchema, LIMITS.readingsPerInspection),
});
export type VehicleFields = z.infer<typeof enteredSchema>;
export type VehicleField = keyof VehicleFields;
/** Saving, comparing and merging all go by this list, so none of them can forget a field. */
export const VEHICLE_FIELDS = enteredSchema.keyof().options;

export const vehicleInputSchema = enteredSchema.extend({ id: idSchema, updatedAt: timeInputSchema }).refine(
  ({ layoutCode, positions }) =>
    positions.every(({ code, axle }) => axle === axleOf(code)) &&
    positions
      .map(({ code }) => code)
      .sort()
      .join() === axlesOf(layoutCode).flat().sort().join(),
  { path: ['positions'], error: t('invalid.positions') },
);
export type VehicleInput = z.infer<typeof vehicleInputSchema>;

/** A field that is left out is kept. */
export const vehicleEditSchema = enteredSchema
  .partial()
  .extend({ id: idSchema.optional(), updatedAt: timeInputSchema, baseUpdatedAt: timeInputSchema });
export type VehicleEdit = z.infer<typeof vehicleEditSchema>;

export const vehicleSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  depotId: idSchema,
  registration: z.string(),
  fleetNumber: z.string().nullable(),
  type: vehicleTypeSchema,
  layoutCode: z.string(),
  positions: z.array(z.object({ code: z.string(), axle: z.number(), targetKpa: z.number() })),
  archived: z.boolean(),
  /** Made for a report on an unknown registration, and not yet completed by a manager. */
  unlisted: z.boolean().default(false),
  updatedAt: timeSchema,
  tyres: z.array(tyreStateSchema),
  lastInspection: z
    .object({
      id: idSchema,
      finishedAt: timeSchema,
      inspectorId: idSchema,
      inspectorName: z.string(),
      worstStatus: readingStatusSchema.nullable(),
    })
    .nullable(),
  /** The latest odometer reading, and when it was taken. */
  odometerKm: z.number().nullable(),
  odometerAt: timeSchema.nullable(),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

/** A vehicle with history is archived. One without is deleted. */
export const vehicleRemovalSchema = z.object({ id: idSchema, archived: z.boolean() });

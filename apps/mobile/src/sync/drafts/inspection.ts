import { pressureUnitSchema, tagSchema } from '@fleet-tyres/shared';
import { z } from 'zod';
import { coordinatesSchema, draftFields } from './fields';

const text = z.string();

/** One tyre as it was typed. */
const readingDraftSchema = z.object({
  id: text,
  position: z.object({ code: text, axle: z.number(), targetKpa: z.number() }),
  treads: z.tuple([text, text, text]),
  pressure: text,
  /** The unit that `pressure` was typed in, which the unit switch never changes. */
  pressureUnit: pressureUnitSchema,
  /** The inspector has confirmed a pressure that looked like another unit. */
  isPressureConfirmed: z.boolean(),
  tags: z.array(tagSchema),
  photoIds: z.array(text),
  removed: z.boolean(),
  removedTread: text,
});
export type ReadingDraft = z.infer<typeof readingDraftSchema>;

export const inspectionDraftSchema = z.object({
  ...draftFields,
  kind: z.literal('inspection'),
  vehicleId: text,
  registration: text,
  layoutCode: text,
  scheduleId: text.nullable(),
  startedAt: text,
  odometer: text,
  /** The inspector has confirmed an odometer below the previous one. */
  isOdometerConfirmed: z.boolean(),
  fix: coordinatesSchema.nullable(),
  unit: pressureUnitSchema,
  isSameTread: z.boolean(),
  /** 0 is the odometer, then one step for each reading, then the summary. */
  step: z.number(),
  /** In walking order. */
  readings: z.array(readingDraftSchema),
});
export type InspectionDraft = z.infer<typeof inspectionDraftSchema>;

import { pressureUnitSchema, tagSchema } from '@fleet-tyres/shared';
import { z } from 'zod';
import { coordinatesSchema, draftFields } from './fields';

const text = z.string();
const treads = z.tuple([text, text, text]);

/** One tyre as it was typed. */
const readingDraftSchema = z.object({
  id: text,
  position: z.object({ code: text, axle: z.number(), targetKpa: z.number() }),
  treads,
  /** The three as they were before "Same for all three", which gives them back when it is turned off. */
  ownTreads: treads.nullable().default(null),
  /** The inspector has confirmed a tread well above the last one. */
  isTreadConfirmed: z.boolean().default(false),
  pressure: text,
  /** The unit that `pressure` was typed in, which the unit switch leaves alone once it is a pressure. */
  pressureUnit: pressureUnitSchema,
  /** The inspector has confirmed a pressure that looked like another unit. */
  isPressureConfirmed: z.boolean(),
  tags: z.array(tagSchema),
  photoIds: z.array(text),
  rings: z.array(z.object({ photoId: text, x: z.number(), y: z.number() })).default([]),
  removed: z.boolean(),
  removedTread: text,
  /** When a tread was last typed. */
  readAt: text.nullable().default(null),
  /** When a failure was last found. It dates the reading only for as long as that fails. */
  failedAt: text.nullable().default(null),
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
  /** The inspector has confirmed an odometer below the previous one, or far above it. */
  isOdometerConfirmed: z.boolean(),
  fix: coordinatesSchema.nullable(),
  unit: pressureUnitSchema,
  isSameTread: z.boolean(),
  /** What a manager changed under this draft, until the inspector has dismissed the news. */
  vehicleChange: z.enum(['layout', 'targets']).nullable().default(null),
  /** 0 is the odometer, then one step for each reading, then the summary. */
  step: z.number(),
  /** In walking order. */
  readings: z.array(readingDraftSchema),
});
export type InspectionDraft = z.infer<typeof inspectionDraftSchema>;

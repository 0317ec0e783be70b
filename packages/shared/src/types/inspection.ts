import { z } from 'zod';
import { t } from '../i18n';
import { LIMITS } from '../limits';
import { coordinateFields, idListSchema, idSchema, isDistinct, timeInputSchema, timeSchema } from './common';
import { listSchema } from './list';
import {
  odometerSchema,
  positionCodeSchema,
  pressureSchema,
  readingStatusSchema,
  tagSchema,
  targetPressureSchema,
  treadSchema,
  treadsSchema,
} from './measures';
import { ringListSchema, ringSchema } from './ring';

/** Room for every tag, and for repeats of them. */
const MOST_TAGS = 50;

const readingInputSchema = z
  .object({
    id: idSchema,
    positionCode: positionCodeSchema,
    treadMm: treadsSchema.nullish(),
    pressureKpa: pressureSchema.nullish(),
    targetKpa: targetPressureSchema,
    tags: listSchema(tagSchema, MOST_TAGS)
      .overwrite((tags) => [...new Set(tags)])
      .default([]),
    photoIds: idListSchema(LIMITS.photosPerReading),
    rings: ringListSchema(LIMITS.photosPerReading).nullish(),
    removed: z.boolean().default(false),
    removedTreadMm: treadSchema.nullish(),
    readAt: timeInputSchema.nullish(),
  })
  .refine(({ treadMm, tags }) => Boolean(treadMm) || tags.includes('not accessible'), {
    path: ['treadMm'],
    error: t('invalid.treadMissing'),
  });
export type ReadingInput = z.infer<typeof readingInputSchema>;

export const inspectionInputSchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  scheduleId: idSchema.nullish(),
  startedAt: timeInputSchema,
  finishedAt: timeInputSchema,
  odometerKm: odometerSchema.nullish(),
  ...coordinateFields,
  accuracyM: z.number().min(0).nullish(),
  readings: listSchema(readingInputSchema, LIMITS.readingsPerInspection)
    .refine((readings) => readings.length > 0, t('invalid.required'))
    .refine((readings) => isDistinct(readings.map(({ positionCode }) => positionCode)), t('invalid.repeated'))
    .refine((readings) => isDistinct(readings.map(({ id }) => id)), t('invalid.repeated')),
});
export type InspectionInput = z.infer<typeof inspectionInputSchema>;

const readingSchema = z.object({
  id: idSchema,
  inspectionId: idSchema,
  positionCode: z.string(),
  treadMm: treadsSchema.nullable(),
  pressureKpa: z.number().nullable(),
  targetKpa: z.number(),
  tags: z.array(tagSchema),
  photoIds: z.array(idSchema),
  rings: z.array(ringSchema).default([]),
  removed: z.boolean(),
  removedTreadMm: z.number().nullable(),
  /** When this tyre was read. Where that is not known, the inspection's `finishedAt` stands for it. */
  readAt: timeSchema.nullable().default(null),
  status: readingStatusSchema.nullable(),
  /** Why it has that status, in words, under the limits of its day. */
  reasons: z.array(z.string()),
  /** The defect that a failed reading raised or was added to. */
  defectId: idSchema.nullable(),
});
export type Reading = z.infer<typeof readingSchema>;

export const inspectionSchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  registration: z.string(),
  scheduleId: idSchema.nullable(),
  inspectorId: idSchema,
  inspectorName: z.string(),
  startedAt: timeSchema,
  finishedAt: timeSchema,
  /** What the phone's clock said, where that was not believable and was replaced. */
  originalStartedAt: z.string().nullable(),
  originalFinishedAt: z.string().nullable(),
  odometerKm: z.number().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable(),
  /** "submitted" while only the phone has it. */
  status: z.enum(['submitted', 'synced']),
  worstStatus: readingStatusSchema.nullable(),
  readings: z.array(readingSchema),
});
export type Inspection = z.infer<typeof inspectionSchema>;

import { z } from 'zod';
import { readingStatusSchema, tagSchema } from './measures';
import { repairOutcomeSchema } from './repair';

const figuresSchema = z.object({
  readAt: z.string(),
  /** Null for a tyre that was replaced and not measured. */
  status: readingStatusSchema.nullable(),
  treadMm: z.tuple([z.number(), z.number(), z.number()]).nullable(),
  pressureKpa: z.number().nullable(),
  tags: z.array(tagSchema),
  /** The inspection marked the tyre as removed, so another is on now. */
  removed: z.boolean().optional(),
});
export type TyreFigures = z.infer<typeof figuresSchema>;

/** What is known of the tyre at a position: its last measured reading, or the figures of a later repair. */
export const tyreStateSchema = figuresSchema.extend({
  positionCode: z.string(),
  /** The inspection that last read this position. */
  inspectionId: z.string().nullable(),
  /** When a defect on this tyre was last resolved, if that was after the reading. */
  repairedAt: z.string().nullable(),
  /** Present when the figures come from a repair. */
  refit: z
    .object({
      defectId: z.string(),
      /** "replaced" if any repair since the reading replaced the tyre. */
      outcome: repairOutcomeSchema,
      dateCode: z.string().nullable(),
      /** The inspection's figures, which come back if the defect is reopened. */
      lastReading: figuresSchema.nullable(),
    })
    .optional(),
});
export type TyreState = z.infer<typeof tyreStateSchema>;

import { z } from 'zod';
import { readingStatusSchema, tagSchema } from './measures';

/** A tyre's last measured reading. */
export const tyreStateSchema = z.object({
  positionCode: z.string(),
  inspectionId: z.string(),
  readAt: z.string(),
  status: readingStatusSchema,
  treadMm: z.tuple([z.number(), z.number(), z.number()]).nullable(),
  pressureKpa: z.number().nullable(),
  tags: z.array(tagSchema),
  /** When a defect on this tyre was last resolved, if that was after the reading. */
  repairedAt: z.string().nullable(),
});
export type TyreState = z.infer<typeof tyreStateSchema>;

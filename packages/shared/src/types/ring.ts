import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { idSchema } from './common';
import { listSchema } from './list';

const fractionSchema = z.number().min(0).max(1);

/** Where the damage is in a photo, as fractions of its width and height from the top left. */
export const ringSchema = z.object({ photoId: idSchema, x: fractionSchema, y: fractionSchema });
export type Ring = z.infer<typeof ringSchema>;

/** The rings sent with up to `max` photos. A photo has one, so only its first is kept. */
export const ringListSchema = (max: number): z.ZodType<Ring[], Ring[]> =>
  listSchema(ringSchema, max).overwrite((rings) => uniqBy(rings, ({ photoId }) => photoId));

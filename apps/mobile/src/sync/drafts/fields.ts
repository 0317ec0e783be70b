import { z } from 'zod';

export const coordinatesSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  accuracyM: z.number().nullable(),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

export const draftFields = {
  id: z.string(),
  /** Set while the camera is open, so that a photo can be recovered if Android ends the app. */
  isAwaitingPhoto: z.boolean(),
  /** Its form is on the screen. If this is set at launch, the user was interrupted. */
  isOpen: z.boolean().optional(),
  startedAt: z.string().optional(),
};

import { actionEntrySchema } from '@fleet-tyres/shared';
import { z } from 'zod';
import { draftFields } from './fields';

export const actionDraftSchema = actionEntrySchema.extend({
  ...draftFields,
  kind: z.literal('action'),
  defectId: z.string(),
  /** Its defect can leave the phone before the draft is finished. */
  registration: z.string().optional(),
  /** The server's copy of the defect, as the user last saw it on this form. */
  revision: z.number(),
  seenEventId: z.string().nullish(),
  seenFindings: z.string().nullish(),
});
export type ActionDraft = z.infer<typeof actionDraftSchema>;

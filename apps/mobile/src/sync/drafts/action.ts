import { DEFECT_ACTIONS } from '@fleet-tyres/shared';
import { z } from 'zod';
import { draftFields } from './fields';

export const actionDraftSchema = z.object({
  ...draftFields,
  kind: z.literal('action'),
  defectId: z.string(),
  action: z.enum(DEFECT_ACTIONS),
  /** The defect's revision when the form was opened. */
  revision: z.number(),
  note: z.string(),
  photoIds: z.array(z.string()),
});
export type ActionDraft = z.infer<typeof actionDraftSchema>;

import { CATEGORIES, severitySchema } from '@fleet-tyres/shared';
import { z } from 'zod';
import { coordinatesSchema, draftFields } from './fields';

export const defectDraftSchema = z.object({
  ...draftFields,
  kind: z.literal('defect'),
  vehicleId: z.string().nullable(),
  inspectionId: z.string().nullable(),
  positionCode: z.string().nullable(),
  category: z.enum(CATEGORIES).nullable(),
  severity: severitySchema.nullable(),
  description: z.string(),
  photoIds: z.array(z.string()),
  fix: coordinatesSchema.nullable(),
});
export type DefectDraft = z.infer<typeof defectDraftSchema>;

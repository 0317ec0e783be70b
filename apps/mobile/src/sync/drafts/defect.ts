import { CATEGORIES, commonFaultSchema, ringSchema, severitySchema } from '@fleet-tyres/shared';
import { z } from 'zod';
import { coordinatesSchema, draftFields } from './fields';

export const defectDraftSchema = z.object({
  ...draftFields,
  kind: z.literal('defect'),
  vehicleId: z.string().nullable(),
  /** As it was when the vehicle was chosen. With no `vehicleId`, it was typed for one that is not listed. */
  registration: z.string().nullable().default(null),
  inspectionId: z.string().nullable(),
  positionCode: z.string().nullable(),
  fault: commonFaultSchema.nullable().default(null),
  category: z.enum(CATEGORIES).nullable(),
  severity: severitySchema.nullable(),
  /** The severity came with the fault and was not chosen by hand, so another fault may replace it. */
  isSeveritySuggested: z.boolean().default(false),
  description: z.string(),
  photoIds: z.array(z.string()),
  rings: z.array(ringSchema).default([]),
  fix: coordinatesSchema.nullable(),
});
export type DefectDraft = z.infer<typeof defectDraftSchema>;

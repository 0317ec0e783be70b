import {
  CATEGORIES,
  DEFECT_ACTIONS,
  pressureUnitSchema,
  severitySchema,
  tagSchema,
} from '@fleet-tyres/shared';
import { z } from 'zod';
import type { Draft } from '../drafts';

const text = z.string();
const photoIds = z.array(text);
const fix = z.object({ lat: z.number(), lng: z.number(), accuracyM: z.number().nullable() }).nullable();
const base = { id: text, isAwaitingPhoto: z.boolean() };

const readingSchema = z.looseObject({
  id: text,
  position: z.object({ code: text, axle: z.number(), targetKpa: z.number() }),
  treads: z.tuple([text, text, text]),
  pressure: text,
  pressureUnit: pressureUnitSchema,
  isPressureConfirmed: z.boolean(),
  tags: z.array(tagSchema),
  photoIds,
  removed: z.boolean(),
  removedTread: text,
});

/** Shape only: a draft holds whatever was typed, valid or not. */
export const draftSchema: z.ZodType<Draft> = z.discriminatedUnion('kind', [
  z.looseObject({
    ...base,
    kind: z.literal('defect'),
    vehicleId: text.nullable(),
    inspectionId: text.nullable(),
    positionCode: text.nullable(),
    category: z.enum(CATEGORIES).nullable(),
    severity: severitySchema.nullable(),
    description: text,
    photoIds,
    fix,
  }),
  z.looseObject({
    ...base,
    kind: z.literal('action'),
    defectId: text,
    action: z.enum(DEFECT_ACTIONS),
    revision: z.number(),
    note: text,
    photoIds,
  }),
  z.looseObject({
    ...base,
    kind: z.literal('inspection'),
    vehicleId: text,
    registration: text,
    layoutCode: text,
    scheduleId: text.nullable(),
    startedAt: text,
    odometer: text,
    isOdometerConfirmed: z.boolean(),
    fix,
    unit: pressureUnitSchema,
    isSameTread: z.boolean(),
    step: z.number(),
    readings: z.array(readingSchema),
  }),
]);

export const photosOfDraft = (draft: Draft): string[] =>
  draft.kind === 'inspection' ? draft.readings.flatMap((reading) => reading.photoIds) : draft.photoIds;

import { z } from 'zod';
import { t } from '../i18n';
import { LIMITS } from '../limits';
import {
  coordinateFields,
  countCharacters,
  idListSchema,
  idSchema,
  textSchema,
  timeInputSchema,
  timeSchema,
} from './common';
import { positionCodeSchema } from './measures';
import { commaListOf } from './transport';

export const CATEGORIES = ['tread', 'pressure', 'damage', 'valve', 'wheel', 'other'] as const;
const categorySchema = z.enum(CATEGORIES, t('invalid.category'));
export type Category = z.infer<typeof categorySchema>;

/** From least to most serious. */
export const SEVERITIES = ['low', 'medium', 'high', 'critical'] as const;
export const severitySchema = z.enum(SEVERITIES, t('invalid.severity'));
export type Severity = z.infer<typeof severitySchema>;

export const DEFECT_STATUSES = ['open', 'acknowledged', 'resolved', 'rejected'] as const;
const defectStatusSchema = z.enum(DEFECT_STATUSES);
export type DefectStatus = z.infer<typeof defectStatusSchema>;

export const DEFECT_ACTIONS = ['acknowledge', 'resolve', 'reopen', 'reject', 'note'] as const;
export type DefectAction = (typeof DEFECT_ACTIONS)[number];

/** What the defect form asks for. */
export const defectFieldsSchema = z.object({
  vehicleId: z.guid(t('invalid.vehicle')).toLowerCase(),
  positionCode: positionCodeSchema.nullish(),
  category: categorySchema,
  severity: severitySchema,
  description: textSchema(LIMITS.noteLength).nullish(),
  photoIds: idListSchema(LIMITS.photosPerDefect),
});

export const defectInputSchema = defectFieldsSchema.extend({
  id: idSchema,
  inspectionId: idSchema.nullish(),
  raisedAt: timeInputSchema,
  ...coordinateFields,
});
export type DefectInput = z.infer<typeof defectInputSchema>;

/** What the form for an action asks for. */
export const eventFieldsSchema = z
  .object({
    action: z.enum(DEFECT_ACTIONS),
    note: textSchema(LIMITS.noteLength).nullish(),
    photoIds: idListSchema(LIMITS.photosPerDefect),
  })
  .refine(
    ({ action, note }) => action !== 'resolve' || countCharacters(note ?? '') >= LIMITS.repairNoteMinLength,
    {
      path: ['note'],
      error: t('invalid.repairNote'),
    },
  )
  .refine(({ action, note }) => action !== 'reject' || Boolean(note), {
    path: ['note'],
    error: t('invalid.rejectReason'),
  })
  .refine(({ action, note, photoIds }) => action !== 'note' || Boolean(note) || photoIds.length > 0, {
    path: ['note'],
    error: t('invalid.emptyNote'),
  });

export const eventInputSchema = eventFieldsSchema.safeExtend({
  id: idSchema,
  at: timeInputSchema,
  /** The defect's revision as its author saw it. */
  revision: z.int32().min(0),
});
export type EventInput = z.infer<typeof eventInputSchema>;

const defectEventSchema = z.object({
  id: idSchema,
  at: timeSchema,
  /** What the phone's clock said, where that was not believable and was replaced. */
  originalAt: z.string().nullable(),
  userId: idSchema,
  userName: z.string(),
  action: z.enum(['raise', 'seen_again', ...DEFECT_ACTIONS]),
  note: z.string().nullable(),
  photoIds: z.array(idSchema),
  revision: z.number(),
  applied: z.boolean(),
  /** The inspection behind a `seen_again`. */
  inspectionId: idSchema.nullable(),
});
export type DefectEvent = z.infer<typeof defectEventSchema>;

export const defectSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  reference: z.string(),
  vehicleId: idSchema,
  registration: z.string(),
  inspectionId: idSchema.nullable(),
  /** Raised by a failed reading, not by hand. */
  automatic: z.boolean(),
  positionCode: z.string().nullable(),
  category: categorySchema,
  severity: severitySchema,
  description: z.string(),
  photoIds: z.array(idSchema),
  /** Photos of the report or its history that have not reached the server yet. */
  pendingPhotoIds: z.array(idSchema),
  status: defectStatusSchema,
  revision: z.number(),
  raisedBy: idSchema,
  raisedAt: timeSchema,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  resolvedBy: idSchema.nullable(),
  resolvedAt: timeSchema.nullable(),
  repairNote: z.string().nullable(),
  /** In arrival order. The first is the `raise`. */
  events: z.array(defectEventSchema),
});
export type Defect = z.infer<typeof defectSchema>;

export const defectFilterSchema = z.object({
  status: commaListOf(defectStatusSchema).optional(),
  severity: commaListOf(severitySchema).optional(),
  vehicleId: idSchema.optional(),
  depotId: idSchema.optional(),
  /** Only those that this user raised or found again. */
  reportedBy: idSchema.optional(),
});
export type DefectFilter = z.infer<typeof defectFilterSchema>;

export const photoReceiptSchema = z.object({ id: idSchema, remoteKey: z.string() });
export type PhotoReceipt = z.infer<typeof photoReceiptSchema>;

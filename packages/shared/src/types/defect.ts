import { z } from 'zod';
import { t } from '../i18n';
import { dateSchema, idSchema, textSchema, timeSchema } from './common';
import { repairSchema } from './repair';
import { ringSchema } from './ring';
import { commaListOf } from './transport';

export const CATEGORIES = ['tread', 'pressure', 'damage', 'valve', 'wheel', 'other'] as const;
export const categorySchema = z.enum(CATEGORIES, t('invalid.category'));
export type Category = z.infer<typeof categorySchema>;

/** From least to most serious. */
export const SEVERITIES = ['low', 'medium', 'high', 'critical'] as const;
export const severitySchema = z.enum(SEVERITIES, t('invalid.severity'));
export type Severity = z.infer<typeof severitySchema>;

/** In the order that the form offers them. */
export const COMMON_FAULTS = [
  'cut',
  'bulge',
  'cordShowing',
  'flat',
  'lowPressure',
  'wornTread',
  'objectInTyre',
  'leakingValve',
  'looseWheelNut',
  'other',
] as const;
export const commonFaultSchema = z.enum(COMMON_FAULTS);
export type CommonFault = z.infer<typeof commonFaultSchema>;

export const DEFECT_STATUSES = ['open', 'acknowledged', 'resolved', 'rejected'] as const;
const defectStatusSchema = z.enum(DEFECT_STATUSES);
export type DefectStatus = z.infer<typeof defectStatusSchema>;

export const DEFECT_ACTIONS = [
  'acknowledge',
  'resolve',
  'reopen',
  'reject',
  'assign',
  'wait',
  'amend',
  'note',
] as const;
export type DefectAction = (typeof DEFECT_ACTIONS)[number];

export const WAIT_REASONS = ['parts', 'contractor', 'vehicle'] as const;
export const waitReasonSchema = z.enum(WAIT_REASONS, t('invalid.waitingFor'));
export type WaitReason = z.infer<typeof waitReasonSchema>;

/** Something wrong that an inspection found, or that came with a duplicate. */
const defectCauseSchema = z.object({
  fault: commonFaultSchema.nullable(),
  severity: severitySchema,
  text: z.string(),
  /** When it was last found. */
  at: timeSchema,
});
export type DefectCause = z.infer<typeof defectCauseSchema>;

const changesSchema = z
  .object({
    severity: severitySchema,
    category: categorySchema,
    positionCode: z.string().nullable(),
    vehicleId: idSchema,
    /** Goes with `vehicleId`. */
    registration: z.string(),
    /** Goes with `category`: a new category drops a common fault that is not of it. */
    fault: commonFaultSchema.nullable(),
  })
  .partial();

const defectEventSchema = z.object({
  id: idSchema,
  at: timeSchema,
  /** What the phone's clock said, where that was not believable and was replaced. */
  originalAt: z.string().nullable(),
  userId: idSchema,
  userName: z.string(),
  action: z.enum(['raise', 'seen_again', 'merged', ...DEFECT_ACTIONS]),
  note: z.string().nullable(),
  photoIds: z.array(idSchema),
  revision: z.number(),
  applied: z.boolean(),
  /** The inspection behind a `seen_again`. */
  inspectionId: idSchema.nullable(),

  // The rest are present only on the events that they concern.
  seenEventId: idSchema.optional(),
  seenFindings: idSchema.optional(),
  repair: repairSchema.optional(),
  duplicateOf: idSchema.optional(),
  /** What an `amend` asked for, or the severity that a `seen_again` or `merged` brought. */
  changes: changesSchema.optional(),
  /** The earlier values of the fields that it did change. */
  previous: changesSchema.optional(),
  assigneeId: idSchema.nullish(),
  assigneeName: z.string().nullish(),
  waitingFor: waitReasonSchema.nullish(),
  /** The duplicate behind a `merged`. Also links a rise that came too late and the `raise` that it led to. */
  relatedDefectId: idSchema.optional(),
  /** It raised the severity, added a cause or took in a duplicate. */
  worsened: z.boolean().optional(),
  /** It was meant as a rise, and found the defect that serious already. */
  reaffirmed: z.boolean().optional(),
  /** Why it, or a part of an `amend`, did not apply, and the event that stood in its way. */
  conflict: z
    .object({
      reason: z.enum(['status', 'unseen', 'stillFails', 'noOriginal', 'staysOnVehicle']),
      eventId: idSchema.optional(),
    })
    .optional(),
});
export type DefectEvent = z.infer<typeof defectEventSchema>;
export type Conflict = NonNullable<DefectEvent['conflict']>;

export const defectSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  reference: z.string(),
  vehicleId: idSchema,
  registration: z.string(),
  fleetNumber: z.string().nullable().default(null),
  depotId: idSchema.nullable().default(null),
  depotName: z.string().nullable().default(null),
  /** The vehicle's layout, which says whether the tyre is a single or one of twins. */
  layoutCode: z.string().nullable().default(null),
  inspectionId: idSchema.nullable(),
  /** Raised by a failed reading, not by hand. */
  automatic: z.boolean(),
  positionCode: z.string().nullable(),
  category: categorySchema,
  severity: severitySchema,
  /** The common fault that the reporter chose. */
  fault: commonFaultSchema.nullable().default(null),
  description: z.string(),
  /** Worst first. `defectSummary` puts these and the report into words. */
  causes: z.array(defectCauseSchema).default([]),
  photoIds: z.array(idSchema),
  /** Photos of the report or its history that have not reached the server yet. */
  pendingPhotoIds: z.array(idSchema),
  /** For the photos of the report and of its history. */
  rings: z.array(ringSchema).default([]),
  status: defectStatusSchema,
  revision: z.number(),
  raisedBy: idSchema,
  raisedAt: timeSchema,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  assigneeId: idSchema.nullable().default(null),
  assigneeName: z.string().nullable().default(null),
  waitingFor: waitReasonSchema.nullable().default(null),
  resolvedBy: idSchema.nullable(),
  resolvedAt: timeSchema.nullable(),
  repairNote: z.string().nullable(),
  repair: repairSchema.nullable().default(null),
  duplicateOf: idSchema.nullable().default(null),
  /** In arrival order. The first is the `raise`. */
  events: z.array(defectEventSchema),
  /** Marks the answer to an event on a defect that its author may not see. Only `id` and that event are real. */
  withheld: z.boolean().optional(),
});
export type Defect = z.infer<typeof defectSchema>;

export const defectFilterSchema = z.object({
  status: commaListOf(defectStatusSchema).optional(),
  severity: commaListOf(severitySchema).optional(),
  vehicleId: idSchema.optional(),
  depotId: idSchema.optional(),
  /** Only those that this user raised or found again. */
  reportedBy: idSchema.optional(),
  /** Who holds it, or "none". */
  assigneeId: z.union([idSchema, z.literal('none')], t('invalid.holder')).optional(),
  /** All or part of a reference, registration or fleet number. */
  q: textSchema(40).optional(),
  /** The first and last day raised, in the organisation's time zone. */
  from: dateSchema.optional(),
  to: dateSchema.optional(),
});
export type DefectFilter = z.infer<typeof defectFilterSchema>;

export const photoReceiptSchema = z.object({ id: idSchema, remoteKey: z.string() });
export type PhotoReceipt = z.infer<typeof photoReceiptSchema>;

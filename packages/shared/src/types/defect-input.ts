/** What people send: a report, and an action on one. */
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
} from './common';
import {
  DEFECT_ACTIONS,
  categorySchema,
  commonFaultSchema,
  severitySchema,
  waitReasonSchema,
} from './defect';
import { positionCodeSchema } from './measures';
import { repairInputSchema } from './repair';
import { ringListSchema } from './ring';
import { registrationSchema } from './vehicle';

const vehicleIdSchema = z.guid(t('invalid.vehicle')).toLowerCase();

const photoFields = {
  photoIds: idListSchema(LIMITS.photosPerDefect),
  rings: ringListSchema(LIMITS.photosPerDefect).nullish(),
};

/** What the defect form asks for. */
export const defectFieldsSchema = z
  .object({
    vehicleId: vehicleIdSchema.nullish(),
    /** Stands in for `vehicleId`, for a vehicle that may not be listed. */
    registration: registrationSchema.nullish(),
    positionCode: positionCodeSchema.nullish(),
    fault: commonFaultSchema.nullish(),
    category: categorySchema,
    severity: severitySchema,
    description: textSchema(LIMITS.noteLength).nullish(),
    ...photoFields,
  })
  .refine(({ vehicleId, registration }) => Boolean(vehicleId ?? registration), {
    path: ['vehicleId'],
    error: t('invalid.vehicle'),
    // Checked even when other fields are wrong, so that a form shows all its errors at once.
    when: ({ value }) => typeof value === 'object' && value !== null,
  });

export const defectInputSchema = defectFieldsSchema.safeExtend({
  id: idSchema,
  inspectionId: idSchema.nullish(),
  raisedAt: timeInputSchema,
  ...coordinateFields,
});
export type DefectInput = z.infer<typeof defectInputSchema>;

const amendmentSchema = z.object({
  severity: severitySchema.nullish(),
  category: categorySchema.nullish(),
  /** Null takes the defect off its tyre. */
  positionCode: positionCodeSchema.nullish(),
  vehicleId: vehicleIdSchema.nullish(),
});
export type Amendment = z.infer<typeof amendmentSchema>;

const changesSomething = ({ severity, category, vehicleId, positionCode }: Amendment): boolean =>
  Boolean(severity ?? category ?? vehicleId) || positionCode !== undefined;

/** What the form for an action asks for. An action ignores the fields of the others. */
export const eventFieldsSchema = z
  .object({
    action: z.enum(DEFECT_ACTIONS),
    note: textSchema(LIMITS.noteLength).nullish(),
    ...photoFields,
    repair: repairInputSchema.nullish(),
    /** A `reject` without it means that the defect was raised in error. */
    duplicateOf: idSchema.nullish(),
    changes: amendmentSchema.nullish(),
    assigneeId: idSchema.nullish(),
    waitingFor: waitReasonSchema.nullish(),
  })
  .superRefine(({ action, note, photoIds, changes }, context) => {
    const refuse = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (action === 'resolve' && countCharacters(note ?? '') < LIMITS.repairNoteMinLength)
      refuse('note', t('invalid.repairNote'));
    if (action === 'amend' && !changesSomething(changes ?? {})) refuse('changes', t('invalid.noChange'));
    if ((action === 'reject' || action === 'amend') && !note) refuse('note', t('invalid.rejectReason'));
    if (action === 'note' && !note && photoIds.length === 0) refuse('note', t('invalid.emptyNote'));
  });

export const eventInputSchema = eventFieldsSchema.safeExtend({
  id: idSchema,
  at: timeInputSchema,
  /** The defect's revision and last event, as its author last had them from the server. */
  revision: z.int32().min(0),
  seenEventId: idSchema.nullish(),
  /** Stands for the findings up to that event, which a restore can change. */
  seenFindings: idSchema.nullish(),
});
export type EventInput = z.infer<typeof eventInputSchema>;

import { z } from 'zod';
import { t } from '../i18n';
import { LIMITS } from '../limits';
import { dateSchema, idSchema, isDistinct, monthSchema } from './common';
import { listSchema } from './list';
import { pageQuerySchema } from './transport';

export const repeatDaysSchema = z
  .number(t('invalid.repeatDays'))
  .int(t('invalid.repeatDays'))
  .min(1, t('invalid.repeatDays'))
  .max(LIMITS.repeatDays, t('invalid.repeatDays'));

export const scheduleInputSchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  dueDate: dateSchema,
  assigneeId: z.guid(t('invalid.assignee')).toLowerCase(),
  repeatDays: repeatDaysSchema.nullish(),
});
export type ScheduleInput = z.infer<typeof scheduleInputSchema>;

export const scheduleBatchSchema = z.object({
  items: listSchema(scheduleInputSchema, LIMITS.schedulesPerCall)
    .refine((items) => items.length > 0, t('invalid.vehicle'))
    .refine((items) => isDistinct(items.map(({ id }) => id)), t('invalid.repeated')),
});

export const scheduleIdsSchema = z.object({ ids: listSchema(idSchema, LIMITS.schedulesPerCall) });

export const scheduleSchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  registration: z.string(),
  dueDate: z.iso.date(),
  assigneeId: idSchema,
  repeatDays: z.number().nullable(),
  /** The first date of its series. */
  seriesStart: z.iso.date().nullable().default(null),
  /** Set where one record stands for a long run of missed dates, from `dueDate` to this one. */
  missedUntil: z.iso.date().nullable().default(null),
  status: z.enum(['open', 'done', 'cancelled']),
  inspectionId: idSchema.nullable(),
  cancelReason: z.enum(['missed', 'manager', 'archived']).nullable(),
  /** The day on which it was done or cancelled. */
  closedOn: z.iso.date().nullable(),
  /** Only in the reply to adding it: nothing was stored, because that schedule has the date already. */
  duplicateOf: idSchema.optional(),
});
export type Schedule = z.infer<typeof scheduleSchema>;

export const SCHEDULE_VIEWS = ['overdue', 'this_week', 'open', 'done', 'cancelled'] as const;
export type ScheduleView = (typeof SCHEDULE_VIEWS)[number];

export const scheduleSearchSchema = pageQuerySchema.extend({
  view: z.enum(SCHEDULE_VIEWS).optional(),
  /** Only those due in this month. */
  ym: monthSchema.optional(),
  vehicleId: idSchema.optional(),
  assigneeId: idSchema.optional(),
  depotId: idSchema.optional(),
});

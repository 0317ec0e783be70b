import { z } from 'zod';
import { t } from '../i18n';
import { LIMITS } from '../limits';
import { dateSchema, idSchema, isDistinct, monthSchema } from './common';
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
  items: z
    .array(scheduleInputSchema)
    .min(1, t('invalid.vehicle'))
    .max(LIMITS.schedulesPerCall, t('invalid.tooMany', { max: LIMITS.schedulesPerCall }))
    .refine((items) => isDistinct(items.map(({ id }) => id)), t('invalid.repeated')),
});

export const scheduleSchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  registration: z.string(),
  dueDate: z.iso.date(),
  assigneeId: idSchema,
  repeatDays: z.number().nullable(),
  status: z.enum(['open', 'done', 'cancelled']),
  inspectionId: idSchema.nullable(),
  cancelReason: z.enum(['missed', 'manager', 'archived']).nullable(),
  /** The day on which it was done or cancelled. */
  closedOn: z.iso.date().nullable(),
});
export type Schedule = z.infer<typeof scheduleSchema>;

export const SCHEDULE_VIEWS = ['overdue', 'this_week', 'open', 'done', 'cancelled'] as const;
export type ScheduleView = (typeof SCHEDULE_VIEWS)[number];

export const scheduleSearchSchema = pageQuerySchema.extend({
  view: z.enum(SCHEDULE_VIEWS).optional(),
  /** Only those due in this month. */
  ym: monthSchema.optional(),
  vehicleId: idSchema.optional(),
});

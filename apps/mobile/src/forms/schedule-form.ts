import { idSchema, readNumber, repeatDaysSchema, scheduleInputSchema, t } from '@fleet-tyres/shared';
import { z } from 'zod';

export const scheduleFormSchema = scheduleInputSchema.pick({ dueDate: true, assigneeId: true }).extend({
  vehicleIds: z.array(idSchema).min(1, t('invalid.vehicle')),
  repeatDays: z.string().transform((text, context) => {
    const { value, error } = readNumber(text, repeatDaysSchema);
    if (error) context.addIssue({ code: 'custom', message: t('invalid.repeatDays') });
    return value;
  }),
});

import { z } from 'zod';
import { t } from '../i18n';
import { pressureSchema, readingStatusSchema, treadSchema } from './measures';

export const REPAIR_OUTCOMES = ['replaced', 'repaired', 'no_fault'] as const;
export const repairOutcomeSchema = z.enum(REPAIR_OUTCOMES, t('invalid.repairOutcome'));
export type RepairOutcome = z.infer<typeof repairOutcomeSchema>;

/** What was done. `treadMm`, `pressureKpa` and `dateCode` are those of the tyre that is now on. */
export const repairInputSchema = z.object({
  outcome: repairOutcomeSchema,
  removedTreadMm: treadSchema.nullish(),
  treadMm: treadSchema.nullish(),
  pressureKpa: pressureSchema.nullish(),
  /** The week and year of manufacture, as moulded on the sidewall. */
  dateCode: z
    .string(t('invalid.dateCode'))
    .overwrite((code) => code.replace(/[\s/-]/g, ''))
    .regex(/^(0[1-9]|[1-4]\d|5[0-3])\d\d$/, t('invalid.dateCode'))
    .nullish(),
});
export type RepairInput = z.infer<typeof repairInputSchema>;

export const repairSchema = z.object({
  outcome: repairOutcomeSchema,
  /** Only for a replacement. Where none was given, it is the tyre's last reading. */
  removedTreadMm: z.number().nullable(),
  treadMm: z.number().nullable(),
  pressureKpa: z.number().nullable(),
  dateCode: z.string().nullable(),
  /** The grade of the figures, under the limits of their day. */
  status: readingStatusSchema.nullable(),
});
export type Repair = z.infer<typeof repairSchema>;

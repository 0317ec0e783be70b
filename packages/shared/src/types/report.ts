import { z } from 'zod';
import { t } from '../i18n';
import { LIMITS } from '../limits';
import { emailSchema, idSchema, nameSchema, timeSchema } from './common';
import { severitySchema } from './defect';

const figure = z.number().nullable();
const severityCountsSchema = z.record(severitySchema, z.number());
export type SeverityCounts = z.infer<typeof severityCountsSchema>;

const esgSchema = z.object({
  earlyRemovals: z.number(),
  regrooved: z.number(),
  pressureReadings: z.number(),
  underInflatedReadings: z.number(),
  underInflatedPct: figure,
  fuelWastePct: figure,
  fuelWastePerTyrePct: figure,
});
export type Esg = z.infer<typeof esgSchema>;

export const monthReportSchema = z.object({
  ym: z.string(),
  organisationName: z.string(),
  /** The day on which vehicles were judged: the month's last, or today. */
  asOf: z.iso.date(),
  scheduled: z.number(),
  completed: z.number(),
  compliancePct: figure,
  overlooked: z.array(
    z.object({
      vehicleId: idSchema,
      registration: z.string(),
      reasons: z.array(z.enum(['not_inspected', 'overdue'])),
    }),
  ),
  defectsRaised: z.number(),
  raisedBySeverity: severityCountsSchema,
  defectsResolved: z.number(),
  meanHoursToResolve: figure,
  esg: esgSchema,
  previousEsg: esgSchema,
});
export type MonthReport = z.infer<typeof monthReportSchema>;

export const overviewSchema = z.object({
  today: z.iso.date(),
  overdue: z.number(),
  dueThisWeek: z.number(),
  unresolvedBySeverity: severityCountsSchema,
});
export type Overview = z.infer<typeof overviewSchema>;

export const FREQUENCIES = ['daily', 'weekly', 'monthly'] as const;
const frequencySchema = z.enum(FREQUENCIES);
export type Frequency = z.infer<typeof frequencySchema>;

export const emailScheduleInputSchema = z.object({
  id: idSchema,
  name: nameSchema,
  frequency: frequencySchema,
  recipients: z
    .array(emailSchema)
    .min(1, t('invalid.recipients'))
    .max(LIMITS.recipients, t('invalid.tooMany', { max: LIMITS.recipients }))
    .overwrite((addresses) => [...new Set(addresses)]),
});

export const emailScheduleSchema = z.object({
  id: idSchema,
  name: z.string(),
  frequency: frequencySchema,
  recipients: z.array(z.string()),
  recipientsCount: z.number(),
  lastResult: z
    .object({
      at: timeSchema,
      /** "saved" means written to the data folder, because no mail server is set. */
      outcome: z.enum(['waiting', 'sent', 'saved', 'failed']),
      detail: z.string().nullable(),
    })
    .nullable(),
});
export type EmailSchedule = z.infer<typeof emailScheduleSchema>;

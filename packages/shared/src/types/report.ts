import { z } from 'zod';
import { t } from '../i18n';
import { LIMITS } from '../limits';
import { pastedEmailSchema } from './address';
import { idSchema, nameSchema, timeSchema } from './common';
import { severitySchema } from './defect';
import { listSchema } from './list';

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
  /** In the current month, the same three for the dates up to today. */
  dueSoFar: z.object({ scheduled: z.number(), completed: z.number(), compliancePct: figure }).nullable(),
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
  /** High and critical defects that nobody has acknowledged. */
  urgentOpen: z.number(),
});
export type Overview = z.infer<typeof overviewSchema>;

export const FREQUENCIES = ['daily', 'weekly', 'monthly'] as const;
const frequencySchema = z.enum(FREQUENCIES);
export type Frequency = z.infer<typeof frequencySchema>;

export const emailScheduleInputSchema = z.object({
  id: idSchema,
  name: nameSchema,
  frequency: frequencySchema,
  recipients: listSchema(pastedEmailSchema, LIMITS.recipients)
    .refine((addresses) => addresses.length > 0, t('invalid.recipients'))
    .overwrite((addresses) => [...new Set(addresses)]),
});

export const emailScheduleEditSchema = emailScheduleInputSchema.omit({ id: true }).partial();

/** From best to worst. "saved" means written to the data folder, because no mail server is set. */
export const MAIL_OUTCOMES = ['sent', 'saved', 'waiting', 'failed'] as const;

const mailResultSchema = z.object({
  at: timeSchema,
  outcome: z.enum(MAIL_OUTCOMES),
  detail: z.string().nullable(),
});
export type MailResult = z.infer<typeof mailResultSchema>;

export const emailScheduleSchema = z.object({
  id: idSchema,
  name: z.string(),
  frequency: frequencySchema,
  recipients: z.array(z.string()),
  recipientsCount: z.number(),
  /** The day on which it next goes by itself. Null while it has no recipient. */
  nextOn: z.iso.date().nullable(),
  /** What became of each recipient's last copy. */
  results: z.array(mailResultSchema.extend({ recipient: z.string() })),
  /** The worst of those. */
  lastResult: mailResultSchema.nullable(),
});
export type EmailSchedule = z.infer<typeof emailScheduleSchema>;

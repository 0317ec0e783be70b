import type { EmailSchedule, Frequency, MailResult, Schedule } from '@fleet-tyres/shared';
import type { Json, Owned } from './columns';

interface ScheduleRow extends Owned, Omit<Schedule, 'registration' | 'duplicateOf'> {
  /** The day on which a manager made it. Null for a repeat, and for one stored by 1.0.0. */
  madeOn: string | null;
  closedAt: string | null;
  seq: number;
}

interface EmailScheduleRow extends Owned {
  name: string;
  frequency: Frequency;
  recipients: Json<string[]>;
  lastRunOn: string | null;
  results: Json<EmailSchedule['results']>;
  /** Only from 1.0.0, which kept one result for all recipients. */
  lastResult: Json<MailResult> | null;
}

export type ReportTopic = { kind: 'report'; emailScheduleId: string; ym: string };

export interface ScheduleTables {
  schedules: ScheduleRow;
  email_schedules: EmailScheduleRow;
}

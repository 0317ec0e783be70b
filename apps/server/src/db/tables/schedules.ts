import type { EmailSchedule, Frequency, Schedule } from '@fleet-tyres/shared';
import type { Json, Owned } from './columns';

interface ScheduleRow extends Owned, Omit<Schedule, 'registration'> {
  closedAt: string | null;
  seq: number;
}

interface EmailScheduleRow extends Owned {
  name: string;
  frequency: Frequency;
  recipients: Json<string[]>;
  lastRunOn: string | null;
  lastResult: Json<EmailSchedule['lastResult']> | null;
}

export type ReportTopic = { kind: 'report'; emailScheduleId: string; ym: string };

export interface ScheduleTables {
  schedules: ScheduleRow;
  email_schedules: EmailScheduleRow;
}

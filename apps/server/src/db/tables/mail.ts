import type { Json } from './columns';
import type { AlertTopic } from './defects';
import type { ReportTopic } from './schedules';

/** What a mail is about. Its text is written when it is sent, so the queue holds no code and no name. */
export type Topic = { kind: 'code'; userId: string } | AlertTopic | ReportTopic;

interface MailRow {
  id: string;
  orgId: string;
  /** Sign-in codes are 0, and go first. */
  priority: number;
  topic: Json<Topic>;
  recipients: Json<string[]>;
  attempts: number;
  dueAt: string;
}

export interface MailTables {
  mail: MailRow;
}

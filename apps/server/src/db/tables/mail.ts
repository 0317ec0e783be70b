import type { Json, Owned } from './columns';
import type { AlertTopic } from './defects';
import type { ReportTopic } from './schedules';

export interface SignInTopic {
  kind: 'code' | 'invitation';
  userId: string;
  /** Set when the code was asked for on a device that the person has signed in on before. */
  device?: string | null;
}

/** What a mail is about. Its text is written when it is sent, so the queue holds no code and no name. */
export type Topic = SignInTopic | AlertTopic | ReportTopic | { kind: 'restored' };

interface MailRow extends Owned {
  /** Sign-in codes are 0, alerts 1 and reports 2. None waits for another. */
  priority: number;
  topic: Json<Topic>;
  recipient: string;
  attempts: number;
  queuedAt: string;
  dueAt: string;
}

export interface MailTables {
  mail: MailRow;
}

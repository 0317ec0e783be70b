import { chaseOpenDefects } from '../services/alerts';
import type { Backend } from '../services/backend';
import { queueDueReports } from '../services/email-schedules';

/** Each queues the mail that time alone has made due. Every process runs them, about once a second. */
export const TIMED_MAIL: readonly ((backend: Backend) => Promise<void>)[] = [
  chaseOpenDefects,
  queueDueReports,
];

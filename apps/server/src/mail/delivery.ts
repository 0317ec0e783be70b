import {
  PRIORITY,
  claimNextMail,
  deleteMail,
  dueQueues,
  postponeQueue,
  type DueTimes,
  type MailQueue,
  type QueuedMail,
} from '../db/queries/mail';
import type { Queries } from '../db/database';
import { CLOCK_SKEW_MS, timeOf, type Backend } from '../services/backend';
import { changeOrganisation } from '../services/change';
import { compose } from './compose';
import { recordReportOutcome } from './report-outcome';
import type { Delivery, Send } from './transport';

/** Longer than a send can take. A mail whose process died is taken up by another after this. */
const CLAIM_MS = 5 * 60_000;
const LONGEST_WAIT_MS = 50_000;

const dueTimes = (nowMs: number): DueTimes => ({
  now: timeOf(nowMs),
  latest: timeOf(nowMs + CLAIM_MS + CLOCK_SKEW_MS),
});

export const findDueQueues = (backend: Backend): Promise<MailQueue[]> =>
  backend.db.read(async (db) => {
    const queues: MailQueue[] = [];
    for (const priority of new Set(Object.values(PRIORITY))) {
      queues.push(...(await dueQueues(db, priority, dueTimes(backend.now()))));
    }
    return queues;
  });

/** Null when there was nothing left to say. */
async function attempt(backend: Backend, send: Send, mail: QueuedMail): Promise<Delivery | null> {
  try {
    const content = await compose(backend, mail);
    return content && (await send(mail, content));
  } catch (error) {
    return { outcome: 'waiting', error };
  }
}

function settle(db: Queries, mail: QueuedMail, delivery: Delivery | null, nowMs: number): Promise<void> {
  if (delivery?.outcome !== 'waiting') return deleteMail(db, mail.id);
  const waitMs = Math.min(1000 * 2 ** (mail.attempts - 1), LONGEST_WAIT_MS);
  return postponeQueue(db, mail, { now: timeOf(nowMs), until: timeOf(nowMs + waitMs) });
}

/** Tries the queue's next mail. False when it has none that is due. */
export async function deliverNext(
  backend: Backend,
  send: Send,
  queue: MailQueue,
  onFailure?: (delivery: Delivery) => void,
): Promise<boolean> {
  const nowMs = backend.now();
  const mail = await backend.db.write(
    (db) => claimNextMail(db, queue, dueTimes(nowMs), timeOf(nowMs + CLAIM_MS)),
    'mail',
  );
  if (!mail) return false;

  const delivery = await attempt(backend, send, mail);
  if (delivery?.error) onFailure?.(delivery);
  const { orgId, topic, recipient } = mail;
  if (delivery && topic.kind === 'report') {
    await changeOrganisation(backend, orgId, async (change) => {
      await settle(change.db, mail, delivery, backend.now());
      await recordReportOutcome(change, topic, recipient, delivery);
    });
  } else {
    await backend.db.write((db) => settle(db, mail, delivery, backend.now()), 'mail');
  }
  return true;
}

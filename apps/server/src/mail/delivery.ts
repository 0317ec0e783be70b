import { t, type EmailSchedule } from '@fleet-tyres/shared';
import { recordResult } from '../db/queries/email-schedules';
import { claimMail, deleteMail, nextDueMailId, postponeMail, type QueuedMail } from '../db/queries/mail';
import { changeOrganisation } from '../services/change';
import { timeOf, type Backend } from '../services/backend';
import { compose } from './compose';
import type { Delivery, Send } from './transport';

/** Longer than a send can take. A mail whose process died is taken up by another after this. */
const CLAIM_MS = 5 * 60_000;
const LONGEST_WAIT_MS = 60_000;

function resultOf(backend: Backend, { retry, refusedWith }: Delivery): EmailSchedule['lastResult'] {
  const at = timeOf(backend.now());
  if (retry.length > 0) return { at, outcome: 'waiting', detail: t('server.mail.retrying') };
  // The server's own words are left out, since they quote addresses.
  if (refusedWith) return { at, outcome: 'failed', detail: t('server.mail.refused', { code: refusedWith }) };
  return { at, outcome: backend.options.smtpUrl ? 'sent' : 'saved', detail: null };
}

async function attempt(backend: Backend, send: Send, mail: QueuedMail): Promise<Delivery> {
  try {
    const content = await compose(backend, mail);
    return content ? await send(mail, content) : { retry: [] };
  } catch (error) {
    return { retry: mail.recipients, error };
  }
}

/** Tries the mail that is next in the queue. Null when none is due. */
export async function deliverNext(backend: Backend, send: Send): Promise<Delivery | null> {
  const now = timeOf(backend.now());
  const id = await backend.db.read((db) => nextDueMailId(db, now));
  if (!id) return null;
  const mail = await backend.db.write((db) => claimMail(db, id, now, timeOf(backend.now() + CLAIM_MS)));
  if (!mail) return { retry: [] };

  const delivery = await attempt(backend, send, mail);
  await changeOrganisation(backend, mail.orgId, async ({ db }) => {
    const waitMs = Math.min(1000 * 2 ** (mail.attempts - 1), LONGEST_WAIT_MS);
    if (delivery.retry.length > 0) await postponeMail(db, id, delivery.retry, timeOf(backend.now() + waitMs));
    else await deleteMail(db, id);
    if (mail.topic.kind === 'report')
      await recordResult(db, mail.topic.emailScheduleId, resultOf(backend, delivery));
  });
  return delivery;
}

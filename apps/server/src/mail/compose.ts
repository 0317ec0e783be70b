import { t } from '@fleet-tyres/shared';
import type { QueuedMail } from '../db/queries/mail';
import type { Backend } from '../services/backend';
import { CODE_MINUTES, codeForMail } from '../services/sign-in';
import { alertLetter } from './letters/alert';
import type { Content } from './letters/content';
import { reportLetter } from './letters/report';

/** What a queued mail says now. Null when there is no longer any reason to send it. */
export async function compose(
  backend: Backend,
  { id, orgId, topic, recipients }: QueuedMail,
): Promise<Content | null> {
  const [recipient] = recipients;
  if (!recipient) return null;
  switch (topic.kind) {
    case 'code': {
      const code = await codeForMail(backend, id, topic.userId);
      if (!code) return null;
      backend.options.onCode?.(recipient, code);
      const text = t('server.mail.codeBody', { code, minutes: CODE_MINUTES });
      return { subject: t('server.mail.codeSubject'), text };
    }
    case 'alert':
      return alertLetter(backend, topic);
    case 'report':
      return reportLetter(backend, orgId, topic);
  }
}

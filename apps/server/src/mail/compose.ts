import type { QueuedMail } from '../db/queries/mail';
import type { Backend } from '../services/backend';
import { alertLetter } from './letters/alert';
import type { Content } from './letters/content';
import { reportLetter } from './letters/report';
import { restoredLetter } from './letters/restored';
import { codeLetter, invitationLetter } from './letters/sign-in';

/** What a queued mail says now. Null when there is no longer any reason to send it. */
export function compose(backend: Backend, mail: QueuedMail): Promise<Content | null> {
  const { orgId, topic } = mail;
  switch (topic.kind) {
    case 'code':
      return codeLetter(backend, { ...mail, topic });
    case 'invitation':
      return invitationLetter(backend, { ...mail, topic });
    case 'restored':
      return restoredLetter(backend);
    case 'alert':
      return alertLetter(backend, topic);
    case 'report':
      return reportLetter(backend, orgId, topic);
  }
}

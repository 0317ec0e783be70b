import { appLink, t } from '@fleet-tyres/shared';
import type { QueuedMail } from '../../db/queries/mail';
import { getOrganisation } from '../../db/queries/organisations';
import { findUser } from '../../db/queries/users';
import type { SignInTopic } from '../../db/tables/mail';
import type { Backend } from '../../services/backend';
import { CODE_MINUTES, codeForMail } from '../../services/codes';
import type { Content } from './content';

export async function codeLetter(backend: Backend, mail: QueuedMail<SignInTopic>): Promise<Content | null> {
  const code = await codeForMail(backend, mail);
  if (!code) return null;
  backend.options.onCode?.(mail.recipient, code);
  const text = t('server.mail.codeBody', { code, minutes: CODE_MINUTES });
  return { subject: t('server.mail.codeSubject'), text };
}

export async function invitationLetter(
  backend: Backend,
  mail: QueuedMail<SignInTopic>,
): Promise<Content | null> {
  const { person, organisation } = await backend.db.read(async (db) => ({
    person: await findUser(db, 'id', mail.topic.userId),
    organisation: (await getOrganisation(db, mail.orgId)).name,
  }));
  if (person?.email !== mail.recipient || person.removed) return null;
  const code = await codeForMail(backend, mail);
  if (!code) return null;

  const { publicUrl } = backend.options;
  const { name, email, role } = person;
  const paragraphs = [
    t('server.mail.invitation.greeting', { name, organisation, role: t(`role.${role}`) }),
    publicUrl
      ? t('server.mail.invitation.link', { url: appLink(publicUrl, email) })
      : t('server.mail.invitation.noLink'),
    t('server.mail.invitation.code', { email, code, minutes: CODE_MINUTES }),
    publicUrl && role !== 'inspector' && t('server.mail.invitation.portal', { url: `${publicUrl}/portal/` }),
  ];
  return {
    subject: t('server.mail.invitation.subject', { organisation }),
    text: paragraphs.filter(Boolean).join('\n\n'),
  };
}

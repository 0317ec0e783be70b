import { t } from '@fleet-tyres/shared';
import type { Backend } from '../../services/backend';
import type { Content } from './content';

export async function restoredLetter({ options: { publicUrl } }: Backend): Promise<Content> {
  const paragraphs = [t('server.mail.restored.body'), publicUrl && `${publicUrl}/portal/`];
  return { subject: t('server.mail.restored.subject'), text: paragraphs.filter(Boolean).join('\n\n') };
}

import { t } from '@fleet-tyres/shared';
import { useEffect, useState, type ReactElement } from 'react';
import { Question } from '../../components/controls/Sheet';
import { useMe } from '../../hooks/useLive';
import { useServer } from '../../providers/server';

/** Tells someone who follows their invitation on a shared phone that they would be reporting as a colleague. */
export function InvitationNotice(): ReactElement | null {
  const { invitedEmail, forgetInvitation } = useServer();
  const { name, email } = useMe().user;
  const [toldOf, setToldOf] = useState<string | null>(null);
  const isUsed = invitedEmail !== null && invitedEmail === email;
  useEffect(() => {
    if (isUsed) forgetInvitation();
  }, [isUsed, forgetInvitation]);

  if (invitedEmail === null || isUsed || invitedEmail === toldOf) return null;
  return (
    <Question
      title={t('app.join.otherUser', { name })}
      help={t('app.join.otherUserHelp', { email: invitedEmail })}
      answers={[]}
      closeLabel={t('app.join.continue')}
      onClose={() => setToldOf(invitedEmail)}
    />
  );
}

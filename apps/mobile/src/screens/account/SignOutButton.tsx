import { t } from '@fleet-tyres/shared';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Callout } from '../../components/controls/Callout';
import { Question } from '../../components/controls/Sheet';
import { DraftCard } from '../../components/fleet/DraftCard';
import { useAttempt } from '../../hooks/useAttempt';
import { useDraftsWithFaults } from '../../hooks/useDraftList';
import { useLive } from '../../hooks/useLive';
import { useSignOut } from '../../hooks/useSignOut';
import { useWorkspace } from '../../providers/workspace';

/** Asks first if a fault would be left behind, or if nobody could sign in again. */
export function SignOutButton(): ReactElement {
  const signOut = useSignOut();
  const { unsent, isOffline } = useLive(useWorkspace().status);
  const drafts = useDraftsWithFaults();
  const { run, error } = useAttempt();
  const [isAsking, setIsAsking] = useState(false);
  const hasWork = unsent > 0 || drafts.length > 0;
  const close = (): void => setIsAsking(false);
  const confirm = (): void => {
    close();
    run(signOut);
  };
  const workTitle =
    unsent > 0
      ? t('app.account.signOutTitle', { count: unsent })
      : t('app.outbox.drafts', { count: drafts.length });
  return (
    <>
      <Callout message={error} />
      <Button
        kind="outline"
        icon="log-out-outline"
        label={t('app.account.signOut')}
        onPress={hasWork || isOffline ? () => setIsAsking(true) : confirm}
      />
      {isAsking && (
        <Question
          title={hasWork ? workTitle : t('app.account.signOutOfflineTitle')}
          help={hasWork ? t(unsent > 0 ? 'app.account.signOutHelp' : 'app.outbox.draftsHelp') : undefined}
          answers={[{ label: t('app.account.signOutAnyway'), onPress: confirm }]}
          onClose={close}
        >
          <Callout tone="caution" message={isOffline ? t('app.account.signOutOffline') : null} />
          {drafts.map((draft) => (
            <DraftCard key={draft.id} draft={draft} onOpen={close} />
          ))}
        </Question>
      )}
    </>
  );
}

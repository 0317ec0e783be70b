import { t } from '@fleet-tyres/shared';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Callout } from '../../components/controls/Callout';
import { Card, Fact } from '../../components/controls/Card';
import { Body, Screen } from '../../components/controls/Screen';
import { Question } from '../../components/controls/Sheet';
import { Text } from '../../components/controls/Text';
import { useAttempt } from '../../hooks/useAttempt';
import { useLive, useMe } from '../../hooks/useLive';
import { useSignOut } from '../../hooks/useSignOut';
import { useWorkspace } from '../../providers/workspace';
import { PhoneSettings } from './PhoneSettings';

export function Account(): ReactElement {
  const workspace = useWorkspace();
  const signOut = useSignOut();
  const { user, organisation, deletionRequest } = useMe();
  const { unsent } = useLive(workspace.status);
  const { run, error } = useAttempt();
  const [question, setQuestion] = useState<'signOut' | 'deletion' | null>(null);
  const isDeletionPending = deletionRequest?.status === 'pending';
  const close = (): void => setQuestion(null);
  const confirm = (work: () => Promise<void>) => (): void => {
    close();
    run(work);
  };

  return (
    <Screen isTab title={t('app.tab.Account')}>
      <Body>
        <Card>
          <Text variant="title">{user.name}</Text>
          <Text tone="neutral">{user.email}</Text>
          <Fact label={t('app.account.role')} value={t(`role.${user.role}`)} />
          <Fact label={t('app.account.organisation')} value={organisation.name} />
        </Card>
        <PhoneSettings />
        <Callout message={error} />
        <Button
          kind="outline"
          icon="log-out-outline"
          label={t('app.account.signOut')}
          onPress={unsent > 0 ? () => setQuestion('signOut') : confirm(signOut)}
        />
        <Button
          kind="outline"
          tone="danger"
          label={t('app.account.requestDeletion')}
          disabled={isDeletionPending}
          onPress={() => setQuestion('deletion')}
        />
        <Callout tone="brand" message={isDeletionPending ? t('app.account.deletionPending') : null} />
      </Body>
      {question === 'signOut' && (
        <Question
          title={t('app.account.signOutTitle', { count: unsent })}
          help={t('app.account.signOutHelp')}
          answers={[{ label: t('app.account.signOutAnyway'), onPress: confirm(signOut) }]}
          onClose={close}
        />
      )}
      {question === 'deletion' && (
        <Question
          title={t('app.account.deletionTitle')}
          help={t('app.account.deletionHelp')}
          answers={[
            {
              label: t('app.account.deletionConfirm'),
              tone: 'danger',
              onPress: confirm(() => workspace.requestDeletion()),
            },
          ]}
          onClose={close}
        />
      )}
    </Screen>
  );
}

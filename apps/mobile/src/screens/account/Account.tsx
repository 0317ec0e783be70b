import { t } from '@fleet-tyres/shared';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Callout } from '../../components/controls/Callout';
import { Card, Fact } from '../../components/controls/Card';
import { Row } from '../../components/controls/Layout';
import { Body, Screen } from '../../components/controls/Screen';
import { Question } from '../../components/controls/Sheet';
import { Text } from '../../components/controls/Text';
import { DeliveryPill } from '../../components/fleet/Delivery';
import { useAttempt } from '../../hooks/useAttempt';
import { useLive, useMe } from '../../hooks/useLive';
import { useWorkspace } from '../../providers/workspace';
import { PhoneSettings } from './PhoneSettings';
import { SignOutButton } from './SignOutButton';

export function Account(): ReactElement {
  const workspace = useWorkspace();
  const { user, organisation, deletionRequest } = useMe();
  const { run, error } = useAttempt();
  const [isAsking, setIsAsking] = useState(false);
  const isDeletionPending = deletionRequest?.status === 'pending';
  const unsentRequest = useLive(workspace.outbox).find(({ id }) => id === deletionRequest?.id);
  const hasOtherManager = useLive(workspace.users).some(
    ({ id, role }) => role === 'manager' && id !== user.id,
  );
  const mustWait = user.role === 'manager' && !hasOtherManager && <Text>{t('people.deletionWaits')}</Text>;
  const close = (): void => setIsAsking(false);
  const requestDeletion = (): void => {
    close();
    run(() => workspace.requestDeletion());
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
        <SignOutButton />
        <Callout message={error} />
        <Button
          kind="outline"
          tone="danger"
          label={t('app.account.requestDeletion')}
          disabled={isDeletionPending}
          onPress={() => setIsAsking(true)}
        />
        <Callout tone="brand" message={isDeletionPending ? t('app.account.deletionPending') : null}>
          {unsentRequest && (
            <Row>
              <DeliveryPill delivery={unsentRequest.state} />
            </Row>
          )}
          {mustWait}
        </Callout>
      </Body>
      {isAsking && (
        <Question
          title={t('app.account.deletionTitle')}
          help={t('app.account.deletionHelp')}
          answers={[
            {
              label: t('app.account.deletionConfirm'),
              tone: 'danger',
              onPress: requestDeletion,
            },
          ]}
          onClose={close}
        >
          {mustWait}
        </Question>
      )}
    </Screen>
  );
}

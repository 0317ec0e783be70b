import { formatAge, t } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { List } from '../../components/List';
import { Notices } from '../../components/Notices';
import { Placeholder } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { StrandedWork } from '../../components/StrandedWork';
import { Text } from '../../components/Text';
import { useAttempt } from '../../hooks/attempt';
import { useLive } from '../../hooks/live';
import { useNow } from '../../hooks/time';
import { useWorkspace } from '../../providers/workspace';
import { OutboxCard } from './OutboxCard';

export function Outbox(): ReactElement {
  const workspace = useWorkspace();
  const { lastSyncAt, isOffline } = useLive(workspace.status);
  const { run, isBusy } = useAttempt();
  const now = useNow(1000);
  return (
    <Screen
      title={t('app.outbox.title')}
      footer={
        <Button
          icon="cloud-upload"
          label={t('app.outbox.sendNow')}
          isBusy={isBusy}
          onPress={() => run(() => workspace.syncNow())}
        />
      }
    >
      <List
        items={useLive(workspace.outbox)}
        header={
          <>
            {lastSyncAt !== null && !isOffline && (
              <Text tone="neutral">{t('app.outbox.lastSync', { age: formatAge(lastSyncAt, now) })}</Text>
            )}
            <Notices />
            <StrandedWork />
          </>
        }
        render={(entry) => <OutboxCard entry={entry} now={now} />}
        empty={
          <Placeholder
            icon="cloud-done-outline"
            title={t('app.outbox.empty')}
            help={t('app.outbox.emptyHelp')}
          />
        }
      />
    </Screen>
  );
}

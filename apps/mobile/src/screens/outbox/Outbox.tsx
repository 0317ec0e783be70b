import { formatAge, t } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { List } from '../../components/controls/List';
import { Notices } from '../../components/fleet/Notices';
import { Placeholder } from '../../components/controls/Placeholder';
import { Screen } from '../../components/controls/Screen';
import { StrandedWork } from '../../components/fleet/StrandedWork';
import { Text } from '../../components/controls/Text';
import { useAttempt } from '../../hooks/useAttempt';
import { useLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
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

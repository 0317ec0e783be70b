import { formatAge, t } from '@fleet-tyres/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Callout } from '../../components/controls/Callout';
import { DraftCard } from '../../components/fleet/DraftCard';
import { List } from '../../components/controls/List';
import { Notices } from '../../components/fleet/Notices';
import { Placeholder } from '../../components/controls/Placeholder';
import { Screen } from '../../components/controls/Screen';
import { StrandedWork } from '../../components/fleet/StrandedWork';
import { Text } from '../../components/controls/Text';
import { useAttempt } from '../../hooks/useAttempt';
import { useDraftsWithFaults } from '../../hooks/useDraftList';
import { useLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { useWorkspace } from '../../providers/workspace';
import { OutboxCard } from './OutboxCard';

export function Outbox(): ReactElement {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const drafts = useDraftsWithFaults();
  const { lastSyncAt, isOffline, isPaused } = useLive(workspace.status);
  const { run, isBusy } = useAttempt();
  const now = useNow(1000);
  return (
    <Screen
      title={t('app.outbox.title')}
      footer={
        <Button
          icon="cloud-upload"
          label={t(isPaused ? 'app.delivery.paused' : 'app.outbox.sendNow')}
          isBusy={isBusy}
          onPress={() => (isPaused ? navigation.navigate('SignInAgain') : run(() => workspace.syncNow()))}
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
            {drafts.length > 0 && (
              <Callout tone="caution" message={t('app.outbox.drafts', { count: drafts.length })}>
                <Text variant="small">{t('app.outbox.draftsHelp')}</Text>
              </Callout>
            )}
            {drafts.map((draft) => (
              <DraftCard key={draft.id} draft={draft} />
            ))}
          </>
        }
        render={(entry) => <OutboxCard entry={entry} now={now} />}
        empty={
          drafts.length > 0 ? null : (
            <Placeholder
              icon="cloud-done-outline"
              title={t('app.outbox.empty')}
              help={t('app.outbox.emptyHelp')}
            />
          )
        }
      />
    </Screen>
  );
}

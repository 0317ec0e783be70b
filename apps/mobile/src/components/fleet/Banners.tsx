/** The strips under every screen's title, which say where the user's work is. */
import { formatAge, t } from '@fleet-tyres/shared';
import { useNavigation, useRoute } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { useWorkspace } from '../../providers/workspace';
import { Button } from '../controls/Button';
import { Strip } from '../controls/Strip';
import { Text } from '../controls/Text';
import { Alerts } from './Alerts';
import { LastReport } from './LastReport';

function Offline({ lastSyncAt }: { lastSyncAt: number | null }): ReactElement {
  const now = useNow();
  return (
    <Strip tone="neutral" icon="cloud-offline-outline">
      <Text variant="label" tone="neutral">
        {lastSyncAt === null
          ? t('app.banner.offlineNeverSynced')
          : t('app.banner.offline', { age: formatAge(lastSyncAt, now) })}
      </Text>
    </Strip>
  );
}

function Paused(): ReactElement | null {
  const navigation = useNavigation();
  if (useRoute().name === 'SignInAgain') return null;
  return (
    <Strip tone="caution" icon="pause-circle">
      <Text variant="label" tone="caution" style={{ flex: 1 }}>
        {t('app.banner.paused')}
      </Text>
      <Button kind="plain" label={t('app.signIn.title')} onPress={() => navigation.navigate('SignInAgain')} />
    </Strip>
  );
}

function Connection(): ReactElement | null {
  const { isOffline, isPaused, lastSyncAt } = useLive(useWorkspace().status);
  if (isPaused) return <Paused />;
  if (isOffline) return <Offline lastSyncAt={lastSyncAt} />;
  return null;
}

export const Banners = memo(function Banners({ isTab }: { isTab: boolean }): ReactElement {
  return (
    <>
      <LastReport isTab={isTab} />
      <Connection />
      <Alerts />
    </>
  );
});

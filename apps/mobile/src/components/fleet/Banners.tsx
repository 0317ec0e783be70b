/** The strips under every screen's title, which say where the user's work is. */
import { formatAge, formatCount, t } from '@fleet-tyres/shared';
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

const FEWEST_WORTH_COUNTING = 10;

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
  const { isOffline, isPaused, lastSyncAt, firstPull } = useLive(useWorkspace().status);
  if (isPaused) return <Paused />;
  if (isOffline) return <Offline lastSyncAt={lastSyncAt} />;
  // A small fleet comes all at once, and a strip that came and went would only make the screen jump.
  return firstPull && firstPull.loaded >= FEWEST_WORTH_COUNTING ? (
    <Strip tone="brand" icon="cloud-download-outline">
      <Text variant="label" tone="brand">
        {t('app.banner.firstPull', { loaded: formatCount(firstPull.loaded) })}
      </Text>
    </Strip>
  ) : null;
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

/** The strips under every screen's title, which say where the user's work is. */
import { formatAge, t, type Tone } from '@fleet-tyres/shared';
import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLive, useRecord } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { useLastReport } from '../../providers/last-report';
import { useWorkspace } from '../../providers/workspace';
import { GUTTER, usePalette } from '../../theme';
import { Button, IconButton } from '../controls/Button';
import { DELIVERY_LOOK, needsTelling } from './Delivery';
import { Icon, type IconName } from '../controls/Icon';
import { Column, Row } from '../controls/Layout';
import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';

function Strip({ tone, icon, children }: { tone: Tone; icon: IconName; children: ReactNode }): ReactElement {
  const { tint, ink, shape } = usePalette()[tone];
  return (
    <Row aria-live="polite" style={[styles.strip, { backgroundColor: tint, borderColor: shape }]}>
      <Icon name={icon} color={ink} size={20} />
      {children}
    </Row>
  );
}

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
      <Text variant="label" tone="caution" style={styles.fill}>
        {t('app.banner.paused')}
      </Text>
      <Button kind="plain" label={t('app.signIn.title')} onPress={() => navigation.navigate('SignInAgain')} />
    </Strip>
  );
}

function LastReport({ id, onDismiss }: { id: string; onDismiss: () => void }): ReactElement | null {
  const navigation = useNavigation();
  const palette = usePalette();
  const defect = useRecord(useWorkspace().defects, id);
  if (!defect) return null;
  const { tone, icon } = DELIVERY_LOOK[defect.delivery];
  const open = (): void => {
    onDismiss();
    navigation.navigate('DefectDetail', { id });
  };
  return (
    <Strip tone={tone} icon={icon}>
      <Touchable onPress={open} style={styles.report}>
        <Column gap={0}>
          <Row wrap gap={0} style={styles.reportState}>
            <Text variant="heading" tone={tone}>
              {t('app.banner.saved')}
            </Text>
            <Text variant="strong" tone={tone}>
              {t(`app.delivery.${defect.delivery}`)}
            </Text>
          </Row>
          <Text variant="small">{`${defect.registration} · ${defect.reference}`}</Text>
          {needsTelling(defect) && <Text variant="label">{t('app.delivery.tellWorkshop')}</Text>}
        </Column>
      </Touchable>
      <IconButton icon="close" label={t('app.dismiss')} color={palette[tone].ink} onPress={onDismiss} />
    </Strip>
  );
}

/** A report's progress stays on the tabs until it is sent. Forms need the room, so they show it briefly. */
export function Banners({ isTab }: { isTab: boolean }): ReactElement {
  const { isOffline, isPaused, lastSyncAt } = useLive(useWorkspace().status);
  const { id, isFresh, show } = useLastReport();
  return (
    <>
      {isPaused ? <Paused /> : isOffline && <Offline lastSyncAt={lastSyncAt} />}
      {id && (isTab || isFresh) && <LastReport id={id} onDismiss={() => show(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { paddingLeft: GUTTER, paddingRight: 4, paddingVertical: 5, borderBottomWidth: 1 },
  fill: { flex: 1 },
  report: { flex: 1, justifyContent: 'center' },
  reportState: { columnGap: 8 },
});

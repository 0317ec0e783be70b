/** What the user must see on whichever screen they are: new work, and notices about their own. */
import { TONE_OF, defectHeadline, t, type Tone } from '@fleet-tyres/shared';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAttempt } from '../../hooks/useAttempt';
import { useLive } from '../../hooks/useLive';
import { useArrivals } from '../../hooks/useNewWork';
import { useWorkspace } from '../../providers/workspace';
import { usePalette } from '../../theme';
import { IconButton } from '../controls/Button';
import type { IconName } from '../controls/Icon';
import { Strip } from '../controls/Strip';
import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';

interface Props {
  tone: Tone;
  icon: IconName;
  open: { label: string; onPress: () => void } | undefined;
  onDismiss: () => void;
  children: ReactNode;
}

function AlertStrip({ tone, icon, open, onDismiss, children }: Props): ReactElement {
  const { ink } = usePalette()[tone];
  return (
    <Strip tone={tone} icon={icon}>
      {/* With large text a long notice would otherwise leave no room for the screen. */}
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.words}>
        {open ? (
          <Touchable aria-label={open.label} onPress={open.onPress} style={styles.centred}>
            {children}
          </Touchable>
        ) : (
          children
        )}
      </ScrollView>
      <IconButton icon="close" label={t('app.dismiss')} color={ink} onPress={onDismiss} />
    </Strip>
  );
}

function NewWork(): ReactElement | null {
  const navigation = useNavigation();
  const { worst, others, dismiss } = useArrivals();
  if (!worst) return null;
  const tone = TONE_OF[worst.severity];
  const open = {
    label: t('app.defects.arrival.open'),
    onPress: () => navigation.navigate('DefectDetail', { id: worst.id }),
  };
  return (
    <AlertStrip tone={tone} icon="notifications" open={open} onDismiss={dismiss}>
      <Text variant="strong" tone={tone} role="alert">
        {t('app.defects.arrival.title', {
          severity: t(`severity.${worst.severity}`),
          vehicle: worst.registration,
        })}
      </Text>
      <Text variant="small" numberOfLines={2}>
        {compact([defectHeadline(worst), worst.positionCode, worst.fleetNumber, worst.depotName]).join(' · ')}
      </Text>
      {others > 0 && <Text variant="label">{t('app.defects.arrival.more', { count: others })}</Text>}
    </AlertStrip>
  );
}

/** One at a time, latest first. A clash of registrations cannot be dismissed, so `Notices` shows that. */
function LatestNotice(): ReactElement | null {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const { run, error } = useAttempt();
  const notices = useLive(workspace.notices).filter(({ kind }) => kind !== 'registrationClash');
  const notice = notices.at(-1);
  if (!notice) return null;
  const open =
    'defectId' in notice
      ? {
          label: t('app.outbox.openDefect'),
          onPress: () => navigation.navigate('DefectDetail', { id: notice.defectId }),
        }
      : 'vehicleId' in notice
        ? {
            label: t('app.outbox.openVehicle'),
            onPress: () => navigation.navigate('VehicleDetail', { id: notice.vehicleId }),
          }
        : undefined;
  const footnote = [
    open?.label,
    notices.length > 1 && t('app.defects.moreNotices', { count: notices.length - 1 }),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <AlertStrip
      tone="caution"
      icon="alert-circle"
      open={open}
      onDismiss={() => run(() => workspace.dismissNotice(notice.id))}
    >
      <Text variant="label" tone="caution" role="alert">
        {error ?? notice.message}
      </Text>
      {footnote ? (
        <Text variant="label" tone="brand">
          {footnote}
        </Text>
      ) : null}
    </AlertStrip>
  );
}

export function Alerts(): ReactElement {
  return (
    <>
      <NewWork />
      <LatestNotice />
    </>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, maxHeight: 156 },
  centred: { justifyContent: 'center' },
});

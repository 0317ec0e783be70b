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
import { Row } from '../controls/Layout';
import { Strip } from '../controls/Strip';
import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';

interface Props {
  tone: Tone;
  icon: IconName;
  /** Where a tap on the words leads. */
  link: { defectId: string } | { vehicleId: string } | null;
  /** How many more wait behind this one, in words. */
  more: string | false;
  onDismiss: () => void;
  children: ReactNode;
}

function AlertStrip({ tone, icon, link, more, onDismiss, children }: Props): ReactElement {
  const { ink } = usePalette()[tone];
  const navigation = useNavigation();
  const words = (
    <>
      {children}
      <Row wrap gap={0} style={styles.foot}>
        {link && (
          <Text variant="label" tone="brand">
            {t('defectId' in link ? 'app.outbox.openDefect' : 'app.outbox.openVehicle')}
          </Text>
        )}
        {more && <Text variant="label">{more}</Text>}
      </Row>
    </>
  );
  const open = (to: NonNullable<Props['link']>): void =>
    'defectId' in to
      ? navigation.navigate('DefectDetail', { id: to.defectId })
      : navigation.navigate('VehicleDetail', { id: to.vehicleId });
  return (
    <Strip tone={tone} icon={icon}>
      {/* With large text a long notice would otherwise leave no room for the screen. */}
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.words}>
        {link ? <Touchable onPress={() => open(link)}>{words}</Touchable> : words}
      </ScrollView>
      <IconButton icon="close" label={t('app.dismiss')} color={ink} onPress={onDismiss} />
    </Strip>
  );
}

function NewWork(): ReactElement | null {
  const { worst, others, dismiss } = useArrivals();
  if (!worst) return null;
  const tone = TONE_OF[worst.severity];
  return (
    <AlertStrip
      tone={tone}
      icon="notifications"
      link={{ defectId: worst.id }}
      more={others > 0 && t('app.defects.arrival.more', { count: others })}
      onDismiss={dismiss}
    >
      <Text variant="strong" tone={tone} role="alert">
        {t('app.defects.arrival.title', {
          severity: t(`severity.${worst.severity}`),
          vehicle: worst.registration,
        })}
      </Text>
      <Text variant="small" numberOfLines={2}>
        {compact([defectHeadline(worst), worst.positionCode, worst.fleetNumber, worst.depotName]).join(' · ')}
      </Text>
    </AlertStrip>
  );
}

/** One at a time, latest first. A clash of registrations cannot be dismissed, so `Notices` shows that. */
function LatestNotice(): ReactElement | null {
  const workspace = useWorkspace();
  const { run, error } = useAttempt();
  const notices = useLive(workspace.notices).filter(({ kind }) => kind !== 'registrationClash');
  const notice = notices.at(-1);
  if (!notice) return null;
  return (
    <AlertStrip
      tone="caution"
      icon="alert-circle"
      link={'defectId' in notice || 'vehicleId' in notice ? notice : null}
      more={notices.length > 1 && t('app.defects.moreNotices', { count: notices.length - 1 })}
      onDismiss={() => run(() => workspace.dismissNotice(notice.id))}
    >
      <Text variant="label" tone="caution" role="alert">
        {error ?? notice.message}
      </Text>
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
  foot: { columnGap: 12 },
});

import { t } from '@fleet-tyres/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/controls/Icon';
import { Text } from '../../components/controls/Text';
import { Touchable } from '../../components/controls/Touchable';
import { useLive } from '../../hooks/useLive';
import { useWorkspace } from '../../providers/workspace';
import { RADIUS, usePalette } from '../../theme';

export function SyncBadge(): ReactElement {
  const navigation = useNavigation();
  const { unsent, failed } = useLive(useWorkspace().status);
  const { ink, tint } = usePalette()[failed > 0 ? 'danger' : unsent > 0 ? 'caution' : 'brand'];
  return (
    <Touchable
      aria-label={t('app.outbox.badge', { count: unsent })}
      onPress={() => navigation.navigate('Outbox')}
      style={[styles.badge, { backgroundColor: tint }]}
    >
      <Icon name={failed > 0 ? 'alert-circle' : unsent > 0 ? 'cloud-upload' : 'cloud-done'} color={ink} />
      <Text variant="heading" color={ink}>
        {unsent}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
  },
});

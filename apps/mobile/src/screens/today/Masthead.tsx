import { t } from '@fleet-tyres/shared';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Row } from '../../components/controls/Layout';
import { Text } from '../../components/controls/Text';
import { useMe } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { useIsLocked } from '../../providers/lock';
import { FIXED, GUTTER, RADIUS } from '../../theme';
import { SyncBadge } from './SyncBadge';

export function Masthead(): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const hour = new Date(useNow()).getHours();
  return (
    <Row style={[styles.masthead, { paddingTop: insets.top + 12 }]}>
      {isFocused && !isLocked && <StatusBar style="light" />}
      <Column grow gap={0}>
        <Text color={FIXED.onMasthead}>
          {t(`app.today.${hour < 12 ? 'morning' : hour < 18 ? 'afternoon' : 'evening'}`)}
        </Text>
        <Text variant="title" color={FIXED.onMasthead} role="heading" aria-level={1} numberOfLines={2}>
          {useMe().user.name}
        </Text>
      </Column>
      <SyncBadge />
    </Row>
  );
}

const styles = StyleSheet.create({
  masthead: {
    padding: GUTTER,
    backgroundColor: FIXED.masthead,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
  },
});

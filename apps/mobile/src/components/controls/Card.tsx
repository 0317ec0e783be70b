import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GUTTER, RADIUS, SHADOW, usePalette } from '../../theme';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  onPress?: () => void;
  /** Only where the card's own text would not do as its name. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, label, style }: Props): ReactElement {
  const look = [styles.card, { backgroundColor: usePalette().card }, style];
  return onPress ? (
    <Touchable aria-label={label} onPress={() => onPress()} style={look}>
      {children}
    </Touchable>
  ) : (
    <View style={look}>{children}</View>
  );
}

export function Heading({ children }: { children: string }): ReactElement {
  return (
    <Text variant="heading" role="heading" aria-level={2}>
      {children}
    </Text>
  );
}

/** A name on the left and its value on the right, which wrap onto two lines when they must. */
export function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row wrap gap={0} style={styles.fact}>
      <Text tone="neutral">{label}</Text>
      <Text variant="strong">{value}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, padding: GUTTER, borderRadius: RADIUS.card, boxShadow: SHADOW.card },
  fact: { justifyContent: 'space-between', columnGap: 12 },
});

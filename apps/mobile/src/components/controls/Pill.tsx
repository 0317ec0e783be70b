import type { Tone } from '@fleet-tyres/shared';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, usePalette } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  label: string;
  tone: Tone;
  icon?: IconName;
  isFilled?: boolean;
}

export const Pill = memo(function Pill({ label, tone, icon, isFilled }: Props): ReactElement {
  const palette = usePalette();
  const { ink, tint } = palette[tone];
  const color = isFilled ? palette.onInk : ink;
  return (
    <Row gap={4} style={[styles.pill, { backgroundColor: isFilled ? ink : tint }]}>
      {icon && <Icon name={icon} color={color} size={15} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 3, borderRadius: RADIUS.card },
});

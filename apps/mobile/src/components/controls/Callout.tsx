import type { Tone } from '@fleet-tyres/shared';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, usePalette } from '../../theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props {
  /** With none, nothing is shown. */
  message: string | null | undefined;
  tone?: Tone;
  children?: ReactNode;
}

export function Callout({ message, tone = 'danger', children }: Props): ReactElement | null {
  const { ink, tint, shape } = usePalette()[tone];
  if (!message) return null;
  const icon =
    tone === 'good' ? 'checkmark-circle' : tone === 'brand' ? 'information-circle' : 'alert-circle';
  return (
    <Column style={[styles.box, { backgroundColor: tint, borderColor: shape }]}>
      <Row style={styles.top}>
        <Icon name={icon} color={ink} />
        <Text variant="strong" tone={tone} role="alert">
          {message}
        </Text>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { padding: 12, borderWidth: 1, borderRadius: RADIUS.card },
  top: { alignItems: 'flex-start' },
});

import type { Tone } from '@fleet-tyres/shared';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, usePalette } from '../../theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { useKeptInView } from './ScrollArea';
import { Text } from './Text';

interface Props {
  /** With none, nothing is shown. */
  message: string | null | undefined;
  tone?: Tone;
  children?: ReactNode;
}

/** A warning or an error that appears on an open screen scrolls into view. */
export function Callout({ message, tone = 'danger', children }: Props): ReactElement | null {
  const { ink, tint, shape } = usePalette()[tone];
  const [firstMessage] = useState(message);
  const isProblem = tone !== 'good' && tone !== 'brand';
  const ref = useKeptInView(isProblem && message !== firstMessage && message);
  if (!message) return null;
  const icon = isProblem ? 'alert-circle' : tone === 'good' ? 'checkmark-circle' : 'information-circle';
  return (
    <Column ref={ref} style={[styles.box, { backgroundColor: tint, borderColor: shape }]}>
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

import type { Tone } from '@fleet-tyres/shared';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GUTTER, usePalette } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

interface Props {
  tone: Tone;
  icon: IconName;
  children: ReactNode;
}

/** A banner across the screen, under its title. */
export function Strip({ tone, icon, children }: Props): ReactElement {
  const { tint, ink, shape } = usePalette()[tone];
  return (
    <Row aria-live="polite" style={[styles.strip, { backgroundColor: tint, borderColor: shape }]}>
      <Icon name={icon} color={ink} size={20} />
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingLeft: GUTTER, paddingRight: 4, paddingVertical: 5, borderBottomWidth: 1 },
});

import type { Tone } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { tapFeedback } from '../device/haptics';
import { RADIUS, usePalette } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  /** One of several, any of several, or a shortcut with no state. */
  role?: 'radio' | 'checkbox' | 'button';
  isChosen?: boolean;
  tone?: Tone;
}

export function Chip({ label, onPress, role = 'button', isChosen = false, tone }: Props): ReactElement {
  const palette = usePalette();
  const { ink } = palette[tone ?? 'brand'];
  const idle = { backgroundColor: palette.card, borderColor: tone ? ink : palette.line };
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isChosen}
      onPress={() => {
        tapFeedback();
        onPress();
      }}
      style={[styles.chip, isChosen ? { backgroundColor: ink, borderColor: ink } : idle]}
    >
      <Text variant="strong" tone={tone} color={isChosen ? palette.onInk : undefined}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderWidth: 1.5,
    borderRadius: RADIUS.sheet + 4,
  },
});

import type { Tone } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { tapFeedback } from '../../device/haptics';
import { RADIUS, usePalette } from '../../theme';
import { memoControl } from './memo-control';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  /** A second, smaller line. */
  detail?: string | null;
  onPress: () => void;
  /** One of several, any of several, or a shortcut with no state. */
  role?: 'radio' | 'checkbox' | 'button';
  isChosen?: boolean;
  tone?: Tone;
  /** Takes a third of its row. */
  isThird?: boolean;
}

export const Chip = memoControl(function Chip({
  label,
  detail,
  onPress,
  role = 'button',
  isChosen = false,
  tone,
  isThird,
}: Props): ReactElement {
  const palette = usePalette();
  const { ink } = palette[tone ?? 'brand'];
  const idle = { backgroundColor: palette.card, borderColor: tone ? ink : palette.line };
  return (
    <Touchable
      role={role}
      aria-label={detail ? `${label} ${detail}` : label}
      aria-checked={role === 'button' ? undefined : isChosen}
      onPress={() => {
        tapFeedback();
        onPress();
      }}
      style={[
        styles.chip,
        isThird && styles.third,
        isChosen ? { backgroundColor: ink, borderColor: ink } : idle,
      ]}
    >
      <Text variant="strong" tone={tone} color={isChosen ? palette.onInk : undefined} style={styles.label}>
        {label}
      </Text>
      {detail ? (
        <Text variant="small" tone="neutral" color={isChosen ? palette.onInk : undefined}>
          {detail}
        </Text>
      ) : null}
    </Touchable>
  );
});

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
  third: { flexGrow: 1, flexBasis: '30%', alignSelf: 'stretch', paddingHorizontal: 6 },
  label: { textAlign: 'center', lineHeight: 20 },
});

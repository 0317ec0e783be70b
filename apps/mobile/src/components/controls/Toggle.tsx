import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { tapFeedback } from '../../device/haptics';
import { RADIUS, usePalette } from '../../theme';
import { memoControl } from './memo-control';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

const SwitchRow = memoControl(function SwitchRow({
  label,
  isOn,
  onPress,
}: Omit<Props, 'onChange'> & { onPress: () => void }): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => {
        tapFeedback();
        onPress();
      }}
      style={styles.row}
    >
      <Text variant="strong">{label}</Text>
      <View
        style={[
          styles.track,
          isOn && styles.on,
          { backgroundColor: palette[isOn ? 'brand' : 'neutral'].shape },
        ]}
      >
        <View style={[styles.knob, { backgroundColor: palette.card }]} />
      </View>
    </Touchable>
  );
});

/** A switch whose whole row is the target: the system's own is too small for a glove. */
export function Toggle({ label, isOn, onChange }: Props): ReactElement {
  return <SwitchRow label={label} isOn={isOn} onPress={() => onChange(!isOn)} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 12 },
  track: { width: 52, padding: 3, borderRadius: RADIUS.pill },
  on: { alignItems: 'flex-end' },
  knob: { width: 26, height: 26, borderRadius: RADIUS.pill },
});

import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TARGET } from '../../theme';
import { firstTapOnly } from './second-tap';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Quick taps on it each count, as on a stepper. */
  isRepeatable?: boolean;
}

/** Everything that can be tapped: it fits a glove, has a role, shows the press and ignores a second tap. */
export function Touchable({ style, role = 'button', onPress, isRepeatable, ...props }: Props): ReactElement {
  return (
    <Pressable
      {...props}
      role={role}
      onPress={onPress && firstTapOnly(onPress, isRepeatable)}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});

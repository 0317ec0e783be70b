import type { Tone } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { FIXED, MAIN_BUTTON, RADIUS, usePalette } from '../../theme';
import { Icon, type IconName } from './Icon';
import { memoControl } from './memo-control';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  kind?: 'main' | 'outline' | 'plain';
  tone?: Tone;
  icon?: IconName;
  isBusy?: boolean;
  disabled?: boolean;
  /** Shares a row with other buttons. */
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Button = memoControl(function Button({
  label,
  kind = 'main',
  tone = 'brand',
  icon,
  isBusy,
  grow,
  ...props
}: Props): ReactElement {
  const palette = usePalette();
  const { ink } = palette[tone];
  const color = kind === 'main' ? palette.onInk : ink;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={props.disabled ?? isBusy}
      onPress={() => props.onPress()}
      style={[
        styles.button,
        { borderColor: kind === 'plain' ? FIXED.clear : ink },
        kind === 'main' && { backgroundColor: ink, minHeight: MAIN_BUTTON },
        grow && styles.grow,
        props.style,
      ]}
    >
      {isBusy ? <ActivityIndicator color={color} aria-hidden /> : icon && <Icon name={icon} color={color} />}
      <Text variant={kind === 'main' ? 'heading' : 'strong'} color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
});

interface IconButtonProps extends Pick<Props, 'label' | 'onPress' | 'disabled'> {
  icon: IconName;
  color?: string;
  isRepeatable?: boolean;
}

export const IconButton = memoControl(function IconButton({
  label,
  icon,
  color,
  onPress,
  ...props
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable {...props} aria-label={label} onPress={() => onPress()} style={styles.centred}>
      <Icon name={icon} color={color ?? palette.brand.ink} size={28} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderWidth: 1.5,
    borderRadius: RADIUS.button,
  },
  grow: { flexGrow: 1 },
  label: { textAlign: 'center' },
  centred: { alignItems: 'center', justifyContent: 'center' },
});

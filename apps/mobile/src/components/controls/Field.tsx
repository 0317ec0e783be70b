import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { FONT, RADIUS, TARGET, usePalette } from '../../theme';
import { OWN_TEXT_SCALE } from '../../theme/text-scale';
import { FIELD_TAPS } from './field-taps';
import { Icon } from './Icon';
import { Labelled } from './Labelled';
import { forgetTap } from './second-tap';

export type FieldHandle = TextInput;

interface Props extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  /** Marks the field where its error stands elsewhere. */
  isInvalid?: boolean;
  ref?: Ref<FieldHandle>;
}

function Input({
  label,
  error,
  isInvalid,
  style,
  onChangeText,
  ...props
}: Omit<Props, 'hint'>): ReactElement {
  const palette = usePalette();
  const borderColor = error || isInvalid ? palette.danger.ink : palette.neutral.shape;
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={palette.quietWords}
      // An iOS number pad has no return key without this.
      returnKeyType={props.multiline ? undefined : 'done'}
      {...FIELD_TAPS}
      {...props}
      onChangeText={(text) => {
        forgetTap();
        onChangeText?.(text);
      }}
      style={[
        styles.input,
        props.multiline && styles.multiline,
        {
          borderColor,
          outlineColor: palette.brand.shape,
          color: palette.words,
          backgroundColor: palette.card,
        },
        style,
      ]}
    />
  );
}

export function Field({ hint, ...props }: Props): ReactElement {
  // iOS can leave a field of several lines under the keyboard.
  const [isActive, setIsActive] = useState(false);
  return (
    <Labelled label={props.label} hint={hint} error={props.error} isActive={isActive}>
      <Input
        {...props}
        onFocus={(event) => {
          if (props.multiline) setIsActive(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          if (props.multiline) setIsActive(false);
          props.onBlur?.(event);
        }}
      />
    </Labelled>
  );
}

export function SearchField(props: Pick<Props, 'label' | 'value' | 'onChangeText'>): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.search}>
      <Input
        {...props}
        placeholder={props.label}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="search"
        clearButtonMode="while-editing"
        style={styles.searchInput}
      />
      <View style={styles.lens}>
        <Icon name="search" color={palette.quietWords} size={20} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    width: '100%',
    minHeight: TARGET,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: RADIUS.field,
    fontFamily: FONT.regular,
    fontSize: 17 * Math.max(1, OWN_TEXT_SCALE),
  },
  multiline: { minHeight: 88, paddingVertical: 12, textAlignVertical: 'top' },
  search: { justifyContent: 'center' },
  searchInput: { paddingLeft: 40 },
  lens: { position: 'absolute', left: 12, pointerEvents: 'none' },
});

import type { Tone } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER, useIsTextLarge } from '../../theme';
import { Chip } from './Chip';
import { Row } from './Layout';
import { Labelled } from './Labelled';

export interface Option<Value> {
  value: Value;
  label: string;
  tone?: Tone;
}

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  /** A list lets several be chosen. */
  chosen: Value | null | undefined | Value[];
  onPress: (value: Value) => void;
  hint?: string;
  error?: string;
  /** One sideways-scrolling line with no visible label, for a list's filters. */
  isFilter?: boolean;
  /** Three to a row, so that each choice is always in the same place. */
  isGrid?: boolean;
}

export const toggled = <Value,>(values: readonly Value[], value: Value): Value[] =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];

export function Choices<Value extends string>({
  label,
  options,
  chosen,
  onPress,
  hint,
  error,
  isFilter,
  isGrid,
}: Props<Value>): ReactElement {
  const isTextLarge = useIsTextLarge();
  const isMany = Array.isArray(chosen);
  const chips = (
    <Row wrap={!isFilter} role={isMany ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map(({ value, ...option }) => (
        <Chip
          key={value}
          {...option}
          isThird={isGrid && !isTextLarge}
          role={isMany ? 'checkbox' : 'radio'}
          isChosen={isMany ? chosen.includes(value) : chosen === value}
          onPress={() => onPress(value)}
        />
      ))}
    </Row>
  );
  return isFilter ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {chips}
    </ScrollView>
  ) : (
    <Labelled label={label} hint={hint} error={error}>
      {chips}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -GUTTER, flexGrow: 0 },
  stripContent: { paddingHorizontal: GUTTER },
});

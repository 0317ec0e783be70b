import type { ReactElement, Ref } from 'react';
import { View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  gap?: number;
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
  ref?: Ref<View>;
}

export function Column({ gap = 8, grow, style, ...props }: Props): ReactElement {
  return (
    <View {...props} style={[{ rowGap: gap, columnGap: gap }, grow && { flex: 1, minWidth: 0 }, style]} />
  );
}

export function Row({ wrap, style, ...props }: Props & { wrap?: boolean }): ReactElement {
  const flexWrap = wrap ? 'wrap' : 'nowrap';
  return <Column {...props} style={[{ flexDirection: 'row', alignItems: 'center', flexWrap }, style]} />;
}

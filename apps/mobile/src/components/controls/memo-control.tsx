import { memo, type ComponentType, type FunctionComponent, type ReactElement } from 'react';
import { useStableCallback } from '../../hooks/useStableCallback';

/** The control is drawn again only when it would look different, and not for each new `onPress`. */
export function memoControl<Props extends { onPress: () => void }>(
  Control: FunctionComponent<Props>,
): (props: Props) => ReactElement {
  const Memoised: ComponentType<Props> = memo(Control);
  return function StableControl(props) {
    return <Memoised {...props} onPress={useStableCallback(props.onPress)} />;
  };
}

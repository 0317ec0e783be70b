import type { BottomTabBarButtonProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Touchable } from './Touchable';

/** In place of the library's own, because the tab bar is what moves under a finger that has tapped Send. */
export function TabButton({
  role,
  style,
  onPress,
  children,
  ...props
}: BottomTabBarButtonProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-label={props['aria-label']}
      aria-selected={props['aria-selected']}
      onPress={onPress}
      style={style}
    >
      {children}
    </Touchable>
  );
}

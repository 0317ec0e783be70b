import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ComponentProps, type ReactElement } from 'react';

export type IconName = ComponentProps<typeof Ionicons>['name'];

/** Decoration: whatever holds an icon carries the label. */
export const Icon = memo(function Icon({
  name,
  color,
  size = 22,
}: {
  name: IconName;
  color: string;
  size?: number;
}): ReactElement {
  return <Ionicons name={name} color={color} size={size} aria-hidden />;
});

/** react-native-reanimated, whose animations end at once. Its own mock compiles the whole library first. */
import { useState } from 'react';
import { View } from 'react-native';

function sharedValue(value) {
  const shared = { value, get: () => shared.value, set: (next) => (shared.value = next) };
  return shared;
}

export const reanimatedModule = {
  __esModule: true,
  default: { View, createAnimatedComponent: (component) => component },
  clamp: (value, min, max) => Math.min(Math.max(value, min), max),
  useAnimatedStyle: (style) => style(),
  useEvent: () => () => undefined,
  useSharedValue: (initial) => useState(() => sharedValue(initial))[0],
  withTiming: (value) => value,
};

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_ZOOM = 5;
const DOUBLE_TAP_ZOOM = 2.5;
const SWIPE_PX = 60;

interface Props {
  children: ReactNode;
  /** A sideways swipe while not zoomed: 1 for the next, -1 for the previous. */
  onSwipe: (by: number) => void;
  /** Taps go to the content, so only a pinch zooms. */
  isContentTappable?: boolean;
}

export function Zoomable({ children, onSwipe, isContentTappable = false }: Props): ReactElement {
  const { width, height } = useWindowDimensions();
  const zoom = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const settle = (scale: number): void => {
    'worklet';
    const slack = (scale - 1) / 2;
    x.set(withTiming(clamp(x.get(), -width * slack, width * slack)));
    y.set(withTiming(clamp(y.get(), -height * slack, height * slack)));
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => zoom.set(clamp(zoom.get() * scaleChange, 1, MAX_ZOOM)))
    .onEnd(() => settle(zoom.get()));
  const drag = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      x.set(x.get() + changeX);
      if (zoom.get() > 1) y.set(y.get() + changeY);
    })
    .onEnd(({ translationX }, isComplete) => {
      const isSwipe = isComplete && zoom.get() === 1 && Math.abs(translationX) > SWIPE_PX;
      if (isSwipe) scheduleOnRN(onSwipe, -Math.sign(translationX));
      settle(zoom.get());
    });
  const doubleTap = Gesture.Tap()
    .enabled(!isContentTappable)
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd(() => {
      const scale = zoom.get() > 1 ? 1 : DOUBLE_TAP_ZOOM;
      zoom.set(withTiming(scale));
      settle(scale);
    });

  const moved = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: zoom.get() }],
  }));
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View collapsable={false} style={styles.window}>
        <Animated.View style={[styles.content, moved]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});

/**
 * A gloved finger often lands twice. By then another control may be under it, so a second tap is known
 * by its time and place on the screen, and not by the control that it hits.
 */
import type { GestureResponderEvent } from 'react-native';

/** From one lift of the finger to the next. */
const SECOND_TAP_MS = 450;
/** About 5 mm. Controls are at least 48 apart, so a quick tap on the next one counts. */
const SAME_PLACE = 32;

interface Tap {
  x: number;
  y: number;
  at: number;
  /** It hit a control that is meant to be tapped again and again. */
  isRepeatable?: boolean;
}

interface Place {
  pageX?: number;
  pageY?: number;
}

let lastTap: Tap | null = null;

/** Null for a keyboard or a screen reader, which have no place on the screen. */
function tapOf(event: GestureResponderEvent | undefined): Tap | null {
  if (!event) return null;
  const source: Place & { timestamp?: number; changedTouches?: Place[] } = event.nativeEvent;
  const { pageX: x = 0, pageY: y = 0 } = source.changedTouches?.[0] ?? source;
  // The touch's own time, because a slow redraw after the first tap delays the handling of the second.
  return x === 0 && y === 0 ? null : { x, y, at: source.timestamp ?? event.timeStamp };
}

export const isSecondTap = ({ x, y, at, isRepeatable }: Tap): boolean =>
  lastTap !== null &&
  !(isRepeatable && lastTap.isRepeatable) &&
  Math.abs(at - lastTap.at) < SECOND_TAP_MS &&
  Math.hypot(x - lastTap.x, y - lastTap.y) < SAME_PLACE;

/** For a text field: its keyboard can push a button under the finger. */
export function rememberTap(event: GestureResponderEvent): void {
  lastTap = tapOf(event);
}

/** Whoever has typed since their last tap means the next one. */
export function forgetTap(): void {
  lastTap = null;
}

/** Wraps a press handler so that a second tap does nothing. */
export const firstTapOnly =
  (onPress: (event: GestureResponderEvent) => void, isRepeatable = false) =>
  (event: GestureResponderEvent): void => {
    const place = tapOf(event);
    const tap = place && { ...place, isRepeatable };
    if (tap && isSecondTap(tap)) return;
    lastTap = tap;
    onPress(event);
  };

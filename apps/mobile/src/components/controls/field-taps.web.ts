import { isSecondTap, rememberTap } from './second-tap';

export const FIELD_TAPS = { onClick: rememberTap };

// A browser moves the focus before any control hears of a tap, which would open or close the keyboard.
addEventListener(
  'mousedown',
  (event) => {
    const isOnFocused = event.target === document.activeElement;
    if (!isOnFocused && isSecondTap({ x: event.pageX, y: event.pageY, at: event.timeStamp }))
      event.preventDefault();
  },
  { capture: true },
);

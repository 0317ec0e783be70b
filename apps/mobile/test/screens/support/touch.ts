/** What the user's hands do. Every tap and return key is counted, and typed characters are not. */
import { act, fireEvent } from '@testing-library/react-native';
import { focusOn, focusedLabel } from './keyboard';
import { control, field } from './look';
import { settle } from './time';

let taps = 0;

export async function countTaps(job: () => Promise<void>) {
  const before = taps;
  await job();
  return taps - before;
}

/** Touches have a clock of their own, so that the pause between two taps runs none of the app's timers. */
let touchedAt = 0;

async function touch(element, { afterMs = 1000, ...place } = {}) {
  touchedAt += afterMs;
  fireEvent.press(element, { nativeEvent: { pageX: 100, pageY: 300, ...place, timestamp: touchedAt } });
  await settle();
}

export async function tapAt(element, place = {}) {
  expect(element).toBeEnabled();
  taps += 1;
  await touch(element, place);
}

/** The finger lands again, on whatever is now where it last tapped. Another `pageY` is another place. */
export const tapAgain = (name: string | RegExp, options = {}) =>
  touch(control(name), { afterMs: 150, ...options });

/** Taps each in turn. */
export async function tap(...names: (string | RegExp)[]) {
  for (const name of names) await tapAt(control(name));
}

export const choose = (group: string, name: string) => tapAt(control(name, group));

function focusedField() {
  const label = focusedLabel();
  if (label === null) throw new Error('No field has the focus');
  return field(label);
}

/** Types a key at a time into whichever field has the focus. */
export async function type(keys: string) {
  for (const key of keys) {
    const target = focusedField();
    fireEvent.changeText(target, `${target.props.value}${key}`);
  }
  await settle();
}

export async function pressReturn() {
  taps += 1;
  fireEvent(focusedField(), 'submitEditing');
  await settle();
}

/** Taps a field and replaces its text. */
export async function fill(label: string | RegExp, text: string) {
  const target = field(label);
  taps += 1;
  act(() => focusOn(target));
  fireEvent.changeText(target, text);
  await settle();
}

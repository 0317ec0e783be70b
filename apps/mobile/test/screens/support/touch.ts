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

async function tapOn(element) {
  expect(element).toBeEnabled();
  taps += 1;
  fireEvent.press(element);
  await settle();
}

/** Taps each in turn. */
export async function tap(...names: (string | RegExp)[]) {
  for (const name of names) await tapOn(control(name));
}

export const choose = (group: string, name: string) => tapOn(control(name, group));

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

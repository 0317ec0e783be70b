/** The tests own the clock, so nothing waits in real time and a slow machine changes no outcome. */
import { act } from '@testing-library/react-native';

const FRAME_MS = 20;
/** What a render starts, such as a query, needs another turn before it shows. */
const TURNS = 3;

/** Lets whatever is under way finish. Far less time passes than any of the app's own delays. */
export async function settle() {
  for (let turn = 0; turn < TURNS; turn += 1) await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
}

export async function wait(ms: number) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  await settle();
}

/** Something that happens to the phone from outside. */
export async function happens(event: () => unknown) {
  await act(async () => void (await event()));
  await settle();
}

import { DAY_MS } from './days';

/** How far two clocks may differ and both be believed. */
const MAX_AHEAD_MS = 5 * 60_000;
const MAX_BEHIND_MS = 365 * DAY_MS;

/** No capture is refused over a clock. A time that cannot be true becomes the time of receipt. */
export function believableTime(claimed: string, receivedAt: string): { at: string; original: string | null } {
  const ahead = Date.parse(claimed) - Date.parse(receivedAt);
  return ahead <= MAX_AHEAD_MS && ahead >= -MAX_BEHIND_MS
    ? { at: claimed, original: null }
    : { at: receivedAt, original: claimed };
}

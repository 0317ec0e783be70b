import { LIMITS } from '../limits';

/** 8 kbit/s. */
const SLOWEST_BYTES_PER_MS = 1;
const MOST_BUFFERED_BYTES = 600_000;

export interface StallTimer {
  /** The system has taken this much of the request's body so far. */
  onSent: (bytes: number) => void;
  onReceived: () => void;
  stop: () => void;
}

/** Calls `onStall` when a request has made no progress for too long, however long it has taken in all. */
export function startStallTimer(onStall: () => void): StallTimer {
  const startedAt = performance.now();
  let timer: ReturnType<typeof setTimeout> | null = setTimeout(onStall, LIMITS.stallMs);

  function restart(ms: number): void {
    if (timer === null) return;
    clearTimeout(timer);
    timer = setTimeout(onStall, Math.max(ms, LIMITS.stallMs));
  }

  return {
    // The system reports bytes as sent once it has buffered them, which can be a whole photo at once.
    // Silence is a stall only after the slowest link would have carried them.
    onSent(bytes) {
      const carried = (performance.now() - startedAt) * SLOWEST_BYTES_PER_MS;
      restart(Math.min(bytes - carried, MOST_BUFFERED_BYTES) / SLOWEST_BYTES_PER_MS);
    },
    onReceived: () => restart(0),
    stop() {
      if (timer !== null) clearTimeout(timer);
      timer = null;
    },
  };
}

/** Test files share a process, so each leaves it as it was found. */
import { afterAll, vi } from 'vitest';
import { undoLeftovers } from './leftovers';

afterAll(async () => {
  vi.useRealTimers().unstubAllEnvs().restoreAllMocks();
  await undoLeftovers();
});

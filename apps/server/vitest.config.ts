import { defineConfig } from 'vitest/config';

// The tests start real servers and databases, so the limits are wide enough for a busy machine.
export default defineConfig({
  test: { include: ['test/**/*.test.ts'], testTimeout: 60_000, hookTimeout: 60_000 },
});

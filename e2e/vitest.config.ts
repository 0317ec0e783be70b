import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // A worker keeps its modules and its browser. Each file has a server of its own.
    isolate: false,
    maxWorkers: 3,
    testTimeout: 120_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
});

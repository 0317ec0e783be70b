import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each file has a server and a browser of its own.
    maxWorkers: 2,
    testTimeout: 120_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
});

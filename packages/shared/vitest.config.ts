import { defineConfig } from 'vitest/config';

// The exhaustive tests take about a second, and far longer on a busy machine.
export default defineConfig({ test: { isolate: false, testTimeout: 30_000 } });

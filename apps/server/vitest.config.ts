import { defineConfig } from 'vitest/config';

/** These replace a module, so they cannot share the loaded server with other files. */
const ISOLATED = ['test/health.test.ts'];

/** These run the same whatever the database, so the run on PostgreSQL leaves them out. */
const ANY_DATABASE = [
  'test/{jpeg-segments,postgres-tls,renewal,stand-in,workshop-migration}.test.ts',
  'test/operations/{demo,settings,tls}.test.ts',
];

export default defineConfig({
  test: {
    globalSetup: 'test/support/setup-run.ts',
    projects: [
      {
        name: 'server',
        include: ['test/**/*.test.ts'],
        exclude: [...ISOLATED, ...(process.env.TEST_DATABASE_URL ? ANY_DATABASE : [])],
        isolate: false,
      },
      { name: 'isolated', include: ISOLATED },
    ].map((project) => ({
      // The tests start real servers and databases, so the limits are wide enough for a busy machine.
      test: {
        setupFiles: 'test/support/setup-file.ts',
        testTimeout: 60_000,
        hookTimeout: 60_000,
        ...project,
      },
    })),
  },
});

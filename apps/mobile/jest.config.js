const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  // The sync engine is plain TypeScript and has its own, quicker runner.
  testPathIgnorePatterns: ['<rootDir>/test/(sync|histories|config)/'],
  // The preset names no engine, so Babel would compile for an older one than the app's, and more slowly.
  transform: {
    '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'jest', platform, engine: 'hermes' } }],
  },
  transformIgnorePatterns: [
    // For React Native, these libraries offer only ES modules.
    ...transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(uuid|nanostores|p-limit|yocto-queue|'),
    ),
    // These are large, and already compiled.
    '/Renderer/implementations/',
    '/expo/virtual/streams',
  ],
  setupFiles: ['<rootDir>/test/support/setup-hermes.ts', '<rootDir>/test/support/setup-libraries.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup-tests.ts'],
});

/** These tests run Expo's tools, which build for both platforms at once. */
const config = {
  displayName: 'config',
  testMatch: ['<rootDir>/test/config/**/*.test.ts'],
};

module.exports = {
  projects: [project('ios'), project('android'), config],
  // The first test of a file also compiles React Native, which is slow on a busy machine.
  testTimeout: 60_000,
};

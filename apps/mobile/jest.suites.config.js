/**
 * The whole run. Jest loads React Native and the app anew for each file, which takes longer than that file's
 * tests. So here a suite loads them once for a whole folder, and a test file must undo whatever it patches.
 */
const { projects, ...config } = require('./jest.config');

const inSuites = (project) => ({
  ...project,
  testMatch: [...project.testMatch, '<rootDir>/test/suites/*.suite.ts'],
  testPathIgnorePatterns: [
    ...project.testPathIgnorePatterns,
    '<rootDir>/test/(screens/|forms/|device/(?!platform))',
  ],
});

module.exports = {
  ...config,
  // One for each platform's screens.
  maxWorkers: 2,
  projects: projects.map((each) => (each.preset ? inSuites(each) : each)),
};

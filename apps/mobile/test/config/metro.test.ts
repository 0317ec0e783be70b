import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

/** Metro's configuration is read in a process of its own, as Expo reads it. */
const fromConfig = (expression, env = {}) =>
  execFileSync(process.execPath, ['-p', `const config = require('./metro.config'); ${expression}`], {
    cwd: join(__dirname, '../..'),
    env: { ...process.env, ...env },
    encoding: 'utf8',
  }).trim();

test('builds for two servers share no cached code', () => {
  const cacheFor = (address) => fromConfig('config.cacheVersion', { EXPO_PUBLIC_API_URL: address });
  expect(cacheFor('https://one.example.com')).not.toBe(cacheFor('https://two.example.com'));
});

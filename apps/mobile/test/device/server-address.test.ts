import { serverAddress } from '../../src/device/server-address';
import { isAllowedServer } from '../../src/forms/server-form';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['https://tyres.example.com', 'https://tyres.example.com'],
  [' HTTPS://tyres.example.com:8443/ ', 'HTTPS://tyres.example.com:8443'],
  ['', null],
  [undefined, null],
])('a build set to %p is fixed to %p', (setting, address) => {
  if (setting === undefined) delete process.env.EXPO_PUBLIC_API_URL;
  else process.env.EXPO_PUBLIC_API_URL = setting;
  expect(serverAddress()).toBe(address);
});

test.each([
  ['release', 'HTTPS://tyres.example.com:8443', true],
  ['release', 'http://tyres.example.com', false],
  ['release', 'http://localhost:3000', false],
  ['release', 'tyres.example.com', false],
  ['release', 'https://', false],
  ['debug', 'http://localhost:3000', true],
])('a %s build may talk to %p: %p', (build, address, isAllowed) => {
  jest.replaceProperty(globalThis, '__DEV__', build === 'debug');
  expect(isAllowedServer(address)).toBe(isAllowed);
});

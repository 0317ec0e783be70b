import { serverAddress } from '../../src/device/server-address';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['release', 'https://tyres.example.com', 'https://tyres.example.com'],
  ['release', ' HTTPS://tyres.example.com:8443/ ', 'HTTPS://tyres.example.com:8443'],
  ['release', 'http://tyres.example.com', null],
  ['release', 'http://localhost:3000', null],
  ['release', 'tyres.example.com', null],
  ['release', 'https://', null],
  ['release', undefined, null],
  ['debug', 'http://localhost:3000', 'http://localhost:3000'],
  ['debug', '', null],
])('a %s build set to %p talks to %p', (build, setting, address) => {
  jest.replaceProperty(globalThis, '__DEV__', build === 'debug');
  if (setting === undefined) delete process.env.EXPO_PUBLIC_API_URL;
  else process.env.EXPO_PUBLIC_API_URL = setting;
  expect(serverAddress()).toBe(address);
});

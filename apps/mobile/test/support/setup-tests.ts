import { phone } from './phone';

beforeEach(() => {
  for (const part of Object.values(phone)) part.reset();
  globalThis.fetch = jest.fn(() => Promise.reject(new Error('Tests have no network')));
});

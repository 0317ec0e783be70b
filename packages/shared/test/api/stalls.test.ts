import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createHttpClient } from '../../src';
import { jpeg, newId } from '../support/samples';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Starts a request that the test moves along. `outcome` is empty for as long as the client waits. */
async function start(call) {
  let request;
  const outcome = [];
  const adapter = (config) => {
    request = config;
    return new Promise((_, reject) => config.signal.addEventListener('abort', reject));
  };
  call(createHttpClient({ baseUrl: '', accessToken: () => null, transport: { adapter } })).catch(
    ({ problem }) => outcome.push(problem.kind),
  );
  await vi.advanceTimersByTimeAsync(0);
  return { request, outcome };
}

const upload = (api) => api.uploadPhoto({ id: newId(), file: jpeg() });

async function expectTimeoutAfter(ms: number, outcome): Promise<void> {
  await vi.advanceTimersByTimeAsync(ms - 1);
  expect(outcome).toEqual([]);
  await vi.advanceTimersByTimeAsync(1);
  expect(outcome).toEqual(['timeout']);
}

it.each([
  ['a pull', (api) => api.vehicleFeed({ query: {} }), 'onDownloadProgress'],
  ['a download', (api) => api.downloadPhoto({ id: newId(), size: 'full' }), 'onDownloadProgress'],
  ['an upload', upload, 'onUploadProgress'],
])('%s goes on for as long as it moves, and ends after 20 s of silence', async (_, call, event) => {
  await expectTimeoutAfter(20_000, (await start(call)).outcome);

  const { request, outcome } = await start(call);
  for (let step = 1; step <= 30; step += 1) {
    await vi.advanceTimersByTimeAsync(19_000);
    request[event]({ loaded: step * 10_000 });
  }
  await expectTimeoutAfter(20_000, outcome);
});

it('gives a photo that the system buffered at once the time to cross a slow link', async () => {
  const { request, outcome } = await start(upload);
  request.onUploadProgress({ loaded: 300_000 });
  await expectTimeoutAfter(300_000, outcome);
  request.onUploadProgress({ loaded: 300_000 });
  expect(vi.getTimerCount()).toBe(0);
});

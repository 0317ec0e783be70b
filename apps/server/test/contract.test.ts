import { createHttpClient } from '@fleet-tyres/shared';
import { describeAgeing, describeContract } from './contract/index';
import { afterAll, beforeAll } from 'vitest';
import { startServer } from './support/server';

let aheadMs = 0;
let server: Awaited<ReturnType<typeof startServer>>;

beforeAll(async () => {
  server = await startServer({ now: () => Date.now() + aheadMs });
});
afterAll(() => server.stop());

const target = () => ({
  connect: (accessToken) => createHttpClient({ baseUrl: server.url, accessToken }),
  createOrganisation: server.createOrganisation,
  codeFor: server.codeFor,
  setClockAhead: (ms: number) => (aheadMs = ms),
});

describeContract(target);
describeAgeing(target);

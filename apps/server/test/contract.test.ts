import { createHttpClient } from '@fleet-tyres/shared';
import { describeAgeing, describeAgreement, describeContract } from '@fleet-tyres/shared/contract';
import { afterAll, beforeAll } from 'vitest';
import { startServer } from './support/server';

let aheadMs = 0;
let stoppedAtMs: number | null = null;
let server: Awaited<ReturnType<typeof startServer>>;

beforeAll(async () => {
  server = await startServer({ now: () => stoppedAtMs ?? Date.now() + aheadMs });
});
afterAll(() => server.stop());

const target = () => ({
  connect: (accessToken) => createHttpClient({ baseUrl: server.url, accessToken }),
  createOrganisation: server.createOrganisation,
  codeFor: server.codeFor,
  setClockAhead: (ms: number) => (aheadMs = ms),
  stopClockAt: (ms: number | null) => (stoppedAtMs = ms),
});

describeContract(target);
describeAgeing(target);
describeAgreement(target);

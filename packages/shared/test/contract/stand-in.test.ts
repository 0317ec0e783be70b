import { createStandIn } from '../../src/api/stand-in';
import { describeAgeing, describeContract } from './index';

let aheadMs = 0;
const backend = createStandIn({
  clock: { now: () => Date.now() + aheadMs, after: (ms, task) => setTimeout(task, ms) },
});
const target = {
  connect: backend.connect,
  createOrganisation: backend.addOrganisation,
  codeFor: backend.codeFor,
  setClockAhead: (ms: number) => (aheadMs = ms),
};

describeContract(() => target);
describeAgeing(() => target);

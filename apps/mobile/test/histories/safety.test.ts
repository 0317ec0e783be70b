import { expect } from 'vitest';
import { createDepot } from './depot';
import { testHistories } from './run';
import { WORK } from './work';

const STEP_MS = 60_000;

async function play(history) {
  const depot = await createDepot();
  for (const { name, phone: index, choices } of history) {
    const phone = await depot.phone(index);
    const signal = Math.floor((choices[0] + choices[1] + choices[2]) / 7) % 8;
    await depot.clock.advance(STEP_MS);
    const isIdle = () => name === 'act' && phone.defects().length === 0;
    if (signal < 3 || (isIdle() && depot.oracle.faultCount() > 0)) await phone.sync();

    const grounded = phone.app.groundedVehicles.get();
    const isFirst = isIdle();
    await WORK[isFirst ? 'report' : name](phone, ...choices);
    const lifted = [...grounded].filter((id) => !phone.app.groundedVehicles.get().has(id));
    if (lifted.length > 0) throw new Error('“Do not drive” lifted before the server had answered');

    if (signal % 2 === 0 || isFirst) await phone.sync();
  }

  for (const phone of depot.phones.filter(Boolean)) {
    if (phone.app.status.get().unsent > 0) await phone.sync();
    expect(phone.app.outbox.get()).toEqual([]);
  }
  const stored = depot.stored();
  depot.oracle.check(stored);
  return stored.defects.flatMap(({ events }) => events).filter(({ applied }) => !applied).length;
}

testHistories('no fault goes missing among five people who are mostly offline', {
  count: 200,
  weights: { report: 2, inspect: 4, act: 10 },
  phones: 5,
  length: 12,
  play,
  // Histories in which no action came too late would prove little.
  expectInAll: (lateActions) => expect(lateActions).toBeGreaterThan(0.3),
});

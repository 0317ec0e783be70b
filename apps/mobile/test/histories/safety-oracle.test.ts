/** Four ways to close a fault that nobody has put right. The oracle must pass each, and fail it had it worked. */
import { expect, test } from 'vitest';
import { createYard } from '../sync/support/yard';
import { createOracle } from './safety-oracle';

const TYRE = { registration: 'AB12CDE', positionCode: 'A1-LO' };

async function peopleOf(yard, oracle) {
  async function person(user) {
    const phone = await yard.phoneOf(user);
    const found = (fault) => oracle.found(user, { ...TYRE, ...fault });
    return {
      phone,
      async report(kind, category, severity) {
        const fields = {
          fault: kind,
          description: kind,
          category,
          severity,
          positionCode: TYRE.positionCode,
        };
        const id = await phone.report(fields);
        found({ source: 'report', id, kind, severity });
        await yard.clock.advance(60_000);
        return id;
      },
      async findBulge() {
        const id = await phone.inspect({ [TYRE.positionCode]: { tags: ['bulge'] } });
        found({ source: 'reading', id, kind: 'bulge', severity: 'critical' });
      },
      async act(defectId, action, fields = {}) {
        const shown = phone.app.defects.find(defectId);
        const id = await phone.act(defectId, action, { revision: shown.revision, ...shown.seen, ...fields });
        oracle.decided(user, { id, action, ...fields }, shown);
        await yard.clock.advance(60_000);
      },
    };
  }
  return {
    inspector: await person(yard.inspector),
    fitter: await person(yard.fitter),
    manager: await person(yard.manager),
    deputy: await person(yard.addUser('manager', 'Deputy')),
  };
}

const CASES = {
  async 'a cut is resolved offline, and a bulge is then found'({ inspector, fitter }) {
    const id = await inspector.report('cut', 'damage', 'critical');
    fitter.phone.goOffline();
    await fitter.act(id, 'resolve');
    await inspector.findBulge();
    await fitter.phone.goOnline();
  },
  async 'a defect becomes critical while it is resolved, reopened and resolved offline'({
    inspector,
    fitter,
  }) {
    const id = await inspector.report('other', 'damage', 'medium');
    fitter.phone.goOffline();
    for (const action of ['resolve', 'reopen', 'resolve']) await fitter.act(id, action);
    await inspector.findBulge();
    await fitter.phone.goOnline();
  },
  async 'a critical cut is rejected as a duplicate of a low valve defect'({ inspector, manager }) {
    const duplicateOf = await inspector.report('leakingValve', 'valve', 'low');
    await manager.act(await inspector.report('cut', 'damage', 'critical'), 'reject', { duplicateOf });
  },
  async 'two managers each reject one bulge as a duplicate of the other'({ inspector, manager, deputy }) {
    const first = await inspector.report('bulge', 'damage', 'critical');
    const second = await inspector.report('bulge', 'damage', 'critical');
    deputy.phone.goOffline();
    await manager.act(first, 'reject', { duplicateOf: second });
    await deputy.act(second, 'reject', { duplicateOf: first });
    await deputy.phone.goOnline();
  },
};

/** The defect had every action applied, and had a duplicate brought nothing with it. */
function ifTrusting(defect) {
  const last = defect.events.findLast(({ action }) => ['resolve', 'reject'].includes(action));
  return {
    ...defect,
    status: { resolve: 'resolved', reject: 'rejected' }[last?.action] ?? defect.status,
    severity: defect.category === 'valve' ? 'low' : defect.severity,
    events: defect.events.map((event) => ({ ...event, applied: true })),
  };
}

test.each(Object.entries(CASES))('%s', async (_title, play) => {
  const yard = createYard();
  const oracle = createOracle(yard.clock.now);
  await play(await peopleOf(yard, oracle));
  const stored = yard.stored();
  expect(() => oracle.check(stored)).not.toThrow();
  expect(() => oracle.check({ ...stored, defects: stored.defects.map(ifTrusting) })).toThrow('went missing');
});

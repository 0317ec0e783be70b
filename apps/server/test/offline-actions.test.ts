/** Actions that were taken with no signal reach a server that has moved on. No fault may go missing. */
import { randomUUID } from 'node:crypto';
import { defectHeadline, derivedId, eventNotice, seenOf } from '@fleet-tyres/shared';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { addFleet, readingInput } from './support/fleet';
import { startServer } from './support/server';

const today = (time: string): string => `2027-03-09T${time}:00.000Z`;
const YESTERDAY = '2027-03-08T09:00:00.000Z';
const CUT = { fault: 'cut', severity: 'critical' };
const VALVE = { fault: 'leakingValve', category: 'valve', severity: 'medium' };
const RISE = { note: 'Far worse now', changes: { severity: 'critical' } };
const THERE_AND_BACK = ['resolve', 'reopen', 'acknowledge', 'resolve'];

let server;
let fleet;
let lorries = 0;
beforeAll(async () => {
  server = await startServer({ now: () => Date.parse(today('12:00')) });
  fleet = await addFleet(server);
  fleet.deputy = await fleet.addPerson('manager', 'Sample Deputy');
  fleet.nightFitter = await fleet.addPerson('maintenance', 'Night Fitter');
});
afterAll(() => server.stop());

const online = (by, seen, action, fields = {}) =>
  fleet.act(by, seen.id, action, { ...seenOf(seen), at: YESTERDAY, ...fields });
const taken = (defect) => online(fleet.fitter, defect, 'acknowledge');
const lastNotice = (defect) => eventNotice(defect, defect.events.at(-1).id);

async function newLorry() {
  const { id: vehicleId } = await fleet.addVehicle(`LORRY${(lorries += 1)}`);
  const unresolved = async () =>
    (await fleet.manager.api.searchDefects({ query: { vehicleId, status: 'open,acknowledged' } })).items;
  return {
    vehicleId,
    queue: async () => (await unresolved()).map((each) => `${each.severity}: ${defectHeadline(each)}`),
    raise: (fields) => fleet.raise({ vehicleId, positionCode: 'A1-LO', raisedAt: YESTERDAY, ...fields }),
    async read(fields, finishedAt: string) {
      const readings = [readingInput('A1-LO', fields)];
      await fleet.inspect({ vehicleId, readings, startedAt: finishedAt, finishedAt });
      return (await unresolved())[0];
    },
  };
}

describe.each([
  ['a phone', false],
  ['a phone of the first release', true],
])('what was queued on %s', (_, isOld) => {
  /** An old phone sends no `seenEventId` or `duplicateOf`, and counts its own reopens. */
  async function arrive(by, seen, actions: string[], fields = {}) {
    let { revision } = seen;
    let defect;
    for (const [minute, action] of actions.entries()) {
      const old = isOld && { revision, seenEventId: undefined, duplicateOf: undefined };
      defect = await online(by, seen, action, {
        note: 'As found',
        at: today(`10:0${minute}`),
        ...fields,
        ...old,
      });
      if (action === 'reopen') revision += 1;
    }
    return defect;
  }
  const rejectAsDuplicate = (by, seen, { id, reference }) =>
    arrive(by, seen, ['reject'], { duplicateOf: id, note: `Duplicate of ${reference}` });

  it('leaves a bulge found at 10:30 in the queue, and tells the fitter who mended a cut at 10:00', async () => {
    const { raise, read, queue } = await newLorry();
    const seen = await taken(await raise(CUT));
    await read({ tags: ['bulge'] }, today('10:30'));
    expect(lastNotice(await arrive(fleet.fitter, seen, ['resolve']))).toMatch(/Bulge.*still unresolved/);
    expect(await queue()).toEqual(['critical: Bulge']);
  });

  it('does not close a flat inflated at 10:00 that reads 300 kPa at 10:30', async () => {
    const { read } = await newLorry();
    const seen = await taken(await read({ pressureKpa: 0 }, YESTERDAY));
    await read({ pressureKpa: 300 }, today('10:30'));
    expect((await arrive(fleet.fitter, seen, ['resolve'])).status).toBe('acknowledged');
  });

  it('closes a worn tyre replaced at 10:00 that was found worn again at 08:00', async () => {
    const { read, queue } = await newLorry();
    const seen = await read({ treadMm: [1.2, 2, 2] }, YESTERDAY);
    await read({ treadMm: [1.1, 2, 2] }, today('08:00'));
    await arrive(fleet.fitter, seen, ['acknowledge', 'resolve']);
    expect(await queue()).toEqual([]);
  });

  it('does not close by resolve, reopen, resolve a defect that rose to critical', async () => {
    const { raise, queue } = await newLorry();
    const seen = await taken(await raise(VALVE));
    await online(fleet.inspector, seen, 'amend', RISE);
    await arrive(fleet.fitter, seen, THERE_AND_BACK);
    expect(await queue()).toEqual(['critical: Leaking valve']);
  });

  it('applies all of resolve, reopen, resolve when nothing else happened', async () => {
    const { raise } = await newLorry();
    const { status, events } = await arrive(fleet.fitter, await taken(await raise(VALVE)), THERE_AND_BACK);
    expect([status, events.map(({ applied }) => applied)]).toEqual(['resolved', Array(6).fill(true)]);
  });

  it('does not reopen a colleague’s repair by resolve and reopen, and says whose it is', async () => {
    const { raise, queue } = await newLorry();
    const seen = await taken(await raise(VALVE));
    await online(fleet.nightFitter, seen, 'resolve', { note: 'New valve' });
    expect(lastNotice(await arrive(fleet.fitter, seen, ['resolve', 'reopen']))).toContain(
      'It was resolved by Night Fitter.',
    );
    expect(await queue()).toEqual([]);
  });

  it('makes a low valve defect critical when a cut is rejected as its duplicate', async () => {
    const { raise, queue } = await newLorry();
    const [valve, cut] = [await raise({ ...VALVE, severity: 'low' }), await raise(CUT)];
    expect(await rejectAsDuplicate(fleet.manager, cut, valve)).toMatchObject({ duplicateOf: valve.id });
    expect(await queue()).toEqual(['critical: Cut']);
  });

  it('leaves one of two bulge reports when two managers each reject one at once', async () => {
    const { raise, queue } = await newLorry();
    const [first, second] = await Promise.all([1, 2].map(() => raise({ ...CUT, fault: 'bulge' })));
    await Promise.all([
      rejectAsDuplicate(fleet.manager, first, second),
      rejectAsDuplicate(fleet.deputy, second, first),
    ]);
    expect(await queue()).toEqual(['critical: Bulge']);
  });
});

describe('a rise in severity', () => {
  it('grounds the vehicle that its author saw, though the defect was moved and that vehicle deleted', async () => {
    const [seenOn, other] = [await newLorry(), await newLorry()];
    const seen = await seenOn.raise(VALVE);
    await online(fleet.manager, seen, 'amend', {
      note: 'Wrong lorry',
      changes: { vehicleId: other.vehicleId },
    });
    await fleet.manager.api.removeVehicle({ params: { id: seenOn.vehicleId } });
    await online(fleet.inspector, seen, 'amend', RISE);
    expect([await seenOn.queue(), await other.queue()]).toEqual(Array(2).fill(['critical: Leaking valve']));
    expect((await fleet.fitter.api.getVehicle({ params: { id: seenOn.vehicleId } })).archived).toBe(true);
  });

  it('raises no second defect when, after a restore, the one that it led to is sent back first', async () => {
    const { raise, queue } = await newLorry();
    const [id, seen] = [randomUUID(), await raise(VALVE)];
    await fleet.resolve(seen.id);
    await raise({ ...VALVE, id: derivedId(id, 'defect'), severity: 'critical' });
    await online(fleet.inspector, seen, 'amend', { ...RISE, id });
    expect(await queue()).toEqual(['critical: Leaking valve']);
  });
});

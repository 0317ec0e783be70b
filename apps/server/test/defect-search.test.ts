/** The database restates who sees what, the queue's order and the search. Each must agree with its shared rule. */
import { randomUUID } from 'node:crypto';
import {
  SEVERITIES,
  allPages,
  byQueueOrder,
  canSeeDefect,
  isReportedBy,
  matchDefects,
} from '@fleet-tyres/shared';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { addFleet, readingInput, refusedWith, vehicleInput } from './support/fleet';
import { startServer } from './support/server';

const NOW = '2027-07-05T12:00:00.000Z';
// In London, the second of these is on 1 July.
const TIMES = ['2027-06-30T22:30:00.000Z', '2027-06-30T23:30:00.000Z', '2027-07-01T23:00:00.000Z'];
const ID_OF_0AD_PC9 = '029b6624-0000-4000-8000-000000000000';

let server;
let fleet;
let all;

beforeAll(async () => {
  server = await startServer({ now: () => Date.parse(NOW) });
  await (await addFleet(server)).raise();
  fleet = await addFleet(server);
  const { manager, inspector, fitter, depotId, raise, act, resolve } = fleet;
  const vehicles = [fleet.vehicle];
  for (const [registration, fleetNumber] of [
    ['AB12', null],
    ['XY70 OIL', 'ä-12'],
    ['ZZ99ZZZ', '12'],
    ['QQ55QQQ', '5%'],
  ])
    vehicles.push(
      await manager.api.addVehicle({ body: { ...vehicleInput(depotId, registration, NOW), fleetNumber } }),
    );

  const foundAgain = await raise(
    { id: ID_OF_0AD_PC9, category: 'tread', severity: 'high', positionCode: 'A1-LO' },
    manager,
  );
  await fleet.inspect({ readings: [readingInput('A1-LO', { treadMm: [1, 1, 1] })] });
  all = [await resolve(foundAgain.id)];
  const steps = [
    (defect) => defect,
    ({ id }) => act(fitter, id, 'acknowledge'),
    ({ id }) => resolve(id),
    ({ id }) => act(manager, id, 'reject', { note: 'In error' }),
  ];
  for (let index = 0; index < 40; index += 1) {
    const fields = {
      vehicleId: vehicles[index % 5].id,
      severity: SEVERITIES[index % 4],
      raisedAt: TIMES[index % 3],
    };
    all.push(await steps[(index % 7) % 4](await raise(fields, index % 11 < 5 ? inspector : manager)));
  }
  all.sort(byQueueOrder);
});
afterAll(() => server.stop());

const ids = (defects) => defects.map(({ id }) => id);
const found = async (query, by = fleet.manager) =>
  ids(await allPages((after) => by.api.searchDefects({ query: { ...query, after, limit: 4 } })));

it.each(['manager', 'fitter', 'inspector'])(
  'gives the %s what the rule lets them see, in queue order',
  async (who) => {
    const visible = ids(all.filter((defect) => canSeeDefect(fleet[who].session.user, defect)));
    expect(visible.length < all.length).toBe(who === 'inspector');
    expect(await found({}, fleet[who])).toEqual(visible);
    expect(ids((await fleet[who].api.defectFeed({ query: {} })).items).sort()).toEqual(visible.sort());
    expect(await found({ reportedBy: fleet[who].id })).toEqual(
      ids(all.filter((defect) => isReportedBy(defect, fleet[who].id))),
    );
  },
);

it.each(['ab 12', '12', 'xy7o-011', 'Ä12', 'pc9', '%', '_', '\\', 'nothing', ' - '])(
  'searches for "%s" as a phone does',
  async (q) => {
    expect(await found({ q })).toEqual(ids(matchDefects(all, q)));
  },
);

it('finds 0AD-PC9 from OAD-PC9, and puts an exact registration before a more urgent partial one', async () => {
  expect(await found({ q: 'OAD-PC9' })).toEqual([ID_OF_0AD_PC9]);
  const on = (plate) => ids(all.filter(({ registration }) => registration === plate));
  expect(await found({ q: 'abl2' })).toEqual([...on('AB12'), ...on('AB12CDE')]);
});

it('filters by holder, and by the organisation’s own days', async () => {
  const where = (test) => ids(all.filter(test));
  expect(await found({ assigneeId: fleet.fitter.id })).toEqual(where(({ assigneeId }) => assigneeId));
  expect(await found({ assigneeId: 'none' })).toEqual(where(({ assigneeId }) => !assigneeId));
  expect(await found({ assigneeId: randomUUID() })).toEqual([]);
  expect(await found({ from: '2027-07-01', to: '2027-07-01' })).toEqual(
    where(({ raisedAt }) => raisedAt === TIMES[1]),
  );
  await expect(found({ from: '2027-07-02', to: '2027-07-01' })).rejects.toMatchObject(refusedWith(422));
});

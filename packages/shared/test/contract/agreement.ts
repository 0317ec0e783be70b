import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, type ApiClient } from '../../src';
import { createStandIn } from '../../src/api/stand-in';
import {
  SKIPPED,
  defectInput,
  eventInput,
  inspectionInput,
  jpeg,
  newId,
  tread,
  vehicleInput,
} from '../support/samples';
import { at, newEmail, signIn, type Target } from './fleet';

const NOW = Date.parse('2027-04-03T10:00:00Z');
const ROLES = ['manager', 'inspector', 'inspector', 'maintenance'];
const daysAgo = (days: number): string => new Date(NOW - days * 86_400_000).toISOString();

/** Each move turns a few random picks into a call. Small pools make the calls collide. */
const MOVES = {
  addVehicle: (pick, { vehicles, depotId }) => ({
    body: vehicleInput(depotId, {
      id: pick(vehicles),
      registration: pick(['AA1', 'aa 1', 'BB2', 'CC3']),
      updatedAt: daysAgo(50),
    }),
  }),
  updateVehicle(pick, pools) {
    const { body } = MOVES.addVehicle(pick, pools);
    return {
      ...at(body),
      body: { ...body, baseUpdatedAt: daysAgo(pick([50, 2, 1])), updatedAt: daysAgo(pick([2, 1, 900])) },
    };
  },
  removeVehicle: (pick, { vehicles }) => at({ id: pick(vehicles) }),
  restoreVehicle: (pick, { vehicles }) => at({ id: pick(vehicles) }),
  addSchedules(pick, { vehicles, schedules, people }) {
    const dueDate = addDays('2027-04-03', pick([-30, -11, -3, 0, 9]));
    const item = {
      id: pick(schedules),
      vehicleId: pick(vehicles),
      dueDate,
      assigneeId: pick(people),
      repeatDays: pick([null, 7]),
    };
    return { body: { items: [item] } };
  },
  cancelSchedule: (pick, { schedules }) => at({ id: pick(schedules) }),
  addDefect: (pick, { vehicles, defects, inspections, photos }) => ({
    body: defectInput(pick(vehicles), {
      id: pick(defects.slice(0, 3)),
      category: pick(['tread', 'damage']),
      severity: pick(['low', 'high', 'critical']),
      inspectionId: pick([null, ...inspections]),
      photoIds: [pick(photos)],
      raisedAt: daysAgo(pick([0, 4, 12, 900])),
    }),
  }),
  addDefectEvent: (pick, { defects, photos }) => ({
    ...at({ id: pick(defects) }),
    body: eventInput(pick(['acknowledge', 'acknowledge', 'resolve', 'resolve', 'reopen', 'reject', 'note']), {
      revision: pick([0, 0, 1]),
      at: daysAgo(pick([0, 3, 8])),
      photoIds: [pick(photos)],
    }),
  }),
  addInspection(pick, { vehicles, inspections }) {
    const found = [
      {},
      tread(1),
      { tags: ['cut'] },
      { pressureKpa: 700, removed: true },
      { ...SKIPPED, pressureKpa: 700 },
    ];
    const fields = {
      id: pick(inspections),
      finishedAt: daysAgo(pick([0, 2.6, 6, 20])),
      odometerKm: pick([null, 5, 9]),
    };
    return { body: inspectionInput(pick(vehicles), [pick(found), pick(found)], fields) };
  },
  uploadPhoto: (pick, { photos }) => ({ id: pick(photos), file: jpeg() }),
};
const WEIGHTED = [
  ...Object.keys(MOVES),
  ...Array(6).fill('addDefectEvent'),
  'addInspection',
  'addInspection',
  'addDefect',
];

/** Who may make the call, as a place in `ROLES`. */
function callerOf(name: string, { body }, pick): number {
  if (name === 'addDefectEvent') return { reject: 0, note: 1 }[body.action] ?? 3;
  return ['addDefect', 'addInspection', 'uploadPhoto'].includes(name) ? pick([0, 1, 2]) : 0;
}

/** The same people and depot on either backend, and a way to compare what each answers. */
async function sideOf(target: Target, { people, depotId }) {
  const managerEmail = newEmail();
  await target.createOrganisation({
    name: 'Sample',
    managerEmail,
    managerName: 'Sample',
    timeZone: 'Europe/London',
  });
  const founder = await signIn(target, managerEmail);
  await founder.addDepot({ body: { id: depotId, name: 'North' } });
  const clients: ApiClient[] = [];
  for (const [place, role] of ROLES.entries()) {
    const body = { id: people[place], name: `Sample ${place}`, email: newEmail(), role };
    clients.push(await signIn(target, (await founder.addUser({ body })).email));
  }
  const cursors = new Map<string, string>();
  const ownOnly = (key: string, value: unknown) => (['orgId', 'remoteKey'].includes(key) ? undefined : value);
  const call = async (who: number, name: string, input) =>
    JSON.parse(JSON.stringify(await clients[who][name](input).catch(({ problem }) => problem), ownOnly));
  async function pull(who: number, feed: string, held) {
    const { items, removed, cursor } = await call(who, feed, { query: { since: cursors.get(who + feed) } });
    cursors.set(who + feed, cursor);
    for (const item of items) held.set(item.id, item);
    for (const id of removed) held.delete(id);
  }
  const phones = [0, 1].map(() => ({
    vehicleFeed: new Map(),
    scheduleFeed: new Map(),
    defectFeed: new Map(),
  }));
  async function afterPulling() {
    for (const [who, phone] of phones.entries())
      for (const [feed, held] of Object.entries(phone)) await pull(who, feed, held);
    return phones;
  }
  return { call, afterPulling };
}

/** The backend under test and the stand-in must answer random histories alike. */
export function describeAgreement(
  target: () => Target & { stopClockAt(ms: number | null): void },
  histories = 15,
): void {
  it(
    'agrees with the stand-in over random histories',
    { timeout: histories * 10_000 },
    async ({ onTestFinished }) => {
      target().stopClockAt(NOW);
      onTestFinished(() => target().stopClockAt(null));
      const step = fc.tuple(
        fc.constantFrom(...WEIGHTED),
        fc.array(fc.nat(839), { minLength: 10, maxLength: 10 }),
      );

      const property = fc.asyncProperty(fc.array(step, { minLength: 60, maxLength: 60 }), async (steps) => {
        const some = (count: number): string[] => Array.from({ length: count }, newId);
        const pools = {
          depotId: newId(),
          people: some(4),
          vehicles: some(2),
          schedules: some(5),
          defects: some(3),
          inspections: some(9),
          photos: some(5),
        };
        const backend = createStandIn({ clock: { now: () => NOW, after: setTimeout } });
        const standIn = { ...backend, createOrganisation: backend.addOrganisation };
        const sides = [await sideOf(target(), pools), await sideOf(standIn, pools)];
        async function expectAlike(ask, label: string) {
          const [theirs, ours] = await Promise.all(sides.map(ask));
          expect(theirs, label).toEqual(ours);
          return ours;
        }

        for (const [place, [move, numbers]] of steps.entries()) {
          const name = place < 3 ? 'addVehicle' : move;
          const picks = [...numbers];
          const pick = (pool) => pool[picks.pop() % pool.length];
          const input = MOVES[name](pick, pools);
          const who = callerOf(name, input, pick);
          const reply = await expectAlike((side) => side.call(who, name, input), name);
          pools.defects.push(...(reply.readings?.flatMap(({ defectId }) => defectId ?? []) ?? []));
          if (place % 10 === 9) await expectAlike((side) => side.afterPulling(), 'feeds');
        }
        for (const name of ['searchDefects', 'searchSchedules', 'listInspections', 'overview'])
          await expectAlike((side) => side.call(0, name, { query: {} }), name);
        for (const ym of ['2027-03', '2027-04'])
          await expectAlike((side) => side.call(0, 'monthReport', { query: { ym } }), ym);
      });
      await fc.assert(property, { seed: 2027, numRuns: histories, endOnFailure: true });
    },
  );
}

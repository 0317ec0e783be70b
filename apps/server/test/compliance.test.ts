import { cancelSchedule, esgOf, monthReportOf, openSchedule, schedulesSettledBy } from '@fleet-tyres/shared';
import { range, sortBy, zipObject } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { resettleSchedules } from '../src/db/resettle-schedules';
import { MONTHS, TODAY, dateOf, expectedIn, noon, story } from './compliance/calendar';
import released from './compliance/schedules-of-1.0.0.json';
import { readingInput, startFleet } from './support/fleet';

const SEED = 20261005;

it('the rules agree with the calendar', () => {
  const check = (told) => {
    const { start, repeatDays, visits, cancelledOn } = told;
    const first = openSchedule(
      { id: 'first', vehicleId: 'A', assigneeId: 'B', dueDate: dateOf(start), repeatDays },
      'AB12CDE',
    );
    const held = new Map([[first.id, first]]);
    for (const { day, isMeasured } of visits.filter((visit) => visit.day <= (cancelledOn ?? TODAY))) {
      const inspection = { id: 'seen', worstStatus: isMeasured ? 'ok' : null };
      for (const each of schedulesSettledBy([...held.values()], inspection, dateOf(day)))
        held.set(each.id, each);
    }
    const schedules = [...held.values()].map((each) => ({
      ...(cancelledOn && each.status === 'open'
        ? cancelSchedule(each, 'manager', dateOf(cancelledOn))
        : each),
      madeOn: dateOf(0),
    }));
    const rest = {
      vehicles: [],
      inspectedVehicleIds: new Set(),
      raised: [],
      resolved: [],
      esg: esgOf([], []),
    };
    for (const ym of MONTHS)
      expect(monthReportOf({ ...rest, ym, today: dateOf(TODAY), schedules })).toMatchObject(
        expectedIn(ym, [told]),
      );
  };
  fc.assert(fc.property(story, check), { seed: SEED, numRuns: 500 });
});

const UNMEASURED = [readingInput('A1-LO', { treadMm: null, pressureKpa: null, tags: ['not accessible'] })];

async function fleetOf(stories = []) {
  const fleet = await startFleet({ timeZone: 'UTC', start: noon(0) });
  for (const [index, told] of stories.entries()) told.vehicleId = (await fleet.addVehicle(`ST${index}`)).id;
  return {
    ...fleet,
    visit: ({ vehicleId }, { day, isMeasured }) =>
      fleet.inspect(
        {
          vehicleId,
          startedAt: noon(day),
          finishedAt: noon(day),
          ...(!isMeasured && { readings: UNMEASURED }),
        },
        fleet.manager,
      ),
    async goTo(day: number) {
      fleet.clock.set(noon(day));
      await fleet.manager.signInAgain();
    },
    async expectFigures() {
      for (const ym of MONTHS)
        expect(await fleet.manager.api.monthReport({ query: { ym } })).toMatchObject(expectedIn(ym, stories));
    },
  };
}

it('the server agrees with the calendar', async () => {
  const stories = fc.sample(story, { seed: SEED, numRuns: 20 });
  const { manager, schedule, visit, goTo, expectFigures } = await fleetOf(stories);
  for (const { start, repeatDays, vehicleId } of stories)
    await schedule(dateOf(start), { vehicleId, repeatDays });
  for (const told of sortBy(stories, [({ cancelledOn }) => cancelledOn ?? TODAY])) {
    const end = told.cancelledOn ?? TODAY;
    await goTo(end);
    for (const each of told.visits.filter(({ day }) => day <= end)) await visit(told, each);
    const { items } = await manager.api.searchSchedules({
      query: { view: 'open', vehicleId: told.vehicleId },
    });
    expect(items.length).toBeLessThanOrEqual(1);
    if (told.cancelledOn && items[0]) await manager.api.cancelSchedule({ params: items[0] });
  }
  await goTo(TODAY);
  await expectFigures();
});

/** Release 1.0.0's own server lived through each story up to `upgradedOn`, and stored these rows. */
function storyOf({ measured, unmeasured, stored, ...terms }) {
  const visits = [
    ...measured.map((day) => ({ day, isMeasured: true })),
    ...unmeasured.map((day) => ({ day, isMeasured: false })),
  ];
  const rows = stored.map((row) => ({ ...zipObject(released.columns, row), repeatDays: terms.repeatDays }));
  return { ...terms, visits: sortBy(visits, ['day']), rows };
}

it('schedules stored by release 1.0.0 agree with the calendar after the upgrade, and carry on', async () => {
  const stories = released.stories.map(storyOf);
  const { server, orgId, manager, visit, goTo, expectFigures } = await fleetOf(stories);
  await goTo(TODAY);
  for (const told of stories) {
    for (const each of told.visits.filter(({ day }) => day <= released.upgradedOn)) await visit(told, each);
    const owner = { orgId, vehicleId: told.vehicleId, assigneeId: manager.id, seq: 1 };
    const rows = told.rows.map((row) => ({
      ...row,
      ...owner,
      closedAt: row.closedOn && `${row.closedOn}T12:00:00.000Z`,
    }));
    await server.backend.db.write((db) => db.insertInto('schedules').values(rows).execute());
  }
  const october = await manager.api.monthReport({ query: { ym: MONTHS[0] } });
  expect(october).not.toMatchObject(expectedIn(MONTHS[0], stories));

  await server.backend.db.write(resettleSchedules);
  for (const told of stories)
    for (const each of told.visits.filter(({ day }) => day > released.upgradedOn)) await visit(told, each);
  await expectFigures();
});

it('gives 50.0% in every month for two vehicles weekly, one of them never inspected', async () => {
  const { manager, vehicle, addVehicle, schedule, visit, goTo } = await fleetOf();
  const never = await addVehicle('CD34EFG');
  for (const { id } of [vehicle, never]) await schedule('2026-10-05', { vehicleId: id, repeatDays: 7 });
  await goTo(TODAY);
  for (const day of range(4, TODAY, 7)) await visit({ vehicleId: vehicle.id }, { day, isMeasured: true });
  const reports = await Promise.all(MONTHS.map((ym) => manager.api.monthReport({ query: { ym } })));
  expect(reports.map((report) => (report.dueSoFar ?? report).compliancePct)).toEqual([50, 50, 50, 50]);
  expect(reports[1]).toMatchObject({ scheduled: 10, completed: 5, overlooked: [{ vehicleId: never.id }] });
});

it('gives 100.0% due so far, beside 50.0%, for a fleet that is up to date in mid-month', async () => {
  const { manager, vehicle, schedule, visit, goTo } = await fleetOf();
  await schedule('2026-10-12', { repeatDays: 7 });
  await goTo(14);
  await visit({ vehicleId: vehicle.id }, { day: 11, isMeasured: true });
  expect(await manager.api.monthReport({ query: { ym: '2026-10' } })).toMatchObject({
    compliancePct: 50,
    dueSoFar: { scheduled: 1, completed: 1, compliancePct: 100 },
  });
});

it('leaves out a past date that is cancelled on the day it was made, and counts one cancelled later', async () => {
  const { manager, schedule, goTo } = await fleetOf();
  await goTo(40);
  const october = () => manager.api.monthReport({ query: { ym: '2026-10' } });
  await manager.api.cancelSchedule({ params: await schedule('2026-10-05', { repeatDays: 7 }) });
  expect(await october()).toMatchObject({ scheduled: 0, overlooked: [{ reasons: ['not_inspected'] }] });
  const kept = await schedule('2026-10-05', { repeatDays: 7 });
  await goTo(41);
  await manager.api.cancelSchedule({ params: kept });
  expect(await october()).toMatchObject({ scheduled: 4, completed: 0 });
});

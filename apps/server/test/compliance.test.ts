/** Compliance against a plain count over the calendar, which uses none of the product's rules. */
import { randomUUID } from 'node:crypto';
import {
  cancelSchedule,
  derivedId,
  esgOf,
  monthReportOf,
  openSchedule,
  schedulesSettledBy,
} from '@fleet-tyres/shared';
import { range, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { resettleSchedules } from '../src/db/resettle-schedules';
import { readingInput, startFleet } from './support/fleet';

const MONTHS = ['2026-10', '2026-11', '2026-12', '2027-01'];
/** Days are counted from 1 October, so this is 19 January. */
const TODAY = 110;
const SEED = 20261005;

const dateOf = (day: number) => new Date(Date.UTC(2026, 9, 1 + day)).toISOString().slice(0, 10);
const noon = (day: number) => `${dateOf(day)}T12:00:00.000Z`;

/** What happens to one vehicle. Its schedule is made on day 0, and any cancelling comes last on its day. */
const story = fc.record({
  start: fc.integer({ min: 0, max: 60 }),
  repeatDays: fc.option(fc.oneof(fc.constantFrom(1, 2, 7, 14), fc.integer({ min: 1, max: 45 }))),
  visits: fc
    .array(
      fc.record({
        day: fc.integer({ min: 0, max: TODAY }),
        isMeasured: fc.constantFrom(true, true, true, false),
      }),
      { maxLength: 25, size: 'max' },
    )
    .map((visits) => sortBy(visits, ['day'])),
  cancelledOn: fc.option(fc.integer({ min: 1, max: TODAY }), { freq: 2 }),
});

function calendarOf({ start, repeatDays, visits, cancelledOn }) {
  const dates = repeatDays ? range(start, TODAY + 100, repeatDays) : [start];
  const done = new Set();
  let open = dates;
  for (const { day, isMeasured } of visits) {
    if (!isMeasured || day > (cancelledOn ?? TODAY)) continue;
    const latest = open.findLast((date) => date <= day);
    const next = open.find((date) => date > day);
    const beforeNext = dates[dates.indexOf(next) - 1] ?? -Infinity;
    let met = day - latest <= 7 ? latest : undefined;
    if (met === undefined && next - day <= 7 && next - day < day - beforeNext) met = next;
    done.add(met);
    open = open.filter((date) => date > day && date !== met);
  }
  const due = dates.filter(
    (date) => (cancelledOn ? date < cancelledOn : date <= TODAY || date === open[0]) || done.has(date),
  );
  return due.map((day) => ({ day, isDone: done.has(day) }));
}

function expectedIn(ym: string, stories) {
  const dates = stories.flatMap(calendarOf).filter(({ day }) => dateOf(day).startsWith(ym));
  const count = (some) => ({ scheduled: some.length, completed: some.filter(({ isDone }) => isDone).length });
  return {
    ...count(dates),
    dueSoFar: ym === MONTHS.at(-1) ? count(dates.filter(({ day }) => day <= TODAY)) : null,
  };
}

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

async function fleetOf(count: number) {
  const fleet = await startFleet({ timeZone: 'UTC', start: noon(0) });
  const stories = fc.sample(story, { seed: SEED, numRuns: count });
  for (const [index, told] of stories.entries()) told.vehicleId = (await fleet.addVehicle(`ST${index}`)).id;
  return {
    ...fleet,
    stories,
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
  const { manager, stories, schedule, visit, goTo, expectFigures } = await fleetOf(20);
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

/** The rows that release 1.0.0 left behind. */
function releasedRows({ start, repeatDays, visits, cancelledOn }) {
  const rows = [{ id: randomUUID(), due: start, status: 'open' }];
  const close = (day, fields) =>
    Object.assign(rows.at(-1), { ...fields, closedOn: dateOf(day), closedAt: noon(day) });
  for (const { day } of visits) {
    const { id, due, status } = rows.at(-1);
    if (status !== 'open' || day < due - 7 || day > (cancelledOn ?? TODAY)) continue;
    const isMissed = day > due + 7;
    close(day, isMissed ? { status: 'cancelled', cancelReason: 'missed' } : { status: 'done' });
    const steps = isMissed ? Math.floor((day - due) / repeatDays) + 1 : 1;
    if (repeatDays) rows.push({ id: derivedId(id, 'repeat'), due: due + steps * repeatDays, status: 'open' });
  }
  if (cancelledOn && rows.at(-1).status === 'open')
    close(cancelledOn, { status: 'cancelled', cancelReason: 'manager' });
  return rows.map(({ due, ...row }) => ({ ...row, dueDate: dateOf(due), repeatDays }));
}

it('schedules stored by release 1.0.0 agree with the calendar after the upgrade, and carry on', async () => {
  const { server, orgId, manager, stories, visit, goTo, expectFigures } = await fleetOf(40);
  const UPGRADED_ON = 80;
  await goTo(TODAY);
  for (const told of stories) {
    if (told.cancelledOn > UPGRADED_ON) told.cancelledOn = null;
    const visits = told.visits.filter(({ day }) => day <= UPGRADED_ON);
    for (const each of visits) await visit(told, each);
    const owner = { orgId, vehicleId: told.vehicleId, assigneeId: manager.id, seq: 1 };
    const rows = releasedRows({ ...told, visits }).map((row) => ({ ...row, ...owner }));
    await server.backend.db.write((db) => db.insertInto('schedules').values(rows).execute());
  }
  await server.backend.db.write(resettleSchedules);
  for (const told of stories)
    for (const each of told.visits.filter(({ day }) => day > UPGRADED_ON)) await visit(told, each);
  await expectFigures();
});

it('gives 50.0% in every month for two vehicles weekly, one of them never inspected', async () => {
  const { manager, vehicle, addVehicle, schedule, visit, goTo } = await fleetOf(0);
  const never = await addVehicle('CD34EFG');
  for (const { id } of [vehicle, never]) await schedule('2026-10-05', { vehicleId: id, repeatDays: 7 });
  await goTo(TODAY);
  for (const day of range(4, TODAY, 7)) await visit({ vehicleId: vehicle.id }, { day, isMeasured: true });
  const reports = await Promise.all(MONTHS.map((ym) => manager.api.monthReport({ query: { ym } })));
  expect(reports.map((report) => (report.dueSoFar ?? report).compliancePct)).toEqual([50, 50, 50, 50]);
  expect(reports[1]).toMatchObject({ scheduled: 10, completed: 5, overlooked: [{ vehicleId: never.id }] });
});

it('leaves out a past date that is cancelled on the day it was made, and counts one cancelled later', async () => {
  const { manager, schedule, goTo } = await fleetOf(0);
  await goTo(40);
  const october = () => manager.api.monthReport({ query: { ym: '2026-10' } });
  await manager.api.cancelSchedule({ params: await schedule('2026-10-05', { repeatDays: 7 }) });
  expect(await october()).toMatchObject({ scheduled: 0, overlooked: [{ reasons: ['not_inspected'] }] });
  const kept = await schedule('2026-10-05', { repeatDays: 7 });
  await goTo(41);
  await manager.api.cancelSchedule({ params: kept });
  expect(await october()).toMatchObject({ scheduled: 4, completed: 0 });
});

import { expect, it } from 'vitest';
import { addDays, addMonths, lastDayOf, monthOf } from '@fleet-tyres/shared';
import { tread } from '@fleet-tyres/shared/test-samples';
import { at, editOf, newFleet, statusOf, type Target } from './fleet';

export function reports(target: () => Target): void {
  /** A fleet whose days are UTC's, and whose report is last month's unless another is named. */
  async function pastFleet(timeZone = 'UTC') {
    const fleet = await newFleet(target(), timeZone);
    const date = (day: number): string => addDays(`${fleet.lastMonth}-01`, day - 1);
    return {
      ...fleet,
      date,
      noon: (day: number): string => `${date(day)}T12:00:00Z`,
      report: (ym = fleet.lastMonth) => fleet.manager.monthReport({ query: { ym } }),
    };
  }

  it('has nulls where there is nothing to divide by, and refuses a month that is none', async () => {
    const { report } = await pastFleet();
    expect(await report('2020-01')).toMatchObject({
      scheduled: 0,
      compliancePct: null,
      overlooked: [],
      meanHoursToResolve: null,
      esg: { earlyRemovals: 0, underInflatedPct: null, fuelWastePct: null, fuelWastePerTyrePct: null },
    });
    expect(await statusOf(report('2027-13'))).toBe(422);
  });

  it('gives 75.0% for three of four, and lists the uninspected vehicle', async () => {
    const { manager, vehicle, today, addVehicle, schedule, inspect } = await newFleet(target());
    await manager.cancelSchedule(at(await schedule(today)));
    await schedule(today);
    for (let count = 0; count < 3; count += 1) {
      const vehicleId = (await addVehicle()).id;
      await schedule(today, { vehicleId });
      await inspect([{}], { vehicleId });
    }
    expect(await manager.monthReport({ query: { ym: monthOf(today) } })).toMatchObject({
      asOf: today,
      scheduled: 4,
      completed: 3,
      compliancePct: 75,
      overlooked: [{ vehicleId: vehicle.id, registration: vehicle.registration, reasons: ['not_inspected'] }],
    });
  });

  it('counts a schedule in the month it was due, and one missed, but not one cancelled on the day it was made', async () => {
    const { manager, lastMonth, date, noon, schedule, inspect, report } = await pastFleet();
    await manager.cancelSchedule(at(await schedule(date(-10))));
    await schedule(date(-20));
    await schedule(date(0));
    await inspect([{}], { finishedAt: noon(2) });
    expect(await report(addMonths(lastMonth, -1))).toMatchObject({
      scheduled: 2,
      completed: 1,
      compliancePct: 50,
    });
    expect((await report()).scheduled).toBe(0);
  });

  it('judges overlooked vehicles as they stood on the month’s last day', async () => {
    const { manager, vehicle, lastMonth, noon, addVehicle, schedule, inspect, report } = await pastFleet();
    const lastDay = lastDayOf(lastMonth);
    const [sevenDays, eightDays] = [await addVehicle(), await addVehicle({ registration: 'AA8' })];
    for (const [{ id: vehicleId }, days] of [
      [sevenDays, 7],
      [eightDays, 8],
    ]) {
      await inspect([{}], { vehicleId, finishedAt: noon(1) });
      await schedule(addDays(lastDay, -days), { vehicleId });
    }
    const never = await addVehicle({ registration: 'AB0' });
    await schedule(addDays(lastDay, -9), { vehicleId: never.id });
    await schedule(addDays(lastDay, -10), { vehicleId: never.id });
    await inspect([{}], { finishedAt: noon(-5) });
    // None of these, done since, changes last month.
    await inspect([{}], { vehicleId: eightDays.id });
    await manager.removeVehicle(at(vehicle));
    await addVehicle({ updatedAt: new Date().toISOString() });
    expect(await report()).toMatchObject({
      asOf: lastDay,
      overlooked: [
        { vehicleId: eightDays.id, reasons: ['overdue'] },
        { vehicleId: never.id, reasons: ['not_inspected', 'overdue'] },
        { vehicleId: vehicle.id, reasons: ['not_inspected'] },
      ],
    });
    expect(
      (await report(addMonths(lastMonth, 1))).overlooked.map(({ vehicleId }) => vehicleId),
    ).not.toContain(vehicle.id);
  });

  it('gives 2 resolved in 48.0 h for 72 h with a reopen and 24 h', async () => {
    const { fitter, noon, raise, repair, act, report } = await pastFleet();
    const first = await repair(await raise({ raisedAt: noon(10), severity: 'high' }), { at: noon(11) });
    await repair(await act(fitter, first, 'reopen', { at: noon(12) }), { at: noon(13) });
    const second = await repair(await raise({ raisedAt: noon(0) }), { at: noon(1) });
    await act(fitter, second, 'resolve', { at: noon(20) });
    await raise({ raisedAt: noon(15), severity: 'low' });
    expect(await report()).toMatchObject({
      defectsRaised: 2,
      raisedBySeverity: { low: 1, medium: 0, high: 1, critical: 0 },
      defectsResolved: 2,
      meanHoursToResolve: 48,
    });
  });

  it('works out the ESG figures, and shows them beside the next month’s', async () => {
    const { lastMonth, noon, inspect, report } = await pastFleet();
    const regrooved = { tags: ['regrooved'] };
    await inspect(
      [
        { pressureKpa: 700, ...regrooved },
        { pressureKpa: 640, ...tread(3), removed: true },
        { pressureKpa: 760, ...tread(2.9), removed: true },
        { pressureKpa: 800, removed: false, removedTreadMm: 8 },
      ],
      { finishedAt: noon(5) },
    );
    await inspect([{ pressureKpa: null, ...regrooved }], { finishedAt: noon(6) });
    const { esg } = await report();
    expect(esg).toEqual({
      earlyRemovals: 1,
      regrooved: 1,
      pressureReadings: 4,
      underInflatedReadings: 2,
      underInflatedPct: 50,
      fuelWastePct: 3.3,
      fuelWastePerTyrePct: 0.8,
    });
    expect((await report(addMonths(lastMonth, 1))).previousEsg).toEqual(esg);
  });

  it('takes an inspection with nothing measured as none', async () => {
    const { vehicle, date, noon, schedule, inspect, report } = await pastFleet();
    await schedule(date(26));
    await inspect([{ treadMm: null, pressureKpa: null, tags: ['not accessible'] }], { finishedAt: noon(26) });
    expect(await report()).toMatchObject({
      compliancePct: 0,
      overlooked: [{ vehicleId: vehicle.id, reasons: ['not_inspected'] }],
    });
  });

  it('counts one bulge that was reported twice, and rejected once, as 1 raised', async () => {
    const { manager, noon, raise, act, report } = await pastFleet();
    const bulge = { raisedAt: noon(3), severity: 'critical' };
    const first = await raise(bulge);
    await act(manager, await raise(bulge), 'reject', { note: 'The same bulge', duplicateOf: first.id });
    expect(await report()).toMatchObject({ defectsRaised: 1, raisedBySeverity: { critical: 1 } });
  });

  it('leaves out a vehicle that is not listed, until a manager completes it', async () => {
    const { manager, vehicle, today, raise } = await newFleet(target());
    const report = () => manager.monthReport({ query: { ym: monthOf(today) } });
    const { vehicleId: id } = await raise({ vehicleId: null, registration: 'HIRE 1' });
    expect(await report()).toMatchObject({ defectsRaised: 0, overlooked: [{ vehicleId: vehicle.id }] });
    await manager.updateVehicle(editOf(await manager.getVehicle({ params: { id } })));
    expect(await report()).toMatchObject({ defectsRaised: 1, overlooked: { length: 2 } });
  });

  it('counts tread taken off in a repair towards early removals, once', async () => {
    const { noon, raise, repair, inspect, report } = await pastFleet();
    const replace = async (positionCode, removedTreadMm) =>
      repair(await raise({ positionCode, raisedAt: noon(3) }), {
        at: noon(4),
        repair: { outcome: 'replaced', removedTreadMm },
      });
    await replace('A1-LO', 8);
    await replace('A1-RO', 2.9);
    expect((await report()).esg.earlyRemovals).toBe(1);
    await inspect([{ positionCode: 'A1-LO', ...tread(8), removed: true }], { finishedAt: noon(4) });
    expect((await report()).esg.earlyRemovals).toBe(1);
  });

  it('divides months at midnight in the organisation’s zone', async () => {
    const { lastMonth, date, raise, inspect, report } = await pastFleet('Asia/Kolkata');
    for (const time of ['18:29:59.999', '18:30:00', '23:00:00']) {
      await raise({ raisedAt: `${date(0)}T${time}Z` });
      await inspect([{}], { finishedAt: `${date(0)}T${time}Z` });
    }
    expect(await report()).toMatchObject({ defectsRaised: 2, esg: { pressureReadings: 2 } });
    expect(await report(addMonths(lastMonth, -1))).toMatchObject({
      defectsRaised: 1,
      esg: { pressureReadings: 1 },
    });
  });
}

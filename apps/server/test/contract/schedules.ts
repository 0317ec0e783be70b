import { expect, it } from 'vitest';
import { addDays, allPages, endOfWeek, isDueThisWeek, isOverdue, monthOf } from '@fleet-tyres/shared';
import { newId } from '@fleet-tyres/shared/test-samples';
import { at, ids, newFleet, refusalOf, statusOf, type Target } from './fleet';

export function schedules(target: () => Target): void {
  it('shows a new schedule to its assignee', async () => {
    const { inspector, vehicle, today, schedule } = await newFleet(target());
    await schedule(today);
    expect((await inspector.scheduleFeed({ query: {} })).items).toMatchObject([
      { registration: vehicle.registration, dueDate: today, assigneeId: inspector.user.id, status: 'open' },
    ]);
  });

  it('completes every schedule within 7 days either side, whoever has it, and misses older ones', async () => {
    const { manager, today, day, schedule, schedules, inspect } = await newFleet(target());
    for (const days of [-8, -7, 7, 8]) await schedule(day(days), { assigneeId: manager.user.id });
    const { id } = await inspect();
    expect(await schedules()).toMatchObject([
      { status: 'cancelled', cancelReason: 'missed', closedOn: today },
      { status: 'done', inspectionId: id, closedOn: today },
      { status: 'done', inspectionId: id },
      { status: 'open', inspectionId: null },
    ]);
  });

  it('goes by the day of the inspection, not of its arrival', async () => {
    const { day, daysAgo, schedule, schedules, inspect } = await newFleet(target());
    await schedule(day(-20));
    await inspect([{}], { finishedAt: daysAgo(15) });
    expect(await schedules()).toMatchObject([{ status: 'done', closedOn: day(-15) }]);
  });

  it('repeats from the due date, and does not complete the repeat with the same inspection', async () => {
    const { inspector, day, schedule, schedules, inspect } = await newFleet(target());
    await schedule(day(-2), { repeatDays: 5 });
    await inspect();
    expect(await schedules()).toMatchObject([
      { status: 'done' },
      { status: 'open', dueDate: day(3), repeatDays: 5, assigneeId: inspector.user.id },
    ]);
  });

  it('completes a late series’ latest date, and misses those before it', async () => {
    const { today, day, schedule, schedules, inspect } = await newFleet(target());
    await schedule(day(-28), { repeatDays: 14 });
    await inspect();
    await inspect();
    expect(await schedules()).toMatchObject([
      { cancelReason: 'missed', dueDate: day(-28) },
      { cancelReason: 'missed', dueDate: day(-14) },
      { status: 'done', dueDate: today },
      { status: 'open', dueDate: day(14) },
    ]);
  });

  it('credits an inspection that was in time, but arrives after a later one', async () => {
    const { day, daysAgo, schedule, schedules, inspect } = await newFleet(target());
    await schedule(day(-2), { repeatDays: 1 });
    await inspect();
    await inspect([{}], { finishedAt: daysAgo(1) });
    expect((await schedules()).map(({ status }) => status)).toEqual(['cancelled', 'done', 'done', 'open']);
  });

  it('adds nothing for a date that a vehicle has open or in its series, and says so', async () => {
    const { today, day, schedule, schedules } = await newFleet(target());
    const series = await schedule(today, { repeatDays: 7 });
    const once = await schedule(day(3));
    expect((await schedule(today, { repeatDays: 7 })).duplicateOf).toBe(series.id);
    expect((await schedule(day(14))).duplicateOf).toBe(series.id);
    expect((await schedule(day(3))).duplicateOf).toBe(once.id);
    expect(await schedules()).toEqual([series, once]);
  });

  it('filters by assignee and depot, and pages by date and then registration', async () => {
    const { manager, today, day, addVehicle, schedule } = await newFleet(target());
    const north = await manager.addDepot({ body: { name: 'North' } });
    for (const registration of ['CC3', 'AA1', 'BB2'])
      await schedule(today, { vehicleId: (await addVehicle({ registration })).id });
    const { id: vehicleId } = await addVehicle({ registration: 'ZÄ 9', depotId: north.id });
    await schedule(day(-1), { vehicleId, assigneeId: manager.user.id });
    const found = async (query) =>
      (await allPages((after) => manager.searchSchedules({ query: { ...query, after, limit: 1 } }))).map(
        ({ registration }) => registration,
      );
    expect(await found({})).toEqual(['ZÄ 9', 'AA1', 'BB2', 'CC3']);
    expect(await found({ depotId: north.id })).toEqual(['ZÄ 9']);
    expect(await found({ assigneeId: manager.user.id })).toEqual(['ZÄ 9']);
  });

  it('reassigns and cancels many at once, and leaves one that was done meanwhile', async () => {
    const { manager, inspector, today, day, schedule, schedules, inspect } = await newFleet(target());
    const body = { ids: ids([await schedule(today), await schedule(day(20)), await schedule(day(30))]) };
    await inspect();
    expect(await statusOf(manager.cancelSchedules({ body: { ids: [...body.ids, newId()] } }))).toBe(404);
    await manager.reassignSchedules({ body: { ...body, assigneeId: manager.user.id } });
    expect((await manager.cancelSchedules({ body })).items).toHaveLength(3);
    const changed = { status: 'cancelled', assigneeId: manager.user.id };
    expect(await schedules()).toMatchObject([
      { status: 'done', assigneeId: inspector.user.id },
      changed,
      changed,
    ]);
  });

  it('lists as overdue and as due this week what the shared rules say', async () => {
    const { manager, today, day, schedule, schedules } = await newFleet(target());
    for (let days = -3; days <= 8; days += 1) {
      await manager.cancelSchedule(at(await schedule(day(days))));
      await schedule(day(days));
    }
    for (const [view, rule] of [
      ['overdue', isOverdue],
      ['this_week', isDueThisWeek],
    ]) {
      const expected = (await schedules()).filter((each) => rule(each, today));
      expect(expected.length).toBeGreaterThan(0);
      expect((await manager.searchSchedules({ query: { view } })).items).toEqual(expected);
    }
  });

  it('reassigns an open schedule, and ends a series by cancelling it', async () => {
    const { manager, today, schedule, schedules, inspect } = await newFleet(target());
    const series = await schedule(today, { repeatDays: 7 });
    const reassign = () => manager.reassignSchedule({ ...at(series), body: { assigneeId: manager.user.id } });
    expect((await reassign()).assigneeId).toBe(manager.user.id);
    const cancelled = await manager.cancelSchedule(at(series));
    expect(cancelled).toMatchObject({ status: 'cancelled', cancelReason: 'manager', closedOn: today });
    expect(await manager.cancelSchedule(at(series))).toEqual(cancelled);
    await inspect();
    expect(await schedules()).toEqual([cancelled]);
  });

  it('keeps a schedule for a vehicle that was deleted meanwhile, as called off in time', async () => {
    const { manager, vehicle, day, schedule, vehicleNow } = await newFleet(target());
    await manager.removeVehicle(at(vehicle));
    expect(await schedule(day(-3))).toMatchObject({
      status: 'cancelled',
      cancelReason: 'archived',
      closedOn: day(-3),
    });
    expect((await vehicleNow()).archived).toBe(true);
  });

  it('will not change a schedule that is done', async () => {
    const { manager, today, schedule, inspect } = await newFleet(target());
    const done = await schedule(today);
    await inspect();
    expect(await statusOf(manager.cancelSchedule(at(done)))).toBe(422);
    expect(
      await statusOf(manager.reassignSchedule({ ...at(done), body: { assigneeId: manager.user.id } })),
    ).toBe(422);
  });

  it('stores a batch whole or not at all, and at most 1,000', async () => {
    const { manager, fitter, vehicle, today, schedules } = await newFleet(target());
    const item = (fields = {}) => ({
      id: newId(),
      vehicleId: vehicle.id,
      dueDate: today,
      assigneeId: manager.user.id,
      ...fields,
    });
    const add = (...items) => manager.addSchedules({ body: { items } });
    expect(await statusOf(add(item(), item({ vehicleId: newId() })))).toBe(404);
    expect(await statusOf(add(item(), item({ assigneeId: fitter.user.id })))).toBe(422);
    expect(await statusOf(add(item(), item({ dueDate: '2027-02-30' })))).toBe(422);
    const many = Array.from({ length: 1001 }, () => item());
    expect((await refusalOf(add(...many))).fields.items).toMatch(/1,?000/);
    expect(await schedules()).toEqual([]);
    expect(ids((await add(...many.slice(1))).items)).toEqual(ids(many.slice(1)));
  });

  it('counts and lists what is overdue and what is due from today to Sunday', async () => {
    const { manager, today, day, addVehicle, schedule, raise, repair } = await newFleet(target());
    const sunday = endOfWeek(today);
    // A vehicle each, because today may be Sunday.
    const made = await Promise.all(
      [day(-70), day(-1), today, sunday, addDays(sunday, 1)].map(async (date) =>
        schedule(date, { vehicleId: (await addVehicle()).id }),
      ),
    );
    const cancelled = await manager.cancelSchedule(at(await schedule(day(-2))));
    await raise({ severity: 'critical' });
    await repair(await raise({ severity: 'low' }));
    expect(await manager.overview()).toEqual({
      today,
      overdue: 2,
      dueThisWeek: 2,
      unresolvedBySeverity: { low: 0, medium: 0, high: 0, critical: 1 },
      urgentOpen: 1,
    });
    const expectFound = async (query, expected) =>
      expect(ids((await manager.searchSchedules({ query })).items).sort()).toEqual(ids(expected).sort());
    await expectFound({ view: 'overdue' }, made.slice(0, 2));
    await expectFound({ view: 'this_week' }, made.slice(2, 4));
    await expectFound({ view: 'open' }, made);
    await expectFound({ view: 'cancelled' }, [cancelled]);
    await expectFound({ ym: monthOf(day(-70)) }, made.slice(0, 1));
  });
}

import { describe, expect, it } from 'vitest';
import { esgOf, formatFigure, monthReportOf } from '../../src';

const march = (facts = {}) =>
  monthReportOf({
    ym: '2027-03',
    today: '2027-05-10',
    organisationName: 'Sample Haulage',
    vehicles: [],
    schedules: [],
    inspectedVehicleIds: new Set(),
    raised: [],
    resolved: [],
    esg: esgOf([], []),
    previousEsg: esgOf([], []),
    ...facts,
  });
const schedule = (dueDate: string, status = 'open', closedOn = null) => ({
  vehicleId: 'A',
  dueDate,
  status,
  closedOn,
});

describe('compliance', () => {
  const complianceOf = (done: number, due: number) =>
    march({
      schedules: Array.from({ length: due }, (_, index) =>
        index < done ? schedule('2027-03-10', 'done', '2027-03-10') : schedule('2027-03-10'),
      ),
    }).compliancePct;

  it.each([
    [3, 4, '75.0%'],
    [23, 80, '28.8%'],
    [2, 3, '66.7%'],
    [0, 5, '0.0%'],
    [0, 0, '—'],
  ])('of %s in %s is %s', (done, due, shown) => {
    expect(formatFigure(complianceOf(done, due), '%')).toBe(shown);
  });

  it('rounds half up, as whole numbers would', () => {
    for (const due of [16, 80, 400])
      for (let done = 0; done <= due; done += 1)
        expect(complianceOf(done, due)).toBe(Math.floor((done * 2000 + due) / (due * 2)) / 10);
  });

  it.each([
    ['due on 31 March and done on 2 April', schedule('2027-03-31', 'done', '2027-04-02'), 1, 1],
    ['due on 1 April and done on 30 March', schedule('2027-04-01', 'done', '2027-03-30'), 0, 0],
    ['cancelled on its due date', schedule('2027-03-10', 'cancelled', '2027-03-10'), 0, 0],
    ['cancelled the day after', schedule('2027-03-10', 'cancelled', '2027-03-11'), 1, 0],
  ])('counts a schedule %s', (_, each, scheduled, completed) => {
    expect(march({ schedules: [each] })).toMatchObject({ scheduled, completed });
  });

  it('has “due so far” beside it in the current month only', () => {
    const schedules = [schedule('2027-03-08', 'done', '2027-03-08'), schedule('2027-03-15')];
    expect(march({ schedules, today: '2027-03-12' })).toMatchObject({
      compliancePct: 50,
      dueSoFar: { scheduled: 1, completed: 1, compliancePct: 100 },
    });
    expect(march({ schedules }).dueSoFar).toBeNull();
  });
});

describe('overlooked', () => {
  const inspected = { inspectedVehicleIds: new Set(['A']) };
  const reasons = (facts, vehicle = {}) =>
    march({
      vehicles: [{ id: 'A', registration: 'AB12CDE', addedOn: '2027-01-01', archivedOn: null, ...vehicle }],
      ...facts,
    }).overlooked.map((each) => each.reasons.join());

  it('starts at eight days overdue, on the month’s last day or today', () => {
    const overdueOn = (dueDate, today = '2027-05-10') =>
      reasons({ ...inspected, today, schedules: [schedule(dueDate)] });
    expect([overdueOn('2027-03-24'), overdueOn('2027-03-23')]).toEqual([[], ['overdue']]);
    expect([overdueOn('2027-03-08', '2027-03-15'), overdueOn('2027-03-07', '2027-03-15')]).toEqual([
      [],
      ['overdue'],
    ]);
  });

  it('counts a schedule that was closed only after that day', () => {
    const closedOn = (day) =>
      reasons({ ...inspected, schedules: [schedule('2027-02-01', 'cancelled', day)] });
    expect([closedOn('2027-03-31'), closedOn('2027-04-01')]).toEqual([[], ['overdue']]);
  });

  it('lists a vehicle once, with its reasons', () => {
    expect(reasons({ schedules: [schedule('2027-02-01'), schedule('2027-03-01')] })).toEqual([
      'not_inspected,overdue',
    ]);
  });

  it.each([
    [{ addedOn: '2027-03-31' }, 1],
    [{ addedOn: '2027-04-01' }, 0],
    [{ archivedOn: '2027-03-31' }, 0],
    [{ archivedOn: '2027-04-01' }, 1],
  ])('judges only vehicles in service then: %j gives %s', (vehicle, count) =>
    expect(reasons({}, vehicle)).toHaveLength(count),
  );

  it('lists nobody for a month that has not begun', () =>
    expect(reasons({ today: '2027-02-28' })).toEqual([]));
});

it('averages the hours to resolve, and takes no duration as negative', () => {
  const took = (hours: number) => ({
    raisedAt: '2027-03-10T00:00:00Z',
    resolvedAt: new Date(Date.UTC(2027, 2, 10, hours)).toISOString(),
  });
  expect(march({ resolved: [took(72), took(24)] })).toMatchObject({
    defectsResolved: 2,
    meanHoursToResolve: 48,
  });
  expect(march({ resolved: [took(-2), took(3)] }).meanHoursToResolve).toBe(1.5);
  expect(march().meanHoursToResolve).toBeNull();
});

describe('ESG', () => {
  const esg = (...readings) =>
    esgOf(
      readings.map((fields) => ({
        vehicleId: 'A',
        positionCode: 'A1-LO',
        pressureKpa: null,
        targetKpa: 800,
        regrooved: false,
        ...fields,
      })),
      [],
    );
  const ofPressures = (...pressures) => esg(...pressures.map((pressureKpa) => ({ pressureKpa })));

  it('gives 50.0% under-inflated, a sum of 3.3% and an average of 0.8%', () => {
    expect(ofPressures(700, 640, 760, 800, null)).toMatchObject({
      pressureReadings: 4,
      underInflatedPct: 50,
      fuelWastePct: 3.3,
      fuelWastePerTyrePct: 0.8,
    });
  });

  it('takes under-inflated as more than 10% below, a flat tyre included', () => {
    expect(ofPressures(720, 1000)).toMatchObject({ underInflatedPct: 0, fuelWastePct: 0 });
    expect(ofPressures(719, 0)).toMatchObject({ underInflatedPct: 100, fuelWastePct: 11 });
    expect(ofPressures(null)).toMatchObject({
      underInflatedPct: null,
      fuelWastePct: null,
      fuelWastePerTyrePct: null,
    });
  });

  it('counts removals at 3.0 mm or more, and each regrooved tyre once', () => {
    expect(esgOf([], [0, 2.9, 3, 8]).earlyRemovals).toBe(2);
    const tyres = [{}, {}, { positionCode: 'A1-RO' }, { vehicleId: 'B' }];
    expect(esg(...tyres.map((tyre) => ({ ...tyre, regrooved: true }))).regrooved).toBe(3);
  });
});

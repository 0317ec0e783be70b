import { describe, expect, it } from 'vitest';
import {
  DEFAULT_SETTINGS,
  distinctRemovals,
  eventNotice,
  repairInputSchema,
  tyreCondition,
  vehicleCondition,
  withInspection,
  withRepairs,
} from '../../src';
import {
  MONDAY,
  THURSDAY,
  TUESDAY,
  VAN,
  VEHICLE,
  WEDNESDAY,
  act,
  assess,
  found,
  raise,
  repair,
} from '../support/receipts';
import { SKIPPED, tread } from '../support/samples';

const inspected = (vehicle, readings, finishedAt) =>
  withInspection(vehicle, assess(readings, { finishedAt }).inspection);
const refitted = (vehicle, ...defects) => withRepairs(vehicle, defects, DEFAULT_SETTINGS);
const labelOf = (vehicle, defects = []) => tyreCondition(vehicle, 'A1-LO', defects).label;
const NEW_TYRE = { outcome: 'replaced', treadMm: 14, pressureKpa: 800 };

/** A1-LO fails on Monday, and is resolved on Wednesday. */
function mended(reading, figures, options = {}) {
  const on = inspected(VEHICLE, [reading], MONDAY);
  const defect = repair(found(reading, MONDAY), { on, repair: figures, ...options });
  return { defect, before: on, vehicle: refitted(on, defect) };
}

describe('a repair', () => {
  it.each([
    [tread(1.2), NEW_TYRE, 'OK'],
    [tread(1.2), { ...NEW_TYRE, treadMm: 2.5 }, 'Advisory'],
    [tread(1.2), { outcome: 'replaced' }, 'Replaced, not measured'],
    [tread(1.2), undefined, 'Fail'],
    [{ pressureKpa: 0 }, { outcome: 'repaired', pressureKpa: 800 }, 'OK'],
    [{ pressureKpa: 0, ...tread(1.2) }, { outcome: 'repaired', pressureKpa: 800 }, 'Fail'],
    [{ pressureKpa: 0 }, { outcome: 'no_fault', treadMm: 8 }, 'Fail'],
    [{ tags: ['cut'] }, { outcome: 'repaired', treadMm: 8 }, 'OK'],
    [{ tags: ['cut', 'irregular wear'] }, { outcome: 'repaired', treadMm: 8 }, 'Advisory'],
  ])('of %j with %j leaves the tyre "%s"', (reading, figures, label) => {
    const { defect, vehicle } = mended(reading, figures);
    expect([defect.status, labelOf(vehicle), vehicle.tyres[0].repairedAt]).toEqual([
      'resolved',
      label,
      WEDNESDAY,
    ]);
  });

  it.each([{ treadMm: 1.5 }, { pressureKpa: 639 }])(
    'with %j still fails, and does not resolve',
    (figures) => {
      const { defect, vehicle } = mended(tread(1.2), { ...NEW_TYRE, ...figures });
      expect([defect.status, defect.repair, labelOf(vehicle)]).toEqual(['acknowledged', null, 'Fail']);
      expect(eventNotice(defect, defect.events.at(-1).id)).toContain('The figures still fail.');
    },
  );

  it('has its pressure judged with no tyre named, but not against an unlisted vehicle’s guessed target', () => {
    const statusOn = (on) =>
      repair(raise({ positionCode: null }), { on, repair: { outcome: 'repaired', pressureKpa: 450 } }).status;
    expect([VEHICLE, { ...VEHICLE, unlisted: true }].map(statusOn)).toEqual(['acknowledged', 'resolved']);
  });

  it('takes off the last reading’s tread unless one is given, and nothing unless it replaces', () => {
    const takenOff = (figures) =>
      mended({ tags: ['cut'], treadMm: [9, 8, 8.5] }, figures).defect.repair.removedTreadMm;
    expect(
      [NEW_TYRE, { ...NEW_TYRE, removedTreadMm: 0 }, { outcome: 'repaired', removedTreadMm: 5 }].map(
        takenOff,
      ),
    ).toEqual([8, 0, null]);
  });

  it('never takes the new tyre’s tread for the one taken off', () => {
    const { before, vehicle } = mended(tread(1.2), NEW_TYRE);
    const takenOff = (on) => repair(raise(), { on, repair: NEW_TYRE }).repair.removedTreadMm;
    expect([vehicle, inspected(before, [tread(14)], THURSDAY)].map(takenOff)).toEqual([1.2, null]);
  });

  it('does not take off again a tyre that an earlier inspection marked as removed', () => {
    const on = inspected(VEHICLE, [{ removed: true }], MONDAY);
    const takenOff = (raisedAt) =>
      repair(raise({ raisedAt }), { on, repair: NEW_TYRE }).repair.removedTreadMm;
    expect([MONDAY, WEDNESDAY].map(takenOff)).toEqual([8, null]);
  });

  it('is undone by a reopen, also on a tyre that was never inspected', () => {
    const { defect, before, vehicle } = mended(tread(1.2), NEW_TYRE);
    expect(refitted(vehicle, act(defect, 'reopen'))).toEqual(before);
    const first = refitted(VEHICLE, defect);
    expect([labelOf(first), refitted(first).tyres]).toEqual(['OK', []]);
  });

  it('stands over an earlier reading that arrives late, and gives way to a later one', () => {
    const { defect, vehicle } = mended(tread(1.2), NEW_TYRE);
    const late = refitted(inspected(vehicle, [tread(1.1)], TUESDAY), defect);
    expect([labelOf(late), refitted(late).tyres[0].treadMm[0]]).toEqual(['OK', 1.1]);
    expect(labelOf(refitted(inspected(vehicle, [{ ...SKIPPED, pressureKpa: 700 }], THURSDAY), defect))).toBe(
      'Advisory',
    );
  });

  it('follows the reading that it answered, though the fitter’s clock is behind', () => {
    expect(labelOf(mended(tread(1.2), NEW_TYRE, { at: '2027-03-08T08:50:00.000Z' }).vehicle)).toBe('OK');
  });

  it('reads a date code as a week and a year', () => {
    const read = (dateCode) => repairInputSchema.safeParse({ outcome: 'replaced', dateCode }).data?.dateCode;
    expect([' 23 26', '01/27', '5426', '0026', '232'].map(read)).toEqual([
      '2326',
      '0127',
      undefined,
      undefined,
      undefined,
    ]);
  });
});

describe('one state', () => {
  const SIX = [{}, {}, {}, {}, {}, {}];
  const healthy = inspected(VEHICLE, SIX, MONDAY);

  it('is grey until something is measured', () => {
    expect(vehicleCondition(VEHICLE, [])).toMatchObject({ status: null, label: 'Not measured' });
  });

  it('stays red when the failed tyre is skipped at the next inspection', () => {
    const skipped = inspected(inspected(VEHICLE, [tread(1)], MONDAY), SIX.with(0, SKIPPED), TUESDAY);
    expect([skipped.lastInspection.worstStatus, vehicleCondition(skipped, []).status]).toEqual([
      'ok',
      'fail',
    ]);
  });

  it('stays red when an old draft with 8 mm is finished after a colleague failed the tyre', () => {
    expect(labelOf(inspected(inspected(VEHICLE, [tread(1)], TUESDAY), [{ readAt: MONDAY }], THURSDAY))).toBe(
      'Fail',
    );
  });

  it('is never a bare OK with an unresolved high or critical defect', () => {
    const { tyres, ...vehicle } = vehicleCondition(healthy, [raise({ severity: 'critical' })]);
    expect(vehicle).toEqual({
      status: 'fail',
      label: 'Critical defect',
      severity: 'critical',
      isGrounded: true,
    });
    expect(tyres.map(({ label }) => label)).toEqual(['Critical defect', 'OK', 'OK', 'OK', 'OK', 'OK']);
    expect(vehicleCondition(healthy, [raise({ severity: 'high', positionCode: null })])).toMatchObject({
      label: 'High defect',
      isGrounded: false,
    });
  });

  it('is OK with a lesser or closed defect, or another vehicle’s', () => {
    const critical = raise({ severity: 'critical' });
    expect(
      vehicleCondition(healthy, [raise(), repair(critical), { ...critical, vehicleId: VAN.id }]),
    ).toMatchObject({ label: 'OK', severity: 'medium' });
  });
});

describe('a removal counts once', () => {
  const marked = (at, positionCode = 'A1-LO') => ({ vehicleId: VEHICLE.id, positionCode, at, treadMm: 8 });
  const replaced = (raisedAt, at) => ({ ...marked(at), raisedAt });

  it.each([
    ['marked by the inspection that raised the defect', [marked(MONDAY)], [replaced(MONDAY, THURSDAY)], 1],
    ['marked by the next day’s inspection', [marked(WEDNESDAY)], [replaced(MONDAY, TUESDAY)], 1],
    ['closing two defects of the tyre', [], [replaced(MONDAY, TUESDAY), replaced(MONDAY, WEDNESDAY)], 1],
    [
      'and again when the new tyre is replaced',
      [],
      [replaced(MONDAY, TUESDAY), replaced(WEDNESDAY, THURSDAY)],
      2,
    ],
    [
      'beside one of days before, and another tyre’s',
      [marked(MONDAY), marked(THURSDAY, 'A1-RO')],
      [replaced(THURSDAY, THURSDAY)],
      3,
    ],
  ])('%s', (_, inspections, repairs, count) =>
    expect(distinctRemovals(inspections, repairs)).toHaveLength(count),
  );
});

import { describe, expect, it } from 'vitest';
import {
  defectSummary,
  eventFacts,
  eventFieldsSchema,
  eventNotice,
  liftsWithoutRepair,
  mayRecordEvent,
} from '../../src';
import {
  DRIVER,
  FITTER,
  INSPECTOR,
  MANAGER,
  MONDAY,
  TUESDAY,
  VAN,
  VEHICLE,
  act,
  eventOn,
  found,
  raise,
  record,
  repair,
} from '../support/receipts';
import { newId, tread } from '../support/samples';

const amend = (defect, changes, options = {}) => act(defect, 'amend', { changes, ...options });
const lastFacts = ({ events }) => eventFacts(events.at(-1), 'kPa');
const lastNotice = (defect) => eventNotice(defect, defect.events.at(-1).id);

describe('a correction', () => {
  it('changes the severity, category, tyre and vehicle, and the history shows both values', () => {
    const changes = { severity: 'low', category: 'wheel', positionCode: 'A2-RO', vehicleId: VAN.id };
    const after = amend(raise({ fault: 'wornTread', description: 'By the rim' }), changes);
    expect(after).toMatchObject({ ...changes, registration: 'VN70XYZ', layoutCode: '2-2', revision: 0 });
    expect(defectSummary(after)).toBe('By the rim');
    expect(lastFacts(after)).toEqual([
      'Severity changed from Medium to Low',
      'Category changed from Tread (Worn tread) to Wheel',
      'Tyre changed from A1-LO to A2-RO',
      'Vehicle changed from AB12CDE to VN70XYZ',
    ]);
  });

  it('leaves no tyre named that the new vehicle lacks', () => {
    expect(amend(raise({ positionCode: 'A2-LI' }), { vehicleId: VAN.id }).positionCode).toBeNull();
  });

  it('needs a reason and something to change', () => {
    const { issues } = eventFieldsSchema.safeParse({
      action: 'amend',
      note: ' ',
      changes: { severity: null },
    }).error;
    expect(issues.map(({ path }) => path.join())).toEqual(['changes', 'note']);
  });

  it.each([
    ['anyone may raise the severity', DRIVER, raise(), { severity: 'high', category: 'tread' }, true],
    ['another inspector may not lower it', DRIVER, raise(), { severity: 'low' }, false],
    ['or move it, even with a rise', DRIVER, raise(), { severity: 'high', positionCode: null }, false],
    ['the reporter may', INSPECTOR, raise(), { severity: 'low' }, true],
    ['but not if a reading raised it', INSPECTOR, found(tread(1), MONDAY), { severity: 'low' }, false],
    ['maintenance may', FITTER, found(tread(1), MONDAY), { severity: 'low' }, true],
    ['a manager may', MANAGER, raise(), { vehicleId: VAN.id }, true],
  ])('%s', (_, by, defect, changes, isAllowed) => {
    expect(mayRecordEvent(...eventOn(defect, 'amend', { by, changes }))).toBe(isAllowed);
  });

  it('by the reporter comes too late once the defect is acknowledged, except for its rise', () => {
    const seen = raise();
    const late = (changes) => amend(act(seen, 'acknowledge'), changes, { by: INSPECTOR, seen });
    expect(late({ severity: 'low' })).toMatchObject({ severity: 'medium' });
    const partly = late({ severity: 'critical', positionCode: 'A1-RO' });
    expect(partly).toMatchObject({ severity: 'critical', positionCode: 'A1-LO', revision: 1 });
    expect(lastFacts(partly)).toEqual(['Severity changed from Medium to Critical', 'Tyre asked for: A1-RO']);
    expect(lastNotice(partly)).toMatch(
      /was raised, but your other changes did not apply.*acknowledged by Sample Fitter/,
    );
  });

  it('from medium to high never lowers a defect that has since become critical', () => {
    const seen = raise();
    const late = eventOn(amend(seen, { severity: 'critical' }), 'amend', {
      by: DRIVER,
      seen,
      changes: { severity: 'high' },
    });
    expect(mayRecordEvent(...late)).toBe(true);
    for (const by of [DRIVER, MANAGER])
      expect(amend(late[0], { severity: 'high' }, { by, seen }).severity).toBe('critical');
  });

  it('that asks for less than its author’s own rise, from a screen that lacked that, is kept and lowers nothing', () => {
    const seen = raise();
    const risen = amend(seen, { severity: 'critical' }, { by: DRIVER });
    const late = { by: DRIVER, seen };
    expect(mayRecordEvent(...eventOn(risen, 'amend', { ...late, changes: { severity: 'high' } }))).toBe(true);
    expect(amend(risen, { severity: 'high' }, late).severity).toBe('critical');
  });

  it('that repeats what its author saw is not forbidden once someone else has changed that', () => {
    const seen = raise();
    const changes = { severity: 'critical', category: seen.category };
    const late = eventOn(amend(seen, { category: 'wheel' }), 'amend', { by: DRIVER, seen, changes });
    expect(mayRecordEvent(...late)).toBe(true);
  });

  it.each([
    ['moved', (defect) => defect, 'critical'],
    ['moved and resolved', repair, 'medium'],
  ])('that raises a defect since %s grounds the vehicle that its author saw', (_, close, severity) => {
    const seen = raise({ positionCode: 'A2-LI' });
    const moved = close(amend(seen, { vehicleId: VAN.id }));
    expect(record(moved, 'amend', { by: DRIVER, seen, changes: { severity: 'critical' } })).toMatchObject([
      { vehicleId: VAN.id, severity },
      { vehicleId: VEHICLE.id, positionCode: 'A2-LI', severity: 'critical', status: 'open' },
    ]);
  });

  it('grounds the vehicle that it names when its rise applies and its move does not', () => {
    const seen = raise();
    const changes = { severity: 'critical', vehicleId: VAN.id };
    const [unmoved, raised] = record(act(seen, 'acknowledge'), 'amend', { by: INSPECTOR, seen, changes });
    expect(raised).toMatchObject(changes);
    expect(lastNotice(unmoved)).toBe(
      `${seen.reference} is on AB12CDE, so the vehicle that you meant has a new defect, ${raised.reference}.`,
    );
  });

  it('is a rise when it undoes its author’s own lowering, which came too late', () => {
    const seen = raise({ severity: 'critical' });
    const closed = amend(repair(seen), { severity: 'low' }, { by: MANAGER, seen });
    const [, raised] = record(closed, 'amend', { by: MANAGER, seen, changes: { severity: 'critical' } });
    expect(raised).toMatchObject({ status: 'open', severity: 'critical' });
  });

  it('does not take to another vehicle a fault that an inspection measured on this one', () => {
    const after = amend(found(tread(1), TUESDAY, raise()), { vehicleId: VAN.id });
    expect([after.vehicleId, lastNotice(after)]).toEqual([
      VEHICLE.id,
      expect.stringContaining('cannot be moved'),
    ]);
  });

  it.each([
    ['resolved', repair],
    ['rejected', (defect) => act(defect, 'reject')],
  ])(
    'that raises a defect since %s raises a new one, and one that lowers it does nothing',
    (status, close) => {
      const seen = raise({
        fault: 'objectInTyre',
        category: 'damage',
        description: 'Behind the depot',
        lat: 51.5,
        lng: 0,
      });
      const photoIds = [newId()];
      const [closed, raised] = record(close(seen), 'amend', {
        by: DRIVER,
        seen,
        changes: { severity: 'critical' },
        note: 'Hissing now',
        photoIds,
      });
      expect(closed).toMatchObject({ status, severity: 'medium' });
      expect(raised).toMatchObject({
        status: 'open',
        severity: 'critical',
        positionCode: 'A1-LO',
        raisedBy: DRIVER.id,
        photoIds,
        lat: null,
      });
      expect(defectSummary(raised)).toBe('Object in tyre. Hissing now');
      expect(lastNotice(closed)).toContain(`a new defect, ${raised.reference}`);
      expect(record(close(seen), 'amend', { seen, changes: { severity: 'low' } })).toMatchObject([
        { severity: 'medium' },
      ]);
    },
  );
});

it.each([
  [{ action: 'amend', changes: { severity: 'high' } }, true],
  [{ action: 'amend', changes: { vehicleId: VAN.id } }, true],
  [{ action: 'amend', changes: { positionCode: 'A1-RO' } }, false],
  [{ action: 'reject' }, true],
  [{ action: 'reject', duplicateOf: newId() }, false],
  [{ action: 'resolve', repair: { outcome: 'no_fault' } }, true],
  [{ action: 'resolve' }, false],
])('knows whether %j lifts "Do not drive" with no repair', (fields, lifts) => {
  const [defect, second] = [raise({ severity: 'critical' }), raise({ severity: 'critical' })];
  expect(liftsWithoutRepair(defect, fields, [defect, raise()])).toBe(lifts);
  expect(liftsWithoutRepair(defect, fields, [defect, second])).toBe(false);
});

import { describe, expect, it } from 'vitest';
import {
  DEFAULT_SETTINGS,
  indexVehicles,
  registrationKey,
  vehicleFieldsSchema,
  vehicleFrom,
  withInspection,
  withRepairs,
} from '../../src';
import { MONDAY, THURSDAY, TUESDAY, VEHICLE, WEDNESDAY, assess } from '../support/receipts';
import { SKIPPED, newId, tread, vehicleInput } from '../support/samples';

describe('a registration', () => {
  const read = (typed: string) => vehicleFieldsSchema.shape.registration.safeParse(typed);

  it.each([
    [' ab12cde ', 'AB12CDE'],
    ['ab12\u00a0 cde', 'AB12 CDE'],
    ['a1', 'A1'],
    ['mü-ä 123', 'MÜ-Ä 123'],
    ['ab-12-cd-34-ef', 'AB-12-CD-34-EF'],
  ])('"%s" is stored as "%s"', (typed, stored) => expect(read(typed).data).toBe(stored));

  it.each(['', 'A', 'A -.', 'ABCDE123456'])('"%s" has the wrong length', (typed) => {
    expect(read(typed).error.issues[0].message).toMatch(/2 to 10/);
  });

  it.each(['AB/12', '=1+2', '<b>1'])('"%s" has the wrong characters', (typed) => {
    expect(read(typed).error.issues[0].message).toMatch(/only letters/);
  });

  it('is the same whatever its separators, but not without its accents', () => {
    for (const typed of ['ab12 cde', 'AB-12-CDE', 'ab.12.cde', 'AB·12·CDE', 'AB12–CDE'])
      expect(registrationKey(typed)).toBe('AB12CDE');
    expect(['a\u0308b1', 'äb1', 'ab1'].map(registrationKey)).toEqual(['ÄB1', 'ÄB1', 'AB1']);
  });
});

describe('search', () => {
  const search = indexVehicles(
    [
      ['XAB12', null],
      ['AB12 CDE', 'T-7'],
      ['AB12', null],
      ['AB12CDF', '70'],
      ['ZZ99ZZZ', 'ab 12'],
    ].map(([registration, fleetNumber]) => ({ registration, fleetNumber })),
  );
  const plates = (vehicles) => vehicles.map(({ registration }) => registration);

  it('lists exact, then prefix, then substring matches, of registration or fleet number', () => {
    expect(plates(search.matches('ab-12'))).toEqual(['AB12', 'ZZ99ZZZ', 'AB12 CDE', 'AB12CDF', 'XAB12']);
    expect(plates(search.matches('7'))).toEqual(['AB12CDF', 'AB12 CDE']);
    expect(plates(search.matches(' '))).toEqual(['AB12', 'AB12 CDE', 'AB12CDF', 'XAB12', 'ZZ99ZZZ']);
  });

  it('offers near misses apart, and only when nothing matches', () => {
    expect([plates(search.matches('ab12cde')), search.similar('ab12cde')]).toEqual([['AB12 CDE'], []]);
    expect([search.matches('zz98zzz'), plates(search.similar('zz98zzz'))]).toEqual([[], ['ZZ99ZZZ']]);
    expect(search.similar('QQ55')).toEqual([]);
  });
});

describe('a vehicle’s state', () => {
  const input = vehicleInput(newId(), { id: VEHICLE.id });
  const visit = (finishedAt, reading, odometerKm = null) =>
    assess([reading], { finishedAt, odometerKm }).inspection;
  const after = (...inspections) => inspections.reduce(withInspection, vehicleFrom(input, VEHICLE.orgId));

  it('follows the finishing time in any order of arrival, and the latest odometer, not the highest', () => {
    const [a, b, c] = [
      visit(MONDAY, tread(1), 9000),
      visit(TUESDAY, tread(2), 500),
      visit(WEDNESDAY, tread(9)),
    ];
    for (const order of [
      [a, b, c],
      [c, b, a],
      [b, c, a],
      [c, a, b],
    ])
      expect(after(...order)).toMatchObject({
        tyres: [{ status: 'ok' }],
        lastInspection: { id: c.id },
        odometerKm: 500,
      });
  });

  it('has no colour for a tyre never measured, and keeps the last one through a skip', () => {
    expect(after(visit(MONDAY, SKIPPED)).tyres).toEqual([]);
    expect(after(visit(MONDAY, tread(2)), visit(TUESDAY, SKIPPED)).tyres).toMatchObject([
      { status: 'advisory', readAt: MONDAY },
    ]);
  });

  it('lets a look without the tread make a colour worse but never better, in either order of arrival', () => {
    const look = visit(TUESDAY, { ...SKIPPED, pressureKpa: 700 });
    for (const [measured, status] of [
      [visit(MONDAY, tread(9)), 'advisory'],
      [visit(MONDAY, tread(1)), 'fail'],
    ])
      for (const order of [
        [measured, look],
        [look, measured],
      ])
        expect(after(...order).tyres[0].status).toBe(status);
  });

  it('marks the latest repair since the reading, and keeps the colour', () => {
    const vehicle = after(visit(TUESDAY, tread(1)));
    const tyreWith = (...defects) =>
      withRepairs(
        vehicle,
        defects.map(([positionCode, resolvedAt]) => ({
          id: newId(),
          positionCode,
          resolvedAt,
          causes: [],
          repair: null,
        })),
        DEFAULT_SETTINGS,
      ).tyres[0];
    expect(tyreWith(['A1-LO', THURSDAY], ['A1-LO', WEDNESDAY])).toMatchObject({
      status: 'fail',
      repairedAt: THURSDAY,
    });
    expect(tyreWith(['A1-LO', MONDAY], ['A1-LO', null], ['A1-RO', THURSDAY]).repairedAt).toBeNull();
  });

  it('survives an edit', () => {
    const vehicle = after(visit(MONDAY, tread(1), 9000));
    expect(vehicleFrom({ ...input, fleetNumber: '7' }, VEHICLE.orgId, vehicle)).toEqual({
      ...vehicle,
      fleetNumber: '7',
    });
  });
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  CONDITION_TAGS,
  DEFAULT_SETTINGS,
  gradeReading,
  measuredSummary,
  toKpa,
  worstReading,
} from '../../src';
import { assess } from '../support/receipts';
import { SKIPPED, reading, tread } from '../support/samples';

const grade = (fields, settings = {}) => gradeReading(reading(fields), { ...DEFAULT_SETTINGS, ...settings });
const inPsi = (psi: number, target: number) => ({
  pressureKpa: toKpa(psi, 'psi'),
  targetKpa: toKpa(target, 'psi'),
});

describe('boundaries', () => {
  it.each([
    [0, 'fail'],
    [1.5, 'fail'],
    [1.6, 'advisory'],
    [2.9, 'advisory'],
    [3, 'ok'],
    [30, 'ok'],
  ])('grades %s mm as %s, wherever it is across the tyre', (mm, status) => {
    for (const treadMm of [
      [mm, 30, 30],
      [30, mm, 30],
      [30, 30, mm],
    ])
      expect(grade({ treadMm }).status).toBe(status);
  });

  it.each([
    [0, 'fail'],
    [639, 'fail'],
    [640, 'advisory'],
    [719, 'advisory'],
    [720, 'ok'],
    [880, 'ok'],
    [881, 'advisory'],
    [1200, 'advisory'],
    [null, 'ok'],
  ])('grades %s kPa against 800 as %s', (pressureKpa, status) => {
    expect(grade({ pressureKpa }).status).toBe(status);
  });

  it.each([
    [92, 115, 'advisory'],
    [91.9, 115, 'fail'],
    [90, 100, 'ok'],
    [110, 100, 'ok'],
    [89.9, 100, 'advisory'],
  ])('grades %s psi against %s as %s', (psi, target, status) =>
    expect(grade(inPsi(psi, target)).status).toBe(status),
  );

  it.each([
    ['cut', 'fail'],
    ['bulge', 'fail'],
    ['irregular wear', 'advisory'],
    ['missing valve cap', 'advisory'],
    ['mismatched tyre', 'advisory'],
    ['regrooved', 'ok'],
  ])('grades the tag %s alone as %s', (tag, status) => expect(grade({ tags: [tag] }).status).toBe(status));

  it('goes by the organisation’s limits', () => {
    const settings = { minTreadMm: 1, advisoryTreadMm: 4 };
    expect([0.9, 1, 3.9, 4].map((mm) => grade(tread(mm), settings).status)).toEqual([
      'fail',
      'advisory',
      'advisory',
      'ok',
    ]);
  });
});

describe('reasons', () => {
  const reasons = (...input) => grade(...input).causes.map(({ text }) => text);

  it('gives the figures, failures first', () => {
    expect(reasons({ treadMm: [1.2, 2, 2.1], pressureKpa: 700, tags: ['missing valve cap'] })).toEqual([
      'Tread 1.2/2.0/2.1 mm, below the 1.6 mm limit',
      'Missing valve cap',
      'Pressure 700 kPa, 12.5% below the 800 kPa target',
    ]);
  });

  it('speaks in the organisation’s unit', () => {
    expect(reasons(inPsi(120, 100), { pressureUnit: 'psi' })).toEqual([
      'Pressure 120 psi, 20% above the 100 psi target',
    ]);
  });
});

describe('a tyre that was not accessible', () => {
  it('has a status only from its pressure or another tag', () => {
    expect(grade(SKIPPED).status).toBeNull();
    expect(grade({ ...SKIPPED, pressureKpa: 800 }).status).toBeNull();
    expect(grade({ ...SKIPPED, pressureKpa: 700 }).status).toBe('advisory');
    expect(grade({ ...SKIPPED, tags: ['not accessible', 'cut'] }).status).toBe('fail');
  });

  it('leaves five good tyres ok, "5 of 6 measured", with no defect', () => {
    const { inspection, findings } = assess([{}, {}, {}, SKIPPED, {}, {}]);
    expect([inspection.worstStatus, measuredSummary(inspection.readings), findings]).toEqual([
      'ok',
      '5 of 6 measured',
      [],
    ]);
  });

  it('reads "Nothing measured" when all were', () => {
    const { inspection } = assess([SKIPPED, SKIPPED]);
    expect([inspection.worstStatus, measuredSummary(inspection.readings)]).toEqual([
      null,
      'Nothing measured',
    ]);
  });
});

it('names as worst the reading with the worst status, then a cut or bulge, then the least tread', () => {
  const { readings } = assess([
    tread(1.6),
    { tags: ['cut'] },
    { pressureKpa: 0, ...tread(4) },
    SKIPPED,
    { pressureKpa: 0 },
  ]).inspection;
  expect(worstReading(readings)).toBe(readings[1]);
  expect(worstReading(readings.filter((reading) => reading !== readings[1]))).toBe(readings[2]);
});

describe('against whole-number arithmetic', () => {
  /** Every measure is a whole number of steps: tenths of a millimetre, and whole kPa or tenths of a psi. */
  function exactStatus({ treads, limit, advisory, pressure, target, tags }) {
    const has = (...some: string[]): boolean => some.some((tag) => tags.includes(tag));
    const least = Math.min(...treads);
    if (least < limit || pressure * 10 < target * 8 || has('cut', 'bulge')) return 'fail';
    const isOff = Math.abs(pressure - target) * 10 > target;
    return least < advisory || isOff || has('irregular wear', 'mismatched tyre', 'missing valve cap')
      ? 'advisory'
      : 'ok';
  }

  const UNITS = [
    ['kPa', 1200, (steps: number) => toKpa(steps, 'kPa')],
    ['psi', 1740, (steps: number) => toKpa(steps / 10, 'psi')],
  ];

  it.each(UNITS)('agrees on random readings in %s', (_, maxSteps, kpaOf) => {
    const tenths = fc.oneof(fc.nat(50), fc.nat(300));
    const cases = fc.integer({ min: 1, max: maxSteps }).chain((target) =>
      fc.record({
        target: fc.constant(target),
        pressure: fc.integer({
          min: Math.floor(target * 0.7),
          max: Math.min(maxSteps, Math.ceil(target * 1.2)),
        }),
        treads: fc.tuple(tenths, tenths, tenths),
        limit: fc.nat(20),
        advisory: fc.integer({ min: 20, max: 40 }),
        tags: fc.oneof(fc.constant([]), fc.subarray([...CONDITION_TAGS], { maxLength: 2 })),
      }),
    );
    const property = fc.property(cases, (each) => {
      const { status } = grade(
        {
          treadMm: each.treads.map((mm) => mm / 10),
          pressureKpa: kpaOf(each.pressure),
          targetKpa: kpaOf(each.target),
          tags: each.tags,
        },
        { minTreadMm: each.limit / 10, advisoryTreadMm: each.advisory / 10 },
      );
      expect(status).toBe(exactStatus(each));
    });
    fc.assert(property, { seed: 2027, numRuns: 3000 });
  });

  it.each(UNITS)('agrees on each side of each boundary, for every target in %s', (_, maxSteps, kpaOf) => {
    const wrong = [];
    for (let target = 10; target <= maxSteps; target += 1) {
      for (const pressure of [8, 9, 11].flatMap((tenths) =>
        [-1, 0, 1].map((step) => Math.round((target * tenths) / 10) + step),
      )) {
        const exact = exactStatus({ treads: [80], limit: 16, advisory: 30, pressure, target, tags: [] });
        if (grade({ pressureKpa: kpaOf(pressure), targetKpa: kpaOf(target) }).status !== exact)
          wrong.push({ pressure, target });
      }
    }
    expect(wrong).toEqual([]);
  });
});

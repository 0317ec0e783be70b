import { checkReading, isWholeTread, pressureShownIn } from '../../src/forms/reading-draft';
import { GOOD, organisation, readingWith } from './samples';

const check = (entry) => checkReading(readingWith(entry), organisation);

it('takes blank as absent, never as 0', () => {
  expect(check({ treads: ['', ' ', ''], pressure: ' ' })).toMatchObject({
    input: { treadMm: null, pressureKpa: null },
    grade: { status: null },
  });
});

it('fails on one low tread, but cannot be submitted until all three are in', () => {
  expect(check({ treads: ['', '1,2', ''] })).toMatchObject({
    input: { treadMm: null },
    grade: { status: 'fail' },
    problem: 'Enter the tread, or mark the tyre as not accessible',
  });
});

it.each([
  [['', '', '0.8'], '', [0.8, 0.8, 0.8], 'fail'],
  [['6', '', '2'], '', [6, 2, 2], 'advisory'],
  [['', '', ''], '700', null, 'advisory'],
  [['', '', ''], '800', null, null],
])(
  'takes %j and "%s" kPa on a tyre that is not accessible as %j, %s',
  (treads, pressure, treadMm, status) => {
    expect(check({ treads, pressure, tags: ['not accessible'] })).toMatchObject({
      input: { treadMm },
      grade: { status },
      problem: null,
    });
  },
);

it('reads the tread at removal only while the tyre is marked as removed', () => {
  expect(check({ ...GOOD, removedTread: '99' })).toMatchObject({
    input: { removedTreadMm: null },
    problem: null,
  });
  expect(check({ ...GOOD, removedTread: '99', removed: true }).problem).toBe('Tread must be 0 to 30 mm');
});

it.each([
  ['110', 'kPa', 'psi'],
  ['8.5', 'kPa', 'bar'],
  ['8.5', 'psi', 'bar'],
  ['0', 'kPa', null],
  ['600', 'kPa', null],
  ['110', 'psi', null],
])('takes %s typed as %s to be in doubt as %s, until it is confirmed', (pressure, pressureUnit, doubted) => {
  const entry = { ...GOOD, pressure, pressureUnit };
  expect(check(entry).doubtedUnit).toBe(doubted);
  expect(check(entry).problem !== null).toBe(doubted !== null);
  expect(check({ ...entry, isPressureConfirmed: true }).problem).toBeNull();
});

it('shows a pressure in the other unit, and leaves alone what it cannot read', () => {
  expect(pressureShownIn('kPa', readingWith({ pressure: '115,5', pressureUnit: 'psi' }))).toBe('796.3');
  expect(pressureShownIn('psi', readingWith({ pressure: '115,', pressureUnit: 'psi' }))).toBe('115,');
  expect(pressureShownIn('psi', readingWith({ pressure: '8..' }))).toBe('8..');
});

it('counts a tread as whole only once its decimal is typed and it is in range', () => {
  expect(['1', '1.', '1.5', '1,5', '1.55', '12.0', '31.0', '١٫٢'].filter(isWholeTread)).toEqual([
    '1.5',
    '1,5',
    '12.0',
    '١٫٢',
  ]);
});

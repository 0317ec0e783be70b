import { checkReading } from '../../src/forms/reading-draft';
import {
  confirmUnit,
  editReading,
  setSameTread,
  switchUnit,
  takeSuggestedTreads,
  toggleTag,
  typePressure,
  typeTread,
} from '../../src/forms/reading-edits';
import { GOOD, inspectionWith, organisation } from './samples';

const NOW = '2027-03-17T10:00:00.000Z';
const EARLIER = '2027-03-12T10:00:00.000Z';

/** The first tyre after these edits. */
const after = (entry, ...edits) =>
  edits.reduce(
    (draft, edit) =>
      editReading(draft, draft.readings[0].id, edit, { settings: organisation, now: Date.parse(NOW) }),
    inspectionWith([entry]),
  ).readings[0];

describe('"Same for all three"', () => {
  it('takes the lowest, and gives the three back', () => {
    const typed = { treads: ['6', '4', '1'] };
    expect(after(typed, setSameTread(true)).treads).toEqual(['1', '1', '1']);
    expect(after(typed, setSameTread(true), setSameTread(false)).treads).toEqual(['6', '4', '1']);
  });

  it('keeps a figure that was typed while it was on', () => {
    const edits = [setSameTread(true), typeTread(0, '0.5'), setSameTread(false)];
    expect(after({ treads: ['6', '4', '2'] }, ...edits).treads).toEqual(['0.5', '0.5', '0.5']);
  });

  it('does not hide a tread that has an error', () => {
    expect(after({ treads: ['6', '1.55', ''] }, setSameTread(true)).treads).toEqual(['6', '1.55', '']);
  });
});

it('takes 800 typed with psi chosen as kPa once kPa is tapped', () => {
  const reading = after(GOOD, switchUnit('psi'), typePressure('800'), switchUnit('kPa'));
  expect(checkReading(reading, organisation)).toMatchObject({ input: { pressureKpa: 800 }, problem: null });
});

it('turns bar into kPa with no rounding noise', () => {
  expect(after({ pressure: '8,2' }, confirmUnit('bar'))).toMatchObject({
    pressure: '820',
    pressureUnit: 'kPa',
  });
});

it.each([
  ['a tread', typeTread(0, '7'), NOW],
  ['a bulge', toggleTag('bulge'), NOW],
  ['a missing valve cap', toggleTag('missing valve cap'), EARLIER],
  ['the unit', switchUnit('psi'), EARLIER],
  ['"Same for all three"', setSameTread(true), EARLIER],
])('dates a tyre of an old draft rightly after %s', (_, edit, readAt) => {
  expect(checkReading(after({ ...GOOD, readAt: EARLIER }, edit), organisation).input.readAt).toBe(readAt);
});

it('dates a failing pressure afresh when another is typed over it, but not when its unit is switched', () => {
  const low = { ...GOOD, pressure: '600', readAt: EARLIER, failedAt: EARLIER };
  const readAtAfter = (edit) => checkReading(after(low, edit), organisation).input.readAt;
  expect([typePressure('300'), switchUnit('psi')].map(readAtAfter)).toEqual([NOW, EARLIER]);
});

it('does not date an old tyre today because a sound pressure failed while it was half typed', () => {
  const reading = after({ ...GOOD, readAt: EARLIER }, ...['8', '80', '800'].map(typePressure));
  expect(checkReading(reading, organisation).input.readAt).toBe(EARLIER);
});

describe('a tread above the last one', () => {
  const last = { positionCode: 'A1-LO', readAt: EARLIER, treadMm: [1.9, 1.9, 1.9] };
  const doubted = (entry, tyre = last) => checkReading(after(entry), organisation, [tyre]).doubtedTreads;

  it.each([
    [['12', '2', '2'], [1.2]],
    [['3.9', '3.9', '3.9'], []],
    [['2', '', '4'], [0.4]],
    [['14.5', '', ''], [null]],
  ])('as %j after 1.9 suggests %j', (treads, suggestions) => {
    expect(doubted({ treads }).map(({ suggestedMm }) => suggestedMm)).toEqual(suggestions);
  });

  it('is put right in its own place', () => {
    const entry = { treads: ['2', '12', '2'] };
    expect(after(entry, takeSuggestedTreads(doubted(entry))).treads).toEqual(['2', '1.2', '2']);
  });

  it.each([
    ['the tyre was marked as removed', { removed: true }],
    ['it was replaced and not measured', { treadMm: null }],
    ['the other reading is the later one', { readAt: NOW }],
  ])('is not doubted when %s', (_, change) => {
    expect(doubted({ ...GOOD, readAt: EARLIER }, { ...last, ...change })).toEqual([]);
  });
});

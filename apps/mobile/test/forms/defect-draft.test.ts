import { COMMON_FAULTS } from '@fleet-tyres/shared';
import { describesAFault, newDefectDraft, withFault } from '../../src/forms/defect-draft';

const draftWith = (seed = {}) => newDefectDraft('sample', seed);
const pick = (draft, fault) => ({ ...draft, ...withFault(draft, fault) });

it('reads as whichever fault was picked last, as if it were the only one', () => {
  for (const first of COMMON_FAULTS) {
    for (const second of COMMON_FAULTS)
      expect(pick(pick(draftWith(), first), second)).toEqual(draftWith({ fault: second }));
  }
});

it('suggests critical for a cut, a bulge, cord showing, a flat and a loose wheel nut', () => {
  const critical = COMMON_FAULTS.filter((fault) => draftWith({ fault }).severity === 'critical');
  expect(critical).toEqual(['cut', 'bulge', 'cordShowing', 'flat', 'looseWheelNut']);
});

it('keeps the severity and the words that a failed reading opened it with', () => {
  const seed = { severity: 'high', description: 'Tread 1.2 mm, below the 1.6 mm limit.' };
  expect(pick(draftWith(seed), 'wornTread')).toMatchObject(seed);
});

it.each([
  [{ vehicleId: 'sample', positionCode: 'A1-LO', description: '  ' }, false],
  [{ category: 'valve' }, true],
  [{ description: 'Hiss' }, true],
  [{ severity: 'critical' }, true],
  [{ isAwaitingPhoto: true }, true],
  [{ photoIds: ['sample'] }, true],
])('with %j, whether there is a report to lose is %s', (seed, expected) => {
  expect(describesAFault(draftWith(seed))).toBe(expected);
});

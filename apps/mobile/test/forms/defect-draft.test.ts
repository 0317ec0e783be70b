import {
  COMMON_FAULTS,
  commonFaultOf,
  describesAFault,
  newDefectDraft,
  withCommonFault,
} from '../../src/forms/defect-draft';

const draftWith = (seed = {}) => newDefectDraft('sample', seed);
const pick = (draft, fault) => ({ ...draft, ...withCommonFault(draft, fault) });

it('reads as whichever common fault was picked last, as if it were the only one', () => {
  for (const first of COMMON_FAULTS) {
    for (const second of COMMON_FAULTS) {
      const draft = pick(pick(draftWith(), first), second);
      expect(draft).toEqual(pick(draftWith(), second));
      expect(commonFaultOf(draft)).toBe(second);
    }
  }
});

it.each([
  ['Near the rim', 'Bulge in the tyre. Near the rim'],
  ['Cut in the tyre. Near the rim', 'Bulge in the tyre. Near the rim'],
  ['Flat tyres on both sides', 'Bulge in the tyre. Flat tyres on both sides'],
  ['Cut in the tyre.', 'Bulge in the tyre'],
])('keeps what was typed when "%s" becomes a bulge', (description, expected) => {
  expect(withCommonFault(draftWith({ description }), 'bulge').description).toBe(expected);
});

it('no longer reads as a common fault once its category is changed', () => {
  expect(commonFaultOf({ ...pick(draftWith(), 'cut'), category: 'tread' })).toBeUndefined();
});

it.each([
  [{ vehicleId: 'sample', positionCode: 'A1-LO', description: '  ' }, false],
  [{ category: 'valve' }, true],
  [{ description: 'Hiss' }, true],
  [{ photoIds: ['sample'] }, true],
])('with %j, whether there is a report to lose is %s', (seed, expected) => {
  expect(describesAFault(draftWith(seed))).toBe(expected);
});

import { describeFindings, unfinishedSteps } from '../../src/forms/finish-summary';
import { countUnreported, hasEntries, isUnconfirmedDrop } from '../../src/forms/inspection-draft';
import { GOOD, WORN, inspectionWith, organisation } from './samples';

it('has something to lose after any entry', () => {
  expect(hasEntries(inspectionWith())).toBe(false);
  expect(hasEntries(inspectionWith([], { odometer: '0' }))).toBe(true);
  const entries = [
    { treads: ['', '', '4'] },
    { pressure: '0' },
    { tags: ['cut'] },
    { photoIds: ['sample'] },
    { removed: true },
  ];
  expect(entries.filter((entry) => !hasEntries(inspectionWith([{}, entry])))).toEqual([]);
});

it('counts a failed reading as reported only by a defect raised on that tyre in this inspection', () => {
  const draft = inspectionWith([WORN, WORN, WORN, GOOD]);
  const defects = [
    { inspectionId: draft.id, positionCode: 'A1-LO' },
    { inspectionId: 'another', positionCode: 'A2-LO' },
  ];

  expect(countUnreported(draft, organisation, defects)).toBe(2);
});

it.each([
  ['999', 1000, true],
  ['0', 1000, true],
  ['1,000', 1000, false],
  ['', 1000, false],
  ['5', null, false],
])('with "%s" after %s km, whether the odometer needs confirming is %s', (odometer, previousKm, expected) => {
  expect(isUnconfirmedDrop(inspectionWith([], { odometer }), previousKm)).toBe(expected);
});

it('lists every unfinished step with its reason, the odometer too', () => {
  const draft = inspectionWith([GOOD, { ...GOOD, pressure: '110' }, GOOD], { odometer: '999' });

  expect(unfinishedSteps(draft, organisation, 1000)).toEqual([
    { step: 0, name: 'Odometer', problem: 'Lower than last time' },
    { step: 2, name: 'A2-LO', problem: 'Check the pressure’s unit' },
    { step: 4, name: 'A1-RO', problem: 'Enter the tread, or mark the tyre as not accessible' },
  ]);
});

it('says what submitting will do, the most serious first', () => {
  const finding = (outcome, severity, status = 'open') => ({
    outcome,
    defect: { severity, status, positionCode: 'A2-LI' },
  });

  expect(
    describeFindings([
      finding('linked', 'critical'),
      finding('raised', 'high'),
      finding('linked', 'high', 'resolved'),
      finding('raised', 'critical'),
      finding('raised', 'high'),
    ]),
  ).toEqual([
    '1 critical defect will be raised',
    '2 high defects will be raised',
    'The reading will be added to the open defect on A2-LI',
    'The reading will be added to the resolved defect on A2-LI',
  ]);
});

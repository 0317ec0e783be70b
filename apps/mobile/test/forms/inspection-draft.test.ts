import { describeFindings, unfinishedSteps } from '../../src/forms/finish-summary';
import { countUnreported, doubtedOdometer, hasEntries } from '../../src/forms/inspection-draft';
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

it('counts a failed reading as reported only by a defect from this inspection that names it as seriously', () => {
  const draft = inspectionWith([WORN, WORN, WORN, { tags: ['bulge'] }]);
  const report = { inspectionId: draft.id, status: 'open', category: 'tread', severity: 'high' };
  const defects = [
    { ...report, positionCode: 'A1-LO' },
    { ...report, positionCode: 'A2-LO', inspectionId: 'another' },
    { ...report, positionCode: 'A2-RO', severity: 'low' },
    { ...report, positionCode: 'A1-RO', category: 'damage', severity: 'critical', fault: 'cut' },
  ];

  expect(countUnreported(draft, organisation, defects)).toBe(3);
});

it.each([
  ['before its report', '09:00', 'resolved', 0],
  ['again while its report is open', '11:00', 'open', 0],
  ['again after its repair', '11:00', 'resolved', 1],
])(
  'counts a tyre that failed %s, at %s, under a report that is %s as %i unreported',
  (_, time, status, count) => {
    const at = (clock) => `2027-03-17T${clock}:00.000Z`;
    const draft = inspectionWith([{ ...GOOD, pressure: '300', failedAt: at(time) }]);
    const report = { inspectionId: draft.id, positionCode: 'A1-LO', category: 'pressure', severity: 'high' };

    expect(countUnreported(draft, organisation, [{ ...report, status, raisedAt: at('10:00') }])).toBe(count);
  },
);

it.each([
  ['154753', 7, 'lower'],
  ['0', 7, 'lower'],
  ['154,754', 7, null],
  ['', 7, null],
  ['168754', 7, null],
  ['168755', 7, 'higher'],
  ['1547540', 7, 'higher'],
  ['155000', 0, null],
])('doubts an odometer of "%s", %i days after 154,754, as %s', (odometer, days, slip) => {
  const vehicle = { odometerKm: 154_754, odometerAt: new Date(-days * 86_400_000).toISOString() };
  expect(doubtedOdometer(inspectionWith([], { odometer }), vehicle)).toBe(slip);
  expect(doubtedOdometer(inspectionWith([], { odometer }), { odometerKm: null })).toBeNull();
});

it('lists every unfinished step with its reason, the odometer too', () => {
  const draft = inspectionWith([GOOD, { ...GOOD, pressure: '110' }, GOOD], { odometer: '999' });

  expect(unfinishedSteps(draft, organisation, { odometerKm: 1000 })).toEqual([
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

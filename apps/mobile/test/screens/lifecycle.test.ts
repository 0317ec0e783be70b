import {
  addDefect,
  addVehicle,
  alerts,
  card,
  control,
  controls,
  countTaps,
  fill,
  fleet,
  goOffline,
  goOnline,
  history,
  holdPreparation,
  nextPull,
  page,
  resolveDefect,
  restart,
  stored,
  tap,
  words,
} from './support';
import { actNow, actionsOn, onServer, openAs } from './workshop-support';

const offered = () =>
  controls()
    .filter((name) => !['Back', 'Open vehicle', 'Add note'].includes(name))
    .join(', ');

let vehicle, defect;
beforeEach(async () => {
  vehicle = addVehicle();
  defect = await addDefect(vehicle, { positionCode: 'A1-LO' });
});

const addCut = () =>
  addDefect(vehicle, { positionCode: 'A1-LO', category: 'damage', severity: 'critical', description: 'Cut' });

const JOB = 'Assign, Mark as waiting, Correct';

it.each([
  ['inspector', ['Correct', 'Raise severity', '']],
  ['fitter', [`${JOB}, Acknowledge, Acknowledge and resolve`, `${JOB}, Resolve`, 'Reopen']],
  ['manager', [`${JOB}, Reject`, `${JOB}, Reject`, '']],
])(
  'offers the %s only what they may do while it is open, acknowledged and resolved',
  async (who, expected) => {
    await openAs(fleet[who], defect);
    const seen = [offered()];
    for (const action of ['acknowledge', 'resolve']) {
      await actNow(defect, action, { note: 'Valve replaced' });
      await nextPull();
      seen.push(offered());
    }

    expect(seen).toEqual(expected);
    expect(controls()).toContain('Add note');
  },
);

it('acknowledges and resolves in one go, with a suggested note and a photo', async () => {
  await openAs(fleet.fitter, defect);
  const finishPreparing = holdPreparation();
  await tap('Acknowledge and resolve', 'Valve replaced', 'Take photo');
  expect(control('Mark as resolved')).toBeDisabled();
  await finishPreparing();
  await tap('Mark as resolved');

  expect(actionsOn(defect)).toEqual(['raise', 'acknowledge', 'resolve']);
  expect(onServer(defect)).toMatchObject({ repairNote: 'Valve replaced', photoIds: [] });
  expect(onServer(defect).events[2].photoIds).toEqual(stored().photoIds);
  expect(controls()).toContain('Photo 1 of 1');
  await tap('Back', 'Today');
  expect(words()).toContain('The queue is clear');
});

it('blocks a repair note that is short after trimming, and figures that still fail', async () => {
  await openAs(fleet.fitter, defect);
  await tap('Acknowledge and resolve');
  for (const note of ['     ', ' Done ']) {
    await fill('Repair note', note);
    await tap('Mark as resolved');
    expect(alerts()).toEqual(['Describe the repair in at least 5 characters']);
  }
  await fill('Repair note', 'Fixed');
  await fill('Pressure now (kPa)', '600');
  await tap('Mark as resolved');
  expect(alerts()).toEqual([expect.stringContaining('These figures still fail')]);
  expect(actionsOn(defect)).toEqual(['raise']);

  await fill('Pressure now (kPa)', '800');
  await tap('Mark as resolved');
  expect(onServer(defect)).toMatchObject({
    repairNote: 'Fixed',
    repair: { outcome: 'repaired', pressureKpa: 800 },
  });
});

it('reopens a resolved defect, and marks that its repair failed', async () => {
  await resolveDefect(defect);
  await openAs(fleet.fitter, defect);
  await tap('Reopen', 'The fault is back', 'Reopen defect');

  expect(history()).toEqual(
    expect.arrayContaining(['Valve replaced', 'Reopened by Sample Fitter', 'The fault is back']),
  );
  expect(onServer(defect)).toMatchObject({ status: 'open', repairNote: null });
  await tap('Back');
  expect(card('AB12CDE')).toEqual(
    expect.arrayContaining(['Repair failed before', 'just now · Reopened by Sample Fitter']),
  );
});

it('says what a duplicate repeats, and the other defect keeps the vehicle off the road', async () => {
  const cut = await addCut();
  await openAs(fleet.manager, cut);
  await tap('Reject', 'Reject defect');
  expect(alerts()).toEqual(['Choose one of these']);

  await tap(`Duplicate of ${defect.reference}: Leaking valve · Medium · A1-LO`);
  expect(page()).toContain(`${defect.reference} becomes Critical`);
  await tap('Reject defect', `Open ${defect.reference}`);
  expect(page()).toContain('Cut. Leaking valve | Critical | Open | Do not drive');
  expect(onServer(cut)).toMatchObject({ status: 'rejected', duplicateOf: defect.id });
});

it.each([
  ['manager', ['Reject', 'Raised in error', 'Reject defect'], { status: 'rejected', duplicateOf: null }],
  [
    'fitter',
    ['Acknowledge and resolve', 'No fault found', 'Mark as resolved'],
    { repair: { outcome: 'no_fault' } },
  ],
  ['inspector', ['Correct', 'Low', 'Reported wrongly', 'Save correction'], { severity: 'low' }],
])('asks the %s before %j lifts "Do not drive"', async (who, taps, result) => {
  const cut = await addCut();
  await openAs(fleet[who], cut);
  await tap(...taps);
  expect(words()).toContain('AB12CDE will show as fit to drive, though nothing was repaired.');
  expect(actionsOn(cut)).toEqual(['raise']);

  await tap('Lift “Do not drive”');
  expect(onServer(cut)).toMatchObject(result);
  expect(words()).not.toContain('Do not drive');
});

it('moves a report to another vehicle, tyre and category offline, and shows both values', async () => {
  const other = addVehicle('XY99ZZZ');
  await openAs(fleet.fitter, defect);
  await goOffline();
  await tap(
    'Correct',
    'Wheel',
    'Choose another vehicle',
    'XY99ZZZ',
    /^A2-RI/,
    'Reported wrongly',
    'Save correction',
  );
  expect(history()).toEqual(
    expect.arrayContaining([
      'Category changed from Valve to Wheel',
      'Tyre changed from A1-LO to A2-RI',
      'Vehicle changed from AB12CDE to XY99ZZZ',
    ]),
  );

  await goOnline();
  expect(onServer(defect)).toMatchObject({ vehicleId: other.id, positionCode: 'A2-RI', category: 'wheel' });
});

it('lets the reporter add a note, and shows them what became of the report', async () => {
  await openAs(fleet.inspector, defect);
  await tap('Add note', 'Save note');
  expect(alerts()).toEqual(['Write a note or add a photo']);
  await fill('Note', 'Parked in bay 4');
  await tap('Save note');
  expect(history()).toEqual(expect.arrayContaining(['Note by Sample Inspector', 'Parked in bay 4']));

  await tap('Back', 'Today');
  await resolveDefect(defect);
  await nextPull();
  expect(card('AB12CDE')).toEqual(
    expect.arrayContaining(['Resolved', 'just now · Resolved by Sample Fitter']),
  );
});

it('resolves offline in three taps, but only the server’s answer lifts "Do not drive"', async () => {
  const cut = await addCut();
  await openAs(fleet.fitter, cut);
  await goOffline();
  await tap('Acknowledge');
  expect(await countTaps(() => tap('Resolve', 'Tyre replaced', 'Mark as resolved'))).toBe(3);
  await restart();
  await tap('Defects');
  expect(card(cut.reference)).toEqual(expect.arrayContaining(['Resolved', 'Pending', 'Do not drive']));
  await tap(cut.reference);
  expect(alerts()).toEqual(['“Do not drive” stays until the server has confirmed your change.']);
  expect(history().filter((line) => line === 'Pending')).toHaveLength(2);

  await goOnline();
  expect(page()).not.toMatch(/Pending|Do not drive/);
  expect(actionsOn(cut)).toEqual(['raise', 'acknowledge', 'resolve']);
});

it('shows a defect whose resolve was refused as open, with the reason and Retry', async () => {
  const cut = await addCut();
  await openAs(fleet.fitter, cut);
  const problem = { kind: 'refused', status: 403, code: 'forbidden' };
  const relent = fleet.link.inject(
    { kind: 'problem', problem, message: 'Your role does not allow this' },
    { calls: ['addDefectEvent'] },
  );
  await tap('Acknowledge and resolve', 'Tyre replaced', 'Mark as resolved');
  expect(alerts()).toEqual([expect.stringMatching(/^The server refused .* Your role does not allow this$/)]);
  expect(page()).toContain('Critical | Open | Do not drive | Could not be sent');

  relent();
  await tap('Retry');
  expect(onServer(cut).status).toBe('resolved');
  expect(alerts()).toEqual([]);
});

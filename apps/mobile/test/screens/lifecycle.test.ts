import {
  addDefect,
  addEvent,
  addUser,
  addVehicle,
  alerts,
  card,
  control,
  controls,
  field,
  fill,
  fleet,
  goOffline,
  goOnline,
  history,
  holdPreparation,
  launchAs,
  nextPull,
  page,
  resolveDefect,
  restart,
  stored,
  tap,
  words,
} from './support';

const ACTIONS = [
  'Acknowledge',
  'Resolve',
  'Acknowledge and resolve',
  'Reopen',
  'Reject as duplicate',
  'Add note',
];

const offered = () => controls().filter((name) => ACTIONS.includes(name));
const actionsOnServer = () => stored().defects[0].events.map(({ action }) => action);

let vehicle, defect;
beforeEach(async () => {
  vehicle = addVehicle();
  defect = await addDefect(vehicle, { positionCode: 'A1-LO' });
});

async function openAs(user) {
  await launchAs(user);
  await tap('Defects', 'AB12CDE');
}

it.each([
  ['inspector', [[], [], []]],
  ['fitter', [['Acknowledge', 'Acknowledge and resolve'], ['Resolve'], ['Reopen']]],
  ['manager', [['Reject as duplicate'], ['Reject as duplicate'], []]],
])(
  'offers the %s only what they may do while it is open, acknowledged and resolved',
  async (who, expected) => {
    await openAs(fleet[who]);
    const seen = [offered()];
    for (const action of ['acknowledge', 'resolve']) {
      await addEvent(defect, action, { note: 'Valve replaced' });
      await nextPull();
      seen.push(offered());
    }

    expect(seen).toEqual(expected.map((actions) => [...actions, 'Add note']));
  },
);

it('acknowledges and resolves in one go, with a suggested note and a photo', async () => {
  await openAs(fleet.fitter);
  const finishPreparing = holdPreparation();
  await tap('Acknowledge and resolve', 'Valve replaced', 'Take photo');
  expect(control('Mark as resolved')).toBeDisabled();
  await finishPreparing();
  await tap('Mark as resolved');

  expect(actionsOnServer()).toEqual(['raise', 'acknowledge', 'resolve']);
  expect(stored().defects).toMatchObject([{ repairNote: 'Valve replaced', photoIds: [] }]);
  expect(stored().defects[0].events[2].photoIds).toEqual(stored().photoIds);
  expect(controls()).toContain('Photo 1 of 1');
  await tap('Back', 'Today');
  expect(words()).toContain('The queue is clear');
});

it('counts a repair note after trimming', async () => {
  await openAs(fleet.fitter);
  await tap('Acknowledge and resolve');
  for (const note of ['     ', ' Done ']) {
    await fill('Repair note', note);
    await tap('Mark as resolved');
    expect(alerts()).toEqual(['Describe the repair in at least 5 characters']);
  }
  expect(actionsOnServer()).toEqual(['raise']);

  await fill('Repair note', 'Fixed');
  await tap('Mark as resolved');
  expect(stored().defects).toMatchObject([{ status: 'resolved', repairNote: 'Fixed' }]);
});

it('reopens a resolved defect, and keeps the repair in its history', async () => {
  await resolveDefect(defect);
  await openAs(fleet.fitter);
  await tap('Reopen', 'The fault is back', 'Reopen defect');

  expect(history()).toEqual(
    expect.arrayContaining(['Valve replaced', 'Reopened by Sample Fitter', 'The fault is back']),
  );
  expect(offered()).toContain('Acknowledge');
  expect(stored().defects).toMatchObject([{ status: 'open', repairNote: null }]);
});

it('rejects a duplicate only with a reason, and suggests its twin', async () => {
  const twin = await addDefect(vehicle, { positionCode: 'A1-LO', description: 'Hissing valve' });
  await launchAs(fleet.manager);
  await tap('Defects', 'Hissing valve', 'Reject as duplicate', 'Reject');
  expect(alerts()).toEqual(['Give a reason']);

  await tap(`Duplicate of ${defect.reference}`, 'Reject');
  expect(history()).toContain('Rejected by Sample Manager');
  expect(offered()).toEqual(['Add note']);
  expect(stored().defects.find(({ id }) => id === twin.id).status).toBe('rejected');
  await tap('Back');
  expect(card('Leaking valve')).not.toContain('Possible duplicate');
});

it('lets the reporter add a note, and shows them what became of the report', async () => {
  await openAs(fleet.inspector);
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

it('shows actions taken offline at once, marked as pending until they are sent', async () => {
  await openAs(fleet.fitter);
  await goOffline();
  await tap('Acknowledge', 'Resolve', 'Tyre replaced', 'Mark as resolved');
  await restart();
  await tap('Defects');
  expect(card('AB12CDE')).toEqual(expect.arrayContaining(['Resolved', 'Pending']));
  await tap('AB12CDE');
  expect(history().filter((line) => line === 'Pending')).toHaveLength(2);
  expect(actionsOnServer()).toEqual(['raise']);

  await goOnline();
  expect(words()).not.toContain('Pending');
  expect(actionsOnServer()).toEqual(['raise', 'acknowledge', 'resolve']);
});

it('tells a fitter whose repair arrived too late, and keeps their note', async () => {
  await addEvent(defect, 'acknowledge');
  await openAs(fleet.fitter);
  await goOffline();
  await tap('Resolve', 'Tyre replaced', 'Mark as resolved', 'Back', 'Today');
  await addEvent(defect, 'resolve', { by: addUser('maintenance', 'Other Fitter'), note: 'Valve replaced' });
  await goOnline();
  expect(alerts()).toEqual([expect.stringContaining('arrived after the defect had changed')]);

  await tap('Open defect');
  expect(page()).toContain('Tyre replaced | Arrived too late, so it changed nothing');
  expect(stored().defects).toMatchObject([{ repairNote: 'Valve replaced' }]);
  await tap('Back', 'Dismiss');
  expect(alerts()).toEqual([]);
});

it('keeps a half-written repair note on Today', async () => {
  await openAs(fleet.fitter);
  await tap('Acknowledge and resolve');
  await fill('Repair note', 'New valve core and');
  await tap('Close');
  await restart();
  await tap('Resolve · AB12CDE');
  expect(field('Repair note')).toHaveDisplayValue('New valve core and');

  await tap('Discard', 'Back');
  expect(words()).not.toContain('Draft');
  expect(actionsOnServer()).toEqual(['raise']);
});

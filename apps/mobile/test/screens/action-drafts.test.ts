import {
  addDefect,
  addInspection,
  addUser,
  addVehicle,
  alerts,
  card,
  controls,
  field,
  fill,
  fleet,
  goOffline,
  goOnline,
  launchAs,
  nextPull,
  page,
  restart,
  stored,
  tap,
  tapAgain,
  words,
} from './support';
import { actNow, actionsOn, onServer, openAs } from './workshop-support';

let vehicle, defect;
beforeEach(async () => {
  vehicle = addVehicle();
  defect = await addDefect(vehicle, { positionCode: 'A1-LO', category: 'damage', description: 'Scuff' });
});

const findBulge = () => addInspection(vehicle, { tyres: { 'A1-LO': { tags: ['bulge'] } } });

async function closeElsewhere() {
  const by = addUser('maintenance', 'Other Fitter');
  await actNow(defect, 'acknowledge', { by });
  await actNow(defect, 'resolve', { by, note: 'Valve replaced' });
}

it('shows what got worse under a kept repair, and applies it once that is read', async () => {
  await openAs(fleet.fitter, defect);
  await tap('Acknowledge', 'Resolve', 'Tyre replaced', 'Close', 'Back', 'Today');
  await findBulge();
  await nextPull();
  expect(card(defect.reference)).toContain('Bulge. Scuff');

  await tap('Resolve · AB12CDE');
  expect(page()).toMatch(/changed after you began.*Found in an inspection.*Medium to Critical.*Bulge/);
  expect(controls()).not.toContain('Mark as resolved');
  await tap('I have read this', 'Mark as resolved');

  const { status, events } = onServer(defect);
  expect(status).toBe('resolved');
  expect(events[3]).toMatchObject({ applied: true, revision: 1, seenEventId: events[2].id });
});

it('stops an open sheet when the defect gets worse under it', async () => {
  await openAs(fleet.manager, defect);
  await tap('Reject', 'Raised in error');
  await findBulge();
  await nextPull();
  expect(controls()).not.toContain('Reject defect');

  await tap('I have read this', 'Reject defect');
  expect(words()).toContain('Lift “Do not drive” without a repair?');
  expect(onServer(defect).status).toBe('open');
});

it('does not let an offline repair close what was found meanwhile, and says so once, on any screen', async () => {
  await openAs(fleet.fitter, defect);
  await goOffline();
  await tap('Acknowledge and resolve', 'Puncture repaired', 'Mark as resolved', 'Back', 'Account');
  await findBulge();
  await goOnline();

  expect(onServer(defect)).toMatchObject({ status: 'open', severity: 'critical' });
  expect(alerts()).toEqual([
    'Critical defect on AB12CDE',
    expect.stringMatching(/“Resolved” did not apply.*Sample Inspector.*Bulge.*It is still open/),
  ]);
});

it('tells a fitter who closed the defect first, keeps their note, and keeps the notice true', async () => {
  await openAs(fleet.fitter, defect);
  await goOffline();
  await tap('Acknowledge and resolve', 'Tyre replaced', 'Mark as resolved', 'Back', 'Vehicles');
  await closeElsewhere();
  await goOnline();
  expect(alerts()).toEqual([expect.stringContaining('It was resolved by Other Fitter')]);

  await tap('Open defect');
  expect(page()).toContain('Tyre replaced | Arrived too late, so it changed nothing');
  await actNow(defect, 'reopen');
  await nextPull();
  expect(alerts()).toEqual([expect.stringContaining('It is open: Sample Fitter reopened it')]);
  await tap('Dismiss', 'Back');
  expect(alerts()).toEqual([]);
});

it('sends a draft on a defect that has closed as a note, with its figures and photo', async () => {
  await openAs(fleet.fitter, defect);
  await tap('Acknowledge and resolve', 'Tyre replaced', 'Take photo');
  await fill('Tread now (mm)', '14');
  await tap('Close');
  await closeElsewhere();
  await nextPull();

  await tap('Open draft');
  expect(page()).toMatch(/is now resolved.*Tyre replaced\. Tread now \(mm\): 14/);
  await tap('Send as a note');
  expect(onServer(defect).events[3]).toMatchObject({
    action: 'note',
    note: 'Tyre replaced. Tread now (mm): 14',
    photoIds: [stored().photoIds[0]],
  });
  expect(controls()).not.toContain('Open draft');
});

it('keeps the name of a reporter’s correction that an acknowledge has overtaken', async () => {
  const critical = await addDefect(vehicle, { severity: 'critical' });
  await launchAs(fleet.inspector);
  await tap('Defects', critical.reference, 'Correct', 'Low');
  await actNow(critical, 'acknowledge');
  await nextPull();
  expect(page()).toMatch(/^Correct · AB12CDE.*is now acknowledged/);
});

it('sends an inspector’s draft after someone else’s defect has closed and left the phone', async () => {
  await launchAs(addUser('inspector', 'Other Inspector'));
  await tap('Vehicles', 'AB12CDE', defect.reference, 'Add note');
  await fill('Note', 'Parked in bay 4');
  await tap('Close');
  await closeElsewhere();
  await restart();

  await tap(/^Add note/);
  expect(field('Note')).toHaveDisplayValue('Parked in bay 4');
  await tap('Send as a note');
  expect(onServer(defect).events[3]).toMatchObject({ note: 'Parked in bay 4', userName: 'Other Inspector' });
});

it('keeps a half-written repair through a restart and a double tap, and asks before discarding it', async () => {
  await openAs(fleet.fitter, defect);
  await tap('Acknowledge and resolve', 'Take photo');
  await fill('Repair note', 'New valve core and');
  await tap('Close');
  await restart();
  await tap(defect.reference, 'Acknowledge and resolve');
  await tapAgain('Discard');
  await tap('Discard', 'Keep editing');
  expect(field('Repair note')).toHaveDisplayValue('New valve core and');
  expect(controls()).toContain('Photo 1 of 1');

  await tap('Discard', 'Discard draft', 'Back');
  expect(words()).not.toContain('Draft');
  expect(actionsOn(defect)).toEqual(['raise']);
});

it('does not reject from a kept draft on a double tap', async () => {
  await openAs(fleet.manager, defect);
  await tap('Reject', 'Raised in error');
  await fill('Details (optional)', 'Wrong lorry');
  await tap('Close', 'Reject');
  await tapAgain('Reject defect');
  expect(actionsOn(defect)).toEqual(['raise']);

  await tap('Reject defect');
  expect(onServer(defect).events[1].note).toBe('Raised in error. Wrong lorry');
});

it('does not reopen on a double tap', async () => {
  await closeElsewhere();
  await openAs(fleet.fitter, defect);
  await tap('Reopen');
  await tapAgain('Reopen defect');

  expect(onServer(defect).status).toBe('resolved');
});

import { phone } from '../support/phone';
import {
  addNote,
  addVehicle,
  alerts,
  badge,
  callsTo,
  controls,
  fleet,
  goOffline,
  goOnline,
  happens,
  holdCalls,
  kill,
  launch,
  launchAs,
  page,
  report,
  signIn,
  stored,
  tap,
  wait,
  words,
} from './support';

const refusal = (status, code, message) => ({
  kind: 'problem',
  problem: { kind: 'refused', status, code },
  message,
});

beforeEach(async () => {
  addVehicle();
  await launchAs(fleet.inspector);
});

it('counts a report and its photo on the badge, and no draft', async () => {
  await goOffline();
  await tap('Report defect', 'AB12CDE', 'Cut', 'Take photo', 'Send');
  await tap('Report defect', 'AB12CDE', 'Flat', 'Back', 'Keep as draft');

  expect(badge()).toBe(2);
});

it('names a draft that holds a fault, and does not say that everything is sent', async () => {
  await tap('Report defect', 'AB12CDE', 'Bulge', 'Back', 'Keep as draft', /^Outbox/);
  expect(alerts()).toEqual(['1 draft holds a fault that is not sent']);
  expect(page()).toContain('Defect report · AB12CDE | Critical | Bulge');
  expect(words()).not.toContain('Everything is sent');

  await tap('Bulge', 'Send');
  expect(words()).toContain('Everything is sent');
});

it('names a draft that raises a severity, and not one that only adds a note', async () => {
  await report();
  await tap('Saved', 'Add note', 'Take photo', 'Close');
  await tap(/^(Correct|Raise severity)$/, 'Critical', 'Close', 'Back', /^Outbox/);

  expect(alerts()).toEqual(['1 draft holds a fault that is not sent']);
});

it('tells two reports on one vehicle apart by fault and reference', async () => {
  await goOffline();
  await report('Cut');
  await report('Bulge');
  await tap('Dismiss', /^Outbox/);
  const cards = page().split('Open defect');
  await goOnline();

  for (const [fault, name] of [
    ['cut', 'Cut'],
    ['bulge', 'Bulge'],
  ]) {
    const { reference } = stored().defects.find((defect) => defect.fault === fault);
    expect(cards.filter((text) => text.includes(name))).toEqual([expect.stringContaining(reference)]);
  }
});

it('says "Sign in to send" once the session has ended', async () => {
  fleet.backend.revokeSessions(fleet.inspector.id);
  await report();
  expect(page()).toContain('Saved | Sign in to send');
  expect(page()).not.toContain('Will send when online');

  await tap('Dismiss', /^Outbox/);
  expect(page()).toMatch(/AB12CDE \| Sign in to send/);
});

it('shows each item’s state, age, attempts, next try and last error, and sends on "Send now"', async () => {
  const endOutage = fleet.link.inject({ kind: 'network' });
  await report('Cut');
  await tap('Dismiss', /^Outbox/);
  expect(page()).toMatch(
    /Defect on AB12CDE \| Waiting \| Cut · Critical · \S+ \| Saved just now · 1 attempt · next try in 5 s/,
  );
  expect(words()).toContain("Can't reach the server");

  await wait(60_000);
  expect(words()).toContain('Saved 1 min ago · 3 attempts · next try in 2 min');

  endOutage();
  await tap('Send now');
  expect(words()).toEqual(expect.arrayContaining(['Everything is sent', 'Last sync just now']));
  expect(stored().defects).toHaveLength(1);
});

it('shows a photo’s progress after its report has gone', async () => {
  const finishUpload = holdCalls('uploadPhoto');
  await tap('Report defect', 'AB12CDE', 'Cut', 'Take photo', 'Send', /^Outbox/);
  await happens(() => callsTo('uploadPhoto')[0].input.onProgress(0.6));
  expect(page()).toMatch(/Photo of AB12CDE \| Sending \| For defect \S+ \| Saved just now · 60% sent/);
  expect(stored().defects).toHaveLength(1);

  await finishUpload();
  expect(words()).toContain('Everything is sent');
});

it('sends when the app comes back to the front with a signal that it was not told of', async () => {
  await goOffline();
  await report();
  await happens(() => phone.appState.set('background'));
  fleet.link.clearFaults();
  phone.connection.isConnected = true;
  await happens(() => phone.appState.set('active'));

  expect(badge()).toBe(0);
  expect(page()).not.toContain('Offline');
});

it('marks nothing as sent, and signs nobody out, behind a Wi-Fi sign-in page', async () => {
  fleet.link.inject({ kind: 'problem', problem: { kind: 'foreign', status: 200 } });
  await report();
  expect(page()).toContain('Saved | Will send when online');

  await tap(/^Outbox/);
  expect(page()).toContain('If this Wi-Fi has a sign-in page, open it.');
  expect(controls()).not.toContain('Discard');
});

describe('a report that the server refuses', () => {
  beforeEach(async () => {
    fleet.link.inject(refusal(422, 'invalid', 'Sample refusal'), { calls: ['addDefect'], times: 1 });
    await report();
  });

  it('is shown as failed with the reason, and can be tried again', async () => {
    expect(page()).toContain('Saved | Could not be sent');
    await tap(/^Outbox/);
    expect(words()).toEqual(expect.arrayContaining(['Failed', 'Sample refusal']));

    await tap('Retry');
    expect(words()).toContain('Everything is sent');
    expect(stored().defects).toHaveLength(1);
  });

  it('is discarded only after a question', async () => {
    await tap(/^Outbox/, 'Discard', 'Cancel');
    expect(words()).toContain('Defect on AB12CDE');

    await tap('Discard', 'Discard for good', 'Back');
    expect(badge()).toBe(0);
    expect(words()).not.toContain('AB12CDE');
    expect(stored().defects).toEqual([]);
  });
});

it('discards a refused report with its note', async () => {
  fleet.link.inject(refusal(422, 'invalid', 'Sample refusal'), { calls: ['addDefect'] });
  await report();
  await tap('Saved');
  await addNote('By the gate');
  await tap('Back', /^Outbox/, 'Discard');
  expect(words()).toContain('1 note, action or photo goes with it.');

  await tap('Discard for good');
  expect(words()).toContain('Everything is sent');
  expect(callsTo('addDefectEvent')).toEqual([]);
});

it('stops the workshop waiting for a refused photo that is discarded', async () => {
  fleet.link.inject(refusal(422, 'invalid', 'Sample refusal'), { calls: ['uploadPhoto'] });
  await tap('Report defect', 'AB12CDE', 'Cut', 'Take photo', 'Send');
  expect(stored().defects).toMatchObject([{ pendingPhotoIds: { length: 1 } }]);

  await tap(/^Outbox/, 'Discard', 'Discard for good');
  expect(stored().defects).toMatchObject([{ pendingPhotoIds: [] }]);
});

describe('what a leaver left unsent', () => {
  beforeEach(async () => {
    await goOffline();
    await tap('Report defect', 'AB12CDE', 'Cut', 'Take photo', 'Send', 'Saved');
    await addNote('By the gate');
    await tap('Back', 'Account', 'Sign out', 'Sign out anyway');
    await goOnline();
    await signIn(fleet.manager);
  });

  it('is sent by a manager, with its note and photo', async () => {
    await tap('Send their defect as mine');

    expect(page()).not.toContain('another user');
    expect(stored().photoIds).toHaveLength(1);
    expect(
      stored()
        .defects[0].events.map(({ note }) => note)
        .join(),
    ).toContain('By the gate');
  });

  it('is cleared after a question, all but the report and its photo', async () => {
    await tap('Clear their notes and photos', 'Discard for good');

    expect(alerts()).toEqual(['2 unsent items belong to another user']);
    expect(phone.files.kept()).toHaveLength(1);
  });
});

it('says so when a saved item is damaged, and sends the rest', async () => {
  await goOffline();
  await report('Cut');
  await report('Flat');
  await kill();
  const [key] = [...phone.storage.values].find(([, value]) => value.includes('"fault":"cut"'));
  phone.storage.values.set(key, '{"half');
  fleet.link.clearFaults();
  await launch();

  expect(alerts()).toEqual([expect.stringContaining('One saved item was damaged')]);
  expect(stored().defects).toMatchObject([{ fault: 'flat' }]);
});

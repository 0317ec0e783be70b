import { within } from '@testing-library/react-native';
import { modals } from '../support/fakes/modal';
import { phone } from '../support/phone';
import {
  addVehicle,
  control,
  controls,
  fact,
  fleet,
  goOffline,
  goOnline,
  happens,
  headings,
  launchAs,
  openSheet,
  page,
  report,
  restart,
  signIn,
  stored,
  tap,
  words,
} from './support';

const LOCKED = 'Fleet Tyres is locked';

beforeEach(async () => {
  addVehicle();
  await launchAs(fleet.inspector);
});

async function leaveFor(ms, state = 'background') {
  await happens(() => phone.appState.set(state));
  jest.setSystemTime(Date.now() + ms);
  await happens(() => phone.appState.set('active'));
}

it('shows the name, role and organisation, and the location permission as it changes', async () => {
  await tap('Account');
  expect(words()).toContain('Sample Inspector');
  expect(['Role', 'Organisation', 'Location permission'].map(fact)).toEqual([
    'Inspector',
    'Sample Haulage',
    'Not asked yet',
  ]);

  await tap('Allow location');
  expect(fact('Location permission')).toBe('Allowed');

  phone.location.permission = 'denied';
  await leaveFor(5000);
  expect(fact('Location permission')).toBe('Denied');
});

it('keeps a deletion request that is made offline', async () => {
  await goOffline();
  await tap('Account', 'Request data deletion', 'Request deletion');
  await restart();
  await tap('Account');
  expect(control('Request data deletion')).toBeDisabled();
  expect(page()).toContain('Request pending | Will send when online');

  await goOnline();
  expect(words()).toContain('Request pending');
  expect(words()).not.toContain('Will send when online');
  expect(stored().deletionRequests).toHaveLength(1);
});

describe('signing out', () => {
  it('asks first with no signal, since nobody could then report', async () => {
    await goOffline();
    await tap('Account', 'Sign out');
    expect(page()).toMatch(/Sign out with no signal\?.*nobody can report a defect/);

    await tap('Sign out anyway');
    expect(controls()).toContain('Send code');
  });

  it('names a draft that holds a fault, and opens it', async () => {
    await tap('Report defect', 'AB12CDE', 'Bulge', 'Back', 'Keep as draft', 'Account', 'Sign out');
    expect(headings()).toEqual(['1 draft holds a fault that is not sent']);

    await tap('Bulge', 'Send');
    expect(stored().defects).toHaveLength(1);
  });
});

it('offers no lock on a phone with no biometrics set up', async () => {
  phone.biometrics.isEnrolled = false;
  await tap('Account');

  expect(controls('switch')).toEqual([]);
});

it('turns the lock on only once it has been seen to open', async () => {
  phone.biometrics.answer = 'cancel';
  await tap('Account', 'Biometric lock');
  expect(control('Biometric lock')).not.toBeChecked();

  phone.biometrics.answer = 'biometric';
  await tap('Biometric lock');
  expect(control('Biometric lock')).toBeChecked();
});

describe('with the lock on', () => {
  beforeEach(async () => {
    await tap('Account', 'Biometric lock', 'Today');
    phone.biometrics.answer = 'cancel';
  });

  it('starts locked with nothing else in reach, and opens to the passcode too', async () => {
    await restart();
    expect(words()).toContain(LOCKED);
    expect(controls()).toEqual(['Unlock', 'Sign in by e-mail instead']);

    phone.biometrics.answer = 'passcode';
    await tap('Unlock');
    expect(headings()).toContain('Sample Inspector');
  });

  it('lets a short absence pass, such as the camera’s, and any time under a system prompt', async () => {
    await leaveFor(30_000);
    await leaveFor(600_000, 'inactive');

    expect(words()).not.toContain(LOCKED);
  });

  it('locks after a longer one, over any open sheet, and loses nothing', async () => {
    await tap('Report defect', 'AB12CDE', 'Cut', 'Back');
    await leaveFor(120_000);
    await happens(() => openSheet().props.onRequestClose());
    // A phone draws the sheet above the app's own lock screen.
    expect(within(openSheet()).getByText(LOCKED, { includeHiddenElements: true })).toBeTruthy();
    expect(controls()).toEqual(['Unlock', 'Sign in by e-mail instead']);

    phone.biometrics.answer = 'biometric';
    await tap('Unlock', 'Keep editing');
    expect(control('Cut')).toBeChecked();
  });

  it('does not freeze an iPhone by locking under the camera, or under a photo that is being ringed', async () => {
    let takePhoto;
    phone.camera.until = new Promise((resolve) => (takePhoto = resolve));
    modals.reset();
    await report();
    await tap('Saved', 'Add note', 'Take photo');
    await leaveFor(120_000);
    await happens(takePhoto);
    expect(words()).toContain(LOCKED);

    phone.biometrics.answer = 'biometric';
    await tap('Unlock', 'Photo 1 of 1');
    await leaveFor(120_000);
    await tap('Done', 'Save note');
    expect(modals).toMatchObject({ isFrozen: false, presented: [] });
    expect(stored().photoIds).toHaveLength(1);
  });

  it('can be passed by e-mail, with unsent work kept', async () => {
    await goOffline();
    await report();
    await restart();
    await tap('Sign in by e-mail instead', 'Sign out anyway');
    await goOnline();
    await signIn(fleet.inspector);

    expect(headings()).toContain('Sample Inspector');
    expect(stored().defects).toHaveLength(1);
  });
});

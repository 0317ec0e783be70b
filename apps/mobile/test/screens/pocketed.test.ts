import { Platform } from 'react-native';
import { phone } from '../support/phone';
import {
  addVehicle,
  badge,
  callsTo,
  fleet,
  goOffline,
  goOnline,
  happens,
  holdCalls,
  kill,
  launch,
  launchAs,
  signIn,
  stored,
  tap,
} from './support';

const SUCCESS = 1;
const ARRIVED = [{ photoIds: { length: 1 }, pendingPhotoIds: [] }];

/** With no word from the phone, which tells a suspended app nothing. */
const regainSignal = () => fleet.link.clearFaults();

beforeEach(async () => {
  addVehicle();
  await launchAs(fleet.inspector);
  await goOffline();
  await tap('Report defect', 'AB12CDE', 'Leaking valve', 'Take photo', 'Send');
});

it('tries once more as the user leaves the app', async () => {
  regainSignal();
  await happens(() => phone.appState.set('background'));
  expect(stored().defects).toMatchObject(ARRIVED);
});

it('hands queued photos to iOS for as long as the user is away', async () => {
  await happens(() => phone.appState.set('background'));
  const [uri] = phone.files.kept();
  const upload = {
    uri,
    url: 'https://fleet.example.com/photos',
    sessionType: 'background',
    parameters: { id: /([^/]+)\.jpg$/.exec(uri)[1] },
    headers: { Authorization: expect.stringMatching(/^Bearer \S+/) },
    signal: { aborted: false },
  };
  expect(phone.files.uploads).toMatchObject(Platform.OS === 'ios' ? [upload] : []);

  await happens(() => phone.appState.set('active'));
  expect(phone.files.uploads.filter(({ signal }) => !signal.aborted)).toEqual([]);
});

it('sends with the app ended and the screen locked, and then stops asking to be woken', async () => {
  await kill();
  phone.keychain.screen = 'locked';
  expect([...phone.background.registered.values()]).toEqual([{ minimumInterval: 15 }]);
  await happens(phone.background.wake);
  expect(stored().defects).toEqual([]);

  regainSignal();
  await happens(async () => expect(await phone.background.wake()).toEqual([SUCCESS]));
  expect(stored().defects).toMatchObject([{ ...ARRIVED[0], raisedBy: fleet.inspector.id }]);
  expect(phone.background.registered.size).toBe(0);

  await launch();
  expect(badge()).toBe(0);
});

it("sends once, through the screens' own outbox, when the app is only suspended", async () => {
  await happens(() => phone.appState.set('background'));
  const triesBefore = callsTo('addDefect').length;
  regainSignal();
  await happens(phone.background.wake);

  expect(stored().defects).toMatchObject(ARRIVED);
  expect([badge(), callsTo('addDefect').length - triesBefore]).toEqual([0, 1]);
});

it('gives way at once to the user opening the app, however long its request hangs', async () => {
  await kill();
  regainSignal();
  const answer = holdCalls('uploadPhoto');
  const run = phone.background.wake();
  await happens(() => undefined);
  await launch();
  expect([await run, badge()]).toEqual([[SUCCESS], 1]);

  await answer();
  expect(stored().defects).toMatchObject(ARRIVED);
  expect(badge()).toBe(0);
});

it('stops when iOS takes its time back, and goes on at the next turn', async () => {
  await kill();
  regainSignal();
  holdCalls('uploadPhoto');
  const run = phone.background.wake();
  await happens(() => undefined);
  await happens(phone.background.expire);
  await run;
  expect(stored().defects).toMatchObject([{ pendingPhotoIds: { length: 1 } }]);

  regainSignal();
  await happens(phone.background.wake);
  expect(stored().defects).toMatchObject(ARRIVED);
});

it("never sends one person's work while another is signed in", async () => {
  await tap('Account', 'Sign out', 'Sign out anyway');
  await goOnline();
  await signIn(fleet.fitter);
  await goOffline();
  await tap('Report defect', 'AB12CDE', 'Worn tread', 'Send');
  await kill();
  regainSignal();
  await happens(phone.background.wake);

  expect(stored().defects).toMatchObject([{ category: 'tread', raisedBy: fleet.fitter.id }]);
});

/** The whole app on its real adapters and sync engine, with the stand-in as its server. */
import { render } from '@testing-library/react-native';
import { App } from '../../../src/App';
import { createPlatform } from '../../../src/storage/platform';
import { createSessions } from '../../../src/sync/sessions';
import { phone } from '../../support/phone';
import { START, fleet, resetFleet } from './fleet';
import { happens, settle, wait } from './time';

jest.mock('../../../src/storage/platform', () => {
  const real = jest.requireActual('../../../src/storage/platform');
  return {
    createPlatform: (address) => ({
      ...real.createPlatform(address),
      connect: require('./fleet').fleet.link.connect,
    }),
  };
});

const PULL_EVERY_MS = 30_000;

// In development React records a stack for every element, and Jest makes each 100 frames deep.
Error.stackTraceLimit = 8;

let running = null;
let complaints = [];

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(START), doNotFake: ['nextTick', 'queueMicrotask'] });
  resetFleet();
  complaints = ['error', 'warn'].map((level) => jest.spyOn(console, level).mockImplementation());
});

afterEach(async () => {
  await kill();
  const said = complaints.flatMap((spy) => spy.mock.calls);
  for (const spy of complaints) spy.mockRestore();
  jest.clearAllTimers();
  // React Native's mocks remember their calls, and through them every screen that was drawn.
  jest.clearAllMocks();
  expect(said).toEqual([]);
});

export async function launch() {
  running = render(<App />);
  await settle();
}

/** A killed app runs no clean-up, so whatever unmounting does to the disk is undone. */
export async function kill() {
  if (!running) return;
  const disk = [phone.storage.values, phone.files.contents].map((part) => [part, new Map(part)]);
  running.unmount();
  running = null;
  await settle();
  for (const [part, before] of disk) {
    part.clear();
    for (const [key, value] of before) part.set(key, value);
  }
}

export async function restart() {
  await kill();
  await launch();
}

/** Opens the app on a phone of this user's own, where they signed in earlier. */
export async function launchAs(user) {
  if (running) {
    await kill();
    for (const part of [phone.storage, phone.keychain, phone.files]) part.reset();
  }
  const sessions = createSessions(createPlatform(process.env.EXPO_PUBLIC_API_URL));
  await sessions.signIn(user.email, fleet.backend.codeFor(user.email));
  sessions.stop();
  await launch();
}

export function goOffline() {
  fleet.link.inject({ kind: 'network' });
  return happens(() => phone.connection.set(false));
}

export function goOnline() {
  fleet.link.clearFaults();
  return happens(() => phone.connection.set(true));
}

export const nextPull = () => wait(PULL_EVERY_MS);

/** Keeps these calls in flight until the function that it returns is called. */
export function holdCalls(...calls) {
  let release;
  const until = new Promise((resolve) => (release = resolve));
  const end = fleet.link.inject({ kind: 'hold', until }, { calls });
  return () =>
    happens(() => {
      end();
      release();
    });
}

/** Keeps the next photo being shrunk until the function that it returns is called. */
export function holdPreparation() {
  const { ImageManipulator } = require('expo-image-manipulator');
  const { manipulate } = ImageManipulator;
  let release;
  const until = new Promise((resolve) => (release = resolve));
  ImageManipulator.manipulate = (uri) => {
    ImageManipulator.manipulate = manipulate;
    const context = manipulate(uri);
    const { renderAsync } = context;
    return Object.assign(context, { renderAsync: () => until.then(renderAsync) });
  };
  return () => happens(release);
}

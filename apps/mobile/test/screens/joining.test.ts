/** One build for any server. The stand-in answers at every address, so even a user's id is the same on each. */
import { appLink, nativeAppLink } from '@fleet-tyres/shared';
import { mapValues } from 'es-toolkit';
import { phone } from '../support/phone';
import {
  addDefect,
  addPhoto,
  addVehicle,
  alerts,
  badge,
  controls,
  field,
  fill,
  fleet,
  goOffline,
  goOnline,
  happens,
  headings,
  images,
  kill,
  launch,
  launchAs,
  restart,
  signIn,
  stored,
  tap,
  type,
  words,
} from './support';

const FIRST = process.env.EXPO_PUBLIC_API_URL;
const SECOND = 'https://other.example.com';

let requests;
const sentTo = (server) => requests.filter(({ address }) => address === server);
const tokensSentTo = (server) => sentTo(server).flatMap(({ token }) => token ?? []);
const follow = (server, email = null) => happens(() => phone.links.follow(nativeAppLink({ server, email })));

const platforms = require('../../src/storage/platform');
const { createPlatform } = platforms;
const recordingPlatform = (address) => {
  const platform = createPlatform(address);
  const connect = (accessToken, ...rest) =>
    mapValues(platform.connect(accessToken, ...rest), (call, name) => (input) => {
      requests.push({ address, name, input, token: accessToken() });
      return call(input);
    });
  return { ...platform, connect };
};

beforeEach(() => {
  requests = [];
  platforms.createPlatform = recordingPlatform;
  delete process.env.EXPO_PUBLIC_API_URL;
  addVehicle();
});

afterEach(() => {
  platforms.createPlatform = createPlatform;
  process.env.EXPO_PUBLIC_API_URL = FIRST;
});

async function join(server) {
  await follow(server);
  await tap('Connect');
  await signIn(fleet.inspector);
}

async function leaveReportUnsent() {
  await goOffline();
  await tap('Report defect', 'AB12CDE', 'Leaking valve', 'Take photo', 'Send');
}

it('takes a typed address once its host is confirmed, and remembers it', async () => {
  await launch();
  await fill('Server address', 'inspector@example.com');
  await tap('Continue');
  expect(alerts()).toEqual(['Enter an address, such as tyres.example.com']);

  await fill('Server address', 'flet.example.com');
  await tap('Continue', 'Connect', 'Use another server');
  await fill('Server address', ` ${appLink('HTTPS://Fleet.Example.com')} `);
  await tap('Continue');
  expect(words()).toEqual(expect.arrayContaining(['Connect to this server?', 'fleet.example.com']));
  await tap('Connect');
  await signIn(fleet.inspector);
  await restart();

  expect(headings()).toContain('Sample Inspector');
  expect(sentTo(FIRST)).toEqual(requests);
});

it("opens from an invitation's link on the code, in two taps", async () => {
  const { email } = fleet.inspector;
  phone.links.follow(nativeAppLink({ server: FIRST, email }));
  await launch();
  expect(requests).toEqual([]);
  await tap('Connect');
  await type(fleet.backend.codeFor(email));
  await tap('Sign in');
  expect(headings()).toContain('Sample Inspector');

  await tap('Account', 'Sign out');
  expect(controls()).toContain('Send code');
});

it('says whose phone it is when a colleague follows their invitation, and keeps that for after the sign-out', async () => {
  await launch();
  await join(FIRST);
  await follow(FIRST, fleet.fitter.email);
  expect(headings()).toEqual(['Sample Inspector is signed in here']);

  await tap('Continue', 'Account', 'Sign out');
  await type(fleet.backend.codeFor(fleet.fitter.email));
  await tap('Sign in');
  expect(headings()).toContain('Sample Fitter');
});

it('fetches a photo from the server that was joined', async () => {
  const id = await addPhoto();
  await addDefect(addVehicle('XY34ZAB'), { photoIds: [id] });
  await launch();
  await join(SECOND);
  await tap('Defects', 'XY34ZAB');
  expect(images()[0].props.source.uri).toContain(`${SECOND}/photos/${id}`);
});

it('sends nothing to the server of a link that is declined, and leaves the open form as it was', async () => {
  await launch();
  await join(FIRST);
  await tap('Report defect', 'AB12CDE');
  await fill(/^Description/, 'Down to the cords');
  await follow(SECOND);
  expect(controls()).toEqual(['Connect', 'Cancel']);
  await tap('Cancel');

  expect(field(/^Description/)).toHaveDisplayValue('Down to the cords');
  expect(sentTo(SECOND)).toEqual([]);
});

it("keeps one server's tokens, reports and photos from another, and still sends them to their own", async () => {
  await launch();
  await join(FIRST);
  await leaveReportUnsent();
  await follow(SECOND);
  await tap('Connect');
  await goOnline();
  await signIn(fleet.inspector);
  await restart();
  expect([badge(), stored().defects]).toEqual([0, []]);

  await happens(phone.background.wake);
  expect(stored().defects).toMatchObject([{ photoIds: { length: 1 }, pendingPhotoIds: [] }]);
  expect(sentTo(SECOND).filter(({ name }) => /addDefect|uploadPhoto/.test(name))).toEqual([]);
  expect(tokensSentTo(SECOND).filter((token) => tokensSentTo(FIRST).includes(token))).toEqual([]);

  await follow(FIRST);
  await tap('Connect');
  expect(headings()).toContain('Sample Inspector');
});

it('refuses a link to another server when the build fixes the address', async () => {
  process.env.EXPO_PUBLIC_API_URL = FIRST;
  await launch();
  expect(controls()).not.toContain('Use another server');
  await follow(SECOND);
  expect([alerts(), controls()]).toEqual([['This app works only with fleet.example.com'], ['Cancel']]);
});

describe('over release 1.0, which did not note its server', () => {
  let oldTokens;
  beforeEach(async () => {
    process.env.EXPO_PUBLIC_API_URL = FIRST;
    await launchAs(fleet.inspector);
    await leaveReportUnsent();
    await kill();
    phone.storage.values.delete('servers');
    oldTokens = JSON.parse(phone.keychain.items.get(`tokens.${fleet.inspector.id}`).value);
    await goOnline();
    requests = [];
  });

  it('a build with a fixed address sends what was waiting, with no sign-in', async () => {
    await launch();
    expect(stored().defects).toMatchObject([{ photoIds: { length: 1 }, pendingPhotoIds: [] }]);
  });

  it('a build for any server shows that work, and sends it after a sign-in but never with the old tokens', async () => {
    delete process.env.EXPO_PUBLIC_API_URL;
    await launch();
    await follow(SECOND);
    await tap('Connect');
    await follow(FIRST);
    await tap('Connect');
    expect([badge(), requests]).toEqual([2, []]);

    await tap('Sign in');
    await signIn(fleet.inspector);
    expect(stored().defects).toMatchObject([{ photoIds: { length: 1 }, pendingPhotoIds: [] }]);
    for (const token of Object.values(oldTokens)) expect(JSON.stringify(requests)).not.toContain(token);
  });
});

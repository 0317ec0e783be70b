/** The sync engine on the phone's own adapters, from the camera to the server. */
import { createStandIn } from '@fleet-tyres/server/stand-in';
import { pickPhotos } from '../../src/device/photos';
import { createPlatform } from '../../src/storage/platform';
import { createSessions } from '../../src/sync/sessions';
import { phone } from '../support/phone';

let backend, organisation, sessions;

async function launch() {
  sessions?.stop();
  sessions = createSessions({ ...createPlatform('https://fleet.example.com'), connect: backend.connect });
  await sessions.start();
  return sessions.state.get().workspace;
}

/** Leaves a defect with two photos waiting on a phone that has no signal. */
beforeEach(async () => {
  backend = createStandIn();
  ({ organisation } = backend.addOrganisation({}));
  const vehicle = backend.addVehicle(organisation.id, { registration: 'AB12CDE' });
  const { email } = backend.addUser(organisation.id, { role: 'inspector' });
  await launch();
  await sessions.signIn(email, backend.codeFor(email));
  const { workspace } = sessions.state.get();
  await workspace.syncNow();

  backend.inject({ kind: 'network' });
  phone.library.photos = Array(2).fill({ width: 3000, height: 4000 });
  const { uris } = await pickPhotos('library', 4);
  await workspace.reportDefect({
    id: workspace.newId(),
    vehicleId: vehicle.id,
    category: 'damage',
    severity: 'high',
    description: 'Cut',
    photoIds: await Promise.all(uris.map((uri) => workspace.keepPhoto(uri))),
  });
});

afterEach(() => sessions.stop());

async function restartWithSignal() {
  backend.clearFaults();
  const workspace = await launch();
  await workspace.syncNow();
  return workspace;
}

test('photos arrive after a purged cache and an update, and then leave the folder that iOS backs up', async () => {
  phone.files.purgeCache();
  phone.files.moveDocuments();
  const workspace = await restartWithSignal();
  const { defects, photoIds } = backend.stored(organisation.id);
  expect([defects.length, photoIds.length]).toEqual([1, 2]);
  await new Promise(setImmediate);
  expect(phone.files.kept()).toEqual([]);
  expect(await workspace.localPhotoUri(photoIds[0])).toMatch(/^file:\/\/\/cache\//);
});

test('a photo whose file is gone fails alone', async () => {
  phone.files.contents.delete(phone.files.kept()[0]);
  const workspace = await restartWithSignal();
  expect(backend.stored(organisation.id).photoIds).toHaveLength(1);
  expect(workspace.outbox.get()).toMatchObject([{ state: 'failed', canDiscard: true }]);
});

test('when Android loses its key, the outbox is kept and waits for sign-in', async () => {
  phone.keychain.reset();
  const workspace = await restartWithSignal();
  expect(workspace.status.get()).toMatchObject({ isPaused: true, unsent: 3 });
});

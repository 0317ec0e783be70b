import { expect } from 'vitest';
import { samplePhoto } from '../support/fleet';
import { defectsOf, test, waitForPhotos } from './fixtures';
import { phoneOn } from './phone';

const isApi = ({ pathname }) => !pathname.startsWith('/app/');

test('a report made with no signal survives a reload, and arrives with both photos', async ({
  fleet,
  openApp,
}) => {
  await fleet.addVehicle('AB12CDE');
  const phone = await openApp(await fleet.addPerson('inspector'));
  const context = phone.page.context();
  await phone.tap('Report defect');
  await phone.control('button', 'AB12CDE').waitFor();
  await context.setOffline(true);
  await phone.tap('AB12CDE');
  await phone.choose('Cut');
  await phone.addPhoto(await samplePhoto());
  await phone.addPhoto(await samplePhoto(600, 800));
  await phone.tap('Send');
  await phone.sees('Saved');

  // The page itself must load, as an installed app would, while the API stays out of reach.
  // The old page goes first, because a request that it starts while closing can slip past the block.
  await phone.page.goto('about:blank');
  await context.route(isApi, (route) => route.abort());
  await context.setOffline(false);
  await phone.page.goto('/app/');
  await phone.sees('Will send when online');
  await phone.sees('Not sent yet. Tell the workshop.');
  await phone.badge(3);
  await waitForPhotos(phone, 1);
  expect(await defectsOf(fleet)).toEqual([]);

  await context.setOffline(true);
  await phone.page.waitForFunction(() => !navigator.onLine);
  await context.unroute(isApi);
  await context.setOffline(false);
  await phone.badge(0);

  const fitter = await openApp(await fleet.addPerson('maintenance'));
  await fitter.open('AB12CDE');
  await waitForPhotos(fitter, 2);
  expect(await defectsOf(fleet)).toMatchObject([{ photoIds: { length: 2 }, pendingPhotoIds: [] }]);
});

test('a half-filled form comes back after a reload, with its text and photo', async ({ fleet, openApp }) => {
  await fleet.addVehicle('AB12CDE');
  const phone = await openApp(await fleet.addPerson('inspector'));
  await phone.tap('Report defect');
  await phone.tap('AB12CDE');
  await phone.fill('Description (optional)', 'Cords showing');
  await phone.choose('Cut');
  await phone.addPhoto(await samplePhoto());
  await phone.tap('Back');
  await phone.answer('Keep as draft');
  await phone.sees('Draft');

  await phone.page.reload();
  expect(await phone.field('Description (optional)').inputValue()).toBe('Cut in the tyre. Cords showing');
  await waitForPhotos(phone, 1);
  await phone.tap('Send');
  await expect.poll(() => defectsOf(fleet)).toMatchObject([{ photoIds: { length: 1 }, pendingPhotoIds: [] }]);
});

test('a second tab waits for the first, so that two never write the same records', async ({
  fleet,
  openApp,
}) => {
  const first = await openApp(fleet.manager);
  const second = phoneOn(await first.page.context().newPage());
  await second.page.goto('/app/');
  await second.sees('The app is open in another tab');
  await first.page.close();
  await second.badge(0);
  expect(await second.control('tab', 'Reports').count()).toBe(1);
});

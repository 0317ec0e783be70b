import { expect } from 'vitest';
import { expectCount, expectText } from '../support/checks';
import { samplePhoto } from '../support/fleet';
import { defectsOf, test, waitForPhotos } from './fixtures';

/** An inspector at the first tyre of a 6-tyre vehicle. */
async function atFirstTyre(fleet, openApp, options = {}) {
  await fleet.addVehicle('AB12CDE');
  const phone = await openApp(await fleet.addPerson('inspector'), options);
  await phone.tab('Vehicles');
  await phone.open('AB12CDE');
  await phone.tap('Start inspection');
  await phone.tap('Next');
  return phone;
}

const inspectionsOf = async ({ manager }) => (await manager.api.listInspections({ query: {} })).items;

test('Acceptance check 5: a failed tread raises a high tread defect', async ({ fleet, openApp }) => {
  const geolocation = { latitude: 52.4862, longitude: -1.8904, accuracy: 8 };
  const phone = await atFirstTyre(fleet, openApp, { permissions: ['geolocation'], geolocation });
  await phone.type('Inner (mm)', '1.2');
  await phone.type('Centre (mm)', '2,0');
  await phone.type('Outer (mm)', '2.1');
  await phone.sees('Fail');
  await phone.tap('Next');
  await phone.readHealthyTyres(5);
  await phone.sees('1 high defect will be raised');
  await phone.tap('Submit inspection');
  await phone.sees('Sent');

  expect(await inspectionsOf(fleet)).toMatchObject([{ worstStatus: 'fail', lat: 52.4862, lng: -1.8904 }]);
  expect(await defectsOf(fleet)).toMatchObject([
    { severity: 'high', category: 'tread', positionCode: 'A1-LO', automatic: true },
  ]);
});

test('Acceptance check 6: 700 kPa against 800 is advisory', async ({ fleet, openApp }) => {
  const phone = await atFirstTyre(fleet, openApp);
  await phone.toggle('Same for all three');
  await phone.fill('Tread (mm)', '5');
  await phone.fill('Pressure (kPa)', '700');
  await phone.sees('Advisory');
  await expectCount(phone.text('Pressure 700 kPa, 12.5% below the 800 kPa target'), 1);
});

test('Acceptance check 7: an offline inspection reaches the manager’s device', async ({ fleet, openApp }) => {
  const phone = await atFirstTyre(fleet, openApp);
  await phone.page.context().setOffline(true);
  await phone.addPhoto(await samplePhoto());
  await phone.readHealthyTyres(6);
  await phone.tap('Submit inspection');
  await phone.sees('Will send when online');
  await phone.tap('Done');
  await phone.tap('Back');
  await phone.tab('Today');
  await phone.badge(2);
  expect(await inspectionsOf(fleet)).toEqual([]);

  await phone.page.context().setOffline(false);
  await phone.badge(0);
  const manager = await openApp(fleet.manager);
  await manager.tab('Vehicles');
  await manager.open('AB12CDE');
  await manager.open('Sample Inspector · 6 of 6 measured');
  await waitForPhotos(manager, 1);
});

test('Acceptance check 8: with location denied, it is saved with no location', async ({ fleet, openApp }) => {
  const phone = await atFirstTyre(fleet, openApp, { permissions: [] });
  await phone.readHealthyTyres(6);
  await phone.tap('Submit inspection');
  await phone.sees('Sent');
  await phone.sees('no location');
  expect(await inspectionsOf(fleet)).toMatchObject([{ lat: null, lng: null }]);
});

test('Acceptance check 9: a resolve needs its note, and leaves three events', async ({ fleet, openApp }) => {
  await fleet.manager.raise(await fleet.addVehicle('AB12CDE'));
  const phone = await openApp(await fleet.addPerson('maintenance'));
  await phone.open('AB12CDE');
  await phone.tap('Acknowledge');
  await phone.tap('Resolve');
  await phone.answer('Mark as resolved');
  await phone.sees('Describe the repair in at least 5 characters');
  await phone.fill('Repair note', 'Tyre replaced');
  await phone.answer('Mark as resolved');

  const history = phone.page.getByRole('listitem');
  await expectText(history, /Raised by .* Acknowledged by .* Resolved by .* Tyre replaced/);
  await expectCount(history, 3);
  await expect.poll(() => defectsOf(fleet)).toMatchObject([{ status: 'resolved', events: { length: 3 } }]);
});

import { expect } from 'vitest';
import { expectText } from '../support/checks';
import { samplePhoto } from '../support/fleet';
import { defectsOf, test, waitForPhotos } from './fixtures';

test('an inspector reports with a photo, a fitter repairs it, and the inspector sees that', async ({
  fleet,
  openApp,
}) => {
  await fleet.addVehicle('AB12CDE');
  const inspector = await openApp(await fleet.addPerson('inspector'));
  await inspector.tap('Report defect');
  await inspector.tap('AB12CDE');
  await inspector.choose('Bulge');
  await inspector.tyre('A2-LI');
  await inspector.addPhoto(await samplePhoto());
  await inspector.tap('Send');
  await inspector.sees('Saved');
  await inspector.sees('Sent');
  await inspector.badge(0);
  expect(inspector.taps).toBe(6);

  const fitter = await openApp(await fleet.addPerson('maintenance'));
  await expectText(fitter.card('AB12CDE'), /AB12CDE A2-LI New Bulge Critical Open .*Do not drive/);
  await fitter.open('AB12CDE');
  await waitForPhotos(fitter, 1);
  await fitter.tap('Acknowledge');
  await fitter.tap('Resolve');
  await fitter.choose('Tyre replaced');
  await fitter.tap('Mark as resolved');
  await fitter.tap('Back');
  await fitter.sees('The queue is clear');
  await fitter.badge(0);

  await inspector.page.reload();
  await expectText(inspector.card('AB12CDE'), /Resolved by Sample Fitter/);
  await inspector.open('AB12CDE');
  await inspector.sees('Tyre replaced');
});

test('a defect takes four taps from Today, and three on a given tyre from Vehicle detail', async ({
  fleet,
  openApp,
}) => {
  await fleet.addVehicle('AB12CDE');
  const phone = await openApp(await fleet.addPerson('inspector'));
  await phone.tap('Report defect');
  await phone.tap('AB12CDE');
  await phone.choose('Flat');
  await phone.tap('Send');
  expect(phone.taps).toBe(4);
  await phone.tap('Dismiss');

  await phone.tab('Vehicles');
  await phone.open('6 positions');
  phone.taps = 0;
  await phone.tyre('A1-RO');
  await phone.choose('Cut');
  await phone.tap('Send');
  expect(phone.taps).toBe(3);

  await expect
    .poll(() => defectsOf(fleet))
    .toMatchObject([
      { category: 'pressure', severity: 'critical', positionCode: null },
      { category: 'damage', severity: 'critical', positionCode: 'A1-RO' },
    ]);
});

test('a healthy 10-tyre vehicle takes at most 25 taps besides the digits', async ({ fleet, openApp }) => {
  const vehicle = await fleet.addVehicle('AB12CDE', { layoutCode: '2-4-4' });
  const inspector = await fleet.addPerson('inspector');
  await fleet.schedule(vehicle, fleet.today, inspector);
  const phone = await openApp(inspector);
  await phone.open('AB12CDE');
  await phone.type('Odometer (km)', '120000');
  await phone.pressReturn();
  await phone.readHealthyTyres(10);
  await phone.tap('Submit inspection');
  await phone.sees('Sent');
  await phone.tap('Done');
  await phone.sees('Nothing scheduled');
  expect(phone.taps).toBeLessThanOrEqual(25);
  const stored = await inspector.api.getVehicle({ params: { id: vehicle.id } });
  expect(stored).toMatchObject({ odometerKm: 120000, lastInspection: { worstStatus: 'ok' } });
});

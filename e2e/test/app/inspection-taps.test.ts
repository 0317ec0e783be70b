import { expect } from 'vitest';
import { test } from './fixtures';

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

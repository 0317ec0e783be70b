import { expect } from 'vitest';
import { createFleet, samplePhoto } from '../support/fleet';
import { defectsOf, test as base, waitForPhotos } from './fixtures';
import { twinPhones } from './twin-phones';

const SMALL = { viewport: { width: 360, height: 640 } };

/** `prepare` fills each fleet, and gives the person who holds its phone. */
const test = base.extend('openTwins', ({ server, openApp }) => async (prepare) => {
  const photo = { name: 'tyre.jpg', mimeType: 'image/jpeg', buffer: await samplePhoto() };
  const fleets = await Promise.all([createFleet(server), createFleet(server)]);
  const phones = await Promise.all(fleets.map(async (fleet) => openApp(await prepare(fleet), SMALL)));
  for (const { page } of phones) page.on('filechooser', (chooser) => chooser.setFiles(photo));
  const twins = await twinPhones(...phones);
  return {
    ...twins,
    defects: () => defectsOf(fleets[1]),
  };
});

test('on the defect form and the Reject sheet, two taps do what one does', async ({ openTwins }) => {
  const { both, tap, tapChoices, expectAllTapped, defects } = await openTwins(async (fleet) => {
    for (const registration of ['AB12CDE', 'NN11NNN'])
      await fleet.addVehicle(registration, { layoutCode: '2-2' });
    return fleet.manager;
  });
  await tap('Report defect', 'Send', 'NN11NNN', 'Change');
  await both((phone) => phone.fill('Registration or fleet number', 'AB1'));
  await tap('Use AB1 (not listed)', 'Change');
  await both((phone) => phone.fill('Registration or fleet number', 'AB1'));
  await tap('AB12CDE', 'Take photo', 'Library');
  await tapChoices();
  await tap('Photo 1 of 2');
  await both((phone) => waitForPhotos(phone, 3));
  await tap('Tap the damage to ring it', 'Remove ring', 'Done', 'Photo 2 of 2', 'Close');
  await tap('Take photo', 'Remove photo 2', 'Remove photo 1');
  await tap('Back', 'Keep editing', 'Back', 'Close', 'Back', 'Keep as draft', /Defect report/, 'Send');
  await tap('Report defect', 'Cut', 'Back', 'Discard', /^Saved/, 'Reject');
  await tapChoices();
  await both((phone) => phone.fill('Details (optional)', 'Wrong vehicle'));
  await tap('Close', 'Reject', 'Reject defect', 'Lift “Do not drive”');

  expectAllTapped();
  expect(await defects()).toMatchObject([
    { status: 'rejected', positionCode: 'A2-RO', severity: 'critical', photoIds: { length: 1 } },
  ]);
});

test('in an inspection, two taps do what one does', async ({ openTwins }) => {
  const { both, tap, tapChoices, expectAllTapped } = await openTwins(async (fleet) => {
    const vehicle = await fleet.addVehicle('AB12CDE', { layoutCode: '2-2' });
    await fleet.manager.inspect(vehicle, {}, { odometerKm: 5000 });
    return fleet.manager;
  });
  await both((phone) => phone.tab('Vehicles'));
  await tap(/AB12CDE/, 'Start inspection');
  await both((phone) => phone.fill('Odometer (km)', '500'));
  await tap('Next', 'Correct it', 'Next', 'It is right', 'Same for all three');
  await both((phone) => phone.fill('Tread (mm)', '12').then(() => phone.fill('Pressure (kPa)', '110')));
  await tap('Next', 'New tyre', 'Next', /^Use 110/);
  await tapChoices('Same for all three', 'Defect');
  await tap('kPa', 'Take photo', 'Library');
  await tap('Defect', 'Back', 'Discard', 'Next', 'Previous', 'Go to a tyre', /^A2-LO/);
  await both((phone) => phone.readHealthyTyres(2).then(() => phone.type('Tread (mm)', '8')));
  await tap('Back', 'Discard', 'Keep editing', 'Back', 'Report it now');
  await tap('Dismiss', 'Resume inspection', 'Finish', 'Submit inspection', 'Done');

  expectAllTapped();
});

test('on a fitter’s action sheets, two taps do what one does', async ({ openTwins }) => {
  const { tap, tapChoices, expectAllTapped, defects } = await openTwins(async (fleet) => {
    const vehicle = await fleet.addVehicle('AB12CDE', { layoutCode: '2-2' });
    await fleet.manager.raise(vehicle, { severity: 'critical' });
    return fleet.addPerson('maintenance');
  });
  async function useSheet(opener, ...buttons) {
    await tap(opener);
    await tapChoices();
    await tap(...buttons);
  }
  await tap(/AB12CDE/);
  await useSheet('Assign', 'Save');
  await useSheet('Mark as waiting', 'Save');
  await useSheet('Correct', 'Choose another vehicle', 'Cancel', 'High', 'Save correction');
  await tap('Keep editing', 'Save correction', 'Lift “Do not drive”');
  await useSheet('Add note', 'Discard', 'Discard draft');
  await useSheet('Add note', 'Library', 'Save note');
  await useSheet('Acknowledge and resolve', 'Take photo', 'Close');
  await tap('Acknowledge and resolve', 'Mark as resolved');
  await useSheet('Reopen', 'Reopen defect', 'Acknowledge');

  expectAllTapped();
  const [{ events }] = await defects();
  expect(events.map(({ action, photoIds }) => `${action} ${photoIds.length}`).slice(1)).toEqual([
    'assign 0',
    'wait 0',
    'amend 0',
    'note 1',
    'acknowledge 0',
    'resolve 1',
    'reopen 0',
    'acknowledge 0',
  ]);
});

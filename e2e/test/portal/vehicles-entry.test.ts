import { addDays, positionsWith } from '@fleet-tyres/shared';
import { expect } from 'vitest';
import { expectAccessible, expectText, pdfOf, printedHtml, textOfPdf } from '../support/checks';
import { test } from '../support/fixtures';
import { button, choose, confirm, dialog, field, rows } from './controls';

test('a manager adds, edits and restores a vehicle', async ({ fleet, openPortal }) => {
  const { api } = fleet.manager;
  const page = await openPortal(fleet.manager, '/vehicles');
  await button(page, 'Add vehicle').click();
  const adding = dialog(page, 'Add vehicle');
  await field(adding, 'Registration').fill('ab12 cde');
  await field(adding, 'Van').check();
  await expectText(adding, '2-axle 4-tyre');
  await field(adding, 'Axle 2 target pressure (kPa)').fill('65');
  await button(adding, 'Save').click();
  await expectText(adding, '65: That is too low for a tyre');
  await expectAccessible(page);
  await field(adding, 'Axle 2 target pressure (kPa)').fill('480');
  await confirm(adding, 'Save');
  const [vehicle] = (await api.vehicleFeed({ query: {} })).items;
  expect(vehicle).toMatchObject({ registration: 'AB12 CDE', positions: positionsWith('2-2', [350, 480]) });

  await rows(page).click();
  await button(page, 'Edit vehicle').click();
  const editing = dialog(page, 'Edit vehicle');
  await field(editing, 'Fleet number (optional)').fill('007');
  const positions = positionsWith('2-2', [900, 480]);
  await api.updateVehicle({
    params: vehicle,
    body: { positions, updatedAt: new Date().toISOString(), baseUpdatedAt: vehicle.updatedAt },
  });
  await confirm(editing, 'Save');
  expect(await api.getVehicle({ params: vehicle })).toMatchObject({ fleetNumber: '007', positions });

  await fleet.manager.inspect(vehicle);
  await api.removeVehicle({ params: vehicle });
  await button(dialog(page, 'AB12 CDE'), 'Close').click();
  await button(page, 'Add vehicle').click();
  await field(adding, 'Registration').fill('AB12CDE');
  await button(adding, 'Save').click();
  await button(page, 'Restore it').click();
  await adding.waitFor({ state: 'detached' });
  expect(await api.getVehicle({ params: vehicle })).toMatchObject({ archived: false, fleetNumber: '007' });
});

test('a fleet list is previewed, its headings corrected, and imported', async ({ fleet, openPortal }) => {
  const page = await openPortal(fleet.manager, '/vehicles');
  await button(page, 'Import vehicles').click();
  const form = dialog(page, 'Import vehicles');
  const download = page.waitForEvent('download');
  await form.getByRole('link', { name: 'Download a template' }).click();
  expect((await download).suggestedFilename()).toBe('fleet-list.csv');

  const buffer = Buffer.from(
    'Kenteken;Fleet no;Type;Make\nsa11 mpl;007;Tractor;\nSA22MPL;;;\nSA33MPL;;Boat;',
  );
  await form.locator('input[type=file]').setInputFiles({ name: 'list.csv', mimeType: 'text/csv', buffer });
  await expectText(form, 'No column of registrations was found');
  await choose(form, 'Registration', 'Kenteken');
  await choose(form.getByRole('region', { name: 'For rows that lack them' }), 'Type', 'Van');
  await expectText(
    form,
    /Not read: Make .* 2 vehicles will be added .* 4 Type “Boat”.* SA22MPL — Van, 2-axle 4-tyre 350 \/ 450/,
  );
  await expectAccessible(page);
  expect((await fleet.manager.api.vehicleFeed({ query: {} })).items).toEqual([]);

  // The reply is held back, so that the progress can be seen.
  await page.route('**/vehicles/import', async (route) => {
    await form.getByRole('progressbar').waitFor();
    await route.continue();
  });
  await button(form, 'Import').dblclick();
  await expectText(form, '2 vehicles were added');
  await confirm(form, 'Done');
  await expectText(rows(page), /SA11 MPL 007 · Tractor.* SA22MPL Van/);
});

test('a vehicle’s history is printed for 15 months, or between two dates', async ({ fleet, openPortal }) => {
  const [inspector, fitter] = [await fleet.addPerson('inspector'), await fleet.addPerson('maintenance')];
  const vehicle = await fleet.addVehicle('AB12CDE');
  const daysAgo = (days) => ({ finishedAt: `${addDays(fleet.today, -days)}T12:00:00Z` });
  await inspector.inspect(vehicle, { 'A1-LO': { treadMm: [4.4, 5, 5] } }, daysAgo(300));
  const { readings } = await inspector.inspect(vehicle, { 'A1-LO': { treadMm: [1.2, 2, 2.1] } }, daysAgo(3));
  const defect = await fitter.act({ id: readings[0].defectId, revision: 0 }, 'acknowledge');
  await fitter.act(defect, 'resolve', {
    note: 'New <b>tyre</b> on',
    repair: { outcome: 'replaced', treadMm: 14 },
  });

  const page = await openPortal(fleet.manager, `/vehicles/${vehicle.id}`);
  await expectText(rows(dialog(page, 'AB12CDE')), /^A1-LO Axle 1, left 14\.0.* OK Replaced/);
  const form = dialog(page, 'Print the history');
  await button(page, 'Print history').click();
  await confirm(form, 'Print');
  const text = textOfPdf(await pdfOf(page, await printedHtml(page)));
  for (const phrase of [
    '4.4/5.0/5.0 mm',
    '1.2/2.0/2.1 mm',
    defect.reference,
    'Tyre replaced',
    '<b>tyre</b>',
    'Sample Inspector',
    'Sample Fitter',
  ])
    expect(text).toContain(phrase);

  await button(page, 'Print history').click();
  await field(form, 'To').fill(addDays(fleet.today, -30));
  await field(form, 'To').blur();
  await confirm(form, 'Print');
  const earlier = await printedHtml(page);
  expect(earlier).toContain('4.4/5.0/5.0 mm');
  expect(earlier).not.toContain(defect.reference);
});

import { expect } from 'vitest';
import { expectCount, expectText, pdfOf, printedHtml, textOfPdf } from '../support/checks';
import { test } from './fixtures';

async function addVehicle(phone, registration) {
  await phone.tab('Vehicles');
  await phone.tap('Add vehicle');
  await phone.fill('Registration', registration);
  await phone.choose('2-axle 6-tyre (2-4)');
  await phone.tap('Save');
}

/** Four schedules due this month, three of them done. */
async function openMonthWithOneMissed(fleet, openApp) {
  for (const registration of ['DONE1', 'DONE2', 'DONE3', 'MISSED']) {
    const vehicle = await fleet.addVehicle(registration);
    await fleet.schedule(vehicle, fleet.today);
    if (registration !== 'MISSED') await fleet.manager.inspect(vehicle);
  }
  const phone = await openApp(fleet.manager);
  await phone.tab('Reports');
  return phone;
}

test('Acceptance check 1: a fresh account is asked for its first vehicle', async ({ fleet, openApp }) => {
  const phone = await openApp(fleet.manager);
  await phone.tab('Vehicles');
  await expectCount(phone.text('Add your first vehicle'), 1);
});

test('Acceptance check 2: a vehicle is listed in capitals with its positions', async ({ fleet, openApp }) => {
  const phone = await openApp(fleet.manager);
  await addVehicle(phone, 'ab12cde');
  await expectText(phone.card('AB12CDE'), /6 positions/);
  await expect
    .poll(async () => (await fleet.manager.api.vehicleFeed({ query: {} })).items)
    .toMatchObject([{ registration: 'AB12CDE', positions: { length: 6 } }]);
});

test('Acceptance check 3: a registration cannot be used twice', async ({ fleet, openApp }) => {
  await fleet.addVehicle('AB12CDE');
  const phone = await openApp(fleet.manager);
  await phone.tab('Vehicles');
  await phone.sees('AB12CDE');
  await addVehicle(phone, 'ab12 cde');
  await expectCount(phone.text('Registration already used'), 1);
});

test('Acceptance check 4: a scheduled inspection is on the inspector’s Today', async ({ fleet, openApp }) => {
  await fleet.addVehicle('AB12CDE');
  const inspector = await fleet.addPerson('inspector');
  const manager = await openApp(fleet.manager);
  await manager.tab('Vehicles');
  await manager.open('AB12CDE');
  await manager.tap('Schedule');
  await manager.choose('Today');
  await manager.choose('Sample Inspector');
  await manager.tap('Save');
  await manager.sees('Next scheduled');
  await manager.tap('Back');
  await manager.tab('Today');
  await manager.badge(0);

  await expectText((await openApp(inspector)).card('AB12CDE'), /Due today/);
});

test('Acceptance check 10: three of four is 75.0%, and the fourth is overlooked', async ({
  fleet,
  openApp,
}) => {
  const phone = await openMonthWithOneMissed(fleet, openApp);
  await phone.sees('75.0%');
  await phone.sees('Overlooked vehicles (1)');
  await expectText(phone.card('No inspection in the month'), /^MISSED /);
});

test('Acceptance check 11: the exported PDF holds the month’s figures', async ({ fleet, openApp }) => {
  const phone = await openMonthWithOneMissed(fleet, openApp);
  await phone.tap('Export PDF');
  const text = textOfPdf(await pdfOf(phone.page, await printedHtml(phone.page)));
  for (const figure of ['75.0%', '3 of 4', 'MISSED', 'Sample Haulage']) expect(text).toContain(figure);
});

test('Acceptance check 12: a deletion request is pending and cannot be repeated', async ({
  fleet,
  openApp,
}) => {
  const phone = await openApp(await fleet.addPerson('inspector'));
  await phone.tab('Account');
  await phone.tap('Request data deletion');
  await phone.answer('Request deletion');
  await phone.sees('Request pending');
  expect(await phone.control('button', 'Request data deletion').isDisabled()).toBe(true);
  await expect
    .poll(async () => (await fleet.manager.api.listDeletionRequests({ query: {} })).items)
    .toMatchObject([{ userName: 'Sample Inspector', status: 'pending' }]);
});

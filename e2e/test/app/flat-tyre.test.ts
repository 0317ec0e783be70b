/* eslint-disable no-empty-pattern -- Vitest reads a fixture's needs from this pattern, even when it has none. */
import { expect } from 'vitest';
import { openMailServer } from '../../../apps/server/test/support/smtp';
import { button, choose, confirm, dialog, rows } from '../portal/controls';
import { expectCount, expectText } from '../support/checks';
import { samplePhoto } from '../support/fleet';
import { defectsOf, test as base, waitForPhotos } from './fixtures';

let mail;

const test = base.extend('serverSettings', { scope: 'file' }, async ({}, { onCleanup }) => {
  mail = await openMailServer();
  onCleanup(mail.stop);
  return mail.environment;
});

const alertsTo = ({ email }) =>
  mail.inbox.filter(({ to, subject }) => to.includes(email) && subject.includes('AB12CDE'));

test('a flat tyre goes from the roadside report to a green tyre', async ({ fleet, openApp, openPortal }) => {
  const { manager } = fleet;
  const [vehicle, inspector, fitter] = await Promise.all([
    fleet.addVehicle('AB12CDE', { fleetNumber: 'T-407' }),
    fleet.addPerson('inspector', { phone: '07700 900123' }),
    fleet.addPerson('maintenance'),
  ]);
  await manager.inspect(vehicle);
  const [roadside, workshop, portal] = await Promise.all([
    openApp(inspector, { permissions: ['geolocation'], geolocation: { latitude: 52.5, longitude: -1.9 } }),
    openApp(fitter),
    openPortal(manager, '/defects'),
  ]);
  await workshop.sees('The queue is clear');
  await workshop.tab('Account');

  await roadside.tap('Report defect');
  await roadside.open('AB12CDE');
  await roadside.choose('Flat');
  await roadside.tyre('A2-LO');
  await roadside.addPhoto(await samplePhoto());
  await roadside.tap('Send');

  await workshop.sees('Critical defect on AB12CDE');
  await expectText(workshop.control('tab', '1 Today'), '1');
  await expect.poll(() => portal.title()).toBe('(1) Defects · Fleet Tyres');
  const [defect] = await defectsOf(fleet);

  await rows(portal).click();
  await button(portal, 'Correct').click();
  const correction = dialog(portal, 'Correct');
  await choose(correction, 'Tyre', 'A2-LI');
  await correction.getByLabel('Reported wrongly').check();
  await confirm(correction, 'Correct');
  await button(portal, 'Assign').click();
  await dialog(portal, 'Assign').getByLabel('Sample Fitter').check();
  await confirm(dialog(portal, 'Assign'), 'Assign');

  await workshop.open('Critical defect on AB12CDE');
  await waitForPhotos(workshop, 1);
  await workshop.sees('With Sample Fitter');
  await workshop.sees('Tyre changed from A2-LO to A2-LI');
  await workshop.sees('Call Sample Inspector on 07700 900123');
  await workshop.tap('Acknowledge');
  await workshop.tap('Mark as waiting');
  await workshop.choose('Waiting for parts');
  await workshop.answer('Save');
  await expectText(rows(portal), /Do not drive T-407 .* With Sample Fitter Waiting for parts/);
  await expect.poll(() => portal.title()).toBe('Defects · Fleet Tyres');

  await workshop.page.context().setOffline(true);
  await workshop.tap('Resolve');
  await workshop.choose('Tyre replaced');
  await workshop.fill('Tread now (mm)', '14,5');
  await workshop.fill('Pressure now (kPa)', '800');
  await workshop.tap('Mark as resolved');
  await workshop.sees('“Do not drive” stays until the server has confirmed your change.');
  await workshop.tap('Open vehicle');
  await workshop.sees('Do not drive');

  await workshop.page.context().setOffline(false);
  await expectCount(workshop.text('Do not drive'), 0);
  await workshop.page.getByLabel(/^A2-LI, .*, OK/).waitFor();
  await expectText(dialog(portal, defect.reference), /Resolved .* Taken off at 8\.0 mm Tread now 14\.5 mm/);
  await expectCount(portal.getByText('Do not drive'), 0);
  await expectText(roadside.card('Flat'), 'Resolved by Sample Fitter');
  const report = await manager.api.monthReport({ query: { ym: fleet.today.slice(0, 7) } });
  expect(report).toMatchObject({ defectsRaised: 1, defectsResolved: 1, esg: { earlyRemovals: 1 } });

  const alert = { subject: expect.stringMatching(/Critical defect on AB12CDE.*Flat/) };
  const lifted = { subject: expect.stringContaining('“Do not drive” lifted from AB12CDE') };
  await expect
    .poll(() => [fitter, manager, inspector].map(alertsTo))
    .toMatchObject([[alert], [alert, lifted], [lifted]]);
  for (const fact of ['T-407', 'Main depot', '52.50000, -1.90000'])
    expect(alertsTo(fitter)[0].body).toContain(fact);
});

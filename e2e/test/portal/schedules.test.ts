import { addDays } from '@fleet-tyres/shared';
import { expect } from 'vitest';
import { expectAccessible, expectCount, expectText } from '../support/checks';
import { test } from '../support/fixtures';
import { button, choose, confirm, dialog, field, loseReply, openTab, rows } from './controls';

const openSchedules = async ({ manager }) =>
  (await manager.api.searchSchedules({ query: { view: 'open' } })).items;

test('a manager schedules a whole depot and sees its progress', async ({ fleet, openPortal }) => {
  const inspector = await fleet.addPerson('inspector');
  const [first] = [await fleet.addVehicle('AB12CDE'), await fleet.addVehicle('XY99ZZZ')];
  const page = await openPortal(fleet.manager, '/schedules');
  await expectText(page.getByRole('main'), /No inspections were due .* Nothing scheduled/);

  await button(page, 'Schedule inspections').click();
  const form = dialog(page, 'Schedule inspections');
  const repeat = field(form, 'Repeat every (days, optional)');
  await repeat.fill('soon');
  await button(form, 'Schedule').click();
  await expectText(form, /Choose a vehicle .* Choose who will inspect .* Repeat every 1 to 730 days/);
  await expectAccessible(page);
  await choose(form, 'Vehicles', 'AB12CDE');
  await choose(form, 'Add a whole depot', 'Main depot');
  await choose(form, 'Assigned to', 'Sample Inspector');
  await repeat.fill(' 56 ');
  await confirm(form, 'Schedule');

  await expectCount(rows(page), 2);
  await expectText(rows(page), 'Open Every 56 days Sample Inspector');
  const planned = { dueDate: fleet.today, assigneeId: inspector.id, repeatDays: 56 };
  expect(await openSchedules(fleet)).toMatchObject([planned, planned]);

  await inspector.inspect(first);
  await fleet.addVehicle('NE11NEW');
  await page.goto('/portal/schedules?view=done');
  await expectText(
    page.getByRole('main'),
    /1 of 2 scheduled inspections completed 50\.0% .* AB12CDE .* Done/,
  );

  await openTab(page, 'Open');
  await button(page, 'Schedule inspections').click();
  await choose(form, 'Add a whole depot', 'Main depot');
  await choose(form, 'Assigned to', 'Sample Manager');
  await repeat.fill('56');
  await expectText(form, '2 vehicles are already scheduled. Only 1 will be added.');
  await confirm(form, 'Schedule');
  await expectCount(rows(page), 3);

  await choose(page, 'Assignee', 'Sample Inspector');
  await expectCount(rows(page), 2);
  await button(page, 'Select all').click();
  await button(page, 'Cancel 2 selected').click();
  await confirm(dialog(page, 'Cancel 2 inspections?'), 'Cancel inspections');
  expect(await openSchedules(fleet)).toMatchObject([{ registration: 'NE11NEW' }]);
});

test('a past date is questioned, and can be corrected after a lost reply', async ({ fleet, openPortal }) => {
  await fleet.addVehicle('AB12CDE');
  const page = await openPortal(fleet.manager, '/schedules');
  await button(page, 'Schedule inspections').click();
  const form = dialog(page, 'Schedule inspections');
  await choose(form, 'Vehicles', 'AB12CDE');
  await field(form, 'Due date').clear();
  await button(form, 'Schedule').click();
  await expectText(form, 'Enter a real date');
  await field(form, 'Due date').fill('2009-05-04');
  await choose(form, 'Assigned to', 'Sample Manager');
  await button(form, 'Schedule').click();
  await confirm(dialog(page, '4 May 2009 is in the past'), 'Keep editing');
  await field(form, 'Due date').fill('2099-04-05');
  await loseReply(form, 'Schedule', '/schedules');
  await field(form, 'Due date').fill('2099-05-04');
  await confirm(form, 'Schedule');
  expect(await openSchedules(fleet)).toMatchObject([{ dueDate: '2099-05-04', repeatDays: null }]);
});

test('a manager reassigns and cancels, and an inspector only looks', async ({ fleet, openPortal }) => {
  const inspector = await fleet.addPerson('inspector');
  await fleet.schedule(await fleet.addVehicle('AB12CDE'), addDays(fleet.today, -2), fleet.manager, {
    repeatDays: 7,
  });
  const page = await openPortal(fleet.manager, '/schedules');
  await button(page, 'Reassign: AB12CDE').click();
  await choose(dialog(page, 'Reassign'), 'Assigned to', 'Sample Inspector');
  await confirm(dialog(page, 'Reassign'), 'Reassign');
  await expectText(rows(page), 'Overdue Every 7 days Sample Inspector');

  const inspectors = await openPortal(inspector, '/schedules');
  await expectText(rows(inspectors), /Sample Inspector$/);
  await expectCount(button(inspectors, 'Schedule inspections'), 0);

  await button(page, 'Cancel: AB12CDE').click();
  const question = dialog(page, 'Cancel the inspection of AB12CDE?');
  await expectText(question, /still counts against compliance.* ends its repeats/);
  await confirm(question, 'Cancel inspection');
  await openTab(page, 'Cancelled or missed');
  await expectText(rows(page), /AB12CDE .* Cancelled/);
  expect(await openSchedules(fleet)).toEqual([]);
});

test('the overview counts what needs attention, and each count leads to its list', async ({
  fleet,
  openPortal,
}) => {
  const [late, due] = [await fleet.addVehicle('AB12CDE'), await fleet.addVehicle('XY99ZZZ')];
  await fleet.schedule(late, addDays(fleet.today, -1));
  await fleet.schedule(due, fleet.today);
  const page = await openPortal(fleet.manager);
  await expectText(page.getByRole('main'), /Overdue 1 Due this week 1 .* Critical 0 High 0 Medium 0 Low 0/);
  for (const severity of ['critical', 'low', 'low']) await fleet.manager.raise(late, { severity });

  await page.getByRole('link', { name: 'Low 2' }).click();
  await expectCount(rows(page), 2);
  await page.goBack();
  await page.getByRole('link', { name: 'Overdue 1' }).click();
  await expectText(rows(page), /^AB12CDE Do not drive .* Overdue/);
  await expectCount(rows(page), 1);
});

import { randomUUID } from 'node:crypto';
import {
  addDefect,
  addInspection,
  addVehicle,
  asUser,
  control,
  controls,
  day,
  fact,
  fleet,
  goOffline,
  goOnline,
  launchAs,
  page,
  resolveDefect,
  tap,
  words,
} from './support';

it('shows the month’s defects, time to resolve and ESG figures, and steps back a month', async () => {
  const vehicle = addVehicle('AB12CDE', { layoutCode: '2-2' });
  await resolveDefect(await addDefect(vehicle, { raisedAt: `${day(-2)}T10:00:00Z` }));
  await addInspection(vehicle, {
    tyres: { 'A1-LO': { pressureKpa: 700 }, 'A1-RO': { pressureKpa: 640 }, 'A2-LO': { removed: true } },
  });
  await launchAs(fleet.manager);
  await tap('Reports');

  expect(fact('Compliance')).toBe('—');
  expect(['Defects raised', 'Defects resolved', 'Mean time to resolve'].map(fact)).toEqual([
    '1',
    '1',
    '48.0 h',
  ]);
  expect(fact('Early removals')).toMatch(/^1\b/);
  expect(fact('Under-inflated readings')).toMatch(/^50\.0%/);
  expect(fact('Fuel waste, summed (estimate)')).toMatch(/^3\.3%/);
  expect(control('Next month')).toBeDisabled();

  await tap('Previous month');
  expect(words()).toContain('February 2027');
  expect(fact('Defects raised')).toBe('0');
});

it('lists the e-mail schedules, read-only', async () => {
  const recipients = ['one@example.com', 'two@example.com'];
  await asUser(fleet.manager).addEmailSchedule({
    body: { id: randomUUID(), name: 'Month end', frequency: 'monthly', recipients },
  });
  await launchAs(fleet.manager);
  await tap('Reports');

  expect(fact('Month end')).toBe('Monthly, 2 recipients');
  expect(controls().join()).not.toContain('Month end');
});

it('has fresh figures each time that it is opened', async () => {
  const vehicle = addVehicle();
  await launchAs(fleet.manager);
  await tap('Reports', 'Today');
  await addDefect(vehicle);
  await tap('Reports');

  expect(fact('Defects raised')).toBe('1');
});

it('says offline that it needs a connection, with no stale figures, and loads on reconnecting', async () => {
  await launchAs(fleet.manager);
  await tap('Reports', 'Today');
  await goOffline();
  await tap('Reports');
  expect(words()).toContain('This needs a connection.');
  expect(words()).not.toContain('Compliance');
  expect(controls()).not.toContain('Export PDF');

  await goOnline();
  expect(words()).toContain('Compliance');
});

it.each([
  ['our own', { kind: 'refused', status: 500, code: 'internal' }, 'The server could not complete this.'],
  ['a proxy’s', { kind: 'foreign', status: 500 }, undefined],
])('reads %s 500 as the server’s fault, and offers Retry', async (_, problem, message) => {
  await launchAs(fleet.manager);
  const lift = fleet.link.inject({ kind: 'problem', problem, message }, { calls: ['monthReport'] });
  await tap('Reports');
  expect(page()).toMatch(/server/i);
  expect(page()).not.toMatch(/connection|reach/);

  lift();
  await tap('Retry');
  expect(words()).toContain('Compliance');
});

/** The fixture is a phone as the first release left it. Add another for a new format, and never edit this one. */
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { createYard } from './support/yard';

const stored = JSON.parse(readFileSync(new URL('fixtures/format-v1.json', import.meta.url), 'utf8'));

test('a phone in format v1 opens offline with every kind of record, and none is set aside', async () => {
  const phone = createYard().newPhone();
  for (const [key, value] of Object.entries(stored)) phone.platform.records.set(key, JSON.stringify(value));
  phone.goOffline();
  await phone.relaunch();
  const { app } = phone;

  expect(app.outbox.get().map(({ title }) => title)).toEqual([
    'Defect on AB12CDE',
    'Photo of AB12CDE',
    'Note on AB12CDE',
    'Inspection of SPARE1',
    'New vehicle NEW1',
    'Changes to AB12CDE',
    'Removal of SPARE1',
    '1 scheduled inspection',
    'Data deletion request',
  ]);
  expect(
    app.drafts
      .get()
      .map(({ kind }) => kind)
      .sort(),
  ).toEqual(['action', 'defect', 'inspection']);
  expect(app.notices.get()).toMatchObject([{ kind: 'tooLate' }]);
  expect(app.preferences.get().isLockOn).toBe(true);
  expect(app.me.get().user.email).toBe('manager@example.com');
  const lists = [
    app.vehicles,
    app.defects,
    app.schedules,
    app.inspections,
    app.users,
    app.depots,
    app.recentVehicles,
  ];
  expect(lists.map((list) => list.get().length)).toEqual([3, 3, 2, 2, 3, 1, 2]);
});

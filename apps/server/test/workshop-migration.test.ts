/** Histories of the first release that its stored sample lacks. */
import { randomUUID } from 'node:crypto';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { MIGRATIONS } from '../src/db/migrations';

const AT = '2026-11-02T09:00:00.000Z';

/** An acknowledged cut, which an inspection then found with these words. */
async function migrated(note: string, { removed = 0, ...fields } = {}) {
  const database = new Sqlite(':memory:');
  database.pragma('foreign_keys = OFF');
  const db = new Kysely({ dialect: new SqliteDialect({ database }) });
  onTestFinished(() => db.destroy());
  await MIGRATIONS['0001-first'].up(db);

  const id = randomUUID();
  const insert = (table, row) =>
    db
      .insertInto(table)
      .values({ id, orgId: id, ...row })
      .execute();
  await insert('users', {
    id: 'fitter',
    name: 'Sample Fitter',
    role: 'maintenance',
    depotIds: '[]',
    removed,
  });
  await insert('defects', {
    ...{ vehicleId: id, automatic: 0, category: 'damage', priority: 0, description: 'Cut in the tyre' },
    ...{ photoIds: '[]', status: 'acknowledged', revision: 0, raisedBy: id, raisedAt: AT, seq: 1, ...fields },
  });
  const event = { defectId: id, at: AT, userId: 'fitter', photoIds: '[]', revision: 0, applied: 1 };
  await insert('defect_events', { ...event, ordinal: 1, action: 'acknowledge' });
  await insert('defect_events', { ...event, ordinal: 2, action: 'seen_again', note });

  await MIGRATIONS['0002-workshop'].up(db);
  const { revision, assigneeId, details } = database
    .prepare(
      'select defects.revision, defects.assigneeId, details from defects, defect_events where ordinal = 2',
    )
    .get();
  return { revision, assigneeId, worsened: JSON.parse(details).worsened };
}

it.each([
  ['a bulge starts a revision, so that a queued repair of the cut does not close it', 'Bulge.', {}, 1, true],
  ['a bulge that raised the severity had started one already', 'Bulge.', { revision: 1 }, 1, true],
  ['the same cut starts none', 'Cut.', {}, 0, undefined],
  ['a resolved defect is left as it was', 'Bulge.', { status: 'resolved' }, 0, undefined],
])('%s', async (_, note, fields, revision, worsened) => {
  expect(await migrated(note, fields)).toMatchObject({ revision, worsened });
});

it('gives a defect to the fitter who acknowledged it, unless they have left', async () => {
  expect((await migrated('Cut.')).assigneeId).toBe('fitter');
  expect((await migrated('Cut.', { removed: 1 })).assigneeId).toBeNull();
});

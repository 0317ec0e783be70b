/** What is put right after a restore, across every organisation. */
import type { Database, Queries } from '../database';
import { fromJson, type Tables } from '../tables';
import { PRIORITY } from './mail';

const PHOTOS_AT_ONCE = 5000;

export async function* everyPhoto(database: Database): AsyncGenerator<Tables['photos']> {
  const pageAfter = (id: string) =>
    database.read((db) =>
      db.selectFrom('photos').selectAll().where('id', '>', id).orderBy('id').limit(PHOTOS_AT_ONCE).execute(),
    );
  for (let page = await pageAfter(''); page.length > 0; page = await pageAfter(page.at(-1)?.id ?? '')) {
    yield* page;
  }
}

export const everyManager = (db: Queries): Promise<Pick<Tables['users'], 'orgId' | 'email'>[]> =>
  db
    .selectFrom('users')
    .select(['orgId', 'email'])
    .where('role', '=', 'manager')
    .where('removed', '=', 0)
    .execute();

export async function forgetSignIns(db: Queries): Promise<void> {
  await db.deleteFrom('tokens').execute();
  await db.deleteFrom('codes').execute();
  await db.deleteFrom('mail').where('priority', '=', PRIORITY.code).execute();
}

/** Makes defects wait for the missing photos, and for no other photo that once arrived. */
export async function awaitAgain(db: Queries, missing: ReadonlySet<string>): Promise<void> {
  await db
    .deleteFrom('awaited_photos')
    .where('photoId', 'in', db.selectFrom('photos').select('id'))
    .execute();
  if (missing.size === 0) return;
  const holders = await db
    .selectFrom('defect_events')
    .select(['defectId', 'photoIds'])
    .where('photoIds', '<>', '[]')
    .union(db.selectFrom('defects').select(['id as defectId', 'photoIds']).where('photoIds', '<>', '[]'))
    .execute();
  for (const { defectId, photoIds } of holders) {
    for (const photoId of fromJson(photoIds).filter((id) => missing.has(id))) {
      await db
        .insertInto('awaited_photos')
        .values({ defectId, photoId, withdrawn: 0 })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
  }
}

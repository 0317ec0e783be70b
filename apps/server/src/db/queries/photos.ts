import type { Queries } from '../database';
import { insertInto, prepared } from '../prepared';
import type { Tables } from '../tables';

export type PhotoRow = Tables['photos'];

const photosWithId = prepared((db, { id }: { id: string }) =>
  db.selectFrom('photos').selectAll().where('id', '=', id),
);

export const findPhoto = async (db: Queries, id: string): Promise<PhotoRow | undefined> =>
  (await photosWithId(db, { id }))[0];

const insertRow = insertInto('photos');

const stopWaiting = prepared((db, { id, orgId }: PhotoRow) =>
  db
    .deleteFrom('awaited_photos')
    .where('photoId', '=', id)
    .where((eb) =>
      eb.exists(
        eb.selectFrom('defects').select('id').whereRef('id', '=', 'defectId').where('orgId', '=', orgId),
      ),
    )
    .returning('defectId'),
);

const republish = prepared((db, { defectId, seq }: { defectId: string; seq: number }) =>
  db.updateTable('defects').set({ seq }).where('id', '=', defectId),
);

/** Stores the photo, and puts the defects that were waiting for it in the feed again. */
export async function insertPhoto(db: Queries, photo: PhotoRow, seq: number): Promise<void> {
  await insertRow(db, photo);
  for (const { defectId } of await stopWaiting(db, photo)) await republish(db, { defectId, seq });
}

export async function deletePhoto(db: Queries, id: string): Promise<void> {
  await db.deleteFrom('photos').where('id', '=', id).execute();
}

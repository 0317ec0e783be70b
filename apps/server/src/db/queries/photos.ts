import type { Queries } from '../database';
import type { Tables } from '../tables';

type PhotoRow = Tables['photos'];

export const findPhoto = (db: Queries, id: string): Promise<PhotoRow | undefined> =>
  db.selectFrom('photos').selectAll().where('id', '=', id).executeTakeFirst();

/** Stores the photo, and puts the defects that were waiting for it in the feed again. */
export async function insertPhoto(db: Queries, photo: PhotoRow, seq: number): Promise<void> {
  await db.insertInto('photos').values(photo).execute();
  const waiting = await db
    .deleteFrom('awaited_photos')
    .where('photoId', '=', photo.id)
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom('defects')
          .select('id')
          .whereRef('id', '=', 'defectId')
          .where('orgId', '=', photo.orgId),
      ),
    )
    .returning('defectId')
    .execute();
  for (const { defectId } of waiting) {
    await db.updateTable('defects').set({ seq }).where('id', '=', defectId).execute();
  }
}

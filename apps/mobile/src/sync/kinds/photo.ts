import { refusal, t } from '@fleet-tyres/shared';
import { z } from 'zod';
import { confirm, defineKind } from './kind';

export const photo = defineKind({
  payload: z.object({
    photoId: z.string(),
    /** The item that names it. */
    ownerId: z.string(),
    defectId: z.string().nullable(),
    registration: z.string(),
    rank: z.number(),
  }),
  plan: ({ photoId, ownerId, rank }) => ({
    rank,
    needs: [`item/${ownerId}`],
    provides: [],
    vehicleIds: [],
    photoIds: [photoId],
  }),
  describe: ({ registration, defectId }) => ({
    title: t('outbox.title.photo', { registration }),
    detail: t(defectId ? 'outbox.photoOfDefect' : 'outbox.photoOfInspection'),
    defectId,
  }),
  async send({ photoId }, { api, caches, readPhoto, onProgress }) {
    // It may have gone already with another record that names it.
    await caches.defects.load();
    const names = ({ photoIds }: { photoIds: string[] }): boolean => photoIds.includes(photoId);
    const naming = caches.defects.all().filter((defect) => names(defect) || defect.events.some(names));
    if (naming[0] && naming.every(({ pendingPhotoIds }) => !pendingPhotoIds.includes(photoId))) return;

    // Uploading a missing file fails like a lost connection, and would be retried for ever.
    const file = await readPhoto(photoId);
    if (!file) throw refusal('invalid', t('outbox.photoGone'));
    const receipt = await api.uploadPhoto({ id: photoId, file, onProgress });
    confirm(receipt.id === photoId);
  },
});

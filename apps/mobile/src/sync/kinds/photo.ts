import { allPhotoIds, referenceOf, refusal, t } from '@fleet-tyres/shared';
import { z } from 'zod';
import { serverLacksPhoto } from '../server-lacks';
import { assertConfirmed, defineKind } from './kind';

const payloadSchema = z.object({
  photoId: z.string(),
  /** The item that names it. */
  ownerId: z.string(),
  defectId: z.string().nullable(),
  registration: z.string(),
  rank: z.number(),
});
export type PhotoPayload = z.infer<typeof payloadSchema>;

const detailOf = (defectId: string | null): string =>
  defectId ? t('outbox.photoOfDefect', { reference: referenceOf(defectId) }) : t('outbox.photoOfInspection');

export const photo = defineKind({
  payload: payloadSchema,
  plan: ({ photoId, ownerId, defectId, registration, rank }) => ({
    rank,
    needs: [`item/${ownerId}`],
    provides: [],
    vehicleIds: [],
    photos: { ids: [photoId], registration, defectId },
  }),
  describe: ({ registration, defectId }) => ({
    title: t('outbox.title.photo', { registration }),
    detail: detailOf(defectId),
    defectId,
  }),
  async send({ photoId }, { api, caches, readPhoto, onProgress }) {
    await caches.defects.load();
    const naming = caches.defects.all().filter((defect) => allPhotoIds(defect).includes(photoId));
    // It may have gone with another record that names it. Only the server can say that no restore has lost it since.
    const hasGone = naming[0] && naming.every(({ pendingPhotoIds }) => !pendingPhotoIds.includes(photoId));
    if (hasGone && !(await serverLacksPhoto(api, photoId))) return {};

    // Uploading a missing file fails like a lost connection, and would be retried for ever.
    const file = await readPhoto(photoId);
    if (!file) throw refusal('invalid', t('outbox.photoGone'));
    const receipt = await api.uploadPhoto({ id: photoId, file, onProgress, withChanges: naming.length > 0 });
    assertConfirmed(receipt.id === photoId);
    return receipt.changedRecords ?? {};
  },
  replaceVehicle: (payload, _fromId, { registration }) => ({ ...payload, registration }),
});

/** Tells the server that a photo will never come, so that the workshop stops waiting for it. */
export const photoWithdrawal = defineKind({
  payload: payloadSchema,
  plan: ({ ownerId, defectId, rank }) => ({
    rank,
    needs: [`item/${ownerId}`, `defect/${defectId}`],
    provides: [],
    vehicleIds: [],
  }),
  describe: ({ registration, defectId }) => ({
    title: t('outbox.title.photoWithdrawal', { registration }),
    detail: detailOf(defectId),
    defectId,
  }),
  async send({ photoId }, { api }) {
    const reply = await api.withdrawPhoto({ params: { id: photoId }, withChanges: true });
    assertConfirmed(reply.id === photoId);
    return reply.changedRecords ?? {};
  },
});

import { derivedId, t, type Defect, type EventInput } from '@fleet-tyres/shared';
import type { Core } from '../core';
import { UNTRIED, kindOf, type OutboxItem, type Parcel } from '../kinds';

type DefectRef = Pick<Defect, 'id' | 'vehicleId' | 'registration' | 'severity'>;

export const eventParcel = (
  input: EventInput,
  { id, vehicleId, registration, severity }: DefectRef,
): Parcel => ({
  id: input.id,
  kind: 'event',
  payload: { input, defectId: id, vehicleId, registration, severity },
});

/** A note that the app writes for the user. Its id comes from `cause`, so it is added once. */
export function noteParcel({ now }: Core, defect: DefectRef, cause: string, note: string): Parcel {
  const at = new Date(now()).toISOString();
  const id = derivedId(defect.id, cause);
  return eventParcel({ id, action: 'note', at, revision: 0, note, photoIds: [] }, defect);
}

/** Tells the workshop not to wait for photos that cannot come. */
export const lostPhotosParcel = (core: Core, defect: DefectRef, photoIds: readonly string[]): Parcel =>
  noteParcel(core, defect, `lost/${photoIds.join()}`, t('outbox.photosLost', { count: photoIds.length }));

function photoParcels({ queue, me }: Core, owner: Parcel): Parcel[] {
  const { payload } = owner;
  if (owner.kind === 'photo' || !('registration' in payload)) return [];
  const { photoIds = [], rank } = kindOf(owner).plan(payload, me());
  const defectId = owner.kind === 'defect' ? owner.id : 'defectId' in payload ? payload.defectId : null;
  // A defect raised from a reading shares that reading's photos, which go once.
  return [...new Set(photoIds)]
    .filter((photoId) => !queue.find(photoId))
    .map((photoId) => ({
      id: photoId,
      kind: 'photo',
      payload: { photoId, ownerId: owner.id, defectId, registration: payload.registration, rank },
    }));
}

/** Gives the parcels their places in the queue, with an item for each photo that they name. */
export function toItems(
  core: Core,
  parcels: readonly Parcel[],
  end: 'back' | 'front' = 'back',
): OutboxItem[] {
  const all = [...parcels, ...parcels.flatMap((parcel) => photoParcels(core, parcel))];
  const first = core.queue.reserve(all.length, end);
  const savedAt = core.now();
  return all.map((parcel, index) => ({ ...parcel, order: first + index, savedAt, ...UNTRIED }));
}

/** Stores a new capture in place of its draft. A repeat of its id does nothing. */
export const capture = (core: Core, id: string, parcels: readonly Parcel[]): Promise<void> =>
  core.work.save(id, (items) => (core.work.isFinished(id) ? items : toItems(core, parcels)));

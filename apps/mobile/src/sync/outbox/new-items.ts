import { derivedId, severityRank, t, type Defect, type EventInput } from '@fleet-tyres/shared';
import { uniq, uniqBy, without } from 'es-toolkit';
import { UNTRIED, kindOf, type NewOutboxItem, type OutboxItem } from '../kinds';
import type { PhotoPayload } from '../kinds/photo';
import type { WorkspaceState } from '../state';

export type DefectRef = Pick<Defect, 'id' | 'vehicleId' | 'registration' | 'severity'> & {
  headline?: string;
};

export function eventItem(
  { outbox }: WorkspaceState,
  input: EventInput,
  { id, vehicleId, registration, severity, headline }: DefectRef,
  { isSilent = false } = {},
): NewOutboxItem {
  const earlier = outbox.providers(`defect/${id}`).flatMap(({ plan }) => plan.vehicleIds);
  const otherVehicleIds = without(uniq(earlier), vehicleId);
  return {
    id: input.id,
    kind: 'event',
    payload: { input, defectId: id, vehicleId, otherVehicleIds, registration, severity, headline, isSilent },
  };
}

/** A note that the app writes for the user. Its id comes from `cause`, so it is added once. */
export function noteItem(
  state: WorkspaceState,
  defect: DefectRef,
  cause: string,
  note: string,
): NewOutboxItem {
  const at = new Date(state.now()).toISOString();
  const id = derivedId(defect.id, cause);
  return eventItem(state, { id, action: 'note', at, revision: 0, note, photoIds: [] }, defect);
}

/** Says in the defect's history that these photos cannot come. */
export const lostPhotosNote = (
  state: WorkspaceState,
  defect: DefectRef,
  photoIds: readonly string[],
): NewOutboxItem =>
  noteItem(state, defect, `lost/${photoIds.join()}`, t('outbox.photosLost', { count: photoIds.length }));

export const photoOfDefect = ({ id, registration, severity }: DefectRef, photoId: string): PhotoPayload => ({
  photoId,
  ownerId: id,
  defectId: id,
  registration,
  rank: severityRank(severity),
});

export const photoItem = (payload: PhotoPayload): NewOutboxItem => ({
  id: payload.photoId,
  kind: 'photo',
  payload,
});

export const withdrawalItem = (payload: PhotoPayload): NewOutboxItem => ({
  id: derivedId(payload.photoId, 'withdrawal'),
  kind: 'photoWithdrawal',
  payload,
});

/** Adds an item for each photo that they name. A photo that two records share goes once. */
export function withPhotoItems(
  { outbox, me }: WorkspaceState,
  owners: readonly NewOutboxItem[],
): NewOutboxItem[] {
  const photoItems = owners.flatMap((owner) => {
    const { photos, rank } = kindOf(owner).plan(owner.payload, me());
    if (!photos) return [];
    const { ids, ...described } = photos;
    return ids.map((photoId) => photoItem({ photoId, ownerId: owner.id, ...described, rank }));
  });
  return uniqBy([...owners, ...photoItems.filter(({ id }) => !outbox.find(id))], ({ id }) => id);
}

/** Gives new items their places, behind everything in the outbox or ahead of it. */
export function placeItems(
  { outbox, now }: WorkspaceState,
  items: readonly NewOutboxItem[],
  end: 'back' | 'front' = 'back',
): OutboxItem[] {
  const first = outbox.reserve(items.length, end);
  const savedAt = now();
  return items.map((item, index) => ({ ...item, order: first + index, savedAt, ...UNTRIED }));
}

/** Stores a new capture, with its photos, in place of its draft. A repeat of its id does nothing. */
export const saveCapture = (
  state: WorkspaceState,
  id: string,
  items: readonly NewOutboxItem[],
): Promise<void> =>
  state.work.save(id, (stored) =>
    state.work.isFinished(id) ? stored : placeItems(state, withPhotoItems(state, items)),
  );

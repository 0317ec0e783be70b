/** Which photos are worth keeping on the phone although the server has them too. */
import { allPhotoIds, byQueueOrder, isUnresolved, type Defect, type Inspection } from '@fleet-tyres/shared';
import { difference } from 'es-toolkit';
import type { WorkspaceState } from '../state';

/** A `merged` event names the manager who rejected the duplicate, but its photos are the reporter's. */
export const photosAttachedBy = (userId: string, { raisedBy, photoIds, events }: Defect): string[] => [
  ...(raisedBy === userId ? photoIds : []),
  ...events.flatMap((event) => (event.userId === userId && event.action !== 'merged' ? event.photoIds : [])),
];

export const photosOfInspection = ({ readings }: Inspection): string[] =>
  readings.flatMap(({ photoIds }) => photoIds);

export const ownPhotoIds = ({ caches, storage }: WorkspaceState): Set<string> =>
  new Set([
    ...caches.defects.all().flatMap((defect) => photosAttachedBy(storage.userId, defect)),
    ...caches.inspections.all().flatMap(photosOfInspection),
  ]);

/** What a fitter needs with no signal: the photos of the workshop's queue, most urgent first. */
export function workshopPhotoIds({ caches, me }: WorkspaceState): string[] {
  if (me().user.role !== 'maintenance') return [];
  return caches.defects
    .all()
    .filter(isUnresolved)
    .sort(byQueueOrder)
    .flatMap((defect) => difference(allPhotoIds(defect), defect.pendingPhotoIds));
}

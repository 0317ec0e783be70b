/** After the server is restored from a backup, gives back what this user sent since. */
import {
  defectInputSchema,
  derivedId,
  inspectionInputSchema,
  isWorse,
  t,
  type Defect,
  type Inspection,
} from '@fleet-tyres/shared';
import { compact, difference, orderBy, sortBy } from 'es-toolkit';
import type { NewOutboxItem } from '../kinds';
import { hasAdopted } from '../outbox/adoption';
import { eventItem, lostPhotosNote } from '../outbox/new-items';
import { photosOfInspection } from '../photos/wanted-photos';
import { storeServerChanges } from '../server-changes';
import { serverLacks, unlessLacking } from '../server-lacks';
import type { WorkspaceState } from '../state';
import { mergeCount } from '../store/cache';
import { answersFor, lostEventItems } from './lost-events';
import { lostPhotoItems } from './lost-photos';
import { findLostVehicles } from './lost-vehicles';
import { retryAllNotFound } from './missing-records';
import { lostPhotoIds, requeue } from './requeue';

interface LostItem {
  at: string;
  vehicleId: string;
  item: NewOutboxItem;
}

/**
 * A rise goes back as a rise, so that it still stops whoever closes the defect without having seen it.
 * A colleague may never send theirs again, so the reporter's phone sends one in its place.
 */
function severityAsReported(
  state: WorkspaceState,
  defect: Defect,
): { severity: Defect['severity']; rise?: NewOutboxItem } {
  const { id, severity, events } = defect;
  const corrections = events.filter(({ previous }) => previous?.severity);
  const [first, last] = [corrections[0]?.previous?.severity, corrections.at(-1)];
  if (!first || !last || !isWorse(severity, first)) return { severity };
  if (last.userId === state.storage.userId && last.changes?.severity === severity) return { severity: first };
  const note = t('outbox.riseSentAgain', { name: last.userName });
  const input = { id: derivedId(id, `rise/${last.id}`), at: last.at, revision: 0, note, photoIds: [] };
  const rise = eventItem(state, { ...input, action: 'amend', changes: { severity } }, defect, {
    isSilent: true,
  });
  return { severity: first, rise };
}

async function reportItems(state: WorkspaceState, defect: Defect): Promise<NewOutboxItem[]> {
  const { id, vehicleId, registration } = defect;
  const lost = await lostPhotoIds(state, defect.photoIds);
  const photoIds = difference(defect.photoIds, lost);
  const { severity, rise } = severityAsReported(state, defect);
  // It goes with its present tyre and vehicle, since whoever corrected those may never send again.
  const input = defectInputSchema.parse({
    ...defect,
    severity,
    registration: null,
    photoIds,
    rings: defect.rings.filter(({ photoId }) => photoIds.includes(photoId)),
    raisedAt: defect.events[0]?.originalAt ?? defect.raisedAt,
  });
  const report: NewOutboxItem = { id, kind: 'defect', payload: { input, vehicleId, registration } };
  return compact([report, rise, lost.length > 0 && lostPhotosNote(state, defect, lost)]);
}

async function defectItems(state: WorkspaceState, defect: Defect, isRestored: boolean): Promise<LostItem[]> {
  const { id, vehicleId, raisedBy, automatic, events } = defect;
  // An automatic defect comes back with its inspection.
  const isOwnReport = (raisedBy === state.storage.userId || hasAdopted(state, defect)) && !automatic;
  const hasOwnEvents = isRestored && events.some((event) => answersFor(state, defect, event));
  if (!isOwnReport && !hasOwnEvents) return [];
  const mergesBefore = mergeCount();
  const onServer = await unlessLacking(state.connection.api.getDefect({ params: { id } }));
  if (onServer) {
    // A colleague has just sent it back. Storing their copy queues what it lacks.
    await storeServerChanges(state, { defects: { items: [onServer], removed: [] } }, mergesBefore);
    return [];
  }

  let at = defect.raisedAt;
  const report = isOwnReport ? await reportItems(state, defect) : [];
  return [...report.map((item) => ({ at, item })), ...(await lostEventItems(state, defect))].map((lost) => {
    // One defect's items keep their order, whatever the clock said.
    if (lost.at > at) at = lost.at;
    return { at, vehicleId, item: lost.item };
  });
}

async function inspectionItem(state: WorkspaceState, inspection: Inspection): Promise<LostItem> {
  const { id, vehicleId, registration, finishedAt } = inspection;
  const lost = await lostPhotoIds(state, photosOfInspection(inspection));
  const readings = inspection.readings.map((reading) => ({
    ...reading,
    photoIds: difference(reading.photoIds, lost),
  }));
  const input = inspectionInputSchema.parse({ ...inspection, readings });
  return { at: finishedAt, vehicleId, item: { id, kind: 'inspection', payload: { input, registration } } };
}

/** Unless a restore is known of, it stops asking at the newest inspection that the server has. */
async function lostInspections(
  { caches, connection }: WorkspaceState,
  isRestored: boolean,
): Promise<Inspection[]> {
  const lost: Inspection[] = [];
  for (const inspection of orderBy(caches.inspections.all(), ['finishedAt'], ['desc'])) {
    if (await serverLacks(connection.api.getInspection({ params: { id: inspection.id } })))
      lost.push(inspection);
    else if (!isRestored) break;
  }
  return lost;
}

/** `lacking` are the defects that the phone holds and that a complete feed did not bring. */
export async function requeueLostRecords(
  state: WorkspaceState,
  lacking: readonly Defect[],
  isRestored: boolean,
): Promise<void> {
  const { caches, outbox, work } = state;
  await caches.inspections.load();
  await caches.vehicles.load();

  const lost: LostItem[] = [];
  const inspections = await lostInspections(state, isRestored);
  for (const defect of lacking) lost.push(...(await defectItems(state, defect, isRestored)));
  for (const inspection of inspections) lost.push(await inspectionItem(state, inspection));
  const unsent = isRestored
    ? outbox.all().filter(({ item }) => item.kind === 'defect' || item.kind === 'inspection')
    : [];
  const { additions, byRegistration } = await findLostVehicles(state, [
    ...lost.map(({ vehicleId }) => vehicleId),
    ...unsent.flatMap(({ plan }) => plan.vehicleIds),
  ]);

  const inOrder = sortBy(lost, ['at', ({ item }) => Number(item.kind === 'event')]);
  await requeue(state, [...additions, ...inOrder.map(({ item }) => byRegistration(item))]);
  for (const { captureId } of unsent) await work.save(captureId, (items) => items.map(byRegistration));
  if (isRestored)
    await requeue(state, await lostPhotoItems(state, difference(caches.inspections.all(), inspections)));
  if (isRestored || lost.length > 0) retryAllNotFound(state);
}

/** After the server is restored from a backup, gives back what this user sent since. */
import {
  ApiError,
  defectInputSchema,
  inspectionInputSchema,
  isRefusal,
  roleMayCall,
  vehicleInputSchema,
  type Defect,
  type Inspection,
} from '@fleet-tyres/shared';
import type { Core } from '../core';
import type { Parcel } from '../kinds';
import { lostPhotosParcel, toItems } from '../outbox/parcels';

const isLacking = (lookUp: Promise<unknown>): Promise<boolean> =>
  lookUp.then(
    () => false,
    (error: unknown) => {
      if (isRefusal(error, 'not_found')) return true;
      throw error;
    },
  );

/** The photos that can still reach the workshop. A file is deleted once uploaded, so most cannot. */
async function survivors({ platform, disk, connection }: Core, photoIds: string[]): Promise<string[]> {
  const kept: string[] = [];
  for (const id of photoIds) {
    const isHeld = (await platform.photos.displayUri(disk.userId, id)) !== null;
    const isLost =
      !isHeld &&
      (await isLacking(connection.api.downloadPhoto({ id, size: 'thumb' })).catch((error: unknown) => {
        if (error instanceof ApiError) throw error;
        return true;
      }));
    if (!isLost) kept.push(id);
  }
  return kept;
}

/** Ahead of the queue, since waiting actions may depend on them. Each capture is named after its first parcel. */
async function putBack(core: Core, captures: readonly Parcel[][]): Promise<void> {
  const placed = toItems(core, captures.flat(), 'front');
  for (const parcels of captures) {
    // Photos that survive are on the server or in the queue already.
    const again = placed.filter((item) => parcels.some(({ id }) => id === item.id));
    const id = again[0]?.id;
    if (!id) continue;
    await core.work.save(id, (items) =>
      items.some((item) => item.id === id && item.state !== 'sent')
        ? items
        : [...again, ...items.filter((item) => !again.some((other) => other.id === item.id))],
    );
  }
}

async function defectParcels(core: Core, defect: Defect): Promise<Parcel[]> {
  const photoIds = await survivors(core, defect.photoIds);
  const lost = defect.photoIds.filter((id) => !photoIds.includes(id));
  const raisedAt = defect.events[0]?.originalAt ?? defect.raisedAt;
  const input = defectInputSchema.parse({ ...defect, photoIds, raisedAt });
  const report: Parcel = {
    id: defect.id,
    kind: 'defect',
    payload: { input, registration: defect.registration },
  };
  return lost.length > 0 ? [report, lostPhotosParcel(core, defect, lost)] : [report];
}

async function inspectionParcels(core: Core, inspection: Inspection): Promise<Parcel[]> {
  const readings = [];
  for (const reading of inspection.readings) {
    readings.push({ ...reading, photoIds: await survivors(core, reading.photoIds) });
  }
  const input = inspectionInputSchema.parse({ ...inspection, readings });
  return [{ id: input.id, kind: 'inspection', payload: { input, registration: inspection.registration } }];
}

async function vehicleParcels({ caches, connection, me }: Core, id: string): Promise<Parcel[]> {
  await caches.vehicles.load();
  const vehicle = caches.vehicles.find(id);
  if (!vehicle || !roleMayCall(me().user.role, 'addVehicle')) return [];
  if (!(await isLacking(connection.api.getVehicle({ params: { id } })))) return [];
  return [{ id, kind: 'addVehicle', payload: { input: vehicleInputSchema.parse(vehicle) } }];
}

/** A report can be in the backup while its photos, uploaded later, are not. */
async function ownUpToLostPhotos(core: Core): Promise<void> {
  const { userId } = core.disk;
  for (const defect of core.caches.defects.all()) {
    const own = [
      ...(defect.raisedBy === userId ? defect.photoIds : []),
      ...defect.events.flatMap((event) => (event.userId === userId ? event.photoIds : [])),
    ].filter((id) => defect.pendingPhotoIds.includes(id));
    const kept = await survivors(core, own);
    const lost = own.filter((id) => !kept.includes(id));
    if (lost.length === 0) continue;
    const note = lostPhotosParcel(core, defect, lost);
    if (!defect.events.some(({ id }) => id === note.id)) await putBack(core, [[note]]);
  }
}

export async function requeueLost(
  core: Core,
  lacking: readonly Defect[],
  isRestored: boolean,
): Promise<void> {
  const { caches, queue, work, disk } = core;
  const { api } = core.connection;
  const lost: { id: string; vehicleId: string; at: string; parcels: Parcel[] }[] = [];

  for (const defect of lacking) {
    const { id, vehicleId, raisedAt } = defect;
    // An automatic defect comes back with its inspection.
    if (defect.raisedBy !== disk.userId || defect.automatic) continue;
    if (!(await isLacking(api.getDefect({ params: { id } })))) continue;
    lost.push({ id, vehicleId, at: raisedAt, parcels: await defectParcels(core, defect) });
  }
  await caches.inspections.load();
  for (const inspection of caches.inspections.all()) {
    const { id, vehicleId, finishedAt } = inspection;
    if (!(await isLacking(api.getInspection({ params: { id } })))) continue;
    lost.push({ id, vehicleId, at: finishedAt, parcels: await inspectionParcels(core, inspection) });
  }
  const vehicles: Parcel[] = [];
  for (const id of new Set(lost.map(({ vehicleId }) => vehicleId)))
    vehicles.push(...(await vehicleParcels(core, id)));

  lost.sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  const captures = [...vehicles.map((parcel) => [parcel]), ...lost.map(({ parcels }) => parcels)];
  await putBack(core, captures);
  if (isRestored) await ownUpToLostPhotos(core);

  // Whatever was refused for naming one of those records can go now.
  for (const { captureId } of captures.length > 0 ? [...queue.stuck] : []) {
    await work.note(captureId, (items) =>
      items.map((item) => (item.errorCode === 'not_found' ? { ...item, state: 'waiting' } : item)),
    );
  }
}

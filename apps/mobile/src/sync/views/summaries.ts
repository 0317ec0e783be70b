import { FEED_NAMES, eventNotice, registrationKey, t, type Me } from '@fleet-tyres/shared';
import { sumBy } from 'es-toolkit';
import type { Live, Notice, RecordLists, Workspace } from '../contract';
import type { WorkspaceState } from '../state';
import { createSignal, derive } from '../live';

function createMe({ userRecords, outbox, me }: WorkspaceState): Live<Me> {
  const changed = createSignal();
  let seen = me();
  userRecords.profile.subscribe(() => {
    if (me() === seen) return;
    seen = me();
    changed.emit();
  });
  outbox.changed.subscribe(
    (entries) => entries.some(({ item }) => item.kind === 'deletion') && changed.emit(),
  );

  return derive([changed], (): Me => {
    const unsent = outbox.providers('deletion')[0]?.item;
    if (!unsent) return me();
    const { id: userId, name: userName } = me().user;
    const requestedAt = new Date(unsent.savedAt).toISOString();
    return { ...me(), deletionRequest: { id: unsent.id, userId, userName, requestedAt, status: 'pending' } };
  });
}

function clashNotices({ outbox, caches }: WorkspaceState): Notice[] {
  return [...outbox.stuck].flatMap(({ item }): Notice[] => {
    const isVehicle = item.kind === 'addVehicle' || item.kind === 'editVehicle';
    if (!isVehicle || item.errorCode !== 'registration_used') return [];
    const { id: vehicleId, registration } = item.payload.input;
    const key = registrationKey(registration);
    const existing =
      item.kind === 'addVehicle'
        ? caches.vehicles.all().find((vehicle) => registrationKey(vehicle.registration) === key)
        : undefined;
    const message = t(item.kind === 'addVehicle' ? 'outbox.clashOnAdd' : 'outbox.clashOnEdit', {
      registration,
    });
    return [
      {
        id: `clash/${item.id}`,
        kind: 'registrationClash',
        vehicleId,
        existingVehicleId: existing?.id ?? null,
        message,
      },
    ];
  });
}

/** A notice states its defect's present status, so it is worded afresh when the defect changes. */
function upToDate({ caches }: WorkspaceState, notice: Notice): Notice {
  const defect = notice.kind === 'tooLate' && caches.defects.find(notice.defectId);
  const message = defect && eventNotice(defect, notice.id);
  return message ? { ...notice, message } : notice;
}

function createNotices(state: WorkspaceState): Live<readonly Notice[]> {
  const { userRecords, outbox, work, caches } = state;
  // Finding the other vehicle means a look at the whole fleet, which most changes to the outbox do not call for.
  const vehicleWork = createSignal();
  outbox.changed.subscribe(
    (entries) => entries.some(({ item }) => item.kind.endsWith('Vehicle')) && vehicleWork.emit(),
  );
  return derive([userRecords.notices, vehicleWork, work.unread, caches.vehicles, caches.defects], () => {
    const count = work.unread.count();
    const unread: Notice[] =
      count > 0
        ? [{ id: 'unread', kind: 'unreadableRecord', message: t('outbox.unreadRecords', { count }) }]
        : [];
    return [
      ...clashNotices(state),
      ...unread,
      ...userRecords.notices.get().map((notice) => upToDate(state, notice)),
    ];
  });
}

function createStatus({
  caches,
  outbox,
  work,
  userRecords,
  connection,
}: WorkspaceState): Workspace['status'] {
  const { isOffline, isPaused } = connection;
  const feeds = FEED_NAMES.map((name) => caches[name]);
  return derive([outbox.changed, work.unread, isOffline, isPaused, userRecords.profile, ...feeds], () => {
    const { lastSyncAt } = userRecords.profile.get();
    return {
      // A record that cannot be read may be a report, so the badge never says that all is sent.
      unsent: outbox.size + work.unread.count(),
      failed: outbox.stuck.size,
      isOffline: isOffline.get(),
      isPaused: isPaused.get(),
      lastSyncAt,
      firstPull: lastSyncAt === null ? { loaded: sumBy(feeds, (feed) => feed.size()) } : null,
    };
  });
}

export function createSummaries(
  state: WorkspaceState,
  { defects }: RecordLists,
): Pick<Workspace, 'me' | 'notices' | 'status' | 'groundedVehicles'> {
  return {
    me: createMe(state),
    notices: createNotices(state),
    status: createStatus(state),
    groundedVehicles: derive<ReadonlySet<string>>(
      [defects],
      () => new Set(defects.get().flatMap(({ groundedVehicleIds }) => groundedVehicleIds)),
      (before, after) => before.size === after.size && [...after].every((id) => before.has(id)),
    ),
  };
}

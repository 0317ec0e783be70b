import { registrationKey, t, type Me } from '@fleet-tyres/shared';
import type { Live, Notice, Workspace } from '../contract';
import type { Core } from '../core';
import { createSignal, derive } from '../live';
import type { Cache } from '../store/cache';

const byName = <Item extends { name: string }>(cache: Cache<Item>): Live<readonly Item[]> =>
  derive([cache], () => cache.all().sort((a, b) => a.name.localeCompare(b.name)));

function createMe({ personal, queue, me }: Core): Live<Me> {
  const changed = createSignal();
  let seen = me();
  personal.profile.subscribe(() => {
    if (me() === seen) return;
    seen = me();
    changed.emit();
  });
  queue.changed.subscribe(
    (entries) => entries.some(({ item }) => item.kind === 'deletion') && changed.emit(),
  );

  return derive([changed], (): Me => {
    const unsent = queue.provider('deletion')?.item;
    if (!unsent) return me();
    const { id: userId, name: userName } = me().user;
    const requestedAt = new Date(unsent.savedAt).toISOString();
    return { ...me(), deletionRequest: { id: unsent.id, userId, userName, requestedAt, status: 'pending' } };
  });
}

function clashNotices({ queue, caches }: Core): Notice[] {
  return [...queue.stuck].flatMap(({ item }): Notice[] => {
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

function createNotices(core: Core): Live<readonly Notice[]> {
  const { personal, queue, work, caches } = core;
  // Finding the other vehicle means a look at the whole fleet, which most changes to the queue do not call for.
  const vehicleWork = createSignal();
  queue.changed.subscribe(
    (entries) => entries.some(({ item }) => item.kind.endsWith('Vehicle')) && vehicleWork.emit(),
  );
  return derive([personal.notices, vehicleWork, work.unread, caches.vehicles], () => {
    const count = work.unread.count();
    const unread: Notice[] =
      count > 0
        ? [{ id: 'unread', kind: 'unreadableRecord', message: t('outbox.unreadRecords', { count }) }]
        : [];
    return [...clashNotices(core), ...unread, ...personal.notices.get()];
  });
}

export function createSummaries(
  core: Core,
): Pick<Workspace, 'me' | 'depots' | 'users' | 'notices' | 'status'> {
  const { caches, queue, work, personal } = core;
  const { isOffline, isPaused } = core.connection;
  return {
    me: createMe(core),
    depots: byName(caches.depots),
    users: byName(caches.users),
    notices: createNotices(core),
    status: derive([queue.changed, work.unread, isOffline, isPaused, personal.profile], () => ({
      // A record that cannot be read may be a report, so the badge never says that all is sent.
      unsent: queue.unsentCount + work.unread.count(),
      failed: queue.stuck.size,
      isOffline: isOffline.get(),
      isPaused: isPaused.get(),
      lastSyncAt: personal.profile.get().lastSyncAt,
    })),
  };
}

import { DAY_MS, LIMITS, allPages, canSeeDefect, closedAt, type Me } from '@fleet-tyres/shared';
import type { Core } from '../core';
import { isSame } from '../live';
import { clockOffset } from '../store/personal';
import { coalesce } from '../tasks';
import { followFeed, prune, replaceList } from './feed';
import { requeueLost } from './restore';

const PULL_EVERY_MS = 30_000;
/** Less than this is the network's delay, not the clock. */
const CLOCK_NOISE_MS = 2_000;

export interface Puller {
  /** Resolves after a pull that began after this call. Never rejects. */
  pull: () => Promise<void>;
  fetchDefect: (id: string) => Promise<void>;
  idle: () => Promise<void>;
  stop: () => void;
}

export function createPuller(core: Core, onRecovery: () => void): Puller {
  const { caches, queue, work, personal, platform, disk } = core;
  const { api } = core.connection;
  const feeds = [
    followFeed(
      caches.defects,
      (since) => api.defectFeed({ query: { since } }),
      (lacking, isRestored) => requeueLost(core, lacking, isRestored),
    ),
    followFeed(caches.schedules, (since) => api.scheduleFeed({ query: { since } })),
    followFeed(caches.vehicles, (since) => api.vehicleFeed({ query: { since } })),
  ];
  const lookedUp = new Set<string>();
  let cancelTimer: (() => void) | undefined;
  let latest = Promise.resolve();
  let hasFailed = false;

  async function pullMe(): Promise<Me> {
    const before = core.me();
    const me = await api.me();
    const offset = clockOffset(me, platform.clock.now());
    await personal.profile.note((held) => {
      // A reply that came meanwhile is the newer, and the server's time alone is no change.
      const isKept = held.me !== before || isSame({ ...me, serverTime: before.serverTime }, before);
      const isSteady = Math.abs(offset - held.clockOffsetMs) < CLOCK_NOISE_MS;
      return { ...held, me: isKept ? held.me : me, clockOffsetMs: isSteady ? held.clockOffsetMs : offset };
    });
    return me;
  }

  /** Goes by the server's time, so that a wrong clock empties no list. */
  async function pruneOld({ user, serverTime }: Me): Promise<void> {
    const oldest = new Date(Date.parse(serverTime) - LIMITS.closedRecordDays * DAY_MS).toISOString();
    const isOld = (time: string | null): boolean => time !== null && time < oldest.slice(0, time.length);
    const isInUse = (id: string): boolean => lookedUp.has(id) || queue.provider(`defect/${id}`) !== undefined;
    await prune(
      caches.defects,
      (defect) => (isOld(closedAt(defect)) || !canSeeDefect(user, defect)) && !isInUse(defect.id),
    );
    await prune(caches.schedules, ({ closedOn }) => isOld(closedOn));
    await prune(caches.inspections, ({ finishedAt }) => isOld(finishedAt));
  }

  async function pullAll(): Promise<void> {
    const confirmed = [...queue.sent];
    const me = await pullMe();
    const [depots, users] = await Promise.all([
      allPages((after) => api.listDepots({ query: { after } })),
      allPages((after) => api.listUsers({ query: { after } })),
    ]);
    await replaceList(caches.depots, depots);
    await replaceList(caches.users, users);
    for (const follow of feeds) await follow(me.user.role);
    for (const { captureId, item } of confirmed) {
      await work.note(captureId, (items) =>
        items.filter(({ id, state }) => id !== item.id || state !== 'sent'),
      );
    }
    await pruneOld(me);
    await personal.profile.note((held) => ({ ...held, lastSyncAt: core.now() }));
  }

  const run = coalesce(async () => {
    cancelTimer?.();
    const hadFailed = hasFailed;
    // `status` says why: the connection knows whether it is offline or paused.
    hasFailed = await pullAll().then(
      () => false,
      () => true,
    );
    if (disk.isClosed()) return;
    cancelTimer = platform.clock.after(PULL_EVERY_MS, () => void pull());
    if (hadFailed && !hasFailed) onRecovery();
  });

  const pull = (): Promise<void> => (latest = run());

  async function fetchDefect(id: string): Promise<void> {
    const keep = await caches.defects.expectReply();
    const defect = await api.getDefect({ params: { id } });
    lookedUp.add(defect.id);
    await keep([defect]);
  }

  return { pull, fetchDefect, idle: () => latest, stop: () => cancelTimer?.() };
}

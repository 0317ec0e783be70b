import {
  ApiError,
  DAY_MS,
  FEED_NAMES,
  LIMITS,
  allPages,
  canSeeDefect,
  type Me,
  type Page,
} from '@fleet-tyres/shared';
import { isEqual } from 'es-toolkit';
import { LISTS, LIST_NAMES, type ListName, type ListRecords } from '../lists';
import { requeueLostRecords } from '../restore/lost-records';
import { storeServerChanges } from '../server-changes';
import type { WorkspaceState } from '../state';
import { mergeCount } from '../store/cache';
import { clockOffset } from '../store/user-records';
import { coalesce } from '../coalesce';
import { createChangeWatcher } from './change-watcher';
import { followFeed } from './feed';

const PULL_EVERY_MS = 30_000;
/** Less than this is the network's delay, not the clock. */
const CLOCK_NOISE_MS = 2_000;

interface Puller {
  /** Resolves after a pull that began after this call. Never rejects. */
  pull: () => Promise<void>;
  fetchDefect: (id: string) => Promise<void>;
  idle: () => Promise<void>;
  stop: () => void;
}

export function createPuller(state: WorkspaceState, onPulled: (followsFailure: boolean) => void): Puller {
  const { caches, outbox, userRecords, platform, storage } = state;
  const { api } = state.connection;
  const feeds = FEED_NAMES.map((name) =>
    name === 'defects'
      ? followFeed(state, name, (lacking, isRestored) => requeueLostRecords(state, lacking, isRestored))
      : followFeed(state, name),
  );
  const watcher = createChangeWatcher(state, () => pull().then(() => !hasFailed));
  const lookedUp = new Set<string>();
  let cancelTimer: (() => void) | undefined;
  let latest = Promise.resolve();
  let hasFailed = false;

  async function pullMe(): Promise<Me> {
    const before = state.me();
    const me = await api.me();
    const offset = clockOffset(me, platform.clock.now());
    await userRecords.profile.saveBestEffort((held) => {
      // A reply that came meanwhile is the newer, and the server's time alone is no change.
      const isKept = held.me !== before || isEqual({ ...me, serverTime: before.serverTime }, before);
      const isSteady = Math.abs(offset - held.clockOffsetMs) < CLOCK_NOISE_MS;
      return { ...held, me: isKept ? held.me : me, clockOffsetMs: isSteady ? held.clockOffsetMs : offset };
    });
    return me;
  }

  async function prune<Name extends ListName>(
    name: Name,
    isUnwanted: (item: ListRecords[Name]) => boolean,
  ): Promise<void> {
    const cache = caches[name];
    await cache.load();
    cache.drop(cache.all().filter(isUnwanted));
    await cache.write();
  }

  async function pullWholeList(
    name: ListName,
    pageAfter: (after?: string) => Promise<Page<{ id: string }>>,
  ): Promise<void> {
    const items = await allPages(pageAfter);
    const ids = new Set(items.map(({ id }) => id));
    await storeServerChanges(state, { [name]: { items, removed: [] } }, mergeCount());
    await prune(name, ({ id }) => !ids.has(id));
  }

  /** Goes by the server's time, so that a wrong clock empties no list. */
  async function pruneOld({ user, serverTime }: Me): Promise<void> {
    const oldest = new Date(Date.parse(serverTime) - LIMITS.closedRecordDays * DAY_MS).toISOString();
    const isInUse = (id: string): boolean => lookedUp.has(id) || outbox.providers(`defect/${id}`).length > 0;
    const pruneClosed = <Name extends ListName>(
      name: Name,
      { closedAt }: (typeof LISTS)[Name],
    ): Promise<void> =>
      prune(name, (item) => {
        const closed = closedAt?.(item);
        return closed != null && closed < oldest.slice(0, closed.length) && !isInUse(item.id);
      });
    for (const name of LIST_NAMES) if (LISTS[name].closedAt) await pruneClosed(name, LISTS[name]);
    await prune('defects', (defect) => !canSeeDefect(user, defect) && !isInUse(defect.id));
  }

  /** A list that the server answers wrongly does not stop the others. Resolves with whether all of them came. */
  async function pullAll(): Promise<boolean> {
    const failures: unknown[] = [];
    const carryOn = (error: unknown): void => {
      if (error instanceof ApiError && !('status' in error.problem)) throw error;
      failures.push(error);
    };
    const me = await pullMe();
    await Promise.all([
      pullWholeList('depots', (after) => api.listDepots({ query: { after } })).catch(carryOn),
      pullWholeList('users', (after) => api.listUsers({ query: { after } })).catch(carryOn),
    ]);
    // Until the defects that a restore lost are queued again, the vehicles that they need must stay.
    const listFailures = failures.length;
    for (const follow of feeds) await follow(me.user.role, failures.length === listFailures).catch(carryOn);
    if (failures.length > 0) return false;
    await pruneOld(me);
    await userRecords.profile.saveBestEffort((held) => ({ ...held, lastSyncAt: state.now() }));
    return true;
  }

  const run = coalesce(async () => {
    cancelTimer?.();
    const followsFailure = hasFailed;
    // `status` says why it failed: the connection knows whether it is offline or paused.
    hasFailed = !(await pullAll().catch(() => false));
    if (storage.isClosed()) return;
    cancelTimer = platform.clock.after(PULL_EVERY_MS, () => void pull());
    if (hasFailed) return;
    watcher.start();
    onPulled(followsFailure);
  });

  const pull = (): Promise<void> => (latest = run());

  return {
    pull,
    async fetchDefect(id) {
      const mergesBefore = mergeCount();
      const defect = await api.getDefect({ params: { id } });
      lookedUp.add(defect.id);
      await storeServerChanges(state, { defects: { items: [defect], removed: [] } }, mergesBefore);
    },
    idle: () => latest,
    stop() {
      cancelTimer?.();
      watcher.stop();
    },
  };
}

import { discard } from './actions/discard';
import { createOfficeActions } from './actions/office';
import { createReportActions } from './actions/reports';
import { createStranded } from './actions/stranded';
import { applyQueuedCorrections, createVehicleActions } from './actions/vehicles';
import type { Workspace } from './contract';
import { openCore } from './core';
import { createSender } from './outbox/sender';
import type { Platform, Tokens } from './platform';
import { createPuller } from './pull/puller';
import type { Profile } from './store/personal';
import { createPhotoKeeper } from './store/photo-keeper';
import { ignore, type Lane } from './tasks';
import { createOutboxView } from './views/outbox';
import { createRecordViews } from './views/records';
import { createSummaries } from './views/summaries';

export interface OpenWorkspace {
  workspace: Workspace;
  /** Reads the long lists, and starts sending and pulling. */
  begin: () => void;
  /** The same user has signed in again. */
  resume: (tokens: Tokens) => void;
  close: () => void;
}

export async function openWorkspace(
  platform: Platform,
  lane: Lane,
  profile: Profile,
): Promise<OpenWorkspace> {
  const { store } = platform;
  let isClosed = false;
  let isConnected = true;
  // Through the lane, so that the last writes of a closed workspace are there to be read.
  const keys = await lane(() => store.getAllKeys());
  const disk = { store, userId: profile.me.user.id, keys, lane, isClosed: () => isClosed };
  const core = await openCore(platform, disk, profile);
  const { caches, work, personal, connection } = core;

  const views = createRecordViews(core);
  const { sweep, ...photos } = createPhotoKeeper(core);
  const { look, ...stranded } = createStranded(core);
  const puller = createPuller(core, () => sender.reconnect());
  const sender = createSender(core, () => void puller.pull());
  applyQueuedCorrections(core);

  async function syncNow(): Promise<void> {
    if (isClosed) return;
    await work.read();
    sender.reconnect();
    await puller.pull();
    await sender.idle();
    await puller.idle();
  }

  async function readTheRest(): Promise<void> {
    await Promise.all([caches.defects.load(), caches.inspections.load(), caches.schedules.load()]);
    await look(keys).catch(ignore);
    await caches.vehicles.load();
    await sweep().catch(ignore);
  }

  const workspace: Workspace = {
    ...views,
    ...createSummaries(core),
    ...createReportActions(core, views),
    ...createVehicleActions(core, views),
    ...createOfficeActions(core, views),
    ...photos,
    ...stranded,
    drafts: work.drafts,
    outbox: createOutboxView(core),
    recentVehicles: personal.recent,
    preferences: personal.preferences,
    api: connection.api,
    accessToken: connection.accessToken,
    fetchDefect: puller.fetchDefect,
    now: core.now,
    newId: () => platform.newId(),
    saveDraft: work.saveDraft,
    discardDraft: work.discardDraft,
    syncNow,
    refresh: puller.pull,
    setConnected(isConnectedNow) {
      if (isConnectedNow === isConnected) return;
      isConnected = isConnectedNow;
      if (isConnected) void syncNow();
      else connection.isOffline.set(true);
    },
    retry: sender.retry,
    discard: (itemId) => discard(core, views, itemId),
    dismissNotice: (id) => personal.notices.note((notices) => notices.filter((notice) => notice.id !== id)),
  };

  return {
    workspace,
    begin() {
      void readTheRest();
      void syncNow();
    },
    resume(tokens) {
      connection.resume(tokens);
      void syncNow();
    },
    close() {
      isClosed = true;
      sender.stop();
      puller.stop();
    },
  };
}

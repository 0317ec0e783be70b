import { noop } from 'es-toolkit';
import { createAccountActions } from './actions/account';
import { createCaptureActions } from './actions/captures';
import { discard } from './actions/discard';
import { createScheduleActions } from './actions/schedules';
import { createStranded } from './actions/stranded';
import { applyQueuedCorrections, createVehicleActions } from './actions/vehicles';
import { sendOnce, type BackgroundSender } from './background-sender';
import type { Workspace } from './contract';
import { LIST_NAMES } from './lists';
import { createSender } from './outbox/sender';
import { createPhotoKeeper } from './photos/photo-keeper';
import type { Tokens } from './platform';
import { createPuller } from './pull/puller';
import { retryWhenRecordsReturn } from './restore/missing-records';
import { openState, type OpenOptions } from './state';
import { createOutboxView } from './views/outbox';
import { createRecordViews } from './views/records';
import { createSummaries } from './views/summaries';

export interface OpenWorkspace extends BackgroundSender {
  workspace: Workspace;
  /** Reads the long lists, and starts sending and pulling. */
  begin: () => void;
  /** The same user has signed in again. */
  resume: (tokens: Tokens) => void;
}

export async function openWorkspace(options: OpenOptions): Promise<OpenWorkspace> {
  const state = await openState(options);
  const { platform, storage, caches, work, userRecords, connection } = state;
  let isConnected = true;

  const lists = createRecordViews(state);
  const captures = createCaptureActions(state, lists);
  const { findStranded, ...stranded } = createStranded(state);
  const sender = createSender(state, () => void puller.pull());
  const { deleteUnwanted, downloadWanted, freeSpaceIfFull, ...photos } = createPhotoKeeper(
    state,
    sender.idle,
  );
  const puller = createPuller(state, (followsFailure) => {
    if (followsFailure) sender.reconnect();
    void downloadWanted();
  });
  applyQueuedCorrections(state);

  async function syncNow(): Promise<void> {
    if (storage.isClosed()) return;
    await work.read();
    sender.reconnect();
    await puller.pull();
    await sender.idle();
    await puller.idle();
  }

  async function loadAfterLaunch(): Promise<void> {
    for (const name of LIST_NAMES) await caches[name].load();
    retryWhenRecordsReturn(state);
    await findStranded(storage.keys).catch(noop);
    await deleteUnwanted();
  }

  const workspace: Workspace = {
    ...lists,
    ...createSummaries(state, lists),
    ...createVehicleActions(state, lists),
    ...createScheduleActions(state, lists),
    ...createAccountActions(state, lists),
    ...photos,
    ...stranded,
    drafts: work.drafts,
    outbox: createOutboxView(state),
    recentVehicles: userRecords.recent,
    preferences: userRecords.preferences,
    api: connection.api,
    accessToken: connection.accessToken,
    fetchDefect: puller.fetchDefect,
    now: state.now,
    newId: () => platform.newId(),
    saveDraft: work.saveDraft,
    discardDraft: work.discardDraft,
    reportDefect: (input) => freeSpaceIfFull(() => captures.reportDefect(input)),
    actOnDefect: (request) => freeSpaceIfFull(() => captures.actOnDefect(request)),
    finishInspection: (input) => freeSpaceIfFull(() => captures.finishInspection(input)),
    syncNow,
    refresh: puller.pull,
    setConnected(isConnectedNow) {
      if (isConnectedNow === isConnected) return;
      isConnected = isConnectedNow;
      if (isConnected) void syncNow();
      else connection.isOffline.set(true);
    },
    retry: sender.retry,
    discard: (itemId) => discard(state, lists, itemId),
    dismissNotice: (id) =>
      userRecords.notices.saveBestEffort((notices) => notices.filter((notice) => notice.id !== id)),
  };

  return {
    workspace,
    begin() {
      void loadAfterLaunch();
      void syncNow();
    },
    resume(tokens) {
      connection.resume(tokens);
      void syncNow();
    },
    sendOnce: () => sendOnce(state, sender),
    close() {
      state.close();
      sender.stop();
      puller.stop();
    },
  };
}

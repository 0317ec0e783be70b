import { isRefusal } from '@fleet-tyres/shared';
import { kindOf, type SendProgress } from '../kinds';
import { storeServerChanges } from '../server-changes';
import type { WorkspaceState } from '../state';
import { mergeCount } from '../store/cache';
import { backoffMs, sendFailureOf } from './failure';
import { byOrder, insertSorted, type QueuedItem } from './outbox';

export interface Sender {
  /** Tries everything that is only waiting for its time. */
  reconnect: () => void;
  /** Tries one item now, whatever it was waiting for. */
  retry: (itemId: string) => Promise<void>;
  /** Resolves when nothing is being sent. */
  idle: () => Promise<void>;
  stop: () => void;
}

interface Channel {
  due: QueuedItem[];
  run: Promise<void> | null;
}

const byUrgency = (a: QueuedItem, b: QueuedItem): number => b.plan.rank - a.plan.rank || byOrder(a, b);

/** Text and photos have a channel each. No photo starts while text is going, and text never waits for a photo. */
export function createSender(state: WorkspaceState, onSent?: () => void): Sender {
  const { outbox, work, connection, platform, storage } = state;
  const text: Channel = { due: [], run: null };
  const photos: Channel = { due: [], run: null };
  const inChannel = new Set<QueuedItem>();
  const backingOff = new Map<QueuedItem, { cancel: () => void; isRetryAfter: boolean }>();
  const blockedBy = new Map<QueuedItem, Set<QueuedItem>>();
  let reconnects = 0;

  const isSendable = (entry: QueuedItem): boolean =>
    outbox.find(entry.item.id) === entry &&
    entry.item.state !== 'refused' &&
    !entry.isSending &&
    !backingOff.has(entry);

  function enqueue(entry: QueuedItem): void {
    if (inChannel.has(entry) || !isSendable(entry)) return;
    inChannel.add(entry);
    insertSorted((entry.item.kind === 'photo' ? photos : text).due, entry, byUrgency);
  }

  function endBackoff(entry: QueuedItem): void {
    backingOff.get(entry)?.cancel();
    backingOff.delete(entry);
    enqueue(entry);
  }

  const mayRun = (channel: Channel): boolean =>
    !storage.isClosed() && !connection.isPaused.get() && (channel === text || text.run === null);

  function takeNext(channel: Channel): QueuedItem | undefined {
    while (mayRun(channel)) {
      const entry = channel.due.shift();
      if (!entry) break;
      inChannel.delete(entry);
      if (!isSendable(entry)) continue;
      const [blocker] = outbox.blockers(entry);
      if (!blocker) return entry;
      blockedBy.set(blocker, (blockedBy.get(blocker) ?? new Set<QueuedItem>()).add(entry));
    }
    return undefined;
  }

  const saveProgress = (
    { captureId, item: { id } }: QueuedItem,
    progress: Partial<SendProgress> | null,
  ): Promise<void> =>
    work.saveBestEffort(captureId, (items) =>
      items.flatMap((item) => (item.id !== id ? [item] : progress ? [{ ...item, ...progress }] : [])),
    );

  async function recordFailure(entry: QueuedItem, error: unknown, hasReconnected: boolean): Promise<void> {
    const { retryAfterMs, ...failure } = sendFailureOf(error);
    const attempts = entry.item.attempts + 1;
    // A reconnect that came while the request was hanging on the old network still counts.
    const waitMs = retryAfterMs || (hasReconnected && !isRefusal(error) ? 0 : backoffMs(attempts));
    const isRetried = failure.state !== 'refused';
    if (isRetried && waitMs > 0) {
      const cancel = platform.clock.after(waitMs, () => {
        endBackoff(entry);
        startChannels();
      });
      backingOff.set(entry, { cancel, isRetryAfter: retryAfterMs > 0 });
    }
    await saveProgress(entry, { ...failure, attempts, nextTryAt: isRetried ? state.now() + waitMs : null });
  }

  function show(entry: QueuedItem, changes: Pick<QueuedItem, 'isSending' | 'progress'>): void {
    Object.assign(entry, changes);
    if (outbox.find(entry.item.id) === entry) outbox.changed.emit([entry]);
  }

  async function attempt(entry: QueuedItem): Promise<boolean> {
    const { item } = entry;
    const mergesBefore = mergeCount();
    const reconnectsBefore = reconnects;
    show(entry, { isSending: true, progress: item.kind === 'photo' ? 0 : null });
    try {
      const changes = await kindOf(item).send(item.payload, {
        itemId: item.id,
        api: connection.api,
        caches: state.caches,
        userRecords: state.userRecords,
        readPhoto: (photoId) => platform.photos.read(storage.userId, photoId),
        onProgress(progress) {
          if (entry.isSending) show(entry, { isSending: true, progress });
        },
      });
      await storeServerChanges(state, changes, mergesBefore);
      await saveProgress(entry, null);
      return true;
    } catch (error) {
      const isItemsFault = !storage.isClosed() && !connection.isPaused.get();
      if (isItemsFault) await recordFailure(entry, error, reconnects !== reconnectsBefore);
      return false;
    } finally {
      show(entry, { isSending: false, progress: null });
    }
  }

  async function drain(channel: Channel): Promise<void> {
    // Whoever has just saved hears of it before any sending starts.
    await Promise.resolve();
    let hasSent = false;
    for (let entry = takeNext(channel); entry; entry = takeNext(channel)) {
      if (await attempt(entry)) hasSent = true;
    }
    channel.run = null;
    startChannels();
    if (hasSent) onSent?.();
  }

  function startChannels(): void {
    for (const channel of [text, photos]) {
      if (channel.due.length > 0 && mayRun(channel)) channel.run ??= drain(channel);
    }
  }

  outbox.changed.subscribe((entries) => {
    for (const entry of entries) {
      if (outbox.find(entry.item.id) !== entry) {
        endBackoff(entry);
        blockedBy.get(entry)?.forEach(enqueue);
        blockedBy.delete(entry);
      } else enqueue(entry);
    }
    startChannels();
  });

  outbox.all().sort(byUrgency).forEach(enqueue);

  return {
    reconnect() {
      reconnects += 1;
      for (const [entry, { isRetryAfter }] of backingOff) if (!isRetryAfter) endBackoff(entry);
      startChannels();
    },
    async retry(itemId) {
      const entry = outbox.find(itemId);
      if (!entry) return;
      endBackoff(entry);
      startChannels();
      await work.saveBestEffort(entry.captureId, (items) =>
        items.map((item) =>
          item.id === itemId && item.state === 'refused' ? { ...item, state: 'waiting' } : item,
        ),
      );
    },
    async idle() {
      while (text.run ?? photos.run) await (text.run ?? photos.run);
    },
    stop() {
      for (const { cancel } of backingOff.values()) cancel();
    },
  };
}

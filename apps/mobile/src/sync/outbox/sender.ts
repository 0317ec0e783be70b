import { isRefusal } from '@fleet-tyres/shared';
import type { Core } from '../core';
import { kindOf, type Progress } from '../kinds';
import { backoffMs, failureOf } from './failure';
import { byOrder, insertSorted, type Entry } from './queue';

export interface Sender {
  /** Tries everything that is only waiting for its time. */
  reconnect: () => void;
  /** Tries one item now, whatever it was waiting for. */
  retry: (itemId: string) => Promise<void>;
  /** Resolves when nothing is being sent. */
  idle: () => Promise<void>;
  stop: () => void;
}

interface Line {
  due: Entry[];
  run: Promise<void> | null;
}

const byUrgency = (a: Entry, b: Entry): number => b.plan.rank - a.plan.rank || byOrder(a, b);

/** Text and photos have a line each. No photo starts while text is going, and text never waits for a photo. */
export function createSender(core: Core, onSent: () => void): Sender {
  const { queue, work, connection, platform, disk } = core;
  const text: Line = { due: [], run: null };
  const photos: Line = { due: [], run: null };
  const inLine = new Set<Entry>();
  const resting = new Map<Entry, { cancel: () => void; isAskedFor: boolean }>();
  const behind = new Map<Entry, Set<Entry>>();
  let reconnects = 0;

  const isSendable = (entry: Entry): boolean =>
    queue.find(entry.item.id) === entry &&
    (entry.item.state === 'waiting' || entry.item.state === 'failed') &&
    !entry.isSending &&
    !resting.has(entry);

  function offer(entry: Entry): void {
    if (inLine.has(entry) || !isSendable(entry)) return;
    inLine.add(entry);
    insertSorted((entry.item.kind === 'photo' ? photos : text).due, entry, byUrgency);
  }

  function wake(entry: Entry): void {
    resting.get(entry)?.cancel();
    resting.delete(entry);
    offer(entry);
  }

  const mayRun = (line: Line): boolean =>
    !disk.isClosed() && !connection.isPaused.get() && (line === text || text.run === null);

  function takeNext(line: Line): Entry | undefined {
    while (mayRun(line)) {
      const entry = line.due.shift();
      if (!entry) break;
      inLine.delete(entry);
      if (!isSendable(entry)) continue;
      const [blocker] = queue.blockers(entry);
      if (!blocker) return entry;
      behind.set(blocker, (behind.get(blocker) ?? new Set<Entry>()).add(entry));
    }
    return undefined;
  }

  const record = ({ captureId, item: { id } }: Entry, progress: Partial<Progress> | null): Promise<void> =>
    work.note(captureId, (items) =>
      items.flatMap((item) => (item.id !== id ? [item] : progress ? [{ ...item, ...progress }] : [])),
    );

  async function recordFailure(entry: Entry, error: unknown, hasReconnected: boolean): Promise<void> {
    const { retryAfterMs, ...failure } = failureOf(error);
    const attempts = entry.item.attempts + 1;
    // A reconnect that came while the request was hanging on the old network still counts.
    const waitMs = retryAfterMs || (hasReconnected && !isRefusal(error) ? 0 : backoffMs(attempts));
    const isRetried = failure.state !== 'refused';
    if (isRetried && waitMs > 0) {
      const cancel = platform.clock.after(waitMs, () => {
        wake(entry);
        pump();
      });
      resting.set(entry, { cancel, isAskedFor: retryAfterMs > 0 });
    }
    await record(entry, { ...failure, attempts, nextTryAt: isRetried ? core.now() + waitMs : null });
  }

  function show(entry: Entry, changes: Pick<Entry, 'isSending' | 'progress'>): void {
    Object.assign(entry, changes);
    if (queue.find(entry.item.id) === entry) queue.changed.emit([entry]);
  }

  async function attempt(entry: Entry): Promise<boolean> {
    const { item } = entry;
    const kind = kindOf(item);
    const reconnectsBefore = reconnects;
    show(entry, { isSending: true, progress: item.kind === 'photo' ? 0 : null });
    try {
      await kind.send(item.payload, {
        id: item.id,
        api: connection.api,
        caches: core.caches,
        personal: core.personal,
        readPhoto: (photoId) => platform.photos.read(disk.userId, photoId),
        onProgress(progress) {
          if (entry.isSending) show(entry, { isSending: true, progress });
        },
      });
      await record(entry, kind.awaitsPull ? { state: 'sent' } : null);
      return true;
    } catch (error) {
      const isItemsFault = !disk.isClosed() && !connection.isPaused.get();
      if (isItemsFault) await recordFailure(entry, error, reconnects !== reconnectsBefore);
      return false;
    } finally {
      show(entry, { isSending: false, progress: null });
    }
  }

  async function drain(line: Line): Promise<void> {
    // Whoever has just saved hears of it before any sending starts.
    await Promise.resolve();
    let hasSent = false;
    for (let entry = takeNext(line); entry; entry = takeNext(line)) {
      if (await attempt(entry)) hasSent = true;
    }
    line.run = null;
    pump();
    if (hasSent) onSent();
  }

  function pump(): void {
    for (const line of [text, photos]) {
      if (line.due.length > 0 && mayRun(line)) line.run ??= drain(line);
    }
  }

  queue.changed.subscribe((entries) => {
    for (const entry of entries) {
      const isGone = queue.find(entry.item.id) !== entry || entry.item.state === 'sent';
      if (isGone) {
        wake(entry);
        behind.get(entry)?.forEach(offer);
        behind.delete(entry);
      } else offer(entry);
    }
    pump();
  });

  queue.all().sort(byUrgency).forEach(offer);

  return {
    reconnect() {
      reconnects += 1;
      for (const [entry, { isAskedFor }] of resting) if (!isAskedFor) wake(entry);
      pump();
    },
    async retry(itemId) {
      const entry = queue.find(itemId);
      if (!entry) return;
      wake(entry);
      pump();
      await work.note(entry.captureId, (items) =>
        items.map((item) =>
          item.id === itemId && item.state === 'refused' ? { ...item, state: 'waiting' } : item,
        ),
      );
    },
    async idle() {
      while (text.run ?? photos.run) await (text.run ?? photos.run);
    },
    stop() {
      for (const { cancel } of resting.values()) cancel();
    },
  };
}

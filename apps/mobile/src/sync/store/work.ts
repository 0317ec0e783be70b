import type { Records } from '../contract';
import { photosOfDraft, type Draft } from '../drafts';
import type { OutboxItem } from '../kinds';
import { createSignal, derive, hasSameItems } from '../live';
import type { Queue } from '../outbox/queue';
import type { PhotoFiles } from '../platform';
import { coalesce, ignore } from '../tasks';
import { keysUnder, userKey } from './keys';
import type { Personal } from './personal';
import type { Disk } from './slot';
import { readWorkOf, setAside, type WorkRecord } from './work-records';

type Change = (items: readonly OutboxItem[]) => readonly OutboxItem[];

/** Drafts and captures: what exists nowhere else. Memory shows a capture only once storage has it. */
export interface Work {
  drafts: Records<Draft>;
  /** Reads the records that have not been read yet. */
  read: () => Promise<void>;
  /** How many records storage has not given up, or that could not be set aside. */
  unread: { count: () => number; subscribe: (listener: () => void) => () => void };
  /** The draft with this id was sent or discarded since launch. */
  isFinished: (id: string) => boolean;
  ownsPhoto: (photoId: string) => boolean;
  saveDraft: (draft: Draft) => Promise<void>;
  discardDraft: (id: string) => Promise<void>;
  /** Changes a capture's items in one write, in place of any draft. Rejects, changing nothing, if that fails. */
  save: (captureId: string, change: Change) => Promise<void>;
  /** For the outbox's own progress, which goes on with storage full: at worst an item is sent again. */
  note: (captureId: string, change: Change) => Promise<void>;
}

export function createWork(disk: Disk, queue: Queue, personal: Personal, photos: PhotoFiles): Work {
  const { store, userId, lane } = disk;
  const prefix = userKey(userId, 'work/');
  const drafts = new Map<string, Draft>();
  const draftWrites = new Map<string, () => Promise<void>>();
  const finished = new Set<string>();
  const draftsChanged = createSignal();
  const unreadChanged = createSignal();
  let unread = new Set(keysUnder(disk.keys, prefix));

  async function write(id: string, record: WorkRecord | null): Promise<void> {
    if (unread.has(prefix + id)) throw new Error(`The record ${id} is unread, and must not be overwritten`);
    await (record ? store.setItem(prefix + id, JSON.stringify(record)) : store.removeItem(prefix + id));
  }

  // A closed workspace must not write over what its successor has read.
  const whileOpen = (task: () => Promise<void>): Promise<void> =>
    disk.isClosed() ? Promise.reject(new Error('The workspace is closed')) : lane(task);

  const ownsPhoto = (photoId: string): boolean =>
    queue.namingPhoto(photoId).some(({ item }) => item.state !== 'sent') ||
    [...drafts.values()].some((draft) => photosOfDraft(draft).includes(photoId));

  function release(photoIds: readonly string[]): void {
    if (unread.size > 0) return;
    // A file that will not go is found again at the next launch.
    for (const id of photoIds) if (!ownsPhoto(id)) photos.remove(userId, id).catch(ignore);
  }

  const isFinished = (id: string): boolean => finished.has(id) || queue.itemsOf(id).length > 0;

  function finish(id: string): void {
    finished.add(id);
    draftWrites.delete(id);
    if (drafts.delete(id)) draftsChanged.emit();
  }

  const change = (id: string, edit: Change, isWriteNeeded: boolean): Promise<void> =>
    whileOpen(async () => {
      const before = queue.itemsOf(id);
      const items = edit(before);
      if (hasSameItems(items, before)) return;
      const isStored = await write(id, items.length > 0 ? { items: [...items] } : null).then(
        () => true,
        (error: unknown) => {
          if (isWriteNeeded) throw error;
          return false;
        },
      );
      const draft = drafts.get(id);
      const named = before.flatMap((item) => queue.find(item.id)?.plan.photoIds ?? []);
      queue.set(id, items);
      finish(id);
      if (isStored) release(draft ? photosOfDraft(draft) : named);
    });

  const read = coalesce(async () => {
    if (unread.size === 0) return;
    const found = await lane(() => readWorkOf(store, userId, [...unread]));
    const left = new Set(found.unread);
    for (const [key, text] of found.corrupt)
      await setAside(disk, personal, key, text).catch(() => left.add(key));
    unread = left;
    for (const [key, record] of found.records) {
      if ('draft' in record) drafts.set(record.draft.id, record.draft);
      else queue.set(key.slice(prefix.length), record.items);
    }
    if (found.records.size > 0) draftsChanged.emit();
    unreadChanged.emit();
  });

  return {
    drafts: {
      ...derive([draftsChanged], () => [...drafts.values()], hasSameItems),
      find: (id) => drafts.get(id),
      isLoaded: () => true,
    },
    read,
    unread: { count: () => unread.size, subscribe: unreadChanged.subscribe },
    isFinished,
    ownsPhoto,
    async saveDraft(draft) {
      const { id } = draft;
      if (disk.isClosed() || isFinished(id)) return;
      drafts.set(id, draft);
      draftsChanged.emit();
      const writeLatest =
        draftWrites.get(id) ??
        coalesce(async () => {
          const latest = drafts.get(id);
          if (latest) await write(id, { draft: latest });
        }, lane);
      draftWrites.set(id, writeLatest);
      await writeLatest();
    },
    discardDraft: (id) =>
      whileOpen(async () => {
        const draft = drafts.get(id);
        if (draft) await write(id, null);
        finish(id);
        if (draft) release(photosOfDraft(draft));
      }),
    save: (id, edit) => change(id, edit, true),
    note: (id, edit) => change(id, edit, false).catch(ignore),
  };
}

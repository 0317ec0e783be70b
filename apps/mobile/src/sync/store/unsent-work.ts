import { derivedId, t } from '@fleet-tyres/shared';
import { noop } from 'es-toolkit';
import type { Records } from '../contract';
import { photosOfDraft, type Draft } from '../drafts';
import type { OutboxItem } from '../kinds';
import { createSignal, derive, hasSameItems, type Signal } from '../live';
import type { Outbox } from '../outbox/outbox';
import type { PhotoFiles } from '../platform';
import { coalesce } from '../coalesce';
import { keysUnder, userKey } from './keys';
import type { UserStorage } from './stored-value';
import type { UserRecords } from './user-records';
import { asideKey, readWorkOf, writeWork, type WorkRecord } from './work-records';

type Change = (items: readonly OutboxItem[]) => readonly OutboxItem[];

/**
 * Drafts and captures, which exist nowhere else. A capture is the outbox items that one form queued.
 * Memory shows a capture only once storage has it.
 */
export interface UnsentWork {
  drafts: Records<Draft>;
  /** Reads the records that have not been read yet. */
  read: () => Promise<void>;
  /** How many records could not be read, or could not be set aside. */
  unread: { count: () => number; subscribe: (listener: () => void) => () => void };
  /** The draft with this id was sent or discarded since launch. */
  isFinished: (id: string) => boolean;
  /** Protects a new photo's file until a draft or capture names it. */
  expectPhoto: (photoId: string) => void;
  ownsPhoto: (photoId: string) => boolean;
  /** Some photo is no longer needed by any draft or capture. */
  onPhotosReleased: Signal['subscribe'];
  saveDraft: (draft: Draft) => Promise<void>;
  discardDraft: (id: string) => Promise<void>;
  /** Changes a capture's items in one write, in place of any draft. Rejects, changing nothing, if that fails. */
  save: (captureId: string, change: Change) => Promise<void>;
  /** For the outbox's own progress, which goes on with storage full: at worst an item is sent again. */
  saveBestEffort: (captureId: string, change: Change) => Promise<void>;
}

export function createUnsentWork(
  storage: UserStorage,
  outbox: Outbox,
  userRecords: UserRecords,
  photos: PhotoFiles,
): UnsentWork {
  const { store, userId, inTurn } = storage;
  const prefix = userKey(userId, 'work/');
  const drafts = new Map<string, Draft>();
  const draftWrites = new Map<string, () => Promise<void>>();
  const finished = new Set<string>();
  const expectedPhotos = new Set<string>();
  const keysSetAside = new Set<string>();
  const draftsChanged = createSignal();
  const unreadChanged = createSignal();
  const photosReleased = createSignal();
  let unread = new Set(keysUnder(storage.keys, prefix));

  async function write(id: string, record: WorkRecord): Promise<void> {
    if (unread.has(prefix + id)) throw new Error(`The record ${id} is unread, and must not be overwritten`);
    await writeWork(store, prefix + id, record);
  }

  // A closed workspace must not write over what its successor has read.
  const whileOpen = (task: () => Promise<void>): Promise<void> =>
    storage.isClosed() ? Promise.reject(new Error('The workspace is closed')) : inTurn(task);

  const ownsPhoto = (photoId: string): boolean =>
    expectedPhotos.has(photoId) ||
    outbox.namingPhoto(photoId).length > 0 ||
    [...drafts.values()].some((draft) => photosOfDraft(draft).includes(photoId));

  function release(photoIds: readonly string[]): void {
    for (const id of photoIds) expectedPhotos.delete(id);
    if (!photoIds.every(ownsPhoto)) photosReleased.emit();
  }

  const isFinished = (id: string): boolean => finished.has(id) || outbox.itemsOf(id).length > 0;

  function finish(id: string): void {
    finished.add(id);
    draftWrites.delete(id);
    if (drafts.delete(id)) draftsChanged.emit();
  }

  const change = (id: string, edit: Change, isWriteNeeded: boolean): Promise<void> =>
    whileOpen(async () => {
      const before = outbox.itemsOf(id);
      const items = edit(before);
      if (hasSameItems(items, before)) return;
      const isStored = await write(id, { items: [...items] }).then(
        () => true,
        (error: unknown) => {
          if (isWriteNeeded) throw error;
          return false;
        },
      );
      const draft = drafts.get(id);
      const named = before.flatMap((item) => outbox.find(item.id)?.plan.photos?.ids ?? []);
      outbox.set(id, items);
      finish(id);
      if (isStored) release(draft ? photosOfDraft(draft) : named);
    });

  /** Keeps what is left of a damaged record where it stops nothing, and tells the user. */
  async function setAside(key: string, text: string): Promise<void> {
    await userRecords.addNotice({
      id: derivedId(key),
      kind: 'unreadableRecord',
      message: t('outbox.corruptRecord'),
    });
    await whileOpen(() => store.setItem(asideKey(userId, key), text));
    keysSetAside.add(key);
  }

  /** Nothing says which photos a vanished record named, so all that nothing else names are kept for good. */
  async function keepPhotosOfVanished(key: string): Promise<void> {
    if (keysSetAside.has(key)) return;
    const spares = userRecords.sparePhotos.get();
    const unclaimed = (await photos.list(userId)).filter((id) => !ownsPhoto(id) && !(id in spares));
    await setAside(key, unclaimed.join());
  }

  const read = coalesce(async () => {
    if (unread.size === 0) return;
    const found = await inTurn(() => readWorkOf(store, userId, [...unread]));
    const left = new Set(found.unread);
    for (const [key, text] of found.corrupt) {
      await setAside(key, text)
        .then(() => whileOpen(() => store.removeItem(key)))
        .catch(() => left.add(key));
    }
    unread = left;
    for (const [key, record] of found.records) {
      if ('draft' in record) drafts.set(record.draft.id, record.draft);
      else outbox.set(key.slice(prefix.length), record.items);
    }
    if (found.records.size > 0) draftsChanged.emit();
    unreadChanged.emit();
    for (const key of found.vanished) await keepPhotosOfVanished(key).catch(noop);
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
    expectPhoto: (photoId) => void expectedPhotos.add(photoId),
    ownsPhoto,
    onPhotosReleased: photosReleased.subscribe,
    async saveDraft(draft) {
      const { id } = draft;
      if (storage.isClosed() || isFinished(id)) return;
      drafts.set(id, draft);
      draftsChanged.emit();
      const writeLatest =
        draftWrites.get(id) ??
        coalesce(async () => {
          const latest = drafts.get(id);
          if (latest) await write(id, { draft: latest });
        }, inTurn);
      draftWrites.set(id, writeLatest);
      await writeLatest();
    },
    discardDraft: (id) =>
      whileOpen(async () => {
        const draft = drafts.get(id);
        if (draft) await write(id, { items: [] });
        finish(id);
        if (draft) release(photosOfDraft(draft));
      }),
    save: (id, edit) => change(id, edit, true),
    saveBestEffort: (id, edit) => change(id, edit, false).catch(noop),
  };
}

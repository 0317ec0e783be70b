/** What a manager can do about the unsent work that another user left on a shared phone. */
import { LIMITS, countCharacters, t } from '@fleet-tyres/shared';
import { intersection, isEqual, noop, pick } from 'es-toolkit';
import { atom } from 'nanostores';
import pLimit from 'p-limit';
import type { StrandedWork, Workspace } from '../contract';
import { kindOf, type NewOutboxItem, type OutboxItem } from '../kinds';
import { adoptionNote } from '../outbox/adoption';
import { photoItem, placeItems, withPhotoItems, withdrawalItem } from '../outbox/new-items';
import type { WorkspaceState } from '../state';
import { usersWithWork } from '../store/keys';
import { readStrandedItems } from '../store/stranded-work';
import { readUserRecord } from '../store/user-records';
import { removeUnusedPhotos, writeWork } from '../store/work-records';
import { assertAllowed } from './checks';

/** The item as the manager sends it. It keeps its id, so it is stored once even if the author's post did arrive. */
function adopted(
  state: WorkspaceState,
  item: OutboxItem,
  name: string,
  heldPhotoIds: string[],
): NewOutboxItem[] {
  const { id, kind, payload } = item;
  if (kind === 'photo' && heldPhotoIds.includes(id)) return [photoItem(payload)];
  if (kind === 'photo' || kind === 'photoWithdrawal') return [withdrawalItem(payload)];
  if (kind !== 'defect' && kind !== 'event') return [];

  const photoIds = intersection(payload.input.photoIds, heldPhotoIds);
  if (kind === 'defect') {
    const defect = { ...payload.input, ...pick(payload, ['vehicleId', 'registration']) };
    return [
      { id, kind, payload: { ...payload, input: { ...payload.input, photoIds } } },
      adoptionNote(state, defect, t('outbox.adopted', { name })),
    ];
  }
  const credit = t('outbox.adoptedNote', { name });
  const credited = [payload.input.note, credit].filter(Boolean).join('\n');
  const holdsCredit = payload.input.action === 'note' && countCharacters(credited) <= LIMITS.noteLength;
  const changes = payload.input.changes && pick(payload.input.changes, ['severity']);
  const input = { ...payload.input, photoIds, changes, ...(holdsCredit && { note: credited }) };
  const event = { id, kind, payload: { ...payload, input } };
  return holdsCredit
    ? [event]
    : [event, adoptionNote(state, { ...payload, id: payload.defectId }, credit, id)];
}

/** The workshop stops waiting for the photos of records that it already has. */
const withdrawalsFor = (items: OutboxItem[]): NewOutboxItem[] =>
  items.flatMap(({ kind, payload }) =>
    (kind === 'photo' || kind === 'photoWithdrawal') && !items.some(({ id }) => id === payload.ownerId)
      ? withdrawalItem(payload)
      : [],
  );

interface Stranded extends Pick<Workspace, 'stranded' | 'adoptDefects' | 'clearStranded'> {
  findStranded: (keys: readonly string[]) => Promise<void>;
}

export function createStranded(state: WorkspaceState): Stranded {
  const { storage, outbox, work, platform, me } = state;
  const { store, photos } = platform;
  const stranded = atom<readonly StrandedWork[]>([]);
  const oneAtATime = pLimit(1);

  const photoIdsOf = (items: OutboxItem[]): string[] =>
    items.flatMap((item) => kindOf(item).plan(item.payload, me()).photos?.ids ?? []);

  /** The author's name, if the signed-in user manages their organisation. */
  async function managedName(userId: string): Promise<string | null> {
    const { role, orgId } = me().user;
    if (role !== 'manager' || userId === storage.userId) return null;
    const author = (await readUserRecord(store, userId, 'profile'))?.me.user;
    return author?.orgId === orgId ? author.name : null;
  }

  async function findStranded(keys: readonly string[]): Promise<void> {
    const found: StrandedWork[] = [];
    for (const userId of usersWithWork(keys).filter((id) => id !== storage.userId)) {
      const theirs = await readStrandedItems(store, userId, keys);
      const isManaged = (await managedName(userId)) !== null;
      const adoptable = isManaged ? [...theirs.adoptable] : [];
      const adoptableDefects = adoptable.filter(({ kind }) => kind === 'defect').length;
      const adoptableExtras = adoptable.length - adoptableDefects;
      const clearable = isManaged ? theirs.clearable.size : 0;
      if (theirs.unsent > 0)
        found.push({ userId, unsent: theirs.unsent, adoptableDefects, adoptableExtras, clearable });
    }
    if (!isEqual(found, stranded.get())) stranded.set(found);
  }

  /** Queues what replaces the author's items before it deletes them, so that a kill loses nothing. */
  async function takeOver(
    fromUserId: string,
    which: 'adoptable' | 'clearable',
    replace: (taken: OutboxItem[], name: string) => NewOutboxItem[] | Promise<NewOutboxItem[]>,
  ): Promise<void> {
    const name = await managedName(fromUserId);
    assertAllowed(name !== null);
    const theirs = await readStrandedItems(store, fromUserId, await store.getAllKeys());
    for (const { key, items } of theirs.captures) {
      const taken = items.filter((item) => theirs[which].has(item));
      if (taken.length === 0) continue;
      const replacements = await replace(taken, name);
      const unqueued = (): NewOutboxItem[] =>
        withPhotoItems(state, replacements).filter(({ id }) => !outbox.find(id));
      if (replacements[0])
        await work.save(replacements[0].id, (own) => [...own, ...placeItems(state, unqueued())]);
      await storage.inTurn(() =>
        writeWork(store, key, { items: items.filter((item) => !taken.includes(item)) }),
      );
    }
    await findStranded(await store.getAllKeys());
    await removeUnusedPhotos(platform, fromUserId, photoIdsOf([...theirs[which]])).catch(noop);
  }

  return {
    stranded,
    findStranded,
    adoptDefects: (fromUserId) =>
      oneAtATime(() =>
        takeOver(fromUserId, 'adoptable', async (taken, name) => {
          const held = intersection(await photos.list(fromUserId), photoIdsOf(taken));
          for (const id of held) {
            work.expectPhoto(id);
            await photos.copy(fromUserId, storage.userId, id);
          }
          return taken.flatMap((item) => adopted(state, item, name, held));
        }),
      ),
    clearStranded: (fromUserId) => oneAtATime(() => takeOver(fromUserId, 'clearable', withdrawalsFor)),
  };
}

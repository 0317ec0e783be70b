import { t, type Me } from '@fleet-tyres/shared';
import { noop } from 'es-toolkit';
import type { LimitFunction } from 'p-limit';
import { createConnection, type Connection } from './connection';
import { LISTS, mapLists, type ListName, type ListRecords } from './lists';
import { Outbox } from './outbox/outbox';
import type { Platform } from './platform';
import { createCache, type Cache } from './store/cache';
import type { UserStorage } from './store/stored-value';
import { createUnsentWork, type UnsentWork } from './store/unsent-work';
import { openUserRecords, type Profile, type UserRecords } from './store/user-records';

export type Caches = { [Name in ListName]: Cache<ListRecords[Name]> };

/** The state of one open workspace, which its sender, puller, views and actions share. */
export interface WorkspaceState {
  platform: Platform;
  storage: UserStorage;
  userRecords: UserRecords;
  caches: Caches;
  outbox: Outbox;
  work: UnsentWork;
  connection: Connection;
  me: () => Me;
  now: () => number;
  /** Ends its requests. Writes that are waiting their turn still land, and no others begin. */
  close: () => void;
}

export interface OpenOptions {
  platform: Platform;
  /** Orders the small writes of every workspace on the phone. */
  inTurn: LimitFunction;
  profile: Profile;
  /** The server has said that the user no longer belongs to the organisation. */
  onRemoved: () => void;
}

/** Reads what the first screen needs. The long lists are left for later. */
export async function openState({
  platform,
  inTurn,
  profile,
  onRemoved,
}: OpenOptions): Promise<WorkspaceState> {
  const { store } = platform;
  const closing = new AbortController();
  const userId = profile.me.user.id;
  // In turn, so that the last writes of a closed workspace are there to be read.
  const keys = await inTurn(() => store.getAllKeys());
  const storage = { store, userId, keys, inTurn, isClosed: () => closing.signal.aborted };

  const userRecords = await openUserRecords(storage, profile);
  const me = (): Me => userRecords.profile.get().me;
  const now = (): number => platform.clock.now() + userRecords.profile.get().clockOffsetMs;
  const onDamage = (): void =>
    void userRecords.addNotice({ id: 'lists', kind: 'unreadableRecord', message: t('outbox.damagedLists') });
  const caches = mapLists((name) =>
    createCache<{ id: string }>(storage, { ...LISTS[name], name }, onDamage),
  ) as Caches;
  const outbox = new Outbox(me);
  const work = createUnsentWork(storage, outbox, userRecords, platform.photos);
  const connection = createConnection(platform, userId, closing.signal, onRemoved);
  await Promise.all([
    work.read(),
    caches.depots.load(),
    caches.users.load(),
    connection.readTokens().catch(noop),
  ]);
  return {
    platform,
    storage,
    userRecords,
    caches,
    outbox,
    work,
    connection,
    me,
    now,
    close: () => closing.abort(),
  };
}

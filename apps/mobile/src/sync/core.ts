import { t, type Me } from '@fleet-tyres/shared';
import { createConnection, type Connection } from './connection';
import { Queue } from './outbox/queue';
import type { Platform } from './platform';
import { createCaches, type Caches } from './store/caches';
import { openPersonal, type Personal, type Profile } from './store/personal';
import type { Disk } from './store/slot';
import { createWork, type Work } from './store/work';
import { ignore } from './tasks';

/** The state of one open workspace, which its sender, puller, views and actions share. */
export interface Core {
  platform: Platform;
  disk: Disk;
  personal: Personal;
  caches: Caches;
  queue: Queue;
  work: Work;
  connection: Connection;
  me: () => Me;
  now: () => number;
}

/** Reads what the first screen needs. The long lists are left for later. */
export async function openCore(platform: Platform, disk: Disk, profile: Profile): Promise<Core> {
  const personal = await openPersonal(disk, profile);
  const me = (): Me => personal.profile.get().me;
  const now = (): number => platform.clock.now() + personal.profile.get().clockOffsetMs;
  const caches = createCaches(disk, () => {
    void personal.tell({ id: 'lists', kind: 'unreadableRecord', message: t('outbox.damagedLists') });
  });
  const queue = new Queue(me);
  const work = createWork(disk, queue, personal, platform.photos);
  const connection = createConnection(platform, disk.userId, disk.isClosed);
  await Promise.all([
    work.read(),
    caches.depots.load(),
    caches.users.load(),
    connection.readTokens().catch(ignore),
  ]);
  return { platform, disk, personal, caches, queue, work, connection, me, now };
}

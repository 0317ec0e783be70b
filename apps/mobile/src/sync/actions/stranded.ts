/** Unsent work that other users left on a shared phone. */
import { t } from '@fleet-tyres/shared';
import type { StrandedWork, Workspace } from '../contract';
import type { Core } from '../core';
import type { OutboxItem } from '../kinds';
import { createVariable } from '../live';
import { noteParcel, toItems } from '../outbox/parcels';
import type { KeyValueStore } from '../platform';
import { userKey, usersWithWork } from '../store/keys';
import { profileSchema } from '../store/personal';
import { readSlot } from '../store/slot';
import { readWorkOf } from '../store/work-records';
import { assertAllowed } from './checks';

interface Left {
  unsent: number;
  captures: { key: string; items: OutboxItem[] }[];
}

async function leftBy(store: KeyValueStore, userId: string, keys: readonly string[]): Promise<Left> {
  const { records, corrupt, unread } = await readWorkOf(store, userId, keys);
  const captures = [...records].flatMap(([key, record]) => ('items' in record ? [{ key, ...record }] : []));
  const unsent = captures.flatMap(({ items }) => items).filter(({ state }) => state !== 'sent');
  return { unsent: unsent.length + corrupt.size + unread.length, captures };
}

export async function countUnsentOnPhone(store: KeyValueStore): Promise<number> {
  const keys = await store.getAllKeys();
  const left = await Promise.all(usersWithWork(keys).map((userId) => leftBy(store, userId, keys)));
  return left.reduce((sum, { unsent }) => sum + unsent, 0);
}

type Report = { key: string; items: OutboxItem[]; report: OutboxItem & { kind: 'defect' } };

/** A defect on a vehicle that only its author's outbox knows would be refused, so it stays with them. */
function reportsIn({ captures }: Left): Report[] {
  const newVehicles = captures.flatMap(({ items }) => items.filter(({ kind }) => kind === 'addVehicle'));
  return captures.flatMap(({ key, items }) =>
    items.flatMap((report) =>
      report.kind === 'defect' && !newVehicles.some(({ id }) => id === report.payload.input.vehicleId)
        ? [{ key, items, report }]
        : [],
    ),
  );
}

export function createStranded(
  core: Core,
): Pick<Workspace, 'stranded' | 'adoptDefects'> & { look: (keys: readonly string[]) => Promise<void> } {
  const { disk, work, platform, me } = core;
  const { store, photos } = platform;
  const stranded = createVariable<readonly StrandedWork[]>([]);

  /** The author's name, if the signed-in user manages their organisation. */
  async function managedName(userId: string): Promise<string | null> {
    const { role, orgId } = me().user;
    if (role !== 'manager' || userId === disk.userId) return null;
    const author = (await readSlot(store, userKey(userId, 'profile'), profileSchema))?.me.user;
    return author?.orgId === orgId ? author.name : null;
  }

  async function look(keys: readonly string[]): Promise<void> {
    const found: StrandedWork[] = [];
    for (const userId of usersWithWork(keys)) {
      if (userId === disk.userId) continue;
      const left = await leftBy(store, userId, keys);
      const adoptableDefects = (await managedName(userId)) === null ? 0 : reportsIn(left).length;
      if (left.unsent > 0) found.push({ userId, unsent: left.unsent, adoptableDefects });
    }
    if (found.length > 0 || stranded.get().length > 0) stranded.set(found);
  }

  /** The defect keeps its id, so it is stored once even if its author's own post did arrive. */
  async function adopt(fromUserId: string, name: string, { key, items, report }: Report): Promise<void> {
    const { input, registration } = report.payload;
    const photoIds: string[] = [];
    for (const id of input.photoIds) {
      if ((await photos.displayUri(fromUserId, id)) === null) continue;
      await photos.copy(fromUserId, disk.userId, id);
      photoIds.push(id);
    }
    const note = noteParcel(core, { ...input, registration }, 'adopted', t('outbox.adopted', { name }));
    const payload = { input: { ...input, photoIds }, registration };
    await work.save(input.id, (own) =>
      own.length > 0 ? own : toItems(core, [{ id: input.id, kind: 'defect', payload }, note]),
    );
    const rest = items.filter((item) => item !== report && item.kind !== 'photo');
    await disk.lane(() =>
      rest[0] ? store.setItem(key, JSON.stringify({ items: rest })) : store.removeItem(key),
    );
  }

  return {
    stranded,
    look,
    async adoptDefects(fromUserId) {
      const name = await managedName(fromUserId);
      assertAllowed(name !== null);
      const reports = reportsIn(await leftBy(store, fromUserId, await store.getAllKeys()));
      reports.sort((a, b) => a.report.order - b.report.order);
      for (const report of reports) await adopt(fromUserId, name, report);
      const keys = await store.getAllKeys();
      await look(keys);
      // A leaver never signs in again, so their own clean-up would never run.
      const { records, corrupt, unread } = await readWorkOf(store, fromUserId, keys);
      const stillNamed = JSON.stringify([...records.values(), ...corrupt.values()]);
      for (const id of unread.length > 0
        ? []
        : reports.flatMap(({ report }) => report.payload.input.photoIds)) {
        if (!stillNamed.includes(id)) await photos.remove(fromUserId, id);
      }
    },
  };
}

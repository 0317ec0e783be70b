/** Unsent work that users who are not signed in have left on a shared phone. */
import { isWorse } from '@fleet-tyres/shared';
import { sortBy, sumBy } from 'es-toolkit';
import type { OutboxItem } from '../kinds';
import type { KeyValueStore } from '../platform';
import { usersWithWork } from './keys';
import { readWorkOf } from './work-records';

export interface StrandedItems {
  unsent: number;
  /** In the order that they were saved. */
  captures: { key: string; items: OutboxItem[] }[];
  /** What a manager can send: reports, notes, rises in severity, and photos of those or of sent records. */
  adoptable: Set<OutboxItem>;
  /** What a manager can delete: actions, notes, and photos of those or of sent records. */
  clearable: Set<OutboxItem>;
}

const isRise = ({ payload: { input, severity } }: OutboxItem & { kind: 'event' }): boolean =>
  input.action === 'amend' && isWorse(input.changes?.severity ?? severity, severity);

function classify(items: OutboxItem[]): Pick<StrandedItems, 'adoptable' | 'clearable'> {
  const byId = new Map(items.map((item) => [item.id, item]));
  /** The record with this id has been sent, or passes the test. */
  const isSentOr = (test: (item: OutboxItem) => boolean, id: string): boolean => {
    const item = byId.get(id);
    return !item || test(item);
  };
  const isAdoptable = (item: OutboxItem): boolean => {
    // A defect on a vehicle that only its author's outbox knows would be refused.
    if (item.kind === 'defect') return !byId.has(item.payload.vehicleId);
    if (item.kind === 'photo' || item.kind === 'photoWithdrawal')
      return isSentOr(isAdoptable, item.payload.ownerId);
    if (item.kind !== 'event') return false;
    return (
      (item.payload.input.action === 'note' || isRise(item)) && isSentOr(isAdoptable, item.payload.defectId)
    );
  };
  const isClearable = (item: OutboxItem): boolean =>
    item.kind === 'photo' || item.kind === 'photoWithdrawal'
      ? isSentOr(isClearable, item.payload.ownerId)
      : item.kind === 'event' && !isRise(item);
  return { adoptable: new Set(items.filter(isAdoptable)), clearable: new Set(items.filter(isClearable)) };
}

export async function readStrandedItems(
  store: KeyValueStore,
  userId: string,
  keys: readonly string[],
): Promise<StrandedItems> {
  const { records, corrupt, unread } = await readWorkOf(store, userId, keys);
  const captures = [...records].flatMap(([key, record]) => ('items' in record ? [{ key, ...record }] : []));
  const all = captures.flatMap(({ items }) => items);
  return {
    unsent: all.length + corrupt.size + unread.length,
    captures: sortBy(captures, [({ items }) => items[0]?.order]),
    ...classify(all),
  };
}

export async function countUnsentOnPhone(store: KeyValueStore): Promise<number> {
  const keys = await store.getAllKeys();
  const left = await Promise.all(usersWithWork(keys).map((userId) => readStrandedItems(store, userId, keys)));
  return sumBy(left, ({ unsent }) => unsent);
}

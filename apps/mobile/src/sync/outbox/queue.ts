import { compareText, type Me } from '@fleet-tyres/shared';
import type { OutboxState } from '../contract';
import { kindOf, type OutboxItem } from '../kinds';
import type { Plan } from '../kinds/kind';
import { createSignal } from '../live';

/** An item in memory. It is replaced, not changed, when its payload changes. */
export interface Entry {
  item: OutboxItem;
  readonly captureId: string;
  readonly plan: Plan;
  isSending: boolean;
  progress: number | null;
}

export const byOrder = (a: Entry, b: Entry): number =>
  a.item.order - b.item.order || compareText(a.item.id, b.item.id);

/** Adds to a sorted list. Items mostly arrive in order, so the search starts from the end. */
export function insertSorted(list: Entry[], entry: Entry, compare: typeof byOrder): void {
  let index = list.length;
  while (index > 0 && compare(list[index - 1] ?? entry, entry) > 0) index -= 1;
  list.splice(index, 0, entry);
}

const isStuck = ({ item }: Entry): boolean => item.state === 'failed' || item.state === 'refused';

/** The outbox in memory, indexed so that no save or send has to look at the rest of it. */
export class Queue {
  /** Gives the entries that came, went or changed. */
  readonly changed = createSignal<[readonly Entry[]]>();
  readonly stuck = new Set<Entry>();
  /** Confirmed, and shown until a pull brings their effects. */
  readonly sent = new Set<Entry>();
  private readonly entries = new Map<string, Entry>();
  private readonly captures = new Map<string, readonly OutboxItem[]>();
  private readonly index = new Map<string, Entry[]>();
  private readonly me: () => Me;
  private lowestOrder = 0;
  private highestOrder = 0;

  constructor(me: () => Me) {
    this.me = me;
  }

  get unsentCount(): number {
    return this.entries.size - this.sent.size;
  }

  find(itemId: string): Entry | undefined {
    return this.entries.get(itemId);
  }

  all(): Entry[] {
    return [...this.entries.values()];
  }

  itemsOf(captureId: string): readonly OutboxItem[] {
    return this.captures.get(captureId) ?? [];
  }

  /** In order. */
  about(vehicleId: string): readonly Entry[] {
    return this.index.get(`about/${vehicleId}`) ?? [];
  }

  namingPhoto(photoId: string): readonly Entry[] {
    return this.index.get(`photo/${photoId}`) ?? [];
  }

  /** The earliest unsent item that provides the name. */
  provider(name: string): Entry | undefined {
    return this.index.get(name)?.find(({ item }) => item.state !== 'sent');
  }

  /** What must be sent before this entry can be. */
  blockers(entry: Entry): Entry[] {
    return entry.plan.needs.flatMap((name) => {
      const first = this.provider(name);
      return first && byOrder(first, entry) < 0 ? [first] : [];
    });
  }

  /** The failed item that this entry is held behind, however far back. */
  holder(entry: Entry): Entry | undefined {
    for (const blocker of this.stuck.size > 0 ? this.blockers(entry) : []) {
      const found = isStuck(blocker) ? blocker : this.holder(blocker);
      if (found) return found;
    }
    return undefined;
  }

  stateOf(entry: Entry): OutboxState {
    if (entry.isSending) return 'sending';
    if (isStuck(entry)) return 'failed';
    return this.holder(entry) ? 'held' : 'waiting';
  }

  /** The first of `count` new places, behind everything or ahead of it. */
  reserve(count: number, end: 'back' | 'front' = 'back'): number {
    if (end === 'front') return (this.lowestOrder -= count);
    this.highestOrder += count;
    return this.highestOrder - count + 1;
  }

  /** Makes these the capture's items. */
  set(captureId: string, items: readonly OutboxItem[]): void {
    const touched: Entry[] = [];
    for (const { id, payload } of this.itemsOf(captureId)) {
      const entry = this.entries.get(id);
      if (!entry || items.some((item) => item.id === id && item.payload === payload)) continue;
      this.remove(entry);
      touched.push(entry);
    }
    for (const item of items) {
      const known = this.entries.get(item.id);
      if (known?.item === item) continue;
      const entry = known ?? this.add(captureId, item);
      entry.item = item;
      this.stuck[isStuck(entry) ? 'add' : 'delete'](entry);
      this.sent[item.state === 'sent' ? 'add' : 'delete'](entry);
      touched.push(entry);
    }
    if (items.length > 0) this.captures.set(captureId, items);
    else this.captures.delete(captureId);
    if (touched.length > 0) this.changed.emit(touched);
  }

  private namesOf({ item, plan }: Entry): string[] {
    return [
      `item/${item.id}`,
      ...plan.provides,
      ...plan.vehicleIds.map((id) => `about/${id}`),
      ...(plan.photoIds ?? []).map((id) => `photo/${id}`),
    ];
  }

  private add(captureId: string, item: OutboxItem): Entry {
    const plan = kindOf(item).plan(item.payload, this.me());
    const entry = { item, captureId, plan, isSending: false, progress: null };
    this.entries.set(item.id, entry);
    this.lowestOrder = Math.min(this.lowestOrder, item.order);
    this.highestOrder = Math.max(this.highestOrder, item.order);
    for (const name of this.namesOf(entry)) {
      const list = this.index.get(name) ?? [];
      insertSorted(list, entry, byOrder);
      this.index.set(name, list);
    }
    return entry;
  }

  private remove(entry: Entry): void {
    this.entries.delete(entry.item.id);
    this.stuck.delete(entry);
    this.sent.delete(entry);
    for (const name of this.namesOf(entry)) {
      const rest = this.index.get(name)?.filter((other) => other !== entry) ?? [];
      if (rest.length > 0) this.index.set(name, rest);
      else this.index.delete(name);
    }
  }
}

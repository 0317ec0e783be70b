import { compareText, type Me } from '@fleet-tyres/shared';
import type { OutboxState } from '../contract';
import { kindOf, type OutboxItem } from '../kinds';
import type { SendPlan } from '../kinds/kind';
import { createSignal } from '../live';

/** An item in memory. It is replaced, not changed, when its payload changes. */
export interface QueuedItem {
  item: OutboxItem;
  readonly captureId: string;
  readonly plan: SendPlan;
  isSending: boolean;
  progress: number | null;
}

export const byOrder = (a: QueuedItem, b: QueuedItem): number =>
  a.item.order - b.item.order || compareText(a.item.id, b.item.id);

/** Adds to a sorted list. Items mostly arrive in order, so the search starts from the end. */
export function insertSorted(list: QueuedItem[], entry: QueuedItem, compare: typeof byOrder): void {
  let index = list.length;
  while (index > 0 && compare(list[index - 1] ?? entry, entry) > 0) index -= 1;
  list.splice(index, 0, entry);
}

const isStuck = ({ item }: QueuedItem): boolean => item.state === 'retrying' || item.state === 'refused';

/** The outbox in memory, indexed so that no save or send has to look at the rest of it. */
export class Outbox {
  /** Gives the entries that came, went or changed. */
  readonly changed = createSignal<[readonly QueuedItem[]]>();
  readonly stuck = new Set<QueuedItem>();
  private readonly entries = new Map<string, QueuedItem>();
  private readonly captures = new Map<string, readonly OutboxItem[]>();
  private readonly index = new Map<string, QueuedItem[]>();
  private readonly me: () => Me;
  private lowestOrder = 0;
  private highestOrder = 0;

  constructor(me: () => Me) {
    this.me = me;
  }

  get size(): number {
    return this.entries.size;
  }

  find(itemId: string): QueuedItem | undefined {
    return this.entries.get(itemId);
  }

  all(): QueuedItem[] {
    return [...this.entries.values()];
  }

  itemsOf(captureId: string): readonly OutboxItem[] {
    return this.captures.get(captureId) ?? [];
  }

  /** In order. */
  forVehicle(vehicleId: string): readonly QueuedItem[] {
    return this.index.get(`for-vehicle/${vehicleId}`) ?? [];
  }

  namingPhoto(photoId: string): readonly QueuedItem[] {
    return this.index.get(`photo/${photoId}`) ?? [];
  }

  /** The items that provide the name, in order. */
  providers(name: string): readonly QueuedItem[] {
    return this.index.get(name) ?? [];
  }

  /** What must be sent before this entry can be. */
  blockers(entry: QueuedItem): QueuedItem[] {
    return entry.plan.needs.flatMap((name) => {
      const [first] = this.providers(name);
      return first && byOrder(first, entry) < 0 ? [first] : [];
    });
  }

  /** The failed item that this entry is held behind, however far back. */
  stuckBlocker(entry: QueuedItem): QueuedItem | undefined {
    for (const blocker of this.stuck.size > 0 ? this.blockers(entry) : []) {
      const found = isStuck(blocker) ? blocker : this.stuckBlocker(blocker);
      if (found) return found;
    }
    return undefined;
  }

  /** The entry itself if it was refused, or else the refused item that it is held behind. */
  refusalOf(entry: QueuedItem): QueuedItem | undefined {
    const cause = entry.item.state === 'refused' ? entry : this.stuckBlocker(entry);
    return cause?.item.state === 'refused' ? cause : undefined;
  }

  stateOf(entry: QueuedItem): OutboxState {
    if (entry.isSending) return 'sending';
    if (isStuck(entry)) return 'failed';
    return this.stuckBlocker(entry) ? 'held' : 'waiting';
  }

  /** The first of `count` new places, behind everything or ahead of it. */
  reserve(count: number, end: 'back' | 'front' = 'back'): number {
    if (end === 'front') return (this.lowestOrder -= count);
    this.highestOrder += count;
    return this.highestOrder - count + 1;
  }

  /** Makes these the capture's items. */
  set(captureId: string, items: readonly OutboxItem[]): void {
    const touched: QueuedItem[] = [];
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
      touched.push(entry);
    }
    if (items.length > 0) this.captures.set(captureId, items);
    else this.captures.delete(captureId);
    if (touched.length > 0) this.changed.emit(touched);
  }

  private namesOf({ item, plan }: QueuedItem): string[] {
    return [
      `item/${item.id}`,
      ...plan.provides,
      ...plan.vehicleIds.map((id) => `for-vehicle/${id}`),
      ...(plan.photos?.ids ?? []).map((id) => `photo/${id}`),
    ];
  }

  private add(captureId: string, item: OutboxItem): QueuedItem {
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

  private remove(entry: QueuedItem): void {
    this.entries.delete(entry.item.id);
    this.stuck.delete(entry);
    for (const name of this.namesOf(entry)) {
      const rest = this.index.get(name)?.filter((other) => other !== entry) ?? [];
      if (rest.length > 0) this.index.set(name, rest);
      else this.index.delete(name);
    }
  }
}

import { t } from '@fleet-tyres/shared';
import type { Live, OutboxEntry } from '../contract';
import type { Core } from '../core';
import { kindOf } from '../kinds';
import { derive, hasSameItems } from '../live';
import { byOrder, type Entry, type Queue } from '../outbox/queue';

/** Without a new vehicle, the reports behind it would be refused too. Its notice gives better ways out. */
export function canDiscard(queue: Queue, { item }: Entry): boolean {
  if (item.state !== 'refused') return false;
  const isClash = item.kind === 'addVehicle' && item.errorCode === 'registration_used';
  return !isClash || queue.about(item.id).every(({ captureId }) => captureId === item.id);
}

export function createOutboxView({ queue }: Core): Live<readonly OutboxEntry[]> {
  type Words = Pick<OutboxEntry, 'title' | 'detail' | 'defectId'> & { heldBehind: string; goesAfter: string };
  const words = new WeakMap<Entry, Words>();
  const rows = new WeakMap<Entry, OutboxEntry>();

  function wordsOf(entry: Entry): Words {
    const known = words.get(entry);
    if (known) return known;
    const described = kindOf(entry.item).describe(entry.item.payload);
    const { title } = described;
    const made = {
      ...described,
      heldBehind: t('outbox.heldBehind', { title }),
      goesAfter: t('outbox.goesAfter', { title }),
    };
    words.set(entry, made);
    return made;
  }

  function reasonOf(entry: Entry): string | null {
    const holder = queue.holder(entry);
    if (holder) return wordsOf(holder).heldBehind;
    const [blocker] = queue.blockers(entry);
    return blocker ? wordsOf(blocker).goesAfter : entry.item.lastError;
  }

  function rowOf(entry: Entry): OutboxEntry {
    const { id, savedAt, attempts, nextTryAt } = entry.item;
    const { title, detail, defectId } = wordsOf(entry);
    const row = {
      id,
      title,
      detail,
      defectId,
      state: queue.stateOf(entry),
      savedAt,
      attempts,
      nextTryAt: entry.isSending ? null : nextTryAt,
      reason: reasonOf(entry),
      progress: entry.progress,
      canDiscard: canDiscard(queue, entry),
    };
    const before = rows.get(entry);
    if (before && hasSameItems(Object.values(before), Object.values(row))) return before;
    rows.set(entry, row);
    return row;
  }

  return derive(
    [queue.changed],
    () =>
      queue
        .all()
        .filter(({ item }) => item.state !== 'sent')
        .sort(byOrder)
        .map(rowOf),
    hasSameItems,
  );
}

import { t } from '@fleet-tyres/shared';
import { canDiscard, discardedWith } from '../actions/discard';
import type { Live, OutboxEntry } from '../contract';
import type { WorkspaceState } from '../state';
import { kindOf } from '../kinds';
import { derive, hasSameItems } from '../live';
import { byOrder, type QueuedItem } from '../outbox/outbox';

export function createOutboxView(state: WorkspaceState): Live<readonly OutboxEntry[]> {
  const { outbox, connection } = state;
  type Words = Pick<OutboxEntry, 'title' | 'detail' | 'defectId'> & { heldBehind: string; goesAfter: string };
  const words = new WeakMap<QueuedItem, Words>();
  const rows = new WeakMap<QueuedItem, OutboxEntry>();

  function wordsOf(entry: QueuedItem): Words {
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

  function reasonOf(entry: QueuedItem): string | null {
    if (connection.isPaused.get() && !outbox.refusalOf(entry)) return t('outbox.signInToSend');
    const stuck = outbox.stuckBlocker(entry);
    if (stuck) return wordsOf(stuck).heldBehind;
    const [blocker] = outbox.blockers(entry);
    return blocker ? wordsOf(blocker).goesAfter : entry.item.lastError;
  }

  function rowOf(entry: QueuedItem): OutboxEntry {
    const { id, savedAt, attempts, nextTryAt } = entry.item;
    const { title, detail, defectId } = wordsOf(entry);
    const isDiscardable = canDiscard(outbox, entry);
    const row = {
      id,
      title,
      detail,
      defectId,
      photoId: entry.item.kind === 'photo' ? id : null,
      state: outbox.stateOf(entry),
      savedAt,
      attempts,
      nextTryAt: entry.isSending ? null : nextTryAt,
      reason: reasonOf(entry),
      progress: entry.progress,
      canDiscard: isDiscardable,
      alsoDiscards: isDiscardable ? discardedWith(state, entry).length - 1 : 0,
    };
    const before = rows.get(entry);
    if (before && hasSameItems(Object.values(before), Object.values(row))) return before;
    rows.set(entry, row);
    return row;
  }

  return derive(
    [outbox.changed, connection.isPaused],
    () => outbox.all().sort(byOrder).map(rowOf),
    hasSameItems,
  );
}

import { LIST_NAMES, type ListName, type ListsChanges, type ServerChanges } from './lists';
import { requeueLostEvents } from './restore/lost-events';
import type { Caches, WorkspaceState } from './state';
import type { Origin } from './store/cache';

function mergeList<Name extends ListName>(
  caches: Caches,
  name: Name,
  changes: ListsChanges[Name],
  origin: Origin,
): void {
  if (changes) caches[name].merge(changes, origin);
}

/**
 * Stores the server's records from a pull or a reply. `mergesBefore` is `mergeCount()` from before the request.
 * A reply with no `asOf` never replaces a copy that arrived meanwhile. If it was the newer, the next pull brings it.
 */
export async function storeServerChanges(
  state: WorkspaceState,
  { asOf = -1, ...lists }: ServerChanges,
  mergesBefore: number,
): Promise<void> {
  const { caches } = state;
  const origin = { mergesBefore, asOf };
  const names = LIST_NAMES.filter((name) => lists[name]);
  for (const name of names) await caches[name].load();
  // After a restore, the copies about to be replaced may hold the only record of this user's actions.
  const defects = lists.defects?.items.filter(({ id }) => !caches.defects.hasNewerCopy(id, origin));
  if (defects) await requeueLostEvents(state, defects);
  for (const name of names) mergeList(caches, name, lists[name], origin);
  for (const name of names) await caches[name].write();
}

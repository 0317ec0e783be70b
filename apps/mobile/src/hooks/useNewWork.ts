/** High and critical defects that a fitter has yet to look at. */
import { isUnresolved, isUrgent, oncePer, responsibleFor, type Defect } from '@fleet-tyres/shared';
import { intersection, memoize } from 'es-toolkit';
import { atom, type WritableAtom } from 'nanostores';
import { useEffect, useRef } from 'react';
import { alertFeedback } from '../device/haptics';
import { useWorkspace } from '../providers/workspace';
import type { LocalDefect, Preferences, Workspace } from '../sync/contract';
import { queueOf } from './useDefects';
import { useIsLoading, useLive, useMe, useRecord, useSelected } from './useLive';

/** Whoever raised it, or last reopened it or made it worse. */
const lastReporter = ({ events, raisedBy }: Defect): string =>
  events.filter(({ worsened, applied, action }) => worsened ?? (applied && action === 'reopen')).pop()
    ?.userId ?? raisedBy;

/**
 * Someone else raised it, reopened it or made it worse, and the user has not opened it since. A job that a
 * colleague has acknowledged is news only to those who had looked at it.
 */
export function isNewTo(userId: string, { seenDefects }: Preferences, defect: Defect): boolean {
  const seenRevision = seenDefects[defect.id];
  if (!isUnresolved(defect) || seenRevision === defect.revision || lastReporter(defect) === userId)
    return false;
  return defect.status === 'open' || defect.assigneeId === userId || seenRevision !== undefined;
}

/** "id/revision" for each, in queue order. Being text, it renders nothing again until it changes. */
function useUrgentVersions(): string {
  const workspace = useWorkspace();
  const { user } = useMe();
  const users = useLive(workspace.users);
  const preferences = useLive(workspace.preferences);
  const covers = memoize((depotId: string | null) =>
    responsibleFor([user, ...users], 'maintenance', depotId).includes(user),
  );
  const isForUser = ({ assigneeId, depotId }: Defect): boolean => assigneeId === user.id || covers(depotId);
  return useSelected(workspace.defects, () =>
    (user.role === 'maintenance' ? queueOf(workspace.defects.get()) : [])
      .filter((defect) => isUrgent(defect) && isForUser(defect) && isNewTo(user.id, preferences, defect))
      .map(({ id, revision }) => `${id}/${revision}`)
      .join(),
  );
}

const listOf = (versions: string): string[] => versions.split(',').filter(Boolean);

/** The versions that the banner stands for. Every screen draws the banner, so they are kept outside them. */
const announcedOn = oncePer<Workspace, WritableAtom<string[]>>(() => atom<string[]>([]));

/** Raises the banner and the haptic for each arrival, and gives the count for the tab. Call it in one place. */
export function useNewWorkCount(): number {
  const workspace = useWorkspace();
  const versions = useUrgentVersions();
  const isLoading = useIsLoading(workspace.defects);
  const known = useRef<Set<string>>(null);

  useEffect(() => {
    if (isLoading) return;
    const current = listOf(versions);
    // What the phone held at launch, or got from its first pull, is the queue and not an arrival.
    const before = (known.current ??= new Set(current));
    const arrivals = current.filter((version) => !before.has(version));
    for (const version of arrivals) before.add(version);
    const announced = announcedOn(workspace);
    announced.set(intersection(current, [...announced.get(), ...arrivals]));
    if (arrivals.length > 0) alertFeedback();
  }, [workspace, versions, isLoading]);

  return listOf(versions).length;
}

/** The worst arrival that is still news, and how many more there are. */
export function useArrivals(): { worst: LocalDefect | undefined; others: number; dismiss: () => void } {
  const workspace = useWorkspace();
  const announced = announcedOn(workspace);
  const [first, ...rest] = useLive(announced);
  const worst = useRecord(workspace.defects, first?.split('/')[0]);
  return { worst, others: rest.length, dismiss: () => announced.set([]) };
}

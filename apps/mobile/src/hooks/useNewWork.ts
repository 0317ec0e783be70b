/** High and critical defects that a fitter has yet to look at. */
import { isUnresolved, isUrgent, oncePer, responsibleFor, type Defect } from '@fleet-tyres/shared';
import { atom } from 'nanostores';
import { useEffect, useRef } from 'react';
import { alertFeedback } from '../device/haptics';
import { useWorkspace } from '../providers/workspace';
import type { LocalDefect, Preferences, Workspace } from '../sync/contract';
import { queueOf } from './useDefects';
import { useIsLoading, useLive, useMe, useRecord, useSelected } from './useLive';

/** The user has not opened it since it was raised, was reopened or got worse. A colleague's job is not news. */
export function isNewTo(userId: string, { seenDefects }: Preferences, defect: Defect): boolean {
  const seenRevision = seenDefects[defect.id] ?? (defect.raisedBy === userId ? 0 : undefined);
  const isTheirConcern =
    defect.status === 'open' || defect.assigneeId === userId || seenRevision !== undefined;
  return isUnresolved(defect) && isTheirConcern && seenRevision !== defect.revision;
}

/** "id/revision" for each, in queue order. Being text, it renders nothing again until it changes. */
function useUrgentVersions(): string {
  const workspace = useWorkspace();
  const { user } = useMe();
  const users = useLive(workspace.users);
  const preferences = useLive(workspace.preferences);
  const isForUser = ({ assigneeId, depotId }: Defect): boolean =>
    assigneeId === user.id || responsibleFor([user, ...users], 'maintenance', depotId).includes(user);
  return useSelected(workspace.defects, () =>
    (user.role === 'maintenance' ? queueOf(workspace.defects.get()) : [])
      .filter((defect) => isUrgent(defect) && isNewTo(user.id, preferences, defect) && isForUser(defect))
      .map(({ id, revision }) => `${id}/${revision}`)
      .join(),
  );
}

const listOf = (versions: string): string[] => versions.split(',').filter(Boolean);

/** The versions that the banner stands for. Every screen draws the banner, so it is kept outside them. */
const announcedOn = oncePer<Workspace, ReturnType<typeof atom<string[]>>>(() => atom<string[]>([]));

/** Raises the banner and the haptic for each arrival, and gives the count for the tab. Call it in one place. */
export function useNewWorkCount(): number {
  const workspace = useWorkspace();
  const versions = useUrgentVersions();
  const isLoading = useIsLoading(workspace.defects);
  const known = useRef<Set<string>>(null);

  useEffect(() => {
    if (isLoading) return;
    // What the phone held at launch, or got from its first pull, is the queue and not an arrival.
    const before = (known.current ??= new Set(listOf(versions)));
    const arrivals = listOf(versions).filter((version) => !before.has(version));
    if (arrivals.length === 0) return;
    for (const version of arrivals) before.add(version);
    const announced = announcedOn(workspace);
    announced.set([...announced.get(), ...arrivals]);
    alertFeedback();
  }, [workspace, versions, isLoading]);

  return listOf(versions).length;
}

/** The worst arrival that is still news, and how many more there are. */
export function useArrivals(): { worst: LocalDefect | undefined; others: number; dismiss: () => void } {
  const workspace = useWorkspace();
  const store = announcedOn(workspace);
  const announced = useLive(store);
  const [first, ...rest] = listOf(useUrgentVersions()).filter((version) => announced.includes(version));
  const worst = useRecord(workspace.defects, first?.split('/')[0]);
  return { worst, others: rest.length, dismiss: () => store.set([]) };
}

/**
 * Holds requests until their organisation changes. One query a tick reads the change counters of all who
 * wait, so a change made by another process is seen as soon as one of our own.
 */
import type { CallArguments, CallReply, User } from '@fleet-tyres/shared';
import { feedHeads } from '../db/queries/organisations';
import type { Backend } from './backend';

const LOOK_EVERY_MS = 100;

interface Waiter {
  orgId: string;
  since: string;
  release: (marker: string) => void;
}

export interface ChangeWatch {
  waitForChange(
    user: User,
    query: CallArguments<'waitForChange'>['query'],
  ): Promise<CallReply<'waitForChange'>>;
  /** Answers every held request, and holds no more. */
  close(): void;
}

export function watchChanges(backend: Backend): ChangeWatch {
  const waiters = new Set<Waiter>();
  let isLooking = false;
  let isClosed = false;

  async function readMarkers(orgIds: string[]): Promise<Map<string, string>> {
    const heads = await backend.db.read((db) => feedHeads(db, orgIds));
    return new Map(heads.map(({ id, epoch, seq }) => [id, `${epoch}.${seq}`]));
  }

  const releaseAll = (): void => waiters.forEach(({ release, since }) => release(since));

  async function look(): Promise<void> {
    isLooking = waiters.size > 0;
    if (!isLooking) return;
    try {
      const asked = [...waiters];
      const markers = await readMarkers([...new Set(asked.map(({ orgId }) => orgId))]);
      for (const { orgId, since, release } of asked) {
        const marker = markers.get(orgId) ?? since;
        if (marker !== since) release(marker);
      }
    } catch {
      // Each client's next request meets the failure, and is answered and logged like any other.
      releaseAll();
    }
    setTimeout(() => void look(), LOOK_EVERY_MS).unref();
  }

  const hold = (orgId: string, since: string, waitMs: number): Promise<string> =>
    new Promise((resolve) => {
      const timer = setTimeout(release, waitMs, since);
      const waiter = { orgId, since, release };
      function release(marker: string): void {
        clearTimeout(timer);
        waiters.delete(waiter);
        resolve(marker);
      }
      waiters.add(waiter);
      if (!isLooking) void look();
    });

  return {
    async waitForChange({ orgId }, { since, wait }) {
      let marker = (await readMarkers([orgId])).get(orgId) ?? '';
      if (marker === since && wait > 0 && !isClosed) marker = await hold(orgId, since, wait * 1000);
      return { marker, changed: marker !== since };
    },
    close() {
      isClosed = true;
      releaseAll();
    },
  };
}

/** A browser's tabs and its service worker share one store, so only the holder of a lock may use it. */
import { newId } from '../device/new-id';
import { suspendStorage } from '../storage/browser-database';
import { holderSince, markHeldBy } from '../storage/last-holder';
import type { Sessions } from '../sync/contract';
import { holdLock } from './hold-lock';
import { RECORDS_LOCK, RECORDS_WANTED } from './worker-names';

const ASK_EVERY_MS = 200;
/** The worker, a hidden tab and a page that is being reloaded all let go well within this many. */
const PATIENT_ASKS = 10;

/** Opens the sessions once no other tab has the records. The function that this returns closes them. */
export function claimRecords(
  _address: string,
  sessions: Sessions,
  onWaiting: (isWaiting: boolean) => void,
): () => void {
  const page = newId();
  const others = new BroadcastChannel(RECORDS_WANTED);
  const watching = new AbortController();
  let resumeStorage: ((isUnchanged: boolean) => void) | null = null;
  let release = claim();

  function claim(): () => void {
    let asks = 0;
    const asking = setInterval(() => {
      if (document.hidden) return;
      others.postMessage(null);
      if ((asks += 1) === PATIENT_ASKS) onWaiting(true);
    }, ASK_EVERY_MS);
    const letGo = holdLock(RECORDS_LOCK, (released) => {
      clearInterval(asking);
      void open(released);
    });
    return () => {
      clearInterval(asking);
      letGo();
    };
  }

  function claimAgain(): void {
    release();
    release = claim();
  }

  async function open(released: AbortSignal): Promise<void> {
    const holder = resumeStorage && (await holderSince(page));
    const isReleased = (): boolean => released.aborted;
    if (isReleased()) return;
    // What this page remembers is out of date, so none of it may be written.
    if (holder) sessions.stop();
    // Another tab may have finished the form that is open here.
    if (holder === 'page') onWaiting(true);
    resumeStorage?.(holder === null);
    resumeStorage = null;
    void markHeldBy(page);
    await sessions.start();
    if (!isReleased()) onWaiting(false);
  }

  // The tab that the app was installed from is usually still open.
  function onWanted(): void {
    if (!document.hidden) return;
    sessions.stop();
    onWaiting(true);
    claimAgain();
  }

  // Android freezes a pocketed page. If it kept the lock, the worker could not send for it.
  function onFreeze(): void {
    resumeStorage ??= suspendStorage();
    release();
  }

  others.addEventListener('message', onWanted);
  document.addEventListener('freeze', onFreeze, { signal: watching.signal });
  document.addEventListener('resume', claimAgain, { signal: watching.signal });

  return () => {
    watching.abort();
    others.close();
    sessions.stop();
    release();
  };
}

/** A browser's tabs and its service worker share one store, so only the holder of a lock may use it. */
import { newId } from '../device/new-id';
import { allowStorageWhen } from '../storage/browser-database';
import { lastHolder, setHolder } from '../storage/last-holder';
import type { Sessions } from '../sync/contract';
import { holdLock } from './hold-lock';
import { RECORDS_LOCK, STOP_SENDING } from './worker-names';

/** The worker, or a page that is being reloaded, lets go well within this. */
const PATIENCE_MS = 1000;

/** Opens the sessions once no other tab has the records. The function that this returns closes them. */
export function claimRecords(
  _address: string,
  sessions: Sessions,
  onWaiting: (isWaiting: boolean) => void,
): () => void {
  const page = newId();
  const watching = new AbortController();
  let answerStorage: ((isAllowed: boolean) => void) | null = null;

  function claim(): () => void {
    const patience = setTimeout(() => onWaiting(true), PATIENCE_MS);
    const letGo = holdLock(RECORDS_LOCK, () => {
      clearTimeout(patience);
      void open().then(() => onWaiting(false));
    });
    if ('serviceWorker' in navigator)
      void navigator.serviceWorker.ready.then(({ active }) => active?.postMessage(STOP_SENDING));
    return () => {
      clearTimeout(patience);
      letGo();
    };
  }

  async function open(): Promise<void> {
    if (answerStorage) {
      const isUnchanged = (await lastHolder().catch(() => null)) === page;
      // What this page remembers is out of date, so none of it may be written.
      if (!isUnchanged) sessions.stop();
      answerStorage(isUnchanged);
      answerStorage = null;
      allowStorageWhen(Promise.resolve(true));
    }
    void setHolder(page);
    await sessions.start();
  }

  let release = claim();

  // Android freezes a pocketed page. If it kept the lock, the worker could not send for it.
  function onFreeze(): void {
    if (!answerStorage) allowStorageWhen(new Promise((resolve) => (answerStorage = resolve)));
    release();
  }
  document.addEventListener('freeze', onFreeze, { signal: watching.signal });
  document.addEventListener('resume', () => (release = claim()), { signal: watching.signal });

  return () => {
    watching.abort();
    sessions.stop();
    release();
  };
}

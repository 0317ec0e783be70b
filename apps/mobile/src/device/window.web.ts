const LOCK = 'fleet-tyres-records';
/** A page that is being reloaded lets go well within this. */
const PATIENCE_MS = 1000;

/** A browser's tabs share one store, and each would overwrite the other's view of it. So they take turns. */
export function claimRecords(onWait: () => void): Promise<void> {
  const patience = setTimeout(onWait, PATIENCE_MS);
  return new Promise((resolve) => {
    void navigator.locks.request(LOCK, () => {
      clearTimeout(patience);
      resolve();
      // Held until the tab closes.
      return new Promise<never>(() => undefined);
    });
  });
}

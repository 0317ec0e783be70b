/** The service worker stores a new release whole, beside the one in use. This decides when to change over. */
import { STAND_DOWN, TAKE_OVER } from '../background/worker-names';

/**
 * Leaving the app starts a last try at sending. If that wakes the old worker just as Chromium is stopping it,
 * the new one waits until the old is next idle, which can take minutes. So the try is let finish first.
 */
const QUIET_MS = 1500;

let changeOver: ReturnType<typeof setTimeout> | undefined;
let holds = 0;
let hasBeenTouched = false;
let isOutOfDate = false;

/** Nothing is being filled in or sent, and the user is either away or has only just opened the app. */
const isIdle = (): boolean => holds === 0 && (document.hidden || !hasBeenTouched);

// Some private windows and in-app browsers have no service workers.
const hasWorkers = 'serviceWorker' in navigator;

async function upgradeIfIdle(): Promise<void> {
  if (!hasWorkers) return;
  const { active, waiting } = await navigator.serviceWorker.ready;
  if (!isIdle()) return;
  if (isOutOfDate) return location.reload();
  if (!waiting) return;
  active?.postMessage(STAND_DOWN);
  clearTimeout(changeOver);
  changeOver = setTimeout(() => isIdle() && waiting.postMessage(TAKE_OVER), QUIET_MS);
}

async function download(): Promise<void> {
  const registration = await navigator.serviceWorker.register('/app/service-worker.js');
  if (!registration.installing) await registration.update();
  registration.installing?.addEventListener('statechange', () => void upgradeIfIdle());
}

function check(): void {
  void upgradeIfIdle();
  // With no signal the stored release stays, and the next check tries again.
  if (!document.hidden) download().then(upgradeIfIdle, () => undefined);
}

export function watchForUpgrades(): void {
  if (!hasWorkers) return;
  let hadWorker = navigator.serviceWorker.controller !== null;
  navigator.serviceWorker.addEventListener('controllerchange', () => {
    isOutOfDate = hadWorker;
    hadWorker = true;
    void upgradeIfIdle();
  });
  for (const touch of ['pointerdown', 'keydown'])
    window.addEventListener(touch, () => (hasBeenTouched = true), { capture: true, once: true });
  window.addEventListener('online', check);
  document.addEventListener('visibilitychange', check);
  check();
}

/** The page is not reloaded until the function that this returns is called. */
export function holdUpgrade(): () => void {
  holds += 1;
  return () => {
    holds -= 1;
    void upgradeIfIdle();
  };
}

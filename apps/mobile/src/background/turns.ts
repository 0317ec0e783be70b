/** The screens and the background task run in one JavaScript engine, and take turns with each server's records. */
import pLimit from 'p-limit';
import { createPlatform } from '../storage/platform';
import { usableServers } from '../storage/servers';
import type { Sessions } from '../sync/contract';
import { createSessions } from '../sync/sessions';

const inTurn = pLimit(1);
const onScreen = new Map<string, Sessions>();
let inBackground: Sessions | null = null;

export const stopBackgroundRun = (): void => inBackground?.stop();

/** Opens the sessions once a background run has stopped. The function that this returns closes them. */
export function claimRecords(
  address: string,
  sessions: Sessions,
  _onWaiting: (isWaiting: boolean) => void,
): () => void {
  onScreen.set(address, sessions);
  stopBackgroundRun();
  void inTurn(() => void onScreen.get(address)?.start());
  return () => {
    if (onScreen.get(address) === sessions) onScreen.delete(address);
    sessions.stop();
  };
}

async function sendWithNoScreens(address: string): ReturnType<Sessions['sendOutboxOnce']> {
  inBackground = createSessions(createPlatform(address));
  return inBackground.sendOutboxOnce().finally(() => (inBackground = null));
}

/**
 * Sends the signed-in user's work to each server, through the screens' own outbox where that is open.
 * Resolves with how many items a later run could send.
 */
export async function sendInBackground(): Promise<number> {
  let waiting = 0;
  for (const address of await usableServers()) {
    const alone = await inTurn(() => (onScreen.has(address) ? undefined : sendWithNoScreens(address)));
    waiting += (alone ?? (await onScreen.get(address)?.sendOutboxOnce()))?.waiting ?? 0;
  }
  return waiting;
}

import { applyQueuedCorrections } from './actions/vehicles';
import { createSender, type Sender } from './outbox/sender';
import { openState, type OpenOptions, type WorkspaceState } from './state';

export interface BackgroundSender {
  /** Tries each item once, and gives how many a later try could still send. */
  sendOnce: () => Promise<number>;
  close: () => void;
}

export async function sendOnce(
  { outbox, work, connection }: WorkspaceState,
  sender: Sender,
): Promise<number> {
  await work.read();
  sender.reconnect();
  await sender.idle();
  if (connection.isPaused.get()) return 0;
  return outbox.all().filter((entry) => !outbox.refusalOf(entry)).length + work.unread.count();
}

/** The outbox alone, for when the app is not on the screen: no pull, no views and no clean-up. */
export async function openBackgroundSender(options: OpenOptions): Promise<BackgroundSender> {
  const state = await openState(options);
  const sender = createSender(state);
  applyQueuedCorrections(state);
  return {
    sendOnce: () => sendOnce(state, sender),
    close() {
      state.close();
      sender.stop();
    },
  };
}

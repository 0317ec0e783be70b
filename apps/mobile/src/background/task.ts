/** The system may start the app with no screens, only to run this task. */
import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import pLimit from 'p-limit';
import { sendInBackground, stopBackgroundRun } from './turns';

const TASK = 'send-outbox';
/** The least that Android allows. iOS takes it as a hint. */
const EVERY_MINUTES = 15;

const inTurn = pLimit(1);
let isWantedByScreens = false;

defineTask(TASK, async () => {
  const expiry = BackgroundTask.addExpirationListener(stopBackgroundRun);
  try {
    const waiting = await sendInBackground();
    await inTurn(() =>
      waiting > 0 || isWantedByScreens ? undefined : BackgroundTask.unregisterTaskAsync(TASK),
    );
    return BackgroundTask.BackgroundTaskResult.Success;
  } catch {
    return BackgroundTask.BackgroundTaskResult.Failed;
  } finally {
    expiry.remove();
  }
});

/** Asks the system to wake the app, until a run finds nothing left for any server. */
export function setHasWorkToSend(hasWork: boolean): void {
  isWantedByScreens = hasWork;
  if (!hasWork) return;
  inTurn(() => BackgroundTask.registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES })).catch(
    () => undefined,
  );
}

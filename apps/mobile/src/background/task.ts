/** The system may start the app with no screens, only to run this task. */
import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import pLimit from 'p-limit';
import { usableServers } from '../storage/servers';
import { sendInBackground, stopBackgroundRun } from './turns';

const TASK = 'send-outbox';
/** The least that Android allows. iOS takes it as a hint. */
const EVERY_MINUTES = 15;

const inTurn = pLimit(1);

defineTask(TASK, async () => {
  const expiry = BackgroundTask.addExpirationListener(stopBackgroundRun);
  try {
    await sendInBackground();
    return BackgroundTask.BackgroundTaskResult.Success;
  } catch {
    return BackgroundTask.BackgroundTaskResult.Failed;
  } finally {
    expiry.remove();
  }
});

/** Asks the system to wake the app for as long as it has something to send. */
export function setHasWorkToSend(hasWork: boolean): void {
  inTurn(async () => {
    if (hasWork) await BackgroundTask.registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES });
    // The screens know only one server's outbox.
    else if ((await usableServers()).length <= 1) await BackgroundTask.unregisterTaskAsync(TASK);
  }).catch(() => undefined);
}

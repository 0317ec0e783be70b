import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication';
import { oneAtATime } from './one-at-a-time';

/** Whether a face or fingerprint is set up. A browser always says no. */
export const canLock = (): Promise<boolean> =>
  Promise.all([hasHardwareAsync(), isEnrolledAsync()]).then(
    (answers) => answers.every(Boolean),
    () => false,
  );

/** Asks for a face or fingerprint, with the passcode as the way in for gloved hands. Never rejects. */
export const unlock: (prompt: string) => Promise<boolean> = oneAtATime((prompt: string) =>
  authenticateAsync({ promptMessage: prompt, disableDeviceFallback: false }).then(
    ({ success }) => success,
    () => false,
  ),
);

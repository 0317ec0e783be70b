import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useWorkspace } from '../providers/workspace';
import { useLive } from './useLive';

/** Face ID's prompt and Android's camera both send the app to the background, so a short absence is let pass. */
const GRACE_MS = 60_000;

/** `hasJustSignedIn`: an e-mailed code has proved who this is, so the lock starts open. */
export function useAppLock(hasJustSignedIn: boolean): { isLocked: boolean; open: () => void } {
  const { isLockOn } = useLive(useWorkspace().preferences);
  const [isShut, setIsShut] = useState(isLockOn && !hasJustSignedIn);
  useEffect(() => {
    if (!isLockOn) return;
    let leftAt: number | null = null;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') leftAt ??= Date.now();
      if (state !== 'active') return;
      if (leftAt !== null && Math.abs(Date.now() - leftAt) > GRACE_MS) setIsShut(true);
      leftAt = null;
    });
    return () => subscription.remove();
  }, [isLockOn]);
  return { isLocked: isLockOn && isShut, open: () => setIsShut(false) };
}

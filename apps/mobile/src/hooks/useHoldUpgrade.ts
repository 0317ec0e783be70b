import { useEffect } from 'react';
import { holdUpgrade } from '../device/upgrades';

/** Keeps the browser build from reloading into a new release. */
export function useHoldUpgrade(isHeld: boolean): void {
  useEffect(() => (isHeld ? holdUpgrade() : undefined), [isHeld]);
}

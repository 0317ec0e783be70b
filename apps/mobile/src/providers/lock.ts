import { createContext, use, type ReactNode } from 'react';

export const LockContext = createContext<ReactNode>(null);

/** The lock screen while the app is locked. A modal is drawn above the app's own, so it draws this too. */
export const useLockScreen = (): ReactNode => use(LockContext);

export const useIsLocked = (): boolean => Boolean(useLockScreen());

import { createContext, use } from 'react';

export const LockContext = createContext(false);

/** A modal is drawn above the lock screen, so it hides while this is true. */
export const useIsLocked = (): boolean => use(LockContext);

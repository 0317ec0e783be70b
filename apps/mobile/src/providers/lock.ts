import { atom } from 'nanostores';
import { createContext, use, useSyncExternalStore } from 'react';

export const LockContext = createContext(false);

/** A modal is drawn above the lock screen, so it hides while this is true. */
export const useIsLocked = (): boolean => use(LockContext);

/**
 * The lock waits while the camera or the library is open. On iOS, hiding a sheet under the camera dismisses
 * the camera instead, and the invisible sheet then takes every touch.
 */
export const isPickerOpen = atom(false);

const watchPicker = (listener: () => void): (() => void) => isPickerOpen.listen(listener);

export const useIsPickerOpen = (): boolean => useSyncExternalStore(watchPicker, () => isPickerOpen.get());

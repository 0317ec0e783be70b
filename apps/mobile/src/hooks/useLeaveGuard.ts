import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { savedFeedback } from '../device/haptics';

export interface LeaveGuard {
  /** The user has tried to leave, and should be asked. */
  isAsking: boolean;
  stay: () => void;
  /** Goes where the user was going, or back. */
  leave: () => void;
  /** Leaves with the feel of a save. */
  leaveSaved: () => void;
  /** Lets the next navigation through. */
  release: () => void;
}

/** Holds the user on a form while it has something to lose. */
export function useLeaveGuard(hasSomethingToLose: boolean): LeaveGuard {
  const navigation = useNavigation();
  const isReleased = useRef(false);
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(hasSomethingToLose, ({ data }) => {
    if (isReleased.current) navigation.dispatch(data.action);
    else setHeld(data.action);
  });
  const release = (): void => {
    isReleased.current = true;
    setHeld(null);
  };
  const leave = (): void => {
    release();
    if (held) navigation.dispatch(held);
    else navigation.goBack();
  };
  const leaveSaved = (): void => {
    savedFeedback();
    leave();
  };
  return { isAsking: held !== null, stay: () => setHeld(null), release, leave, leaveSaved };
}

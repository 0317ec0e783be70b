import { useEffect, useEffectEvent } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';
import { DISCARD, useQuestion } from './useQuestion';

/** Asks before Back, a link, a reload or closing the tab loses what was typed. */
export function useLeaveQuestion(hasUnsaved: () => boolean): void {
  const ask = useQuestion();
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) => currentLocation.pathname !== nextLocation.pathname && hasUnsaved(),
  );
  const answer = useEffectEvent((isLeaving: boolean) =>
    isLeaving ? blocker.proceed?.() : blocker.reset?.(),
  );
  const askToLeave = useEffectEvent(() => ask(DISCARD));
  useEffect(() => {
    if (blocker.state === 'blocked') void askToLeave().then((isLeaving) => answer(isLeaving));
  }, [blocker.state]);
  useBeforeUnload((event) => {
    if (hasUnsaved()) event.preventDefault();
  });
}

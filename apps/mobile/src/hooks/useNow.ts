import { dayAtOffset } from '@fleet-tyres/shared';
import { useEffect, useState } from 'react';
import { useWorkspace } from '../providers/workspace';
import { useMe } from './useLive';

/** The corrected time, renewed often enough for ages to stay true. */
export function useNow(everyMs = 30_000): number {
  const workspace = useWorkspace();
  const [now, setNow] = useState(() => workspace.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(workspace.now()), everyMs);
    return () => clearInterval(timer);
  }, [workspace, everyMs]);
  return now;
}

/** Today's date in the organisation's time zone. */
export const useToday = (): string => dayAtOffset(useNow(), useMe().organisation.utcOffsetMinutes);

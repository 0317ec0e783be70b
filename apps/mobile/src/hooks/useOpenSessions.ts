import { useEffect, useState } from 'react';
import { claimRecords } from '../background/turns';
import { createPlatform } from '../storage/platform';
import type { Sessions } from '../sync/contract';
import { createSessions } from '../sync/sessions';

/** One server's sessions, open while the caller is mounted. `isWaiting`: another tab has the records. */
export function useOpenSessions(address: string): { sessions: Sessions; isWaiting: boolean } {
  const [sessions] = useState(() => createSessions(createPlatform(address)));
  const [isWaiting, setIsWaiting] = useState(false);
  useEffect(() => claimRecords(address, sessions, setIsWaiting), [address, sessions]);
  return { sessions, isWaiting };
}

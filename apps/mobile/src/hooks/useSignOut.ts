import { clearImageCache } from '../device/image-cache';
import { useSessions } from '../providers/workspace';

/** Cached photos are keyed by address, not by user, so they go too. */
export function useSignOut(): () => Promise<void> {
  const sessions = useSessions();
  return async () => {
    await sessions.signOut();
    await clearImageCache();
  };
}

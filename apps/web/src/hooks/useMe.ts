import { dayInZone, roleMayCall, type CallName, type Me } from '@fleet-tyres/shared';
import { createContext, use } from 'react';

export const MeContext = createContext<Me | null>(null);

interface Viewer extends Me {
  /** In the organisation's time zone, by the server's clock. */
  today: string;
  may: (call: CallName) => boolean;
  /** The filter for this person's defect lists: an inspector's hold only their own. */
  reportedBy: string | undefined;
}

export function useMe(): Viewer {
  const me = use(MeContext);
  if (!me) throw new Error('useMe needs a SessionGate above it');
  return {
    ...me,
    today: dayInZone(Date.parse(me.serverTime), me.organisation.timeZone),
    may: (call) => roleMayCall(me.user.role, call),
    reportedBy: me.user.role === 'inspector' ? me.user.id : undefined,
  };
}

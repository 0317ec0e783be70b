import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useSelected } from '../hooks/live';
import { useWorkspace } from './workspace';

const SENT_SHOWN_MS = 6000;

type LastReport = [defectId: string | null, set: (defectId: string | null) => void];

const LastReportContext = createContext<LastReport>([null, () => undefined]);

/** The defect just saved. Its progress follows the user from screen to screen until it is sent. */
export const useLastReport = (): LastReport => use(LastReportContext);

export function LastReportProvider({ children }: { children: ReactNode }): ReactElement {
  const { defects } = useWorkspace();
  const state = useState<string | null>(null);
  const [id, setId] = state;
  const isSent = useSelected(defects, () => id !== null && defects.find(id)?.delivery === 'sent');
  useEffect(() => {
    if (!isSent) return;
    const timer = setTimeout(() => setId(null), SENT_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [id, isSent, setId]);
  return <LastReportContext value={state}>{children}</LastReportContext>;
}

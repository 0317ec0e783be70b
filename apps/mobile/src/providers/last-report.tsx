import { createContext, use, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useSelected } from '../hooks/useLive';
import { useWorkspace } from './workspace';

const GLANCE_MS = 6000;

interface LastReport {
  id: string | null;
  /** It was saved a moment ago. */
  isFresh: boolean;
  show: (defectId: string | null) => void;
}

const LastReportContext = createContext<LastReport>({ id: null, isFresh: false, show: () => undefined });

/** The defect just saved, until a moment after it is sent. */
export const useLastReport = (): LastReport => use(LastReportContext);

export function LastReportProvider({ children }: { children: ReactNode }): ReactElement {
  const { defects } = useWorkspace();
  const [id, show] = useState<string | null>(null);
  const [staleId, setStaleId] = useState<string | null>(null);
  const isSent = useSelected(defects, () => id !== null && defects.find(id)?.delivery === 'sent');
  useEffect(() => {
    if (id === null) return;
    const timer = setTimeout(() => (isSent ? show(null) : setStaleId(id)), GLANCE_MS);
    return () => clearTimeout(timer);
  }, [id, isSent]);
  const isFresh = id !== staleId;
  const value = useMemo(() => ({ id, isFresh, show }), [id, isFresh]);
  return <LastReportContext value={value}>{children}</LastReportContext>;
}

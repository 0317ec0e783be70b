import { groundsVehicle } from '@fleet-tyres/shared';
import { createContext, use, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useSelected } from '../hooks/useLive';
import { useWorkspace } from './workspace';

const GLANCE_MS = 6000;

interface LastReport {
  id: string | null;
  /** It was saved a moment ago. */
  isFresh: boolean;
  /** It has put its vehicle off the road. */
  isGrounding: boolean;
}

const LastReportContext = createContext<LastReport>({ id: null, isFresh: false, isGrounding: false });
const ShowReportContext = createContext<(defectId: string | null) => void>(() => undefined);

/** The defect just saved, until a moment after it is sent. One that grounds its vehicle stays until dismissed. */
export const useLastReport = (): LastReport => use(LastReportContext);

/** Null dismisses it. */
export const useShowReport = (): ((defectId: string | null) => void) => use(ShowReportContext);

export function LastReportProvider({ children }: { children: ReactNode }): ReactElement {
  const { defects } = useWorkspace();
  const [id, show] = useState<string | null>(null);
  const [staleId, setStaleId] = useState<string | null>(null);
  const isSent = useSelected(defects, () => id !== null && defects.find(id)?.delivery === 'sent');
  const isGrounding = useSelected(defects, () => {
    const defect = id === null ? undefined : defects.find(id);
    return defect !== undefined && groundsVehicle(defect);
  });
  const isDone = isSent && !isGrounding;
  useEffect(() => {
    if (id === null) return;
    const timer = setTimeout(() => (isDone ? show(null) : setStaleId(id)), GLANCE_MS);
    return () => clearTimeout(timer);
  }, [id, isDone]);
  const isFresh = id !== staleId;
  const value = useMemo(() => ({ id, isFresh, isGrounding }), [id, isFresh, isGrounding]);
  return (
    <ShowReportContext value={show}>
      <LastReportContext value={value}>{children}</LastReportContext>
    </ShowReportContext>
  );
}

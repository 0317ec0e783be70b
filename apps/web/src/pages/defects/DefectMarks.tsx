/** What a row and the drawer say of a defect. Pills are kept for what needs someone's attention. */
import {
  TONE_OF,
  defectRemarks,
  formatAge,
  formatTime,
  hasFailedRepair,
  t,
  waitWords,
  type Defect,
} from '@fleet-tyres/shared';
import type { ReactNode } from 'react';
import { Pill } from '../../components/Pill';
import { useMe } from '../../hooks/useMe';
import { useWorkshop } from '../../hooks/useWorkshop';

export function SeverityWord({ defect: { severity } }: { defect: Defect }): ReactNode {
  return <strong className={`dotted ${TONE_OF[severity]}`}>{t(`severity.${severity}`)}</strong>;
}

export function WaitPill({ defect }: { defect: Defect }): ReactNode {
  const wait = waitWords(defect, Date.parse(useMe().serverTime));
  return wait && <Pill tone="caution">{wait}</Pill>;
}

export function Age({ at }: { at: string }): ReactNode {
  return (
    <time dateTime={at} title={formatTime(at)}>
      {formatAge(at, Date.parse(useMe().serverTime))}
    </time>
  );
}

export function Remarks({ defect }: { defect: Defect }): ReactNode {
  const remarks = defectRemarks(defect, useWorkshop().duplicates.has(defect.id));
  return (
    <>
      {hasFailedRepair(defect) && <strong className="inked serious">{t('workshop.repairFailed')}</strong>}
      {remarks.length > 0 && <span className="quiet">{remarks.join(' · ')}</span>}
    </>
  );
}

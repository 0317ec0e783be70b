import { t, timesSeen, type Defect } from '@fleet-tyres/shared';
import type { ReactNode } from 'react';
import { Pill } from '../../components/Pill';

export function DefectMarks({ defect, isDuplicate }: { defect: Defect; isDuplicate: boolean }): ReactNode {
  const times = timesSeen(defect);
  return (
    <>
      {times > 1 && <Pill tone="danger">{t('portal.defects.timesSeen', { times })}</Pill>}
      {defect.automatic && <Pill tone="neutral">{t('automatic')}</Pill>}
      {isDuplicate && <Pill tone="caution">{t('possibleDuplicate')}</Pill>}
    </>
  );
}

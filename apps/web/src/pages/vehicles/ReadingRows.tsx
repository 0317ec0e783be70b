import { TONE_OF, formatPressure, formatTreads, positionName, t, type Reading } from '@fleet-tyres/shared';
import type { ReactNode } from 'react';
import { Pill } from '../../components/Pill';
import { Rows } from '../../components/RecordTable';
import { useMe } from '../../hooks/useMe';

interface Row extends Partial<Pick<Reading, 'treadMm' | 'pressureKpa' | 'targetKpa' | 'status'>> {
  /** The position's code. */
  id: string;
  /** In place of the status's own name. */
  label?: string;
  remarks: ReactNode;
}

export function ReadingRows({ readings, layoutCode }: { readings: Row[]; layoutCode: string }): ReactNode {
  const { pressureUnit } = useMe().organisation;
  return (
    <Rows
      items={readings}
      columns={[
        {
          title: t('report.record.tyre'),
          width: '22%',
          narrow: 'line',
          cell: ({ id }) => (
            <>
              <strong>{id}</strong>
              <div className="quiet">{positionName(id, layoutCode)}</div>
            </>
          ),
        },
        {
          title: t('portal.vehicles.tread'),
          width: '22%',
          cell: ({ treadMm }) => (treadMm ? formatTreads(treadMm) : '—'),
        },
        {
          title: t('portal.vehicles.pressure'),
          width: '20%',
          cell: ({ pressureKpa, targetKpa }) => (
            <>
              {pressureKpa == null ? '—' : formatPressure(pressureKpa, pressureUnit)}
              {targetKpa && (
                <div className="quiet">
                  {t('portal.vehicles.target', { pressure: formatPressure(targetKpa, pressureUnit) })}
                </div>
              )}
            </>
          ),
        },
        {
          title: t('portal.status'),
          narrow: 'line',
          cell: ({ status, label, remarks }) => (
            <div className="row tight">
              <Pill tone={status ? TONE_OF[status] : 'neutral'}>
                {label ?? t(status ? `readingStatus.${status}` : 'notMeasured')}
              </Pill>
              {remarks}
            </div>
          ),
        },
      ]}
    />
  );
}

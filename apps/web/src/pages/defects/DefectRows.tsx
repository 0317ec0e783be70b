import { TONE_OF, formatAge, formatTime, t, type Defect } from '@fleet-tyres/shared';
import type { ReactNode } from 'react';
import { Link, useLocation, type To } from 'react-router';
import { Pill } from '../../components/Pill';
import { Plate } from '../../components/Plate';
import { RecordTable } from '../../components/RecordTable';
import { useMe } from '../../hooks/useMe';
import type { LiveList } from '../../hooks/useRecords';
import { useWorkshop } from '../../hooks/useWorkshop';
import { DefectMarks } from './DefectMarks';

export function DefectRows({ list, empty }: { list: LiveList<Defect>; empty: string }): ReactNode {
  const { serverTime } = useMe();
  const { search } = useLocation();
  const { grounded, duplicates } = useWorkshop();
  const linkOf = ({ id }: Defect): To => ({ pathname: `/defects/${id}`, search });
  return (
    <RecordTable
      list={list}
      empty={empty}
      linkOf={linkOf}
      columns={[
        {
          title: t('portal.vehicle'),
          width: '17%',
          narrow: 'line',
          cell: ({ vehicleId, registration }) => (
            <Plate registration={registration} isGrounded={grounded.has(vehicleId)} />
          ),
        },
        {
          title: t('portal.defects.defect'),
          narrow: 'line',
          cell: (defect) => (
            <>
              <div className="row tight">
                <Link to={linkOf(defect)}>{defect.reference}</Link>
                <strong>
                  {[t(`category.${defect.category}`), defect.positionCode].filter(Boolean).join(' · ')}
                </strong>
                <DefectMarks defect={defect} isDuplicate={duplicates.has(defect.id)} />
              </div>
              <div className="two-lines">{defect.description}</div>
              {defect.pendingPhotoIds.length > 0 && (
                <div className="quiet">{t('photosToArrive', { count: defect.pendingPhotoIds.length })}</div>
              )}
            </>
          ),
        },
        {
          title: t('report.record.severity'),
          width: 100,
          narrow: 'bare',
          cell: ({ severity }) => <Pill tone={TONE_OF[severity]}>{t(`severity.${severity}`)}</Pill>,
        },
        {
          title: t('portal.status'),
          width: 140,
          narrow: 'bare',
          cell: ({ status }) => <Pill tone={TONE_OF[status]}>{t(`defectStatus.${status}`)}</Pill>,
        },
        {
          title: t('report.record.raised'),
          width: '15%',
          narrow: 'bare',
          cell: ({ raisedAt, events }) => (
            <>
              <time dateTime={raisedAt} title={formatTime(raisedAt)}>
                {formatAge(raisedAt, Date.parse(serverTime))}
              </time>
              <div className="quiet one-line wide-only">{events[0]?.userName}</div>
            </>
          ),
        },
      ]}
    />
  );
}

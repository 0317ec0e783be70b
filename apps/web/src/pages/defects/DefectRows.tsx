import { defectSummary, holderWords, latestNote, statusEvent, t, type Defect } from '@fleet-tyres/shared';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Link, useLocation, type To } from 'react-router';
import { Plate } from '../../components/Plate';
import { RecordTable } from '../../components/RecordTable';
import type { LiveList } from '../../hooks/useRecords';
import { useWorkshop } from '../../hooks/useWorkshop';
import { Age, Remarks, SeverityWord, WaitPill } from './DefectMarks';

function Status({ defect }: { defect: Defect }): ReactNode {
  const step = statusEvent(defect);
  return (
    <>
      <div className="row tight">
        <strong>{t(`defectStatus.${defect.status}`)}</strong>
        {step && step.action !== 'raise' && (
          <span className="quiet">
            <Age at={step.at} />
          </span>
        )}
      </div>
      <div className="quiet one-line">{holderWords(defect) ?? step?.userName}</div>
      <WaitPill defect={defect} />
    </>
  );
}

export function DefectRows({ list, empty }: { list: LiveList<Defect>; empty: string }): ReactNode {
  const { search } = useLocation();
  const { grounded } = useWorkshop();
  const linkOf = ({ id }: Defect): To => ({ pathname: `/defects/${id}`, search });
  return (
    <RecordTable
      list={list}
      empty={empty}
      linkOf={linkOf}
      columns={[
        {
          title: t('portal.vehicle'),
          width: '18%',
          narrow: 'line',
          cell: ({ vehicleId, registration, fleetNumber, depotName }) => (
            <>
              <Plate registration={registration} isGrounded={grounded.has(vehicleId)} />
              <div className="quiet one-line">{compact([fleetNumber, depotName]).join(' · ')}</div>
            </>
          ),
        },
        {
          title: t('portal.defects.defect'),
          narrow: 'line',
          cell: (defect) => (
            <>
              <div className="row tight">
                <Link to={linkOf(defect)}>{defect.reference}</Link>
                {defect.positionCode && <strong>{defect.positionCode}</strong>}
                <Remarks defect={defect} />
              </div>
              <div className="two-lines">{defectSummary(defect)}</div>
              <div className="quiet one-line">{latestNote(defect)}</div>
            </>
          ),
        },
        {
          title: t('history.field.severity'),
          width: 104,
          narrow: 'bare',
          cell: (defect) => <SeverityWord defect={defect} />,
        },
        {
          title: t('portal.status'),
          width: '22%',
          narrow: 'bare',
          cell: (defect) => <Status defect={defect} />,
        },
        {
          title: t('event.raise'),
          width: '12%',
          cell: ({ raisedAt, events }) => (
            <>
              <Age at={raisedAt} />
              <div className="quiet one-line wide-only">{events[0]?.userName}</div>
            </>
          ),
        },
      ]}
    />
  );
}

import { formatTime, t, type Defect } from '@fleet-tyres/shared';
import { Timeline } from 'antd';
import type { ReactNode } from 'react';
import { Photos } from '../../components/Photos';

export function EventTrail({ defect }: { defect: Defect }): ReactNode {
  const items = defect.events.map((event) => ({
    key: event.id,
    color: event.applied ? 'blue' : 'gray',
    content: (
      <>
        <strong>{t(`event.${event.action}`)}</strong>
        <div className="quiet">
          {t('report.record.by', { time: formatTime(event.at), name: event.userName })}
        </div>
        {!event.applied && <div className="warning">{t('notApplied')}</div>}
        {event.originalAt && (
          <div className="warning">{t('clockWasWrong', { original: formatTime(event.originalAt) })}</div>
        )}
        <div className="typed">{event.note}</div>
        <Photos ids={event.photoIds} pendingIds={defect.pendingPhotoIds} />
      </>
    ),
  }));
  return <Timeline items={items} />;
}

import { eventLines, eventTitle, eventWarnings, formatTime, type Defect } from '@fleet-tyres/shared';
import { Timeline } from 'antd';
import type { ReactNode } from 'react';
import { Photos } from '../../components/Photos';
import { useMe } from '../../hooks/useMe';

export function EventTrail({ defect }: { defect: Defect }): ReactNode {
  const { pressureUnit } = useMe().organisation;
  const items = defect.events.map((event) => ({
    key: event.id,
    color: event.applied ? 'blue' : 'gray',
    content: (
      <>
        <strong>{eventTitle(event)}</strong>
        <div className="quiet">{`${formatTime(event.at)} · ${event.userName}`}</div>
        <div className="warning typed">{eventWarnings(event).join('\n')}</div>
        <div className="typed">{eventLines(event, pressureUnit).join('\n')}</div>
        <Photos ids={event.photoIds} pendingIds={defect.pendingPhotoIds} rings={defect.rings} />
      </>
    ),
  }));
  return <Timeline items={items} />;
}

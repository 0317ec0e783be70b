import { formatTime, t, type DeletionRequest } from '@fleet-tyres/shared';
import { useState, type ReactNode } from 'react';
import { api } from '../../api/session';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Pill } from '../../components/Pill';
import { RecordTable } from '../../components/RecordTable';
import { RowAction } from '../../components/RowAction';
import { useDeletionRequests, usePeople } from '../../hooks/useRecords';
import { eraseQuestion } from './erase-question';

export function DeletionRequests(): ReactNode {
  const requests = useDeletionRequests();
  const [completing, setCompleting] = useState<DeletionRequest | null>(null);
  const managers = usePeople().data?.filter(({ role }) => role === 'manager');
  const mustWait = ({ userId }: DeletionRequest): boolean =>
    Boolean(managers?.every(({ id }) => id === userId));
  return (
    <>
      <RecordTable
        list={requests}
        empty={t('portal.deletions.empty')}
        columns={[
          {
            title: t('portal.name'),
            narrow: 'line',
            cell: (request) => (
              <>
                <strong>{request.userName}</strong>
                {mustWait(request) && <div className="quiet">{t('people.deletionWaits')}</div>}
              </>
            ),
          },
          {
            title: t('portal.deletions.requested'),
            width: 190,
            cell: ({ requestedAt }) => formatTime(requestedAt),
          },
          {
            title: t('portal.status'),
            width: 140,
            cell: ({ status }) => (
              <Pill tone={status === 'done' ? 'good' : 'caution'}>
                {t(`portal.deletions.status.${status}`)}
              </Pill>
            ),
          },
          {
            title: t('portal.actions'),
            width: 190,
            narrow: 'line',
            cell: (request) =>
              request.status === 'pending' &&
              !mustWait(request) && (
                <RowAction
                  label={t('portal.deletions.complete')}
                  name={request.userName}
                  onClick={() => setCompleting(request)}
                />
              ),
          },
        ]}
      />
      {completing && (
        <ConfirmDialog
          {...eraseQuestion(completing.userName)}
          act={() => api.completeDeletion({ params: { id: completing.id } })}
          onClose={() => setCompleting(null)}
        />
      )}
    </>
  );
}

import { PlusOutlined } from '@ant-design/icons';
import { formatTime, t, type EmailSchedule } from '@fleet-tyres/shared';
import { useQuery } from '@tanstack/react-query';
import { Alert, Button } from 'antd';
import { useState, type ReactNode } from 'react';
import { SLOW_REFRESH_MS } from '../../api/cache';
import { api } from '../../api/session';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Pill } from '../../components/Pill';
import { RecordTable } from '../../components/RecordTable';
import { RowAction } from '../../components/RowAction';
import { useWholeList } from '../../hooks/useRecords';
import { TitledPage } from '../../layouts/Titled';
import { EmailScheduleDialog } from './EmailScheduleDialog';

const OUTCOME_TONES = { waiting: 'caution', sent: 'good', saved: 'neutral', failed: 'danger' } as const;

function lastResultOf({ lastResult }: EmailSchedule): ReactNode {
  if (!lastResult) return t('portal.mail.notYet');
  const { outcome, at, detail } = lastResult;
  return (
    <>
      <Pill tone={OUTCOME_TONES[outcome]}>{t(`portal.mail.outcome.${outcome}`)}</Pill>
      <div className="quiet">{formatTime(at)}</div>
      <div className="quiet">{detail}</div>
    </>
  );
}

export default function EmailScheduleList(): ReactNode {
  const schedules = useWholeList('emailSchedules', api.listEmailSchedules);
  const { data: mail } = useQuery({
    queryKey: ['mailStatus'],
    queryFn: () => api.mailStatus(),
    refetchInterval: SLOW_REFRESH_MS,
  });
  const [editing, setEditing] = useState<{ schedule?: EmailSchedule } | null>(null);
  const [deleting, setDeleting] = useState<EmailSchedule | null>(null);
  return (
    <TitledPage
      title={t('portal.mail.title')}
      actions={
        <Button type="primary" icon={<PlusOutlined aria-hidden />} onClick={() => setEditing({})}>
          {t('portal.mail.add')}
        </Button>
      }
    >
      {mail?.hasMailServer === false && (
        <Alert
          type="warning"
          showIcon
          title={t('portal.mail.noServer')}
          description={t('portal.mail.noServerDetail')}
        />
      )}
      <div className="panel">
        <RecordTable
          list={schedules}
          empty={t('portal.mail.empty')}
          columns={[
            { title: t('portal.name'), narrow: 'line', cell: ({ name }) => <strong>{name}</strong> },
            {
              title: t('portal.mail.recipients'),
              narrow: 'line',
              cell: ({ recipients }) => <div className="two-lines">{recipients.join(', ')}</div>,
            },
            {
              title: t('portal.mail.frequency'),
              width: 110,
              cell: ({ frequency }) => t(`frequency.${frequency}`),
            },
            { title: t('portal.mail.lastResult'), width: '20%', cell: lastResultOf },
            {
              title: t('portal.actions'),
              width: 180,
              narrow: 'line',
              cell: (schedule) => (
                <div className="row">
                  <RowAction
                    label={t('portal.edit')}
                    name={schedule.name}
                    onClick={() => setEditing({ schedule })}
                  />
                  <RowAction
                    label={t('portal.mail.delete')}
                    name={schedule.name}
                    onClick={() => setDeleting(schedule)}
                  />
                </div>
              ),
            },
          ]}
        />
      </div>
      {editing && <EmailScheduleDialog {...editing} onClose={() => setEditing(null)} />}
      {deleting && (
        <ConfirmDialog
          title={t('portal.mail.deleteTitle', { name: deleting.name })}
          detail={t('portal.mail.deleteDetail')}
          confirm={t('portal.mail.delete')}
          act={() => api.removeEmailSchedule({ params: { id: deleting.id } })}
          onClose={() => setDeleting(null)}
        />
      )}
    </TitledPage>
  );
}

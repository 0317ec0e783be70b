import { PlusOutlined } from '@ant-design/icons';
import { formatDate, formatTime, isRefusal, t, type EmailSchedule } from '@fleet-tyres/shared';
import { App, Button } from 'antd';
import { useState, type ReactNode } from 'react';
import { api } from '../../api/session';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { NoMailServer } from '../../components/NoMailServer';
import { Pill } from '../../components/Pill';
import { RecordTable } from '../../components/RecordTable';
import { RowAction } from '../../components/RowAction';
import { useWholeList } from '../../hooks/useRecords';
import { useTask } from '../../hooks/useTask';
import { TitledPage } from '../../layouts/Titled';
import { EmailScheduleDialog } from './EmailScheduleDialog';

const OUTCOME_TONES = { waiting: 'caution', sent: 'good', saved: 'neutral', failed: 'danger' } as const;

function lastResultOf({ lastResult, results }: EmailSchedule): ReactNode {
  if (!lastResult) return t('portal.mail.notYet');
  const { outcome, at, detail } = lastResult;
  const sent = results.filter((result) => result.outcome === 'sent').length;
  const isPartly = sent > 0 && outcome !== 'sent';
  return (
    <>
      <Pill tone={OUTCOME_TONES[outcome]}>
        {isPartly
          ? t('portal.mail.sentToSome', { sent, total: results.length })
          : t(`portal.mail.outcome.${outcome}`)}
      </Pill>
      <div className="quiet">{formatTime(at)}</div>
      {results.length === 0 && <div>{detail}</div>}
      {results.map((result) => (
        <div key={result.recipient}>
          {result.outcome === 'waiting' ? t('portal.mail.waitingFor', result) : result.detail}
        </div>
      ))}
    </>
  );
}

function SendNow({ schedule: { id, name, recipientsCount } }: { schedule: EmailSchedule }): ReactNode {
  const { message } = App.useApp();
  const task = useTask(async () => {
    await api.sendEmailSchedule({ params: { id } });
    void message.success(t('portal.mail.sending', { count: recipientsCount }));
  });
  return <RowAction label={t('portal.mail.sendNow')} name={name} {...task} />;
}

/** One that is gone already, as after a lost reply, counts as deleted. */
const remove = ({ id }: EmailSchedule): Promise<unknown> =>
  api.removeEmailSchedule({ params: { id } }).catch((error: unknown) => {
    if (!isRefusal(error, 'not_found')) throw error;
  });

export default function EmailScheduleList(): ReactNode {
  const schedules = useWholeList('emailSchedules', api.listEmailSchedules);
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
      <NoMailServer />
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
              width: 150,
              cell: ({ frequency, nextOn }) => (
                <>
                  {t(`frequency.${frequency}`)}
                  <div className="quiet">
                    {nextOn
                      ? t('portal.mail.nextOn', { date: formatDate(nextOn) })
                      : t('portal.mail.noRecipients')}
                  </div>
                </>
              ),
            },
            { title: t('portal.mail.lastResult'), width: '22%', cell: lastResultOf },
            {
              title: t('portal.actions'),
              width: 280,
              narrow: 'line',
              cell: (schedule) => (
                <div className="row">
                  <SendNow schedule={schedule} />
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
          act={() => remove(deleting)}
          onClose={() => setDeleting(null)}
        />
      )}
    </TitledPage>
  );
}

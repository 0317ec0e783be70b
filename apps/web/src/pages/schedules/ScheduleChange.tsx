import { CALLS, formatDate, isOverdue, t, type Schedule } from '@fleet-tyres/shared';
import { App, Form } from 'antd';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { api } from '../../api/session';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { FormDialog } from '../../components/FormDialog';
import { PersonPicker, canInspect } from '../../components/PersonPicker';
import { useMe } from '../../hooks/useMe';
import { inCalls } from './in-calls';

export interface Changing {
  action: 'reassign' | 'cancel';
  schedules: Schedule[];
}

function cancellingMeans(schedules: Schedule[], today: string): string {
  const [first] = schedules;
  const count = schedules.length;
  return compact([
    first && count === 1 && t('portal.schedules.wasDue', { date: formatDate(first.dueDate) }),
    schedules.some((schedule) => isOverdue(schedule, today)) && t('portal.schedules.stillCounts', { count }),
    schedules.some(({ repeatDays }) => repeatDays) && t('portal.schedules.endsSeries', { count }),
  ]).join(' ');
}

interface Props extends Changing {
  onDone: () => void;
  onClose: () => void;
}

/** Reassigns or cancels one schedule or many. */
export function ScheduleChange({ action, schedules, onDone, onClose }: Props): ReactNode {
  const { today } = useMe();
  const { message, modal } = App.useApp();
  const subject = { count: schedules.length, registration: schedules[0]?.registration ?? '' };

  async function change(call: (ids: string[]) => Promise<{ items: Schedule[] }>): Promise<void> {
    const answers = await inCalls(
      schedules.map(({ id }) => id),
      call,
    );
    const isChanged = ({ status, cancelReason }: Schedule): boolean =>
      action === 'reassign' ? status === 'open' : cancelReason === 'manager';
    const count = answers.filter((schedule) => !isChanged(schedule)).length;
    if (count > 0)
      modal.warning({
        title: t('portal.schedules.closedMeanwhile', { count }),
        content: t('portal.schedules.closedMeanwhileDetail'),
      });
    else void message.success(t(`portal.schedules.done.${action}`, subject));
    onDone();
  }

  return action === 'reassign' ? (
    <FormDialog
      title={t('portal.schedules.reassignTitle', subject)}
      confirm={t('portal.schedules.reassign')}
      initialValues={{ assigneeId: null }}
      schema={CALLS.reassignSchedule.body}
      save={(body) => change((ids) => api.reassignSchedules({ body: { ...body, ids } }))}
      onClose={onClose}
    >
      <Form.Item name="assigneeId" label={t('portal.schedules.assignee')}>
        <PersonPicker among={canInspect} />
      </Form.Item>
    </FormDialog>
  ) : (
    <ConfirmDialog
      title={t('portal.schedules.cancelTitle', subject)}
      detail={cancellingMeans(schedules, today)}
      confirm={t('portal.schedules.cancelConfirm', subject)}
      cancel={t('portal.schedules.keep', subject)}
      act={() => change((ids) => api.cancelSchedules({ body: { ids } }))}
      onClose={onClose}
    />
  );
}

import { CALLS, TONE_OF, formatDate, isOverdue, scheduleState, t, type Schedule } from '@fleet-tyres/shared';
import { useState, type ReactNode } from 'react';
import { api } from '../../api/session';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { FormDialog } from '../../components/FormDialog';
import { Pill } from '../../components/Pill';
import { Plate } from '../../components/Plate';
import { RecordTable, type Column } from '../../components/RecordTable';
import { RowAction } from '../../components/RowAction';
import { useMe } from '../../hooks/useMe';
import { usePeople, type LiveList } from '../../hooks/useRecords';
import { useWorkshop } from '../../hooks/useWorkshop';
import { AssigneeField } from './AssigneeField';

const cancellingMeans = (schedule: Schedule, today: string): string =>
  [
    t('portal.schedules.wasDue', { date: formatDate(schedule.dueDate) }),
    isOverdue(schedule, today) && t('portal.schedules.stillCounts'),
    schedule.repeatDays && t('portal.schedules.endsSeries'),
  ]
    .filter(Boolean)
    .join(' ');

interface Props {
  list: LiveList<Schedule>;
  empty: string;
  areOpen: boolean;
}

export function ScheduleRows({ list, empty, areOpen }: Props): ReactNode {
  const { may, today } = useMe();
  const { grounded } = useWorkshop();
  const { data: people } = usePeople();
  const [reassigning, setReassigning] = useState<Schedule | null>(null);
  const [cancelling, setCancelling] = useState<Schedule | null>(null);

  const columns: Column<Schedule>[] = [
    {
      title: t('portal.vehicle'),
      narrow: 'line',
      cell: ({ vehicleId, registration }) => (
        <Plate
          registration={registration}
          isGrounded={grounded.has(vehicleId)}
          to={`/vehicles/${vehicleId}`}
        />
      ),
    },
    { title: t('portal.schedules.dueDate'), width: 120, cell: ({ dueDate }) => formatDate(dueDate) },
    {
      title: t('portal.status'),
      width: 110,
      cell: (schedule) => {
        const state = scheduleState(schedule, today);
        return <Pill tone={TONE_OF[state]}>{t(`scheduleState.${state}`)}</Pill>;
      },
    },
    {
      title: t('portal.schedules.repeats'),
      width: 130,
      cell: ({ repeatDays: count }) =>
        count ? t('portal.schedules.every', { count }) : t('portal.schedules.once'),
    },
    {
      title: t('portal.schedules.assignee'),
      cell: ({ assigneeId }) =>
        people && (people.find(({ id }) => id === assigneeId)?.name ?? t('formerUser')),
    },
  ];
  const actions: Column<Schedule> = {
    title: t('portal.actions'),
    width: 210,
    narrow: 'line',
    cell: (schedule) => (
      <div className="row">
        <RowAction
          label={t('portal.schedules.reassign')}
          name={schedule.registration}
          onClick={() => setReassigning(schedule)}
        />
        <RowAction
          label={t('portal.cancel')}
          name={schedule.registration}
          onClick={() => setCancelling(schedule)}
        />
      </div>
    ),
  };

  return (
    <>
      <RecordTable
        list={list}
        empty={empty}
        columns={areOpen && may('cancelSchedule') ? [...columns, actions] : columns}
      />
      {reassigning && (
        <FormDialog
          title={t('portal.schedules.reassignTitle', { registration: reassigning.registration })}
          confirm={t('portal.schedules.reassign')}
          initialValues={{ assigneeId: null }}
          schema={CALLS.reassignSchedule.body}
          save={(body) => api.reassignSchedule({ params: { id: reassigning.id }, body })}
          onClose={() => setReassigning(null)}
        >
          <AssigneeField />
        </FormDialog>
      )}
      {cancelling && (
        <ConfirmDialog
          title={t('portal.schedules.cancelTitle', { registration: cancelling.registration })}
          detail={cancellingMeans(cancelling, today)}
          confirm={t('portal.schedules.cancelConfirm')}
          cancel={t('portal.schedules.keep')}
          act={() => api.cancelSchedule({ params: { id: cancelling.id } })}
          onClose={() => setCancelling(null)}
        />
      )}
    </>
  );
}

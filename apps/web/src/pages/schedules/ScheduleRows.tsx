import { TONE_OF, formatDate, scheduleState, t, type Schedule } from '@fleet-tyres/shared';
import { Button, Checkbox } from 'antd';
import { compact } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { Pill } from '../../components/Pill';
import { Plate } from '../../components/Plate';
import { RecordTable, type Column } from '../../components/RecordTable';
import { RowAction } from '../../components/RowAction';
import { useMe } from '../../hooks/useMe';
import { usePeople, type LiveList } from '../../hooks/useRecords';
import { useTask } from '../../hooks/useTask';
import { useWorkshop } from '../../hooks/useWorkshop';
import { ScheduleChange, type Changing } from './ScheduleChange';

interface Props {
  list: LiveList<Schedule>;
  /** Every schedule of the list, also those not yet shown. */
  fetchAll: () => Promise<Schedule[]>;
  empty: string;
  areOpen: boolean;
}

export function ScheduleRows({ list, fetchAll, empty, areOpen }: Props): ReactNode {
  const { may, today } = useMe();
  const { grounded } = useWorkshop();
  const { data: people } = usePeople();
  const [chosen, setChosen] = useState<Schedule[]>([]);
  const [changing, setChanging] = useState<Changing | null>(null);
  const chooseAll = useTask(() => fetchAll().then(setChosen));
  const canChange = areOpen && may('cancelSchedules');

  const tickOf = (schedule: Schedule): ReactNode => {
    const others = chosen.filter(({ id }) => id !== schedule.id);
    return (
      <Checkbox
        aria-label={t('portal.schedules.select', {
          registration: schedule.registration,
          date: formatDate(schedule.dueDate),
        })}
        checked={others.length < chosen.length}
        onChange={({ target }) => setChosen(target.checked ? [...others, schedule] : others)}
      />
    );
  };
  const columns: Column<Schedule>[] = [
    {
      title: t('portal.vehicle'),
      narrow: 'line',
      cell: (schedule) => (
        <div className="row">
          {canChange && tickOf(schedule)}
          <Plate
            registration={schedule.registration}
            isGrounded={grounded.has(schedule.vehicleId)}
            to={`/vehicles/${schedule.vehicleId}`}
          />
        </div>
      ),
    },
    {
      title: t('portal.schedules.dueDate'),
      width: 120,
      cell: ({ dueDate, missedUntil }) =>
        compact([dueDate, missedUntil])
          .map((date) => formatDate(date))
          .join(' – '),
    },
    {
      title: t('portal.status'),
      width: 130,
      cell: (schedule) => {
        const [state, count] = [scheduleState(schedule, today), schedule.repeatDays];
        return (
          <>
            <Pill tone={TONE_OF[state]}>{t(`scheduleState.${state}`)}</Pill>
            <div className="quiet">
              {count ? t('portal.schedules.every', { count }) : t('portal.schedules.once')}
            </div>
          </>
        );
      },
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
          onClick={() => setChanging({ action: 'reassign', schedules: [schedule] })}
        />
        <RowAction
          label={t('portal.cancel')}
          name={schedule.registration}
          onClick={() => setChanging({ action: 'cancel', schedules: [schedule] })}
        />
      </div>
    ),
  };

  return (
    <>
      {canChange && Boolean(list.data?.length) && (
        <div className="filters">
          <Button {...chooseAll}>{t('portal.schedules.selectAll')}</Button>
          {chosen.length > 0 && (
            <>
              <Button onClick={() => setChosen([])}>{t('portal.schedules.selectNone')}</Button>
              <Button type="primary" onClick={() => setChanging({ action: 'reassign', schedules: chosen })}>
                {t('portal.schedules.reassignChosen', { total: chosen.length })}
              </Button>
              <Button danger onClick={() => setChanging({ action: 'cancel', schedules: chosen })}>
                {t('portal.schedules.cancelChosen', { total: chosen.length })}
              </Button>
            </>
          )}
        </div>
      )}
      <RecordTable list={list} empty={empty} columns={canChange ? [...columns, actions] : columns} />
      {changing && (
        <ScheduleChange {...changing} onDone={() => setChosen([])} onClose={() => setChanging(null)} />
      )}
    </>
  );
}

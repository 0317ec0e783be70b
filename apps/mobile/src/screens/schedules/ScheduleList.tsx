import { t } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { List } from '../../components/controls/List';
import { Placeholder } from '../../components/controls/Placeholder';
import { DueTile } from '../../components/fleet/DueTile';
import { Screen } from '../../components/controls/Screen';
import { useIsLoading, useLive } from '../../hooks/useLive';
import { useDueSchedules } from '../../hooks/useSchedules';
import type { ScreenProps } from '../../navigation/routes';
import { useWorkspace } from '../../providers/workspace';

export function ScheduleList({ route, navigation }: ScreenProps<'ScheduleList'>): ReactElement {
  const { view } = route.params;
  const workspace = useWorkspace();
  const users = useLive(workspace.users);
  return (
    <Screen title={t(`app.today.${view}`)}>
      <List
        items={useDueSchedules(view)}
        isLoading={useIsLoading(workspace.schedules)}
        render={(schedule) => (
          <DueTile
            schedule={schedule}
            assigneeName={users.find(({ id }) => id === schedule.assigneeId)?.name ?? t('formerUser')}
            onPress={() => navigation.navigate('VehicleDetail', { id: schedule.vehicleId })}
          />
        )}
        empty={
          <Placeholder
            icon="calendar-outline"
            title={t(`app.schedules.none.${view}`)}
            help={t('app.schedules.emptyHelp')}
          />
        }
      />
    </Screen>
  );
}

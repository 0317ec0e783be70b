import { t } from '@fleet-tyres/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Heading } from '../../components/controls/Card';
import { List } from '../../components/controls/List';
import { Placeholder } from '../../components/controls/Placeholder';
import { DueTile } from '../../components/fleet/DueTile';
import { useIsLoading } from '../../hooks/useLive';
import { useAssignedSchedules } from '../../hooks/useSchedules';
import { useWorkspace } from '../../providers/workspace';

/** The user's own inspections that are due, between whatever else their day shows. */
export function AssignedList({ above, below }: { above: ReactNode; below?: ReactNode }): ReactElement {
  const navigation = useNavigation();
  return (
    <List
      items={useAssignedSchedules()}
      isLoading={useIsLoading(useWorkspace().schedules)}
      header={
        <>
          {above}
          <Heading>{t('app.today.assigned')}</Heading>
        </>
      }
      render={(schedule) => (
        <DueTile
          schedule={schedule}
          onPress={() =>
            navigation.navigate('Inspection', { vehicleId: schedule.vehicleId, scheduleId: schedule.id })
          }
        />
      )}
      empty={
        <Placeholder
          icon="calendar-outline"
          title={t('app.today.nothingScheduled')}
          help={t('app.today.nothingScheduledHelp')}
        />
      }
      footer={below}
    />
  );
}

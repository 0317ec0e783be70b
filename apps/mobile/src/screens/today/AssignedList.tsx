import { indexVehicles, t, type Schedule } from '@fleet-tyres/shared';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Heading } from '../../components/controls/Card';
import { SearchField } from '../../components/controls/Field';
import { List } from '../../components/controls/List';
import { Placeholder } from '../../components/controls/Placeholder';
import { DueTile } from '../../components/fleet/DueTile';
import { useIsLoading } from '../../hooks/useLive';
import { useAssignedSchedules } from '../../hooks/useSchedules';
import { useWorkspace } from '../../providers/workspace';

/** More than fit a screen. */
const LONG_LIST = 6;

/** The user's own inspections that are due, between whatever else their day shows. */
export function AssignedList({ above, below }: { above: ReactNode; below?: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const { schedules, vehicles } = useWorkspace();
  const assigned = useAssignedSchedules();
  const [text, setText] = useState('');
  const isSearching = text.trim() !== '';
  const numbered = (schedule: Schedule) => ({
    ...schedule,
    fleetNumber: vehicles.find(schedule.vehicleId)?.fleetNumber ?? null,
  });
  const shown = isSearching ? indexVehicles(assigned.map(numbered)).matches(text) : assigned;
  const title = t('app.today.assigned');
  return (
    <List
      items={shown}
      isLoading={useIsLoading(schedules)}
      header={
        <>
          {above}
          <Heading>{assigned.length > 0 ? `${title} (${assigned.length})` : title}</Heading>
          {(assigned.length > LONG_LIST || isSearching) && (
            <SearchField label={t('app.schedules.search')} value={text} onChangeText={setText} />
          )}
        </>
      }
      render={(schedule) => (
        <DueTile
          schedule={schedule}
          onPress={() => {
            // Once that one is done, its search would hide all the rest.
            setText('');
            navigation.navigate('Inspection', { vehicleId: schedule.vehicleId, scheduleId: schedule.id });
          }}
        />
      )}
      empty={
        <Placeholder
          icon="calendar-outline"
          title={t(isSearching ? 'app.schedules.noMatch' : 'app.today.nothingScheduled')}
          help={t(isSearching ? 'app.schedules.noMatchHelp' : 'app.today.nothingScheduledHelp')}
        />
      }
      footer={below}
    />
  );
}

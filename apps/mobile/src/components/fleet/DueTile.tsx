import { formatDate, isOverdue, t, type Schedule } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { useRecord } from '../../hooks/useLive';
import { useToday } from '../../hooks/useNow';
import { useWorkspace } from '../../providers/workspace';
import { usePalette } from '../../theme';
import { Card } from '../controls/Card';
import { Icon } from '../controls/Icon';
import { Column, Row } from '../controls/Layout';
import { DoNotDrive } from './DoNotDrive';
import { Pill } from '../controls/Pill';
import { Text } from '../controls/Text';

interface Props {
  schedule: Schedule;
  assigneeName?: string;
  onPress: () => void;
}

export function DueTile({ schedule, assigneeName, onPress }: Props): ReactElement {
  const palette = usePalette();
  const today = useToday();
  const vehicle = useRecord(useWorkspace().vehicles, schedule.vehicleId);
  const due =
    schedule.dueDate === today
      ? t('app.schedules.dueToday')
      : t('app.schedules.due', { date: formatDate(schedule.dueDate) });
  return (
    <Card onPress={onPress}>
      <Row>
        <Column grow gap={4}>
          <Row wrap>
            <Text variant="heading">{schedule.registration}</Text>
            {isOverdue(schedule, today) && <Pill label={t('scheduleState.overdue')} tone="danger" />}
            <DoNotDrive vehicleId={schedule.vehicleId} />
          </Row>
          <Text tone="neutral">{[vehicle?.fleetNumber, due, assigneeName].filter(Boolean).join(' · ')}</Text>
        </Column>
        <Icon name="chevron-forward" color={palette.quietWords} />
      </Row>
    </Card>
  );
}

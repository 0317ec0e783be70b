import { SEVERITIES, TONE_OF, UNRESOLVED, countBySeverity, t, type Tone } from '@fleet-tyres/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Card, Heading } from '../../components/controls/Card';
import { Row } from '../../components/controls/Layout';
import { Text } from '../../components/controls/Text';
import { useQueue } from '../../hooks/useDefects';
import { useIsLoading } from '../../hooks/useLive';
import { useDueSchedules, type DueView } from '../../hooks/useSchedules';
import { useWorkspace } from '../../providers/workspace';
import { AssignedList } from './AssignedList';

interface CountProps {
  label: string;
  /** Null while it is not known. */
  count: number | null;
  tone: Tone;
  onPress: () => void;
}

function Count({ label, count, tone, onPress }: CountProps): ReactElement {
  return (
    <Card
      label={t('app.today.count', { label, value: count ?? t('app.loading') })}
      onPress={onPress}
      style={styles.count}
    >
      <Text tone="neutral" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
      <Text variant="figure" tone={count ? tone : 'neutral'}>
        {count ?? '…'}
      </Text>
    </Card>
  );
}

function DueCount({ view, tone }: { view: DueView; tone: Tone }): ReactElement {
  const navigation = useNavigation();
  const { length } = useDueSchedules(view);
  const isLoading = useIsLoading(useWorkspace().schedules);
  return (
    <Count
      label={t(`app.today.${view}`)}
      count={isLoading ? null : length}
      tone={tone}
      onPress={() => navigation.navigate('ScheduleList', { view })}
    />
  );
}

function Counts(): ReactElement {
  const navigation = useNavigation();
  const counts = countBySeverity(useQueue());
  const isLoading = useIsLoading(useWorkspace().defects);
  return (
    <>
      <Heading>{t('app.today.inspections')}</Heading>
      <Row wrap gap={12} style={styles.grid}>
        <DueCount view="overdue" tone="danger" />
        <DueCount view="dueThisWeek" tone="brand" />
      </Row>
      <Button
        kind="outline"
        icon="calendar-outline"
        label={t('app.schedules.title')}
        onPress={() => navigation.navigate('ScheduleForm', {})}
      />
      <Heading>{t('app.today.openDefects')}</Heading>
      <Row wrap gap={12} style={styles.grid}>
        {[...SEVERITIES].reverse().map((severity) => (
          <Count
            key={severity}
            label={t(`severity.${severity}`)}
            count={isLoading ? null : counts[severity]}
            tone={TONE_OF[severity]}
            onPress={() =>
              navigation.navigate('Tabs', {
                screen: 'Defects',
                params: { statuses: [...UNRESOLVED], severities: [severity], text: '' },
              })
            }
          />
        ))}
      </Row>
    </>
  );
}

export function ManagerDay({ children }: { children: ReactNode }): ReactElement {
  return (
    <AssignedList
      above={
        <>
          {children}
          <Counts />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  count: { flexGrow: 1, flexBasis: '40%', gap: 0 },
});

import { t } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { Card, Fact, Heading } from '../../components/controls/Card';
import { Lookup } from '../../components/controls/Lookup';
import { Text } from '../../components/controls/Text';
import { useEmailSchedules } from '../../hooks/useMonthReport';

export function EmailSchedules(): ReactElement {
  const { data: schedules, error, refetch } = useEmailSchedules();
  return (
    <Card>
      <Heading>{t('app.reports.emailSchedules')}</Heading>
      {schedules?.map(({ id, name, frequency, recipientsCount }) => (
        <Fact
          key={id}
          label={name}
          value={t('app.reports.recipients', {
            frequency: t(`frequency.${frequency}`),
            count: recipientsCount,
          })}
        />
      ))}
      {schedules ? (
        <Text variant="small" tone="neutral">
          {t(schedules.length > 0 ? 'app.reports.emailSchedulesHelp' : 'app.reports.noEmailSchedules')}
        </Text>
      ) : (
        <Lookup title={t('app.reports.emailSchedulesFailed')} error={error} onRetry={() => void refetch()} />
      )}
    </Card>
  );
}

import { formatTime, measuredSummary, t, type Vehicle } from '@fleet-tyres/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Card, Heading } from '../../components/controls/Card';
import { Row } from '../../components/controls/Layout';
import { ReadingPill } from '../../components/fleet/ReadingPill';
import { Spinner } from '../../components/controls/Placeholder';
import { Text } from '../../components/controls/Text';
import { usePastInspections } from '../../hooks/useInspections';

export function PastInspections({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const navigation = useNavigation();
  const { items, isLoading, hasFailed, showMore } = usePastInspections(vehicle);
  return (
    <>
      <Heading>{t('app.vehicles.detail.pastInspections')}</Heading>
      {items.map(({ id, finishedAt, inspectorName, worstStatus, readings }) => (
        <Card key={id} onPress={() => navigation.navigate('InspectionRecord', { id })}>
          <Row wrap style={{ justifyContent: 'space-between' }}>
            <Text variant="strong">{formatTime(finishedAt)}</Text>
            <ReadingPill status={worstStatus} />
          </Row>
          <Text variant="small" tone="neutral">{`${inspectorName} · ${measuredSummary(readings)}`}</Text>
        </Card>
      ))}
      {isLoading && items.length === 0 && <Spinner />}
      {hasFailed && <Text tone="neutral">{t('app.vehicles.detail.olderNeedConnection')}</Text>}
      {vehicle.lastInspection === null && (
        <Text tone="neutral">{t('app.vehicles.detail.noInspections')}</Text>
      )}
      {showMore && <Button kind="plain" label={t('app.showMore')} isBusy={isLoading} onPress={showMore} />}
    </>
  );
}

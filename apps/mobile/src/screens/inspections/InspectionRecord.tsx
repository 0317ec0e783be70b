import {
  TONE_OF,
  formatCount,
  formatDate,
  formatTime,
  measuredSummary,
  positionLabel,
  statusRank,
  t,
  type Inspection,
  type Reading,
} from '@fleet-tyres/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Callout } from '../../components/controls/Callout';
import { Card, Fact } from '../../components/controls/Card';
import { DeliveryPill } from '../../components/fleet/Delivery';
import { DoNotDrive } from '../../components/fleet/DoNotDrive';
import { Row } from '../../components/controls/Layout';
import { Lookup } from '../../components/controls/Lookup';
import { PhotoStrip } from '../../components/fleet/PhotoStrip';
import { ReadingPill } from '../../components/fleet/ReadingPill';
import { ReadingFigures } from '../../components/fleet/ReadingFigures';
import { Body, Screen } from '../../components/controls/Screen';
import { Text } from '../../components/controls/Text';
import { useInspection } from '../../hooks/useInspections';
import { useLive, useRecord } from '../../hooks/useLive';
import type { ScreenProps } from '../../navigation/routes';
import { useWorkspace } from '../../providers/workspace';
import { describePlace } from './describe-place';

function ReadingCard({ reading, inspection }: { reading: Reading; inspection: Inspection }): ReactElement {
  const navigation = useNavigation();
  const { positionCode, status, reasons, removed, removedTreadMm, readAt, defectId } = reading;
  const vehicle = useRecord(useWorkspace().vehicles, inspection.vehicleId);
  return (
    <Card>
      <Row wrap style={{ justifyContent: 'space-between' }}>
        <Text variant="strong">{positionLabel(positionCode, vehicle?.layoutCode)}</Text>
        <ReadingPill status={status} />
      </Row>
      {status && reasons.length > 0 && <Text tone={TONE_OF[status]}>{reasons.join('. ')}</Text>}
      <ReadingFigures reading={reading} />
      {removed && (
        <Fact
          label={t('app.inspection.removed')}
          value={removedTreadMm === null ? t('notMeasured') : `${removedTreadMm.toFixed(1)} mm`}
        />
      )}
      {readAt && formatDate(readAt) !== formatDate(inspection.finishedAt) && (
        <Fact label={t('app.inspection.readAt')} value={formatTime(readAt)} />
      )}
      <PhotoStrip ids={reading.photoIds} rings={reading.rings} />
      {defectId && (
        <Button
          kind="outline"
          label={t('app.outbox.openDefect')}
          onPress={() => navigation.navigate('DefectDetail', { id: defectId })}
        />
      )}
    </Card>
  );
}

function Summary({
  inspection,
  isJustSaved,
}: {
  inspection: Inspection;
  isJustSaved?: boolean;
}): ReactElement {
  const { id, status, worstStatus, odometerKm, originalFinishedAt } = inspection;
  const queued = useLive(useWorkspace().outbox).find((entry) => entry.id === id);
  const isSent = status === 'synced';
  return (
    <>
      <Callout tone="good" message={isJustSaved ? t('app.banner.saved') : null} />
      <Callout message={!isSent && worstStatus === 'fail' ? t('app.delivery.tellWorkshop') : null} />
      <Card>
        <Row wrap>
          {worstStatus && <ReadingPill status={worstStatus} />}
          {(isJustSaved || !isSent) && (
            <DeliveryPill delivery={isSent ? 'sent' : (queued?.state ?? 'waiting')} />
          )}
          <DoNotDrive vehicleId={inspection.vehicleId} />
          <Text tone="neutral">{measuredSummary(inspection.readings)}</Text>
        </Row>
        <Fact label={t('app.inspection.inspector')} value={inspection.inspectorName} />
        <Fact label={t('app.inspection.finished')} value={formatTime(inspection.finishedAt)} />
        {odometerKm !== null && (
          <Fact
            label={t('app.inspection.odometerLabel')}
            value={t('app.inspection.km', { km: formatCount(odometerKm) })}
          />
        )}
        <Fact label={t('app.inspection.location')} value={describePlace(inspection)} />
        <Callout
          tone="caution"
          message={originalFinishedAt && t('clockWasWrong', { original: formatTime(originalFinishedAt) })}
        />
      </Card>
    </>
  );
}

/** A submitted inspection, read-only, its worst tyres first. */
export function InspectionRecord({ route, navigation }: ScreenProps<'InspectionRecord'>): ReactElement {
  const { id, isJustSaved } = route.params;
  const { inspection, error, retry } = useInspection(id);
  if (!inspection) {
    return (
      <Screen title={t('app.inspection.title')}>
        <Lookup title={t('app.inspection.missing')} error={error} onRetry={retry} />
      </Screen>
    );
  }
  const readings = [...inspection.readings].sort((a, b) => statusRank(b.status) - statusRank(a.status));
  return (
    <Screen
      title={t('app.inspection.of', { registration: inspection.registration })}
      footer={isJustSaved && <Button label={t('app.done')} onPress={() => navigation.goBack()} />}
    >
      <Body>
        <Summary inspection={inspection} isJustSaved={isJustSaved} />
        {readings.map((reading) => (
          <ReadingCard key={reading.id} reading={reading} inspection={inspection} />
        ))}
      </Body>
    </Screen>
  );
}

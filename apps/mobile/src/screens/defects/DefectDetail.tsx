import { lastApplied, positionName, referenceOf, t } from '@fleet-tyres/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Callout } from '../../components/controls/Callout';
import { Card, Fact } from '../../components/controls/Card';
import { DefectPills } from '../../components/fleet/DefectTile';
import { needsTelling } from '../../components/fleet/Delivery';
import { Column, Row } from '../../components/controls/Layout';
import { Lookup } from '../../components/controls/Lookup';
import { PhotoStrip } from '../../components/fleet/PhotoStrip';
import { Body, Screen } from '../../components/controls/Screen';
import { Text } from '../../components/controls/Text';
import { useOpenedDefect } from '../../hooks/useOpenedDefect';
import { useRecord } from '../../hooks/useLive';
import type { ScreenProps } from '../../navigation/routes';
import { useWorkspace } from '../../providers/workspace';
import type { LocalDefect } from '../../sync/contract';
import { DefectActions } from './DefectActions';
import { DefectHistory } from './DefectHistory';

function Report({ defect }: { defect: LocalDefect }): ReactElement {
  const navigation = useNavigation();
  const { positionCode, description, pendingPhotoIds } = defect;
  const latest = lastApplied(defect, 'seen_again');
  // A defect raised by hand inside an inspection can outlive a draft that was never submitted.
  const isSubmitted = useRecord(useWorkspace().inspections, defect.inspectionId) !== undefined;
  const inspectionId = latest?.inspectionId ?? (defect.automatic || isSubmitted ? defect.inspectionId : null);
  return (
    <Card style={{ gap: 12 }}>
      <Column gap={0}>
        <Text variant="title">{defect.registration}</Text>
        {positionCode && (
          <Text variant="strong" tone="brand">
            {`${positionCode} · ${positionName(positionCode)}`}
          </Text>
        )}
      </Column>
      <DefectPills defect={defect} />
      {description ? <Text>{description}</Text> : null}
      {latest?.note && (
        <Text variant="strong">{t('app.defects.detail.latestFinding', { causes: latest.note })}</Text>
      )}
      <PhotoStrip ids={defect.photoIds} awaitedIds={pendingPhotoIds} />
      {pendingPhotoIds.length > 0 && (
        <Text variant="label" tone="caution">
          {t('photosToArrive', { count: pendingPhotoIds.length })}
        </Text>
      )}
      <Fact label={t('app.defectForm.category')} value={t(`category.${defect.category}`)} />
      <Row wrap>
        <Button
          grow
          kind="outline"
          label={t('app.outbox.openVehicle')}
          onPress={() => navigation.navigate('VehicleDetail', { id: defect.vehicleId })}
        />
        {inspectionId && (
          <Button
            grow
            kind="outline"
            label={t('app.defects.detail.inspection')}
            onPress={() => navigation.navigate('InspectionRecord', { id: inspectionId })}
          />
        )}
      </Row>
    </Card>
  );
}

export function DefectDetail({ route }: ScreenProps<'DefectDetail'>): ReactElement {
  const { id, draftId } = route.params;
  const { defect, error, retry } = useOpenedDefect(id);
  return (
    <Screen
      title={t('app.defects.detail.title', { reference: referenceOf(id) })}
      footer={defect && <DefectActions key={id} defect={defect} draftId={draftId} />}
    >
      {defect ? (
        <Body>
          <Callout message={needsTelling(defect) ? t('app.delivery.tellWorkshop') : null} />
          <Report defect={defect} />
          <DefectHistory defect={defect} />
        </Body>
      ) : (
        <Lookup title={t('app.defects.detail.missing')} error={error} onRetry={retry} />
      )}
    </Screen>
  );
}

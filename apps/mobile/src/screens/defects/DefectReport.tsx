import { defectSummary, formatPlace, lastApplied, positionLabel, referenceOf, t } from '@fleet-tyres/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Callout } from '../../components/controls/Callout';
import { Card, Fact } from '../../components/controls/Card';
import { Column, Row } from '../../components/controls/Layout';
import { Text } from '../../components/controls/Text';
import { CallButton } from '../../components/fleet/CallButton';
import { DefectRemarks, DefectStanding } from '../../components/fleet/DefectMarks';
import { PhotoStrip } from '../../components/fleet/PhotoStrip';
import { showInMaps } from '../../device/maps';
import { useAttempt } from '../../hooks/useAttempt';
import { useLive, useMe, useRecord } from '../../hooks/useLive';
import { useWorkspace } from '../../providers/workspace';
import type { LocalDefect } from '../../sync/contract';
import { ActionButtons, type ActionProps } from './DefectActions';

/** What is wrong, and who has it. */
export function DefectReport({ defect, onOpen }: ActionProps): ReactElement {
  const { positionCode, layoutCode, fleetNumber } = defect;
  return (
    <Card style={{ gap: 12 }}>
      <Column gap={0}>
        <Row wrap gap={0} style={{ columnGap: 8 }}>
          <Text variant="title">{defect.registration}</Text>
          {fleetNumber && <Text tone="neutral">{fleetNumber}</Text>}
        </Row>
        {positionCode && (
          <Text variant="strong" tone="brand">
            {positionLabel(positionCode, layoutCode ?? undefined)}
          </Text>
        )}
      </Column>
      <Text variant="heading">{defectSummary(defect)}</Text>
      <DefectStanding defect={defect} />
      <DefectRemarks defect={defect} />
      <PhotoStrip ids={defect.photoIds} awaitedIds={defect.pendingPhotoIds} rings={defect.rings} />
      <ActionButtons actions={['assign', 'wait', 'amend']} defect={defect} onOpen={onOpen} />
    </Card>
  );
}

function MapButton({ defect }: { defect: LocalDefect }): ReactElement | null {
  const { run, error } = useAttempt(t('app.defects.detail.noMaps'));
  const { lat, lng, registration } = defect;
  if (lat === null || lng === null) return null;
  return (
    <>
      <Button
        kind="outline"
        icon="location"
        label={t('app.defects.detail.map')}
        onPress={() => run(() => showInMaps({ lat, lng, label: registration }))}
      />
      <Callout tone="caution" message={error} />
    </>
  );
}

/** Where the vehicle is, who to ask, and the records behind the defect. */
export function DefectWhereabouts({ defect }: { defect: LocalDefect }): ReactElement {
  const navigation = useNavigation();
  const { inspections, users } = useWorkspace();
  const { user } = useMe();
  const reporter = useLive(users).find(({ id }) => id === defect.raisedBy && id !== user.id);
  // A defect raised by hand inside an inspection can outlive a draft that was never submitted.
  const isSubmitted = useRecord(inspections, defect.inspectionId) !== undefined;
  const inspectionId =
    lastApplied(defect, 'seen_again')?.inspectionId ??
    (defect.automatic || isSubmitted ? defect.inspectionId : null);
  const { vehicleId, depotName, duplicateOf } = defect;
  const link = (label: string, onPress: () => void): ReactElement => (
    <Button grow kind="outline" label={label} onPress={onPress} />
  );
  return (
    <Card>
      <Fact label={t('history.field.category')} value={t(`category.${defect.category}`)} />
      {depotName && <Fact label={t('workshop.depot')} value={depotName} />}
      <Fact label={t('workshop.location')} value={formatPlace(defect) ?? t('noLocation')} />
      <MapButton defect={defect} />
      <CallButton person={reporter} />
      <Row wrap>
        {link(t('app.outbox.openVehicle'), () => navigation.navigate('VehicleDetail', { id: vehicleId }))}
        {inspectionId &&
          link(t('app.defects.detail.inspection'), () =>
            navigation.navigate('InspectionRecord', { id: inspectionId }),
          )}
        {duplicateOf &&
          link(t('app.defects.detail.related', { reference: referenceOf(duplicateOf) }), () =>
            navigation.navigate('DefectDetail', { id: duplicateOf }),
          )}
      </Row>
    </Card>
  );
}

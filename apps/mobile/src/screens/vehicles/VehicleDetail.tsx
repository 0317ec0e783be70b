import { dueWords, formatDate, t, type TyreCondition, type Vehicle } from '@fleet-tyres/shared';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Callout } from '../../components/controls/Callout';
import { Card, Fact, Heading } from '../../components/controls/Card';
import { DefectTile } from '../../components/fleet/DefectTile';
import { Row } from '../../components/controls/Layout';
import { DoNotDrive } from '../../components/fleet/DoNotDrive';
import { Pill } from '../../components/controls/Pill';
import { Body, Screen } from '../../components/controls/Screen';
import { Text } from '../../components/controls/Text';
import { TyreDiagram } from '../../components/fleet/TyreDiagram';
import { WithVehicle } from '../../components/fleet/WithVehicle';
import { inspectionDraftFor } from '../../forms/inspection-draft';
import { useCondition } from '../../hooks/useCondition';
import { useUnresolvedOn } from '../../hooks/useDefects';
import { useLive, useMay, useSelected } from '../../hooks/useLive';
import { useToday } from '../../hooks/useNow';
import { useNextSchedule } from '../../hooks/useSchedules';
import type { ScreenProps } from '../../navigation/routes';
import { useWorkspace } from '../../providers/workspace';
import { describeVehicle } from './describe-vehicle';
import { PastInspections } from './PastInspections';
import { TyreSheet } from './TyreSheet';

function Actions({ vehicle: { id: vehicleId, archived, unlisted } }: { vehicle: Vehicle }): ReactElement {
  const navigation = useNavigation();
  const { drafts } = useWorkspace();
  const hasDraft = useSelected(drafts, () => inspectionDraftFor(drafts.get(), vehicleId) !== undefined);
  const mayInspect = useMay('addInspection') && !archived && !unlisted;
  const maySchedule = useMay('addSchedules') && !archived && !unlisted;
  return (
    <>
      {mayInspect && (
        <Button
          label={t(hasDraft ? 'app.vehicles.detail.resumeInspection' : 'app.vehicles.detail.startInspection')}
          onPress={() => navigation.navigate('Inspection', { vehicleId })}
        />
      )}
      <Row wrap>
        <Button
          grow
          kind="outline"
          label={t('app.vehicles.detail.raiseDefect')}
          onPress={() => navigation.navigate('DefectForm', { seed: { vehicleId } })}
        />
        {maySchedule && (
          <Button
            grow
            kind="outline"
            label={t('app.vehicles.detail.schedule')}
            onPress={() => navigation.navigate('ScheduleForm', { vehicleId })}
          />
        )}
      </Row>
    </>
  );
}

function Details({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const navigation = useNavigation();
  const { id, lastInspection: last } = vehicle;
  const [tyreCode, setTyreCode] = useState<string | null>(null);
  const depot = useLive(useWorkspace().depots).find((each) => each.id === vehicle.depotId);
  const defects = useUnresolvedOn(id);
  const next = useNextSchedule(id);
  const today = useToday();
  const mayEdit = useMay('updateVehicle') && !vehicle.archived;
  const edit = (): void => navigation.navigate('VehicleForm', { id });
  const { tyres } = useCondition(vehicle);
  const conditionAt = (code: string | null): TyreCondition | undefined =>
    tyres.find(({ positionCode }) => positionCode === code);
  const chosen = conditionAt(tyreCode);
  return (
    <Screen
      title={vehicle.registration}
      action={mayEdit && <Button kind="plain" label={t('app.edit')} onPress={edit} />}
      footer={<Actions vehicle={vehicle} />}
    >
      <Body>
        <Card>
          <Row wrap>
            <DoNotDrive vehicleId={id} />
            {vehicle.archived && <Pill label={t('app.vehicles.archived')} tone="neutral" />}
            <Text tone="neutral">{[describeVehicle(vehicle), depot?.name].filter(Boolean).join(' · ')}</Text>
          </Row>
          {vehicle.unlisted ? (
            <Callout tone="caution" message={t('vehicleForm.notListed')}>
              {mayEdit && <Button kind="outline" label={t('vehicleForm.complete')} onPress={edit} />}
            </Callout>
          ) : (
            <>
              <TyreDiagram layoutCode={vehicle.layoutCode} markOf={conditionAt} onPress={setTyreCode} />
              <Text variant="small" tone="neutral" style={{ textAlign: 'center' }}>
                {t('app.vehicles.detail.tapTyre')}
              </Text>
            </>
          )}
          <Fact
            label={t('app.vehicles.detail.lastInspection')}
            value={
              last ? `${formatDate(last.finishedAt)}, ${last.inspectorName}` : t('app.vehicles.detail.never')
            }
          />
          <Fact
            label={t('app.vehicles.detail.nextDue')}
            value={next ? dueWords(next, today) : t('app.today.nothingScheduled')}
          />
        </Card>
        <Heading>{t('app.today.openDefects')}</Heading>
        {defects.length === 0 && <Text tone="neutral">{t('app.vehicles.detail.noOpenDefects')}</Text>}
        {defects.map((defect) => (
          <DefectTile key={defect.id} defect={defect} />
        ))}
        <PastInspections vehicle={vehicle} />
      </Body>
      {chosen && <TyreSheet vehicle={vehicle} condition={chosen} onClose={() => setTyreCode(null)} />}
    </Screen>
  );
}

export function VehicleDetail({ route }: ScreenProps<'VehicleDetail'>): ReactElement {
  return <WithVehicle id={route.params.id}>{(vehicle) => <Details vehicle={vehicle} />}</WithVehicle>;
}

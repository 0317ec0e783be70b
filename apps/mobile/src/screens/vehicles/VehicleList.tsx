import { formatDate, t, type Vehicle } from '@fleet-tyres/shared';
import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { IconButton } from '../../components/controls/Button';
import { Card, Heading } from '../../components/controls/Card';
import { Choices } from '../../components/controls/Choices';
import { SearchField } from '../../components/controls/Field';
import { Row } from '../../components/controls/Layout';
import { List } from '../../components/controls/List';
import { DoNotDrive } from '../../components/fleet/DoNotDrive';
import { ReadingPill } from '../../components/fleet/ReadingPill';
import { Placeholder } from '../../components/controls/Placeholder';
import { ReportButton } from '../../components/fleet/ReportButton';
import { Screen } from '../../components/controls/Screen';
import { Text } from '../../components/controls/Text';
import { useCondition } from '../../hooks/useCondition';
import { useLive, useMay } from '../../hooks/useLive';
import { useVehicleSearch } from '../../hooks/useVehicles';
import { useWorkspace } from '../../providers/workspace';
import { describeVehicle } from './describe-vehicle';

const VehicleCard = memo(function VehicleCard({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const navigation = useNavigation();
  const last = vehicle.lastInspection;
  const { status, label } = useCondition(vehicle);
  return (
    <Card onPress={() => navigation.navigate('VehicleDetail', { id: vehicle.id })} style={{ gap: 4 }}>
      <Row wrap style={{ justifyContent: 'space-between' }}>
        <Text variant="heading">{vehicle.registration}</Text>
        <DoNotDrive vehicleId={vehicle.id}>
          {(status ?? last) && <ReadingPill status={status} label={label} />}
        </DoNotDrive>
      </Row>
      <Text tone="neutral">{describeVehicle(vehicle)}</Text>
      <Text variant="small" tone="neutral">
        {last
          ? t('app.vehicles.inspected', { date: formatDate(last.finishedAt) })
          : t('app.vehicles.neverInspected')}
      </Text>
    </Card>
  );
});

function NoVehicles({ isFiltered }: { isFiltered: boolean }): ReactElement {
  const { lastSyncAt } = useLive(useWorkspace().status);
  const mayAdd = useMay('addVehicle');
  if (lastSyncAt === null) {
    return (
      <Placeholder
        icon="cloud-offline-outline"
        title={t('app.vehicles.neverSynced')}
        help={t('app.vehicles.neverSyncedHelp')}
      />
    );
  }
  return isFiltered ? (
    <Placeholder icon="search" title={t('app.vehicles.noMatch')} help={t('app.vehicles.noMatchHelp')} />
  ) : (
    <Placeholder
      icon="bus-outline"
      title={t('app.vehicles.empty')}
      help={t(mayAdd ? 'app.vehicles.emptyHelp' : 'app.vehicles.emptyHelpOthers')}
    />
  );
}

export function VehicleList(): ReactElement {
  const navigation = useNavigation();
  const depots = useLive(useWorkspace().depots);
  const [text, setText] = useState('');
  const [depotId, setDepotId] = useState('');
  const { matches, similar, isLoading } = useVehicleSearch(useDeferredValue(text));
  const found = similar.length > 0 ? similar : matches;
  const items = useMemo(
    () => (depotId ? found.filter((vehicle) => vehicle.depotId === depotId) : found),
    [found, depotId],
  );
  const depotOptions = [
    { value: '', label: t('app.vehicles.allDepots') },
    ...depots.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <Screen
      isTab
      title={t('app.tab.Vehicles')}
      action={
        useMay('addVehicle') && (
          <IconButton
            icon="add-circle"
            label={t('vehicleForm.add')}
            onPress={() => navigation.navigate('VehicleForm', {})}
          />
        )
      }
    >
      <List
        items={items}
        isLoading={isLoading}
        header={
          <>
            <SearchField label={t('app.vehicles.search')} value={text} onChangeText={setText} />
            {depots.length > 1 && (
              <Choices
                isFilter
                label={t('vehicleForm.depot')}
                options={depotOptions}
                chosen={depotId}
                onPress={setDepotId}
              />
            )}
            {similar.length > 0 && items.length > 0 && <Heading>{t('app.vehicles.similar')}</Heading>}
          </>
        }
        render={(vehicle) => <VehicleCard vehicle={vehicle} />}
        empty={<NoVehicles isFiltered={text !== '' || depotId !== ''} />}
      />
      <ReportButton />
    </Screen>
  );
}

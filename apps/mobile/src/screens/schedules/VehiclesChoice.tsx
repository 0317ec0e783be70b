import { t } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Chip } from '../../components/controls/Chip';
import { toggled } from '../../components/controls/Choices';
import { Labelled } from '../../components/controls/Labelled';
import { Row } from '../../components/controls/Layout';
import { Text } from '../../components/controls/Text';
import { VehiclePicker } from '../../components/fleet/VehiclePicker';
import { useLive } from '../../hooks/useLive';
import { useFleet } from '../../hooks/useVehicles';
import { useWorkspace } from '../../providers/workspace';

const MOST_NAMED = 6;

interface Props {
  chosenIds: string[];
  error?: string;
  onChange: (ids: string[]) => void;
}

export function VehiclesChoice({ chosenIds, error, onChange }: Props): ReactElement {
  const { depots, vehicles } = useWorkspace();
  const fleet = useFleet();
  const addDepot = (id: string): void => {
    const inDepot = fleet.matches('').filter(({ depotId, unlisted }) => depotId === id && !unlisted);
    onChange([...new Set([...chosenIds, ...inDepot.map((vehicle) => vehicle.id)])]);
  };
  const names = chosenIds.slice(0, MOST_NAMED).map((id) => vehicles.find(id)?.registration);
  return (
    <Labelled label={t('app.tab.Vehicles')} error={error}>
      <VehiclePicker chosenIds={chosenIds} onPick={(id) => onChange(toggled(chosenIds, id))} />
      <Row wrap>
        {useLive(depots)
          .filter(({ active }) => active)
          .map(({ id, name }) => (
            <Chip
              key={id}
              tone="brand"
              label={t('app.schedules.wholeDepot', { depot: name })}
              onPress={() => addDepot(id)}
            />
          ))}
      </Row>
      {chosenIds.length > 0 && (
        <Row>
          <Text variant="strong" style={{ flex: 1 }}>
            {t('app.schedules.chosen', {
              count: chosenIds.length,
              names: names.join(', ') + (chosenIds.length > MOST_NAMED ? ', …' : ''),
            })}
          </Text>
          <Button kind="plain" label={t('app.schedules.clear')} onPress={() => onChange([])} />
        </Row>
      )}
    </Labelled>
  );
}

import {
  describeTyre,
  positionLabel,
  type CommonFault,
  type TyreCondition,
  type Vehicle,
} from '@fleet-tyres/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Column, Row } from '../../components/controls/Layout';
import { Sheet } from '../../components/controls/Sheet';
import { Text } from '../../components/controls/Text';
import { FaultChoices } from '../../components/fleet/FaultChoices';
import { OpenOnTyre } from '../../components/fleet/OpenOnTyre';
import { ReadingPill } from '../../components/fleet/ReadingPill';
import { useMe } from '../../hooks/useLive';

interface Props {
  vehicle: Vehicle;
  condition: TyreCondition;
  onClose: () => void;
}

/** One tyre's state, last reading and open defects, above the faults that can be reported on it. */
export function TyreSheet({ vehicle, condition, onClose }: Props): ReactElement {
  const navigation = useNavigation();
  const { pressureUnit } = useMe().organisation;
  const { positionCode, status, label, tyre } = condition;
  const report = (fault: CommonFault): void => {
    onClose();
    navigation.navigate('DefectForm', { seed: { vehicleId: vehicle.id, positionCode, fault } });
  };
  return (
    <Sheet title={positionLabel(positionCode, vehicle.layoutCode)} onClose={onClose}>
      <Column gap={6}>
        <Row>
          <ReadingPill status={status} label={label} />
        </Row>
        <OpenOnTyre vehicleId={vehicle.id} positionCode={positionCode} />
        {tyre && <Text variant="strong">{describeTyre(tyre, pressureUnit)}</Text>}
      </Column>
      <FaultChoices onPress={report} />
    </Sheet>
  );
}

import { formatDate, positionName, t, type Vehicle } from '@fleet-tyres/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Callout } from '../../components/controls/Callout';
import { Fact } from '../../components/controls/Card';
import { Column, Row } from '../../components/controls/Layout';
import { ReadingPill } from '../../components/controls/Pill';
import { ReadingFigures } from '../../components/fleet/ReadingFigures';
import { Sheet } from '../../components/controls/Sheet';
import { useUnresolvedOn } from '../../hooks/useDefects';

interface Props {
  vehicle: Vehicle;
  positionCode: string;
  onClose: () => void;
}

/** One tyre's last reading, under its open defects: those may be newer and worse. */
export function TyreSheet({ vehicle, positionCode, onClose }: Props): ReactElement {
  const navigation = useNavigation();
  const tyre = vehicle.tyres.find((each) => each.positionCode === positionCode);
  const defects = useUnresolvedOn(vehicle.id).filter((defect) => defect.positionCode === positionCode);
  const raise = (): void => {
    onClose();
    navigation.navigate('DefectForm', { seed: { vehicleId: vehicle.id, positionCode } });
  };
  return (
    <Sheet
      title={`${positionCode} · ${positionName(positionCode)}`}
      onClose={onClose}
      footer={<Button icon="warning" label={t('app.vehicles.detail.raiseDefect')} onPress={raise} />}
    >
      {defects.map(({ id, severity, description, category }) => (
        <Callout
          key={id}
          message={t('app.vehicles.detail.openOnTyre', {
            severity: t(`severity.${severity}`),
            what: description || t(`category.${category}`),
          })}
        />
      ))}
      <Row>
        <ReadingPill status={tyre?.status ?? null} />
      </Row>
      {tyre && (
        <Column>
          <ReadingFigures reading={tyre} />
          <Fact label={t('app.vehicles.detail.readOn')} value={formatDate(tyre.readAt)} />
          <Callout
            tone="good"
            message={
              tyre.repairedAt && t('app.vehicles.detail.repaired', { date: formatDate(tyre.repairedAt) })
            }
          />
        </Column>
      )}
    </Sheet>
  );
}

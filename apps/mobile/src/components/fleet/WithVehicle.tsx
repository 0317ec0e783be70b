import { t, type Vehicle } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { useIsLoading, useRecord } from '../../hooks/useLive';
import { useWorkspace } from '../../providers/workspace';
import { Placeholder, Spinner } from '../controls/Placeholder';
import { Screen } from '../controls/Screen';

/** A screen about one vehicle, which may still be loading or may be gone. */
export function WithVehicle({
  id,
  children,
}: {
  id: string;
  children: (vehicle: Vehicle) => ReactElement;
}): ReactElement {
  const { vehicles } = useWorkspace();
  const vehicle = useRecord(vehicles, id);
  const isLoading = useIsLoading(vehicles);
  if (vehicle) return children(vehicle);
  return (
    <Screen title={t('app.defectForm.vehicle')}>
      {isLoading ? (
        <Spinner />
      ) : (
        <Placeholder
          icon="bus-outline"
          title={t('app.vehicles.missing')}
          help={t('app.vehicles.missingHelp')}
        />
      )}
    </Screen>
  );
}

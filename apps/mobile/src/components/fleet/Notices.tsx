import { t } from '@fleet-tyres/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAttempt } from '../../hooks/useAttempt';
import { useLive } from '../../hooks/useLive';
import { useWorkspace } from '../../providers/workspace';
import type { Notice } from '../../sync/contract';
import { Button } from '../controls/Button';
import { Callout } from '../controls/Callout';
import { Row } from '../controls/Layout';

function ClashCard({ notice }: { notice: Extract<Notice, { kind: 'registrationClash' }> }): ReactElement {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const { run, error } = useAttempt();
  const { vehicleId, existingVehicleId } = notice;
  const way = (label: string, onPress: () => void): ReactElement => (
    <Button grow kind="outline" tone="caution" label={label} onPress={onPress} />
  );
  return (
    <Callout tone="caution" message={notice.message}>
      <Row wrap>
        {way(t('app.outbox.changeRegistration'), () => navigation.navigate('VehicleForm', { id: vehicleId }))}
        {existingVehicleId &&
          way(t('app.outbox.useExisting'), () =>
            run(() => workspace.switchToExistingVehicle(vehicleId, existingVehicleId)),
          )}
      </Row>
      <Callout message={error} />
    </Callout>
  );
}

/** The notices that stay until the user decides something. `Alerts` shows the others, on every screen. */
export function Notices(): ReactElement[] {
  return useLive(useWorkspace().notices)
    .filter((notice) => notice.kind === 'registrationClash')
    .map((notice) => <ClashCard key={notice.id} notice={notice} />);
}
